import { setImmediate } from "node:timers/promises";

/**
 * Merges the lookups of one event loop iteration into one call of `loadValues`. Nothing is cached: that call
 * always starts after each lookup that it serves.
 */
export function batchLookups<Key, Value>(
  loadValues: (keys: Key[]) => Promise<Map<Key, Value>>,
): (key: Key) => Promise<Value | undefined> {
  const pendingKeys: Key[] = [];
  let pendingValues: Promise<Map<Key, Value>>;
  return async (key) => {
    if (pendingKeys.length === 0)
      pendingValues = setImmediate().then(() => loadValues(pendingKeys.splice(0)));
    pendingKeys.push(key);
    return (await pendingValues).get(key);
  };
}
