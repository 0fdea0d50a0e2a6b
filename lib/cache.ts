import { type Query, QueryClient } from "@tanstack/react-query";
import { experimental_createQueryPersister as createQueryPersister } from "@tanstack/react-query-persist-client";
import Constants from "expo-constants";
import { privateStorage } from "./private-storage";

const MAX_AGE_MS = 180 * 24 * 60 * 60 * 1000;
const STORAGE_PREFIX = "query";

// A failure is shown at once with Retry, and not after silent retries.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { retry: false, staleTime: 10_000, gcTime: Infinity },
    mutations: { networkMode: "always", gcTime: 0 },
  },
});

// One storage entry per query: Android cannot read an entry over 2 MB, and an update encrypts only its own data.
const persister = createQueryPersister({
  storage: privateStorage,
  prefix: STORAGE_PREFIX,
  maxAge: MAX_AGE_MS,
  // A new release may expect other response shapes.
  buster: Constants.expoConfig?.version,
});
const persistedData = new WeakMap<Query, unknown>();
let unsubscribe: (() => void) | undefined;

async function persistQuery(query: Query): Promise<void> {
  // Structural sharing keeps the reference when a refetch returns equal data.
  if (query.meta?.offline === false || persistedData.get(query) === query.state.data) return;
  persistedData.set(query, query.state.data);
  await persister.persistQuery(query);
}

export async function restoreCache(): Promise<void> {
  await persister.restoreQueries(queryClient);
  await queryClient.invalidateQueries({ refetchType: "none" });
  unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    if (event.type === "updated" && event.action.type === "success") void persistQuery(event.query);
    if (event.type === "removed")
      void privateStorage.removeItem(`${STORAGE_PREFIX}-${event.query.queryHash}`);
  });
}

export function clearCache(): void {
  unsubscribe?.();
  queryClient.clear();
}

/** Any change can move the score, the cashback and the lists at once, so whatever is on screen loads again. */
export function refreshQueries(): Promise<void> {
  return queryClient.invalidateQueries({ predicate: ({ meta }) => !meta?.content });
}

export function refreshStale(): void {
  void queryClient.refetchQueries({ type: "active", stale: true }, { cancelRefetch: false });
}
