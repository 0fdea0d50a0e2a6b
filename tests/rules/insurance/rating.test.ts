import { describe, expect, test } from "vitest";
import { getDefinition } from "@/shared/insurance";
import { rateCardSchema } from "@/shared/insurance/rate-card";
import { rateRisk } from "@/shared/insurance/rating";
import { createAnswers, LIABILITY_CARD } from "@/tests/support/insurance";

function rateAnswers(cardOverrides, answerOverrides = {}) {
  const card = rateCardSchema.parse({ ...LIABILITY_CARD, ...cardOverrides });
  return rateRisk(
    card,
    getDefinition(card.category).buildRisk(createAnswers(card.category, answerOverrides)),
  );
}

const CAR_CARD = {
  category: "car",
  covers: { liability: { limit: 100_000_000, price: 4000 }, collision: { limit: 1_000_000, perMille: 25 } },
  factors: [
    { input: "powerKw", covers: ["liability"], bands: [{ from: 91, factor: 1.2 }] },
    { input: "region", values: { city: 1.1 } },
  ],
};

describe("rateRisk", () => {
  test("applies a factor only to the covers that it names", () => {
    // (4,000 × 1.2 + 400,000 × 0.025) × 1.1 = 16,280
    expect(rateAnswers(CAR_CARD, { valueCzk: 400_000 })).toMatchObject({
      premium: 16_280,
      steps: [{ amountCzk: 4000 }, { amountCzk: 10_000 }, { amountCzk: 800 }, { amountCzk: 1480 }],
    });
  });

  test.each([
    [90, 4400],
    [91, 5280],
  ])("starts a band at its lower bound: %i kW costs %i", (powerKw, expected) => {
    expect(rateAnswers(CAR_CARD, { powerKw }).premium).toBe(expected);
  });

  test("caps the sum insured at the card's limit", () => {
    expect(rateAnswers(CAR_CARD, { valueCzk: 1_500_000 }).limits.collision).toBe(1_000_000);
  });

  test("removes a cover that the client declines", () => {
    expect(rateAnswers(CAR_CARD, { valueCzk: 400_000, collision: "exclude" })).toMatchObject({
      premium: 5280,
      limits: { collision: 0 },
    });
  });

  test("rounds an exact half up where floats would round down", () => {
    // 50 × 1.15 = 57.5, which is 57.49999999999999 in floats.
    const card = {
      covers: { liability: { limit: 1_000_000, price: 50 } },
      factors: [{ input: "hasChildren", values: { true: 1.15 } }],
    };

    expect(rateAnswers(card).premium).toBe(58);
  });

  test("prices a trip per traveller and day, and cancellation once", () => {
    const card = {
      category: "travel",
      covers: { medical: { limit: 5_000_000, price: 30 }, cancellation: { limit: 100_000, perMille: 30 } },
      factors: [
        {
          input: "age",
          covers: ["medical"],
          bands: [
            { from: 0, factor: 0.5 },
            { from: 18, factor: 1 },
          ],
        },
      ],
    };
    const answers = { travellers: [{ age: 40 }, { age: 38 }, { age: 6 }], tripCostCzk: 50_000 };

    // 8 days × 30 × (1 + 1 + 0.5) + 50,000 × 0.03 = 2,100
    expect(rateAnswers(card, answers).premium).toBe(2100);
  });

  test("declines a group with one ineligible traveller", () => {
    const card = {
      category: "travel",
      covers: { medical: { limit: 5_000_000, price: 30 } },
      eligibility: [{ input: "age", max: 69 }],
    };

    expect(rateAnswers(card, { travellers: [{ age: 40 }, { age: 70 }] })).toBeUndefined();
  });

  test("raises the premium to minPremium", () => {
    expect(rateAnswers({ minPremium: 3000 }).premium).toBe(3000);
  });
});

describe("rateCardSchema names the invalid field", () => {
  test.each([
    ["cashback above 10 %", { cashbackPct: 10.5 }, "cashbackPct"],
    ["reversed validity", { validUntil: "1999-01-01" }, "validUntil"],
    ["a link that is not a web address", { termsUrl: "mailto:terms@testovka.example" }, "termsUrl"],
    ["a negative price", { covers: { liability: { limit: 1, price: -1 } } }, "covers.liability.price"],
    ["another category's cover", { covers: { glass: { limit: 1, price: 1 } } }, "covers.glass"],
    ["an unknown input", { factors: [{ input: "shoeSize", bands: [{ from: 1, factor: 2 }] }] }, "factors.0"],
    ["an unknown value", { factors: [{ input: "hasPets", values: { yes: 2 } }] }, "factors.0"],
    [
      "a factor for a missing cover",
      { factors: [{ input: "hasPets", covers: ["pets"], values: { true: 2 } }] },
      "factors.0.covers",
    ],
    [
      "unsorted bands",
      {
        factors: [
          {
            input: "claimCount",
            bands: [
              { from: 2, factor: 2 },
              { from: 1, factor: 1 },
            ],
          },
        ],
      },
      "factors.0.bands",
    ],
    ["a range on a choice", { eligibility: [{ input: "hasPets", max: 1 }] }, "eligibility.0"],
  ])("%s", (_title, overrides, expectedPath) => {
    const { error } = rateCardSchema.safeParse({ ...LIABILITY_CARD, ...overrides });

    expect(error.issues[0].path.join(".")).toBe(expectedPath);
  });
});
