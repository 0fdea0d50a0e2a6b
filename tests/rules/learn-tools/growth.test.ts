import { describe, expect, test } from "vitest";
import {
  annualizeReturn,
  applyReturns,
  calculateFutureValue,
  calculateRealReturn,
  calculateRealValue,
  combineReturns,
  compareDividendUse,
  MAX_HORIZON_YEARS,
  projectGrowth,
} from "@/shared/learn/tools";

// The expected future values come from a month-by-month simulation, not from the closed formula under test.
describe("calculateFutureValue", () => {
  test.each([
    ["monthly deposits", { monthlyCzk: 2_000, annualReturnPercent: 6, months: 300 }, 1_352_578],
    ["a partial year", { initialCzk: 50_000, monthlyCzk: 1_000, annualReturnPercent: 5, months: 18 }, 72_434],
    [
      "an annual fee",
      { monthlyCzk: 2_000, annualReturnPercent: 6, annualFeePercent: 2, months: 300 },
      1_000_870,
    ],
    ["a zero return", { initialCzk: 5_000, monthlyCzk: 1_000, annualReturnPercent: 0, months: 24 }, 29_000],
    ["a negative return", { monthlyCzk: 1_000, annualReturnPercent: -4, months: 120 }, 98_693],
    [
      "a fee that cancels the return",
      { monthlyCzk: 1_000, annualReturnPercent: 25, annualFeePercent: 20, months: 12 },
      12_000,
    ],
    ["zero months", { initialCzk: 5_000, monthlyCzk: 1_000, annualReturnPercent: 6, months: 0 }, 5_000],
    [
      "the longest horizon",
      { monthlyCzk: 400_000, annualReturnPercent: 10, months: 12 * MAX_HORIZON_YEARS },
      5_838_415_007,
    ],
  ])("handles %s", (_name, plan, expected) => {
    expect(calculateFutureValue(plan)).toBe(expected);
  });
});

describe("projectGrowth", () => {
  test("returns the value at the start and at each year end", () => {
    const points = projectGrowth({ initialCzk: 10_000, annualReturnPercent: 10, years: 2 });
    expect(points.map(({ valueCzk }) => valueCzk)).toEqual([10_000, 11_000, 12_100]);
  });

  test("accumulates the deposits", () => {
    const points = projectGrowth({ initialCzk: 500, monthlyCzk: 100, annualReturnPercent: 6, years: 2 });
    expect(points.map(({ paidInCzk }) => paidInCzk)).toEqual([500, 1_700, 2_900]);
  });
});

describe("returns", () => {
  test("consecutive returns multiply", () => {
    expect(combineReturns([50, -40])).toBe(-10);
  });

  test("a total loss cannot be recovered", () => {
    expect(applyReturns(100_000, [-100, 300])).toBe(0);
  });

  test("half a koruna rounds up where floats would round down", () => {
    expect(applyReturns(100, [0.5])).toBe(101);
  });

  test.each([
    [21, 10],
    [0, 0],
    [-19, -10],
  ])("%i %% over two years is %i %% a year", (totalPercent, expected) => {
    expect(annualizeReturn(totalPercent, 2)).toBeCloseTo(expected, 10);
  });

  test("the real return divides by inflation instead of subtracting it", () => {
    expect(calculateRealReturn(0, 25)).toBe(-20);
  });

  test.each([
    [3, 55_368],
    [0, 100_000],
  ])("100,000 CZK after 20 years of %i %% inflation is worth %i", (inflationPercent, expected) => {
    expect(calculateRealValue(100_000, inflationPercent, 20)).toBe(expected);
  });
});

describe("compareDividendUse", () => {
  const plan = { initialCzk: 100_000, dividendYieldPercent: 4, dividendTaxPercent: 15, years: 2 };

  test.each([
    [10, { reinvestedCzk: 128_596, sharesOnlyCzk: 121_000, paidOutCzk: 3_400 + 3_740 }],
    [0, { reinvestedCzk: 106_916, sharesOnlyCzk: 100_000, paidOutCzk: 3_400 + 3_400 }],
    [-10, { reinvestedCzk: 87_236, sharesOnlyCzk: 81_000, paidOutCzk: 3_400 + 3_060 }],
  ])("applies net dividends with %i %% price growth", (priceGrowthPercent, expected) => {
    expect(compareDividendUse({ ...plan, priceGrowthPercent })).toEqual(expected);
  });
});
