import type { Transporter } from "nodemailer";
import type { Logger } from "pino";
import { type Day, pragueDay } from "@/shared/core/days";
import type { Database, Db } from "./database";
import type { DocumentReader } from "./documents/types";
import type { Settings } from "./settings";

/** Rules business dates. Sessions, codes and retries use real time. */
export interface Clock {
  now: () => Date;
}

/** What an entry point hands in. */
export interface Services {
  settings: Settings;
  database: Database;
  mailer: Transporter;
  clock: Clock;
  documentReader: DocumentReader;
  log: Logger;
}

/** What one action works with: one moment, and for a change one transaction. */
export interface Scope {
  services: Services;
  db: Db;
  now: Date;
  today: Day;
}

export function scopeOf(services: Services, db: Db = services.database.db): Scope {
  const now = services.clock.now();
  return { services, db, now, today: pragueDay(now) };
}

export function runInTransaction<Result>(
  services: Services,
  act: (scope: Scope) => Promise<Result>,
): Promise<Result> {
  return services.database.runTransaction((transaction) => act(scopeOf(services, transaction)));
}
