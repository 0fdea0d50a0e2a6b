import { setImmediate } from "node:timers/promises";
import { type Column, type SQL, sql } from "drizzle-orm";
import { type Db, prepared } from "./database";

/** A burst then spreads over several connections, so PostgreSQL and the API work in parallel. */
const MAX_BATCH_SIZE = 10;

/**
 * Merges the lookups of one event loop iteration into few calls of `loadValues`. Nothing is cached: a call always
 * starts after each lookup that it serves.
 */
export function batchLookups<Key, Value>(
  loadValues: (keys: Key[]) => Promise<Map<Key, Value>>,
): (key: Key) => Promise<Value | undefined> {
  let openBatch: { keys: Key[]; values: Promise<Map<Key, Value>> } | undefined;
  return async (key) => {
    if (!openBatch || openBatch.keys.length === MAX_BATCH_SIZE) {
      const keys: Key[] = [];
      const values = setImmediate().then(() => {
        openBatch = undefined;
        return loadValues(keys);
      });
      openBatch = { keys, values };
    }
    openBatch.keys.push(key);
    return (await openBatch.values).get(key);
  };
}

interface UserQuery<Row> {
  execute: (placeholders: { ids: unknown[] }) => Promise<Row[]>;
}

/** Matches the uuids in the placeholder `ids`. Without the subquery, PostgreSQL replans for each short array. */
export function isInBatch(column: Column): SQL {
  return sql`${column} = any((select ${sql.placeholder("ids")}::uuid[])::uuid[])`;
}

/**
 * Returns a loader of one user's rows, for a query that filters with `isInBatch`. Concurrent requests share a
 * round trip, which is a large part of a read's CPU time. A transaction shares none with other requests.
 */
export function batchByUser<Row extends { userId: string | null }>(
  buildQuery: (db: Db) => UserQuery<Row>,
): (db: Db, userId: string) => Promise<Row[]> {
  const getLoader = prepared((db) => {
    const query = buildQuery(db);
    return batchLookups<string | null, Row[]>(async (userIds) => {
      const rowsByUser = new Map<string | null, Row[]>(userIds.map((userId) => [userId, []]));
      for (const row of await query.execute({ ids: userIds })) rowsByUser.get(row.userId)?.push(row);
      return rowsByUser;
    });
  });
  return async (db, userId) => (await getLoader(db)(userId)) ?? [];
}
