import { sql } from "drizzle-orm";
import { bigint, date, index, jsonb, pgTable, text, unique, uuid } from "drizzle-orm/pg-core";
import { moment, primaryId } from "@/drizzle/columns";
import type { Wording } from "@/shared/core/language";
import type { WorkStatus } from "@/shared/queue";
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
    createdAt: moment().notNull(),
  },
  (table) => [
    unique().on(table.kind, table.recordId),
    index().on(table.clientId),
    index()
      .on(table.dueOn, table.position)
      .where(sql`status <> 'done'`),
  ],
);
export type WorkRow = typeof workItems.$inferSelect;

/** Each time an adviser reads a client's data. It has no foreign keys, so that it outlives both accounts. */
export const clientReads = pgTable("client_reads", {
  id: bigint({ mode: "number" }).primaryKey().generatedAlwaysAsIdentity(),
  adviserId: uuid().notNull(),
  clientId: uuid().notNull(),
  workItemId: uuid().notNull(),
  readAt: moment().notNull().defaultNow(),
});
