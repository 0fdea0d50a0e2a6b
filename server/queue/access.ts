import { and, eq, type SQL, sql } from "drizzle-orm";
import { clientReads, workItems, type WorkRow } from "@/drizzle/schema/queue";
import type { Caller } from "@/server/core/route";
import type { Scope } from "@/server/core/services";
import { lockUser } from "@/server/accounts";
import { found } from "@/shared/core/refusal";
import { requireHeld } from "@/shared/queue/work-item";

/** An adviser's call to `/adviser/queue/:id/…`. */
export type WorkCall = Scope & { user: Caller; params: { id: string } };

/** Nobody handles their own item. */
export function excludeOwnItems(adviserId: string): SQL {
  return sql`${workItems.clientId} is distinct from ${adviserId}`;
}

/** Matches the item `params.id`, unless the caller is its client or it is not of `kind`. */
export function matchRequestedItem({ user, params }: WorkCall, kind?: string): SQL | undefined {
  return and(
    eq(workItems.id, params.id),
    excludeOwnItems(user.id),
    kind ? eq(workItems.kind, kind) : undefined,
  );
}

/** The only way for an adviser to read a client's data. Each read is logged. */
export async function readWork(call: WorkCall, kind?: string): Promise<WorkRow> {
  const item = found((await call.db.select().from(workItems).where(matchRequestedItem(call, kind)))[0]);
  if (item.clientId) {
    await call.db
      .insert(clientReads)
      .values({ adviserId: call.user.id, clientId: item.clientId, workItemId: item.id });
  }
  return item;
}

export async function lockWork(call: WorkCall): Promise<WorkRow> {
  return found((await call.db.select().from(workItems).where(matchRequestedItem(call)).for("update"))[0]);
}

/**
 * For an action on an item, which the caller must have claimed. It locks the client first, as their own
 * actions do, so that the two take turns and cannot deadlock.
 */
export async function holdWork(call: WorkCall, kind?: string): Promise<WorkRow> {
  const { clientId } = await readWork(call, kind);
  if (clientId) await lockUser(call, clientId);
  const item = await lockWork(call);
  requireHeld(item, call.user.id);
  return item;
}
