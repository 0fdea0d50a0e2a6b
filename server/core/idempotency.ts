import { createHash } from "node:crypto";
import { and, eq, like, lt, sql } from "drizzle-orm";
import { idempotencyKeys } from "@/drizzle/schema/core";
import type { Endpoint } from "@/shared/core/endpoint";
import { brokenRule, conflict, found } from "@/shared/core/refusal";
import type { Call, Route } from "./route";
import type { Scope } from "./services";
import type { DueWork } from "./subject";

/** Runs a route once per key, and gives a repeat the first answer. */
export async function handleOnce(
  { endpoint, handle }: Route,
  call: Call<Endpoint>,
  key: string,
): Promise<unknown> {
  if (key.length > 200) {
    throw brokenRule("invalid_input", {
      cs: "Idempotency-Key smí mít nejvýše 200 znaků.",
      en: "An Idempotency-Key has at most 200 characters.",
    });
  }
  const { db, user, params, body, files } = call;
  const hash = createHash("sha256").update(JSON.stringify([params, body]));
  for (const file of files) hash.update(file.bytes);
  const inputHash = hash.digest("base64url");
  const sameKey = and(
    eq(idempotencyKeys.userId, user.id),
    eq(idempotencyKeys.route, endpoint.path),
    eq(idempotencyKeys.key, key),
  );

  // A parallel repeat waits here until the first has committed or rolled back.
  const claimed = await db
    .insert(idempotencyKeys)
    .values({ userId: user.id, route: endpoint.path, key, inputHash })
    .onConflictDoNothing();
  if (claimed.rowCount) {
    const answer = await handle(call);
    await db
      .update(idempotencyKeys)
      .set({ answer: answer ?? null })
      .where(sameKey);
    return answer;
  }

  const first = found((await db.select().from(idempotencyKeys).where(sameKey))[0]);
  if (first.inputHash === inputHash) return first.answer;
  throw conflict("already_sent", {
    cs: "Tento formulář jsme už přijali, ještě před vašimi posledními úpravami.",
    en: "We had already received this form before your latest changes.",
  });
}

/** Deletes the stored responses of the routes under `pathPrefix` whose `id` is one of `recordIds`. */
export async function deleteStoredResponses(
  { db }: Scope,
  pathPrefix: string,
  recordIds: string[],
): Promise<void> {
  const hasRecordId = sql`${idempotencyKeys.answer} ->> 'id' = any(${sql.param(recordIds)})`;
  await db.delete(idempotencyKeys).where(and(like(idempotencyKeys.route, `${pathPrefix}%`), hasRecordId));
}

export const forgetOldKeys: DueWork = async ({ database }) => {
  await database.db
    .delete(idempotencyKeys)
    .where(lt(idempotencyKeys.createdAt, sql`now() - interval '7 days'`));
};
