import { type ApiQuery, apiQuery } from "@/lib/api/queries";
import { queryClient } from "@/lib/cache";
import { wholeList } from "@/shared/core/endpoint";
import { insuranceEndpoints, type Policy, type Quote } from "@/shared/insurance";
import type { OfferDetail } from "@/shared/insurance/offer";

export const plansQuery = apiQuery(insuranceEndpoints.listPlans);

/** Policy detail also reads this list, so every policy is available offline once the list has loaded. */
export const policiesQuery = apiQuery(insuranceEndpoints.listPolicies);

export function getQuoteQuery(id: string): ApiQuery<Quote> {
  return apiQuery(insuranceEndpoints.getQuote, { params: { id } });
}

export function getOfferQuery(id: string): ApiQuery<OfferDetail> {
  return apiQuery(insuranceEndpoints.getOffer, { params: { id } });
}

export function cacheQuote(quote: Quote): void {
  queryClient.setQueryData(getQuoteQuery(quote.id).queryKey, quote);
}

export function cacheNewPolicy(policy: Policy): void {
  queryClient.setQueryData(
    policiesQuery.queryKey,
    (list) => list && wholeList([policy, ...list.items.filter(({ id }) => id !== policy.id)]),
  );
}
