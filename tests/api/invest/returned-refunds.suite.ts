import { describe, expect, test } from "vitest";
import { claimRecord } from "@/dev/contracts/actions";
import { type BankRow, runPayouts, SAMPLE_PAYER_IBAN } from "@/dev/invest/bank";
import { operationsEndpoints as endpoints } from "@/shared/invest";
import { queueEndpoints } from "@/shared/queue";
import { createPayee, getPayableHaler, operator, server } from "@/tests/api/money-server";
import { advanceDays, CLIENT_IBAN, createInvestor, importBankRows } from "@/tests/support/invest";
import { deleteAccount } from "@/tests/support/privacy";

describe("a refund that the bank returns", () => {
  const PAYMENT = { variableSymbol: "777", amountHaler: 40_000, iban: SAMPLE_PAYER_IBAN };
  const REDIRECTION = { iban: CLIENT_IBAN, note: "Confirmed by the payer's bank" };

  async function claimPayment(adviser = operator) {
    const [{ id }] = await server.sql("select id from bank_movements where kind = 'unmatched'");
    return (await claimRecord(server, adviser, id)).params;
  }

  async function listOpenItems() {
    return (await operator.call(queueEndpoints.list, { query: { kind: "payment" } })).items;
  }

  /** Returns the statement rows that would debit and return the refund. */
  async function sendRefund(payment: BankRow = PAYMENT) {
    await importBankRows(server, [payment]);
    await operator.call(endpoints.refundPayment, { params: await claimPayment() });
    await runPayouts(operator);
    const [{ variableSymbol }] = await server.sql(`select symbol::text as "variableSymbol" from payouts`);
    return {
      debit: { variableSymbol, amountHaler: -40_000 },
      credit: { variableSymbol, amountHaler: 40_000 },
    };
  }

  function importNextDay(rows: BankRow[]) {
    advanceDays(server, 1);
    return importBankRows(server, rows);
  }

  async function returnRefund(payment: BankRow = PAYMENT) {
    const { debit, credit } = await sendRefund(payment);
    await importNextDay([debit, credit]);
    return { debit };
  }

  test("is not sent again", async () => {
    await returnRefund();

    expect(await getPayableHaler()).toBe(0);
  });

  test("reopens its payment's item", async () => {
    await returnRefund();

    expect(await operator.call(endpoints.getPayment, { params: await claimPayment() })).toMatchObject({
      kind: "unmatched",
      isRefundReturned: true,
    });
  });

  test("can be sent to another account", async () => {
    await returnRefund();

    await operator.call(endpoints.redirectRefund, { params: await claimPayment(), body: REDIRECTION });

    const [file] = await runPayouts(operator);
    expect(Buffer.from(file.bytes).toString()).toMatch(/ 1230000000 40000 9\d{9} 08000000 /);
  });

  test("logs how the other account was verified", async () => {
    await returnRefund();
    const params = await claimPayment();

    await operator.call(endpoints.redirectRefund, { params, body: REDIRECTION });

    expect((await operator.call(queueEndpoints.open, { params })).notes).toMatchObject([
      { adviserName: operator.user.fullName, text: `••••0000/0800: ${REDIRECTION.note}` },
    ]);
  });

  test("is required before another account can be chosen", async () => {
    await importBankRows(server, [PAYMENT]);

    const response = operator.call(endpoints.redirectRefund, {
      params: await claimPayment(),
      body: REDIRECTION,
    });

    await expect(response).rejects.toMatchObject({ code: "refund_not_returned" });
  });

  test("cannot be sent to the adviser's own payout account", async () => {
    const adviser = await server.makeAdviser(await createPayee());
    await returnRefund();

    const response = adviser.call(endpoints.redirectRefund, {
      params: await claimPayment(adviser),
      body: REDIRECTION,
    });

    await expect(response).rejects.toMatchObject({ code: "own_account" });
  });

  test("cannot be kept while its client has an account", async () => {
    const { variableSymbol } = await createInvestor(server);
    await returnRefund({ ...PAYMENT, variableSymbol });

    const response = operator.call(endpoints.keepPayment, { params: await claimPayment() });

    await expect(response).rejects.toMatchObject({ code: "client_payment" });
  });

  test("can be kept once its client is deleted", async () => {
    const investor = await createInvestor(server);
    const { debit, credit } = await sendRefund({ ...PAYMENT, variableSymbol: investor.variableSymbol });
    await deleteAccount(investor);
    await importNextDay([debit, credit]);
    const params = await claimPayment();

    await operator.call(endpoints.keepPayment, { params });

    expect(await operator.call(endpoints.getPayment, { params })).toMatchObject({ kind: "operator" });
  });

  test("reopens no item if its payment was reversed", async () => {
    const { debit, credit } = await sendRefund();

    await importNextDay([debit, credit, { ...PAYMENT, amountHaler: -40_000, isReversal: true }]);

    expect(await listOpenItems()).toEqual([]);
  });

  test("leaves the queue if the bank then executes it", async () => {
    const { debit } = await returnRefund();

    await importNextDay([debit]);

    expect(await listOpenItems()).toEqual([]);
  });

  test("is reported as paid twice if the bank executes it after its payment was assigned", async () => {
    const { variableSymbol } = await createInvestor(server);
    const { debit } = await returnRefund();
    await operator.call(endpoints.assignPayment, { params: await claimPayment(), body: { variableSymbol } });

    await importNextDay([debit]);

    expect((await operator.call(endpoints.getOverview)).discrepanciesHaler.duplicatePayout).toBe(40_000);
  });
});
