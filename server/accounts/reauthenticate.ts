import { countAttempt } from "@/server/core/rate-limit";
import type { Scope } from "@/server/core/services";
import type { Reauthentication } from "@/shared/accounts";
import { createWrongPasswordError } from "@/shared/accounts/credentials";
import type { Language } from "@/shared/core/language";
import { sendCode, withCode } from "./codes";
import { PASSWORD_FAILURES, passwordMatches } from "./passwords";
import { findByEmail, loadUser } from "./users";

export async function sendReauthenticationCode(
  scope: Scope,
  userId: string,
  language: Language,
): Promise<void> {
  const { email } = await loadUser(scope, userId);
  await sendCode(scope, email, "reauthenticate", language);
}

async function verifyPassword(scope: Scope, email: string, password: string): Promise<void> {
  const refundAttempt = await countAttempt(scope.services, PASSWORD_FAILURES, email);
  const user = await findByEmail(scope, email);
  if (!(await passwordMatches(user?.passwordHash, password))) throw createWrongPasswordError();
  await refundAttempt();
}

/** Throws a 422 unless `code` or `password` is valid for the user. Failures count toward the sign-in limits. */
export async function reauthenticateUser(
  scope: Scope,
  userId: string,
  { password, code }: Reauthentication,
): Promise<void> {
  const { email } = await loadUser(scope, userId);
  if (code) await withCode(scope, { email, code, purpose: "reauthenticate" }, () => Promise.resolve());
  else await verifyPassword(scope, email, password ?? "");
}
