import { drizzle, type NodePgQueryResultHKT } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import type { PgDatabase } from "drizzle-orm/pg-core";
import { runMigrations } from "graphile-worker";
import { Pool, type PoolClient } from "pg";
import type { Logger } from "pino";
import { silentJobLog } from "./job-log";

/** The pool or an open transaction. */
export type Db = PgDatabase<NodePgQueryResultHKT>;

export interface Database {
  db: Db;
  pool: Pool;
  /** For counters that must outlive a rollback. Sharing the main pool could deadlock it. */
  sidePool: Pool;
  /** Use this instead of `db.transaction`, which leaks its connection when BEGIN fails. */
  runTransaction: <Result>(callback: (db: Db) => Promise<Result>) => Promise<Result>;
  close: () => Promise<void>;
}

const DRIZZLE_CONFIG = { casing: "snake_case" } as const;

export function openPool(url: string, size: number, log: Logger): Pool {
  const pool = new Pool({ connectionString: url, max: size, connectionTimeoutMillis: 10_000 });
  // A lost connection must not end the process: the pool opens a new one.
  const warn = (error: Error): void => log.warn({ error }, "database connection lost");
  return pool.on("error", warn).on("connect", (client) => client.on("error", warn));
}

export function connectDatabase(url: string, log: Logger): Database {
  const [pool, sidePool] = [openPool(url, 10, log), openPool(url, 2, log)];
  // A Drizzle instance caches column names, so each connection keeps its own.
  const connectionDbs = new WeakMap<PoolClient, Db>();
  return {
    db: drizzle(pool, DRIZZLE_CONFIG),
    pool,
    sidePool,
    async runTransaction(callback) {
      const client = await pool.connect();
      const db = connectionDbs.get(client) ?? drizzle(client, DRIZZLE_CONFIG);
      connectionDbs.set(client, db);
      return db.transaction(callback).finally(() => client.release());
    },
    close: async () => void (await Promise.all([pool.end(), sidePool.end()])),
  };
}

export async function migrateDatabase({ pool }: Database): Promise<void> {
  const client = await pool.connect();
  try {
    // Instances that start together take turns. The lock ends with the connection.
    await client.query("select pg_advisory_lock(hashtext('migrations'))");
    await runMigrations({ pgPool: pool, logger: silentJobLog });
    await migrate(drizzle(client), { migrationsFolder: "drizzle/migrations" });
  } finally {
    client.release(true);
  }
}

/** Builds a hot query once, since building costs more than running it. */
export function prepared<Query>(build: (db: Db) => Query): (db: Db) => Query {
  const built = new WeakMap<Db, Query>();
  return (db) => {
    const query = built.get(db) ?? build(db);
    built.set(db, query);
    return query;
  };
}

export function isDuplicate(error: unknown): boolean {
  return error instanceof Error && (error.cause as { code?: string } | undefined)?.code === "23505";
}
