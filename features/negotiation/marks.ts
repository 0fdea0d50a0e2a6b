import { useQuery } from "@tanstack/react-query";
import { request } from "@/lib/api/request";
import { lightTap } from "@/lib/device/haptics";
import { createOutbox } from "@/lib/outbox";
import { negotiationEndpoints } from "@/shared/negotiation";
import {
  applyMarkChanges,
  type Mark,
  type MarkChange,
  MAX_MARK_BATCH_SIZE,
} from "@/shared/negotiation/marks";
import { marksQuery } from "./queries";

const { enqueue, usePendingItems, useBackgroundFlush } = createOutbox({
  storageKey: "negotiation-marks",
  maxBatchSize: MAX_MARK_BATCH_SIZE,
  sendBatch: (changes: MarkChange[]) => request(negotiationEndpoints.changeMarks, { body: { changes } }),
  query: marksQuery,
});

interface MarkSet {
  markedIds: ReadonlySet<string>;
  toggleMark: (itemId: string) => void;
}

/** The marks of one `kind`. A toggle takes effect at once, offline too. */
export function useMarks(kind: Mark["kind"]): MarkSet {
  const storedMarks = useQuery(marksQuery).data?.items ?? [];
  const marks = applyMarkChanges(storedMarks, usePendingItems());
  const markedIds = new Set(marks.filter((mark) => mark.kind === kind).map((mark) => mark.itemId));

  function toggleMark(itemId: string): void {
    lightTap();
    enqueue({ kind, itemId, isSet: !markedIds.has(itemId) });
  }
  return { markedIds, toggleMark };
}

/** Sends queued mark changes. Mount it once, in the signed-in layout. */
export function MarkSync(): null {
  useBackgroundFlush();
  return null;
}
