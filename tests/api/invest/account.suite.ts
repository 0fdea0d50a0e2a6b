import { describe, expect, test } from "vitest";
import { runPayouts, simulateBankDay } from "@/dev/invest/bank";
import { openInvestmentAccount } from "@/dev/invest/clients";
import { createDividendFile, importMarketFile } from "@/dev/invest/market";
import { runInTransaction } from "@/server/core/services";
import { anonymiseMoneyRecords, hasMoneyWithOperator } from "@/server/invest";
import { investEndpoints } from "@/shared/invest";
import { operator, runScheduledWorkOn, server } from "@/tests/api/money-server";
import { grantCashback } from "@/tests/support/cashback";
import { CLIENT_IBAN, createInvestor, importBankRows, tradeNextDay } from "@/tests/support/invest";
import { getInbox } from "@/tests/support/notifications";

describe("opening an account", () => {
  test("the account is opening until its first deposit", async () => {
    const investor = await createInvestor(server);
    expect(await investor.getAccount()).toMatchObject({ status: "opening", valueCzk: 0 });

    await importBankRows(server, [{ variableSymbol: investor.variableSymbol, amountHaler: 50_000 }]);

    expect(await investor.getAccount()).toMatchObject({ status: "active", valueCzk: 500, cashCzk: 500 });
  });

  test("a portfolio above the assessed risk is refused", async () => {
    const client = await server.client({ savings: 0 });

    await expect(openInvestmentAccount(client, "balanced")).rejects.toMatchObject({
      status: 422,
      code: "model_unsuitable",
    });
  });

  test("parallel requests open one account", async () => {
    const client = await server.client();

    const results = await Promise.allSettled([
      openInvestmentAccount(client, "balanced"),
      openInvestmentAccount(client, "balanced"),
    ]);

    expect(results.map((result) => result.reason?.code).sort()).toEqual(["account_exists", undefined]);
  });

  test("a new account never reuses the variable symbol of a closed one", async () => {
    const investor = await createInvestor(server);
    await investor.call(investEndpoints.closeAccount);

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
    const { items } = await getInbox(client);
    return items.filter((item) => item.path === "/invest/recurring");
  }

  test("400 CZK is refused with the minimum", async () => {
    const investor = await createInvestor(server);

    await expect(
      investor.call(investEndpoints.setRecurring, { body: { recurringCzk: 400 } }),
    ).rejects.toMatchObject({
      status: 422,
      message: expect.stringContaining("minimum 500 CZK"),
    });
  });

  test("each missed month gets one reminder, and a paid month none", async () => {
    const investor = await createInvestor(server);
    await investor.call(investEndpoints.setRecurring, { body: { recurringCzk: 500, recurringDay: 15 } });
    server.clock.moveTo("2027-02-16");
    await importBankRows(server, [{ variableSymbol: investor.variableSymbol, amountHaler: 50_000 }]);

    await runScheduledWorkOn("2027-03-21");

    expect(
      (await listReminders(investor)).map((reminder) => /January|February|March/.exec(reminder.body)[0]),
    ).toEqual(["March", "January"]);
  });

  test("no reminder is sent within five days of the due date", async () => {
    const investor = await createInvestor(server);
    await investor.call(investEndpoints.setRecurring, { body: { recurringCzk: 500, recurringDay: 15 } });

    await runScheduledWorkOn("2027-01-20");

    expect(await listReminders(investor)).toEqual([]);
  });
});

describe("account deletion", () => {
  function hasMoney({ user }) {
    return runInTransaction(server.services, (scope) => hasMoneyWithOperator(scope, user.id));
  }

  async function deleteUser({ user }) {
    await runInTransaction(server.services, (scope) => anonymiseMoneyRecords(scope, user.id));
    await server.sql("delete from users where id = $1", [user.id]);
  }

  async function createFormerInvestor() {
    const investor = await createInvestor(server, { depositCzk: 1000, hasPayoutAccount: true });
    await grantCashback(server, investor, 240);
    await investor.call(investEndpoints.closeAccount);
    await tradeNextDay(server);
    await runPayouts(operator);
    await simulateBankDay(server, operator);
    return investor;
  }

  test("invested money counts until its payout is confirmed", async () => {
    const investor = await createInvestor(server, { depositCzk: 1000, hasPayoutAccount: true });
    expect(await hasMoney(investor)).toBe(true);
    await investor.call(investEndpoints.closeAccount);
    await tradeNextDay(server);
    expect(await hasMoney(investor)).toBe(true);

    await runPayouts(operator);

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

  test("an announced dividend counts as the client's money after the account is paid out", async () => {
    const investor = await createFormerInvestor();

    await importMarketFile(operator, createDividendFile("SVET", "2027-01-08", "2027-01-20", 2.5));

    expect(await hasMoney(investor)).toBe(true);
  });
});
