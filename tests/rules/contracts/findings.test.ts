import { describe, expect, test } from "vitest";
import { listFindings } from "@/content/contracts/rules";
import { EMPTY_DETAILS } from "@/shared/contracts/details";

const PROFILE = { age: 34, debts: 2_400_000, monthlyIncome: 40_000 };
const FLAT = { id: "flat", kind: "flat", valueCzk: 6_000_000 };
const CAR = { id: "car", kind: "car", valueCzk: 400_000 };
const MORTGAGE = { type: "mortgage", loanAmount: 2_000_000, interestRate: 5.5 };

function inspectDetails(details, context = {}) {
  const input = {
    details: { ...EMPTY_DETAILS, type: "insurance", ...details },
    today: "2027-01-07",
    otherCovers: [],
    ...context,
  };
  return listFindings(input, {});
}

function createCover(category: string, limits: object, assetId: string | null = null) {
  return { id: "other", status: "active", provider: "Modřín", category, limits, assetId };
}

function createMarketPrice(premiumCzk: number) {
  return { marketPrice: { provider: "Modřín", premiumCzk, liabilityPremiumCzk: 0 } };
}

/** `passing` changes `details` to the nearest values at which the rule does not apply. */
const CASES = [
  {
    rule: "buildingUnderinsured",
    severity: "risk",
    details: { category: "property", building: 3_000_000 },
    context: { asset: FLAT },
    figure: "only 200,000 CZK",
    passing: { building: 5_400_000 },
  },
  {
    rule: "contentsUnderinsured",
    severity: "warn",
    details: { category: "property", contents: 200_000 },
    context: { floorArea: 100 },
    figure: "only 25,000 CZK",
    passing: { contents: 720_000 },
  },
  {
    rule: "contentsMissing",
    severity: "info",
    details: { category: "property", building: 6_000_000, contents: 0 },
    figure: "6,000,000 CZK",
    passing: { contents: null },
  },
  {
    rule: "motorLimitOutdated",
    severity: "warn",
    details: { category: "car", liability: 35_000_000 },
    figure: "35M CZK",
    passing: { liability: 50_000_000 },
  },
  {
    rule: "motorLimitLow",
    severity: "warn",
    details: { category: "car", liability: 70_000_000 },
    figure: "pay 30M CZK",
    passing: { liability: 100_000_000 },
  },
  {
    rule: "collisionMissing",
    severity: "warn",
    details: { category: "car", collision: 0 },
    context: { asset: CAR },
    figure: "400,000 CZK",
    passing: { collision: null },
  },
  {
    rule: "carOverinsured",
    severity: "info",
    details: { category: "car", collision: 700_000 },
    context: { asset: CAR },
    figure: "700,000 CZK",
    passing: { collision: 520_000 },
  },
  {
    rule: "liabilityLimitLow",
    severity: "risk",
    details: { category: "liability", liability: 2_000_000 },
    figure: "pay 8M CZK",
    passing: { liability: 10_000_000 },
  },
  {
    rule: "medicalLimitLow",
    severity: "warn",
    details: { category: "travel", medical: 3_000_000 },
    figure: "3M CZK",
    passing: { medical: 5_000_000 },
  },
  {
    rule: "lifeCoverBelowDebts",
    severity: "risk",
    details: { category: "life", death: 500_000 },
    context: { profile: PROFILE, otherCovers: [createCover("life", { death: 1_000_000 })] },
    figure: "owing 900,000 CZK",
    passing: { death: 1_400_000 },
  },
  {
    rule: "disabilityMissing",
    severity: "warn",
    details: { category: "life", disability: 0 },
    context: { profile: PROFILE },
    figure: "40,000 CZK",
    passing: { disability: null },
  },
  {
    rule: "deductibleHigh",
    severity: "warn",
    details: { category: "car", deductible: 5000, deductiblePercent: 20 },
    figure: "pay 10,000 CZK",
    passing: { deductiblePercent: 10 },
  },
  {
    rule: "duplicateCover",
    severity: "warn",
    details: { category: "property", liability: 10_000_000 },
    context: { otherCovers: [createCover("liability", { liability: 20_000_000 })] },
    figure: "20M CZK",
    passing: { liability: 0 },
  },
  {
    rule: "priceAboveMarket",
    severity: "warn",
    details: { category: "liability", premium: 1500 },
    context: createMarketPrice(1000),
    figure: "1,000 CZK",
    passing: { premium: 1050 },
  },
  {
    rule: "contractOld",
    severity: "warn",
    details: { category: "property", startDate: "2022-01-07" },
    figure: "7 January 2022",
    passing: { startDate: "2022-01-08" },
  },
  {
    rule: "fixationEnding",
    severity: "warn",
    details: { ...MORTGAGE, fixationEnd: "2027-07-07" },
    figure: "10,000 CZK",
    passing: { fixationEnd: "2027-07-08" },
  },
  {
    rule: "mortgageRateHigh",
    severity: "warn",
    details: MORTGAGE,
    context: { marketRatePct: 4.4 },
    figure: "22,000 CZK",
    passing: { interestRate: 4.69 },
  },
  {
    rule: "instalmentHigh",
    severity: "warn",
    details: { ...MORTGAGE, instalment: 20_000 },
    context: { profile: PROFILE },
    figure: "20,000 CZK",
    passing: { instalment: 18_000 },
  },
  {
    rule: "loanExpensive",
    severity: "risk",
    details: { type: "loan", loanAmount: 100_000, interestRate: 21.9 },
    figure: "13,900 CZK",
    passing: { interestRate: 9.9 },
  },
  {
    rule: "topUpMissing",
    severity: "warn",
    details: { type: "pension", contribution: 300 },
    figure: "1,200 CZK a year",
    passing: { contribution: 500 },
  },
  {
    rule: "topUpPartial",
    severity: "info",
    details: { type: "pension", contribution: 1000 },
    figure: "2,400 CZK a year",
    passing: { contribution: 1700 },
  },
];

describe.each(CASES)("$rule", ({ rule, severity, details, context, figure, passing }) => {
  test("gives its severity and a reason in the user's figures", () => {
    const finding = inspectDetails(details, context).find((result) => result.rule === rule);
    expect(finding.severity).toBe(severity);
    expect(finding.reason.en.replace(/\s/g, " ")).toContain(figure);
  });

  test("does not apply at the boundary", () => {
    expect(inspectDetails({ ...details, ...passing }, context).map((result) => result.rule)).not.toContain(
      rule,
    );
  });
});

test("a contract without a problem is reported as good", () => {
  expect(inspectDetails({ category: "liability", liability: 20_000_000 })).toMatchObject([
    { rule: "goodContract" },
  ]);
});

test("a contract without figures is not reported as good", () => {
  expect(inspectDetails({ category: "property" })).toMatchObject([{ rule: "notAssessed" }]);
});

test("the same cover of another asset is not a duplicate", () => {
  const context = { asset: FLAT, otherCovers: [createCover("property", { building: 2_000_000 }, "cottage")] };
  expect(inspectDetails({ category: "property", building: 6_000_000 }, context)).toMatchObject([
    { rule: "goodContract" },
  ]);
});
