import { execFile } from "node:child_process";
import { randomUUID } from "node:crypto";
import { rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { databaseUrl, createDatabase, dropDatabase } from "@/dev/postgres";
import { type Stack, startStack } from "@/dev/stack";
import { queueEndpoints } from "@/shared/queue";
import { selectEndpoints } from "@/tests/api/all-endpoints";
import { CLIENT_IBAN, getOperator } from "@/tests/support/invest";
import { waitForEmptyOutbox } from "@/tests/support/notifications";
import {
  createClientOfEveryFeature,
  deleteAccount,
  downloadExport,
  orderPolicy,
  payOutInvestments,
  PRIVATE_NOTE,
} from "@/tests/support/privacy";
import { startTestServer, type TestServer } from "@/tests/support/test-server";

const SURNAME = "Vomackova";
const PHONE = "777654321";
/** A new table fails the first two tests until it is listed here or `createClientOfEveryFeature` fills it. */
const IMPERSONAL_TABLES = [
  "bank_statements",
  "fund_dividends",
  "fund_prices",
  "funds",
  "payout_runs",
  "rate_cards",
  "rate_limits",
];
const UNEXPORTED_TABLES = [
  "email_codes",
  "idempotency_keys",
  "outbox",
  "refresh_tokens",
  "sessions",
  "work_notes",
];

let server: TestServer;
let client: Awaited<ReturnType<typeof createClientOfEveryFeature>>;
let otherClient;

async function listTables(schemaName: string): Promise<string[]> {
  const rows = await server.sql("select tablename from pg_tables where schemaname = $1 order by 1", [
    schemaName,
  ]);
  return rows.map(({ tablename }) => tablename);
}

async function listPersonalTables() {
  return (await listTables("public")).filter((name) => !IMPERSONAL_TABLES.includes(name));
}

/** Searches the text form of every row in every schema, in which a bytea value is hexadecimal. */
async function findTablesContaining(text: string) {
  const tables = await server.sql(`select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')`);
  const queries = tables.map(({ name }) => `select '${name}' as name from ${name} t where t::text ilike $1`);
  const rows = await server.sql(queries.join(" union "), [`%${text}%`]);
  return rows.map(({ name }) => name);
}

beforeAll(async () => {
  server = await startTestServer();
  await server.loadRateCards();
  otherClient = await server.client();
  await orderPolicy(server, otherClient);
  client = await createClientOfEveryFeature(server, `Alena ${SURNAME}`, PHONE);
  await waitForEmptyOutbox(server);
});

afterAll(() => server.stop());

test("the test data fills every personal table except the drained outbox", async () => {
  const filledTables = await findTablesContaining("");

  const emptyTables = (await listPersonalTables()).filter((name) => !filledTables.includes(`public.${name}`));

  expect(emptyTables).toEqual(["outbox"]);
});

describe("the export", () => {
  let entries: Record<string, Buffer>;
  const listPaths = (directory: string) => Object.keys(entries).filter((path) => path.startsWith(directory));
  const getRecordsText = () =>
    listPaths("records/")
      .map((path) => entries[path])
      .join();

  beforeAll(async () => {
    entries = await downloadExport(client);
  });

  test("has an entry for every personal table", async () => {
    const expectedTables = (await listPersonalTables()).filter((name) => !UNEXPORTED_TABLES.includes(name));

    expect(listPaths("records/")).toEqual(expectedTables.map((name) => `records/${name}.json`));
  });

  test("has every stored file of the client", async () => {
    const rows = await server.sql("select bytes from files where user_id = $1 order by id", [client.user.id]);

    const contents = listPaths("files/")
      .sort()
      .map((path) => entries[path].toString("base64"));

    expect(contents).toEqual(rows.map(({ bytes }) => bytes.toString("base64")));
  });

  test("keeps the Czech name of an uploaded file", () => {
    expect(listPaths("files/")).toContainEqual(expect.stringMatching(/^files\/\w{8}-Pojištění bytu\.pdf$/));
  });

  test("has no password hash, token or session id", async () => {
    const secrets = await server.sql(
      "select password_hash as value from users union select hash from refresh_tokens union select id::text from sessions",
    );

    for (const { value } of secrets) expect(getRecordsText()).not.toContain(value);
  });

  test("has no adviser's private note", () => {
    expect(getRecordsText()).not.toContain(PRIVATE_NOTE);
  });

  test("has no id of another user or of their offers", async () => {
    const rows = await server.sql(
      `select id from users where id <> $1
       union select offers.id from offers join quotes on quotes.id = quote_id where user_id <> $1`,
      [client.user.id],
    );

    for (const { id } of rows) expect(getRecordsText()).not.toContain(id);
  });
});

describe("a dump restored into a new database", () => {
  const restoredUrl = databaseUrl(`opora_test_${randomUUID().slice(0, 8)}`);
  const dumpPath = join(tmpdir(), `${randomUUID()}.dump`);
  const screenEndpoints = selectEndpoints(
    ({ method, access, params, query, output }) =>
      method === "GET" &&
      access !== "adviser" &&
      !params &&
      output !== "file" &&
      (!query || query.safeParse({}).success),
  );
  let restored: Stack;

  beforeAll(async () => {
    const runCommand = promisify(execFile);
    await runCommand("pg_dump", [
      "--format=custom",
      "--file",
      dumpPath,
      server.services.settings.DATABASE_URL,
    ]);
    await createDatabase(restoredUrl);
    await runCommand("pg_restore", ["--no-owner", "--single-transaction", "--dbname", restoredUrl, dumpPath]);
    // Without jobs, no due work changes the restored data before it is compared.
    restored = await startStack({
      settings: { DATABASE_URL: restoredUrl, PROCESS_TYPE: "api" },
      clock: server.clock,
    });
  });

  afterAll(async () => {
    await restored.stop();
    await dropDatabase(restoredUrl);
    await rm(dumpPath);
  });

  test.each(screenEndpoints)("gives the same response to %s", async (_name, endpoint) => {
    expect(await restored.actorOf(client).call(endpoint)).toEqual(await client.call(endpoint));
  });

  test("gives the same adviser queue", async () => {
    const adviser = await getOperator(server);

    expect(await restored.actorOf(adviser).call(queueEndpoints.list)).toEqual(
      await adviser.call(queueEndpoints.list),
    );
  });

  test("gives the same records and files", async () => {
    const expectedEntries = await downloadExport(client);

    expect(await downloadExport(restored.actorOf(client))).toEqual(expectedEntries);
  });
});

// This suite deletes `client`, so it is the last one.
describe("account deletion", () => {
  const SEARCH_TERMS = {
    name: () => SURNAME,
    "e-mail": () => client.user.email,
    phone: () => PHONE,
    IBAN: () => CLIENT_IBAN,
    "file name": () => client.contract.file.name,
    "file content": () => Buffer.from(client.contract.file.bytes.subarray(-120)).toString("hex"),
  };
  const tablesBeforeDeletion = {};
  let expectedTotals;

  function getLedgerTotals() {
    return server.sql(`
      select type as name, count(*), sum(cash_haler) from invest_transactions group by 1
      union all select 'bank ' || kind, count(*), sum(amount_haler) from bank_movements group by 1
      union all select 'payouts', count(*), sum(amount_haler) from payouts
      union all select 'paid cashback', count(*), sum(amount_czk) from cashback_entries where status = 'paid'
      order by 1`);
  }

  beforeAll(async () => {
    await payOutInvestments(server, client);
    for (const [label, getTerm] of Object.entries(SEARCH_TERMS))
      tablesBeforeDeletion[label] = await findTablesContaining(getTerm());
    expectedTotals = await getLedgerTotals();
    await deleteAccount(client);
  });

  test.each(Object.entries(SEARCH_TERMS))("leaves the client's %s in no table", async (label, getTerm) => {
    expect(tablesBeforeDeletion[label]).not.toEqual([]);
    expect(await findTablesContaining(getTerm())).toEqual([]);
  });

  test("leaves the client's id only in the access log", async () => {
    expect(await findTablesContaining(client.user.id)).toEqual(["public.client_reads"]);
  });

  test("searches the job queue", async () => {
    expect(await findTablesContaining("send_mail")).toContain("graphile_worker._private_tasks");
  });

  test("keeps the ledger's totals", async () => {
    expect(expectedTotals.map(({ count }) => count)).not.toContain("0");
    expect(await getLedgerTotals()).toEqual(expectedTotals);
  });

  test("keeps another client's records", async () => {
    expect(Object.keys(await downloadExport(otherClient))).toContain("records/policies.json");
  });
});
