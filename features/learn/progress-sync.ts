import { useQuery } from "@tanstack/react-query";
import dayjs from "dayjs";
import { request } from "@/lib/api/request";
import { useConnection } from "@/lib/connection";
import { createOutbox } from "@/lib/outbox";
import { learnEndpoints, MAX_EVENT_BATCH_SIZE } from "@/shared/learn/endpoints";
import {
  applyProgressEvents,
  EMPTY_PROGRESS,
  type Progress,
  type ProgressEvent,
} from "@/shared/learn/progress";
import { progressQuery } from "./queries";

const { enqueue, flushQueue, usePendingItems, useBackgroundFlush } = createOutbox({
  storageKey: "learn-events",
  maxBatchSize: MAX_EVENT_BATCH_SIZE,
  sendBatch: (events: ProgressEvent[]) => request(learnEndpoints.recordProgress, { body: { events } }),
  query: progressQuery,
});

export const syncProgress = flushQueue;

type WithoutTimestamp<Event> = Event extends ProgressEvent ? Omit<Event, "occurredAt"> : never;

export function recordEvent(event: WithoutTimestamp<ProgressEvent>): void {
  // Review dates count from the server's day, even if the device's calendar differs.
  const occurredAt = dayjs().add(useConnection.getState().daysAhead, "day").toISOString();
  enqueue({ ...event, occurredAt });
}

/** The server's progress with the pending events applied. */
export function useProgress(): Progress {
  const savedProgress = useQuery(progressQuery).data ?? EMPTY_PROGRESS;
  return applyProgressEvents(savedProgress, usePendingItems());
}

/** Sends pending events while the device is online. Mount it once, in the signed-in layout. */
export function ProgressSync(): null {
  useBackgroundFlush();
  return null;
}
