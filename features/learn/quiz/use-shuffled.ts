import { useState } from "react";

function shuffleIndexes(count: number, canKeepOrder: boolean): number[] {
  const indexes = Array.from({ length: count }, (_, index) => ({ index, sortKey: Math.random() }))
    .sort((left, right) => left.sortKey - right.sortKey)
    .map(({ index }) => index);
  const isOriginalOrder = indexes.every((value, index) => value === index);
  return isOriginalOrder && !canKeepOrder ? indexes.reverse() : indexes;
}

/** Returns `items` with their original `index`, in a random order that is fixed while the component is mounted. */
export function useShuffled<Item>(
  items: readonly Item[],
  { canKeepOrder = true } = {},
): (Item & { index: number })[] {
  const [order] = useState(() => shuffleIndexes(items.length, canKeepOrder));
  return items
    .map((item, index) => ({ ...item, index }))
    .sort((left, right) => order.indexOf(left.index) - order.indexOf(right.index));
}
