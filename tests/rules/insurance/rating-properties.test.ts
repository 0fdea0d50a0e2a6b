import { array, assert, boolean, constantFrom, integer, property, record, sample } from "fast-check";
import { describe, expect, test } from "vitest";
import { sum } from "@/shared/core/money";
import { CATEGORIES, getDefinition } from "@/shared/insurance";
import { calculatePayout } from "@/shared/insurance/claims";
import { findRecommendedOffer, formatPlanName } from "@/shared/insurance/offer";
import { presentOffer } from "@/shared/insurance/present-offer";
import { rankCards, rateRisk } from "@/shared/insurance/rating";
import { createAnswers, readSampleCards } from "@/tests/support/insurance";

const postcode = constantFrom("110 00", "251 01", "400 01", "602 00", "760 01");
const claimCount = constantFrom(0, 0, 0, 1, 2, 9);

const ANSWER_ARBITRARIES = {
  car: record({
    valueCzk: integer({ min: 5000, max: 1_000_000 }),
    year: integer({ min: 2000, max: 2027 }),
    powerKw: integer({ min: 40, max: 250 }),
    driverAge: integer({ min: 21, max: 85 }),
    insuredYears: integer({ min: 0, max: 4 }),
    mileage: constantFrom("low", "medium", "high"),
    drivesAbroad: boolean(),
    postcode,
    claimCount,
  }),
  property: record({
    kind: constantFrom("flat", "house"),
    isOwner: boolean(),
    isNearWater: boolean(),
    floorArea: integer({ min: 10, max: 300 }),
    valueCzk: integer({ min: 100_000, max: 25_000_000 }),
    postcode,
    claimCount,
  }),
  liability: record({
    householdSize: integer({ min: 1, max: 5 }),
    hasChildren: boolean(),
    hasPets: boolean(),
    isTenant: boolean(),
    doesSports: boolean(),
    claimCount,
  }),
  travel: record({
    destination: constantFrom("CZ", "HR", "TH", "US"),
    endDate: constantFrom("2027-02-01", "2027-02-14", "2027-06-30"),
    travellers: array(record({ age: integer({ min: 0, max: 90 }) }), { minLength: 1, maxLength: 3 }),
    activity: constantFrom("leisure", "work", "winter", "risky"),
    tripCostCzk: integer({ min: 0, max: 100_000 }),
  }),
  life: record({
    age: integer({ min: 18, max: 70 }),
    isSmoker: boolean(),
    doesRiskySports: boolean(),
    occupation: constantFrom("office", "manual", "hazardous"),
    debts: integer({ min: 0, max: 8_000_000 }),
    monthlyIncome: integer({ min: 0, max: 120_000 }),
  }),
};

function buildOffers(cards, category, overrides) {
  const { calculateNeeds, buildRisk } = getDefinition(category);
  const answers = createAnswers(category, overrides);
  const quote = { category, answers, needs: calculateNeeds(answers), risk: buildRisk(answers) };
  return rankCards(cards, quote.risk).map((rating) => ({
    ...rating,
    ...presentOffer(quote, { ...rating, validUntil: new Date(0) }),
  }));
}

describe.each(CATEGORIES)("%s sample cards", (category) => {
  const cards = readSampleCards(category);

  function assertForAllOffers(assertion) {
    assert(
      property(
        ANSWER_ARBITRARIES[category],
        (answers) => void assertion(buildOffers(cards, category, answers), answers),
      ),
      { numRuns: 100 },
    );
  }

  test("premiums are positive integers", () => {
    assertForAllOffers((offers) =>
      expect(offers.every(({ premium }) => Number.isInteger(premium) && premium > 0)).toBe(true),
    );
  });

  test("price steps add up to the premium", () => {
    assertForAllOffers((offers) => {
      for (const { steps, premium } of offers)
        expect(sum(steps.map(({ amountCzk }) => amountCzk))).toBe(premium);
    });
  });

  test("offers are in ascending premium", () => {
    assertForAllOffers((offers) => {
      const premiums = offers.map(({ premium }) => premium);
      expect(premiums).toEqual(premiums.toSorted((left, right) => left - right));
    });
  });

  test("cashback affects neither the order nor the fit", () => {
    const invertedCards = cards.map((card) => ({ ...card, cashbackPct: 10 - card.cashbackPct })).reverse();
    const listRanking = (offers) => offers.map((offer) => [formatPlanName(offer), offer.fits]);

    assertForAllOffers((offers, answers) =>
      expect(listRanking(buildOffers(invertedCards, category, answers))).toEqual(listRanking(offers)),
    );
  });

  test("a claim pays at most its loss and its limit", () => {
    assertForAllOffers((offers, answers) => {
      for (const claim of getDefinition(category).listClaims(createAnswers(category, answers))) {
        const isWithinBounds = (offer) =>
          calculatePayout(claim, offer).paidCzk <=
          Math.min(claim.lossCzk ?? Infinity, offer.limits[claim.key]);
        expect(offers.every(isWithinBounds)).toBe(true);
      }
    });
  });

  test("different answers give at least three different winners", () => {
    const winners = sample(ANSWER_ARBITRARIES[category], { numRuns: 200, seed: 1 }).map(
      (answers) => findRecommendedOffer(buildOffers(cards, category, answers)).provider,
    );

    expect(new Set(winners).size).toBeGreaterThanOrEqual(3);
  });

  test("there are at least eight plans from six insurers", () => {
    expect(cards.length).toBeGreaterThanOrEqual(8);
    expect(new Set(cards.map(({ provider }) => provider)).size).toBeGreaterThanOrEqual(6);
  });
});

test.each([
  ["car", { claimCount: 9 }],
  ["property", { valueCzk: 25_000_000 }],
  ["travel", { endDate: "2027-12-31" }],
  ["life", { isSmoker: true }],
])("a %s premium never falls with %o", (category, higherRisk) => {
  const calculatePremium = (card, answers) =>
    rateRisk(card, getDefinition(category).buildRisk(createAnswers(category, answers)))?.premium ?? Infinity;

  assert(
    property(constantFrom(...readSampleCards(category)), ANSWER_ARBITRARIES[category], (card, answers) => {
      expect(calculatePremium(card, { ...answers, ...higherRisk })).toBeGreaterThanOrEqual(
        calculatePremium(card, answers),
      );
    }),
  );
});
