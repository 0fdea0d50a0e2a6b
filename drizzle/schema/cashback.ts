import {
  bigint,
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from "drizzle-orm/pg-core";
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
    createdAt: moment().notNull(),
  },
  (table) => [index().on(table.userId)],
);
export type CashbackRow = typeof cashbackEntries.$inferSelect;

/** The entries of each cashback payout. A failed payout keeps its items, since the bank may still execute it. */
export const cashbackPayoutItems = pgTable(
  "cashback_payout_items",
  {
    entryId: uuid()
      .notNull()
      .references(() => cashbackEntries.id, { onDelete: "cascade" }),
    payoutSymbol: bigint({ mode: "number" })
      .notNull()
      .references(() => payouts.symbol),
    /** The payout was reduced by the entry, which had been paid and then reversed. */
    isDeduction: boolean().notNull(),
  },
  (table) => [primaryKey({ columns: [table.entryId, table.payoutSymbol] }), index().on(table.payoutSymbol)],
);
