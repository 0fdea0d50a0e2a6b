import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import { usePages } from "@/hooks/use-pages";
import { apiQuery } from "@/lib/api/queries";
import { type Inbox, notificationEndpoints } from "@/shared/notifications";

export function useInbox(refetchInterval?: number): UseInfiniteQueryResult<Inbox> {
  return usePages((cursor) => apiQuery(notificationEndpoints.inbox, { query: { cursor } }), {
    refetchInterval,
  });
}
