import { planContent, rehearsalScripts } from "@/content/negotiation";
import { common as commonCs } from "@/locales/cs/common";
import { negotiation as cs } from "@/locales/cs/negotiation";
import { common as commonEn } from "@/locales/en/common";
import { negotiation as en } from "@/locales/en/negotiation";
import { mortgageEndpoints } from "@/shared/mortgage";
import { negotiationEndpoints } from "@/shared/negotiation";
import { CHEAP_LOAN, FIRST_FLAT, REFIXING_LOAN } from "@/tests/support/negotiation";
import { test } from "./fixtures";

const OFFERS = [
  { bank: "Opuka Spořitelna", ratePct: 5.29, fixationYears: 5 },
  {
    bank: "Jantar Banka",
    ratePct: 4.49,
    fixationYears: 5,
    insuranceMonthlyCzk: 1450,
    uninsuredRatePct: 4.69,
  },
  { bank: "Granát Banka", ratePct: 4.84, fixationYears: 3, validUntil: "2027-01-02" },
  {
    bank: "Křemen Bank",
    ratePct: 4.54,
    fixationYears: 5,
    upfrontFeesCzk: 3900,
    requiresAccount: true,
    validUntil: "2027-01-28",
  },
  { bank: "Opuka Spořitelna", ratePct: 4.99, fixationYears: 5 },
];

async function createRefixingClient(server) {
  const client = await server.client();
  const { id } = await client.call(mortgageEndpoints.createExisting, { body: REFIXING_LOAN });
  for (const body of OFFERS) await client.call(negotiationEndpoints.createOffer, { params: { id }, body });
  return { client, id };
}

test.beforeAll(({ server }) => server.loadRateCards());

test("negotiation without a case", async ({ app, server, selectLanguage, captureScreen }) => {
  const t = selectLanguage({ cs, en });
  await app.openAs(await server.client(), "/negotiation");
  await captureScreen("negotiation-start");
  await app.choose(t.tabs.tips);
  await captureScreen("negotiation-tips-general");
  await app.fill({ [t.tips.search]: "xyz" });
  await captureScreen("negotiation-tips-empty");
});

test("negotiation plan with offers", async ({ app, server, selectLanguage, captureScreen }) => {
  const t = selectLanguage({ cs, en });
  const { client } = await createRefixingClient(server);
  await app.openAs(client, "/negotiation");
  await captureScreen("negotiation-start-with-case");
  await app.tap(t.start.openPlan);
  await captureScreen("negotiation-plan");
  await app.tap(new RegExp(selectLanguage(planContent.tips.rate[0]).title));
  await captureScreen("negotiation-tip");
  await app.page.goBack();
  await app.tap(t.takeAlong.meeting);
  await app.page.getByRole("checkbox").first().click();
  await app.tap(t.meeting.showLimit);
  await captureScreen("negotiation-meeting");
  await app.tap(t.meeting.recordOffer);
  await captureScreen("negotiation-offer-form");
  await app.page.goBack();
  await app.page.goBack();
  for (const tab of ["tips", "offers", "rehearse"]) {
    await app.choose(t.tabs[tab]);
    await captureScreen(`negotiation-${tab}`);
  }
  await app.choose(t.tabs.plan);
  await app.tap(t.takeAlong.letters);
  await captureScreen("negotiation-letters");
  await app.tap(new RegExp(selectLanguage(planContent.letters[0]).title));
  await captureScreen("negotiation-letter");
});

test("negotiation plans of other situations", async ({ app, server, selectLanguage, captureScreen }) => {
  const client = await server.client({ age: 29 });
  const firstFlat = await client.call(mortgageEndpoints.create, { body: FIRST_FLAT });
  const cheapLoan = await client.call(mortgageEndpoints.createExisting, { body: CHEAP_LOAN });
  const unpricedLoan = await client.call(mortgageEndpoints.create, {
    body: { amount: 150_000, propertyValue: 3_000_000, termYears: 40 },
  });
  await app.openAs(client, `/negotiation/plan/${firstFlat.id}`);
  await captureScreen("negotiation-plan-new");
  await app.open(`/negotiation/plan/${cheapLoan.id}`);
  await captureScreen("negotiation-plan-stay");
  await app.open(`/negotiation/plan/${unpricedLoan.id}`);
  await captureScreen("negotiation-plan-no-rates");
  await app.choose(selectLanguage({ cs, en }).tabs.offers);
  await captureScreen("negotiation-offers-empty");
});

test("negotiation rehearsal", async ({ app, server, selectLanguage, captureScreen }) => {
  const t = selectLanguage({ cs, en });
  const common = selectLanguage({ cs: commonCs, en: commonEn });
  const { client, id } = await createRefixingClient(server);
  const selectFirstReply = () => app.page.getByRole("button", { name: /^[„“]/ }).first().click();

  await app.openAs(client, `/negotiation/rehearsal/${rehearsalScripts[0].id}?caseId=${id}`);
  await captureScreen("negotiation-rehearsal-intro");
  await app.tap(t.rehearsal.start);
  await captureScreen("negotiation-rehearsal-step");
  for (let stepNumber = 1; stepNumber <= 4; stepNumber++) {
    await selectFirstReply();
    await app.tap(common.continue);
  }
  await selectFirstReply();
  await captureScreen("negotiation-rehearsal-feedback");
  await app.tap(t.rehearsal.showResult);
  await captureScreen("negotiation-rehearsal-result");
});
