import { requestContract } from "@/dev/contracts/actions";
import { activatePolicy } from "@/dev/insurance/samples";
import { submitApplication } from "@/dev/mortgage/applications";
import { accounts as csAccounts } from "@/locales/cs/accounts";
import { privacy as cs } from "@/locales/cs/privacy";
import { accounts as enAccounts } from "@/locales/en/accounts";
import { privacy as en } from "@/locales/en/privacy";
import { privacyEndpoints } from "@/shared/privacy";
import { WIDE_WINDOW } from "@/tests/e2e/fixtures";
import { createInvestor } from "@/tests/support/invest";
import { LOAN } from "@/tests/support/mortgage";
import { orderPolicy } from "@/tests/support/privacy";
import { FIRST_DAY } from "@/tests/support/test-server";
import { test } from "./fixtures";

const matchPrefix = (text: string) => new RegExp(`^${text}`);

test("the user's own data", async ({ app, server, selectLanguage, captureScreen }) => {
  const { profile, security } = selectLanguage({ cs: csAccounts, en: enAccounts });
  await server.loadRateCards();
  const client = await server.client({}, "Tereza Veselá");
  await server.confirmEmail(client);
  const { id } = await activatePolicy(await server.adviser(), (await orderPolicy(server, client)).id);
  await client.call(privacyEndpoints.withdrawElectronicDelivery, { params: { id } });
  await orderPolicy(server, client);
  await submitApplication(client, LOAN);
  await requestContract(client);

  await app.openAs(client, "/profile");
  await app.text(client.user.email).waitFor();
  await captureScreen("privacy-profile");
  for (const name of ["broker", "consents", "notice", "export"]) {
    await app.tap(matchPrefix(profile[name]));
    await captureScreen(`privacy-${name}`);
    await app.page.goBack();
  }
  await app.tap(matchPrefix(profile.deletion));
  await captureScreen("privacy-deletion");
  await app.tap(selectLanguage({ cs, en }).deletion.continue);
  await captureScreen("privacy-deletion-confirm");
  await app.open("/profile/security");
  await captureScreen("privacy-security");
  await app.tap(matchPrefix(security.changePassword));
  await captureScreen("privacy-password");
});

test("no consents", async ({ app, server, captureScreen }) => {
  await app.openAs(await server.client(), "/profile/consents");
  await captureScreen("privacy-consents-empty");
});

test("a blocked deletion", async ({ app, server, captureScreen }) => {
  await app.openAs(await createInvestor(server, { depositCzk: 5000 }), "/profile/delete");
  await captureScreen("privacy-deletion-blocked");
});

test("an expiring rate card", async ({ app, anotherApp, server, captureScreen }) => {
  await server.loadRateCards();
  await server.sql("update rate_cards set valid_until = '2027-01-15' where provider = 'Tisovka'");
  await server.moveTo(FIRST_DAY);
  const [item] = await server.sql("select id from work_items where kind = 'rateCard'");
  const adviser = await server.adviser();

  await app.openAs(adviser, `/staff/item/${item.id}`);
  await app.text("smlouvy@tisovka.example").waitFor();
  await captureScreen("privacy-rate-card");
  const staffApp = await anotherApp(WIDE_WINDOW);
  await staffApp.openAs(adviser, "/staff");
  await staffApp.tap(/(Rate card expires|Končí sazebník) · Tisovka/);
  await captureScreen("privacy-rate-card-1280", staffApp);
  await server.loadRateCards();
});
