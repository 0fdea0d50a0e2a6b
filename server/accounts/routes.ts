import { countAttempt } from "@/server/core/rate-limit";
import { type Route, defineRoute } from "@/server/core/route";
import type { Subject } from "@/server/core/subject";
import { accountEndpoints as endpoints } from "@/shared/accounts";
import { changePassword } from "./change-password";
import { forgetOldCodes, sendCode } from "./codes";
import { confirmEmail, correctEmail, requestConfirmation } from "./email-address";
import { sendReauthenticationCode } from "./reauthenticate";
import { endAllSessions, endSession, forgetOldSessions, refreshSession } from "./sessions";
import { resetPassword, signInByCode, signInByPassword, signUp } from "./sign-in";
import { loadUser, updateUser } from "./users";

/** Slows down someone who tries many accounts from one place. */
function limitedByAddress(open: Route): Route {
  return {
    ...open,
    async handle(call) {
      const attempts = call.services.settings.SIGN_INS_PER_MINUTE;
      await countAttempt(call.services, { name: "sign-ins", attempts, minutes: 1 }, call.ip);
      return open.handle(call);
    },
  };
}

const signInRoutes = [
  defineRoute(endpoints.signUp, signUp),
  defineRoute(endpoints.login, signInByPassword),
  defineRoute(endpoints.requestCode, (call) =>
    sendCode(call, call.body.email, call.body.purpose, call.language),
  ),
  defineRoute(endpoints.verifyCode, signInByCode),
  defineRoute(endpoints.resetPassword, resetPassword),
];

export const accounts: Subject = {
  routes: [
    ...signInRoutes.map(limitedByAddress),
    defineRoute(endpoints.refresh, ({ services, body }) => refreshSession(services, body.refreshToken), {
      transaction: false,
    }),
    defineRoute(endpoints.logout, (call) => endSession(call, call.user.sessionId)),
    defineRoute(endpoints.logoutEverywhere, (call) => endAllSessions(call, call.user.id)),
    defineRoute(endpoints.changePassword, changePassword),
    defineRoute(endpoints.me, (call) => loadUser(call, call.user.id)),
    defineRoute(endpoints.updateMe, (call) => updateUser(call, call.user.id, call.body)),
    defineRoute(endpoints.correctEmail, (call) =>
      correctEmail(call, call.user.id, call.body.email, call.body.password),
    ),
    defineRoute(endpoints.requestConfirmation, (call) =>
      requestConfirmation(call, call.user.id, call.language),
    ),
    defineRoute(endpoints.confirmEmail, (call) => confirmEmail(call, call.user.id, call.body.code)),
    defineRoute(endpoints.requestReauthenticationCode, (call) =>
      sendReauthenticationCode(call, call.user.id, call.language),
    ),
  ],
  dueWork: [forgetOldSessions, forgetOldCodes],
};
