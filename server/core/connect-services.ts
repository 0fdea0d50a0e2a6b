import { createTransport } from "nodemailer";
import { connectDatabase } from "./database";
import type { DocumentReader } from "./documents/types";
import { createLog } from "./log";
import type { Clock, Services } from "./services";
import type { Settings } from "./settings";

export const systemClock: Clock = { now: () => new Date() };

export function connectServices(settings: Settings, clock: Clock, documentReader: DocumentReader): Services {
  const log = createLog(settings);
  return {
    settings,
    clock,
    documentReader,
    log,
    database: connectDatabase(settings.DATABASE_URL, log),
    mailer: createTransport(settings.SMTP_URL, { from: settings.MAIL_FROM }),
  };
}
