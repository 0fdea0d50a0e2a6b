import { expect, test } from "vitest";
import { DYNAMIC_ANSWERS } from "@/dev/invest/sample-answers";
import { sum } from "@/shared/core/money";
import { check } from "@/shared/core/problems";
import { getHorizonCap, MODEL_IDS, MODELS } from "@/shared/invest";
import { assessSuitability, riskAnswersSchema } from "@/shared/invest/suitability";
import { PROFILE } from "@/tests/support/profile";

function assessWith(answers = {}, profile = {}) {
  return assessSuitability({ ...DYNAMIC_ANSWERS, ...answers }, { ...PROFILE, ...profile });
}

test.each([
  [16, "dynamic", { preference: "balance" }],
  [15, "balanced", { preference: "balance", experience: "none" }],
  [
    9,
    "balanced",
    {
      preference: "balance",
      lossCapacity: "postponement",
      incomeSource: "none",
      otherAssets: "none",
      experience: "none",
    },
  ],
  [
    8,
    "conservative",
    {
      preference: "balance",
      lossCapacity: "postponement",
      incomeSource: "none",
      otherAssets: "none",
      experience: "none",
      knowledge: "funds",
    },
  ],
])("a score of %i gives the %s portfolio", (_score, expected, answers) => {
  expect(assessWith(answers)).toMatchObject({ modelId: expected, capReasons: [] });
});

test.each([
  [{ horizon: "from5" }, "balanced", "shortHorizon"],
  [{ horizon: "from2" }, "conservative", "shortHorizon"],
  [{ horizon: "under2" }, null, "shortHorizon"],
  [{ purpose: "reserve" }, null, "reservePurpose"],
  [{ sustainability: "required" }, null, "sustainabilityRequired"],
  [{ lossCapacity: "hardship" }, "conservative", "lowLossCapacity"],
  [{ reaction: "sell" }, "conservative", "lowTolerance"],
  [{ knowledge: "none" }, "balanced", "noKnowledge"],
])("%j caps the portfolio at %s", (answers, modelId, reason) => {
  expect(assessWith(answers)).toMatchObject({ modelId, capReasons: [reason] });
});

test("savings under three months of expenses cap the portfolio at conservative", () => {
  expect(assessWith({}, { savings: 89_999 })).toMatchObject({
    modelId: "conservative",
    capReasons: ["missingReserve"],
  });
});

test("expenses that equal the income cap the portfolio at conservative", () => {
  expect(assessWith({}, { monthlyIncome: 30_000 })).toMatchObject({
    modelId: "conservative",
    capReasons: ["noSurplus"],
  });
});

test("regular experience with no knowledge is rejected as a contradiction", () => {
  const { problems } = check(riskAnswersSchema, {
    ...DYNAMIC_ANSWERS,
    experience: "regular",
    knowledge: "none",
  });

  expect(problems).toHaveProperty("experience");
});

test.each([
  [23, null],
  [24, "conservative"],
  [60, "balanced"],
  [119, "balanced"],
  [120, "dynamic"],
])("a horizon of %i months allows %s", (months, expected) => {
  expect(getHorizonCap(months)).toBe(expected);
});

test.each(MODEL_IDS)("the target weights of %s total 100", (modelId) => {
  expect(sum(Object.values(MODELS[modelId].targetWeights))).toBe(100);
});
