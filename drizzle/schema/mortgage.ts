import { sql } from "drizzle-orm";
import {
  type AnyPgColumn,
  check,
  date,
  index,
  integer,
  jsonb,
  numeric,
  pgTable,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import { moment, primaryId } from "@/drizzle/columns";
import type { MortgageCase } from "@/shared/mortgage";
import { owner } from "./accounts";

export const mortgageCases = pgTable(
  "mortgage_cases",
  {
    id: primaryId(),
    userId: owner(),
    kind: text().$type<MortgageCase["kind"]>().notNull(),
    status: text().$type<MortgageCase["status"]>().notNull(),
    doneSteps: jsonb().$type<MortgageCase["doneSteps"]>().notNull(),
    amount: integer(),
    propertyValue: integer(),
    termYears: integer(),
    fixationYears: integer().$type<MortgageCase["fixationYears"]>().notNull(),
    purpose: text().$type<MortgageCase["purpose"]>().notNull(),
    energyClass: text().$type<MortgageCase["energyClass"]>(),
    purchaseDate: date(),
    income: jsonb().$type<MortgageCase["income"]>(),
    offer: jsonb().$type<MortgageCase["offer"]>(),
    documents: jsonb().$type<MortgageCase["documents"]>().notNull(),
    note: text(),
    submittedOn: date(),
    approvedOn: date(),
    closure: jsonb().$type<MortgageCase["closure"]>(),
    cashbackCzk: integer().notNull(),
    refinancesId: uuid().references((): AnyPgColumn => mortgageCases.id, { onDelete: "set null" }),
    provider: text(),
    ratePct: numeric({ precision: 5, scale: 3, mode: "number" }),
    fixationStart: date(),
    fixationEnd: date(),
    loanAmount: integer(),
    signedOn: date(),
    balanceOn: date(),
    createdAt: moment().notNull(),
  },
  (table) => [
    index().on(table.userId),
    index().on(table.refinancesId),
    check(
      "application_has_loan",
      sql`kind = 'existing' or num_nulls(amount, property_value, term_years) = 0`,
    ),
  ],
);
export type MortgageCaseRow = typeof mortgageCases.$inferSelect;
