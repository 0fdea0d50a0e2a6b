import { type ApiQuery, apiQuery } from "@/lib/api/queries";
import { queryClient } from "@/lib/cache";
import { type GoalDetail, goalEndpoints } from "@/shared/goals";

export const goalsQuery = apiQuery(goalEndpoints.list);

export function getGoalQuery(id: string): ApiQuery<GoalDetail> {
  return apiQuery(goalEndpoints.get, { params: { id } });
}

/** Shows a saved goal before the refetch completes. */
export function cacheGoal(goal: GoalDetail): void {
  queryClient.setQueryData(getGoalQuery(goal.id).queryKey, goal);
  queryClient.setQueryData(
    goalsQuery.queryKey,
    (list) => list && { ...list, items: [goal, ...list.items.filter(({ id }) => id !== goal.id)] },
  );
}
