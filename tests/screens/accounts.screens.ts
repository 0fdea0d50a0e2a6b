import { accounts as cs } from "@/locales/cs/accounts";
import { accounts as en } from "@/locales/en/accounts";
import { newEmail } from "@/tests/support/test-server";
import { test } from "./fixtures";

test("signing in", async ({ app, say, picture }) => {
  const t = say({ cs, en });
  await app.open();
  await picture("accounts-welcome");
  await app.tap(t.createAccount);
  await app.fill({ [t.email]: "jana@", [t.password]: "kratke" });
  await app.tap(t.createAccount);
  await picture("accounts-sign-up");
  await app.page.goBack();
  await app.tap(t.signIn);
  await picture("accounts-sign-in");
  await app.tap(t.login.forgot);
  await app.fill({ [t.email]: newEmail() });
  await app.tap(t.code.send);
  await app.text(t.code.check).waitFor();
  await picture("accounts-new-password");
});

test("profile", async ({ app, server, say, picture }) => {
  const t = say({ cs, en });
  await app.openAs(await server.client(), "/profile");
  await picture("accounts-profile");
  await app.tap(new RegExp(t.confirm.title));
  await picture("accounts-confirm-email");
  await app.page.goBack();
  await app.tap(new RegExp(`^${t.profile.personal}`));
  await picture("accounts-personal");
  await app.tap(say({ cs: "Otevřít kalendář", en: "Open the calendar" }));
  await picture("accounts-calendar");
});
