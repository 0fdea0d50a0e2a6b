import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { QueryClient } from "@tanstack/react-query";
import { persistQueryClient } from "@tanstack/react-query-persist-client";
import Constants from "expo-constants";
import { privateStorage } from "./private-storage";

// A failure is shown at once with Retry, and not after silent retries.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { retry: false, staleTime: 10_000, gcTime: Infinity },
    mutations: { networkMode: "always", gcTime: 0 },
  },
});

let stopSaving: (() => void) | undefined;

export async function restoreCache(): Promise<void> {
  const [stop, restored] = persistQueryClient({
    queryClient,
    persister: createAsyncStoragePersister({ storage: privateStorage, key: "cache", throttleTime: 500 }),
    maxAge: Infinity,
    // A new release may expect other shapes.
    buster: Constants.expoConfig?.version,
    // A query whose last reload failed still has data worth keeping.
    dehydrateOptions: {
      shouldDehydrateQuery: ({ state, meta }) => state.data !== undefined && meta?.offline !== false,
    },
  });
  stopSaving = stop;
  await restored;
  await queryClient.invalidateQueries({ refetchType: "none" });
}

export function forgetCache(): void {
  stopSaving?.();
  queryClient.clear();
}

/** Any change can move the score, the cashback and the lists at once, so whatever is on screen loads again. */
export function refreshQueries(): Promise<void> {
  return queryClient.invalidateQueries({ predicate: ({ meta }) => !meta?.content });
}

export function refreshStale(): void {
  void queryClient.refetchQueries({ type: "active", stale: true }, { cancelRefetch: false });
}
