import { describe, expect, test } from "vitest";
import { PASSWORD } from "@/dev/settings";
import { accountEndpoints as endpoints } from "@/shared/accounts";
import { serverForFile } from "@/tests/api/server";
import { newEmail } from "@/tests/support/test-server";

const server = serverForFile();

function signUp() {
  return server.signUp(newEmail(), "Jana Nováková");
}

function logIn(email: string, password = PASSWORD) {
  return server.call(endpoints.login, { body: { email, password } });
}

function refreshSession({ refreshToken }) {
  return server.call(endpoints.refresh, { body: { refreshToken } });
}

async function requestCode(email: string, purpose: "signIn" | "newPassword" = "signIn") {
  await server.call(endpoints.requestCode, { body: { email, purpose } });
  return server.mailbox.takeCode(email);
}

function verifyCode(email: string, code: string, birthDate?: string) {
  return server.call(endpoints.verifyCode, { body: { email, code, birthDate } });
}

function createWrongCode(code: string) {
  return code === "000000" ? "000001" : "000000";
}

describe("passwords", () => {
  test("login ignores the e-mail's case and surrounding spaces", async () => {
    const { user } = await signUp();

    expect((await logIn(` ${user.email.toUpperCase()} `)).user.id).toBe(user.id);
  });

  test("a password is stored as an argon2id hash", async () => {
    const { user } = await signUp();

    const [row] = await server.sql("select password_hash from users where id = $1", [user.id]);

    expect(row.password_hash).toMatch(/^\$argon2id\$/);
  });

  test.each(["short", "heslo12345", "1234567890", "x".repeat(129)])(
    "sign-up rejects the password %j",
    async (password) => {
      const response = server.call(endpoints.signUp, {
        body: { email: newEmail(), fullName: "Jana", password },
      });

      await expect(response).rejects.toMatchObject({ status: 422, fields: { password: expect.any(String) } });
    },
  );

  test("sign-up with a registered e-mail is a conflict", async () => {
    const { user } = await signUp();

    await expect(server.signUp(user.email, "Petr")).rejects.toMatchObject({
      status: 409,
      code: "email_taken",
    });
  });

  test("a wrong password and an unknown e-mail give the same error", async () => {
    const { user } = await signUp();
    const expectedError = { status: 401, code: "wrong_login" };

    await expect(logIn(user.email, "wrong password")).rejects.toMatchObject(expectedError);
    await expect(logIn(newEmail())).rejects.toMatchObject(expectedError);
  });

  test("ten failed logins block even the correct password", async () => {
    const { user } = await signUp();

    await Promise.allSettled(Array.from({ length: 10 }, () => logIn(user.email, "wrong password")));

    await expect(logIn(user.email)).rejects.toMatchObject({ status: 429 });
  });

  test("a reset replaces the password", async () => {
    const { email } = (await signUp()).user;
    const code = await requestCode(email, "newPassword");

    await server.call(endpoints.resetPassword, { body: { email, code, password: "zelena stodola" } });

    await expect(logIn(email, "zelena stodola")).resolves.toMatchObject({ user: { email } });
    await expect(logIn(email)).rejects.toMatchObject({ status: 401 });
  });

  test("a reset ends existing sessions", async () => {
    const client = await signUp();
    const { email } = client.user;
    await server.confirmEmail(client);
    const code = await requestCode(email, "newPassword");

    await server.call(endpoints.resetPassword, { body: { email, code, password: "zelena stodola" } });

    await expect(client.call(endpoints.me)).rejects.toMatchObject({ status: 401 });
  });
});

describe("e-mail codes", () => {
  test("a code for a new address creates a confirmed account", async () => {
    const email = newEmail();

    const { user } = await verifyCode(email, await requestCode(email));

    expect(user).toMatchObject({ email, emailConfirmed: true, hasPassword: false });
  });

  test("a code is valid once", async () => {
    const email = newEmail();
    const code = await requestCode(email);
    await verifyCode(email, code);

    await expect(verifyCode(email, code)).rejects.toMatchObject({ code: "wrong_code" });
  });

  test("an expired code is rejected", async () => {
    const email = newEmail();
    const code = await requestCode(email);
    await server.sql(
      "update email_codes set expires_at = expires_at - interval '10 minutes' where email = $1",
      [email],
    );

    await expect(verifyCode(email, code)).rejects.toMatchObject({ code: "wrong_code" });
  });

  test("a code is bound to its purpose", async () => {
    const email = newEmail();
    const code = await requestCode(email, "newPassword");

    await expect(verifyCode(email, code)).rejects.toMatchObject({ code: "wrong_code" });
  });

  test("a new code does not reset the failure count", async () => {
    const email = newEmail();
    const wrongCode = createWrongCode(await requestCode(email));
    await Promise.allSettled(Array.from({ length: 6 }, () => verifyCode(email, wrongCode)));

    await expect(verifyCode(email, await requestCode(email))).rejects.toMatchObject({ status: 429 });
  });
});

describe("an unconfirmed address", () => {
  test("can be corrected", async () => {
    const client = await signUp();
    const email = newEmail();

    await client.call(endpoints.correctEmail, { body: { email, password: PASSWORD } });

    expect((await logIn(email)).user.id).toBe(client.user.id);
  });

  test("cannot be corrected with a wrong password", async () => {
    const client = await signUp();

    const response = client.call(endpoints.correctEmail, { body: { email: newEmail(), password: "wrong" } });

    await expect(response).rejects.toMatchObject({ code: "wrong_password" });
  });

  test("requires the account's birth date for sign-in by code", async () => {
    const client = await signUp();
    const { email } = await client.call(endpoints.updateMe, { body: { birthDate: "1990-05-04" } });
    const code = await requestCode(email);

    await expect(verifyCode(email, code)).rejects.toMatchObject({ code: "birth_date_needed" });
    await expect(verifyCode(email, code, "4. 5. 1990")).resolves.toMatchObject({
      user: { id: client.user.id },
    });
  });

  test("loses its earlier password and sessions after sign-in by code", async () => {
    const client = await signUp();
    const { email } = client.user;

    await verifyCode(email, await requestCode(email));

    await expect(logIn(email)).rejects.toMatchObject({ status: 401 });
    await expect(client.call(endpoints.me)).rejects.toMatchObject({ status: 401 });
  });
});

describe("sessions", () => {
  test("logout invalidates both tokens", async () => {
    const client = await signUp();

    await client.call(endpoints.logout);

    await expect(client.call(endpoints.me)).rejects.toMatchObject({ status: 401 });
    await expect(refreshSession(client)).rejects.toMatchObject({ status: 401 });
  });

  test("a refresh rotates the refresh token", async () => {
    const client = await signUp();

    expect((await refreshSession(client)).refreshToken).not.toBe(client.refreshToken);
  });

  test("a refresh can be retried within the retry window", async () => {
    const client = await signUp();
    await refreshSession(client);

    const retried = server.actorOf(await refreshSession(client));

    await expect(retried.call(endpoints.me)).resolves.toMatchObject({ id: client.user.id });
  });

  test("reuse of a superseded refresh token ends the session", async () => {
    const client = await signUp();
    const latest = server.actorOf(await refreshSession(await refreshSession(client)));

    await expect(refreshSession(client)).rejects.toMatchObject({ status: 401 });
    await expect(latest.call(endpoints.me)).rejects.toMatchObject({ status: 401 });
  });

  test.each([
    ["client", 720],
    ["adviser", 12],
  ])("the session of a %s lasts %i hours", async (role, expectedHours) => {
    const { user } = await server[role]();

    const [session] = await server.sql("select expires_at from sessions where user_id = $1", [user.id]);

    expect((session.expires_at - Date.now()) / 3_600_000).toBeCloseTo(expectedHours, 0);
  });
});

test("a user cannot change their own role", async () => {
  const client = await signUp();

  const user = await client.call(endpoints.updateMe, { body: { role: "adviser" } });

  expect(user.role).toBe("client");
});

test("signing out everywhere ends every session of the user", async () => {
  const client = await signUp();
  const otherDevice = server.actorOf(await logIn(client.user.email));

  await client.call(endpoints.logoutEverywhere);

  for (const device of [client, otherDevice]) {
    await expect(device.call(endpoints.me)).rejects.toMatchObject({ status: 401 });
    await expect(refreshSession(device)).rejects.toMatchObject({ status: 401 });
  }
});

const NEW_PASSWORD = "zelena stodola 41";

function changePassword(client, body: object = { password: PASSWORD }) {
  return client.call(endpoints.changePassword, { body: { newPassword: NEW_PASSWORD, ...body } });
}

describe("a password change", () => {
  test("replaces the old password", async () => {
    const { email, id } = await changePassword(await signUp());

    expect((await logIn(email, NEW_PASSWORD)).user.id).toBe(id);
    await expect(logIn(email)).rejects.toMatchObject({ status: 401 });
  });

  test("ends every session except the current one", async () => {
    const client = await signUp();
    const otherDevice = server.actorOf(await logIn(client.user.email));

    await changePassword(client);

    await expect(otherDevice.call(endpoints.me)).rejects.toMatchObject({ status: 401 });
    await expect(client.call(endpoints.me)).resolves.toMatchObject({ id: client.user.id });
  });

  test("rejects a common password on the newPassword field", async () => {
    const response = changePassword(await signUp(), { password: PASSWORD, newPassword: "password123" });

    await expect(response).rejects.toMatchObject({ fields: { newPassword: expect.any(String) } });
  });

  test("is reported to a confirmed address", async () => {
    const client = await signUp();
    await server.confirmEmail(client);

    await changePassword(client);

    expect((await server.mailbox.take(client.user.email)).subject).toBe("Your Opora password was changed");
  });
});

describe("reauthentication", () => {
  async function requestReauthenticationCode(client) {
    await client.call(endpoints.requestReauthenticationCode);
    return server.mailbox.takeCode(client.user.email);
  }

  test("requires a password or a code", async () => {
    await expect(changePassword(await signUp(), { password: "", code: "" })).rejects.toMatchObject({
      fields: { password: "Enter your password.", code: "Enter the code from the e-mail." },
    });
  });

  test("rejects a wrong password on its field", async () => {
    await expect(changePassword(await signUp(), { password: "wrong" })).rejects.toMatchObject({
      status: 422,
      fields: { password: "The password is wrong." },
    });
  });

  test("keeps the surrounding spaces of a password", async () => {
    const client = await signUp();
    await changePassword(client, { password: PASSWORD, newPassword: ` ${NEW_PASSWORD} ` });

    await expect(changePassword(client, { password: ` ${NEW_PASSWORD} ` })).resolves.toBeDefined();
  });

  test("accepts a code from a user without a password", async () => {
    const email = newEmail();
    const client = server.actorOf(await verifyCode(email, await requestCode(email)));

    const user = await changePassword(client, { code: await requestReauthenticationCode(client) });

    expect(user.hasPassword).toBe(true);
  });

  test("accepts a code only once", async () => {
    const client = await signUp();
    const code = await requestReauthenticationCode(client);
    await changePassword(client, { code });

    await expect(changePassword(client, { code })).rejects.toMatchObject({ code: "wrong_code" });
  });

  test("rejects a sign-in code", async () => {
    const client = await signUp();
    const code = await requestCode(client.user.email);

    await expect(changePassword(client, { code })).rejects.toMatchObject({ code: "wrong_code" });
  });

  test("is blocked after ten wrong passwords", async () => {
    const client = await signUp();
    await Promise.allSettled(Array.from({ length: 10 }, () => changePassword(client, { password: "wrong" })));

    await expect(changePassword(client)).rejects.toMatchObject({ status: 429 });
  });
});
