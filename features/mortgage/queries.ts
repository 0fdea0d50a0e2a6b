import { type ApiQuery, apiQuery } from "@/lib/api/queries";
import { queryClient } from "@/lib/cache";
import { type MortgageCase, mortgageEndpoints } from "@/shared/mortgage";

export const mortgageCasesQuery = apiQuery(mortgageEndpoints.list);
export const mortgageCardsQuery = apiQuery(mortgageEndpoints.cards);

export function getCaseQuery(id: string): ApiQuery<MortgageCase> {
  return apiQuery(mortgageEndpoints.get, { params: { id } });
}

/** Caches a write's response, so the next screen opens with current data. Returns `mortgageCase`. */
export function cacheCase(mortgageCase: MortgageCase): MortgageCase {
  queryClient.setQueryData(getCaseQuery(mortgageCase.id).queryKey, mortgageCase);
  return mortgageCase;
}
