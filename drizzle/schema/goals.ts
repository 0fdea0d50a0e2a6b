import { sql } from "drizzle-orm";
import { bigint, check, date, index, integer, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { moment, primaryId } from "@/drizzle/columns";
import type { Goal, GoalIdea } from "@/shared/goals";
import { owner } from "./accounts";
import { investmentAccounts } from "./invest";

export const goals = pgTable(
  "goals",
  {
    id: primaryId(),
    userId: owner(),
    name: text().notNull(),
    idea: text().$type<GoalIdea>(),
    status: text().$type<Goal["status"]>().notNull(),
    targetCzk: integer().notNull(),
    targetDate: date().notNull(),
    /** The sum of the goal's entries. */
    recordedCzk: integer().notNull(),
    accountId: uuid().references(() => investmentAccounts.id),
    accountSharePercent: integer().notNull(),
    monthlyPlanCzk: integer().notNull(),
    planStartDate: date().notNull(),
    planStartCzk: bigint({ mode: "number" }).notNull(),
    createdAt: moment().notNull(),
  },
  (table) => [
    index().on(table.userId),
    index()
      .on(table.accountId)
      .where(sql`account_id is not null`),
    check("goals_recorded_not_negative", sql`recorded_czk >= 0`),
  ],
);

export const goalEntries = pgTable(
  "goal_entries",
  {
    id: bigint({ mode: "number" }).primaryKey().generatedAlwaysAsIdentity(),
    goalId: uuid()
      .notNull()
      .references(() => goals.id, { onDelete: "cascade" }),
    date: date().notNull(),
    amountCzk: integer().notNull(),
  },
  (table) => [index().on(table.goalId, table.id)],
);

/** A goal's `savedCzk` at the end of each day on which it changed. */
export const goalSnapshots = pgTable(
  "goal_snapshots",
  {
    goalId: uuid()
      .notNull()
      .references(() => goals.id, { onDelete: "cascade" }),
    date: date().notNull(),
    savedCzk: bigint({ mode: "number" }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.goalId, table.date] })],
);
