import { and, eq } from "drizzle-orm";
import { goalEntries, goals, goalSnapshots } from "@/drizzle/schema/goals";
import { lockUser } from "@/server/accounts";
import { isAnyOf } from "@/server/core/bulk";
import type { Scope } from "@/server/core/services";
import { dropReminders } from "@/server/notifications";
import { found } from "@/shared/core/refusal";
import { getGoal } from "@/shared/goals/describe";
import type { GoalDetail, GoalInput, GoalList } from "@/shared/goals/goal";
import { buildNewGoal, type GoalTransition } from "@/shared/goals/transitions";
import { loadGoalDetail, loadGoals } from "./load-goals";
import { getGoalPath, syncNotices } from "./notices";

/**
 * Serialises changes to the user's goals. It also stores the status of goals that the account's value has
 * reached, so that a later price fall cannot reactivate them above the limit.
 */
export async function lockAndSyncGoals(scope: Scope, userId: string): Promise<GoalList> {
  await lockUser(scope, userId);
  const list = await loadGoals(scope, userId);
  const reachedIds = list.items.filter((goal) => goal.status === "reached").map((goal) => goal.id);
  const newlyReachedGoals = await scope.db
    .update(goals)
    .set({ status: "reached" })
    .where(and(isAnyOf(goals.id, reachedIds), eq(goals.status, "active")))
    .returning({ id: goals.id });
  for (const { id } of newlyReachedGoals) await syncNotices(scope, userId, getGoal(list, id));
  return list;
}

/** Writes the entry, snapshot and notifications that follow from a stored change. */
async function recordChange(
  scope: Scope,
  userId: string,
  goalId: string,
  previousRecordedCzk: number,
): Promise<GoalDetail> {
  const { db, today } = scope;
  const goal = await loadGoalDetail(scope, userId, goalId);
  const { savedCzk } = goal;
  const amountCzk = goal.recordedCzk - previousRecordedCzk;
  if (amountCzk !== 0) await db.insert(goalEntries).values({ goalId, date: today, amountCzk });
  await db
    .insert(goalSnapshots)
    .values({ goalId, date: today, savedCzk })
    .onConflictDoUpdate({ target: [goalSnapshots.goalId, goalSnapshots.date], set: { savedCzk } });
  await syncNotices(scope, userId, goal);
  return goal;
}

export async function createGoal(scope: Scope, userId: string, input: GoalInput): Promise<GoalDetail> {
  const list = await lockAndSyncGoals(scope, userId);
  const [row] = await scope.db
    .insert(goals)
    .values({ ...buildNewGoal(input, list, scope.today), userId, createdAt: scope.now })
    .returning({ id: goals.id });
  return recordChange(scope, userId, found(row).id, 0);
}

export async function changeGoal(
  scope: Scope,
  userId: string,
  goalId: string,
  applyTransition: GoalTransition,
): Promise<GoalDetail> {
  const list = await lockAndSyncGoals(scope, userId);
  const goal = getGoal(list, goalId);
  const changes = applyTransition({ goal, list, today: scope.today });
  await scope.db.update(goals).set(changes).where(eq(goals.id, goalId));
  return recordChange(scope, userId, goalId, goal.recordedCzk);
}

export async function deleteGoal(scope: Scope, userId: string, goalId: string): Promise<void> {
  const goal = getGoal(await lockAndSyncGoals(scope, userId), goalId);
  await scope.db.delete(goals).where(eq(goals.id, goal.id));
  await dropReminders(scope, userId, getGoalPath(goal.id));
}
