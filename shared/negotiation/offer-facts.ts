import type { LoanContext } from "./loan-context";
import type { RankedOffer } from "./offer-ranking";
import type { Quote } from "./quotes";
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

/** `offers` are sorted by cost, so each fee or premium is that of the cheapest offer that charges one. */
export function getOfferFacts(offers: RankedOffer[], offerQuotes: Quote[], context: LoanContext): OfferFacts {
  const validOffers = offers.filter((offer) => !offer.isExpired);
  const ownQuote = offerQuotes.find((quote) => quote.isOwnBank);
  const rivalQuote = offerQuotes.find((quote) => !quote.isOwnBank);
  // A rival offer is worth quoting only if it undercuts the offer of the user's own bank.
  const isRivalLower = rivalQuote !== undefined && rivalQuote.ratePct < (ownQuote?.ratePct ?? Infinity);
  return {
    hasOwnBankOffer: validOffers.some((offer) => offer.isOwnBank),
    hasRivalOffer: rivalQuote !== undefined,
    ownOfferRate: ownQuote?.ratePct,
    ...(isRivalLower && {
      rivalBank: rivalQuote.bank,
      rivalRate: rivalQuote.ratePct,
      rivalValidUntil: rivalQuote.validUntil,
    }),
    ...getFeeFigures(validOffers, context),
    ...getInsuranceFigures(validOffers),
  };
}
