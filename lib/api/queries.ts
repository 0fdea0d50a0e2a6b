import { type DataTag, type QueryKey, queryOptions } from "@tanstack/react-query";
import type { Answer, Endpoint } from "@/shared/core/endpoint";
import { type InputOf, request } from "./request";

export interface ApiQuery<Data> {
  queryKey: DataTag<QueryKey, Data, Error>;
  queryFn: () => Promise<Data>;
}

/**
 * The options for `useQuery`. Spread them to add more: `meta: { offline: false }` keeps the answer off the
 * device, and `meta: { content: true }` marks one that no change by the user can outdate.
 */
export function apiQuery<E extends Endpoint>(endpoint: E, ...input: InputOf<E>): ApiQuery<Answer<E>> {
  const queryKey: QueryKey = [endpoint.path, ...input];
  // Clients' data is never stored on an adviser's device.
  const forStaff = endpoint.access === "adviser" && {
    meta: { offline: false },
    gcTime: 60_000,
    staleTime: 0,
  };
  return queryOptions({
    queryKey,
    queryFn: () => request(endpoint, ...(input as never)),
    ...forStaff,
  }) as ApiQuery<Answer<E>>;
}
