import { and, desc, eq, lt, sql } from "drizzle-orm";
import { users } from "@/drizzle/schema/accounts";
import { goalEntries, goalSnapshots } from "@/drizzle/schema/goals";
import { batchByUser, isInBatch } from "@/server/core/batch";
import type { Scope } from "@/server/core/services";
import { accountValueCzk } from "@/server/invest";
import { type List, PAGE_SIZE, pageOf } from "@/shared/core/endpoint";
import { found } from "@/shared/core/refusal";
import { describeGoalDetail, describeGoals, getGoal } from "@/shared/goals/describe";
import type { GoalContext, GoalDetail, GoalEntry, GoalList, GoalRecord } from "@/shared/goals/goal";
import { type FinancialProfile, leftEachMonth } from "@/shared/health";

const MAX_CHART_POINT_COUNT = 120;

const loadGoalRows = batchByUser((db) =>
  db
    .select({
      userId: users.id,
      records: sql<GoalRecord[]>`(
        select coalesce(json_agg(goal), '[]') from (
          select id, name, idea, status, target_czk as "targetCzk", target_date as "targetDate",
            recorded_czk as "recordedCzk", account_id as "accountId",
            account_share_percent as "accountSharePercent", monthly_plan_czk as "monthlyPlanCzk",
            plan_start_date as "planStartDate", plan_start_czk as "planStartCzk"
          from goals where user_id = users.id order by target_date, created_at) goal)`,
      budget: sql<Pick<FinancialProfile, "monthlyIncome" | "monthlyExpenses"> | null>`(
        select json_build_object('monthlyIncome', monthly_income, 'monthlyExpenses', monthly_expenses)
        from financial_profiles where user_id = users.id)`,
      assessment: sql<GoalContext["assessment"]>`(
        select json_build_object('modelId', model_id) from risk_assessments where user_id = users.id)`,
      account: sql<GoalContext["account"]>`(
        select json_build_object('id', id, 'modelId', model_id, 'valueCzk', ${accountValueCzk})
        from investment_accounts where user_id = users.id and status <> 'closed')`,
    })
    .from(users)
    .where(isInBatch(users.id))
    .prepare("goals"),
);

export async function loadGoals({ db, today }: Scope, userId: string): Promise<GoalList> {
  const [row] = await loadGoalRows(db, userId);
  const { records, budget, assessment, account } = found(row);
  return describeGoals(
    records,
    { monthlySurplusCzk: budget && leftEachMonth(budget), assessment, account },
    today,
  );
}

export async function loadGoalDetail(scope: Scope, userId: string, goalId: string): Promise<GoalDetail> {
  const list = await loadGoals(scope, userId);
  const goal = getGoal(list, goalId);
  const snapshots = await scope.db
    .select({ date: goalSnapshots.date, savedCzk: goalSnapshots.savedCzk })
    .from(goalSnapshots)
    .where(eq(goalSnapshots.goalId, goal.id))
    .orderBy(goalSnapshots.date);
  const stride = Math.ceil(snapshots.length / MAX_CHART_POINT_COUNT);
  const sampledSnapshots = snapshots.filter((_, index) => index % stride === 0);
  return describeGoalDetail(goal, sampledSnapshots, list, scope.today);
}

export async function listEntries(
  scope: Scope,
  userId: string,
  goalId: string,
  cursor?: string,
): Promise<List<GoalEntry>> {
  const goal = getGoal(await loadGoals(scope, userId), goalId);
  const { id, date, amountCzk } = goalEntries;
  const rows = await scope.db
    .select({ id, date, amountCzk })
    .from(goalEntries)
    .where(and(eq(goalEntries.goalId, goal.id), cursor ? lt(id, Number(cursor)) : undefined))
    .orderBy(desc(id))
    .limit(PAGE_SIZE + 1);
  return pageOf(rows, (entry) => String(entry.id));
}
