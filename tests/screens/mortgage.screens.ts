import { submitApplication } from "@/dev/mortgage/applications";
import { findWorkItemId } from "@/dev/work-items";
import { mortgage as cs } from "@/locales/cs/mortgage";
import { mortgage as en } from "@/locales/en/mortgage";
import { runInTransaction } from "@/server/core/services";
import { saveContractMortgage } from "@/server/mortgage";
import { mortgageEndpoints } from "@/shared/mortgage";
import { queueEndpoints } from "@/shared/queue";
import { WIDE_WINDOW } from "@/tests/e2e/fixtures";
import { EXISTING_LOAN, LOAN } from "@/tests/support/mortgage";
import { test } from "./fixtures";

const CONTINUE = /^(Continue|Pokračovat)$/;

test.beforeAll(({ server }) => server.loadRateCards());

test("the five steps", async ({ app, server, selectLanguage, captureScreen }) => {
  const t = selectLanguage({ cs, en });
  await app.openAs(await server.client(), "/mortgage");
  await captureScreen("mortgage-list-empty");
  await app.tap(t.list.start);
  await captureScreen("mortgage-1-empty");
  await app.fill({ [t.fields.propertyValue]: "4200000", [t.fields.amount]: "4000000" });
  await captureScreen("mortgage-1-blocked");
  await app.fill({ [t.fields.amount]: "3500000" });
  await captureScreen("mortgage-1-warning");
  await app.tap(t.loan.submit);
  await app.tap(/^(Next|Dále):/);
  await app.field(t.income.monthlyIncome).waitFor();
  await captureScreen("mortgage-2-income");
  await app.tap(t.loan.submit);
  await app.text(t.offers.order).waitFor();
  await captureScreen("mortgage-3-offers");
  await app.tap(t.offers.details);
  await captureScreen("mortgage-3-conditions");
  await app.tap(/^(Close|Zavřít)$/);
  await app.tap(/^(Continue with|Vybrat:)/);
  await app.tick(t.documents.titleDeed.title);
  await captureScreen("mortgage-4-documents");
  await app.tap(/^(Back|Zpět)$/);
  await captureScreen("mortgage-draft");
  await app.tap(/^(Next|Dále):/);
  await app.tap(CONTINUE);
  await app.fill({ [t.submission.phone]: "601 123 456" });
  await app.tick(t.submission.consent);
  await captureScreen("mortgage-5-submission");
  await app.tap(t.submission.submit);
  await app.text(t.progress.submitted).waitFor();
  await captureScreen("mortgage-submitted");
});

test("a fixation longer than the term", async ({ app, server, selectLanguage, captureScreen }) => {
  const client = await server.client();
  const { id } = await client.call(mortgageEndpoints.create, { body: { ...LOAN, termYears: 8 } });
  await app.openAs(client, `/mortgage/${id}/edit`);
  await app.choose(/^10/);
  await app.tap(selectLanguage({ cs: "Uložit", en: "Save" }));
  await captureScreen("mortgage-1-fixation-error");
});

test("a loan that no rate card covers", async ({ app, server, selectLanguage, captureScreen }) => {
  const t = selectLanguage({ cs, en });
  const client = await server.client();
  const { id } = await client.call(mortgageEndpoints.create, {
    body: { ...LOAN, amount: 150_000, termYears: 40 },
  });
  await app.openAs(client, `/mortgage/${id}/income`);
  await captureScreen("mortgage-2-trial-rate");
  await app.tap(t.loan.submit);
  await app.text(t.offers.none).waitFor();
  await captureScreen("mortgage-3-empty");
});

test("an existing mortgage", async ({ app, server, selectLanguage, captureScreen }) => {
  const t = selectLanguage({ cs, en });
  await app.openAs(await server.client({ debts: 2_460_000, mortgageDebt: 2_460_000 }), "/mortgage/existing");
  await app.fill({ [t.existing.rate]: "5,69" });
  await captureScreen("mortgage-existing-1");
  await app.tap(CONTINUE);
  await app.fill({ [t.existing.fixationStart]: "1. 4. 2026", [t.fields.fixationEnd]: "1. 4. 2027" });
  await captureScreen("mortgage-existing-2");
  await app.tap(CONTINUE);
  await captureScreen("mortgage-existing-3");
  await app.tap(/^(Save|Uložit)$/);
  await app.text(t.running.prompt).waitFor();
  await captureScreen("mortgage-running-prompt");
  await app.tap(t.running.refinance);
  await captureScreen("mortgage-refinance");
});

test("a client with several cases", async ({ app, server, selectLanguage, captureScreen }) => {
  const t = selectLanguage({ cs, en });
  const client = await server.client();
  await client.call(mortgageEndpoints.createExisting, {
    body: { ...EXISTING_LOAN, provider: "Granát Banka", ratePct: 3.9 },
  });
  await client.call(mortgageEndpoints.create, { body: LOAN });
  await runInTransaction(server.services, (scope) =>
    saveContractMortgage(scope, client.user.id, null, {
      provider: "Opuka Spořitelna",
      fixationEnd: "2027-05-01",
    }),
  );
  await app.openAs(client, "/mortgage");
  await captureScreen("mortgage-list");
  await app.tap(/^Granát Banka/);
  await app.text(t.running.verdict.stay).waitFor();
  await captureScreen("mortgage-running-stay");
  await app.page.goBack();
  await app.tap(/^Opuka Spořitelna/);
  await captureScreen("mortgage-running-incomplete");
});

test("the adviser's panel", async ({ app, anotherApp, server, selectLanguage, captureScreen }) => {
  const t = selectLanguage({ cs, en });
  const [client, adviser] = await Promise.all([server.client(), server.adviser()]);
  const { id } = await submitApplication(client, LOAN, "Volejte prosím odpoledne.");
  const params = { id: await findWorkItemId(server, id) };
  await adviser.call(queueEndpoints.claim, { params });
  await adviser.call(mortgageEndpoints.approve, { params });

  const wideApp = await anotherApp(WIDE_WINDOW);
  await wideApp.openAs(adviser, "/staff");
  await wideApp.tap(/Home purchase mortgage|Hypotéka na koupi/);
  await captureScreen("mortgage-staff-wide", wideApp);

  await app.openAs(adviser, `/staff/item/${params.id}`);
  await captureScreen("mortgage-staff");
  await app.tap(t.staff.sign);
  await captureScreen("mortgage-staff-signing");

  await adviser.call(mortgageEndpoints.close, { params, body: { reason: "Prodávající od koupě ustoupil." } });
  await app.openAs(client, `/mortgage/${id}`);
  await captureScreen("mortgage-closed");
});
