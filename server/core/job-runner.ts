import { EventEmitter } from "node:events";
import { run, type RunnerOptions, type Task, type WorkerEvents } from "graphile-worker";
import type { Pool } from "pg";
import { openPool } from "./database";
import { silentJobLog } from "./job-log";
import { rescueOrphanedJobs } from "./job-rescue";
import { enqueue, type Job } from "./jobs";
import { outlineError } from "./log";
import { sendMailJob } from "./mail";
import { scopeOf, type Services } from "./services";
import type { Subject } from "./subject";

const DUE_WORK = "due_work";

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

/** Returns the function that stops the runner. */
async function startRunner(
  services: Services,
  pgPool: Pool,
  jobs: Job<never>[],
  options: Pick<RunnerOptions, "concurrency" | "crontab" | "parsedCronItems">,
): Promise<() => Promise<void>> {
  const events = new EventEmitter() as WorkerEvents;
  const stopRescue = rescueOrphanedJobs(pgPool, events, services.log);
  const runner = await run({
    ...options,
    pgPool,
    events,
    noHandleSignals: true,
    logger: silentJobLog,
    taskList: Object.fromEntries(jobs.map((job) => [job.name, createTask(services, job)])),
  });
  return () => runner.stop().then(stopRescue);
}

/** Returns the function that stops the jobs. */
export async function startJobs(services: Services, subjects: Subject[]): Promise<() => Promise<void>> {
  const dueWork: Job<object> = { name: DUE_WORK, run: () => runDueWork(services, subjects) };
  const jobs = [sendMailJob, dueWork, ...subjects.flatMap((subject) => subject.jobs ?? [])];
  // Each runner keeps two connections open: one listens for jobs and one holds its advisory lock.
  const pgPool = openPool(services.settings.DATABASE_URL, 7, services.log);
  const stopFunctions = await Promise.all([
    startRunner(
      services,
      pgPool,
      jobs.filter((job) => !job.isCpuBound),
      {
        concurrency: 4,
        // The cron counts in UTC, and Prague's midnight falls on one of its full hours.
        crontab: `1 * * * * ${DUE_WORK} ?queue=${DUE_WORK}&max=5`,
      },
    ),
    startRunner(
      services,
      pgPool,
      jobs.filter((job) => job.isCpuBound),
      { concurrency: 1, parsedCronItems: [] },
    ),
  ]);
  await enqueue(scopeOf(services), dueWork, {}, { lane: DUE_WORK, key: DUE_WORK, attempts: 5 });
  return async () => {
    await Promise.all(stopFunctions.map((stopRunner) => stopRunner()));
    services.documentReader.close();
    await pgPool.end();
  };
}
