import type { Server } from "node:http";
import type { AddressInfo } from "node:net";
import type { RequestHandler } from "express";
import { setRole } from "@/server/accounts";
import { connectServices } from "@/server/core/connect-services";
import { createDocumentReader } from "@/server/core/documents/document-reader";
import { runDueWork } from "@/server/core/job-runner";
import { runInTransaction, type Services } from "@/server/core/services";
import { readSettings } from "@/server/core/settings";
import { importAllRateCards } from "@/server/rate-cards";
import { startServer } from "@/server/start";
import { subjects } from "@/server/subjects";
import { accountEndpoints, type SignedIn } from "@/shared/accounts";
import type { Day } from "@/shared/core/days";
import { type Actor, apiCaller, type CallApi } from "./actor";
import { MovableClock } from "./clock";
import { type Mailbox, openMailbox } from "./mailbox";
import { createDatabase } from "./postgres";
import { DEV_SETTINGS, PASSWORD } from "./settings";

/** The real server on PostgreSQL, with a mailbox and a movable clock handed in. */
export interface Stack {
  origin: string;
  http: Server;
  services: Services;
  clock: MovableClock;
  mailbox: Mailbox;
  /** Calls the API without a token. */
  call: CallApi;
  actorOf: (signedIn: SignedIn) => Actor;
  signUp: (email: string, fullName: string) => Promise<Actor>;
  confirmEmail: (actor: Actor) => Promise<void>;
  makeAdviser: (actor: Actor) => Promise<Actor>;
  loadRateCards: (directory?: string) => Promise<number>;
  /** Moves the clock and does what is due by then. */
  moveTo: (day: Day) => Promise<void>;
  stop: () => Promise<void>;
}

export interface StackOptions {
  settings: Record<string, string | undefined> & { DATABASE_URL: string };
  web?: RequestHandler;
  clock?: MovableClock;
}

export async function startStack({
  settings,
  web = (_request, _response, next) => next(),
  clock = new MovableClock(),
}: StackOptions): Promise<Stack> {
  await createDatabase(settings.DATABASE_URL);
  const mailbox = await openMailbox();
  const services = connectServices(
    readSettings({ ...DEV_SETTINGS, SMTP_URL: mailbox.url, ...settings }),
    clock,
    createDocumentReader("server/document-worker.ts", ["--import", "tsx"]),
  );
  const { http, stop } = await startServer(services, web);
  const { address, port } = http.address() as AddressInfo;
  const origin = `http://${address === "0.0.0.0" ? "127.0.0.1" : services.settings.HOST}:${port}`;
  const call = apiCaller(origin);
  const actorOf = (signedIn: SignedIn): Actor => ({
    ...signedIn,
    call: apiCaller(origin, signedIn.accessToken),
  });
  return {
    origin,
    http,
    services,
    clock,
    mailbox,
    call,
    actorOf,
    signUp: (email, fullName) =>
      call(accountEndpoints.signUp, { body: { email, fullName, password: PASSWORD } }).then(actorOf),
    async confirmEmail(actor) {
      await actor.call(accountEndpoints.requestConfirmation);
      await actor.call(accountEndpoints.confirmEmail, {
        body: { code: await mailbox.takeCode(actor.user.email) },
      });
    },
    async makeAdviser({ user: { email } }) {
      await runInTransaction(services, (scope) => setRole(scope, email, "adviser"));
      return actorOf(await call(accountEndpoints.login, { body: { email, password: PASSWORD } }));
    },
    loadRateCards: (directory = "dev/rate-cards") =>
      runInTransaction(services, (scope) => importAllRateCards(scope, directory)),
    moveTo(day) {
      clock.moveTo(day);
      return runDueWork(services, subjects);
    },
    async stop() {
      const stopped = stop();
      http.closeAllConnections();
      await stopped;
      await mailbox.close();
    },
  };
}
