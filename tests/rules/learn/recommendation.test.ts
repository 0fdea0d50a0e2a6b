import { expect, test } from "vitest";
import { recommendationRules } from "@/content/learn";
import { rankRecommendations } from "@/shared/learn/recommendation";
import { PROFILE } from "@/tests/support/profile";

function getTopRecommendation(overrides) {
  const finances = { profile: { ...PROFILE, ...overrides }, assets: [], covers: [] };
  return rankRecommendations(finances, recommendationRules, "en")[0];
}

test.each([
  ["no reserve", { savings: 0 }, "reserve-first"],
  ["a consumer loan", { debts: 100_000 }, "expensive-debt"],
  ["uninsured dependants", { dependants: 2 }, "risk-capacity"],
  ["idle savings", { savings: 900_000 }, "inflation"],
  ["only a mortgage", { debts: 900_000, mortgageDebt: 900_000 }, "compounding"],
])("a profile with %s gets its lesson first", (_name, overrides, expected) => {
  expect(getTopRecommendation(overrides).lessonId).toBe(expected);
});

test("the lower-scoring health area ranks first", () => {
  // The reserve scores 89 and the debt 17.
  expect(getTopRecommendation({ savings: 80_000, debts: 500_000 }).area).toBe("debt");
});

test("the reason states the user's own amount", () => {
  expect(getTopRecommendation({ savings: 20_000 }).reason).toMatch(/70,000\sCZK short/);
});

test("a profile without income or expenses still gets a recommendation", () => {
  expect(getTopRecommendation({ monthlyIncome: 0, monthlyExpenses: 0, savings: 0 }).area).toBe("savings");
});
