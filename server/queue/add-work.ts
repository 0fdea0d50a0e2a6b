import { and, eq, sql } from "drizzle-orm";
import { workItems, type WorkRow } from "@/drizzle/schema/queue";
import type { Scope } from "@/server/core/services";

/** The title is shown in the list, so it holds nothing about the client. */
export type NewWork = Pick<WorkRow, "kind" | "recordId" | "clientId" | "title" | "dueOn">;

/** A record has one item of a kind. Adding it again brings a finished one back. */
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
      },
    });
}

export async function finishWork({ db }: Scope, kind: string, recordId: string): Promise<void> {
  await db
    .update(workItems)
    .set({ status: "done" })
    .where(and(eq(workItems.kind, kind), eq(workItems.recordId, recordId)));
}
