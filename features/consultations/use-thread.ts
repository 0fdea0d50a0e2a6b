import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import type { Consultation } from "@/shared/consultations";
import { getThreadQuery, type Thread } from "./thread";

const POLL_INTERVAL_MS = 2500;

/** Polls while the screen is focused. A failed first load is not polled, so that its error stays on screen. */
export function useThread(thread: Thread): UseQueryResult<Consultation> {
  const isFocused = useIsFocused();
  return useQuery({
    ...getThreadQuery(thread),
    staleTime: 0,
    refetchInterval: ({ state }) => (isFocused && state.data ? POLL_INTERVAL_MS : false),
  });
}
