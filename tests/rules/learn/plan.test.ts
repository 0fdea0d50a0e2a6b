import { describe, expect, test } from "vitest";
import { TOOL_REFERENCE } from "@/content/learn";
import { formats } from "@/shared/core/format";
import { calculatePlanOutlook, listPlanWarnings } from "@/shared/learn/plan";
import { planAnswersSchema, suggestPlanAnswers } from "@/shared/learn/plan-answers";
import { PLAN_ANSWERS } from "@/tests/support/learn";
import { PROFILE } from "@/tests/support/profile";

describe("the suggested plan", () => {
  test("invests half of the monthly surplus, rounded down to 500 CZK", () => {
    expect(suggestPlanAnswers({ ...PROFILE, monthlyIncome: 37_900 }).monthlyCzk).toBe(3500);
  });

  test("keeps a six-month reserve with dependants", () => {
    expect(suggestPlanAnswers({ ...PROFILE, dependants: 1 }).reserveMonths).toBe(6);
  });

  test.each([
    ["no profile", null],
    ["no income", { ...PROFILE, monthlyIncome: 0 }],
    ["the highest income", { ...PROFILE, monthlyIncome: 10_000_000 }],
    ["age 18", { ...PROFILE, age: 18 }],
    ["age 90", { ...PROFILE, age: 90 }],
  ])("is valid for %s", (_name, profile) => {
    expect(planAnswersSchema.safeParse(suggestPlanAnswers(profile)).success).toBe(true);
  });
});

describe("plan warnings", () => {
  function listWarnings(answers, profile = {}) {
    const warnings = listPlanWarnings(
      { ...PLAN_ANSWERS, ...answers },
      { ...PROFILE, ...profile },
      formats.en,
    );
    return warnings.map(({ en }) => en);
  }

  test("are empty for a consistent plan", () => {
    expect(listWarnings({})).toEqual([]);
  });

  test.each([
    ["too many shares for the horizon", { horizonYears: 5 }, {}, /keep them to 20%/],
    ["a reserve below its target", { reserveMonths: 6 }, {}, /90,000\sCZK short/],
    ["a consumer loan", {}, { debts: 40_000 }, /owe 40,000\sCZK/],
    ["a deposit above the surplus", { monthlyCzk: 20_001 }, {}, /more than you have left/],
  ])("report %s", (_name, answers, profile, expected) => {
    expect(listWarnings(answers, profile)).toEqual([expect.stringMatching(expected)]);
  });
});

test("the outlook matches a month-by-month calculation", () => {
  expect(calculatePlanOutlook(PLAN_ANSWERS, TOOL_REFERENCE.history)).toEqual({
    paidInCzk: 720_000,
    weak: { returnPercent: -1, valueCzk: 652_525 },
    good: { returnPercent: 3.4, valueCzk: 1_023_280 },
    drawdownPercent: 22,
  });
});
