import { randomUUID } from "node:crypto";
import { MovableClock } from "@/dev/clock";
import { databaseUrl, dropDatabase } from "@/dev/postgres";
import { type StackOptions, startStack } from "@/dev/stack";
import { healthEndpoints } from "@/shared/health";
import { PROFILE } from "./profile";

/** A Thursday. Every test server starts on its morning, so that no test depends on when it runs. */
export const FIRST_DAY = "2027-01-07";

export const newEmail = () => `${randomUUID().slice(0, 8)}@opora.example`;

/** The real server on a database of its own, which `stop` drops. */
export async function startTestServer({
  web,
  settings,
}: { web?: StackOptions["web"]; settings?: Record<string, string> } = {}) {
  const DATABASE_URL = databaseUrl(`opora_test_${randomUUID().slice(0, 8)}`);
  const clock = Object.assign(new MovableClock(), {
    offsetMs: Date.parse(`${FIRST_DAY}T09:00Z`) - Date.now(),
  });
  const stack = await startStack({ web, clock, settings: { DATABASE_URL, ...settings } });
  return {
    ...stack,
    /** A new onboarded client, whose address is not confirmed. */
    async client(answers = {}, fullName = "Jana Nováková") {
      const actor = await stack.signUp(newEmail(), fullName);
      await actor.call(healthEndpoints.saveProfile, { body: { ...PROFILE, ...answers } });
      return actor;
    },
    adviser: (fullName = "Pavel Horák") => stack.signUp(newEmail(), fullName).then(stack.makeAdviser),
    sql: async (text: string, values?: unknown[]) =>
      (await stack.services.database.pool.query(text, values)).rows,
    stop: () => stack.stop().then(() => dropDatabase(DATABASE_URL)),
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
