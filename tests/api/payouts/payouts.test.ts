import { beforeAll, describe, expect, test } from "vitest";
import type { Actor } from "@/dev/actor";
import { createStatementFile, importStatementFile, runPayouts } from "@/dev/invest/bank";
import { savePayoutAccount } from "@/dev/invest/clients";
import { reverseCashback } from "@/server/cashback";
import { inTransaction } from "@/server/core/services";
import { cashbackEndpoints } from "@/shared/cashback";
import { investEndpoints } from "@/shared/invest";
import { notificationEndpoints } from "@/shared/notifications";
import { payoutEndpoints as endpoints } from "@/shared/payouts";
import { createMoneyServer } from "@/tests/api/invest/money-server";
import { grantCashback } from "@/tests/support/cashback";
import {
  advanceDays,
  CLIENT_IBAN,
  getOperator,
  importBankRows,
  investDeposit,
  setPayoutAccount,
  tradeNextDay,
} from "@/tests/support/invest";

const HOUR_MS = 3_600_000;
const server = createMoneyServer();
let operator: Actor;
let payee: Actor;

async function createPayee() {
  const client = await server.client();
  await setPayoutAccount(server, client);
  return client;
}

beforeAll(async () => {
  operator = await getOperator(server);
  payee = await createPayee();
});

async function getPayableHaler(query = {}) {
  return (await operator.call(endpoints.previewRun, { query })).total.amountHaler;
}

function startRun(adviser = operator) {
  return adviser.call(endpoints.startRun, { body: {} });
}

function getCashback() {
  return payee.call(cashbackEndpoints.overview);
}

function cancelPolicy(sourceId: string) {
  return inTransaction(server.services, (scope) => reverseCashback(scope, sourceId));
}

describe("the payout account", () => {
  test("it is returned masked", async () => {
    expect(await payee.call(endpoints.getAccount)).toEqual({
      maskedNumber: "••••0000/0800",
      heldUntil: null,
    });
  });

  test("setting it sends an e-mail", async () => {
    const message = await server.mailbox.take(payee.user.email, /payout account/);

    expect(message.text).toContain("••••0000/0800");
  });

  test("it needs a confirmed e-mail address", async () => {
    await expect(savePayoutAccount(await server.client(), CLIENT_IBAN)).rejects.toMatchObject({
      code: "email_unconfirmed",
    });
  });

  test("it needs the right password", async () => {
    const body = { iban: CLIENT_IBAN, password: "not the password" };

    await expect(payee.call(endpoints.setAccount, { body })).rejects.toMatchObject({
      code: "wrong_password",
    });
  });

  test("replacing it holds payouts for 48 hours", async () => {
    const client = await createPayee();
    await grantCashback(server, client, 240);
    await savePayoutAccount(client, "19-2000145399/0800");

    server.clock.offsetMs += 47.9 * HOUR_MS;
    expect(await getPayableHaler()).toBe(0);
    server.clock.offsetMs += 0.1 * HOUR_MS;
    expect(await getPayableHaler()).toBe(24_000);
  });
});

describe("cashback", () => {
  test("it is blocked without a payout account", async () => {
    await grantCashback(server, await server.client(), 240);

    expect(await operator.call(endpoints.previewRun, { query: {} })).toMatchObject({
      total: { count: 0 },
      blocked: { amountHaler: 24_000 },
    });
  });

  test("a balance of 199 CZK is not paid", async () => {
    await grantCashback(server, payee, 199);

    await expect(startRun()).rejects.toMatchObject({ code: "nothing_to_pay" });
  });

  test("the preview marks cashback that can still be reversed, and can defer it", async () => {
    await grantCashback(server, payee, 300);
    advanceDays(server, 61);
    await grantCashback(server, payee, 240);

    expect((await operator.call(endpoints.previewRun, { query: {} })).items).toMatchObject([
      { amountHaler: 54_000, recentHaler: 24_000 },
    ]);
    expect(await getPayableHaler({ recentCashback: "defer" })).toBe(30_000);
  });

  test("confirming a run marks the entries paid", async () => {
    await grantCashback(server, payee, 240);

    await runPayouts(operator);

    expect(await getCashback()).toMatchObject({
      balanceCzk: 0,
      paidCzk: 240,
      items: [{ status: "paid", paidOn: "2027-01-07" }],
    });
  });

  test("confirming a run notifies the client", async () => {
    await grantCashback(server, payee, 777);

    await runPayouts(operator);

    const { items } = await payee.call(notificationEndpoints.inbox, { query: {} });
    expect(items).toContainEqual(
      expect.objectContaining({ title: "We have sent your cashback", body: expect.stringContaining("777") }),
    );
  });

  test("a paid entry that is reversed is deducted from the next payout only", async () => {
    const sourceId = await grantCashback(server, payee, 240);
    await runPayouts(operator);
    await cancelPolicy(sourceId);
    await grantCashback(server, payee, 500);
    expect(await getPayableHaler()).toBe(26_000);

    await runPayouts(operator);
    await grantCashback(server, payee, 500);

    expect(await getPayableHaler()).toBe(50_000);
  });

  test("an entry that is reversed while its run is open becomes a debt", async () => {
    const sourceId = await grantCashback(server, payee, 240);
    await startRun();

    await cancelPolicy(sourceId);

    expect(await getCashback()).toMatchObject({ balanceCzk: 0, owedCzk: 240 });
  });

  test("cancelling after 60 days keeps a confirmed entry", async () => {
    const sourceId = await grantCashback(server, payee, 240);
    advanceDays(server, 61);

    await cancelPolicy(sourceId);

    expect((await getCashback()).balanceCzk).toBe(240);
  });
});

describe("a payout run", () => {
  test("two advisers who start together create one run", async () => {
    await grantCashback(server, payee, 240);
    const otherAdviser = await server.adviser();

    const results = await Promise.allSettled([startRun(), startRun(otherAdviser)]);

    expect(results.map((result) => result.reason?.code).sort()).toEqual(["run_open", undefined]);
    expect(await server.sql("select from payouts")).toHaveLength(1);
  });

  test("a file holds at most 200 items", async () => {
    await server.sql(
      "insert into payouts (kind, amount_haler, iban) select 'refund', 100, $1 from generate_series(1, 401)",
      [CLIENT_IBAN],
    );

    expect((await startRun()).files.map((file) => file.count)).toEqual([200, 200, 1]);
  });

  test("it cannot be confirmed before its files are downloaded", async () => {
    await grantCashback(server, payee, 240);
    const { id } = await startRun();

    await expect(operator.call(endpoints.confirmRun, { params: { id } })).rejects.toMatchObject({
      code: "files_not_downloaded",
    });
  });

  test("cancelling it before a download returns its items to waiting", async () => {
    await grantCashback(server, payee, 240);
    const { id } = await startRun();

    await operator.call(endpoints.cancelRun, { params: { id } });

    expect(await getPayableHaler()).toBe(24_000);
  });

  test("it cannot be cancelled after a download", async () => {
    await grantCashback(server, payee, 240);
    const { id } = await startRun();
    await operator.call(endpoints.downloadFile, { params: { id, number: 1 } });

    await expect(operator.call(endpoints.cancelRun, { params: { id } })).rejects.toMatchObject({
      code: "file_downloaded",
    });
  });

  test("a repeated download returns the same file", async () => {
    await grantCashback(server, payee, 240);
    const params = { id: (await startRun()).id, number: 1 };
    const firstFile = await operator.call(endpoints.downloadFile, { params });
    advanceDays(server, 1);

    expect(await operator.call(endpoints.downloadFile, { params })).toEqual(firstFile);
  });
});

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

  test("a payout stays paid while a debit without a symbol could contain it", async () => {
    await createPaidPayout();
    await importRowsAfter(1, [{ amountHaler: -250_000 }]);

    await importRowsAfter(30);

    expect(await getPayableHaler()).toBe(0);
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
});
