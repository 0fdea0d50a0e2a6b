import { EventEmitter, once } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";
import { run, type RunnerOptions, type Task, type TaskList, type WorkerEvents } from "graphile-worker";
import type { Pool } from "pg";
import { openPool } from "./database";
import { silentJobLog } from "./job-log";
import { rescueOrphanedJobs } from "./job-rescue";
import { enqueue, type Job } from "./jobs";
import { outlineError } from "./log";
import { sendMailJob } from "./mail";
import { scopeOf, type Services } from "./services";
import type { Subject } from "./subject";

type JobRunnerOptions = RunnerOptions & { pgPool: Pool };

const DUE_WORK = "due_work";
const RESTART_DELAY_MS = 2000;
/** Without batching, a failure to store a job's result is an unhandled rejection, which ends the process. */
const PRESET = { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } };

/** One subject's failure does not hold up the others. */
export async function runDueWork(services: Services, subjects: Subject[]): Promise<void> {
  const failures: unknown[] = [];
  for (const work of subjects.flatMap((subject) => subject.dueWork ?? [])) {
    await work(services).catch((error: unknown) => failures.push(error));
  }
  if (failures.length > 0) throw failures[0];
}

function createTask(services: Services, job: Job<never>): Task {
  return async (payload) => {
    try {
      await job.run(services, payload as never);
    } catch (error) {
      services.log.error({ error, job: job.name }, "job failed");
      // The message is stored with the job, so it must hold no personal data either.
      throw new Error(outlineError(error).type);
    }
  };
}

function createTaskList(services: Services, jobs: Job<never>[]): TaskList {
  return Object.fromEntries(jobs.map((job) => [job.name, createTask(services, job)]));
}

/** Runs one graphile-worker runner until it exits, it loses its advisory lock, or `shutdown` resolves. */
async function runJobs(options: JobRunnerOptions, shutdown: Promise<unknown>): Promise<void> {
  const events = new EventEmitter() as WorkerEvents;
  const poolCreated = once(events, "pool:create");
  const runner = await run({
    ...options,
    events,
    noHandleSignals: true,
    logger: silentJobLog,
    preset: PRESET,
  });
  const [{ workerPool }] = await poolCreated;
  const rescueController = new AbortController();
  const rescue = rescueOrphanedJobs(options.pgPool, workerPool.id, rescueController.signal);
  try {
    await Promise.race([runner.promise, rescue, shutdown]);
  } finally {
    // `stop` rejects if the runner has already stopped itself.
    await Promise.allSettled([runner.stop(), runner.promise]);
    rescueController.abort();
  }
}

/**
 * A database outage can leave jobs locked by a runner that no longer runs them. So the runner is replaced by
 * one with a new id, and its jobs are rescued like those of a killed process.
 */
async function superviseRunner(
  { log }: Services,
  options: JobRunnerOptions,
  signal: AbortSignal,
): Promise<void> {
  const shutdown = once(signal, "abort");
  while (!signal.aborted) {
    await runJobs(options, shutdown).catch((error: unknown) => log.warn({ error }, "job runner failed"));
    if (!signal.aborted) await sleep(RESTART_DELAY_MS);
  }
}

/** Returns the function that stops the jobs. */
export async function startJobs(services: Services, subjects: Subject[]): Promise<() => Promise<void>> {
  const dueWork: Job<object> = { name: DUE_WORK, run: () => runDueWork(services, subjects) };
  const jobs = [sendMailJob, dueWork, ...subjects.flatMap((subject) => subject.jobs ?? [])];
  await enqueue(scopeOf(services), dueWork, {}, { lane: DUE_WORK, key: DUE_WORK, attempts: 5 });

  // Each runner keeps two connections open: one listens for jobs and one holds its advisory lock.
  const pgPool = openPool(services.settings.DATABASE_URL, 7, services.log);
  const runnerOptions: JobRunnerOptions[] = [
    {
      pgPool,
      taskList: createTaskList(
        services,
        jobs.filter((job) => !job.isCpuBound),
      ),
      concurrency: 4,
      // The cron counts in UTC, and Prague's midnight falls on one of its full hours.
      crontab: `1 * * * * ${DUE_WORK} ?queue=${DUE_WORK}&max=5`,
    },
    {
      pgPool,
      taskList: createTaskList(
        services,
        jobs.filter((job) => job.isCpuBound),
      ),
      concurrency: 1,
      parsedCronItems: [],
    },
  ];
  const controller = new AbortController();
  const supervisors = runnerOptions.map((options) => superviseRunner(services, options, controller.signal));
  return async () => {
    controller.abort();
    await Promise.all(supervisors);
    await pgPool.end();
  };
}
