import type { Actor } from "@/dev/actor";
import type { Stack } from "@/dev/stack";
import { accountEndpoints } from "@/shared/accounts";
import { addDays, addYears } from "@/shared/core/days";

export const LOGINS = { client: "tereza@opora.example", adviser: "poradce@opora.example" };

/** The sample users. `tereza` is the test client; `martin` and `lucie` create items in the adviser queue. */
export interface SeedContext {
  stack: Stack;
  tereza: Actor;
  martin: Actor;
  lucie: Actor;
  adviser: Actor;
}

/** API calls that run with the clock set `daysAgo` days before today. */
export interface SeedStep {
  daysAgo: number;
  run: (context: SeedContext) => Promise<unknown>;
}

export async function createSeedContext(stack: Stack): Promise<SeedContext> {
  async function createUser(
    email: string,
    fullName: string,
    age: number,
    phone: string,
    [street, city, postcode]: [string, string, string],
  ): Promise<Actor> {
    const actor = await stack.signUp(email, fullName);
    await stack.confirmEmail(actor);
    const birthDate = addDays(addYears(new Date().toISOString().slice(0, 10), -age), -300);
    const body = { birthDate, phone, address: { street, city, postcode }, language: "cs" as const };
    return { ...actor, user: await actor.call(accountEndpoints.updateMe, { body }) };
  }

  const [tereza, martin, lucie, adviser] = await Promise.all([
    createUser(LOGINS.client, "Tereza Veselá", 34, "601 000 101", ["Lipová 14", "Brno", "602 00"]),
    createUser("martin@opora.example", "Martin Dvořák", 46, "601 000 102", [
      "Na Výsluní 8",
      "Říčany",
      "251 01",
    ]),
    createUser("lucie@opora.example", "Lucie Černá", 28, "601 000 103", ["Sadová 31", "Olomouc", "779 00"]),
    createUser(LOGINS.adviser, "Pavel Horák", 41, "601 000 104", ["Klenbová 12", "Brno", "602 00"]).then(
      stack.makeAdviser,
    ),
  ]);
  return { stack, tereza, martin, lucie, adviser };
}
