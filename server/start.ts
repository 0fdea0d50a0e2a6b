import { once } from "node:events";
import type { Server } from "node:http";
import type { RequestHandler } from "express";
import { authenticator } from "./accounts";
import { migrateDatabase } from "./core/database";
import { createApp } from "./core/http";
import { startJobs } from "./core/job-runner";
import type { Services } from "./core/services";
import { subjects } from "./subjects";

export interface RunningServer {
  http: Server;
  /** Finishes the requests and jobs under way, then lets go of the database. */
  stop: () => Promise<void>;
}

/** Migrates, then serves the API, the jobs and whatever `web` serves. */
export async function startServer(services: Services, web: RequestHandler): Promise<RunningServer> {
  await migrateDatabase(services.database);
  const routes = subjects.flatMap((subject) => subject.routes);
  const app = createApp(services, routes, authenticator(services), web);
  const http = app.listen(services.settings.PORT, services.settings.HOST);
  await once(http, "listening");
  const stopJobs = await startJobs(services, subjects);
  return {
    http,
    async stop() {
      await Promise.all([once(http.close(), "close"), stopJobs()]);
      await services.database.close();
    },
  };
}
