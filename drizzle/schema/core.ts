import { bigint, index, integer, json, pgTable, primaryKey, text, uuid, varchar } from "drizzle-orm/pg-core";
import type { SendMailOptions } from "nodemailer";
import { bytea, moment, primaryId } from "@/drizzle/columns";
import { owner, users } from "./accounts";

export const files = pgTable(
  "files",
  {
    id: primaryId(),
    userId: owner(),
    name: text().notNull(),
    mediaType: text().notNull(),
    bytes: bytea().notNull(),
    createdAt: moment().notNull(),
  },
  (table) => [index().on(table.userId)],
);

export const idempotencyKeys = pgTable(
  "idempotency_keys",
  {
    userId: owner(),
    route: text().notNull(),
    key: text().notNull(),
    inputHash: text().notNull(),
    answer: json(),
    createdAt: moment().notNull().defaultNow(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.route, table.key] })],
);

/** rate-limiter-flexible reads and writes these columns by position. */
export const rateLimits = pgTable("rate_limits", {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: "number" }),
});

/** Mail that is still owed. It has no owner, so that a letter to an insurer outlives a deleted account. */
export const outbox = pgTable(
  "outbox",
  {
    id: bigint({ mode: "number" }).primaryKey().generatedAlwaysAsIdentity(),
    thread: text().notNull(),
    letter: json().$type<SendMailOptions>().notNull(),
    /** Set for mail to a user, which goes with their account. */
    userId: uuid().references(() => users.id, { onDelete: "cascade" }),
    dropAt: moment(),
  },
  (table) => [index().on(table.thread)],
);
