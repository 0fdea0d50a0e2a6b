import { beforeAll, expect, test } from "vitest";
import type { Actor } from "@/dev/actor";
import { contractEndpoints } from "@/shared/contracts";
import { serverForFile } from "@/tests/api/server";
import { EVERYDAY_READS } from "@/tests/support/everyday-reads";
import { investDeposit } from "@/tests/support/invest";
import { orderPolicy } from "@/tests/support/privacy";

const server = serverForFile({ settings: { PROCESS_TYPE: "api" } });
const clients: Actor[] = [];

beforeAll(async () => {
  await server.loadRateCards();
  for (const amountCzk of [10_000, 20_000]) {
    const client = await server.client({ savings: amountCzk });
    await orderPolicy(server, client);
    await client.call(contractEndpoints.create, { body: { type: "pension", provider: `Lípa ${amountCzk}` } });
    await investDeposit(server, client, amountCzk);
    clients.push(client);
  }
  clients.push(await server.client());
});

test.each(EVERYDAY_READS)("concurrent calls of GET $path return each user's own data", async (endpoint) => {
  const callers = [...clients, ...clients, ...clients];
  const expectedBodies = [];
  for (const caller of callers) expectedBodies.push(await caller.call(endpoint));

  const bodies = await Promise.all(callers.map((caller) => caller.call(endpoint)));

  expect(bodies).toEqual(expectedBodies);
});
