import { goalEndpoints } from "@/shared/goals";

/** Due 12 months after the tests' first day, so its plan is 10,000 CZK a month. */
export const GOAL_INPUT = { name: "Kitchen", targetCzk: 120_000, targetDate: "2028-01-07", savedCzk: 0 };

/** `GOAL_INPUT` as typed into the English form. */
export const GOAL_FORM_VALUES = { Name: "Kitchen", "Target amount": "120 000", "Target date": "7. 1. 2028" };

export function createGoal(client, overrides = {}) {
  return client.call(goalEndpoints.create, { body: { ...GOAL_INPUT, ...overrides } });
}

export function createGoals(client, count: number) {
  return Promise.all(Array.from({ length: count }, () => createGoal(client)));
}
