import { consultations as cs } from "@/locales/cs/consultations";
import { queue as queueCs } from "@/locales/cs/queue";
import { consultations as en } from "@/locales/en/consultations";
import { queue as queueEn } from "@/locales/en/queue";
import { WIDE_WINDOW } from "@/tests/e2e/fixtures";
import { sendNotice } from "@/tests/support/notifications";
import { test } from "./fixtures";

test("a client without consultations", async ({ app, server, selectLanguage, captureScreen }) => {
  const t = selectLanguage({ cs, en });
  await app.openAs(await server.client(), "/notifications");
  await captureScreen("notifications-empty");
  await app.open("/consultations");
  await captureScreen("consultations-empty");
  await app.tap(t.ask);
  await captureScreen("consultations-new");
  const context = selectLanguage({
    cs: "Hypotéka 3 200 000 Kč, výběr nabídky",
    en: "Mortgage of 3,200,000 CZK, offers",
  });
  await app.open(
    `/consultations/new?${new URLSearchParams({ topic: "mortgage", channel: "phone", context })}`,
  );
  await app.fill({ [t.form.phone]: "601 123 456" });
  await captureScreen("consultations-new-call");
  await app.tap(t.form.requestCall);
  await app.field(t.chat.message).waitFor();
  await captureScreen("consultations-call");
});

test("a client with replies", async ({ app, server, seed, selectLanguage, captureScreen }) => {
  const t = selectLanguage({ cs, en });
  const title = { cs: "Blíží se výročí vaší smlouvy", en: "Your contract's anniversary is near" };
  await sendNotice(server, seed.tereza, { topic: "contract", title, showOn: "2027-02-01" });
  await app.openAs(seed.tereza, "/notifications");
  await captureScreen("notifications");
  await app.open("/consultations");
  await captureScreen("consultations-list");
  await app.tap(/ve sklepě/);
  await app.page.route("**/messages", (route) => route.abort());
  await app.fill({ [t.chat.message]: "Stálo 62 000 Kč." });
  await app.tap(t.chat.send);
  await app.text(t.chat.failed).waitFor();
  await captureScreen("consultations-chat");
});

test("the desk on a phone", async ({ app, seed, selectLanguage, captureScreen }) => {
  const t = selectLanguage({ cs: queueCs, en: queueEn });
  await app.openAs(seed.adviser, "/staff");
  await captureScreen("queue-list");
  await app.fill({ [t.search]: "Zeman" });
  await app.text(t.noMatch.title).waitFor();
  await captureScreen("queue-no-match");
  await app.fill({ [t.search]: "" });
  await app.tap(/Martin Dvořák (Zavolat|Call back)/);
  await captureScreen("queue-item");
  await app.tap(t.claim);
  await app.choose(t.tabs.client);
  await app.button(t.actions.park).waitFor();
  await captureScreen("queue-item-details");
  await app.tap(t.actions.park);
  await captureScreen("queue-park");
});

test("the desk in a wide window", async ({ anotherApp, seed, selectLanguage, captureScreen }) => {
  const t = selectLanguage({ cs: queueCs, en: queueEn });
  const staffApp = await anotherApp(WIDE_WINDOW);
  await staffApp.openAs(seed.adviser, "/staff");
  await captureScreen("queue-wide", staffApp);
  await staffApp.tap(t.selectedKind.replace("{{label}}", t.allKinds));
  await captureScreen("queue-wide-kinds", staffApp);
  await staffApp.choose(t.allKinds);
  await staffApp.tap(/Martin Dvořák (Pojištění auta|Car insurance)/);
  await captureScreen("queue-wide-policy", staffApp);
  await staffApp.choose(new RegExp(t.views.parked));
  await staffApp.tap(/Tereza Veselá (Dotaz|Question)/);
  await captureScreen("queue-wide-item", staffApp);
  await staffApp.tap(t.actions.note);
  await captureScreen("queue-wide-note", staffApp);
});
