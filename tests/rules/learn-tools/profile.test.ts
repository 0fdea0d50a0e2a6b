import { describe, expect, test } from "vitest";
import { calculateReserveStatus, getToolDefaults } from "@/shared/learn/tools";
import { PROFILE } from "@/tests/support/profile";

describe("getToolDefaults", () => {
  test.each([
    ["uses half of the monthly surplus", { monthlyIncome: 36_200 }, { monthlyCzk: 3_000 }],
    ["uses the smallest deposit with zero income", { monthlyIncome: 0 }, { monthlyCzk: 500 }],
    ["keeps the reserve out of the lump sum", { savings: 500_000 }, { lumpSumCzk: 410_000 }],
    ["uses a year of deposits as the lump sum without savings", { savings: 0 }, { lumpSumCzk: 120_000 }],
    ["does not round savings", { savings: 88_000 }, { savingsCzk: 88_000 }],
    ["does not round expenses", { monthlyExpenses: 30_200 }, { monthlyExpensesCzk: 30_200 }],
    ["caps very large savings", { savings: 1_000_000_000 }, { savingsCzk: 10_000_000 }],
    ["counts the horizon to retirement", { age: 18 }, { horizonYears: 47 }],
    ["keeps a five-year horizon after retirement", { age: 80 }, { horizonYears: 5 }],
    ["repays the non-mortgage debt", { debts: 2_050_000, mortgageDebt: 2_000_000 }, { repaymentCzk: 50_000 }],
  ])("%s", (_name, overrides, expected) => {
    expect(getToolDefaults({ ...PROFILE, ...overrides })).toMatchObject(expected);
  });

  test("falls back to an example without a profile", () => {
    expect(getToolDefaults()).toMatchObject({ monthlyCzk: 2_000, horizonYears: 25 });
  });
});

describe("calculateReserveStatus", () => {
  const plan = { monthlyExpensesCzk: 30_000, monthlySavingCzk: 4_000, targetMonths: 3 };

  test.each([
    ["rounds the months to the target up", 0, { shortfallCzk: 90_000, monthsToTarget: 23 }],
    ["rounds the covered months down", 89_999, { coveredMonths: 2.9 }],
    ["reports no shortfall above the target", 120_000, { shortfallCzk: 0, monthsToTarget: 0 }],
  ])("%s", (_name, savingsCzk, expected) => {
    expect(calculateReserveStatus({ ...plan, savingsCzk })).toMatchObject(expected);
  });
});
