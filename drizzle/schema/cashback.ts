import { date, index, integer, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { moment, primaryId } from "@/drizzle/columns";
import type { CashbackEntry } from "@/shared/cashback";
import type { Wording } from "@/shared/core/language";
import { owner } from "./accounts";

export const cashbackEntries = pgTable(
  "cashback_entries",
  {
    id: primaryId(),
    userId: owner(),
    sourceType: text().$type<CashbackEntry["sourceType"]>().notNull(),
    sourceId: uuid().notNull().unique(),
    title: jsonb().$type<Wording>().notNull(),
    amountCzk: integer().notNull(),
    status: text().$type<CashbackEntry["status"]>().notNull().default("pending"),
    orderedOn: date().notNull(),
    paidOn: date(),
    createdAt: moment().notNull(),
  },
  (table) => [index().on(table.userId)],
);
export type CashbackRow = typeof cashbackEntries.$inferSelect;
