import { beforeAll, expect, test } from "vitest";
import type { Actor } from "@/dev/actor";
import { requestContract } from "@/dev/contracts/actions";
import { prepareApplication } from "@/dev/mortgage/applications";
import { contractEndpoints } from "@/shared/contracts";
import { serverForFile } from "@/tests/api/server";
import { EVERYDAY_READS } from "@/tests/support/everyday-reads";
import { createGoal } from "@/tests/support/goals";
import { investDeposit } from "@/tests/support/invest";
import { LOAN } from "@/tests/support/mortgage";
import { orderPolicy } from "@/tests/support/privacy";
import { createQueryCounter } from "@/tests/support/query-counter";

/** With two records of each kind, a query per record exceeds the limit. */
const RECORD_COUNT = 2;

// Without the job runner, only requests make queries.
const server = serverForFile({ settings: { PROCESS_TYPE: "api" } });
let client: Actor;
let getQueryCount: () => number;

beforeAll(async () => {
  await server.loadRateCards();
  client = await server.client();
  for (let index = 0; index < RECORD_COUNT; index++) {
    await orderPolicy(server, client);
    await prepareApplication(client, LOAN);
    await client.call(contractEndpoints.create, { body: { type: "pension", provider: "Lípa" } });
    await requestContract(client);
    await createGoal(client);
    await investDeposit(server, client, 10_000);
  }
  getQueryCount = createQueryCounter(server.services.database);
});

test.each(EVERYDAY_READS)(
  "GET $path makes at most three queries, including the session's",
  async (endpoint) => {
    const initialCount = getQueryCount();

    await client.call(endpoint);

    expect(getQueryCount() - initialCount).toBeOneOf([1, 2, 3]);
  },
);
