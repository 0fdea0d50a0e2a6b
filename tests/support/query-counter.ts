import type { PoolClient } from "pg";
import type { Database } from "@/server/core/database";

/** Returns a getter for the number of statements that `database` has run since this call. */
export function createQueryCounter({ pool, sidePool }: Database): () => number {
  const instrumentedClients = new WeakSet<PoolClient>();
  let queryCount = 0;

  function instrumentClient(client: PoolClient): void {
    if (instrumentedClients.has(client)) return;
    instrumentedClients.add(client);
    client.query = new Proxy(client.query, {
      apply(query, thisArg, args) {
        queryCount++;
        return Reflect.apply(query, thisArg, args);
      },
    });
  }

  pool.on("acquire", instrumentClient);
  sidePool.on("acquire", instrumentClient);
  return () => queryCount;
}
