import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { sum } from "@/shared/core/money";
import { solveApr } from "@/shared/mortgage/cost";
import {
  buildSchedule,
  calculateBalance,
  calculateInstalment,
  calculateInterest,
  calculateTermMonths,
} from "@/shared/mortgage/loan";

// Source: G. M. Soto for the European Commission, APRC examples for residential credit, January 2015.
describe("European Commission examples", () => {
  const dates = { drawdown: "2012-01-12", firstPayment: "2012-02-15" };

  test.each([
    ["1", { payment: 1432.86 }, 6.434412],
    ["2.1, with an odd first period", { payment: 1433.57, dates }, 6.434185],
    ["2.3, with yearly payments", { payment: 16_541.86, paymentCount: 20, periodMonths: 12, dates }, 6.28207],
    ["3, with home insurance", { payment: 1449.53 }, 6.588554],
    ["5, with a financed premium", { payment: 1490.18 }, 6.961575],
    [
      "7, with a balloon payment",
      { payment: 1199.1, paymentCount: 180, balloonPayment: 142_097.69 },
      6.409523,
    ],
  ])("the APR matches example %s", (_name, plan, expected) => {
    const aprPct = solveApr({ netAmount: 196_000, paymentCount: 240, periodMonths: 1, ...plan });
    expect(Math.abs(aprPct - expected)).toBeLessThan(1e-6);
  });

  // The amounts below are in cents, because results are rounded to a whole unit.
  const loan = { amount: 20_000_000, ratePct: 6, months: 240 };

  test.each([
    [loan, 143_286],
    [{ ...loan, months: 360 }, 119_910],
    [{ ...loan, ratePct: 5 }, 131_991],
  ])("the instalment of %o is %i", (example, expected) => {
    expect(calculateInstalment(example)).toBe(expected);
  });

  test.each([
    [1, 240, 19_956_714],
    [2, 240, 19_913_211],
    [12, 240, 19_466_040],
    [180, 360, 14_209_769],
  ])("the balance after %i of %i months is %i", (afterMonths, months, expected) => {
    expect(calculateBalance({ ...loan, months }, afterMonths)).toBe(expected);
  });

  test.each([
    ["month 12", 1, 11, 97_559],
    ["year 1", 12, 0, 1_185_475],
    ["year 5", 12, 4, 1_041_044],
    ["year 20", 12, 19, 54_602],
  ])("the schedule matches the interest of %s", (_name, periodMonths, index, expected) => {
    expect(buildSchedule(loan, periodMonths)[index].interestCzk).toBe(expected);
  });

  test("the total interest matches example 1", () => {
    expect(calculateInterest(loan, 240)).toBe(14_388_691);
  });

  test("the instalment after a rate change matches example 21", () => {
    const balance = calculateBalance({ ...loan, ratePct: 5 }, 9);
    expect(calculateInstalment({ amount: balance, ratePct: 5.5, months: 231 })).toBe(137_406);
  });
});

test.each([
  ["Moneta's representative example with insurance", 2_500_000, 4.99, 13_405],
  ["Moneta's representative example without insurance", 2_500_000, 5.19, 13_712],
  ["the CFPB's example at 3 percent", 300_000, 3, 1265],
  ["the CFPB's example at 7 percent", 300_000, 7, 1996],
])("the 30-year instalment matches %s", (_source, amount, ratePct, expected) => {
  expect(calculateInstalment({ amount, ratePct, months: 360 })).toBe(expected);
});

test("an interest-free loan is repaid in equal parts", () => {
  expect(calculateInstalment({ amount: 120_000, ratePct: 0, months: 12 })).toBe(10_000);
});

test("the principal column of a schedule sums to the amount", () => {
  const loans = fc.record({
    amount: fc.integer({ min: 100_000, max: 100_000_000 }),
    ratePct: fc.integer({ min: 0, max: 3000 }).map((basisPoints) => basisPoints / 100),
    months: fc.integer({ min: 1, max: 480 }),
  });
  fc.assert(
    fc.property(loans, (loan) => {
      expect(sum(buildSchedule(loan).map((row) => row.principalCzk))).toBe(loan.amount);
    }),
  );
});

test("the term is recovered from the instalment", () => {
  expect(calculateTermMonths(2_500_000, 4.99, 13_405)).toBe(360);
});

test("an instalment that only covers the interest has no term", () => {
  expect(calculateTermMonths(2_000_000, 6, 10_000)).toBeNull();
});
