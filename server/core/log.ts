import { type Logger, pino } from "pino";
import type { Settings } from "./settings";

interface ErrorOutline {
  type: string;
  code?: unknown;
  constraint?: unknown;
  frames?: string[];
  cause?: ErrorOutline;
}

/** An error without its message, in which Drizzle, PostgreSQL and mail servers all quote personal data. */
export function outlineError(error: unknown): ErrorOutline {
  if (!(error instanceof Error)) return { type: typeof error };
  const { code, constraint } = error as { code?: unknown; constraint?: unknown };
  return {
    type: error.constructor.name,
    code,
    constraint,
    frames: error.stack?.replace(error.message, "").match(/(?<=^ +at ).*/gm) ?? undefined,
    cause: error.cause ? outlineError(error.cause) : undefined,
  };
}

export function createLog(settings: Settings): Logger {
  // With the default key, pino would copy the error's message into the line.
  return pino({ level: settings.LOG_LEVEL, serializers: { error: outlineError } });
}
