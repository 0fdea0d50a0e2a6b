import { describe, expect, test } from "vitest";
import { calculateRepaymentFee, getFeeRegime } from "@/shared/mortgage";

/** 2,000,000 CZK at 6 % with 30 months of the fixation left. */
function calculateFee(overrides = {}) {
  return calculateRepaymentFee({
    loan: { amount: 2_000_000, ratePct: 6, months: 240 },
    repaidOn: "2027-01-07",
    fixationStart: "2026-07-07",
    fixationEnd: "2029-07-07",
    ...overrides,
  });
}

test.each([
  ["2024-08-31", "old"],
  ["2024-09-01", "new"],
  [null, "new"],
])("a fixation that began on %s is under the %s regime", (fixationStart, expected) => {
  expect(getFeeRegime(fixationStart)).toBe(expected);
});

describe("new regime", () => {
  // Source: czech-star.cz, an article on extra repayments in 2026.
  test("repaying 1,000,000 with three started years left costs at most 7,500", () => {
    expect(calculateFee({ repaidCzk: 1_000_000 })).toMatchObject({ feeCzk: 7500, isUpperBound: true });
  });

  test.each([
    ["2028-01-07", 5000],
    ["2028-01-08", 10_000],
    ["2035-01-07", 20_000],
  ])("the percentage cap for a fixation ending on %s is %i", (fixationEnd, expected) => {
    expect(calculateFee({ fixationEnd }).feeCzk).toBe(expected);
  });

  test("the fee does not exceed the interest left in the fixation", () => {
    const loan = { amount: 2_000_000, ratePct: 2, months: 240 };
    expect(calculateFee({ loan, fixationEnd: "2027-02-07" }).feeCzk).toBe(3333);
  });

  test("a known reference rate and cost give the exact fee", () => {
    // Interest over 30 months: 290,131 at 6 % and 284,929 at 5.9 %.
    expect(calculateFee({ referenceRatePct: 5.9, adminCostCzk: 1000 })).toMatchObject({
      feeCzk: 6202,
      isUpperBound: false,
    });
  });

  test("a loan clearly cheaper than the reference rate has no fee", () => {
    expect(calculateFee({ referenceRatePct: 7 }).feeCzk).toBe(0);
  });

  test.each(["sale", "maritalSettlement"])("%s is free 24 months after signing", (reason) => {
    expect(calculateFee({ reason, signedOn: "2025-01-07" })).toMatchObject({ feeCzk: 0, exemption: reason });
  });

  test("a sale one day short of 24 months is charged", () => {
    expect(calculateFee({ reason: "sale", signedOn: "2025-01-08" }).exemption).toBeNull();
  });

  test("only the excess over the anniversary allowance is charged", () => {
    const fee = calculateFee({ signedOn: "2020-02-01", originalAmount: 2_400_000, repaidCzk: 1_000_000 });
    expect(fee.feeCzk).toBe(3000);
  });
});

describe("old regime", () => {
  const fixationStart = "2024-07-07";

  test("the fee is the usual maximum of justified costs", () => {
    expect(calculateFee({ fixationStart })).toMatchObject({ feeCzk: 1000, isUpperBound: true });
  });

  test("claimed costs on a sale after 24 months are capped at 1 percent", () => {
    expect(calculateFee({ fixationStart, reason: "sale", adminCostCzk: 90_000 }).feeCzk).toBe(20_000);
  });

  test("claimed costs on a sale after 24 months are capped at 50,000", () => {
    const loan = { amount: 8_000_000, ratePct: 6, months: 240 };
    expect(calculateFee({ loan, fixationStart, reason: "sale", adminCostCzk: 90_000 }).feeCzk).toBe(50_000);
  });
});

describe.each(["2024-07-07", "2026-07-07"])("a fixation that began on %s", (fixationStart) => {
  test.each([
    ["fixationEnd", { repaidOn: "2029-07-07" }],
    ["refixingWindow", { rateAnnouncedOn: "2026-10-07" }],
    ["hardship", { reason: "hardship" }],
    ["anniversary", { signedOn: "2020-02-07", originalAmount: 2_400_000, repaidCzk: 600_000 }],
  ])("has the %s exemption", (exemption, overrides) => {
    expect(calculateFee({ fixationStart, ...overrides })).toMatchObject({ feeCzk: 0, exemption });
  });

  test.each([
    ["after the refixing window", { rateAnnouncedOn: "2026-10-06" }],
    ["before the anniversary month", { signedOn: "2020-02-08", repaidCzk: 100_000 }],
  ])("has no exemption one day %s", (_name, overrides) => {
    expect(calculateFee({ fixationStart, ...overrides }).exemption).toBeNull();
  });
});
