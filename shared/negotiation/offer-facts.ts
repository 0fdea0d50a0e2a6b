import type { LoanContext } from "./loan-context";
import type { RankedOffer } from "./offer-ranking";
import { getMedianRate, type Quote } from "./quotes";
import type { RateInput } from "./rate-facts";
import type { Figures } from "./templates";

export interface OfferFacts extends Figures {
  hasOwnBankOffer: boolean;
  hasRivalOffer: boolean;
}

function getInsuranceFigures(offers: RankedOffer[]): Figures {
  const offer = offers.find(({ insurance }) => insurance !== null && insurance.lossCzk > 0);
  if (!offer?.insurance) return {};
  return {
    insuranceBank: offer.bank,
    insuranceCostCzk: offer.insurance.costCzk,
    insuranceSavingCzk: offer.insurance.savingCzk ?? undefined,
    insuranceLossCzk: offer.insurance.lossCzk,
  };
}

function getFeeFigures(offers: RankedOffer[], { periodMonths }: LoanContext): Figures {
  const upfrontFeeOffer = offers.find((offer) => offer.upfrontFeesCzk > 0);
  const monthlyFeeOffer = offers.find((offer) => offer.monthlyFeesCzk > 0);
  return {
    feeBank: upfrontFeeOffer?.bank,
    upfrontFeesCzk: upfrontFeeOffer?.upfrontFeesCzk,
    monthlyFeeBank: monthlyFeeOffer?.bank,
    monthlyFeesCzk: monthlyFeeOffer && monthlyFeeOffer.monthlyFeesCzk * periodMonths,
  };
}

/** Quoting a rate above the one that the bank would give anyway weakens the user's position. */
function isWorthQuoting(rivalQuote: Quote, input: RateInput): boolean {
  const { context, currentRate = Infinity, offerQuotes, cardQuotes } = input;
  const ownRate = offerQuotes.find((quote) => quote.isOwnBank)?.ratePct;
  if (context.situation === "move") return rivalQuote.ratePct < Math.min(currentRate, ownRate ?? Infinity);
  if (ownRate !== undefined) return rivalQuote.ratePct < ownRate;
  return rivalQuote.ratePct <= (getMedianRate(cardQuotes) ?? Infinity);
}

function getRivalFigures(rivalQuote: Quote | undefined, input: RateInput): Figures {
  if (!rivalQuote || !isWorthQuoting(rivalQuote, input)) return {};
  return {
    rivalBank: rivalQuote.bank,
    rivalRate: rivalQuote.ratePct,
    rivalValidUntil: rivalQuote.validUntil,
    lowerCardRate: input.cardQuotes.find((quote) => quote.ratePct < rivalQuote.ratePct)?.ratePct,
  };
}

/** `offers` are sorted by cost, so each fee or premium is that of the cheapest offer that charges one. */
export function getOfferFacts(offers: RankedOffer[], input: RateInput): OfferFacts {
  const validOffers = offers.filter((offer) => !offer.isExpired);
  const rivalQuote = input.offerQuotes.find((quote) => !quote.isOwnBank);
  return {
    hasOwnBankOffer: validOffers.some((offer) => offer.isOwnBank),
    hasRivalOffer: rivalQuote !== undefined,
    ownOfferRate: input.offerQuotes.find((quote) => quote.isOwnBank)?.ratePct,
    ...getRivalFigures(rivalQuote, input),
    ...getFeeFigures(validOffers, input.context),
    ...getInsuranceFigures(validOffers),
  };
}
