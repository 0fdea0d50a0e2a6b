import { goalEndpoints as endpoints } from "@/shared/goals";
import { defineAccessCase } from "@/tests/api/access-case";
import { createGoal, GOAL_INPUT } from "@/tests/support/goals";

function defineGoalCase(endpoint, body?: object) {
  return defineAccessCase(endpoint, async (owner) => ({
    params: { id: (await createGoal(owner)).id },
    body,
  }));
}

export const accessCases = [
  defineGoalCase(endpoints.get),
  defineGoalCase(endpoints.update, GOAL_INPUT),
  defineGoalCase(endpoints.archive),
  defineGoalCase(endpoints.restore),
  defineGoalCase(endpoints.delete),
  defineGoalCase(endpoints.addEntry, { amountCzk: 500 }),
  defineGoalCase(endpoints.listEntries),
];
