import { describe, expect, test } from "vitest";
import { assessRefinancing, calculateBreakEvenRate, compareSwitch, getRunningLoan } from "@/shared/mortgage";
import { mapContractFigures } from "@/shared/mortgage/contract-figures";
import { createCard, createExistingCase, TODAY } from "@/tests/support/mortgage";

// Expected values come from a month-by-month calculation in decimal arithmetic.
describe("moving 2,000,000 from 6 to 5 percent for 36 months", () => {
  const input = {
    loan: { amount: 2_000_000, ratePct: 6, months: 240 },
    offer: { ratePct: 5, upfrontCzk: 5000, monthlyCzk: 0 },
    months: 36,
    repaymentFeeCzk: 15_000,
  };

  test("the net saving deducts the repayment, bank and land registry fees", () => {
    expect(compareSwitch(input)).toMatchObject({
      interestSavingCzk: 58_956,
      costsCzk: 24_000,
      netSavingCzk: 34_956,
    });
  });

  test("the costs are recovered in month 15", () => {
    expect(compareSwitch(input).breakEvenMonth).toBe(15);
  });

  test("there is no break-even within 14 months", () => {
    expect(compareSwitch({ ...input, months: 14 }).breakEvenMonth).toBeNull();
  });

  test("staying costs the same as moving at 5.41 percent", () => {
    expect(calculateBreakEvenRate(input)).toBe(5.41);
  });
});

describe("assessing an existing mortgage against a 5 percent card", () => {
  function assessLoan(overrides) {
    return assessRefinancing(createExistingCase(overrides), [createCard()], TODAY);
  }

  test("a 6 percent loan with three years left is worth moving now", () => {
    expect(assessLoan({ fixationEnd: "2030-01-07" })).toMatchObject({
      verdict: "moveNow",
      now: { netSavingCzk: 58_956 - 15_000 - 4000 },
    });
  });

  test("a 6 percent loan with three months left is worth moving when the fixation ends", () => {
    expect(assessLoan({ fixationEnd: "2027-04-07" })).toMatchObject({
      verdict: "moveAtFixationEnd",
      atFixationEnd: { fee: { feeCzk: 0 } },
    });
  });

  test("a 2 percent loan is worth keeping", () => {
    expect(assessLoan({ ratePct: 2 }).verdict).toBe("stay");
  });

  test("the current bank's own card is not a refinancing offer", () => {
    expect(assessLoan({ provider: "test banka" })).toBeNull();
  });

  test("there is no assessment without cards", () => {
    expect(assessRefinancing(createExistingCase(), [], TODAY)).toBeNull();
  });
});

test("a stored balance is amortised to the requested day", () => {
  expect(getRunningLoan(createExistingCase(), "2028-01-07")).toEqual({
    amount: 1_946_604,
    ratePct: 6,
    months: 228,
  });
});

test.each([
  [null, 3],
  [5, 5],
])("after a three-year fixation, a next fixation of %s is priced as %i years", (fixationYears, expected) => {
  expect(createExistingCase({ fixationYears }).fixationYears).toBe(expected);
});

test("a two-year fixation is compared with two-year offers", () => {
  expect(createExistingCase({ fixationStart: "2026-01-07" }).fixationYears).toBe(2);
});

describe("figures from a contract", () => {
  test("the term is derived from the amount, rate and instalment", () => {
    const figures = { amount: 2_500_000, ratePct: 4.99, instalmentCzk: 13_405, startDate: "2025-03-01" };
    expect(mapContractFigures(figures, TODAY)).toMatchObject({
      amount: 2_500_000,
      termYears: 30,
      balanceOn: "2025-03-01",
    });
  });

  test("unknown and out-of-range figures are omitted", () => {
    expect(mapContractFigures({ provider: null, amount: 5e9, ratePct: 499 }, TODAY)).toEqual({});
  });
});
