import {
  bigint,
  boolean,
  date,
  index,
  integer,
  jsonb,
  numeric,
  pgTable,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import { primaryId } from "@/drizzle/columns";
import type { Mark } from "@/shared/negotiation";
import { owner } from "./accounts";
import { mortgageCases } from "./mortgage";

export const negotiationOffers = pgTable(
  "negotiation_offers",
  {
    id: primaryId(),
    userId: owner(),
    caseId: uuid()
      .notNull()
      .references(() => mortgageCases.id, { onDelete: "cascade" }),
    /** Orders the rounds of one bank. */
    sequenceNumber: bigint({ mode: "number" }).generatedAlwaysAsIdentity(),
    bank: text().notNull(),
    isOwnBank: boolean().notNull(),
    ratePct: numeric({ precision: 4, scale: 2, mode: "number" }).notNull(),
    fixationYears: integer().notNull(),
    upfrontFeesCzk: integer().notNull(),
    monthlyFeesCzk: integer().notNull(),
    requiresAccount: boolean().notNull(),
    insuranceMonthlyCzk: integer().notNull(),
    uninsuredRatePct: numeric({ precision: 4, scale: 2, mode: "number" }),
    validUntil: date(),
    enteredOn: date().notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.caseId)],
);

export const negotiationMarks = pgTable("negotiation_marks", {
  userId: owner().primaryKey(),
  marks: jsonb().$type<Mark[]>().notNull(),
});
