import type { Scope } from "@/server/core/services";
import { brokenRule } from "@/shared/core/refusal";
import { endAllSessions } from "./sessions";
import { findByEmail, saveUser } from "./users";

/** The role travels in the token, so the user signs in again. */
export async function grantAdviser(scope: Scope, email: string): Promise<void> {
  const user = await findByEmail(scope, email);
  if (!user)
    throw brokenRule("no_account", {
      cs: `Účet ${email} neexistuje.`,
      en: `There is no account for ${email}.`,
    });
  await saveUser(scope, user.id, { role: "adviser" });
  await endAllSessions(scope, user.id);
}
