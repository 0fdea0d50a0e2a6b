import { isDuplicate } from "@/server/core/database";
import { type Mail, type MailOptions, queueMail } from "@/server/core/mail";
import type { Scope } from "@/server/core/services";
import type { User } from "@/shared/accounts";
import { emailTaken } from "@/shared/accounts/credentials";
import type { Language } from "@/shared/core/language";
import { conflict } from "@/shared/core/refusal";
import { sendCode, withCode } from "./codes";
import { reauthenticateUser } from "./reauthenticate";
import { loadUser, lockUser, presentUser, saveUser } from "./users";

/** Locked, so that one address cannot be confirmed while another takes its place. */
async function unconfirmedAddress(scope: Scope, userId: string): Promise<string> {
  await lockUser(scope, userId);
  const { email, emailConfirmed } = await loadUser(scope, userId);
  if (!emailConfirmed) return email;
  throw conflict("email_confirmed", {
    cs: "Váš e-mail už je potvrzený.",
    en: "Your e-mail is already confirmed.",
  });
}

/** Requires `password`, because a code sent to the new address can replace the password afterwards. */
export async function correctEmail(
  scope: Scope,
  userId: string,
  email: string,
  password: string,
): Promise<User> {
  await unconfirmedAddress(scope, userId);
  await reauthenticateUser(scope, userId, { password, code: null });
  return saveUser(scope, userId, { email }).then(presentUser, (error: unknown) => {
    throw isDuplicate(error) ? emailTaken() : error;
  });
}

export async function requestConfirmation(scope: Scope, userId: string, language: Language): Promise<void> {
  await sendCode(scope, await unconfirmedAddress(scope, userId), "confirmEmail", language);
}

export async function confirmEmail(scope: Scope, userId: string, code: string): Promise<User> {
  const email = await unconfirmedAddress(scope, userId);
  return withCode(scope, { email, code, purpose: "confirmEmail" }, async () =>
    presentUser(await saveUser(scope, userId, { emailConfirmedAt: scope.now })),
  );
}

/** Writes to a user in their language. An unconfirmed address may be a stranger's, so it gets nothing. */
export async function mailUser(
  scope: Scope,
  userId: string,
  write: (language: Language, user: User) => Omit<Mail, "to">,
  options: Pick<MailOptions, "thread"> = {},
): Promise<void> {
  const user = await loadUser(scope, userId);
  if (user.emailConfirmed)
    await queueMail(scope, { ...write(user.language, user), to: user.email }, { ...options, userId });
}
