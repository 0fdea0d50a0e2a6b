import type { WorkerEvents } from "graphile-worker";
import type { Pool, PoolClient } from "pg";
import type { Logger } from "pino";

const EVERY_MS = 5000;

// The ten seconds let a new or reconnected worker take its lock first.
const FREE_ORPHANS = `
  select graphile_worker.force_unlock_workers(array_agg(locked_by))
  from (select distinct locked_by from graphile_worker.jobs where locked_at < now() - interval '10 seconds') held
  where locked_by <> $1 and pg_try_advisory_xact_lock(hashtextextended(locked_by, 0))
  having count(*) > 0`;

/**
 * graphile-worker leaves a killed worker's jobs locked for four hours. So each worker holds an advisory
 * lock while it lives, and frees the jobs of any whose lock is gone. Returns the function that stops this.
 */
export function rescueOrphanedJobs(pool: Pool, events: WorkerEvents, log: Logger): () => Promise<void> {
  let holder: PoolClient | undefined;
  let timer: NodeJS.Timeout | undefined;
  let round = Promise.resolve();

  function letGo(): void {
    holder?.release(true);
    holder = undefined;
  }

  async function rescue(workerId: string): Promise<void> {
    try {
      if (holder) return void (await holder.query(FREE_ORPHANS, [workerId]));
      holder = await pool.connect();
      await holder.query("select pg_advisory_lock(hashtextextended($1, 0))", [workerId]);
    } catch (error) {
      log.warn({ error }, "could not look for orphaned jobs");
      letGo();
    }
  }

  events.once("pool:create", ({ workerPool }) => {
    const next = (): void => void (round = round.then(() => rescue(workerPool.id)));
    next();
    timer = setInterval(next, EVERY_MS);
  });

  return async () => {
    clearInterval(timer);
    await round;
    letGo();
  };
}
