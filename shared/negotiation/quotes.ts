import type { Day } from "@/shared/core/days";
import { calculateCost, type LoanCosts, type MortgageCard, priceCards } from "@/shared/mortgage";
import { createLoan, isCurrentBank, type LoanContext } from "./loan-context";
import type { RankedOffer } from "./offer-ranking";

/** A like-for-like price for the loan, from a rate card or from one of the user's offers. */
export interface Quote extends LoanCosts {
  bank: string;
  isOwnBank: boolean;
  ratePct: number;
  validUntil?: Day;
}

export function sortByRate(quotes: readonly Quote[]): Quote[] {
  return [...quotes].sort((left, right) => left.ratePct - right.ratePct);
}

/** Sorted by rate, the lowest first. */
export function listCardQuotes(cards: readonly MortgageCard[], context: LoanContext): Quote[] {
  return sortByRate(
    priceCards(cards, context).map(({ provider, ratePct, upfrontCzk, monthlyCzk }) => ({
      bank: provider,
      isOwnBank: isCurrentBank(context, provider),
      ratePct,
      upfrontCzk,
      monthlyCzk,
    })),
  );
}

/** `quotes` must be sorted by rate. For an even count, the higher of the two middle rates. */
export function getMedianRate(quotes: readonly Quote[]): number | undefined {
  return quotes[Math.floor(quotes.length / 2)]?.ratePct;
}

/** As with rate cards, an insurance discount counts only if it saves at least what it costs. */
function convertToQuote(offer: RankedOffer): Quote | null {
  const { bank, isOwnBank, ratePct, uninsuredRatePct, insurance } = offer;
  const quote = {
    bank,
    isOwnBank,
    ratePct,
    upfrontCzk: offer.upfrontFeesCzk,
    monthlyCzk: offer.monthlyFeesCzk,
    validUntil: offer.validUntil ?? undefined,
  };
  if (!insurance) return quote;
  if (uninsuredRatePct === null) return null;
  if (insurance.lossCzk > 0) return { ...quote, ratePct: uninsuredRatePct };
  return { ...quote, monthlyCzk: quote.monthlyCzk + offer.insuranceMonthlyCzk };
}

/** Sorted by rate, the lowest first. */
export function listOfferQuotes(offers: readonly RankedOffer[]): Quote[] {
  const comparableOffers = offers.filter((offer) => offer.isLikeForLike && !offer.isExpired);
  return sortByRate(comparableOffers.flatMap((offer) => convertToQuote(offer) ?? []));
}

/** The quote of another bank with the lowest cost over the comparison period. */
export function findCheapestAlternative(quotes: readonly Quote[], context: LoanContext): Quote | undefined {
  const calculateQuoteCost = (quote: Quote): number =>
    calculateCost(createLoan(context, quote.ratePct), quote, context.periodMonths);
  return quotes
    .filter((quote) => !quote.isOwnBank)
    .sort((left, right) => calculateQuoteCost(left) - calculateQuoteCost(right))[0];
}
