import { describe, expect, test } from "vitest";
import { TOOL_REFERENCE } from "@/content/learn/figures";
import {
  calculateCompensation,
  calculatePensionTopUp,
  calculateRetirementValue,
  calculateSaleTax,
  calculateStateSupport,
  getRetirementLockYears,
} from "@/shared/learn/tools";

const { limits } = TOOL_REFERENCE;

describe("calculateSaleTax", () => {
  const sale = { proceedsCzk: 180_000, costCzk: 60_000, heldMonths: 12 };

  test.each([
    ["taxes the gain, not the proceeds", {}, "taxed", 18_000],
    ["taxes a holding of exactly three years", { heldMonths: 36 }, "taxed", 18_000],
    ["exempts a holding of more than three years", { heldMonths: 37 }, "timeTest", 0],
    ["exempts proceeds of exactly 100,000 CZK", { proceedsCzk: 100_000 }, "valueTest", 0],
    ["taxes the whole gain at 100,001 CZK", { proceedsCzk: 100_001 }, "taxed", 6_000],
    ["adds the year's other sales", { proceedsCzk: 70_000, otherProceedsCzk: 40_000 }, "taxed", 1_500],
    ["charges nothing on a loss", { costCzk: 200_000 }, "noGain", 0],
  ])("%s", (_name, overrides, outcome, taxCzk) => {
    expect(calculateSaleTax({ ...sale, ...overrides }, limits)).toMatchObject({ outcome, taxCzk });
  });
});

describe("calculatePensionTopUp", () => {
  test.each([
    [499, 0],
    [500, 100],
    [1_200, 240],
    [1_700, 340],
    [5_000, 340],
  ])("adds to a deposit of %i CZK a top-up of %i CZK", (monthlyCzk, expected) => {
    expect(calculatePensionTopUp(monthlyCzk, limits)).toBe(expected);
  });
});

describe("calculateStateSupport", () => {
  test.each([
    ["deducts a DIP deposit from the first koruna", { dipMonthlyCzk: 1_000 }, 0, 1_800],
    ["deducts pension deposits only above 1,700 CZK", { pensionMonthlyCzk: 2_500 }, 4_080, 1_440],
    [
      "applies one deduction cap to both products",
      { pensionMonthlyCzk: 4_700, dipMonthlyCzk: 3_000 },
      4_080,
      7_200,
    ],
    ["pays only the top-up without income tax", { pensionMonthlyCzk: 2_500, paysIncomeTax: false }, 4_080, 0],
  ])("%s", (_name, deposits, topUpCzk, taxSavingCzk) => {
    expect(calculateStateSupport(deposits, limits)).toMatchObject({ topUpCzk, taxSavingCzk });
  });
});

describe("calculateRetirementValue", () => {
  const plan = { annualReturnPercent: 6, dipFeePercent: 0.5, years: 20 };

  // The expected values come from a month-by-month simulation.
  test.each([
    ["invests the top-up and charges both pension fees", { pensionMonthlyCzk: 1_700 }, 758_421],
    ["invests the tax saving in the DIP", { dipMonthlyCzk: 2_000 }, 983_112],
    [
      "charges no performance fee on a loss",
      { pensionMonthlyCzk: 1_000, annualReturnPercent: -4, years: 10 },
      113_107,
    ],
  ])("%s", (_name, overrides, expected) => {
    expect(calculateRetirementValue({ ...plan, ...overrides }, limits)).toBe(expected);
  });
});

describe("getRetirementLockYears", () => {
  test.each([
    [32, 28],
    [50, 10],
    [64, 10],
  ])("locks a product opened at age %i for %i years", (age, expected) => {
    expect(getRetirementLockYears(age, limits)).toBe(expected);
  });
});

describe("calculateCompensation", () => {
  test.each([
    ["bank", 300_000, 300_000],
    ["bank", 3_100_000, 2_500_000],
    ["broker", 300_000, 270_000],
    ["broker", 1_500_000, 500_000],
    ["companyBond", 300_000, 0],
  ] as const)("for kind %s and %i CZK returns %i CZK", (kind, amountCzk, expected) => {
    expect(calculateCompensation(kind, amountCzk, limits)).toBe(expected);
  });
});
