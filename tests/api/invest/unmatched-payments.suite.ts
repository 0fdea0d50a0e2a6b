import { describe, expect, test } from "vitest";
import { type BankRow, runPayouts } from "@/dev/invest/bank";
import { investEndpoints, operationsEndpoints } from "@/shared/invest";
import { queueEndpoints } from "@/shared/queue";
import { getPayableHaler, operator, server } from "@/tests/api/money-server";
import { advanceDays, CLIENT_IBAN, createInvestor, importBankRows } from "@/tests/support/invest";

async function listPaymentItems() {
  const { items } = await operator.call(queueEndpoints.list, { query: {} });
  return items.filter((item) => item.kind === "payment");
}

describe("unmatched payments", () => {
  const UNKNOWN_PAYMENT = { variableSymbol: "777", amountHaler: 123_456, iban: CLIENT_IBAN };

  async function claimPayment(row: BankRow, adviser = operator) {
    await importBankRows(server, [row]);
    const [{ id }] = await listPaymentItems();
    await adviser.call(queueEndpoints.claim, { params: { id } });
    return { id };
  }

  test("a payment of 499.99 CZK goes to the queue", async () => {
    const { variableSymbol } = await createInvestor(server);

    const params = await claimPayment({ variableSymbol, amountHaler: 49_999 });

    expect(await operator.call(operationsEndpoints.getPayment, { params })).toMatchObject({
      reason: "belowMinimum",
    });
  });

  test("a payment to a closed account goes to the queue", async () => {
    const investor = await createInvestor(server);
    await investor.call(investEndpoints.closeAccount);

    const params = await claimPayment({ variableSymbol: investor.variableSymbol, amountHaler: 100_000 });

    expect(await operator.call(operationsEndpoints.getPayment, { params })).toMatchObject({
      reason: "closedAccount",
    });
  });

  test("a payment without a symbol suggests the account that its payer has deposited to", async () => {
    const { variableSymbol } = await createInvestor(server, { depositCzk: 1000 });

    const params = await claimPayment({ amountHaler: 100_000, iban: CLIENT_IBAN });

    expect((await operator.call(operationsEndpoints.getPayment, { params })).suggestedSymbol).toBe(
      variableSymbol,
    );
  });

  test("parallel assignments book one deposit", async () => {
    const investor = await createInvestor(server);
    const input = {
      params: await claimPayment(UNKNOWN_PAYMENT),
      body: { variableSymbol: `00 ${investor.variableSymbol}` },
    };

    await Promise.allSettled([
      operator.call(operationsEndpoints.assignPayment, input),
      operator.call(operationsEndpoints.assignPayment, input),
    ]);

    expect((await investor.getAccount()).recentTransactions).toMatchObject([
      { type: "deposit", cashHaler: 123_456 },
    ]);
  });

  test("an adviser cannot assign a payment to their own account", async () => {
    const investor = await createInvestor(server);
    const adviser = await server.makeAdviser(investor);
    const params = await claimPayment(UNKNOWN_PAYMENT, adviser);

    await expect(
      adviser.call(operationsEndpoints.assignPayment, { params, body: investor }),
    ).rejects.toMatchObject({
      code: "own_account",
    });
  });

  test("a refund goes to the payer's account", async () => {
    await operator.call(operationsEndpoints.refundPayment, { params: await claimPayment(UNKNOWN_PAYMENT) });

    const [file] = await runPayouts(operator);

    expect(Buffer.from(file.bytes).toString()).toMatch(/ 1230000000 123456 9\d{9} 08000000 /);
  });

  test("a refunded payment cannot also be assigned", async () => {
    const { variableSymbol } = await createInvestor(server);
    const params = await claimPayment(UNKNOWN_PAYMENT);
    await operator.call(operationsEndpoints.refundPayment, { params });

    await expect(
      operator.call(operationsEndpoints.assignPayment, { params, body: { variableSymbol } }),
    ).rejects.toMatchObject({ status: 409 });
  });

  test("a payment with a client's symbol cannot be kept by the operator", async () => {
    const { variableSymbol } = await createInvestor(server);
    const params = await claimPayment({ variableSymbol, amountHaler: 40_000 });

    await expect(operator.call(operationsEndpoints.keepPayment, { params })).rejects.toMatchObject({
      code: "client_payment",
    });
  });

  test("a reversal removes the payment from the queue", async () => {
    await importBankRows(server, [
      UNKNOWN_PAYMENT,
      { ...UNKNOWN_PAYMENT, amountHaler: -123_456, isReversal: true },
    ]);

    expect(await listPaymentItems()).toEqual([]);
  });

  test("a reversal cancels the payment's waiting refund", async () => {
    await operator.call(operationsEndpoints.refundPayment, { params: await claimPayment(UNKNOWN_PAYMENT) });

    await importBankRows(server, [{ ...UNKNOWN_PAYMENT, amountHaler: -123_456, isReversal: true }]);

    expect(await getPayableHaler()).toBe(0);
  });

  test("an unpaid refund is not retried once its payment is reversed", async () => {
    await operator.call(operationsEndpoints.refundPayment, { params: await claimPayment(UNKNOWN_PAYMENT) });
    await runPayouts(operator);
    await importBankRows(server, [{ ...UNKNOWN_PAYMENT, amountHaler: -123_456, isReversal: true }]);
    advanceDays(server, 7);

    const { unpaid } = await importBankRows(server, []);

    expect(unpaid.count).toBe(1);
    expect(await getPayableHaler()).toBe(0);
  });
});
