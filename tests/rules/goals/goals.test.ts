import { describe, expect, test } from "vitest";
import { checkBudget } from "@/shared/goals/budget";
import { describeGoalDetail, describeGoals } from "@/shared/goals/describe";
import { GOAL_IDEAS, goalInputSchema } from "@/shared/goals/goal";
import { suggestGoal } from "@/shared/goals/ideas";
import {
  calculatePlanAdjustment,
  calculateProgressPercent,
  getNextPayment,
  getPace,
} from "@/shared/goals/plan";
import { createStrategy } from "@/shared/goals/strategy";
import { buildNewGoal } from "@/shared/goals/transitions";
import { GOAL_INPUT } from "@/tests/support/goals";
import { PROFILE } from "@/tests/support/profile";

const TODAY = "2027-01-07";
const CONTEXT = { monthlySurplusCzk: 20_000, assessment: null, account: null };

function parseInput(overrides = {}) {
  return goalInputSchema.parse({ ...GOAL_INPUT, ...overrides });
}

function buildRecord(overrides = {}) {
  return { id: "goal", ...buildNewGoal(parseInput(overrides), describeGoals([], CONTEXT, TODAY), TODAY) };
}

function describeGoalOn(date, recordedCzk) {
  return describeGoals([{ ...buildRecord(), recordedCzk }], CONTEXT, date).items[0];
}

describe("plan", () => {
  test("monthlyPlanCzk rounds up", () => {
    // (120,000 − 20,000) / 12 = 8,333.33
    expect(buildRecord({ savedCzk: 20_000 }).monthlyPlanCzk).toBe(8334);
  });

  test("a partial month is not counted", () => {
    // 120,000 / 11 = 10,909.09
    expect(buildRecord({ targetDate: "2028-01-06" }).monthlyPlanCzk).toBe(10_910);
  });

  test.each([
    ["2027-02-06", 0, "onPlan"],
    ["2027-02-07", 9499, "behind"],
    ["2027-02-07", 9500, "onPlan"],
    ["2027-02-07", 10_501, "ahead"],
    ["2028-01-07", 100_000, "behind"],
    ["2028-01-08", 100_000, "overdue"],
    ["2028-01-08", 120_000, "reached"],
  ])("the pace on %s with %i CZK is %s", (date, savedCzk, expected) => {
    expect(getPace(describeGoalOn(date, savedCzk))).toBe(expected);
  });

  test.each([
    [4000, { dueDate: "2027-04-07", amountCzk: 26_000 }],
    [20_000, { dueDate: "2027-04-07", amountCzk: 10_000 }],
    [43_000, { dueDate: "2027-06-07", amountCzk: 7000 }],
  ])("the next payment in the third month with %i CZK is %o", (savedCzk, expected) => {
    expect(getNextPayment(describeGoalOn("2027-03-20", savedCzk), "2027-03-20")).toEqual(expected);
  });

  test.each([
    // (120,000 − 5,000) / 9 = 12,777.78
    [5000, { pace: "behind", monthlyCzk: 12_778 }],
    [30_000, null],
    // (120,000 − 75,000) / 9 = 5,000
    [75_000, { pace: "ahead", monthlyCzk: 5000 }],
  ])("the plan adjustment after three months with %i CZK is %o", (savedCzk, expected) => {
    const goal = describeGoalDetail(describeGoalOn("2027-04-20", savedCzk), [], CONTEXT, "2027-04-20");
    expect(calculatePlanAdjustment(goal)).toEqual(expected);
  });

  test("progress stays below 100 percent until the goal is reached", () => {
    expect(calculateProgressPercent(describeGoalOn(TODAY, 119_999))).toBe(99);
  });

  test("a link to a closed account does not apply to a new account", () => {
    const record = { ...buildRecord(), accountId: "closed", accountSharePercent: 50 };
    const account = { id: "new", modelId: "balanced", valueCzk: 80_000 };
    const [goal] = describeGoals([record], { ...CONTEXT, account }, TODAY).items;
    expect(goal).toMatchObject({ savedCzk: 0, accountId: null, accountSharePercent: 0 });
  });
});

describe("strategy", () => {
  test.each([
    [null, 23, { modelId: "dynamic" }, { modelId: null, reason: "shortHorizon" }],
    [null, 60, { modelId: "dynamic" }, { modelId: "balanced", reason: "horizon" }],
    [null, 120, { modelId: "conservative" }, { modelId: "conservative", reason: "risk" }],
    [null, 120, { modelId: null }, { modelId: null, reason: "risk" }],
    [null, 120, null, { modelId: "conservative", reason: "riskUnknown" }],
    ["reserve", 120, { modelId: "dynamic" }, { modelId: null, reason: "reserve" }],
  ])("idea %s, %i months and assessment %o give %o", (idea, monthCount, assessment, expected) => {
    expect(createStrategy({ idea, monthCount, savedCzk: 0, monthlyPlanCzk: 1000 }, assessment)).toMatchObject(
      expected,
    );
  });

  test("outcomes compound the model's three returns", () => {
    const input = { idea: null, monthCount: 24, savedCzk: 200_000, monthlyPlanCzk: 0 };
    const { outcomes } = createStrategy(input, { modelId: "conservative" });
    // 200,000 × 1.01², 1.035² and 1.05²
    expect(outcomes.map(({ valueCzk }) => valueCzk)).toEqual([204_020, 214_245, 220_500]);
  });
});

describe("budget", () => {
  /** Both goals need 10,000 CZK a month. */
  function checkSecondGoal(monthlySurplusCzk, editedGoal?) {
    const list = describeGoals([buildRecord()], { ...CONTEXT, monthlySurplusCzk }, TODAY);
    return checkBudget(parseInput(), list, TODAY, editedGoal);
  }

  test("plans equal to the surplus fit", () => {
    expect(checkSecondGoal(20_000)).toBeNull();
  });

  test("an overrun offers the date and the target that fit the rest of the surplus", () => {
    // 7,000 CZK is available: 120,000 / 7,000 needs 18 months, and 12 months give 84,000.
    expect(checkSecondGoal(17_000)).toMatchObject({ laterDate: "2028-07-07", smallerTargetCzk: 84_000 });
  });

  test("no alternative is offered when other goals use the whole surplus", () => {
    expect(checkSecondGoal(10_000)).toMatchObject({ laterDate: null, smallerTargetCzk: null });
  });

  test("an edited goal is not counted twice", () => {
    expect(checkSecondGoal(10_000, buildRecord())).toBeNull();
  });
});

describe("ideas", () => {
  test("the reserve is three months of expenses, funded by the surplus", () => {
    // 90,000 − 36,000 at 20,000 a month takes 3 months.
    const expected = { targetCzk: 90_000, savedCzk: 36_000, targetDate: "2027-04-07" };
    expect(suggestGoal("reserve", { ...PROFILE, savings: 36_000 }, TODAY)).toMatchObject(expected);
  });

  test.each(GOAL_IDEAS)("%s is a valid goal for a profile without money", (idea) => {
    const profile = { ...PROFILE, age: 80, monthlyIncome: 0, monthlyExpenses: 0, savings: 0 };
    expect(buildRecord(suggestGoal(idea, profile, TODAY)).status).toBe("active");
  });
});
