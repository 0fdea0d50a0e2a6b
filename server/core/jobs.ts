import { sql } from "drizzle-orm";
import type { Scope, Services } from "./services";

/** A side effect. It is retried until it succeeds, so it must be safe to run twice. */
export interface Job<Payload> {
  name: string;
  /** Runs one at a time per instance and apart from other jobs, so that a backlog never delays mail. */
  isCpuBound?: true;
  run: (services: Services, payload: Payload) => Promise<void>;
}

interface JobOptions {
  /** Jobs of one lane run one at a time. */
  lane?: string;
  /** A new job replaces a waiting one with the same key. */
  key?: string;
  delaySeconds?: number;
  /** By default 25, over about three days. */
  attempts?: number;
}

/** The job exists only if the scope's transaction commits. */
export async function enqueue<Payload>(
  { db }: Scope,
  job: Job<Payload>,
  payload: Payload,
  { lane, key, delaySeconds = 0, attempts }: JobOptions = {},
): Promise<void> {
  await db.execute(sql`
    select 1 from graphile_worker.add_job(
      ${job.name}::text,
      ${JSON.stringify(payload)}::json,
      queue_name => ${lane ?? null}::text,
      job_key => ${key ?? null}::text,
      max_attempts => ${attempts ?? null}::integer,
      run_at => clock_timestamp() + make_interval(secs => ${delaySeconds})
    )`);
}
