import { accounts as cs } from "@/locales/cs/accounts";
import { accounts as en } from "@/locales/en/accounts";
import { newEmail } from "@/tests/support/test-server";
import { test } from "./fixtures";

test("signing in", async ({ app, selectLanguage, captureScreen }) => {
  const t = selectLanguage({ cs, en });
  await app.open();
  await captureScreen("accounts-welcome");
  await app.tap(t.createAccount);
  await app.fill({ [t.email]: "jana@", [t.password]: "kratke" });
  await app.tap(t.createAccount);
  await captureScreen("accounts-sign-up");
  await app.page.goBack();
  await app.tap(t.signIn);
  await captureScreen("accounts-sign-in");
  await app.tap(t.login.forgot);
  await app.fill({ [t.email]: newEmail() });
  await app.tap(t.code.send);
  await app.text(t.code.check).waitFor();
  await captureScreen("accounts-new-password");
});

test("profile", async ({ app, server, selectLanguage, captureScreen }) => {
  const t = selectLanguage({ cs, en });
  await app.openAs(await server.client(), "/profile");
  await captureScreen("accounts-profile");
  await app.tap(new RegExp(t.confirm.title));
  await captureScreen("accounts-confirm-email");
  await app.page.goBack();
  await app.tap(new RegExp(`^${t.profile.personal}`));
  await captureScreen("accounts-personal");
  await app.tap(selectLanguage({ cs: "Otevřít kalendář", en: "Open the calendar" }));
  await captureScreen("accounts-calendar");
  await app.tap(selectLanguage({ cs: /vybrat rok$/, en: /choose a year$/ }));
  await captureScreen("accounts-calendar-years");
});
