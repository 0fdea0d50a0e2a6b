import { beforeAll, beforeEach, describe, expect, test } from "vitest";
import type { Actor } from "@/dev/actor";
import { runPayouts } from "@/dev/invest/bank";
import { savePayoutAccount } from "@/dev/invest/clients";
import { reverseCashback } from "@/server/cashback";
import { runInTransaction } from "@/server/core/services";
import { cashbackEndpoints } from "@/shared/cashback";
import { HOUR_MS } from "@/shared/core/days";
import { payoutEndpoints } from "@/shared/payouts";
import { createPayee, getPayableHaler, operator, server } from "@/tests/api/money-server";
import { grantCashback } from "@/tests/support/cashback";
import { advanceDays, CLIENT_IBAN } from "@/tests/support/invest";
import { getInbox } from "@/tests/support/notifications";

let payee: Actor;

beforeAll(async () => {
  payee = await createPayee();
});

function startRun(adviser = operator) {
  return adviser.call(payoutEndpoints.startRun, { body: {} });
}

function getCashback() {
  return payee.call(cashbackEndpoints.overview);
}

function cancelPolicy(sourceId: string) {
  return runInTransaction(server.services, (scope) => reverseCashback(scope, sourceId));
}

describe("the payout account", () => {
  test("it is returned masked", async () => {
    expect(await payee.call(payoutEndpoints.getAccount)).toEqual({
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

    await expect(payee.call(payoutEndpoints.setAccount, { body })).rejects.toMatchObject({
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

    expect(await operator.call(payoutEndpoints.previewRun, { query: {} })).toMatchObject({
      total: { count: 0 },
      blocked: { amountHaler: 24_000 },
    });
  });

  test("a balance of 199 CZK is not paid", async () => {
    await grantCashback(server, payee, 199);

    await expect(startRun()).rejects.toMatchObject({ code: "nothing_to_pay" });
  });

  describe("with cashback that can still be reversed", () => {
    beforeEach(async () => {
      await grantCashback(server, payee, 300);
      advanceDays(server, 61);
      await grantCashback(server, payee, 240);
    });

    test("the preview marks its amount", async () => {
      expect((await operator.call(payoutEndpoints.previewRun, { query: {} })).items).toMatchObject([
        { amountHaler: 54_000, recentHaler: 24_000 },
      ]);
    });

    test("deferring excludes it from the payable amount", async () => {
      expect(await getPayableHaler({ recentCashback: "defer" })).toBe(30_000);
    });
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

    const { items } = await getInbox(payee);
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

    await expect(operator.call(payoutEndpoints.confirmRun, { params: { id } })).rejects.toMatchObject({
      code: "files_not_downloaded",
    });
  });

  test("cancelling it before a download returns its items to waiting", async () => {
    await grantCashback(server, payee, 240);
    const { id } = await startRun();

    await operator.call(payoutEndpoints.cancelRun, { params: { id } });

    expect(await getPayableHaler()).toBe(24_000);
  });

  test("it cannot be cancelled after a download", async () => {
    await grantCashback(server, payee, 240);
    const { id } = await startRun();
    await operator.call(payoutEndpoints.downloadFile, { params: { id, number: 1 }, body: {} });

    await expect(operator.call(payoutEndpoints.cancelRun, { params: { id } })).rejects.toMatchObject({
      code: "file_downloaded",
    });
  });

  test("a repeated download returns the same file", async () => {
    await grantCashback(server, payee, 240);
    const params = { id: (await startRun()).id, number: 1 };
    const firstFile = await operator.call(payoutEndpoints.downloadFile, { params, body: {} });
    advanceDays(server, 1);

    expect(await operator.call(payoutEndpoints.downloadFile, { params, body: { isRepeat: true } })).toEqual(
      firstFile,
    );
  });

  test("only one of two parallel first downloads gets the file", async () => {
    await grantCashback(server, payee, 240);
    const input = { params: { id: (await startRun()).id, number: 1 }, body: {} };

    const results = await Promise.allSettled([
      operator.call(payoutEndpoints.downloadFile, input),
      operator.call(payoutEndpoints.downloadFile, input),
    ]);

    expect(results.map((result) => result.reason?.code).sort()).toEqual(["file_downloaded", undefined]);
  });

  test("replacing a payout account takes its item out of a file that is not downloaded", async () => {
    const client = await createPayee();
    await grantCashback(server, client, 240);
    await grantCashback(server, payee, 300);
    await startRun();

    await savePayoutAccount(client, "19-2000145399/0800");

    expect((await operator.call(payoutEndpoints.getOpenRun)).files).toMatchObject([{ amountHaler: 30_000 }]);
    expect((await client.call(cashbackEndpoints.overview)).balanceCzk).toBe(240);
  });
});
