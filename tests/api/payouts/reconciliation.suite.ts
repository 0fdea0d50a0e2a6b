import { beforeAll, describe, expect, test } from "vitest";
import type { Actor } from "@/dev/actor";
import { createStatementFile, importStatementFile, runPayouts } from "@/dev/invest/bank";
import { investEndpoints, operationsEndpoints } from "@/shared/invest";
import { payoutEndpoints } from "@/shared/payouts";
import { createPayee, getPayableHaler, operator, server } from "@/tests/api/money-server";
import { grantCashback } from "@/tests/support/cashback";
import {
  advanceDays,
  CLIENT_IBAN,
  importBankRows,
  investDeposit,
  tradeNextDay,
} from "@/tests/support/invest";

const NO_IBAN = "CZ".padEnd(24, "0");
let payee: Actor;

beforeAll(async () => {
  payee = await createPayee();
});

/** Runs the payouts and returns the statement rows that would debit and return the first one. */
async function sendPayout() {
  const [file] = await runPayouts(operator);
  const [variableSymbol] = /\b9\d{9}\b/.exec(Buffer.from(file.bytes).toString());
  return {
    debit: { variableSymbol, amountHaler: -100_000 },
    credit: { variableSymbol, amountHaler: 100_000 },
  };
}

function importRowsAfter(dayCount: number, rows = []) {
  advanceDays(server, dayCount);
  return importBankRows(server, rows);
}

describe.each(["cashback", "withdrawal"])("reconciling a paid %s of 1,000 CZK with statements", (kind) => {
  async function createPaidPayout() {
    await importBankRows(server, []);
    if (kind === "cashback") {
      await grantCashback(server, payee, 1000);
    } else {
      await investDeposit(server, payee, 1000);
      await payee.call(investEndpoints.closeAccount);
      await tradeNextDay(server);
    }
    return sendPayout();
  }

  test("a debited payout stays paid", async () => {
    const { debit } = await createPaidPayout();
    await importRowsAfter(1, [debit]);

    await importRowsAfter(30);

    expect(await getPayableHaler()).toBe(0);
  });

  test("a returned payout waits again", async () => {
    const { debit, credit } = await createPaidPayout();
    await importRowsAfter(1, [debit]);

    await importRowsAfter(1, [credit]);

    expect(await getPayableHaler()).toBe(100_000);
  });

  test("a payout waits again once statements cover 7 days without its debit", async () => {
    await createPaidPayout();
    await importRowsAfter(6);
    expect(await getPayableHaler()).toBe(0);

    await importRowsAfter(1);

    expect(await getPayableHaler()).toBe(100_000);
  });

  test("a payout stays paid while a gap could hide its debit", async () => {
    await createPaidPayout();
    server.clock.moveTo("2027-02-26");

    await importStatementFile(
      operator,
      createStatementFile({ openingOn: "2027-01-14", closingOn: "2027-02-26", openingHaler: 0 }, []),
    );

    expect(await getPayableHaler()).toBe(0);
  });

  test.each([
    ["for the file's total keeps it paid", { amountHaler: -250_000 }, 0],
    ["or a counterparty keeps it paid", { amountHaler: -200_000, iban: NO_IBAN }, 0],
    ["to a third party lets it wait again", { amountHaler: -200_000 }, 250_000],
    ["that exceeds all payouts lets it wait again", { amountHaler: -250_001, iban: NO_IBAN }, 250_000],
  ])("a debit without a symbol %s", async (_variant, debit, expected) => {
    await server.sql("insert into payouts (kind, amount_haler, iban) values ('refund', 150000, $1)", [
      CLIENT_IBAN,
    ]);
    await createPaidPayout();
    await importRowsAfter(1, [debit]);

    await importRowsAfter(30);

    expect(await getPayableHaler()).toBe(expected);
  });

  test("a late debit stops the retry of a payout that seemed unpaid", async () => {
    const { debit } = await createPaidPayout();
    await importRowsAfter(7);

    await importRowsAfter(1, [debit]);

    expect(await getPayableHaler()).toBe(0);
  });

  test("a second debit is reported as a duplicate", async () => {
    const { debit } = await createPaidPayout();

    const report = await importRowsAfter(1, [debit, debit]);

    expect(report.kinds).toMatchObject([{ kind: "payout" }, { kind: "duplicatePayout" }]);
  });

  test("the return of a duplicate debit leaves the payout paid", async () => {
    const { debit, credit } = await createPaidPayout();

    await importRowsAfter(1, [debit, debit, credit]);

    expect(await getPayableHaler()).toBe(0);
  });

  test("a late debit stops a retry whose file is not downloaded", async () => {
    const { debit } = await createPaidPayout();
    await importRowsAfter(7);
    await operator.call(payoutEndpoints.startRun, { body: {} });

    await importRowsAfter(1, [debit]);

    expect((await operator.call(payoutEndpoints.getOpenRun)).files).toEqual([]);
  });

  test("a late debit settles a payout whose retry run was cancelled", async () => {
    const { debit } = await createPaidPayout();
    await importRowsAfter(7);
    const { id } = await operator.call(payoutEndpoints.startRun, { body: {} });
    await operator.call(payoutEndpoints.cancelRun, { params: { id } });

    await importRowsAfter(1, [debit]);

    expect(await getPayableHaler()).toBe(0);
  });

  test("a late debit after a paid retry is reported to staff", async () => {
    const { debit } = await createPaidPayout();
    await importRowsAfter(7);
    const retry = await sendPayout();

    await importRowsAfter(1, [debit, retry.debit]);

    const { discrepanciesHaler } = await operator.call(operationsEndpoints.getOverview);
    expect(discrepanciesHaler.duplicatePayout).toBe(100_000);
  });

  test("a retry that fails after the late debit of the first attempt is not sent again", async () => {
    const { debit } = await createPaidPayout();
    await importRowsAfter(7);
    await sendPayout();
    await importRowsAfter(1, [debit]);

    await importRowsAfter(30);

    expect(await getPayableHaler()).toBe(0);
  });

  test("a debit that the bank reverses and repeats in one statement leaves the payout paid", async () => {
    const { debit, credit } = await createPaidPayout();

    await importRowsAfter(1, [debit, { ...credit, isReversal: true }, debit]);

    expect(await getPayableHaler()).toBe(0);
  });
});
