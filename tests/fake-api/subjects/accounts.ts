import { randomInt, randomUUID } from "node:crypto";
import { accountEndpoints as endpoints, type User } from "@/shared/accounts";
import { createWrongPasswordError, emailTaken, wrongCode, wrongLogin } from "@/shared/accounts/credentials";
import { signedOut } from "@/shared/core/refusal";
import { type FakeApi, fakeRoute } from "@/tests/fake-api/fake-api";

const byEmail = (api: FakeApi, email: string) =>
  [...api.table<User>("users").values()].find((user) => user.email === email);

export function addUser(api: FakeApi, details: Partial<User> & { password?: string } = {}): User {
  const id = randomUUID();
  const blank = { birthDate: null, phone: null, address: null, emailConfirmed: false, hasPassword: true };
  const user = {
    id,
    email: `${id}@opora.example`,
    fullName: "Jana Nováková",
    role: "client",
    language: "en",
    createdAt: api.now,
    ...blank,
    ...details,
  };
  api.table("users").set(id, user);
  return user;
}

export function signIn(api: FakeApi, user: User) {
  const [accessToken, refreshToken] = [randomUUID(), randomUUID()];
  api.table("accessTokens").set(accessToken, user.id);
  api.table("refreshTokens").set(refreshToken, user.id);
  return { accessToken, refreshToken, user };
}

const sendCode = (api: FakeApi, email: string) =>
  void api.table("codes").set(email, String(randomInt(100_000, 1_000_000)));

function proveAddress(api: FakeApi, { email, code, ...changes }) {
  if (api.table("codes").get(email) !== code) throw wrongCode();
  api.table("codes").delete(email);
  return Object.assign(byEmail(api, email) ?? addUser(api, { email, fullName: "" }), changes, {
    emailConfirmed: true,
  });
}

export function revokeTokens({ api, user }) {
  for (const tokens of [api.table("accessTokens"), api.table("refreshTokens")]) {
    for (const [token, userId] of tokens) if (userId === user.id) tokens.delete(token);
  }
}

export function reauthenticateUser({ api, user, body }) {
  if (body.code && body.code !== api.table("codes").get(user.email)) throw wrongCode();
  if (!body.code && body.password !== user.password) throw createWrongPasswordError();
}

export const routes = [
  fakeRoute(endpoints.signUp, ({ api, body }) => {
    if (byEmail(api, body.email)) throw emailTaken();
    return signIn(api, addUser(api, body));
  }),
  fakeRoute(endpoints.login, ({ api, body }) => {
    const user = byEmail(api, body.email);
    if (user?.password !== body.password) throw wrongLogin();
    return signIn(api, user);
  }),
  fakeRoute(endpoints.requestCode, ({ api, body }) => sendCode(api, body.email)),
  fakeRoute(endpoints.verifyCode, ({ api, body }) => signIn(api, proveAddress(api, body))),
  fakeRoute(endpoints.resetPassword, ({ api, body }) => signIn(api, proveAddress(api, body))),
  fakeRoute(endpoints.refresh, ({ api, body }) => {
    const userId = api.table<string>("refreshTokens").get(body.refreshToken);
    if (!api.table("refreshTokens").delete(body.refreshToken)) throw signedOut();
    return signIn(api, api.table<User>("users").get(userId));
  }),
  fakeRoute(endpoints.logout, revokeTokens),
  fakeRoute(endpoints.logoutEverywhere, revokeTokens),
  fakeRoute(endpoints.requestReauthenticationCode, ({ api, user }) => sendCode(api, user.email)),
  fakeRoute(endpoints.changePassword, (call) => {
    reauthenticateUser(call);
    return Object.assign(call.user, { password: call.body.newPassword, hasPassword: true });
  }),
  fakeRoute(endpoints.me, ({ user }) => user),
  fakeRoute(endpoints.updateMe, ({ user, body }) => Object.assign(user, body)),
  fakeRoute(endpoints.correctEmail, ({ user, body }) => Object.assign(user, body)),
  fakeRoute(endpoints.requestConfirmation, ({ api, user }) => sendCode(api, user.email)),
  fakeRoute(endpoints.confirmEmail, ({ api, user, body }) =>
    proveAddress(api, { email: user.email, ...body }),
  ),
];
