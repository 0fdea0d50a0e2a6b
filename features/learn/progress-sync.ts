import { useQuery } from "@tanstack/react-query";
import dayjs from "dayjs";
import { useEffect } from "react";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { useOnline } from "@/hooks/use-connection";
import { request } from "@/lib/api/request";
import { queryClient } from "@/lib/cache";
import { useConnection } from "@/lib/connection";
import { privateStorage } from "@/lib/private-storage";
import { keepWithSession } from "@/lib/session";
import { learnEndpoints, MAX_EVENT_BATCH_SIZE } from "@/shared/learn/endpoints";
import {
  applyProgressEvents,
  EMPTY_PROGRESS,
  type Progress,
  type ProgressEvent,
} from "@/shared/learn/progress";
import { progressQuery } from "./queries";

const SYNC_DEBOUNCE_MS = 500;
const SYNC_RETRY_INTERVAL_MS = 30_000;

/** Events that the server has not confirmed yet, oldest first. */
const useEventQueue = create<{ events: ProgressEvent[] }>()(
  persist(() => ({ events: [] as ProgressEvent[] }), {
    name: "learn-events",
    storage: createJSONStorage(() => privateStorage),
    skipHydration: true,
  }),
);

async function sendQueuedEvents(): Promise<void> {
  const batch = useEventQueue.getState().events.slice(0, MAX_EVENT_BATCH_SIZE);
  if (batch.length === 0) return;
  const progress = await request(learnEndpoints.recordProgress, { body: { events: batch } });
  // A read that started before this write would overwrite its result.
  await queryClient.cancelQueries({ queryKey: progressQuery.queryKey });

  const { events } = useEventQueue.getState();
  // A sign-out during the request clears the queue, and `progress` must not reach the next user's cache.
  if (events[0] !== batch[0]) return;
  queryClient.setQueryData(progressQuery.queryKey, progress);
  useEventQueue.setState({ events: events.slice(batch.length) });
  await sendQueuedEvents();
}

let activeSync: Promise<void> | undefined;

/** Resolves once the queue is empty. Concurrent callers share one request. */
export function syncProgress(): Promise<void> {
  activeSync ??= sendQueuedEvents().finally(() => {
    activeSync = undefined;
  });
  return activeSync;
}

function syncInBackground(): void {
  // After a failure the events stay queued for the next attempt.
  syncProgress().catch(() => undefined);
}

keepWithSession({
  restore: () => useEventQueue.persist.rehydrate(),
  send: syncProgress,
  forget: () => useEventQueue.setState({ events: [] }),
});

type WithoutTimestamp<Event> = Event extends ProgressEvent ? Omit<Event, "occurredAt"> : never;

export function recordEvent(event: WithoutTimestamp<ProgressEvent>): void {
  // Review dates count from the server's day, even if the device's calendar differs.
  const occurredAt = dayjs().add(useConnection.getState().daysAhead, "day").toISOString();
  useEventQueue.setState(({ events }) => ({ events: [...events, { ...event, occurredAt }] }));
}

/** The server's progress with the queued events applied. */
export function useProgress(): Progress {
  const savedProgress = useQuery(progressQuery).data ?? EMPTY_PROGRESS;
  const events = useEventQueue((queue) => queue.events);
  return applyProgressEvents(savedProgress, events);
}

/** Sends queued events while the device is online. Mount it once, in the signed-in layout. */
export function ProgressSync(): null {
  const events = useEventQueue((queue) => queue.events);
  const isOnline = useOnline();
  useEffect(() => {
    if (!isOnline || events.length === 0) return;
    const debounceTimer = setTimeout(syncInBackground, SYNC_DEBOUNCE_MS);
    const retryTimer = setInterval(syncInBackground, SYNC_RETRY_INTERVAL_MS);
    return () => {
      clearTimeout(debounceTimer);
      clearInterval(retryTimer);
    };
  }, [events, isOnline]);
  return null;
}
