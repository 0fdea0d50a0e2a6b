import { sql } from "drizzle-orm";
import { describe, expect, test } from "vitest";
import { outlineError } from "@/server/core/log";
import { queueMail } from "@/server/core/mail";
import { runInTransaction } from "@/server/core/services";
import { readSettings } from "@/server/core/settings";
import { healthEndpoints } from "@/shared/health";
import { serverForFile } from "@/tests/api/server";
import { newEmail } from "@/tests/support/test-server";

const ALLOWED_ORIGIN = "https://app.opora.example";
const server = serverForFile({ settings: { ALLOWED_ORIGINS: ALLOWED_ORIGIN } });

function postLogin(body: string) {
  return fetch(`${server.origin}/api/auth/login`, {
    method: "POST",
    headers: { "content-type": "application/json" },
    body,
  });
}

function addCar(client, label: string, options = {}) {
  return client.call(healthEndpoints.addAsset, { body: { kind: "car", label }, ...options });
}

test("readSettings names every missing variable", () => {
  expect(() => readSettings({})).toThrow(/DATABASE_URL.*AUTH_SECRET.*SMTP_URL.*MAIL_FROM/s);
});

test.each(["/livez", "/readyz"])("%s responds with 200", async (path) => {
  expect((await fetch(server.origin + path)).status).toBe(200);
});

test.each([
  [ALLOWED_ORIGIN, ALLOWED_ORIGIN],
  ["https://other.example", null],
])("the CORS header for origin %s is %s", async (origin, expectedHeader) => {
  const response = await fetch(`${server.origin}/api/me`, { headers: { origin } });

  expect(response.headers.get("access-control-allow-origin")).toBe(expectedHeader);
});

describe("errors", () => {
  test("malformed JSON is a 400", async () => {
    expect((await postLogin("{")).status).toBe(400);
  });

  test("an oversized body is a 413", async () => {
    expect((await postLogin(JSON.stringify({ email: "x".repeat(300_000) }))).status).toBe(413);
  });

  test("a NUL character is a 422 that names the field", async () => {
    const response = addCar(await server.client(), "Fa\0bia");

    await expect(response).rejects.toMatchObject({ status: 422, fields: { label: expect.any(String) } });
  });

  test("the message follows Accept-Language", async () => {
    const response = addCar(await server.client(), "x".repeat(61), { language: "cs" });

    await expect(response).rejects.toThrow("Zadejte nejvýše 60 znaků.");
  });

  test("a logged database error contains no query parameter", async () => {
    const error = await server.services.database.db
      .execute(sql`select ${"Nováková"}::int`)
      .catch((cause) => cause);

    expect(error.message).toContain("Nováková");
    expect(JSON.stringify(outlineError(error))).not.toContain("Nováková");
  });
});

describe("Idempotency-Key", () => {
  test("parallel requests with one key create one record", async () => {
    const client = await server.client();

    const responses = await Promise.all(
      Array.from({ length: 5 }, () => addCar(client, "Fabia", { idempotencyKey: "key" })),
    );

    const { assets } = await client.call(healthEndpoints.report);
    expect(assets).toHaveLength(1);
    expect(responses.map(({ id }) => id)).toEqual(Array(5).fill(assets[0].id));
  });

  test("a key reused with another body is a conflict", async () => {
    const client = await server.client();
    await addCar(client, "Fabia", { idempotencyKey: "key" });

    await expect(addCar(client, "Octavia", { idempotencyKey: "key" })).rejects.toMatchObject({ status: 409 });
  });

  test("a key is scoped to its user", async () => {
    const firstCar = await addCar(await server.client(), "Fabia", { idempotencyKey: "key" });
    const secondCar = await addCar(await server.client(), "Fabia", { idempotencyKey: "key" });

    expect(secondCar.id).not.toBe(firstCar.id);
  });
});

describe("mail", () => {
  test("messages of one thread are delivered in order", async () => {
    const to = newEmail();

    await runInTransaction(server.services, async (scope) => {
      for (const subject of ["1", "2", "3"])
        await queueMail(scope, { to, subject, text: "Text" }, { thread: "policy" });
    });

    for (const expectedSubject of ["1", "2", "3"])
      expect((await server.mailbox.take(to)).subject).toBe(expectedSubject);
  });

  test("a message queued in a rolled-back transaction is not delivered", async () => {
    const to = newEmail();
    const queueMessage = (scope, subject) =>
      queueMail(scope, { to, subject, text: "Text" }, { thread: "policy" });

    const failedTransaction = runInTransaction(server.services, async (scope) => {
      await queueMessage(scope, "Rolled back");
      throw new Error("rollback");
    });
    await expect(failedTransaction).rejects.toThrow("rollback");
    await runInTransaction(server.services, (scope) => queueMessage(scope, "Committed"));

    expect((await server.mailbox.take(to)).subject).toBe("Committed");
  });
});
