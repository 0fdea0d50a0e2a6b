import { useEffect } from "react";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import type { ApiQuery } from "./api/queries";
import { queryClient } from "./cache";
import { useConnection } from "./connection";
import { privateStorage } from "./private-storage";
import { keepWithSession } from "./session";

const FLUSH_DEBOUNCE_MS = 500;
const RETRY_INTERVAL_MS = 30_000;

interface OutboxOptions<Item, Data> {
  storageKey: string;
  maxBatchSize: number;
  /** Must be idempotent, because a batch is sent again if its response is lost. */
  sendBatch: (batch: Item[]) => Promise<Data>;
  /** The query whose data the result of `sendBatch` replaces. */
  query: ApiQuery<Data>;
}

interface Outbox<Item> {
  enqueue: (item: Item) => void;
  /** Resolves once the server has every item, and rejects if a request fails. */
  flushQueue: () => Promise<void>;
  /** The items that the server has not confirmed yet, oldest first. */
  usePendingItems: () => Item[];
  /** Sends the items while the device is online. Call it once, in the signed-in layout. */
  useBackgroundFlush: () => void;
}

function useFlushTimers(items: unknown[], flushQueue: () => void): void {
  const isOnline = useConnection((connection) => connection.online);
  useEffect(() => {
    if (!isOnline || items.length === 0) return undefined;
    const debounceTimer = setTimeout(flushQueue, FLUSH_DEBOUNCE_MS);
    const retryTimer = setInterval(flushQueue, RETRY_INTERVAL_MS);
    return () => {
      clearTimeout(debounceTimer);
      clearInterval(retryTimer);
    };
  }, [items, isOnline, flushQueue]);
}

/** A queue of writes that work offline. It is kept in the user's private storage until the server has them. */
export function createOutbox<Item, Data>({
  storageKey,
  maxBatchSize,
  sendBatch,
  query,
}: OutboxOptions<Item, Data>): Outbox<Item> {
  const useQueue = create<{ items: Item[] }>()(
    persist(() => ({ items: [] as Item[] }), {
      name: storageKey,
      storage: createJSONStorage(() => privateStorage),
      skipHydration: true,
    }),
  );
  let activeFlush: Promise<void> | undefined;

  async function sendQueuedItems(): Promise<void> {
    const batch = useQueue.getState().items.slice(0, maxBatchSize);
    if (batch.length === 0) return;
    const data = await sendBatch(batch);
    // A read that started before this write would overwrite its result.
    await queryClient.cancelQueries({ queryKey: query.queryKey });

    const { items } = useQueue.getState();
    // A sign-out during the request clears the queue, and `data` must not reach the next user's cache.
    if (items[0] !== batch[0]) return;
    queryClient.setQueryData<Data>(query.queryKey, data);
    useQueue.setState({ items: items.slice(batch.length) });
    await sendQueuedItems();
  }

  /** Concurrent callers share one request. */
  function flushQueue(): Promise<void> {
    activeFlush ??= sendQueuedItems().finally(() => {
      activeFlush = undefined;
    });
    return activeFlush;
  }

  function flushInBackground(): void {
    // After a failure the items stay queued for the next attempt.
    flushQueue().catch(() => undefined);
  }

  function usePendingItems(): Item[] {
    return useQueue().items;
  }

  function useBackgroundFlush(): void {
    useFlushTimers(usePendingItems(), flushInBackground);
  }

  keepWithSession({
    restore: () => useQueue.persist.rehydrate(),
    send: flushQueue,
    forget: () => useQueue.setState({ items: [] }),
  });

  return {
    enqueue: (item) => useQueue.setState(({ items }) => ({ items: [...items, item] })),
    flushQueue,
    usePendingItems,
    useBackgroundFlush,
  };
}
