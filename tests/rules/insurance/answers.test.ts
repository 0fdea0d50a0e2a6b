import { describe, expect, test } from "vitest";
import { createSampleRequest } from "@/dev/insurance/samples";
import { check } from "@/shared/core/problems";
import { getDefinition, quoteRequestSchema } from "@/shared/insurance";
import { renewAnswers } from "@/shared/insurance/answers";
import { createAnswers, START_DATE } from "@/tests/support/insurance";

function calculateNeededLimits(category, overrides) {
  const needs = getDefinition(category).calculateNeeds(createAnswers(category, overrides));
  return Object.fromEntries(needs.map(({ key, minLimit }) => [key, minLimit]));
}

describe("needs", () => {
  test.each([
    ["a car worth 300,000", "car", { valueCzk: 300_000 }, { liability: 100e6 }],
    ["a car worth over 300,000", "car", { valueCzk: 300_001 }, { liability: 100e6, collision: 300_001 }],
    ["a financed car", "car", { isFinanced: true }, { liability: 100e6, collision: 280_000 }],
    [
      "declined collision cover",
      "car",
      { valueCzk: 500_000, collision: "exclude" },
      { liability: 100e6, collision: 500_000 },
    ],
    ["a car driven abroad", "car", { drivesAbroad: true }, { liability: 100e6, towing: 500 }],
    ["a flat with a known value", "property", {}, { building: 6e6, contents: 600_000 }],
    [
      "a 120 m² house without a value",
      "property",
      { kind: "house", floorArea: 120, valueCzk: "" },
      { building: 6e6, contents: 1.2e6 },
    ],
    [
      "a tenant near water",
      "property",
      { isOwner: false, isNearWater: true },
      { contents: 600_000, flood: 600_000 },
    ],
    ["a family", "liability", {}, { liability: 20e6 }],
    [
      "a tenant with a pet",
      "liability",
      { hasChildren: false, doesSports: false, isTenant: true, hasPets: true },
      { liability: 10e6, rented: 500_000, pets: 2e6 },
    ],
    ["a trip to Egypt", "travel", { destination: "EG" }, { medical: 5e6, liability: 2e6 }],
    ["a trip to Thailand", "travel", { destination: "TH" }, { medical: 10e6, liability: 2e6 }],
    ["a trip to the USA", "travel", { destination: "US" }, { medical: 20e6, liability: 2e6 }],
    ["a trip within Czechia", "travel", { destination: "CZ" }, { liability: 2e6 }],
    // Death: 2,500,000 + 3 × 552,000 − 60,000 = 4,096,000.
    // Disability: 20,700 × (1 − 1.005^−372) / 0.005 − 60,000 ≈ 3,432,500.
    ["a parent with a mortgage", "life", {}, { death: 4.1e6, disability: 3.5e6 }],
    ["existing life cover", "life", { existingCoverCzk: 3e6 }, { death: 1.1e6, disability: 3.5e6 }],
    ["a pensioner without debts", "life", { age: 66, debts: 0 }, {}],
  ])("%s", (_title, category, overrides, expected) => {
    expect(calculateNeededLimits(category, overrides)).toEqual(expected);
  });
});

describe("answers", () => {
  test("typed input equals clean input", () => {
    const typedInput = {
      plate: " 1ab-2345",
      valueCzk: "280.000,-",
      powerKw: "110",
      postcode: "60200",
      startDate: "1. 2. 2027",
    };

    expect(createAnswers("car", typedInput)).toEqual(createAnswers("car"));
  });

  test("a plate from before 2001 may contain O", () => {
    expect(createAnswers("car", { plate: "OVA 12-34" }).plate).toBe("OVA 1234");
  });

  test.each([
    ["car", { plate: "1AO 2345" }, "plate", /zero/],
    ["car", { vin: "TMBJJ7NE5KO123456" }, "vin", /no letter I, O or Q/],
    ["car", { year: 2028 }, "year", /registered before/],
    ["car", { insuredYears: 60 }, "insuredYears", /not months/],
    ["travel", { destination: "XX" }, "destination", /country/],
    ["travel", { endDate: "2027-01-31" }, "endDate", /before you leave/],
    ["travel", { endDate: "2028-02-01" }, "endDate", /365 days/],
    ["travel", { travellers: [] }, "travellers", /at least 1/],
  ])("%s rejects %o", (category, overrides, field, expected) => {
    const { problems } = check(quoteRequestSchema, createSampleRequest(category, START_DATE, overrides));

    expect(problems[`answers.${field}`].en).toMatch(expected);
  });

  test("a trip in progress is renewed from today", () => {
    expect(renewAnswers(createAnswers("travel"), "2027-02-03")).toMatchObject({
      startDate: "2027-02-03",
      endDate: "2027-02-08",
    });
  });

  test("a trip that has ended cannot be renewed", () => {
    expect(() => renewAnswers(createAnswers("travel"), "2027-02-09")).toThrow(/already over/);
  });
});
