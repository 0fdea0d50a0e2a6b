import type { Day } from "@/shared/core/days";
import { wholeList } from "@/shared/core/endpoint";
import { found } from "@/shared/core/refusal";
import type { Goal, GoalContext, GoalDetail, GoalList, GoalRecord } from "./goal";
import { calculatePlannedCzk, calculateSavedCzk, countElapsedMonths } from "./plan";
import { createStrategy } from "./strategy";

function describeGoal(record: GoalRecord, { account }: GoalContext, today: Day): Goal {
  // A link to a closed account does not carry over to a new one.
  const linkedAccount = account?.id === record.accountId ? account : null;
  const savedCzk = calculateSavedCzk(record.recordedCzk, record.accountSharePercent, linkedAccount);
  const status = record.status === "active" && savedCzk >= record.targetCzk ? "reached" : record.status;
  return {
    savedCzk,
    plannedCzk: calculatePlannedCzk(record, today),
    needsNewDate: status === "active" && record.targetDate < today,
    ...record,
    status,
    accountId: linkedAccount?.id ?? null,
    accountSharePercent: linkedAccount ? record.accountSharePercent : 0,
  };
}

export function describeGoals(records: GoalRecord[], context: GoalContext, today: Day): GoalList {
  return { ...wholeList(records.map((record) => describeGoal(record, context, today))), ...context };
}

/** `snapshots` must be in ascending date order. The history always ends with today's value. */
export function describeGoalDetail(
  goal: Goal,
  snapshots: GoalDetail["history"],
  { assessment }: GoalContext,
  today: Day,
): GoalDetail {
  // Counting the payments left keeps the strategy unchanged until the next one is due.
  const monthCount = countElapsedMonths(goal, goal.targetDate) - countElapsedMonths(goal, today);
  const hasStrategy = goal.status === "active" && monthCount > 0;
  return {
    ...goal,
    strategy: hasStrategy ? createStrategy({ ...goal, monthCount }, assessment) : null,
    history: [...snapshots.filter(({ date }) => date < today), { date: today, savedCzk: goal.savedCzk }],
  };
}

export function getGoal({ items }: GoalList, id: string): Goal {
  return found(items.find((goal) => goal.id === id));
}

export function filterActiveGoals(goals: Goal[]): Goal[] {
  return goals.filter((goal) => goal.status === "active");
}
