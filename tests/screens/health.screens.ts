import { health as cs } from "@/locales/cs/health";
import { health as en } from "@/locales/en/health";
import { AREAS } from "@/shared/health";
import { newEmail } from "@/tests/support/test-server";
import { test } from "./fixtures";

test("a new user", async ({ app, server, selectLanguage, captureScreen }) => {
  const { onboarding: t, title } = selectLanguage({ cs, en });
  const [next, yes] = selectLanguage({ cs: ["Pokračovat", "Ano"], en: ["Continue", "Yes"] });
  await app.openAs(await server.signUp(newEmail(), "Jana Nováková"));
  await captureScreen("health-onboarding-1");
  await app.fill({ [t.age]: "34" });
  await app.tap(next);
  await app.fill({ [t.monthlyIncome]: "48000", [t.monthlyExpenses]: "36000" });
  await captureScreen("health-onboarding-2");
  await app.tap(next);
  await app.fill({ [t.savings]: "499,90", [t.debts]: "2400000" });
  await app.tap(next);
  await captureScreen("health-onboarding-3");
  await app.fill({ [t.savings]: "80000", [t.mortgageDebt]: "2400000" });
  await app.tap(next);
  await app.choose(yes, t.ownsHome);
  await app.choose(yes, t.ownsCar);
  await captureScreen("health-onboarding-4");
  await app.tap(t.submit);
  await app.text(title).waitFor();
  await captureScreen("health-home-new");
});

test("a client with a history", async ({ app, seed, selectLanguage, captureScreen }) => {
  const t = selectLanguage({ cs, en });
  await app.openAs(seed.tereza);
  await app.text(t.title).waitFor();
  await captureScreen("health-home");
  for (const area of AREAS) {
    await app.tap(new RegExp(`^${t.areas[area]}`));
    await captureScreen(`health-area-${area}`);
    await app.page.goBack();
  }
  await app.open("/owned/new");
  await captureScreen("health-asset");
  await app.open("/profile/finances");
  await captureScreen("health-finances");
});
