import {
  activatePolicy,
  createSampleRequest,
  orderRecommendedOffer,
  renderSampleContract,
  SAMPLE_ACCOUNT,
} from "@/dev/insurance/samples";
import { PASSWORD } from "@/dev/settings";
import { findWorkItemId } from "@/dev/work-items";
import { insuranceEndpoints } from "@/shared/insurance";
import { START_DATE } from "@/tests/support/insurance";
import { newEmail } from "@/tests/support/test-server";
import type { App } from "./app";
import { expect, test } from "./fixtures";

test.beforeAll(({ server }) => server.loadRateCards());

async function fillOrderForm(app: App) {
  await app.fill({
    "Date of birth": "14. 3. 1992",
    Phone: "601 123 456",
    "Street and number": "Lipová 14",
    Town: "Brno",
    Postcode: "602 00",
  });
  await app.tick("I accept the terms");
  await app.tick("I agree to share my data");
}

const submitOrder = (app: App) => app.tap("Order with obligation to pay");

async function signUpWithCar(app: App) {
  await app.open();
  await app.tap("Create an account");
  await app.fill({ "Full name": "Jana Nováková", "E-mail": newEmail(), Password: PASSWORD });
  await app.tap("Create an account");
  for (const values of [
    { "Your age": "34" },
    { "Net monthly income": "50000", "Monthly expenses": "30000" },
    { Savings: "90000", "Debts in total": "0" },
  ]) {
    await app.fill(values);
    await app.tap("Continue");
  }
  await app.choose("No", "Do you own a flat or a house?");
  await app.choose("Yes", "Do you own a car?");
  await app.tap("Show my score");
}

async function completeCarWizard(app: App) {
  await app.fill({
    "Make and model": "Škoda Octavia",
    "Year first registered": "2019",
    "Value of the car": "280 000",
  });
  await app.tap("Continue");
  await app.choose("Petrol");
  await app.fill({ "Engine power": "110" });
  await app.tap("Continue");
  await app.choose("Private");
  await app.choose("10–20k");
  await app.tap("Continue");
  await app.fill({ Postcode: "602 00", "Years insured": "10" });
  await app.tap("Continue");
  await app.tap("Show offers");
}

async function activateApplication(staffApp: App) {
  await staffApp.tap("Claim");
  await staffApp.tap("Send to insurer");
  await staffApp.tap("Activate policy");
  await staffApp.fill({
    "Contract number": "7700123456",
    "Insurer’s account": SAMPLE_ACCOUNT,
    "Variable symbol": "7700123456",
  });
  const file = await renderSampleContract("7700123456");
  await staffApp.chooseFile(/^Insurer’s document/, file);
  await staffApp.text(file.name).waitFor();
  await staffApp.tap("Activate and tell the client");
  await staffApp.button("Record as lapsed").waitFor();
}

/** The sample liability plan Vltavín Premium costs 2,400 CZK with 10 % cashback. */
async function createReferenceOffer(client) {
  const { offers } = await client.call(insuranceEndpoints.createQuote, {
    body: createSampleRequest("liability", START_DATE),
  });
  return offers.find(({ yearlyPremium, cashbackPct }) => yearlyPremium === 2400 && cashbackPct === 10);
}

test("a new user insures their car, an adviser activates it, and cashback and score follow", async ({
  app,
  anotherApp,
  server,
}) => {
  await signUpWithCar(app);
  await expect(app.text(/^80$/)).toBeVisible();
  await app.tap(/We know of no policy for your car/);
  await app.tap("Compare car insurance");
  await completeCarWizard(app);

  await app.tap("Compare side by side");
  await app.tick(/Klasik/);
  await app.tick(/Komfort/);
  await app.tap("Compare (2)");
  await app.tap("Open Modřín Komfort");
  await app.tap("Take it out");
  await fillOrderForm(app);
  await submitOrder(app);
  await expect(app.button(/Cashback 467\sCZK.*Pending/)).toBeVisible();

  await app.page.waitForURL(/\/policies\//);
  const policyId = new URL(app.page.url()).pathname.replace("/policies/", "");
  const [staffApp, adviser] = [await anotherApp(), await server.adviser()];
  await staffApp.openAs(adviser, `/staff/item/${await findWorkItemId(server, policyId)}`);
  await activateApplication(staffApp);

  await app.open("/");
  await expect(app.text("Cashback 467 CZK")).toBeVisible();
  await expect(app.text(/^100\/ 100$/)).toBeVisible();
});

test("acceptance 2: the travel wizard lists offers in ascending premium with at most 10 % cashback", async ({
  app,
  server,
}) => {
  await app.openAs(await server.client(), "/products");
  await app.tap(/^Travel insurance/);
  await app.tap("Get offers");
  await app.tap(/^Country/);
  await app.choose("Croatia");
  await app.fill({ Leaving: "1. 7. 2027", Returning: "8. 7. 2027" });
  for (const label of ["Continue", "Continue", "Continue", "Show offers"]) await app.tap(label);

  const cards = app.page.getByRole("button", { name: /for the trip/ });
  await expect(cards).toHaveCount(9);
  const amounts = (await cards.allInnerTexts()).map((text) =>
    /(\d+)\sCZK\s+for the trip.*?(\d+)\sCZK back/s.exec(text).slice(1).map(Number),
  );
  const premiums = amounts.map(([premium]) => premium);
  expect(premiums).toEqual(premiums.toSorted((left, right) => left - right));
  for (const [premium, cashback] of amounts) expect(cashback).toBeLessThanOrEqual(Math.round(premium / 10));
});

test("acceptance 3: ordering 2,400 CZK at 10 % gives a pending policy and 240 CZK pending cashback", async ({
  app,
  server,
}) => {
  const client = await server.client();
  await app.openAs(client, `/offers/${(await createReferenceOffer(client)).id}`);
  await app.tap("Take it out");
  await fillOrderForm(app);
  await submitOrder(app);

  await expect(app.text("You are not covered yet")).toBeVisible();
  await app.tap(/Cashback 240\sCZK.*Pending/);
  await expect(app.text("Yours once the insurer activates the policy.")).toBeVisible();
  await expect(app.button(/Liability insurance.*Vltavín/)).toContainText(/240\sCZK/);
});

test("an offer that expires on the order form is repriced and the form keeps its values", async ({
  app,
  server,
}) => {
  const client = await server.client();
  await app.openAs(client, `/offers/${(await createReferenceOffer(client)).id}/confirm`);
  await fillOrderForm(app);
  server.clock.moveTo("2027-02-02");
  await submitOrder(app);
  await expect(app.text(/from 3\sFebruary/)).toBeVisible();

  await submitOrder(app);
  await app.tap("Order anyway");
  await expect(app.text("You are not covered yet")).toBeVisible();
});

test("an expired offer list is priced again", async ({ app, server }) => {
  const client = await server.client();
  const { quoteId } = await createReferenceOffer(client);
  server.clock.moveTo("2027-02-02");
  await app.openAs(client, `/quotes/${quoteId}`);
  await app.tap("Price it again");

  await expect(app.text(/from 3\sFebruary/)).toBeVisible();
});

test("an active policy shows its payment details and assistance number offline", async ({ app, server }) => {
  const client = await server.client();
  const policy = await orderRecommendedOffer(client, createSampleRequest("travel", START_DATE));
  await activatePolicy(await server.adviser(), policy.id);
  await app.openAs(client, "/contracts");
  await app.button(/Travel insurance/).waitFor();
  await app.goOffline();
  await app.tap(/Travel insurance/);

  await expect(app.text(SAMPLE_ACCOUNT)).toBeVisible();
  await expect(app.text(/\+420 222 000 10\d/)).toBeVisible();
});

test("edited answers replace the offer list", async ({ app, server }) => {
  const client = await server.client();
  await app.openAs(client, `/quotes/${(await createReferenceOffer(client)).quoteId}`);
  await app.tap("Edit");
  await app.choose("Yes", "A dog or another pet");
  for (const label of ["Continue", "Continue", "Show offers"]) await app.tap(label);

  await expect(app.text(/Cover you need: .*pets/)).toBeVisible();
});

test("the advice record opens before ordering", async ({ app, server }) => {
  const client = await server.client();
  await app.openAs(client, `/offers/${(await createReferenceOffer(client)).id}/confirm`);
  const file = await app.downloadFile(/^Advice record/);

  expect(file.name).toBe("advice-record.pdf");
});
