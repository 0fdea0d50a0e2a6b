import { policyCashback } from "@/shared/cashback";
import type { Day } from "@/shared/core/days";
import type { Language, Wording } from "@/shared/core/language";
import { countTravellers, getAssetChoice, getDefinition, getEndDate, type QuoteRequest } from "./answers";
import { calculatePayout } from "./claims";
import { LIMIT_LABELS } from "./cover";
import type { Need, Risk } from "./definition";
import { formatAnswer } from "./describe-answers";
import type { Offer, OfferDetail, Plan, Quote, QuoteContext } from "./offer";
import { getRatingInputs, type RateCard } from "./rate-card";
import { calculateLimits, getDeductibles, type PriceStep, rateRisk } from "./rating";

// Builds API responses from stored records.

export interface StoredQuote extends QuoteRequest {
  id: string;
  needs: Need[];
  risk: Risk;
}

/** Cards are immutable, so the rest of an offer is derived from `card` and its quote. */
export interface StoredOffer {
  id: string;
  card: RateCard;
  premium: number;
  validUntil: Date;
}

const MINIMUM_LABEL: Wording = { cs: "Dorovnání na minimální cenu", en: "Top-up to the minimum price" };

export function presentPlan(card: RateCard, sums: Risk["sums"] = {}): Plan {
  const { category, provider, plan, cashbackPct } = card;
  const limits = calculateLimits(card, sums);
  return { category, provider, plan, cashbackPct, limits, deductibles: getDeductibles(card, limits) };
}

export function presentOffer(quote: StoredQuote, { id, card, premium, validUntil }: StoredOffer): Offer {
  const plan = presentPlan(card, quote.risk.sums);
  const checks = quote.needs.map(({ key, minLimit }) => ({
    key,
    minLimit,
    isMet: (plan.limits[key] ?? 0) >= minLimit,
  }));
  return {
    ...plan,
    id,
    quoteId: quote.id,
    yearlyPremium: premium,
    cashbackCzk: policyCashback(premium, card.cashbackPct),
    validUntil: validUntil.toISOString(),
    fits: checks.every(({ isMet }) => isMet),
    checks,
  };
}

function presentQuoteContext({ category, answers, needs }: StoredQuote, language: Language): QuoteContext {
  return {
    summary: getDefinition(category).formatSummary(answers, language),
    startDate: answers.startDate,
    endDate: getEndDate(answers),
    needs: needs.map((need) => ({ ...need, reason: need.reason[language] })),
  };
}

export function presentQuote(quote: StoredQuote, offers: StoredOffer[], language: Language): Quote {
  return {
    ...presentQuoteContext(quote, language),
    id: quote.id,
    category: quote.category,
    answers: quote.answers,
    offers: offers.map((offer) => presentOffer(quote, offer)),
  };
}

function formatStepLabel(step: PriceStep, { category, risk }: StoredQuote, language: Language): string {
  if (step.type === "minimum") return MINIMUM_LABEL[language];
  if (step.type === "cover") return LIMIT_LABELS[step.key][language];
  const input = getRatingInputs(category)[step.input];
  if (!input) throw new Error(`Unknown rating input "${step.input}" for category "${category}"`);
  const values = new Set(risk.units.map((unit) => formatAnswer(input, unit[step.input], language)));
  return `${input.label[language]}: ${[...values].join(", ")}`;
}

export function presentOfferDetail(
  quote: StoredQuote,
  storedOffer: StoredOffer,
  {
    language,
    nextWorkingDay,
    policyId,
  }: { language: Language; nextWorkingDay: Day; policyId: string | null },
): OfferDetail {
  const { card } = storedOffer;
  const { answers } = quote;
  const offer = presentOffer(quote, storedOffer);
  return {
    ...offer,
    ...presentQuoteContext(quote, language),
    assetId: getAssetChoice(answers),
    travellerCount: countTravellers(answers),
    exclusions: card.exclusions.map((exclusion) => exclusion[language]),
    priceSteps: (rateRisk(card, quote.risk)?.steps ?? []).map((step) => ({
      label: formatStepLabel(step, quote, language),
      amountCzk: step.amountCzk,
      isAdjustment: step.type !== "cover",
    })),
    claims: getDefinition(quote.category)
      .listClaims(answers)
      .filter(({ lossCzk }) => lossCzk !== 0)
      .map((scenario) => ({ title: scenario.title[language], ...calculatePayout(scenario, offer) })),
    termsUrl: card.termsUrl,
    productSheetUrl: card.productSheetUrl,
    startsSoon: answers.startDate <= nextWorkingDay,
    policyId,
  };
}
