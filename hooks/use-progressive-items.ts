import { useDeferredValue } from "react";

/** Returns `initialCount` items for the first frame, then all of `items` in an interruptible render. */
export function useProgressiveItems<Item>(items: Item[], initialCount: number): Item[] {
  const renderedCount = useDeferredValue(Infinity, initialCount);
  return items.slice(0, renderedCount);
}
