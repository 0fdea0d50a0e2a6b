import { health as cs } from "@/locales/cs/health";
import { health as en } from "@/locales/en/health";
import { AREAS } from "@/shared/health";
import { newEmail } from "@/tests/support/test-server";
import { test } from "./fixtures";

test("a new user", async ({ app, server, say, picture }) => {
  const { onboarding: t, title } = say({ cs, en });
  const [next, yes] = say({ cs: ["Pokračovat", "Ano"], en: ["Continue", "Yes"] });
  await app.openAs(await server.signUp(newEmail(), "Jana Nováková"));
  await picture("health-onboarding-1");
  await app.fill({ [t.age]: "34" });
  await app.tap(next);
  await app.fill({ [t.monthlyIncome]: "48000", [t.monthlyExpenses]: "36000" });
  await app.tap(next);
  await app.fill({ [t.savings]: "499,90", [t.debts]: "2400000" });
  await app.tap(next);
  await picture("health-onboarding-3");
  await app.fill({ [t.savings]: "80000", [t.mortgageDebt]: "2400000" });
  await app.tap(next);
  await app.choose(yes, t.ownsHome);
  await app.choose(yes, t.ownsCar);
  await picture("health-onboarding-4");
  await app.tap(t.submit);
  await app.text(title).waitFor();
  await picture("health-home-new");
});

test("a client with a history", async ({ app, cast, say, picture }) => {
  const t = say({ cs, en });
  await app.openAs(cast.tereza);
  await picture("health-home");
  for (const area of AREAS) {
    await app.tap(new RegExp(`^${t.areas[area]}`));
    await picture(`health-area-${area}`);
    await app.page.goBack();
  }
  await app.open("/owned/new");
  await picture("health-asset");
  await app.open("/profile/finances");
  await picture("health-finances");
});
