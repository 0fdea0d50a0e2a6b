import * as z from "zod";
import { bankAccountSchema } from "@/shared/core/bank-account";

const commaList = z
  .string()
  .default("")
  .transform((text) => text.split(/[\s,]+/).filter(Boolean));

const czechIban = z
  .string()
  .refine((value) => bankAccountSchema.safeParse(value).success, "is not a valid Czech IBAN")
  .pipe(bankAccountSchema);

const environment = z.object({
  DATABASE_URL: z.string(),
  AUTH_SECRET: z.string().min(32, "needs 32 characters or more"),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string(),
  ARCHIVE_EMAIL: z.string().optional(),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  HOST: z.string().default("127.0.0.1"),
  /** "api" runs no jobs, and "jobs" serves only the probes. */
  PROCESS_TYPE: z.enum(["all", "api", "jobs"]).default("all"),
  TRUSTED_PROXIES: commaList,
  ALLOWED_ORIGINS: commaList,
  /** Per client address and instance. */
  REQUESTS_PER_MINUTE: z.coerce.number().int().positive().default(30_000),
  SIGN_INS_PER_MINUTE: z.coerce.number().int().positive().default(30),
  LOG_LEVEL: z.enum(["debug", "info", "warn", "error", "silent"]).default("info"),
  BROKER_NAME: z.string().default("Opora"),
  BROKER_ADDRESS: z.string().optional(),
  BROKER_COMPANY_ID: z.string().optional(),
  BROKER_EMAIL: z.email().optional(),
  BROKER_PHONE: z.string().optional(),
  /** Receives deposits and pays payouts. Without it no investment account is opened and nothing is paid. */
  BANK_ACCOUNT_IBAN: czechIban.optional(),
  /** Identifies the custodian's transfers in bank statements. */
  CUSTODIAN_IBAN: czechIban.optional(),
});

export type Settings = z.infer<typeof environment> & { ARCHIVE_EMAIL: string };

export class SettingsError extends Error {}

export function readSettings(variables: Record<string, string | undefined>): Settings {
  const given = Object.fromEntries(Object.entries(variables).filter(([, value]) => value));
  const { data, error } = environment.safeParse(given, { reportInput: true });
  if (data) return { ...data, ARCHIVE_EMAIL: data.ARCHIVE_EMAIL ?? data.MAIL_FROM };
  const faults = error.issues.map(
    ({ path, input, message }) => `${path.join()}: ${input ? message : "is not set"}`,
  );
  throw new SettingsError(faults.join("\n"));
}
