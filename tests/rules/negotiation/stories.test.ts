import { describe, expect, test } from "vitest";
import { createDraftCase, createExistingCase } from "@/tests/support/mortgage";
import {
  createInput,
  createPlan,
  FIRST_FLAT,
  normalizeSpaces,
  REFIXING_LOAN,
  RIVAL_OFFER,
  STORIES,
} from "@/tests/support/negotiation";

// Expected amounts come from a separate month-by-month amortisation in decimal arithmetic.

function getRates(plan) {
  return Object.fromEntries(plan.rates.map(({ id, ratePct }) => [id, ratePct]));
}

function findEntry(entries, id: string) {
  return entries.find((entry) => entry.id === id);
}

function listTopTips(plan) {
  return plan.topTips.map(({ id, worthCzk }) => [id, worthCzk]);
}

describe("a first flat at 88 % loan-to-value at age 29", () => {
  const plan = createPlan(STORIES.firstFlat);

  test("aims for the lowest card rate of the 90 % band", () => {
    expect(getRates(plan)).toEqual({ open: 5.2, aim: 5.4, switch: 5.4 });
  });

  test("reports the near miss of the 80 % band", () => {
    const { title, text } = findEntry(plan.factors, "near-miss");
    expect(normalizeSpaces(`${title}. ${text}`)).toBe(
      "Borrow 320,000 CZK less. You are then in the 80% band, which saves 63,716 CZK over 5 years.",
    );
  });

  test("ranks the top tips by worth", () => {
    expect(listTopTips(plan)).toEqual([
      ["lower-ltv-band", 63_716],
      ["collect-offers", 35_128],
      ["under-36", null],
    ]);
  });

  test("lists the loan-to-value and the missing rival offer as weak", () => {
    const weakIds = plan.factors.filter(({ effect }) => effect === "weak").map(({ id }) => id);
    expect(weakIds).toEqual(["rival", "ltv"]);
  });

  test("starts the timeline ten weeks before the purchase", () => {
    expect(plan.timeline[0]).toMatchObject({ id: "collect-first-offers", day: "2027-02-22" });
  });
});

describe("a refixing in five months with a rival offer and none from the current bank", () => {
  const plan = createPlan(STORIES.refixing);

  test("prices the balance at the end of the fixation", () => {
    expect(plan.basis).toEqual({ amount: 2_971_460, months: 295, periodMonths: 60 });
  });

  test("aims for the rival rate and adds 7,000 CZK of moving costs to the switch rate", () => {
    expect(getRates(plan)).toEqual({ open: 4.59, aim: 4.79, switch: 4.84 });
  });

  test("gives two tips for the same saving the same worth", () => {
    expect(listTopTips(plan).slice(0, 2)).toEqual([
      ["show-rival-offer", 59_725],
      ["ask-own-bank-early", 59_725],
    ]);
  });

  test("counts that saving once in the headline", () => {
    expect(plan.headline.amountCzk).toBe(59_725);
  });

  test("gives the opening line in Czech to an English reader", () => {
    expect(normalizeSpaces(plan.opening.czech)).toBe(
      "Od jiné banky mám písemně 4,79 %. Raději ale zůstanu u vás. Dáte mi 4,59 %?",
    );
  });

  test("dates the notice and the fee-free window from the end of the fixation", () => {
    expect(plan.timeline.map(({ id, day, endDay }) => [id, day, endDay])).toEqual([
      ["collect-offers", "2026-12-07", null],
      ["rate-notice", "2027-03-07", null],
      ["refixing-window", "2027-03-07", "2027-06-07"],
      ["decide", "2027-04-07", null],
      ["fixation-end", "2027-06-07", null],
    ]);
  });

  test("offers all four letters", () => {
    expect(plan.letters.map(({ id }) => id)).toEqual([
      "better-rate",
      "match-offer",
      "payoff-figure",
      "announce-repayment",
    ]);
  });

  test("quotes the rival offer in the Czech matching letter", () => {
    expect(normalizeSpaces(findEntry(plan.letters, "match-offer").body)).toContain(
      "Křemen Bank mi na úvěr ve výši 2 971 460 Kč nabízí sazbu 4,79 % s fixací na 5 let.",
    );
  });
});

describe("a 2 % loan with two years of fixation left", () => {
  const plan = createPlan(STORIES.cheapLoan);

  test("advises staying: moving costs 177,619 CZK of interest and 5,000 CZK of fees", () => {
    expect(plan.headline).toMatchObject({ id: "stay", amountCzk: 182_619 });
  });

  test("ranks keeping the loan first", () => {
    expect(plan.topTips[0]).toMatchObject({
      id: "keep-cheap-loan",
      worthCzk: 182_619,
      worthKind: "avoidedCost",
    });
  });

  test("proposes no rate to ask for", () => {
    expect(Object.keys(getRates(plan))).toEqual(["current", "market", "switch"]);
  });

  test("offers no letter that reopens the rate", () => {
    expect(plan.letters.map(({ id }) => id)).toEqual(["payoff-figure", "announce-repayment"]);
  });
});

describe("a 6.2 % loan with three years of fixation left", () => {
  const plan = createPlan(STORIES.expensiveLoan);

  test("values a cut only until the current fixation ends", () => {
    expect(plan.headline.amountCzk).toBe(107_372);
  });

  test("deducts the 22,500 CZK repayment fee and 4,000 CZK of registry fees from the saving of a move", () => {
    expect(normalizeSpaces(plan.opening.text)).toContain("moving saves me 80,872 CZK");
  });
});

describe("a discount whose insurance costs more than it saves", () => {
  const plan = createPlan(STORIES.costlyDiscount);

  test("compares the premiums with the interest saved", () => {
    expect(plan.offers[0].insurance).toEqual({ costCzk: 87_000, savingCzk: 24_844, lossCzk: 62_156 });
  });

  test("does not aim for the insured rate of 4.89 %", () => {
    expect(getRates(plan).aim).toBe(5);
  });

  test("ranks pricing the insurance first", () => {
    expect(listTopTips(plan)[0]).toEqual(["price-the-insurance", 62_156]);
  });
});

test("each story gets a different first tip", () => {
  const firstTipIds = Object.values(STORIES).map((input) => createPlan(input).topTips[0].id);
  expect(new Set(firstTipIds).size).toBe(firstTipIds.length);
});

describe("incomplete input", () => {
  test("with no cards and no offers the plan has no rate and says so", () => {
    expect(createPlan({ ...STORIES.firstFlat, cards: [] })).toMatchObject({
      headline: { id: "no-rates", amountCzk: null },
      rates: [],
      baseRatePct: null,
    });
  });

  test("with no cards the rates come from the user's offer", () => {
    expect(getRates(createPlan({ ...STORIES.refixing, cards: [] }))).toEqual({
      open: 4.59,
      aim: 4.79,
      switch: 4.84,
    });
  });

  test.each([
    ["an expired offer", { validUntil: "2027-01-06" }],
    ["an offer with another fixation", { fixationYears: 3 }],
    ["an insured offer with an unknown uninsured rate", { insuranceMonthlyCzk: 900 }],
  ])("%s does not set the aim", (_name, overrides) => {
    const input = createInput(createExistingCase(REFIXING_LOAN), [{ ...RIVAL_OFFER, ...overrides }]);
    expect(getRates(createPlan(input)).aim).toBe(5);
  });

  test("a cheap loan gets no rate to ask for when only its own bank has made an offer", () => {
    const input = createInput(
      STORIES.cheapLoan.mortgageCase,
      [{ ...RIVAL_OFFER, isOwnBank: true, fixationYears: 7 }],
      { cards: [] },
    );
    expect(getRates(createPlan(input))).toEqual({ current: 2, market: 4.79 });
  });

  test("a missing purchase date is requested instead of a timeline", () => {
    const plan = createPlan(createInput(createDraftCase({ ...FIRST_FLAT, purchaseDate: null })));
    expect(plan).toMatchObject({ timeline: [], missingInputs: [{ id: "purchase-day" }] });
  });

  test("a fixation end in the past is requested again", () => {
    const plan = createPlan({ ...STORIES.refixing, today: "2027-06-08" });
    expect(plan.missingInputs).toMatchObject([{ id: "fixation-end" }]);
  });

  test("a case without a balance is refused", () => {
    const input = createInput({ ...createExistingCase(), amount: null });
    expect(() => createPlan(input)).toThrow(expect.objectContaining({ code: "case_incomplete" }));
  });
});
