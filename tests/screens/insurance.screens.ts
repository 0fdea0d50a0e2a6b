import { activatePolicy, createSampleRequest, orderRecommendedOffer } from "@/dev/insurance/samples";
import { findWorkItemId } from "@/dev/work-items";
import { insurance as cs } from "@/locales/cs/insurance";
import { insurance as en } from "@/locales/en/insurance";
import { addDays } from "@/shared/core/days";
import { CATEGORIES, getDefinition, insuranceEndpoints } from "@/shared/insurance";
import { queueEndpoints } from "@/shared/queue";
import { WIDE_WINDOW } from "@/tests/e2e/fixtures";
import { FIRST_DAY } from "@/tests/support/test-server";
import { test } from "./fixtures";

const START_DATE = "2027-02-01";
const CAR_REQUEST = createSampleRequest("car", START_DATE, { valueCzk: 420_000, drivesAbroad: true });

test.beforeAll(({ server }) => server.loadRateCards());

test("products", async ({ app, server, captureScreen }) => {
  const client = await server.client({ ownsCar: true });
  await orderRecommendedOffer(client, createSampleRequest("travel", START_DATE));
  await app.openAs(client, "/products");
  await captureScreen("insurance-products");
  await app.open("/insurance/travel");
  await captureScreen("insurance-category");
  await app.tap(/Javorina Cesta Optimum/);
  await captureScreen("insurance-plan");
  await app.open("/policies/elsewhere?category=car");
  await captureScreen("insurance-elsewhere");
  await app.page.route("**/api/plans", (route) => route.fulfill({ json: { items: [], nextCursor: null } }));
  await app.open("/products");
  await captureScreen("insurance-products-empty");
});

for (const category of CATEGORIES) {
  test(`${category} wizard`, async ({ app, server, selectLanguage, captureScreen }) => {
    const client = await server.client({ ownsCar: true, ownsHome: true });
    const quote = await client.call(insuranceEndpoints.createQuote, {
      body: createSampleRequest(category, START_DATE),
    });
    await app.openAs(client, `/quotes/${quote.id}/edit`);
    for (const index of getDefinition(category).steps.keys()) {
      await captureScreen(`insurance-wizard-${category}-${index + 1}`);
      await app.tap(selectLanguage({ cs: "Pokračovat", en: "Continue" }));
    }
    await captureScreen(`insurance-wizard-${category}-needs`);
    await app.tap(selectLanguage({ cs, en }).wizard.submit);
    await app.button(/Javorina/).waitFor();
    await captureScreen(`insurance-offers-${category}`);
  });
}

test("offers", async ({ app, server, selectLanguage, captureScreen }) => {
  const texts = selectLanguage({ cs, en });
  const closeLabel = selectLanguage({ cs: "Zavřít", en: "Close" });
  const client = await server.client({ ownsCar: true });
  const quote = await client.call(insuranceEndpoints.createQuote, { body: CAR_REQUEST });
  await app.openAs(client, `/quotes/${quote.id}`);
  await app.tap(texts.offers.filter);
  await captureScreen("insurance-filter");
  await app.tap(closeLabel);
  await app.tap(texts.ranking.title);
  await captureScreen("insurance-ranking");
  await app.tap(closeLabel);
  await app.tap(texts.compare.start);
  for (const plan of [/Mini/, /Komfort/, /Premium/]) await app.tick(plan);
  await captureScreen("insurance-compare-selection");
  await app.tap(/\(3\)/);
  await captureScreen("insurance-compare");
  await app.tap(/Modřín Mini$/);
  await captureScreen("insurance-offer");
  await app.tap(texts.offer.order);
  await captureScreen("insurance-confirm");
});

test("expired and missing offers", async ({ app, server, captureScreen }) => {
  const client = await server.client();
  const { offers } = await client.call(insuranceEndpoints.createQuote, {
    body: createSampleRequest("life", START_DATE),
  });
  const emptyQuote = await client.call(insuranceEndpoints.createQuote, {
    body: createSampleRequest("life", START_DATE, { age: 90 }),
  });
  server.clock.moveTo(addDays(FIRST_DAY, 40));
  await app.openAs(client, `/offers/${offers[4].id}`);
  await captureScreen("insurance-offer-expired");
  await app.open(`/quotes/${offers[0].quoteId}`);
  await captureScreen("insurance-offers-expired");
  await app.open(`/quotes/${emptyQuote.id}`);
  await captureScreen("insurance-offers-empty");
});

test("policies", async ({ app, server, selectLanguage, captureScreen }) => {
  const texts = selectLanguage({ cs, en });
  const client = await server.client({ ownsCar: true });
  const policy = await orderRecommendedOffer(client, CAR_REQUEST);
  await app.openAs(client, `/policies/${policy.id}`);
  await captureScreen("insurance-policy-pending");
  await activatePolicy(await server.adviser(), policy.id);
  await app.page.reload();
  await app.button(texts.contact.title).waitFor();
  await captureScreen("insurance-policy-active");
  for (const [name, label] of Object.entries({ contact: texts.contact.title, cancel: texts.cancel.policy })) {
    await app.tap(label);
    await captureScreen(`insurance-${name}`);
    await app.tap(selectLanguage({ cs: "Zavřít", en: "Close" }));
  }
  await app.tap(texts.withdrawal.start);
  await captureScreen("insurance-withdrawal");
  await app.tap(texts.withdrawal.confirm);
  await app.text(texts.policy.endings.withdrawal).waitFor();
  await captureScreen("insurance-policy-withdrawn");

  const uploaded = await client.call(insuranceEndpoints.addUploadedPolicy, {
    body: {
      category: "property",
      provider: "Tisovka",
      premium: 4900,
      startDate: "2021-05-01",
      limits: { building: 3_000_000, contents: 0 },
    },
  });
  await app.open(`/policies/${uploaded.id}`);
  await captureScreen("insurance-policy-uploaded");
});

test("staff", async ({ app, anotherApp, server, selectLanguage, captureScreen }) => {
  const texts = selectLanguage({ cs, en });
  const adviser = await server.adviser();
  const policy = await orderRecommendedOffer(await server.client({ ownsCar: true }), CAR_REQUEST);
  const id = await findWorkItemId(server, policy.id);
  await adviser.call(queueEndpoints.claim, { params: { id } });
  await app.openAs(adviser, `/staff/item/${id}`);
  await captureScreen("insurance-staff-application");
  await app.tap(texts.staff.send);
  await app.tap(texts.staff.activate);
  await captureScreen("insurance-staff-activation");
  await app.fill({ [texts.policy.contractNumber]: "7700123456" });
  await app.page.keyboard.press("Escape");
  await captureScreen("insurance-staff-discard");

  const desktop = await anotherApp(WIDE_WINDOW);
  await desktop.openAs(adviser, "/staff");
  await desktop.tap(/Jana Nováková/);
  await captureScreen("insurance-staff-wide", desktop);
});
