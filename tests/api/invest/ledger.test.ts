import * as fc from "fast-check";
import { describe, expect, test } from "vitest";
import { runPayouts, simulateBankDay } from "@/dev/invest/bank";
import { openInvestmentAccount } from "@/dev/invest/clients";
import { createDividendFile, importMarketFile } from "@/dev/invest/market";
import { inTransaction } from "@/server/core/services";
import { anonymiseMoneyRecords, hasMoneyWithOperator } from "@/server/invest";
import { runScheduledWork } from "@/server/invest/scheduled-work";
import { investEndpoints, MODEL_IDS, operationsEndpoints } from "@/shared/invest";
import { ASSET_CLASSES } from "@/shared/invest/models";
import { grantCashback } from "@/tests/support/cashback";
import {
  advanceDays,
  CLIENT_IBAN,
  createInvestor,
  getOperator,
  importBankRows,
  tradeNextDay,
} from "@/tests/support/invest";
import { createMoneyServer, deleteMoneyRecords } from "./money-server";

const server = createMoneyServer();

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
        return Promise.all([runScheduledWork(server.services), runScheduledWork(server.services)]);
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
    const operator = await getOperator(server);
    const investor = await createInvestor(server, { hasPayoutAccount: true });
    const property = fc.asyncProperty(fc.array(step, { minLength: 12, maxLength: 20 }), async (steps) => {
      await deleteMoneyRecords(server);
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

describe("account deletion", () => {
  function hasMoney({ user }) {
    return inTransaction(server.services, (scope) => hasMoneyWithOperator(scope, user.id));
  }

  async function deleteUser({ user }) {
    await inTransaction(server.services, (scope) => anonymiseMoneyRecords(scope, user.id));
    await server.sql("delete from users where id = $1", [user.id]);
  }

  async function createFormerInvestor() {
    const investor = await createInvestor(server, { depositCzk: 1000, hasPayoutAccount: true });
    await grantCashback(server, investor, 240);
    await investor.call(investEndpoints.closeAccount);
    await tradeNextDay(server);
    await runPayouts(await getOperator(server));
    await simulateBankDay(server, await getOperator(server));
    return investor;
  }

  test("invested money counts until its payout is confirmed", async () => {
    const investor = await createInvestor(server, { depositCzk: 1000, hasPayoutAccount: true });
    expect(await hasMoney(investor)).toBe(true);
    await investor.call(investEndpoints.closeAccount);
    await tradeNextDay(server);
    expect(await hasMoney(investor)).toBe(true);

    await runPayouts(await getOperator(server));

    expect(await hasMoney(investor)).toBe(false);
  });

  test("a payment that waits for an adviser counts as the client's money", async () => {
    const investor = await createInvestor(server);

    await importBankRows(server, [{ variableSymbol: investor.variableSymbol, amountHaler: 40_000 }]);

    expect(await hasMoney(investor)).toBe(true);
  });

  test("no name or account number remains", async () => {
    await deleteUser(await createFormerInvestor());

    const rows = await server.sql(
      "select to_json(bank_movements) from bank_movements union all select to_json(payouts) from payouts",
    );
    expect(JSON.stringify(rows)).not.toMatch(new RegExp(`Nováková|${CLIENT_IBAN}`));
  });

  test("the totals of the ledger, payouts and paid cashback remain", async () => {
    await deleteUser(await createFormerInvestor());

    const [totals] = await server.sql(`select
      (select sum(cash_haler) from invest_transactions where type = 'deposit') as deposits,
      (select sum(amount_haler) from payouts where status = 'paid') as payouts,
      (select sum(amount_czk) from cashback_entries) as cashback`);
    expect(totals).toEqual({ deposits: "100000", payouts: "124000", cashback: "240" });
  });

  test("a later payment to the deleted client's symbol goes to the queue", async () => {
    const investor = await createInvestor(server);
    await deleteUser(investor);

    const report = await importBankRows(server, [
      { variableSymbol: investor.variableSymbol, amountHaler: 100_000 },
    ]);

    expect(report.kinds).toMatchObject([{ kind: "unmatched" }]);
  });
});
