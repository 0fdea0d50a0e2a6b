import { describe, expect, test } from "vitest";
import { check } from "@/shared/core/problems";
import { offerInputSchema } from "@/shared/negotiation/offers";
import { createDraftCase, createExistingCase } from "@/tests/support/mortgage";
import {
  createInput,
  createPlan,
  INSURED_OFFER,
  REFIXING_LOAN,
  RIVAL_OFFER,
} from "@/tests/support/negotiation";

// Five years of interest on 2,500,000 CZK over 30 years, from a separate month-by-month amortisation:
// 574,886 at 4.79 %, 577,366 at 4.81 %, 578,606 at 4.82 %, 587,292 at 4.89 %, 600,951 at 5 %, 625,819 at 5.2 %.

const PLAIN_OFFER = { bank: "Granát Banka", ratePct: 5, fixationYears: 5 };

function rankOffers(offers: object[], mortgageCase = createDraftCase()) {
  return createPlan(createInput(mortgageCase, offers)).offers;
}

describe("ranking", () => {
  test("sorts by total cost, not by rate", () => {
    expect(rankOffers([INSURED_OFFER, PLAIN_OFFER, RIVAL_OFFER])).toMatchObject([
      { ratePct: 4.79, costCzk: 577_886, isBest: true },
      { ratePct: 5, costCzk: 600_951, isBest: false },
      { ratePct: 4.89, costCzk: 674_292, isBest: false },
    ]);
  });

  test("includes fees and premiums in the APR", () => {
    expect(rankOffers([RIVAL_OFFER, INSURED_OFFER]).map(({ aprPct }) => aprPct)).toEqual([4.91, 5.98]);
  });

  test("does not call a cheaper offer with another fixation the best", () => {
    expect(rankOffers([PLAIN_OFFER, { ...RIVAL_OFFER, fixationYears: 1 }])).toMatchObject([
      { fixationYears: 1, isLikeForLike: false, isBest: false },
      { fixationYears: 5, isLikeForLike: true, isBest: true },
    ]);
  });

  test("sorts an expired offer last", () => {
    const offers = rankOffers([{ ...RIVAL_OFFER, validUntil: "2027-01-06" }, PLAIN_OFFER]);
    expect(offers.map(({ isExpired }) => isExpired)).toEqual([false, true]);
  });

  test("keeps an offer valid on its last day", () => {
    expect(rankOffers([{ ...RIVAL_OFFER, validUntil: "2027-01-07" }])[0].isExpired).toBe(false);
  });

  test("adds the land registry fees only to offers of other banks", () => {
    const ownOffer = { ...RIVAL_OFFER, bank: "opuka sporitelna" };
    expect(rankOffers([RIVAL_OFFER, ownOffer], createExistingCase(REFIXING_LOAN))).toMatchObject([
      { isOwnBank: true, exitCostCzk: 0 },
      { isOwnBank: false, exitCostCzk: 4000 },
    ]);
  });
});

describe("counteroffer", () => {
  test("is the highest rate that costs less than the best offer", () => {
    expect(rankOffers([RIVAL_OFFER, PLAIN_OFFER])[1].counteroffer).toMatchObject({
      gapCzk: 23_065,
      ratePct: 4.81,
    });
  });

  test("proposes waiving fees that exceed the gap", () => {
    const offers = rankOffers([RIVAL_OFFER, { ...PLAIN_OFFER, ratePct: 4.81 }]);
    expect(offers[1].counteroffer).toMatchObject({ gapCzk: 520, canWinWithoutFees: true });
  });

  test("proposes dropping an insurance whose loss exceeds the gap", () => {
    const offers = rankOffers([INSURED_OFFER, { ...PLAIN_OFFER, ratePct: 5.2 }]);
    expect(offers[1].counteroffer.canWinWithoutInsurance).toBe(true);
  });

  test("has no rate if fees alone exceed the cost of the best offer", () => {
    const offers = rankOffers([RIVAL_OFFER, { ...PLAIN_OFFER, monthlyFeesCzk: 10_000 }]);
    expect(offers[1].counteroffer.ratePct).toBeNull();
  });
});

describe("rounds", () => {
  test("a later offer of the same bank is a round, whatever its case and diacritics", () => {
    const offers = rankOffers([
      { ...PLAIN_OFFER, ratePct: 5.2 },
      { ...PLAIN_OFFER, bank: " granat  banka" },
    ]);
    expect(offers).toMatchObject([
      { ratePct: 5, rounds: [{ ratePct: 5.2 }, { ratePct: 5 }], negotiatedSavingCzk: 24_868 },
    ]);
  });

  test("another fixation of the same bank is a separate offer", () => {
    expect(rankOffers([PLAIN_OFFER, { ...PLAIN_OFFER, fixationYears: 3 }])).toHaveLength(2);
  });
});

describe("input", () => {
  test("typed text parses to the same offer as clean values", () => {
    const typedOffer = {
      bank: " Křemen Bank ",
      ratePct: "4,79 %",
      fixationYears: "5",
      upfrontFeesCzk: "3.000,-",
      monthlyFeesCzk: "",
    };
    expect(offerInputSchema.parse(typedOffer)).toEqual(offerInputSchema.parse(RIVAL_OFFER));
  });

  test("an uninsured rate below the offered rate is rejected", () => {
    expect(check(offerInputSchema, { ...INSURED_OFFER, uninsuredRatePct: 0.2 }).problems).toHaveProperty(
      "uninsuredRatePct",
    );
  });

  test("an uninsured rate without a premium is rejected", () => {
    expect(check(offerInputSchema, { ...INSURED_OFFER, insuranceMonthlyCzk: "" }).problems).toHaveProperty(
      "insuranceMonthlyCzk",
    );
  });

  test("placeholder syntax in a bank's name stays text", () => {
    const plan = createPlan(createInput(createDraftCase(), [{ ...RIVAL_OFFER, bank: "{aimRate} $&" }]));
    expect(plan.factors[0].text).toContain("{aimRate} $&: 4.79%");
  });
});
