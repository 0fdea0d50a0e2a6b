import { setTimeout as sleep } from "node:timers/promises";
import type { Pool } from "pg";

const RESCUE_INTERVAL_MS = 5000;

// The ten seconds let a new runner take its lock first.
const UNLOCK_ORPHANED_JOBS = `
  select graphile_worker.force_unlock_workers(array_agg(locked_by))
  from (select distinct locked_by from graphile_worker.jobs where locked_at < now() - interval '10 seconds') held
  where locked_by <> $1 and pg_try_advisory_xact_lock(hashtextextended(locked_by, 0))
  having count(*) > 0`;

/**
 * graphile-worker leaves a killed runner's jobs locked for four hours. So each runner holds an advisory lock on
 * its `workerPoolId`, and unlocks the jobs of any runner whose lock is gone.
 * Resolves when `signal` aborts, and rejects when the connection that holds the lock is lost.
 */
export async function rescueOrphanedJobs(
  pool: Pool,
  workerPoolId: string,
  signal: AbortSignal,
): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query("select pg_advisory_lock(hashtextextended($1, 0))", [workerPoolId]);
    for (;;) {
      await sleep(RESCUE_INTERVAL_MS, undefined, { signal });
      await client.query(UNLOCK_ORPHANED_JOBS, [workerPoolId]);
    }
  } catch (error) {
    if (!signal.aborted) throw error;
  } finally {
    client.release(true);
  }
}
