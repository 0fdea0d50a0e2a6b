import { PASSWORD } from "@/dev/settings";
import { newEmail } from "@/tests/support/test-server";
import { expect, test } from "./fixtures";

test("a wrong password shows an inline error and keeps the e-mail", async ({ app, server }) => {
  const { email } = (await server.client()).user;
  await app.open("/sign-in");

  await app.fill({ "E-mail": email, Password: "wrong password" });
  await app.tap("Sign in");

  await expect(app.text("The e-mail or password is wrong.")).toBeVisible();
  await expect(app.field("E-mail")).toHaveValue(email);
});

test("a user signs in with a code delivered over SMTP", async ({ app, server }) => {
  const { email } = (await server.client()).user;
  await app.open("/sign-in");
  await app.tap("Use an e-mail code instead");

  await app.fill({ "E-mail": email });
  await app.tap("Send me a code");
  await app.fill({ Code: await server.mailbox.takeCode(email) });
  await app.tap("Sign in");

  await expect(app.text("Financial health")).toBeVisible();
});

test("after an offline sign-out the next user sees none of the previous user's data", async ({
  app,
  server,
  context,
}) => {
  const nextUser = (await server.client({}, "Petr Malý")).user;
  await app.openAs(await server.client({ ownsCar: true }));
  await expect(app.text("We know of no policy for your car")).toBeVisible();
  await app.goOffline();

  await app.tap("Profile");
  await app.tap("Sign out");
  await expect(app.button("Create an account")).toBeVisible();
  await expect
    .poll(() => app.page.evaluate(() => Object.keys(localStorage).join()))
    .not.toContain("private:");

  await context.setOffline(false);
  await app.tap("Sign in");
  await app.fill({ "E-mail": nextUser.email, Password: PASSWORD });
  await app.tap("Sign in");
  await expect(app.text("Petr")).toBeVisible();
  await expect(app.page.getByText(/Jana|your car/)).toHaveCount(0);
});

test("the language chosen in Profile survives a reload", async ({ app, server }) => {
  await app.openAs(await server.client(), "/profile");

  await app.choose("Čeština");
  await app.open("/");

  await expect(app.text("Finanční zdraví")).toBeVisible();
});

test("a user corrects a mistyped address and confirms it", async ({ app, server }) => {
  const correctedEmail = newEmail();
  await app.openAs(await server.client(), "/profile");
  await app.tap(/^Confirm your e-mail/);

  await app.fill({ "E-mail": correctedEmail, Password: PASSWORD });
  await app.tap("Send me a code");
  await app.fill({ Code: await server.mailbox.takeCode(correctedEmail) });
  await app.tap("Confirm");

  await expect(app.text("E-mail confirmed")).toBeVisible();
  await expect(app.text(correctedEmail)).toBeVisible();
});
