import { describe, expect, test } from "vitest";
import { SAMPLE_FUNDS } from "@/dev/invest/sample-funds";
import { createVariableSymbol, getNextPaymentDay } from "@/shared/invest/account";
import { calculateYearlyCostPercent } from "@/shared/invest/models";
import { encodeSpayd } from "@/shared/invest/spayd";
import { calculateXirr } from "@/shared/invest/xirr";

describe("calculateXirr", () => {
  test.each([
    {
      source: "Excel's documentation",
      flows: {
        "2008-01-01": -10_000,
        "2008-03-01": 2750,
        "2008-10-30": 4250,
        "2009-02-15": 3250,
        "2009-04-01": 2750,
      },
      expected: 0.373362535,
      tolerance: 1e-8,
    },
    {
      source: "Portfolio Performance's tests",
      flows: { "2010-01-01": -200, "2010-12-31": 210 },
      expected: 0.050140747,
      tolerance: 1e-8,
    },
    {
      source: "Portfolio Performance's manual, one deposit",
      flows: { "2021-01-15": -155, "2023-06-12": 190.06 },
      expected: 0.0885,
      tolerance: 5e-5,
    },
    {
      source: "Portfolio Performance's manual, three deposits",
      flows: { "2021-01-15": -155, "2022-01-14": -84, "2022-09-30": -67, "2023-06-12": 396.85 },
      expected: 0.156,
      tolerance: 5e-5,
    },
  ])("matches $source", ({ flows, expected, tolerance }) => {
    expect(Math.abs(calculateXirr(Object.entries(flows)) - expected)).toBeLessThan(tolerance);
  });

  test("solves a loss of 90 per cent", () => {
    expect(calculateXirr(Object.entries({ "2025-01-01": -1000, "2026-01-01": 100 }))).toBeCloseTo(-0.9, 8);
  });

  test("returns null when all flows have the same sign", () => {
    expect(calculateXirr(Object.entries({ "2025-01-01": -1000, "2026-01-01": -100 }))).toBeNull();
  });
});

describe("encodeSpayd", () => {
  const payment = { iban: "CZ6508000000192000145399", amountHaler: 123_456, variableSymbol: "2016001234" };

  test("matches the test vector of the QRPlatba library", () => {
    expect(encodeSpayd(payment)).toBe(
      "SPD*1.0*ACC:CZ6508000000192000145399*AM:1234.56*CC:CZK*X-VS:2016001234",
    );
  });

  test("adds the frequency and the first date to a standing order", () => {
    expect(encodeSpayd({ ...payment, firstPaymentOn: "2021-04-30" })).toContain(
      "*CC:CZK*FRQ:1M*DT:20210430*",
    );
  });
});

test("createVariableSymbol appends the Luhn check digit", () => {
  expect(createVariableSymbol(7_992_739_871)).toBe("79927398713");
});

test.each([
  ["2027-01-14", "2027-01-15"],
  ["2027-01-15", "2027-02-15"],
  ["2027-12-31", "2028-01-15"],
])("the next payment on the 15th after %s is %s", (today, expected) => {
  expect(getNextPaymentDay(today, 15)).toBe(expected);
});

test("calculateYearlyCostPercent weights the funds by their targets", () => {
  // 0.4 × 0.20 + 0.1 × 0.25 + 0.35 × 0.15 + 0.15 × 0.22
  expect(calculateYearlyCostPercent("balanced", SAMPLE_FUNDS)).toBe(0.1905);
});
