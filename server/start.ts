import { once } from "node:events";
import type { Server } from "node:http";
import type { RequestHandler } from "express";
import { createAuthenticator } from "./accounts";
import { migrateDatabase } from "./core/database";
import { createApiRouter, createApp } from "./core/http";
import { startJobs } from "./core/job-runner";
import type { Services } from "./core/services";
import { subjects } from "./subjects";

interface RunningServer {
  http: Server;
  /** Finishes the running requests and jobs, then closes the database connections. */
  stop: () => Promise<void>;
}

/** `close` alone waits indefinitely for a keep-alive connection that keeps sending requests. */
async function closeHttpServer(http: Server): Promise<void> {
  http.prependListener("request", (_request, response) => response.setHeader("connection", "close"));
  await once(http.close(), "close");
}

/** Migrates the database, then runs the API with `web`, the jobs, or both, as `PROCESS_TYPE` selects. */
export async function startServer(services: Services, web: RequestHandler): Promise<RunningServer> {
  const { PROCESS_TYPE, PORT, HOST } = services.settings;
  await migrateDatabase(services.database);
  const routes = subjects.flatMap((subject) => subject.routes);
  const api = createApiRouter(services, routes, createAuthenticator(services));
  const http = createApp(services, PROCESS_TYPE === "jobs" ? undefined : { api, web }).listen(PORT, HOST);
  await once(http, "listening");
  const stopJobs = PROCESS_TYPE === "api" ? undefined : await startJobs(services, subjects);
  return {
    http,
    async stop() {
      await Promise.all([closeHttpServer(http), stopJobs?.()]);
      services.documentReader.close();
      await services.database.close();
    },
  };
}
