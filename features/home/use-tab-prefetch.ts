import { useEffect } from "react";
import { apiQuery } from "@/lib/api/queries";
import { queryClient } from "@/lib/cache";
import { contractEndpoints, retrievalEndpoints } from "@/shared/contracts";
import { goalEndpoints } from "@/shared/goals";
import { insuranceEndpoints } from "@/shared/insurance";
import { investEndpoints } from "@/shared/invest";
import { learnEndpoints } from "@/shared/learn";

const TAB_ENDPOINTS = [
  insuranceEndpoints.listPlans,
  insuranceEndpoints.listPolicies,
  contractEndpoints.list,
  retrievalEndpoints.list,
  investEndpoints.getAccount,
  investEndpoints.getProposal,
  learnEndpoints.listLessons,
  learnEndpoints.getProgress,
  goalEndpoints.list,
];

/** Caches the other tabs' data, so that they open offline even if the user has not visited them. */
export function useTabPrefetch(isEnabled: boolean): void {
  useEffect(() => {
    if (!isEnabled) return;
    for (const endpoint of TAB_ENDPOINTS) void queryClient.prefetchQuery(apiQuery(endpoint));
  }, [isEnabled]);
}
