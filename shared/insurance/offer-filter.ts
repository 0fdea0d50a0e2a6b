import type { LimitKey } from "./cover";
import { calculateNetPremium, type Offer } from "./offer";

export const MAX_COMPARED_OFFERS = 3;

export interface OfferFilter {
  fitsOnly: boolean;
  requiredCovers: LimitKey[];
  /** Empty means all providers. */
  providers: string[];
}

export const EMPTY_FILTER: OfferFilter = { fitsOnly: false, requiredCovers: [], providers: [] };

export function filterOffers(offers: Offer[], { fitsOnly, requiredCovers, providers }: OfferFilter): Offer[] {
  return offers.filter(
    ({ fits, limits, provider }) =>
      (fits || !fitsOnly) &&
      requiredCovers.every((key) => limits[key]) &&
      (providers.length === 0 || providers.includes(provider)),
  );
}

export function sortByNetPremium(offers: Offer[]): Offer[] {
  return [...offers].sort((left, right) => calculateNetPremium(left) - calculateNetPremium(right));
}
