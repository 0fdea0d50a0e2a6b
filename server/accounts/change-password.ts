import type { Call } from "@/server/core/route";
import type { accountEndpoints, User } from "@/shared/accounts";
import { mailUser } from "./email-address";
import { hashNewPassword } from "./passwords";
import { reauthenticateUser } from "./reauthenticate";
import { endOtherSessions } from "./sessions";
import { presentUser, saveUser } from "./users";

const PASSWORD_CHANGED_MAIL = {
  cs: {
    subject: "Heslo do Opory bylo změněno",
    text: "Dobrý den,\n\nheslo k vašemu účtu bylo právě změněno a ostatní zařízení jsme odhlásili.\n\nPokud jste to nebyli vy, nastavte si hned nové: při přihlášení zvolte „Zapomněli jste heslo?“.\n\nOpora",
  },
  en: {
    subject: "Your Opora password was changed",
    text: "Hello,\n\nThe password of your account has just been changed, and your other devices were signed out.\n\nIf this was not you, set a new one now: choose “Forgot your password?” when you sign in.\n\nOpora",
  },
};

export async function changePassword(call: Call<typeof accountEndpoints.changePassword>): Promise<User> {
  const { user, body } = call;
  await reauthenticateUser(call, user.id, body);
  const passwordHash = await hashNewPassword(body.newPassword, "newPassword");
  const row = await saveUser(call, user.id, { passwordHash });
  await endOtherSessions(call, user);
  await mailUser(call, user.id, (language) => PASSWORD_CHANGED_MAIL[language]);
  return presentUser(row);
}
