import { randomUUID } from "node:crypto";
import { planContent } from "@/content/negotiation";
import type { Language } from "@/shared/core/language";
import type { MortgageCase } from "@/shared/mortgage";
import type { NegotiationInput } from "@/shared/negotiation/facts";
import { offerInputSchema } from "@/shared/negotiation/offers";
import { buildPlan } from "@/shared/negotiation/plan";
import { createCard, createDraftCase, createExistingCase, LOAN, TODAY } from "./mortgage";
import { PROFILE } from "./profile";

/** 88 % loan-to-value. */
export const FIRST_FLAT = {
  amount: 3_520_000,
  propertyValue: 4_000_000,
  termYears: 30,
  purchaseDate: "2027-05-03",
};

/** The fixation ends five months after `TODAY`. */
export const REFIXING_LOAN = {
  provider: "Opuka Spořitelna",
  amount: 3_000_000,
  ratePct: 4.2,
  termYears: 25,
  fixationStart: "2022-06-07",
  fixationEnd: "2027-06-07",
  propertyValue: 6_000_000,
};

export const CHEAP_LOAN = {
  ...REFIXING_LOAN,
  ratePct: 2,
  signedOn: "2022-01-07",
  fixationStart: "2022-01-07",
  fixationEnd: "2029-01-07",
};

const EXPENSIVE_LOAN = {
  ...REFIXING_LOAN,
  ratePct: 6.2,
  fixationStart: "2025-01-07",
  fixationEnd: "2030-01-07",
};

export const RIVAL_OFFER = { bank: "Křemen Bank", ratePct: 4.79, fixationYears: 5, upfrontFeesCzk: 3000 };

export const INSURED_OFFER = {
  bank: "Jantar Banka",
  ratePct: 4.89,
  fixationYears: 5,
  insuranceMonthlyCzk: 1450,
  uninsuredRatePct: 5.09,
};

function createFlatRateCard(provider: string, ratePct: number, highLtvRatePct: number) {
  const bands = [
    { maxLtvPct: 80, ratePctByFixation: { 5: ratePct, 7: ratePct } },
    { maxLtvPct: 90, ratePctByFixation: { 5: highLtvRatePct } },
  ];
  return createCard({ provider, bands });
}

const CARDS = [
  createFlatRateCard("Alfa", 5, 5.4),
  createFlatRateCard("Beta", 5.2, 5.6),
  createFlatRateCard("Gama", 5.3, 5.7),
];

export function createInput(mortgageCase: MortgageCase, offers: object[] = [], overrides = {}) {
  return {
    mortgageCase,
    offers: offers.map((offer) => ({ ...offerInputSchema.parse(offer), id: randomUUID(), enteredOn: TODAY })),
    cards: CARDS,
    borrower: PROFILE,
    fullName: "Jana Nováková",
    today: TODAY,
    ...overrides,
  };
}

export function createPlan(input: NegotiationInput, language: Language = "en") {
  return buildPlan(input, planContent, language);
}

export const STORIES = {
  firstFlat: createInput(createDraftCase(FIRST_FLAT), [], { borrower: { ...PROFILE, age: 29 } }),
  refixing: createInput(createExistingCase(REFIXING_LOAN), [RIVAL_OFFER]),
  cheapLoan: createInput(createExistingCase(CHEAP_LOAN)),
  expensiveLoan: createInput(createExistingCase(EXPENSIVE_LOAN)),
  costlyDiscount: createInput(createDraftCase(LOAN), [INSURED_OFFER]),
};

/** Replaces the no-break spaces of formatted figures, so that expected strings can be typed plainly. */
export function normalizeSpaces(text: string) {
  return text.replaceAll("\u00a0", " ");
}
