import { randomUUID } from "node:crypto";
import { beforeAll, describe, expect, test } from "vitest";
import { connectDatabase } from "@/server/core/database";
import { listExpiringCardsEndpoint } from "@/shared/insurance/rate-card-expiry";
import { queueEndpoints } from "@/shared/queue";
import { serverForFile } from "@/tests/api/server";
import { LIABILITY_CARD } from "@/tests/support/insurance";
import { importCardFiles } from "@/tests/support/rate-card-files";

const REQUEST_LIMIT = 200;
const server = serverForFile({
  settings: { REQUESTS_PER_MINUTE: String(REQUEST_LIMIT), TRUSTED_PROXIES: "loopback" },
});

test("a transaction whose BEGIN fails releases its connection", async () => {
  const database = connectDatabase(server.services.settings.DATABASE_URL, server.services.log);
  database.pool.once("acquire", (client) => void client.end());

  await expect(database.runTransaction(async () => undefined)).rejects.toThrow("begin");

  expect(database.pool.totalCount).toBe(0);
  await database.close();
});

describe("the request limit", () => {
  /** `clientAddress` is what a reverse proxy on loopback would report. */
  function sendRequest(clientAddress: string, path = "/api/broker") {
    return fetch(server.origin + path, { method: "HEAD", headers: { "x-forwarded-for": clientAddress } });
  }

  async function exhaustLimit(clientAddress: string) {
    for (let index = 0; index < REQUEST_LIMIT; index++)
      expect((await sendRequest(clientAddress)).status).toBe(200);
  }

  beforeAll(() => exhaustLimit("192.0.2.1"));

  test("responds with 429 and Retry-After above the limit", async () => {
    const response = await sendRequest("192.0.2.1");

    expect(response.status).toBe(429);
    expect(Number(response.headers.get("retry-after"))).toBeGreaterThan(0);
  });

  test("counts each client address separately", async () => {
    expect((await sendRequest("192.0.2.2")).status).toBe(200);
  });

  test("does not apply to the probes", async () => {
    expect((await sendRequest("192.0.2.1", "/readyz")).status).toBe(200);
  });
});

describe("rate cards that are valid until 31 January", () => {
  let adviser;

  beforeAll(async () => {
    adviser = await server.adviser();
  });

  async function importCards(provider: string, validUntil: string) {
    const cards = ["Basic", "Plus"].map((plan) => ({ ...LIABILITY_CARD, provider, plan, validUntil }));
    await importCardFiles(server, { "cards.json": cards });
  }

  /** Imports two cards of a new provider, runs the due work of `day` and returns the provider. */
  async function createExpiringCards(day = "2027-01-17") {
    const provider = randomUUID().slice(0, 8);
    await importCards(provider, "2027-01-31");
    await server.moveTo(day);
    return provider;
  }

  async function listItems(provider: string) {
    const { items } = await adviser.call(queueEndpoints.list, { query: { kind: "rateCard" } });
    return items.filter(({ title }) => title.includes(provider));
  }

  test("are not in the queue 15 days before", async () => {
    expect(await listItems(await createExpiringCards("2027-01-16"))).toEqual([]);
  });

  test("share one queue item from 14 days before", async () => {
    expect(await listItems(await createExpiringCards("2027-01-17"))).toMatchObject([{ dueOn: "2027-01-31" }]);
  });

  test("are listed by their item", async () => {
    const [{ id }] = await listItems(await createExpiringCards());

    const { items } = await adviser.call(listExpiringCardsEndpoint, { params: { id } });

    expect(items.map(({ plan }) => plan)).toEqual(["Basic", "Plus"]);
  });

  test("leave the queue when they are replaced", async () => {
    const provider = await createExpiringCards();

    await importCards(provider, "2027-12-31");
    await server.moveTo("2027-01-18");

    expect(await listItems(provider)).toEqual([]);
  });

  test("do not return to the queue after an adviser finishes the item", async () => {
    const provider = await createExpiringCards();
    const [{ id }] = await listItems(provider);

    await adviser.call(queueEndpoints.claim, { params: { id } });
    await adviser.call(queueEndpoints.finish, { params: { id } });
    await server.moveTo("2027-01-18");

    expect(await listItems(provider)).toEqual([]);
  });
});
