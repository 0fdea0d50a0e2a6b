import { boolean, date, index, integer, jsonb, pgTable, primaryKey, text } from "drizzle-orm/pg-core";
import { moment, primaryId } from "@/drizzle/columns";
import type { Area, AssetKind } from "@/shared/health";
import { owner } from "./accounts";

export const financialProfiles = pgTable("financial_profiles", {
  userId: owner().primaryKey(),
  age: integer().notNull(),
  /** The day on which `age` was true. */
  ageOn: date().notNull(),
  householdSize: integer().notNull(),
  dependants: integer().notNull(),
  monthlyIncome: integer().notNull(),
  monthlyExpenses: integer().notNull(),
  savings: integer().notNull(),
  debts: integer().notNull(),
  mortgageDebt: integer().notNull(),
  updatedAt: moment().notNull(),
});

export const assets = pgTable(
  "assets",
  {
    id: primaryId(),
    userId: owner(),
    kind: text().$type<AssetKind>().notNull(),
    label: text(),
    valueCzk: integer(),
    /** False after "I own none". The row stays, so that a mistaken answer loses nothing. */
    owned: boolean().notNull().default(true),
    createdAt: moment().notNull(),
  },
  (table) => [index().on(table.userId)],
);

export const healthSnapshots = pgTable(
  "health_snapshots",
  {
    userId: owner(),
    date: date().notNull(),
    score: integer().notNull(),
    areas: jsonb().$type<Record<Area, number>>().notNull(),
    risks: text().array().$type<Area[]>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.date] })],
);
