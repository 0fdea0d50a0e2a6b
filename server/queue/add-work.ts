import { and, eq, type SQL, sql } from "drizzle-orm";
import { workItems, type WorkRow } from "@/drizzle/schema/queue";
import { insertRows } from "@/server/core/bulk";
import type { Scope } from "@/server/core/services";
import { addDays } from "@/shared/core/days";

const FOLLOW_UP_DAYS = 7;

/** The title is shown in the list, so it holds nothing about the client. */
export type NewWork = Pick<WorkRow, "kind" | "recordId" | "clientId" | "title" | "dueOn"> &
  Partial<Pick<WorkRow, "phone">>;

function matchRecord(kind: string, recordId: string): SQL | undefined {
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

/** An answered item waits for the client, so it stays with `adviserId` and is due after `FOLLOW_UP_DAYS`. */
export async function markWorkAnswered(
  { db, today }: Scope,
  kind: string,
  recordId: string,
  adviserId: string,
): Promise<void> {
  await db
    .update(workItems)
    .set({
      status: "claimed",
      adviserId,
      dueOn: addDays(today, FOLLOW_UP_DAYS),
      hasUpdate: false,
      finishedAt: null,
    })
    .where(matchRecord(kind, recordId));
}
