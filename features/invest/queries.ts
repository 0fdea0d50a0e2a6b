import { apiQuery } from "@/lib/api/queries";
import { queryClient } from "@/lib/cache";
import { investEndpoints, type InvestmentAccount } from "@/shared/invest";

export const accountQuery = apiQuery(investEndpoints.getAccount);
export const proposalQuery = apiQuery(investEndpoints.getProposal);

export function cacheAccount(account: InvestmentAccount): void {
  queryClient.setQueryData(accountQuery.queryKey, account);
}
