import * as fc from "fast-check";
import { describe, expect, test } from "vitest";
import { runPayouts, simulateBankDay } from "@/dev/invest/bank";
import { openInvestmentAccount } from "@/dev/invest/clients";
import { createDividendFile, createPricesFile, importMarketFile } from "@/dev/invest/market";
import { investEndpoints, MODEL_IDS, operationsEndpoints } from "@/shared/invest";
import { ASSET_CLASSES } from "@/shared/invest/models";
import {
  deleteMoneyRecords,
  importStatement,
  operator,
  runScheduledWorkOn,
  server,
} from "@/tests/api/money-server";
import {
  advanceDays,
  CLIENT_IBAN,
  createInvestor,
  importBankRows,
  investDeposit,
  tradeNextDay,
} from "@/tests/support/invest";

describe("random deposits, prices, dividends, rebalances, reversals and withdrawals", () => {
  const price = fc.integer({ min: 500_000, max: 2_000_000 }).map((value) => value / 10_000);
  const step = fc.record({
    action: fc.constantFrom(
      "deposit",
      "deposit",
      "reverse",
      "dividend",
      "changeModel",
      "withdraw",
      "nextMonth",
    ),
    amountHaler: fc.integer({ min: 50_000, max: 10_000_000 }),
    // A step without prices lets instructions accumulate.
    prices: fc.option(fc.record(Object.fromEntries(ASSET_CLASSES.map((assetClass) => [assetClass, price]))), {
      freq: 3,
    }),
  });

  function createActions(operator, investor, variableSymbol: string) {
    const deposits: number[] = [];
    return {
      deposit(amountHaler: number) {
        deposits.push(amountHaler);
        return importBankRows(server, [{ variableSymbol, amountHaler }]);
      },
      reverse: () =>
        deposits.length > 1 &&
        importBankRows(server, [{ variableSymbol, amountHaler: -deposits.pop(), isReversal: true }]),
      dividend: (seed: number) =>
        importMarketFile(
          operator,
          createDividendFile("SVET", server.clock.today(), server.clock.today(), seed / 1e6),
        ),
      changeModel: (seed: number) =>
        investor.call(investEndpoints.changeModel, { body: { modelId: MODEL_IDS[seed % 3] } }),
      async withdraw(seed: number) {
        const amountCzk = Math.min(seed % 50_000, (await investor.getAccount()).withdrawableCzk);
        if (amountCzk > 0) await investor.call(investEndpoints.withdraw, { body: { amountCzk } });
      },
      nextMonth() {
        advanceDays(server, 31);
        return runScheduledWorkOn(server.clock.today());
      },
    };
  }

  function listInconsistencies() {
    return server.sql(`
      select 'holding' from holdings where units < 0 or units <> (
        select coalesce(sum(units), 0) from invest_transactions where asset_class = holdings.asset_class)
      union all select 'cash' from investment_accounts where cash_haler <> (select sum(cash_haler) from invest_transactions)
      union all select 'trade' from invest_transactions where cash_haler <> -round(100 * units * price)
      union all select 'overdraft' from (select sum(cash_haler) over (order by id) from invest_transactions) as running where sum < 0`);
  }

  test("the bank balance ends where it began, less the operator's shortfalls, once the account is paid out", async () => {
    const investor = await createInvestor(server, { hasPayoutAccount: true });
    const property = fc.asyncProperty(fc.array(step, { minLength: 12, maxLength: 20 }), async (steps) => {
      await deleteMoneyRecords();
      const { variableSymbol } = await openInvestmentAccount(investor, "balanced");
      const actions = createActions(operator, investor, variableSymbol);
      const { openingHaler } = await actions.deposit(100_000_000);

      for (const { action, amountHaler, prices } of steps) {
        advanceDays(server, 1);
        await actions[action](amountHaler);
        if (prices) await tradeNextDay(server, prices);
        expect(await listInconsistencies()).toEqual([]);
      }

      // The first prices book the last dividend, and the second ones close the account.
      await tradeNextDay(server);
      await investor.call(investEndpoints.closeAccount);
      await tradeNextDay(server);
      await runPayouts(operator);
      const { closingHaler } = await simulateBankDay(server, operator);
      const { shortfallHaler } = await operator.call(operationsEndpoints.getOverview);
      expect(closingHaler).toBe(openingHaler - shortfallHaler);
    });

    await fc.assert(property, { numRuns: 5, endOnFailure: true });
  });
});

describe("reversed deposits", () => {
  function importReversal({ variableSymbol }, amountHaler: number) {
    return importBankRows(server, [
      { variableSymbol, amountHaler: -amountHaler, iban: CLIENT_IBAN, isReversal: true },
    ]);
  }

  test("an uninvested deposit is removed without a trade", async () => {
    const investor = await createInvestor(server);
    await importBankRows(server, [
      { variableSymbol: investor.variableSymbol, amountHaler: 100_000, iban: CLIENT_IBAN },
    ]);

    await importReversal(investor, 100_000);
    await tradeNextDay(server);

    const { items } = await investor.call(investEndpoints.listTransactions, { query: {} });
    expect(items.map((item) => item.type)).toEqual(["reversal", "deposit"]);
  });

  test("the loss on an invested deposit is the operator's", async () => {
    const investor = await createInvestor(server, { depositCzk: 10_000 });
    await investDeposit(server, investor, 5000);

    await importReversal(investor, 500_000);
    await tradeNextDay(server, { worldShares: 90 });

    expect(await investor.getAccount()).toMatchObject({ valueCzk: 9600, contributionsCzk: 10_000 });
    expect((await operator.call(operationsEndpoints.getOverview)).shortfallHaler).toBe(20_000);
  });

  test("a deposit that is imported after its reversal is reversed", async () => {
    const investor = await createInvestor(server);
    const { variableSymbol } = investor;
    await importStatement("2027-01-06", "2027-01-06", 100_000, [
      { variableSymbol, amountHaler: -100_000, isReversal: true },
    ]);

    await importStatement("2027-01-05", "2027-01-05", 0, [{ variableSymbol, amountHaler: 100_000 }]);

    expect((await investor.getAccount()).valueCzk).toBe(0);
  });

  test("a reversed deposit cannot be withdrawn before it is sold back", async () => {
    const investor = await createInvestor(server, { depositCzk: 10_000, hasPayoutAccount: true });

    await importReversal(investor, 1_000_000);

    await expect(investor.call(investEndpoints.withdraw, { body: { amountCzk: 1 } })).rejects.toMatchObject({
      code: "insufficient_value",
    });
  });

  test.each([
    ["withdrawal", (investor) => investor.call(investEndpoints.withdraw, { body: { amountCzk: 15_000 } })],
    ["closing", (investor) => investor.call(investEndpoints.closeAccount)],
  ])(
    "a pending %s does not pay out a deposit that is reversed a day later",
    async (_variant, redeemUnits) => {
      const investor = await createInvestor(server, { depositCzk: 10_000, hasPayoutAccount: true });
      await investDeposit(server, investor, 5000);
      await redeemUnits(investor);
      advanceDays(server, 1);

      await importReversal(investor, 500_000);
      await importMarketFile(
        operator,
        createPricesFile([server.clock.today()], () => 100),
      );

      expect(await investor.getAccount()).toMatchObject({ valueCzk: 0, payingHaler: 1_000_000 });
    },
  );

  test("a reversal of no known credit is reported to staff", async () => {
    await importReversal({ variableSymbol: "777" }, 100_000);

    const { discrepanciesHaler } = await operator.call(operationsEndpoints.getOverview);
    expect(discrepanciesHaler.unpairedReversal).toBe(100_000);
  });
});
