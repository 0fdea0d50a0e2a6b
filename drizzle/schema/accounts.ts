import { date, index, jsonb, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { moment, primaryId } from "@/drizzle/columns";
import type { CodePurpose } from "@/shared/accounts";
import type { Address } from "@/shared/core/contact-fields";
import type { Role } from "@/shared/core/endpoint";
import type { Language } from "@/shared/core/language";

export const users = pgTable("users", {
  id: primaryId(),
  email: text().notNull().unique(),
  emailConfirmedAt: moment(),
  passwordHash: text(),
  fullName: text().notNull(),
  birthDate: date(),
  phone: text(),
  address: jsonb().$type<Address>(),
  role: text().$type<Role>().notNull().default("client"),
  language: text().$type<Language>().notNull(),
  createdAt: moment().notNull(),
});
export type UserRow = typeof users.$inferSelect;

/** The user whose record this is. The record goes when the account does. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle infers the column's type.
export const owner = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: "cascade" });

export const sessions = pgTable(
  "sessions",
  { id: primaryId(), userId: owner(), expiresAt: moment().notNull() },
  (table) => [index().on(table.userId)],
);

export const refreshTokens = pgTable(
  "refresh_tokens",
  {
    hash: text().primaryKey(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: "cascade" }),
    usedAt: moment(),
  },
  (table) => [index().on(table.sessionId)],
);

export const emailCodes = pgTable(
  "email_codes",
  {
    email: text().notNull(),
    purpose: text().$type<CodePurpose>().notNull(),
    hash: text().notNull(),
    expiresAt: moment().notNull(),
  },
  (table) => [primaryKey({ columns: [table.email, table.purpose] })],
);
