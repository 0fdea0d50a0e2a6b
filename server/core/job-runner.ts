import { EventEmitter } from "node:events";
import { run, type Task, type WorkerEvents } from "graphile-worker";
import { openPool } from "./database";
import { silentJobLog } from "./job-log";
import { rescueOrphanedJobs } from "./job-rescue";
import type { Job } from "./jobs";
import { outlineError } from "./log";
import { sendMailJob } from "./mail";
import type { Services } from "./services";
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

function taskOf(services: Services, job: Job<never>): Task {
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

/** Returns the function that stops the jobs. */
export async function startJobs(services: Services, subjects: Subject[]): Promise<() => Promise<void>> {
  const dueWork: Job<never> = { name: DUE_WORK, run: () => runDueWork(services, subjects) };
  const jobs = [sendMailJob, dueWork, ...subjects.flatMap((subject) => subject.jobs ?? [])];
  const pgPool = openPool(services.settings.DATABASE_URL, 5, services.log);
  const events = new EventEmitter() as WorkerEvents;
  const stopRescue = rescueOrphanedJobs(pgPool, events, services.log);
  const runner = await run({
    pgPool,
    events,
    concurrency: 4,
    noHandleSignals: true,
    logger: silentJobLog,
    taskList: Object.fromEntries(jobs.map((job) => [job.name, taskOf(services, job)])),
    // The cron counts in UTC, and Prague's midnight falls on one of its full hours.
    crontab: `1 * * * * ${DUE_WORK} ?queue=${DUE_WORK}&max=5`,
  });
  await runner.addJob(DUE_WORK, {}, { queueName: DUE_WORK, jobKey: DUE_WORK, maxAttempts: 5 });
  return async () => {
    await runner.stop();
    await stopRescue();
    await pgPool.end();
  };
}
