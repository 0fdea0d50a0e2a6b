import { randomBytes } from "node:crypto";
import { once } from "node:events";
import { readFileSync } from "node:fs";
import { request } from "node:http";
import { parseEnv } from "node:util";
import { test as base, expect } from "@playwright/test";
import { type Actor, apiCaller } from "@/dev/actor";
import { activatePolicy, createSampleRequest, orderOffer } from "@/dev/insurance/samples";
import { runPayouts } from "@/dev/invest/bank";
import { savePayoutAccount } from "@/dev/invest/clients";
import { type Mailbox, openMailbox } from "@/dev/mailbox";
import { createDatabase, databaseUrl, dropDatabase } from "@/dev/postgres";
import { LOGINS } from "@/dev/seed/context";
import { runAdminCommand, type ServerProcess, spawnServer } from "@/dev/server-process";
import { PASSWORD } from "@/dev/settings";
import { accountEndpoints } from "@/shared/accounts";
import { cashbackEndpoints } from "@/shared/cashback";
import { consultationEndpoints } from "@/shared/consultations";
import { addDays, pragueDay } from "@/shared/core/days";
import { healthEndpoints } from "@/shared/health";
import { insuranceEndpoints } from "@/shared/insurance";
import { queueEndpoints } from "@/shared/queue";
import { QUESTION } from "@/tests/support/consultations";
import { CLIENT_IBAN } from "@/tests/support/invest";
import { PROFILE } from "@/tests/support/profile";
import { newEmail } from "@/tests/support/test-server";
import { createAppDriver } from "./app";

const OPERATIONS_PAGE = readFileSync("docs/operations.md", "utf8");

interface Fixtures {
  mailbox: Mailbox;
  /** The example settings of docs/operations.md, pointed at an empty database and at `mailbox`. */
  settings: Record<string, string>;
  startInstance: (overrides?: Record<string, string>) => Promise<ServerProcess>;
}

const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  async mailbox({}, provide) {
    const mailbox = await openMailbox();
    await provide(mailbox);
    await mailbox.close();
  },
  async settings({ mailbox }, provide) {
    const DATABASE_URL = databaseUrl(`opora_test_${randomBytes(4).toString("hex")}`);
    const exampleSettings = parseEnv(/```dotenv\n(.*?)```/s.exec(OPERATIONS_PAGE)[1]);
    const AUTH_SECRET = randomBytes(32).toString("hex");
    await createDatabase(DATABASE_URL);
    await provide({ ...exampleSettings, DATABASE_URL, AUTH_SECRET, SMTP_URL: mailbox.url, PORT: "0" });
    await dropDatabase(DATABASE_URL);
  },
  async startInstance({ settings }, provide) {
    const instances: ServerProcess[] = [];
    await provide(async (overrides) => {
      const instance = await spawnServer({ ...settings, ...overrides });
      instances.push(instance);
      return instance;
    });
    await Promise.all(instances.map((instance) => instance.stop("SIGKILL")));
  },
});

async function signIn(origin: string, endpoint, email: string): Promise<Actor> {
  const session = await apiCaller(origin)(endpoint, {
    body: { email, password: PASSWORD, fullName: "Jana Nováková" },
  });
  return { ...session, call: apiCaller(origin, session.accessToken) };
}

async function createClient(origin: string) {
  const client = await signIn(origin, accountEndpoints.signUp, newEmail());
  await client.call(healthEndpoints.saveProfile, { body: PROFILE });
  return client;
}

async function createAdviser(origin: string, settings: Record<string, string>) {
  const { user } = await signIn(origin, accountEndpoints.signUp, newEmail());
  await runAdminCommand(settings, "grant-adviser", user.email);
  return signIn(origin, accountEndpoints.login, user.email);
}

test("the operations page leads from an empty database to a paid cashback", async ({
  settings,
  mailbox,
  startInstance,
}) => {
  const { origin } = await startInstance();
  const adviser = await createAdviser(origin, settings);
  await runAdminCommand(settings, "import-rate-cards", "dev/rate-cards");

  const client = await createClient(origin);
  await client.call(accountEndpoints.requestConfirmation);
  await client.call(accountEndpoints.confirmEmail, {
    body: { code: await mailbox.takeCode(client.user.email) },
  });
  await savePayoutAccount(client, CLIENT_IBAN);
  const body = createSampleRequest("car", addDays(pragueDay(new Date()), 10));
  const { offers } = await client.call(insuranceEndpoints.createQuote, { body });
  const offer = offers.find(({ cashbackCzk }) => cashbackCzk >= 200);
  await activatePolicy(adviser, (await orderOffer(client, offer.id)).id);
  await mailbox.take(settings.ARCHIVE_EMAIL, /^Záznam o prodeji/);
  await runPayouts(adviser);

  expect(await client.call(cashbackEndpoints.overview)).toMatchObject({
    paidCzk: offer.cashbackCzk,
    items: [{ status: "paid" }],
  });
});

test("a new installation has no test login and no rate cards", async ({ startInstance }) => {
  const { origin } = await startInstance();
  const client = await createClient(origin);

  await expect(signIn(origin, accountEndpoints.login, LOGINS.adviser)).rejects.toMatchObject({ status: 401 });
  expect((await client.call(insuranceEndpoints.listPlans)).items).toEqual([]);
});

test("the web build runs under the content security policy", async ({ page, startInstance }) => {
  const { origin } = await startInstance();
  const app = createAppDriver(page, origin);

  await app.openAs(await createClient(origin));

  await expect(app.text("Financial health")).toBeVisible();
  expect(app.errors).toEqual([]);
});

test("the web build and the API send security headers", async ({ startInstance }) => {
  const { origin } = await startInstance();

  for (const path of ["/", "/api/broker"]) {
    const { headers } = await fetch(origin + path);
    expect(Object.fromEntries(headers), path).toMatchObject({
      "content-security-policy": expect.stringContaining("default-src"),
      "strict-transport-security": expect.stringContaining("max-age"),
      "x-content-type-options": "nosniff",
    });
  }
});

test("revoke-adviser ends the adviser's access and frees their items", async ({
  settings,
  startInstance,
}) => {
  const { origin } = await startInstance();
  const adviser = await createAdviser(origin, settings);
  await (await createClient(origin)).call(consultationEndpoints.create, { body: QUESTION });
  const { items } = await adviser.call(queueEndpoints.list, { query: {} });
  await adviser.call(queueEndpoints.claim, { params: { id: items[0].id } });

  const output = await runAdminCommand(settings, "revoke-adviser", adviser.user.email);

  expect(output).toContain("Items returned to the queue: 1.");
  await expect(adviser.call(queueEndpoints.list, { query: {} })).rejects.toMatchObject({ status: 401 });
  expect((await signIn(origin, accountEndpoints.login, adviser.user.email)).user.role).toBe("client");
});

test("a jobs process sends the mail that an API process queued", async ({ mailbox, startInstance }) => {
  const email = newEmail();
  const apiProcess = await startInstance({ PROCESS_TYPE: "api" });
  await apiCaller(apiProcess.origin)(accountEndpoints.requestCode, { body: { email } });
  await apiProcess.stop();
  expect(mailbox.letters).toEqual([]);

  await startInstance({ PROCESS_TYPE: "jobs" });

  expect(await mailbox.takeCode(email)).toMatch(/^\d{6}$/);
});

test("SIGTERM lets a running request finish", async ({ startInstance }) => {
  const { origin, stop } = await startInstance();
  const headers = { "content-type": "application/json", expect: "100-continue", connection: "close" };
  const runningRequest = request(`${origin}/api/auth/code/request`, { method: "POST", headers });
  await once(runningRequest, "continue");

  const exitCode = stop("SIGTERM");
  await expect
    .poll(() =>
      fetch(`${origin}/livez`).then(
        () => "open",
        () => "closed",
      ),
    )
    .toBe("closed");
  const [response] = await once(runningRequest.end(JSON.stringify({ email: newEmail() })), "response");

  expect(response.statusCode).toBe(204);
  expect(await exitCode).toBe(0);
});
