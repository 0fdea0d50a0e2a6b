import { bigint, date, index, integer, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { moment, primaryId } from "@/drizzle/columns";
import type { CashbackEntry } from "@/shared/cashback";
import type { Wording } from "@/shared/core/language";
import { users } from "./accounts";
import { payouts } from "./payouts";

export const cashbackEntries = pgTable(
  "cashback_entries",
  {
    id: primaryId(),
    /** Null once the user is deleted. Paid entries are kept for the books. */
    userId: uuid().references(() => users.id, { onDelete: "set null" }),
    sourceType: text().$type<CashbackEntry["sourceType"]>().notNull(),
    sourceId: uuid().notNull().unique(),
    title: jsonb().$type<Wording>().notNull(),
    amountCzk: integer().notNull(),
    status: text().$type<CashbackEntry["status"]>().notNull().default("pending"),
    orderedOn: date().notNull(),
    paidOn: date(),
    /** The latest payout that included this entry. It counts only while that payout is active. */
    payoutSymbol: bigint({ mode: "number" }).references(() => payouts.symbol),
    /** The latest payout that was reduced by this entry, after the entry was paid and then reversed. */
    deductionSymbol: bigint({ mode: "number" }).references(() => payouts.symbol),
    createdAt: moment().notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.payoutSymbol)],
);
export type CashbackRow = typeof cashbackEntries.$inferSelect;
