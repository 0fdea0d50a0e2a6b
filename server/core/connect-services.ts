import { createTransport } from "nodemailer";
import { connectDatabase } from "./database";
import { createLog } from "./log";
import type { Clock, Services } from "./services";
import type { Settings } from "./settings";

export const systemClock: Clock = { now: () => new Date() };

export function connectServices(settings: Settings, clock: Clock): Services {
  const log = createLog(settings);
  return {
    settings,
    clock,
    log,
    database: connectDatabase(settings.DATABASE_URL, log),
    mailer: createTransport(settings.SMTP_URL, { from: settings.MAIL_FROM }),
  };
}
