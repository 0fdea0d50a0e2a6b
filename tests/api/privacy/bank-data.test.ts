import { describe, expect, test } from "vitest";
import { claimRecord } from "@/dev/contracts/actions";
import { runPayouts, SAMPLE_PAYER_IBAN, simulateBankDay } from "@/dev/invest/bank";
import { operationsEndpoints } from "@/shared/invest";
import { createPayee, operator, server } from "@/tests/api/money-server";
import { grantCashback } from "@/tests/support/cashback";
import { CLIENT_IBAN, createInvestor, importBankRows } from "@/tests/support/invest";
import { deleteAccount, downloadExport } from "@/tests/support/privacy";

async function exportMovements(client) {
  return JSON.parse((await downloadExport(client))["records/bank_movements.json"].toString());
}

function listCounterparties() {
  return server.sql("select kind, counterparty_iban as iban from bank_movements order by kind");
}

async function createPaidPayee() {
  const payee = await createPayee();
  await grantCashback(server, payee, 240);
  await runPayouts(operator);
  return payee;
}

describe("the export", () => {
  test("omits the name and account of another person who paid with the client's symbol", async () => {
    const investor = await createInvestor(server, { hasPayoutAccount: true });
    const { variableSymbol } = investor;
    await importBankRows(server, [
      { variableSymbol, amountHaler: 40_000, iban: SAMPLE_PAYER_IBAN, name: "Karel Cizí" },
    ]);

    const [movement] = await exportMovements(investor);

    expect(movement).toMatchObject({
      amount_haler: 40_000,
      counterparty_iban: null,
      counterparty_name: null,
    });
    expect(movement).not.toHaveProperty("fingerprint");
  });

  test("has the debit of the client's payout, with their own account", async () => {
    const payee = await createPaidPayee();
    await simulateBankDay(server, operator);

    expect(await exportMovements(payee)).toMatchObject([{ kind: "payout", counterparty_iban: CLIENT_IBAN }]);
  });
});

describe("account deletion", () => {
  test("keeps the payer of another client's deposit from a shared bank account", async () => {
    await createInvestor(server, { depositCzk: 1000 });

    await deleteAccount(await createPayee());

    expect(await listCounterparties()).toEqual([{ kind: "deposit", iban: CLIENT_IBAN }]);
  });

  test("is not blocked by another client's unmatched payment from a shared bank account", async () => {
    const { variableSymbol } = await createInvestor(server);
    await importBankRows(server, [{ variableSymbol, amountHaler: 40_000, iban: CLIENT_IBAN }]);
    const payee = await createPayee();

    await deleteAccount(payee);

    expect(await server.sql("select from users where id = $1", [payee.user.id])).toEqual([]);
  });

  test("keeps the client's account number out of a payout's debit that is imported later", async () => {
    const payee = await createPaidPayee();
    const [{ symbol }] = await server.sql("select symbol::text from payouts");
    await deleteAccount(payee);

    await importBankRows(server, [{ variableSymbol: symbol, amountHaler: -24_000, iban: CLIENT_IBAN }]);

    expect(await listCounterparties()).toEqual([{ kind: "payout", iban: null }]);
  });

  test("anonymises the debit of a refund that went to another account", async () => {
    const investor = await createInvestor(server);
    await importBankRows(server, [
      { variableSymbol: investor.variableSymbol, amountHaler: 40_000, iban: CLIENT_IBAN },
    ]);
    const [movement] = await server.sql("select id from bank_movements");
    await operator.call(operationsEndpoints.refundPayment, await claimRecord(server, operator, movement.id));
    await runPayouts(operator);
    const [{ symbol }] = await server.sql("select symbol::text from payouts");
    await importBankRows(server, [{ variableSymbol: symbol, amountHaler: -40_000, iban: SAMPLE_PAYER_IBAN }]);

    await deleteAccount(investor);

    expect(await listCounterparties()).toEqual([
      { kind: "payout", iban: null },
      { kind: "refunded", iban: null },
    ]);
  });
});
