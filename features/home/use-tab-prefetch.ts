import { useEffect } from "react";
import { policiesQuery } from "@/features/insurance";
import { queryClient } from "@/lib/cache";

/** Caches the other tabs' data, so that they open offline even if the user has not visited them. */
export function useTabPrefetch(): void {
  useEffect(() => {
    void queryClient.prefetchQuery(policiesQuery);
  }, []);
}
