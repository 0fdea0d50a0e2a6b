import { desc, eq } from "drizzle-orm";
import { users } from "@/drizzle/schema/accounts";
import { workNotes } from "@/drizzle/schema/queue";
import type { OpenedItem } from "@/shared/queue/endpoints";
import type { WorkItem } from "@/shared/queue/work-item";
import { lockWork, type WorkCall } from "./access";
import { getItem, type ItemCall } from "./find-items";

export async function listNotes({ db, params }: WorkCall): Promise<OpenedItem["notes"]> {
  const { id, text, createdAt } = workNotes;
  const rows = await db
    .select({ id, text, createdAt, adviserName: users.fullName })
    .from(workNotes)
    .leftJoin(users, eq(users.id, workNotes.adviserId))
    .where(eq(workNotes.workItemId, params.id))
    .orderBy(desc(createdAt));
  return rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
}

/** Needs no claim, so that any adviser who takes a client's call can leave a note. */
export async function addNote(call: ItemCall, text: string): Promise<WorkItem> {
  const { id } = await lockWork(call);
  await call.db
    .insert(workNotes)
    .values({ workItemId: id, adviserId: call.user.id, text, createdAt: call.now });
  return getItem(call);
}
