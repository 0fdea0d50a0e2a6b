import { setTimeout as sleep } from "node:timers/promises";
import { Client } from "pg";
import { afterAll, beforeAll, expect, test } from "vitest";
import { type Mailbox, openMailbox } from "@/dev/mailbox";
import { runAdminCommand, type ServerProcess, spawnServer } from "@/dev/server-process";
import { DEV_SETTINGS } from "@/dev/settings";
import { createCluster } from "./cluster";
import { startLoad } from "./load";

const FAULT_INTERVAL_MS = 8000;
const DATABASE_OUTAGE_MS = 5000;
const MAIL_OUTAGE_MS = 60_000;
/** A job's retry delay grows exponentially, to 148 seconds after its fifth failure. */
const RECOVERY_TIMEOUT_MS = 240_000;

let cluster: Awaited<ReturnType<typeof createCluster>>;
let database: Client;
let result: Awaited<ReturnType<ReturnType<typeof startLoad>["stop"]>>;
/** Runs through every fault without a restart. */
let firstInstance: ServerProcess;
let exitCodeUnderLoad: number | null;
const instances: ServerProcess[] = [];
const mailboxes: Mailbox[] = [];

const getPort = (url: string) => new URL(url).port;

const getSettings = () => ({ ...DEV_SETTINGS, DATABASE_URL: cluster.url, SMTP_URL: mailboxes[0].url });

async function startInstance(port = "0") {
  const instance = await spawnServer({ ...getSettings(), PORT: port });
  instances.push(instance);
  return instance;
}

async function announceFault(description: string) {
  await sleep(FAULT_INTERVAL_MS);
  console.log(description);
}

async function restartDatabase(mode: "fast" | "immediate") {
  await announceFault(`Stopping PostgreSQL in ${mode} mode for ${DATABASE_OUTAGE_MS} ms`);
  await cluster.stop(mode);
  await sleep(DATABASE_OUTAGE_MS);
  await cluster.start();
}

async function restartMailServer() {
  await announceFault(`Stopping the mail server for ${MAIL_OUTAGE_MS} ms`);
  await mailboxes[0].close();
  await sleep(MAIL_OUTAGE_MS);
  mailboxes.push(await openMailbox(Number(getPort(mailboxes[0].url))));
}

async function selectValues(query: string) {
  const { rows } = await database.query({ text: query, rowMode: "array" });
  return rows.flat().sort();
}

const listJobs = () => selectValues("select task_identifier from graphile_worker.jobs");

async function waitForEmptyJobQueue() {
  const deadline = Date.now() + RECOVERY_TIMEOUT_MS;
  while (Date.now() < deadline && firstInstance.child.exitCode === null && (await listJobs()).length > 0)
    await sleep(1000);
}

beforeAll(async () => {
  cluster = await createCluster();
  mailboxes.push(await openMailbox());
  const [first, second] = await Promise.all([startInstance(), startInstance()]);
  firstInstance = first;
  await runAdminCommand(getSettings(), "import-rate-cards", "dev/rate-cards");
  const load = startLoad([first.origin, second.origin]);

  await announceFault("Killing the second instance with SIGKILL");
  await second.stop("SIGKILL");
  await announceFault("Starting a replacement instance");
  const replacement = await startInstance(getPort(second.origin));
  await restartDatabase("fast");
  await restartDatabase("immediate");
  await restartMailServer();
  await announceFault("Stopping the replacement instance with SIGTERM");
  exitCodeUnderLoad = await replacement.stop();
  // From here on, only the first instance serves requests and runs jobs.
  await sleep(FAULT_INTERVAL_MS);
  result = await load.stop();

  database = new Client(cluster.url);
  await database.connect();
  await waitForEmptyJobQueue();
  console.log({
    requestCount: result.requestCount,
    retryCount: result.retryCount,
    messageCount: result.messageTexts.length,
    orderCount: result.policyIds.length,
    uploadCount: result.contractIds.length,
    deliveredMailCount: mailboxes.flatMap(({ letters }) => letters).length,
  });
});

afterAll(async () => {
  await database?.end();
  await Promise.all(instances.map((instance) => instance.stop("SIGKILL")));
  await mailboxes.at(-1)?.close();
  await cluster?.remove();
});

test("every request succeeds, after retries if necessary", () => {
  expect(result.errors).toEqual([]);
  expect(result.retryCount).toBeGreaterThan(0);
});

test("every acknowledged message is stored once", async () => {
  const storedTexts = await selectValues("select text from consultation_messages where sequence > 1");

  expect(storedTexts).toEqual(result.messageTexts.toSorted());
});

test("every acknowledged order has one policy and one cashback entry", async () => {
  const expectedIds = result.policyIds.toSorted();

  expect(await selectValues("select id from policies")).toEqual(expectedIds);
  expect(await selectValues("select source_id from cashback_entries")).toEqual(expectedIds);
});

test("every acknowledged upload is stored once and read", async () => {
  const readContractIds = await selectValues(
    "select id from contracts join contract_files on contract_id = id where inspector_status = 'review'",
  );

  expect(readContractIds).toEqual(result.contractIds.toSorted());
});

test("the mail of every order arrives, under one Message-ID", () => {
  const messages = mailboxes.flatMap(({ letters }) => letters);
  const countMessageIds = (policyId: string) =>
    new Set(messages.filter(({ text }) => text.includes(policyId)).map(({ messageId }) => messageId)).size;

  expect(result.policyIds.filter((policyId) => countMessageIds(policyId) !== 1)).toEqual([]);
});

test("no job is left in the queue", async () => {
  expect(await listJobs()).toEqual([]);
});

test("an instance shuts down gracefully under load", () => {
  expect(exitCodeUnderLoad).toBe(0);
});

test("the first instance is ready without a restart", async () => {
  expect((await fetch(`${firstInstance.origin}/readyz`)).status).toBe(200);
});

// A connection that leaked during an outage would block the shutdown of its pool.
test("the first instance shuts down gracefully after the faults", async () => {
  expect(await firstInstance.stop()).toBe(0);
});
