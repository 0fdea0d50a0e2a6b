import { boolean, date, integer, jsonb, pgTable, primaryKey, text } from "drizzle-orm/pg-core";
import { moment } from "@/drizzle/columns";
import type { PlanAnswers } from "@/shared/learn/plan-answers";
import { owner } from "./accounts";

export const lessonProgress = pgTable(
  "lesson_progress",
  {
    userId: owner(),
    lessonId: text().notNull(),
    stepIndex: integer().notNull(),
    visitedAt: moment(),
    readAt: moment(),
    isBookmarked: boolean().notNull(),
    bookmarkChangedAt: moment(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.lessonId] })],
);

export const questionResults = pgTable(
  "question_results",
  {
    userId: owner(),
    lessonId: text().notNull(),
    questionId: text().notNull(),
    isCorrect: boolean().notNull(),
    answeredAt: moment().notNull(),
    reviewStage: integer().notNull(),
    dueOn: date(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.lessonId, table.questionId] })],
);

export const investmentPlans = pgTable("investment_plans", {
  userId: owner().primaryKey(),
  answers: jsonb().$type<PlanAnswers>().notNull(),
  updatedAt: moment().notNull(),
});
