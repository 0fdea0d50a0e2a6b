import { calculateBreakEvenRate, calculateCost, compareSwitch, roundRate } from "@/shared/mortgage";
import { calculateRateSaving, createLoan, findHighestRate, type LoanContext } from "./loan-context";
import { calculateExitCost } from "./offer-ranking";
import { MIN_RATE_PCT } from "./offers";
import { findCheapestAlternative, getMedianRate, type Quote, sortByRate } from "./quotes";
import type { Figures } from "./templates";

/** How far below the aim the user opens, in percentage points. */
const OPENING_MARGIN_POINTS = 0.2;

export interface RateFacts extends Figures {
  /** The fixation is running and no known rate is below the current one. */
  shouldStay: boolean;
  /** Where `marketRate` comes from. */
  marketSource?: "ownOffer" | "rivalOffer" | "card";
  /** Where `startRate` comes from. With "aim", `targetRate` is the opening rate instead of the aim. */
  startSource?: "current" | "offer" | "median" | "aim";
}

export interface RateInput {
  context: LoanContext;
  currentRate: number | undefined;
  /** Both lists are sorted by rate. */
  offerQuotes: Quote[];
  cardQuotes: Quote[];
}

export function calculateOpeningRate(aimRatePct: number): number {
  return Math.max(MIN_RATE_PCT, roundRate(aimRatePct - OPENING_MARGIN_POINTS));
}

function getSwitchFigures({ context, currentRate }: RateInput, alternative: Quote): Figures {
  const { situation, periodMonths: months, repaymentFeeCzk } = context;
  const figures = {
    alternativeBank: alternative.bank,
    alternativeRate: alternative.ratePct,
    switchCostCzk: alternative.upfrontCzk + calculateExitCost(context),
  };
  const loan = createLoan(context, currentRate ?? alternative.ratePct);
  if (situation === "new") {
    // A new loan has no bank to leave, so only the alternative's own fees raise the limit.
    return { ...figures, switchRate: findHighestRate(context, calculateCost(loan, alternative, months)) };
  }

  const switchInput = { loan, offer: alternative, months, repaymentFeeCzk };
  const switchRate = calculateBreakEvenRate(switchInput);
  if (situation === "refix") return { ...figures, switchRate };
  const { netSavingCzk } = compareSwitch(switchInput);
  const outcome =
    netSavingCzk > 0 ? { moveSavingCzk: netSavingCzk } : { moveLossCzk: Math.abs(netSavingCzk) };
  return { ...figures, ...outcome, switchRate };
}

/** The extra cost of replacing `currentRate` with the current bank's higher `quote`. */
function calculateRepricingLoss(context: LoanContext, currentRate: number, quote: Quote): number {
  return calculateRateSaving(context, quote.ratePct, currentRate).periodCzk + quote.upfrontCzk;
}

/** The rate that the user would pay without negotiating. */
function findStartRate(input: RateInput): Pick<RateFacts, "startRate" | "startSource"> {
  const { context, currentRate, offerQuotes, cardQuotes } = input;
  if (context.situation === "move") return { startRate: currentRate, startSource: "current" };
  const offer = offerQuotes.find((quote) => context.situation === "new" || quote.isOwnBank);
  if (offer) return { startRate: offer.ratePct, startSource: "offer" };
  return { startRate: getMedianRate(cardQuotes), startSource: "median" };
}

function getTargetFacts(input: RateInput, aimRate: number): Omit<RateFacts, "shouldStay"> {
  const openRate = calculateOpeningRate(aimRate);
  const { startRate, startSource } = findStartRate(input);
  const range =
    startRate !== undefined && startRate > aimRate
      ? { startRate, startSource, targetRate: aimRate }
      : { startRate: aimRate, startSource: "aim" as const, targetRate: openRate };
  const rateGapCzk = calculateRateSaving(input.context, range.startRate, range.targetRate).periodCzk;
  return { aimRate, openRate, rateGapCzk, ...range };
}

/** With no quote there is no rate: none is ever assumed. */
export function getRateFacts(input: RateInput): RateFacts {
  const { context, currentRate, offerQuotes, cardQuotes } = input;
  // Offers come first, so that a written offer wins a tie with a rate card.
  const quotes = [...offerQuotes, ...cardQuotes];
  const [market] = sortByRate(quotes);
  if (!market) return { shouldStay: false };

  const alternative = findCheapestAlternative(quotes, context);
  const shouldStay =
    context.situation === "move" && currentRate !== undefined && currentRate <= market.ratePct;
  const offerSource = market.isOwnBank ? "ownOffer" : "rivalOffer";
  return {
    shouldStay,
    marketRate: market.ratePct,
    marketBank: market.bank,
    marketSource: offerQuotes.includes(market) ? offerSource : "card",
    ...(alternative && getSwitchFigures(input, alternative)),
    ...(shouldStay && !alternative && { moveLossCzk: calculateRepricingLoss(context, currentRate, market) }),
    // Without these figures, no text asks the bank for a rate that is worse than the current one.
    ...(!shouldStay && getTargetFacts(input, market.ratePct)),
  };
}
