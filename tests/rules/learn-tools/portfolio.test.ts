import { describe, expect, test } from "vitest";
import {
  calculateBondPrice,
  calculateConcentrationLoss,
  calculateRebalancingTransfer,
  calculateRentalYield,
  simulateInstalments,
} from "@/shared/learn/tools";

describe("calculateBondPrice", () => {
  // The expected prices are sums of the individually discounted payments.
  test.each([
    [6, 85_280],
    [4, 100_000],
    [2, 117_965],
    [0, 140_000],
  ])("prices a ten-year 4 %% bond at a market rate of %i %%", (marketRatePercent, expected) => {
    expect(
      calculateBondPrice({ faceValueCzk: 100_000, couponPercent: 4, marketRatePercent, years: 10 }),
    ).toBe(expected);
  });
});

describe("calculateConcentrationLoss", () => {
  test("loses everything with a single company", () => {
    expect(calculateConcentrationLoss(100_000, 1, 30)).toEqual({ companyLossCzk: 100_000, marketLossCzk: 0 });
  });

  test("applies the market fall only to the surviving companies", () => {
    expect(calculateConcentrationLoss(100_000, 20, 30)).toEqual({
      companyLossCzk: 5_000,
      marketLossCzk: 28_500,
    });
  });
});

describe("calculateRebalancingTransfer", () => {
  test.each([
    ["sells shares above the target", 180_000, 24_000],
    ["buys shares below the target", 60_000, -24_000],
    ["moves nothing at the target", 120_000, 0],
  ])("%s", (_name, equityCzk, expected) => {
    expect(calculateRebalancingTransfer(equityCzk, 80_000, 60)).toBe(expected);
  });
});

describe("simulateInstalments", () => {
  test("follows the price with a single instalment", () => {
    expect(simulateInstalments(6_000, [100, 50, 100], 1)).toEqual([6_000, 3_000, 6_000]);
  });

  test("keeps later instalments in cash until they are due", () => {
    expect(simulateInstalments(6_000, [100, 50, 100], 3)).toEqual([6_000, 5_000, 8_000]);
  });
});

describe("calculateRentalYield", () => {
  const flat = { priceCzk: 5_000_000, monthlyRentCzk: 18_000, monthlyCostsCzk: 4_000 };

  test("deducts costs and vacancy only from the net yield", () => {
    expect(calculateRentalYield({ ...flat, vacantMonths: 1 })).toMatchObject({
      grossYieldPercent: 4.32,
      netYieldPercent: 3,
    });
  });

  test("charges the costs of a flat that is vacant all year", () => {
    expect(calculateRentalYield({ ...flat, vacantMonths: 12 }).netIncomeCzk).toBe(-48_000);
  });
});
