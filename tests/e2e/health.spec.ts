import { PASSWORD } from "@/dev/settings";
import { newEmail } from "@/tests/support/test-server";
import { expect, test } from "./fixtures";

test("acceptance check 1: sign-up and onboarding lead to a score and no contracts, policies or goals", async ({
  app,
}) => {
  await app.open();
  await app.tap("Create an account");
  await app.fill({ "Full name": "Jana Nováková", "E-mail": newEmail(), Password: PASSWORD });
  await app.tap("Create an account");

  await app.fill({ "Your age": "34" });
  await app.tap("Continue");
  await app.fill({ "Net monthly income": "50 000 Kč", "Monthly expenses": "30.000,-" });
  await app.tap("Continue");
  await app.fill({ Savings: "36000", "Debts in total": "0" });
  await app.tap("Continue");
  await app.choose("No", "Do you own a flat or a house?");
  await app.choose("No", "Do you own a car?");
  await app.tap("Show my score");

  // The reserve scores 40 and weighs 25 %; every other area scores 100.
  await expect(app.text(/^85/)).toBeVisible();
  // The Contracts tab also lists policies.
  await app.tab("Contracts");
  await expect(app.text("No contracts yet")).toBeVisible();
  await app.tab("Goals");
  await expect(app.text("No goals yet")).toBeVisible();
});

test("acceptance check 11: a car without a policy is at risk and links to car insurance", async ({
  app,
  server,
}) => {
  await app.openAs(await server.client({ ownsCar: true }));
  await expect(app.text("At risk: property protection")).toBeVisible();

  await app.tap(/^Property protection/);
  await app.tap("Compare car insurance");

  await expect(app.page).toHaveURL(/\/insurance\/car\/quote/);
});
