import { and, eq, type SQL, sql } from "drizzle-orm";
import { workItems, workNotes, type WorkRow } from "@/drizzle/schema/queue";
import { insertRows } from "@/server/core/bulk";
import type { Scope } from "@/server/core/services";
import type { Day } from "@/shared/core/days";

/** The title is shown in the list, so it holds nothing about the client. */
export type NewWork = Pick<WorkRow, "kind" | "recordId" | "clientId" | "title" | "dueOn"> &
  Partial<Pick<WorkRow, "phone">>;

export function matchRecord(kind: string, recordId: string): SQL | undefined {
  return and(eq(workItems.kind, kind), eq(workItems.recordId, recordId));
}

/** A record has one item of a kind. Adding it again reactivates a finished or parked item. */
export async function addWork({ db, now }: Scope, work: NewWork): Promise<void> {
  const wasDone = sql`${workItems.status} = 'done'`;
  await db
    .insert(workItems)
    .values({ ...work, createdAt: now })
    .onConflictDoUpdate({
      target: [workItems.kind, workItems.recordId],
      set: {
        title: work.title,
        dueOn: sql`case when ${wasDone} then excluded.due_on else least(${workItems.dueOn}, excluded.due_on) end`,
        status: sql`case when ${wasDone} then 'open' else ${workItems.status} end`,
        adviserId: sql`case when not ${wasDone} then ${workItems.adviserId} end`,
        hasUpdate: true,
        parkedUntil: null,
        finishedAt: null,
      },
    });
}

/** Adds items for new records in one statement. */
export async function addWorkItems({ db, now }: Scope, items: NewWork[]): Promise<void> {
  await insertRows(
    db,
    workItems,
    items.map((item) => ({ ...item, createdAt: now })),
  );
}

export async function finishWork({ db, now }: Scope, kind: string, recordId: string): Promise<void> {
  await db
    .update(workItems)
    .set({ status: "done", finishedAt: now, parkedUntil: null, hasUpdate: false })
    .where(matchRecord(kind, recordId));
}

/** Assigns the item to `adviserId`, who answered it. Without `dueOn` it keeps its due date. */
export async function markWorkAnswered(
  { db }: Scope,
  kind: string,
  recordId: string,
  changes: { adviserId: string; dueOn?: Day },
): Promise<void> {
  await db
    .update(workItems)
    .set({ ...changes, status: "claimed", hasUpdate: false, finishedAt: null })
    .where(matchRecord(kind, recordId));
}

export async function resumeWork({ db }: Scope, itemId: string): Promise<void> {
  await db.update(workItems).set({ parkedUntil: null }).where(eq(workItems.id, itemId));
}

/**
 * Turns an item into an urgent one of another `kind`, which has no client, record or notes and so outlives the
 * client's account. It keeps its id and its adviser.
 */
export async function anonymiseWork(
  { db, today }: Scope,
  itemId: string,
  { kind, title }: Pick<WorkRow, "kind" | "title">,
): Promise<void> {
  await db
    .update(workItems)
    .set({
      kind,
      title,
      recordId: itemId,
      clientId: null,
      phone: null,
      dueOn: today,
      parkedUntil: null,
      hasUpdate: true,
    })
    .where(eq(workItems.id, itemId));
  await db.delete(workNotes).where(eq(workNotes.workItemId, itemId));
}
