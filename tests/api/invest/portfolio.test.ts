import { describe, expect, test } from "vitest";
import { openInvestmentAccount } from "@/dev/invest/clients";
import { createDividendFile, createPricesFile, importMarketFile } from "@/dev/invest/market";
import { runScheduledWork } from "@/server/invest/scheduled-work";
import { investEndpoints as endpoints } from "@/shared/invest";
import { notificationEndpoints } from "@/shared/notifications";
import {
  createInvestor,
  getOperator,
  importBankRows,
  investDeposit,
  tradeNextDay,
} from "@/tests/support/invest";
import { createMoneyServer } from "./money-server";

// The clock starts on Thursday 7 January 2027. `createInvestor` invests a deposit on 8 January at 100 CZK a unit,
// so 10,000 CZK buys 40, 10, 35 and 15 units.

const server = createMoneyServer();

async function listTransactions(client, type: string) {
  const { items } = await client.call(endpoints.listTransactions, { query: {} });
  return items.filter((transaction) => transaction.type === type).reverse();
}

async function listUnits(investor) {
  return (await investor.getAccount()).holdings.map((holding) => holding.units);
}

/** Runs the scheduled work twice at once, as two instances would. */
function runScheduledWorkOn(day: string) {
  server.clock.moveTo(day);
  return Promise.all([runScheduledWork(server.services), runScheduledWork(server.services)]);
}

describe("opening an account", () => {
  test("the account is opening until its first deposit", async () => {
    const investor = await createInvestor(server);
    expect(await investor.getAccount()).toMatchObject({ status: "opening", valueCzk: 0 });

    await importBankRows(server, [{ variableSymbol: investor.variableSymbol, amountHaler: 50_000 }]);

    expect(await investor.getAccount()).toMatchObject({ status: "active", valueCzk: 500, cashCzk: 500 });
  });

  test("a portfolio above the assessed risk is refused", async () => {
    await getOperator(server);
    const client = await server.client({ savings: 0 });

    await expect(openInvestmentAccount(client, "balanced")).rejects.toMatchObject({
      status: 422,
      code: "model_unsuitable",
    });
  });

  test("parallel requests open one account", async () => {
    await getOperator(server);
    const client = await server.client();

    const results = await Promise.allSettled([
      openInvestmentAccount(client, "balanced"),
      openInvestmentAccount(client, "balanced"),
    ]);

    expect(results.map((result) => result.reason?.code).sort()).toEqual(["account_exists", undefined]);
  });

  test("a new account never reuses the variable symbol of a closed one", async () => {
    const investor = await createInvestor(server);
    await investor.call(endpoints.closeAccount);

    expect((await openInvestmentAccount(investor, "balanced")).variableSymbol).not.toBe(
      investor.variableSymbol,
    );
  });

  test("no account opens without BANK_ACCOUNT_IBAN", async ({ onTestFinished }) => {
    const { settings } = server.services;
    const iban = settings.BANK_ACCOUNT_IBAN;
    settings.BANK_ACCOUNT_IBAN = undefined;
    onTestFinished(() => void (settings.BANK_ACCOUNT_IBAN = iban));

    await expect(openInvestmentAccount(await server.client(), "balanced")).rejects.toThrow(
      "has not set a bank account",
    );
  });
});

describe("the recurring deposit", () => {
  async function listReminders(client) {
    const { items } = await client.call(notificationEndpoints.inbox, { query: {} });
    return items.filter((item) => item.path === "/invest/recurring");
  }

  test("400 CZK is refused with the minimum", async () => {
    const investor = await createInvestor(server);

    await expect(
      investor.call(endpoints.setRecurring, { body: { recurringCzk: 400 } }),
    ).rejects.toMatchObject({
      status: 422,
      message: expect.stringContaining("minimum 500 CZK"),
    });
  });

  test("each missed month gets one reminder, and a paid month none", async () => {
    const investor = await createInvestor(server);
    await investor.call(endpoints.setRecurring, { body: { recurringCzk: 500, recurringDay: 15 } });
    server.clock.moveTo("2027-02-16");
    await importBankRows(server, [{ variableSymbol: investor.variableSymbol, amountHaler: 50_000 }]);

    await runScheduledWorkOn("2027-03-21");

    expect(
      (await listReminders(investor)).map((reminder) => /January|February|March/.exec(reminder.body)[0]),
    ).toEqual(["March", "January"]);
  });

  test("no reminder is sent within five days of the due date", async () => {
    const investor = await createInvestor(server);
    await investor.call(endpoints.setRecurring, { body: { recurringCzk: 500, recurringDay: 15 } });

    await runScheduledWorkOn("2027-01-20");

    expect(await listReminders(investor)).toEqual([]);
  });
});

describe("trades and returns", () => {
  test("a deposit buys at the first price dated after its import", async () => {
    const investor = await createInvestor(server);
    await importBankRows(server, [{ variableSymbol: investor.variableSymbol, amountHaler: 1_000_000 }]);
    const pricesByDate = { "2027-01-07": 100, "2027-01-08": 200, "2027-01-11": 400 };
    server.clock.moveTo("2027-01-11");

    await importMarketFile(
      await getOperator(server),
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
      await getOperator(server),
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

    const firstPage = await investor.call(endpoints.listTransactions, { query: {} });
    const lastPage = await investor.call(endpoints.listTransactions, {
      query: { cursor: firstPage.nextCursor },
    });

    expect(new Set([...firstPage.items, ...lastPage.items].map((item) => item.id)).size).toBe(35);
    expect(lastPage).toMatchObject({ items: { length: 5 }, nextCursor: null });
  });

  test("changing the portfolio trades to the new targets", async () => {
    const investor = await createInvestor(server, { depositCzk: 10_000 });

    await investor.call(endpoints.changeModel, { body: { modelId: "dynamic" } });
    await tradeNextDay(server);

    expect(await listUnits(investor)).toEqual([70, 15, 10, 5]);
  });
});

describe("dividends", () => {
  async function importDividend() {
    await importMarketFile(
      await getOperator(server),
      createDividendFile("SVET", "2027-01-08", "2027-01-20", 2.5),
    );
  }

  test("a dividend is booked once, on the units held on its record date", async () => {
    const investor = await createInvestor(server, { depositCzk: 10_000 });
    await investDeposit(server, investor, 5000);
    await importDividend();

    await runScheduledWorkOn("2027-01-20");
    await importDividend();

    expect(await listTransactions(investor, "dividend")).toMatchObject([
      { symbol: "SVET", cashHaler: 10_000, date: "2027-01-20" },
    ]);
  });

  test("a dividend buys the same fund at the next price", async () => {
    const investor = await createInvestor(server, { depositCzk: 10_000 });
    server.clock.moveTo("2027-01-20");
    await importDividend();

    await tradeNextDay(server);

    expect(await listUnits(investor)).toEqual([41, 10, 35, 15]);
  });

  test("a dividend that arrives after closing is paid out", async () => {
    const investor = await createInvestor(server, { depositCzk: 10_000, hasPayoutAccount: true });
    await investor.call(endpoints.closeAccount);
    await tradeNextDay(server);
    server.clock.moveTo("2027-01-20");
    await importDividend();

    await tradeNextDay(server);

    expect(await investor.getAccount()).toMatchObject({ valueCzk: 0, payingHaler: 1_010_000 });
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

    await expect(investor.call(endpoints.withdraw, { body: { amountCzk: 1000 } })).rejects.toMatchObject({
      code: "payout_account_needed",
    });
  });

  test("a withdrawal sells its reserved units at the next price", async () => {
    const investor = await createFundedInvestor();
    await investor.call(endpoints.withdraw, { body: { amountCzk: 5000 } });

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
      [6000, 6000].map((amountCzk) => investor.call(endpoints.withdraw, { body: { amountCzk } })),
    );

    expect(results.map((result) => result.reason?.code).sort()).toEqual(["insufficient_value", undefined]);
  });

  test("an earlier rebalance does not sell reserved units", async () => {
    const investor = await createFundedInvestor();
    await investor.call(endpoints.changeModel, { body: { modelId: "dynamic" } });
    await investor.call(endpoints.withdraw, { body: { amountCzk: 9000 } });

    await tradeNextDay(server);

    expect(await listUnits(investor)).toEqual([7, 1.5, 1, 0.5]);
  });

  test("closing pays out the holdings and the uninvested cash", async () => {
    const investor = await createFundedInvestor();
    await importBankRows(server, [{ variableSymbol: investor.variableSymbol, amountHaler: 50_001 }]);
    await investor.call(endpoints.closeAccount);

    await tradeNextDay(server);

    expect(await investor.getAccount()).toMatchObject({
      status: "closed",
      valueCzk: 0,
      payingHaler: 1_050_001,
    });
  });
});
