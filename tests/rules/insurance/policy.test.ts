import { describe, expect, test } from "vitest";
import { check } from "@/shared/core/problems";
import { calculateYearlyTotal, getNoticeDeadline, uploadedPolicySchema } from "@/shared/insurance";
import { calculatePayout } from "@/shared/insurance/claims";
import { calculateValidUntil } from "@/shared/insurance/offer";
import { calculateCoverEnd, getWithdrawalDays } from "@/shared/insurance/termination";

describe("calculatePayout with a deductible of 5 %, at least 5,000", () => {
  test.each([
    ["the minimum deductible", 40_000, 0, 1e6, 35_000, "deductible"],
    ["the percentage deductible", 400_000, 0, 1e6, 380_000, "deductible"],
    ["a loss below the deductible", 3000, 0, 1e6, 0, "deductible"],
    ["a loss above the limit", 400_000, 0, 100_000, 100_000, "limit"],
    ["half the value insured", 400_000, 6e6, 3e6, 190_000, "underinsured"],
    ["no cover", 400_000, 0, 0, 0, "notCovered"],
  ])("%s", (_title, lossCzk, valueCzk, limit, paidCzk, reduction) => {
    const terms = { limits: { building: limit }, deductibles: { building: { percent: 5, minCzk: 5000 } } };

    expect(calculatePayout({ key: "building", lossCzk, valueCzk }, terms)).toEqual({
      lossCzk,
      paidCzk,
      reduction,
    });
  });
});

describe("an offer is valid until the end of a Prague day", () => {
  test.each([
    ["after 30 days", "2027-01-07", "2027-06-01", "2199-12-31", "2027-02-06T22:59:59.999Z"],
    [
      "on the start date, in summer time",
      "2027-07-01",
      "2027-07-10",
      "2199-12-31",
      "2027-07-10T21:59:59.999Z",
    ],
    ["with its rate card", "2027-01-07", "2027-06-01", "2027-01-15", "2027-01-15T22:59:59.999Z"],
  ])("%s", (_title, today, startDate, cardValidUntil, expected) => {
    expect(calculateValidUntil(today, startDate, cardValidUntil).toISOString()).toBe(expected);
  });
});

describe("termination", () => {
  test.each([
    ["2027-11-19", { deadline: "2027-11-19", coverEndsOn: "2027-12-31" }],
    ["2027-11-20", { deadline: "2028-11-19", coverEndsOn: "2028-12-31" }],
  ])("the notice deadline of a calendar-year policy on %s", (today, expected) => {
    expect(getNoticeDeadline("2020-01-01", today)).toEqual(expected);
  });

  test.each([
    ["within two months of conclusion ends after 8 days", "2027-03-07", "2027-03-15"],
    ["after two months ends with the policy year", "2027-03-08", "2028-01-31"],
  ])("notice %s", (_title, today, expected) => {
    expect(
      calculateCoverEnd({ concludedOn: "2027-01-07", startDate: "2027-02-01", endDate: null }, today),
    ).toBe(expected);
  });

  test.each([
    ["car", null, 14],
    ["life", null, 30],
    ["travel", "2027-02-27", 0],
    ["travel", "2027-02-28", 14],
  ])("%s cover from 1 February to %s has %i withdrawal days", (category, endDate, expected) => {
    expect(getWithdrawalDays({ category, startDate: "2027-02-01", endDate })).toBe(expected);
  });
});

test("the yearly total counts only active policies without an end date", () => {
  const policies = [
    { status: "active", premium: 2400, endDate: null },
    { status: "active", premium: 300, endDate: "2027-02-08" },
    { status: "pending", premium: 5000, endDate: null },
  ];

  expect(calculateYearlyTotal(policies)).toBe(2400);
});

test("a liability limit typed in millions is rejected", () => {
  const { problems } = check(uploadedPolicySchema, {
    category: "car",
    provider: "Tisovka",
    limits: { liability: "100" },
  });

  expect(problems["limits.liability"].en).toMatch(/100 000 000/);
});
