import { describe, expect, test } from "vitest";
import { planContent } from "@/content/negotiation";
import { analyzeCase } from "@/shared/negotiation/facts";
import { listTips } from "@/shared/negotiation/tips";
import { createExistingCase } from "@/tests/support/mortgage";
import { createInput, createPlan, normalizeSpaces, REFIXING_LOAN } from "@/tests/support/negotiation";

// The rate cards list 5, 5.2 and 5.3 %. Expected amounts come from a separate month-by-month amortisation.

const THREE_YEARS_LEFT = { fixationStart: "2025-01-07", fixationEnd: "2030-01-07" };

function createLoanInput(loan = {}, { ownRate, rivalRate }: { ownRate?: number; rivalRate?: number } = {}) {
  const offers = [
    { bank: REFIXING_LOAN.provider, ratePct: ownRate, fixationYears: 5 },
    { bank: "Křemen Bank", ratePct: rivalRate, fixationYears: 5 },
  ];
  return createInput(
    createExistingCase({ ...REFIXING_LOAN, ...loan }),
    offers.filter(({ ratePct }) => ratePct !== undefined),
  );
}

function findTip(input, id: string) {
  return listTips(planContent.tips, analyzeCase(input).facts, "en").find((tip) => tip.id === id);
}

function findFactor(input, id: string) {
  return createPlan(input).factors.find((factor) => factor.id === id);
}

describe("a rival offer", () => {
  test.each([
    ["above the median rate card", {}, { rivalRate: 5.25 }],
    ["equal to the current bank's offer", {}, { ownRate: 5.1, rivalRate: 5.1 }],
    ["above the rate of a running fixation", { ...THREE_YEARS_LEFT, ratePct: 5.6 }, { rivalRate: 5.9 }],
  ])("%s is a weakness", (_name, loan, rates) => {
    expect(findFactor(createLoanInput(loan, rates), "rival").effect).toBe("weak");
  });

  test("that is too high is not quoted in the opening line", () => {
    expect(createPlan(createLoanInput({}, { rivalRate: 5.6 })).opening.text).not.toContain("5.60%");
  });

  test("between the rate cards and the current bank's offer is quoted with the lowest card rate", () => {
    expect(createPlan(createLoanInput({}, { ownRate: 5.9, rivalRate: 5.6 })).opening.text).toContain(
      "5.60% in writing from another bank, and price lists go down to 5.00%",
    );
  });

  test.each([
    ["2027-07-07", false],
    ["2027-07-08", true],
  ])("entered on 2027-01-07 without validUntil has on %s isExpired = %s", (today, expected) => {
    const input = { ...createLoanInput(THREE_YEARS_LEFT, { rivalRate: 4 }), today };
    expect(createPlan(input).offers[0].isExpired).toBe(expected);
  });
});

describe("a refixing offer below every other rate", () => {
  const input = createLoanInput({}, { ownRate: 4.4, rivalRate: 4.8 });

  test("is a strength", () => {
    expect(findFactor(input, "rival")).toMatchObject({
      effect: "strong",
      title: "Your bank is already the lowest",
    });
  });

  test("is not answered with the claim that the market is lower", () => {
    expect(findTip(input, "answer-the-letter").isApplicable).toBe(false);
  });
});

describe("a 5.2 % loan whose move to 5 % costs more than it saves", () => {
  const loan = { ...THREE_YEARS_LEFT, ratePct: 5.2 };

  test("the headline values a cut at the current bank", () => {
    expect(createPlan(createLoanInput(loan)).headline).toMatchObject({ id: "reprice", amountCzk: 17_843 });
  });

  test("the closing line does not threaten to leave", () => {
    expect(createPlan(createLoanInput(loan)).closing.text).not.toContain("another bank");
  });

  test("a lower offer from the current bank becomes the target", () => {
    expect(createPlan(createLoanInput(loan, { ownRate: 4.5 })).headline.amountCzk).toBe(62_351);
  });
});

describe("the last year of a fixation", () => {
  test("a 6.5 % loan with 11 months left reports the saving of moving now, less 5,000 CZK of fees", () => {
    const input = createLoanInput({ ratePct: 6.5, fixationStart: "2022-12-07", fixationEnd: "2027-12-07" });
    expect(normalizeSpaces(findFactor(input, "early-move").title)).toBe("Moving now would save 36,206 CZK");
  });

  test("a 2 % loan gets the tip to keep its rate to the end", () => {
    expect(findTip(createLoanInput({ ratePct: 2 }), "keep-cheap-loan").isApplicable).toBe(true);
  });

  test("the letter requests the new rate only for the next fixation", () => {
    const [letter] = createPlan(createLoanInput({ ratePct: 2 })).letters;
    expect(normalizeSpaces(letter.body)).toContain(
      "pro navazující fixaci na 5 let proto žádám o sazbu 4,80 %",
    );
  });

  test.each([
    ["2027-04-07", "ask-own-bank-early"],
    ["2027-04-06", "answer-the-letter"],
  ])("a fixation that ends on %s has the top tip %s", (fixationEnd, expectedId) => {
    expect(createPlan(createLoanInput({ fixationEnd })).topTips.map(({ id }) => id)).toContain(expectedId);
  });

  test("a near miss asks for an extra payment instead of a smaller loan", () => {
    const { title } = findFactor(createLoanInput({ propertyValue: 3_650_000 }), "near-miss");
    expect(normalizeSpaces(title)).toBe("Repay an extra 51,460 CZK");
  });
});

test.each([
  ["2024-09-01", "can be at most 22,500 CZK"],
  ["2024-08-31", "usually up to 1,000 CZK"],
])("for a fixation begun on %s the repayment fee is quoted as: %s", (fixationStart, expected) => {
  const { say } = findTip(createLoanInput({ ...THREE_YEARS_LEFT, fixationStart }), "repayment-fee-cap");
  expect(normalizeSpaces(say.text)).toContain(expected);
});
