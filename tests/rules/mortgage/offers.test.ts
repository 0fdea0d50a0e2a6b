import { describe, expect, test } from "vitest";
import { check } from "@/shared/core/problems";
import { assessAffordability, calculateLtvPct, priceCard, priceCards } from "@/shared/mortgage";
import { loanInputSchema } from "@/shared/mortgage/inputs";
import { getLtvStatus } from "@/shared/mortgage/loan-to-value";
import { createCard } from "@/tests/support/mortgage";
import { PROFILE } from "@/tests/support/profile";

const REQUEST = {
  amount: 3_000_000,
  propertyValue: 4_000_000,
  months: 360,
  fixationYears: 5,
  energyClass: null,
  isRefinancing: false,
} as const;

describe("loan-to-value", () => {
  test.each([
    [3_200_000, "ok"],
    [3_200_001, "warning"],
    [3_600_000, "warning"],
    [3_600_001, "blocked"],
  ])("%i against 4,000,000 is %s", (amount, expected) => {
    expect(getLtvStatus(amount, 4_000_000)).toBe(expected);
  });

  test("a ratio just over a limit is rounded up", () => {
    expect(calculateLtvPct(3_600_001, 4_000_000)).toBe(90.1);
  });

  test("a blocked loan reports the missing deposit", () => {
    const { problems } = check(loanInputSchema, {
      amount: 4_000_000,
      propertyValue: 4_200_000,
      termYears: 30,
    });
    expect(problems.amount.en).toMatch(/220,000\sCZK more deposit/);
  });
});

// Expected values come from a month-by-month calculation in decimal arithmetic.
describe("pricing a card", () => {
  test("the instalment, APR and fixation cost include the fees", () => {
    const card = createCard({ fees: { arrangementCzk: 3000, valuationCzk: 5000, monthlyCzk: 50 } });
    expect(priceCard(card, REQUEST)).toMatchObject({
      instalmentCzk: 16_105,
      aprPct: 5.17,
      fixationCostCzk: 721_141 + 8000 + 3000,
    });
  });

  test.each([
    [3_750_000, 5],
    [3_749_999, 5.4],
    [null, 5],
  ])("a property value of %s selects the rate %d", (propertyValue, expected) => {
    expect(priceCard(createCard(), { ...REQUEST, propertyValue }).ratePct).toBe(expected);
  });

  test.each([{ amount: 200_000 }, { months: 372 }, { fixationYears: 10 }, { propertyValue: 3_100_000 }])(
    "a request with %o is outside the card",
    (overrides) => {
      expect(priceCard(createCard(), { ...REQUEST, ...overrides })).toBeNull();
    },
  );

  test("a discount that saves more than it costs is applied with its cost", () => {
    const card = createCard({ discounts: [{ condition: "activeAccount", points: 0.3, monthlyCzk: 100 }] });
    expect(priceCard(card, REQUEST)).toMatchObject({ ratePct: 4.7, fixationCostCzk: 676_477 + 6000 });
  });

  test("a discount that costs more than it saves is not applied", () => {
    const card = createCard({
      discounts: [{ condition: "repaymentInsurance", points: 0.2, instalmentPct: 10 }],
    });
    expect(priceCard(card, REQUEST)).toMatchObject({
      ratePct: 5,
      discounts: [{ status: "notWorthIt", savingCzk: 29_790, costCzk: 1574 * 60 }],
    });
  });

  test.each([
    [{ condition: "energyClass" }, { energyClass: "B" }],
    [{ condition: "refinancing" }, { isRefinancing: true }],
    [{ condition: "largeLoan", minAmountCzk: 3_100_000 }, { amount: 3_100_000 }],
  ])("the discount %o applies only with %o", (discount, overrides) => {
    const card = createCard({ discounts: [{ ...discount, points: 0.1 }] });
    expect(priceCard(card, REQUEST).ratePct).toBe(5);
    expect(priceCard(card, { ...REQUEST, ...overrides }).ratePct).toBe(4.9);
  });

  test("offers are ordered by cost and not by rate", () => {
    const lowRateCard = createCard({
      plan: "Low rate",
      bands: [{ maxLtvPct: 80, ratePctByFixation: { 5: 4.95 } }],
      fees: { arrangementCzk: 20_000 },
    });
    expect(priceCards([lowRateCard, createCard()], REQUEST).map(({ plan }) => plan)).toEqual([
      "Standard",
      "Low rate",
    ]);
  });

  test.each([
    [{ maxAmountCzk: 200_000 }, /minAmountCzk/],
    [{ bands: [{ maxLtvPct: 80, ratePctByFixation: {} }] }, /at least one rate/],
    [
      {
        bands: [{ maxLtvPct: 80, ratePctByFixation: { 5: 1 } }],
        discounts: [{ condition: "activeAccount", points: 1 }],
      },
      /sum of points/,
    ],
  ])("the card schema rejects %j", (overrides, expected) => {
    expect(() => createCard(overrides)).toThrow(expected);
  });
});

describe("affordability", () => {
  function assessBudget(budget = {}, profile = {}, isRefinancing = false) {
    return assessAffordability(
      { amount: 3_000_000, ratePct: 5, months: 360, isRefinancing },
      { monthlyIncome: 50_000, coApplicantIncome: 0, otherInstalments: 0, ...budget },
      { ...PROFILE, ...profile },
    );
  }

  test("the share and the remainder include the co-applicant and other instalments", () => {
    expect(assessBudget({ coApplicantIncome: 30_000, otherInstalments: 3000 })).toMatchObject({
      incomeSharePct: 24,
      remainingIncomeCzk: 60_895,
    });
  });

  test("the stressed instalment uses a rate two points higher", () => {
    expect(assessBudget().stressedInstalmentCzk).toBe(19_959);
  });

  test.each([
    ["half of the income below age 36", { age: 35 }, 4_650_000],
    ["45 percent of the income from age 36", { age: 36 }, 4_190_000],
    ["eight yearly incomes less other debts", { debts: 500_000 }, 4_300_000],
  ])("the maximum loan is limited by %s", (_name, profile, expected) => {
    expect(assessBudget({}, profile).maxLoanCzk).toBe(expected);
  });

  test.each([
    ["counts towards the debt limit of a new loan", false, 2_800_000],
    ["does not count towards the debt limit of its refinancing", true, 4_650_000],
  ])("a running mortgage %s", (_name, isRefinancing, expected) => {
    const profile = { debts: 2_000_000, mortgageDebt: 2_000_000 };
    expect(assessBudget({}, profile, isRefinancing).maxLoanCzk).toBe(expected);
  });

  test("the maximum loan leaves the household its subsistence minimum", () => {
    expect(assessBudget({ monthlyIncome: 25_000 }, { householdSize: 4, dependants: 2 })).toMatchObject({
      subsistenceCzk: 14_850,
      maxLoanCzk: 1_890_000,
    });
  });

  test.each([
    [50_000, "comfortable"],
    [36_000, "tight"],
    [30_000, "over"],
  ])("an income of %i is %s", (monthlyIncome, expected) => {
    expect(assessBudget({ monthlyIncome }).verdict).toBe(expected);
  });

  test("zero income gives no share and no loan", () => {
    expect(assessBudget({ monthlyIncome: 0 })).toMatchObject({ incomeSharePct: null, maxLoanCzk: 0 });
  });
});
