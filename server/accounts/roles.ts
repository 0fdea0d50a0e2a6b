import type { Scope } from "@/server/core/services";
import type { Role } from "@/shared/core/endpoint";
import { brokenRule } from "@/shared/core/refusal";
import { endAllSessions } from "./sessions";
import { findByEmail, saveUser } from "./users";

/** Ends the user's sessions, because access tokens carry the role. Returns the user's id. */
export async function setRole(scope: Scope, email: string, role: Role): Promise<string> {
  const user = await findByEmail(scope, email);
  if (!user)
    throw brokenRule("no_account", {
      cs: `Účet ${email} neexistuje.`,
      en: `There is no account for ${email}.`,
    });
  await saveUser(scope, user.id, { role });
  await endAllSessions(scope, user.id);
  return user.id;
}
