import { randomUUID } from "node:crypto";
import type { Actor } from "@/dev/actor";
import { addCashback, confirmCashback } from "@/server/cashback";
import { runInTransaction } from "@/server/core/services";
import type { TestServer } from "./test-server";

/** Adds a policy's cashback entry without the policy, and returns its `sourceId`. */
export async function grantCashback(
  server: TestServer,
  client: Actor,
  amountCzk: number,
  { isConfirmed = true } = {},
) {
  const sourceId = randomUUID();
  const title = { cs: "Cestovní pojištění", en: "Travel insurance" };
  await runInTransaction(server.services, async (scope) => {
    await addCashback(scope, { userId: client.user.id, sourceType: "policy", sourceId, title, amountCzk });
    if (isConfirmed) await confirmCashback(scope, sourceId);
  });
  return sourceId;
}
