import { sql } from "drizzle-orm";
import { bigint, check, date, index, integer, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { moment, primaryId } from "@/drizzle/columns";
import type { PayoutKind, PayoutStatus } from "@/shared/payouts";
import { owner, users } from "./accounts";

export const payoutAccounts = pgTable("payout_accounts", {
  userId: owner().primaryKey(),
  iban: text().notNull(),
  heldUntil: moment(),
});

export const payoutRuns = pgTable(
  "payout_runs",
  {
    id: primaryId(),
    status: text().$type<"open" | "confirmed" | "cancelled">().notNull().default("open"),
    adviserId: uuid().references(() => users.id, { onDelete: "set null" }),
    createdOn: date().notNull(),
  },
  (table) => [
    uniqueIndex()
      .on(table.status)
      .where(sql`status = 'open'`),
  ],
);

/** One attempt to pay an amount. A failed attempt keeps its row, and the retry gets a new row and symbol. */
export const payouts = pgTable(
  "payouts",
  {
    /** The variable symbol. It has ten digits, so it never equals the symbol of an investment account. */
    symbol: bigint({ mode: "number" }).primaryKey().generatedAlwaysAsIdentity({ startWith: 9_000_000_001 }),
    kind: text().$type<PayoutKind>().notNull(),
    /** The instruction of a withdrawal or the bank movement of a refund. Cashback entries reference `symbol`. */
    sourceId: uuid(),
    userId: uuid().references(() => users.id, { onDelete: "set null" }),
    amountHaler: bigint({ mode: "number" }).notNull(),
    /** A refund has it from the start. Other payouts copy it from the payout account when a run starts. */
    iban: text(),
    status: text().$type<PayoutStatus>().notNull().default("waiting"),
    runId: uuid().references(() => payoutRuns.id),
    fileNumber: integer(),
    /** Set when the file is first downloaded. */
    dueOn: date(),
    /** The debits with this symbol in imported statements, less the credits. */
    debitCount: integer().notNull().default(0),
  },
  (table) => [
    uniqueIndex()
      .on(table.sourceId)
      .where(sql`status in ('waiting', 'ordered', 'paid')`),
    index().on(table.userId),
    index().on(table.runId, table.fileNumber),
    index().on(table.status, table.debitCount),
    check("payouts_amount_positive", sql`amount_haler > 0`),
  ],
);
export type PayoutRow = typeof payouts.$inferSelect;
