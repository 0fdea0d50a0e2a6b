import { describe, expect, test } from "vitest";
import { createPricesFile, importMarketFile } from "@/dev/invest/market";
import { investEndpoints } from "@/shared/invest";
import { listTransactions, listUnits, operator, runScheduledWorkOn, server } from "@/tests/api/money-server";
import { createInvestor, importBankRows, tradeNextDay } from "@/tests/support/invest";

// The clock starts on Thursday 7 January 2027. `createInvestor` invests a deposit on 8 January at 100 CZK a unit,
// so 10,000 CZK buys 40, 10, 35 and 15 units.

describe("trades and returns", () => {
  test("a deposit buys at the first price dated after its import", async () => {
    const investor = await createInvestor(server);
    await importBankRows(server, [{ variableSymbol: investor.variableSymbol, amountHaler: 1_000_000 }]);
    const pricesByDate = { "2027-01-07": 100, "2027-01-08": 200, "2027-01-11": 400 };
    server.clock.moveTo("2027-01-11");

    await importMarketFile(
      operator,
      createPricesFile(Object.keys(pricesByDate), (_fund, date) => pricesByDate[date]),
    );

    expect(await listUnits(investor)).toEqual([20, 5, 17.5, 7.5]);
  });

  test("a deposit does not change the gain", async () => {
    const investor = await createInvestor(server, { depositCzk: 10_000 });
    await tradeNextDay(server, { worldShares: 110 });

    await importBankRows(server, [{ variableSymbol: investor.variableSymbol, amountHaler: 1_000_000 }]);

    expect(await investor.getAccount()).toMatchObject({
      valueCzk: 20_400,
      contributionsCzk: 20_000,
      gainCzk: 400,
      gainPercent: 2,
    });
  });

  test("the yearly return appears one year after the first deposit", async () => {
    const investor = await createInvestor(server, { depositCzk: 10_000 });
    await tradeNextDay(server, { worldShares: 110 });

    server.clock.moveTo("2028-01-06");
    expect((await investor.getAccount()).yearlyReturnPercent).toBeNull();
    server.clock.moveTo("2028-01-07");
    expect((await investor.getAccount()).yearlyReturnPercent).toBeCloseTo(4, 6);
  });

  test("the history leaves a deposit out of weeks that are valued late", async () => {
    const investor = await createInvestor(server, { depositCzk: 10_000 });
    server.clock.moveTo("2027-01-20");
    await importBankRows(server, [{ variableSymbol: investor.variableSymbol, amountHaler: 50_000 }]);

    await importMarketFile(
      operator,
      createPricesFile(["2027-01-14", "2027-01-15"], () => 110),
    );

    expect((await investor.getAccount()).history).toEqual([
      { date: "2027-01-08", valueCzk: 10_000, netContributionsCzk: 10_000 },
      { date: "2027-01-15", valueCzk: 11_000, netContributionsCzk: 10_000 },
      { date: "2027-01-20", valueCzk: 11_500, netContributionsCzk: 10_500 },
    ]);
  });

  test("the transaction pages hold every transaction once", async () => {
    const investor = await createInvestor(server);
    await importBankRows(
      server,
      Array(7).fill({ variableSymbol: investor.variableSymbol, amountHaler: 50_000 }),
    );
    await tradeNextDay(server);

    const firstPage = await investor.call(investEndpoints.listTransactions, { query: {} });
    const lastPage = await investor.call(investEndpoints.listTransactions, {
      query: { cursor: firstPage.nextCursor },
    });

    expect(new Set([...firstPage.items, ...lastPage.items].map((item) => item.id)).size).toBe(35);
    expect(lastPage).toMatchObject({ items: { length: 5 }, nextCursor: null });
  });

  test("changing the portfolio trades to the new targets", async () => {
    const investor = await createInvestor(server, { depositCzk: 10_000 });

    await investor.call(investEndpoints.changeModel, { body: { modelId: "dynamic" } });
    await tradeNextDay(server);

    expect(await listUnits(investor)).toEqual([70, 15, 10, 5]);
  });
});

describe("monthly rebalancing", () => {
  test("a drift of more than 5 points is rebalanced once", async () => {
    const investor = await createInvestor(server, { depositCzk: 10_000 });
    await tradeNextDay(server, { worldShares: 125 });

    await runScheduledWorkOn("2027-02-01");
    expect(await server.sql("select from invest_instructions where executed_on is null")).toHaveLength(1);
    await tradeNextDay(server, { worldShares: 125 });

    expect(await listUnits(investor)).toEqual([35.2, 11, 38.5, 16.5]);
  });

  test("a drift of exactly 5 points is not rebalanced", async () => {
    const investor = await createInvestor(server, { depositCzk: 10_000 });
    const prices = { worldShares: 112.5, emergingShares: 50 };
    await tradeNextDay(server, prices);

    await runScheduledWorkOn("2027-02-01");
    await tradeNextDay(server, prices);

    expect(await listTransactions(investor, "rebalance")).toEqual([]);
  });

  test("a drift after the month's check waits for the next month", async () => {
    const investor = await createInvestor(server, { depositCzk: 10_000 });
    await runScheduledWorkOn("2027-02-01");
    await tradeNextDay(server, { worldShares: 150 });

    await runScheduledWorkOn("2027-02-25");
    await tradeNextDay(server, { worldShares: 150 });

    expect(await listTransactions(investor, "rebalance")).toEqual([]);
  });
});

describe("withdrawing and closing", () => {
  function createFundedInvestor() {
    return createInvestor(server, { depositCzk: 10_000, hasPayoutAccount: true });
  }

  test("a withdrawal needs a payout account", async () => {
    const investor = await createInvestor(server, { depositCzk: 10_000 });

    await expect(
      investor.call(investEndpoints.withdraw, { body: { amountCzk: 1000 } }),
    ).rejects.toMatchObject({
      code: "payout_account_needed",
    });
  });

  test("a withdrawal sells its reserved units at the next price", async () => {
    const investor = await createFundedInvestor();
    await investor.call(investEndpoints.withdraw, { body: { amountCzk: 5000 } });

    await tradeNextDay(server, { worldShares: 110 });

    expect(await investor.getAccount()).toMatchObject({
      valueCzk: 5200,
      withdrawnCzk: 5200,
      gainCzk: 400,
      payingHaler: 520_000,
    });
  });

  test("parallel withdrawals cannot reserve the same units", async () => {
    const investor = await createFundedInvestor();

    const results = await Promise.allSettled(
      [6000, 6000].map((amountCzk) => investor.call(investEndpoints.withdraw, { body: { amountCzk } })),
    );

    expect(results.map((result) => result.reason?.code).sort()).toEqual(["insufficient_value", undefined]);
  });

  test("an earlier rebalance does not sell reserved units", async () => {
    const investor = await createFundedInvestor();
    await investor.call(investEndpoints.changeModel, { body: { modelId: "dynamic" } });
    await investor.call(investEndpoints.withdraw, { body: { amountCzk: 9000 } });

    await tradeNextDay(server);

    expect(await listUnits(investor)).toEqual([7, 1.5, 1, 0.5]);
  });

  test("closing pays out the holdings and the uninvested cash", async () => {
    const investor = await createFundedInvestor();
    await importBankRows(server, [{ variableSymbol: investor.variableSymbol, amountHaler: 50_001 }]);
    await investor.call(investEndpoints.closeAccount);

    await tradeNextDay(server);

    expect(await investor.getAccount()).toMatchObject({
      status: "closed",
      valueCzk: 0,
      payingHaler: 1_050_001,
    });
  });
});
