import { sql } from "drizzle-orm";
import { bigint, boolean, date, index, jsonb, pgTable, text, unique, uuid } from "drizzle-orm/pg-core";
import { moment, primaryId } from "@/drizzle/columns";
import type { Wording } from "@/shared/core/language";
import type { NoteKind, WorkStatus } from "@/shared/queue";
import { users } from "./accounts";

export const workItems = pgTable(
  "work_items",
  {
    id: primaryId(),
    /** Among items due on one day, the first come is the first served. */
    position: bigint({ mode: "number" }).generatedAlwaysAsIdentity(),
    kind: text().notNull(),
    recordId: uuid().notNull(),
    clientId: uuid().references(() => users.id, { onDelete: "cascade" }),
    title: jsonb().$type<Wording>().notNull(),
    dueOn: date().notNull(),
    status: text().$type<WorkStatus>().notNull().default("open"),
    adviserId: uuid().references(() => users.id, { onDelete: "set null" }),
    /** The number to call about this item, in place of the account's. */
    phone: text(),
    parkedUntil: date(),
    hasUpdate: boolean().notNull().default(false),
    finishedAt: moment(),
    createdAt: moment().notNull(),
  },
  (table) => [
    unique().on(table.kind, table.recordId),
    index().on(table.clientId),
    index()
      .on(table.dueOn, table.position)
      .where(sql`status <> 'done'`),
    index()
      .on(table.finishedAt, table.position)
      .where(sql`status = 'done'`),
    index().on(table.adviserId, table.status),
  ],
);
export type WorkRow = typeof workItems.$inferSelect;

/** Visible to advisers only. */
export const workNotes = pgTable(
  "work_notes",
  {
    id: primaryId(),
    workItemId: uuid()
      .notNull()
      .references(() => workItems.id, { onDelete: "cascade" }),
    adviserId: uuid().references(() => users.id, { onDelete: "set null" }),
    /** A "takeover" logs that `adviserId` took the item from `previousAdviserId`, and `text` is the reason. */
    kind: text().$type<NoteKind>().notNull().default("note"),
    previousAdviserId: uuid().references(() => users.id, { onDelete: "set null" }),
    text: text().notNull(),
    createdAt: moment().notNull(),
  },
  (table) => [index().on(table.workItemId), index().on(table.adviserId), index().on(table.previousAdviserId)],
);

/** Each time an adviser reads a client's data. It has no foreign keys, so that it outlives both accounts. */
export const clientReads = pgTable("client_reads", {
  id: bigint({ mode: "number" }).primaryKey().generatedAlwaysAsIdentity(),
  adviserId: uuid().notNull(),
  clientId: uuid().notNull(),
  workItemId: uuid().notNull(),
  readAt: moment().notNull().defaultNow(),
});
