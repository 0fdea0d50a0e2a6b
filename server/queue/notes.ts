import { desc, eq } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { users } from "@/drizzle/schema/accounts";
import { workNotes } from "@/drizzle/schema/queue";
import type { Note } from "@/shared/queue/endpoints";
import type { WorkItem } from "@/shared/queue/work-item";
import { lockWork, type WorkCall } from "./access";
import { getItem, type ItemCall } from "./find-items";

const previousAdvisers = alias(users, "previous_advisers");

export async function listNotes({ db, params }: WorkCall): Promise<Note[]> {
  const { id, kind, text, createdAt } = workNotes;
  const rows = await db
    .select({
      id,
      kind,
      text,
      createdAt,
      adviserName: users.fullName,
      previousAdviserName: previousAdvisers.fullName,
    })
    .from(workNotes)
    .leftJoin(users, eq(users.id, workNotes.adviserId))
    .leftJoin(previousAdvisers, eq(previousAdvisers.id, workNotes.previousAdviserId))
    .where(eq(workNotes.workItemId, params.id))
    .orderBy(desc(createdAt));
  return rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
}

type NewNote = Pick<typeof workNotes.$inferInsert, "kind" | "previousAdviserId" | "text">;

/** The caller holds the item's lock. */
export async function insertNote({ db, params, user, now }: WorkCall, note: NewNote): Promise<void> {
  await db.insert(workNotes).values({ ...note, workItemId: params.id, adviserId: user.id, createdAt: now });
}

/** Needs no claim, so that any adviser who takes a client's call can leave a note. */
export async function addNote(call: ItemCall, text: string): Promise<WorkItem> {
  await lockWork(call);
  await insertNote(call, { text });
  return getItem(call);
}
