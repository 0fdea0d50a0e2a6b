import { boolean, index, integer, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { moment, primaryId } from "@/drizzle/columns";
import type { Consultation, ConsultationTopic } from "@/shared/consultations";
import type { Role } from "@/shared/core/endpoint";
import { owner, users } from "./accounts";
import { workItems } from "./queue";

/** The status and the adviser are those of the consultation's work item. */
export const consultations = pgTable(
  "consultations",
  {
    id: primaryId(),
    userId: owner(),
    topic: text().$type<ConsultationTopic>().notNull(),
    context: text(),
    preferPhone: boolean().notNull().default(false),
    phone: text(),
    callTime: text().$type<Consultation["callTime"]>().notNull().default("any"),
    /** Set when an adviser started the consultation by answering an item of another kind. */
    sourceItemId: uuid()
      .unique("consultations_source_item_id_unique")
      .references(() => workItems.id, { onDelete: "set null" }),
    lastSequence: integer().notNull().default(0),
    /** The last message that the client has read. */
    readSequence: integer().notNull().default(0),
    /** The last reply that was announced by mail. */
    mailedSequence: integer().notNull().default(0),
    createdAt: moment().notNull(),
    updatedAt: moment().notNull(),
  },
  (table) => [index().on(table.userId, table.updatedAt)],
);
export type ConsultationRow = typeof consultations.$inferSelect;

export const consultationMessages = pgTable(
  "consultation_messages",
  {
    consultationId: uuid()
      .notNull()
      .references(() => consultations.id, { onDelete: "cascade" }),
    sequence: integer().notNull(),
    sender: text().$type<Role>().notNull(),
    adviserId: uuid().references(() => users.id, { onDelete: "set null" }),
    text: text().notNull(),
    createdAt: moment().notNull(),
  },
  (table) => [primaryKey({ columns: [table.consultationId, table.sequence] }), index().on(table.adviserId)],
);
