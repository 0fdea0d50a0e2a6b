import { createStatementFile } from "@/dev/invest/bank";
import { createCsvFile, createPricesFile } from "@/dev/invest/market";
import { DYNAMIC_ANSWERS } from "@/dev/invest/sample-answers";
import { invest as cs } from "@/locales/cs/invest";
import { operations as operationsCs } from "@/locales/cs/operations";
import { invest as en } from "@/locales/en/invest";
import { operations as operationsEn } from "@/locales/en/operations";
import { investEndpoints } from "@/shared/invest";
import { payoutEndpoints } from "@/shared/payouts";
import { queueEndpoints } from "@/shared/queue";
import { answerStep } from "@/tests/e2e/invest-steps";
import { grantCashback } from "@/tests/support/cashback";
import { advanceDays, createInvestor, setPayoutAccount } from "@/tests/support/invest";
import { test } from "./fixtures";

// Without the seed there are no funds.
test.beforeEach(({ seed }) => void seed);

test("a new investor", async ({ app, server, selectLanguage, captureScreen }) => {
  const t = selectLanguage({ cs, en });
  const client = await server.client();
  await app.openAs(client, "/invest");
  await captureScreen("invest-introduction");
  await app.tap(t.welcome.start);
  for (const step of Object.keys(t.questionnaire.steps)) {
    await answerStep(app, t, step);
    await captureScreen(`invest-questionnaire-${step}`);
    await app.tap(new RegExp(`^(Continue|Pokračovat|${t.questionnaire.submit})$`));
  }
  await app.button(t.open.title).waitFor();
  await captureScreen("invest-proposal");
  await app.tap(t.open.title);
  await captureScreen("invest-open");
  await client.call(investEndpoints.saveAnswers, {
    body: { ...DYNAMIC_ANSWERS, purpose: "reserve", horizon: "under2" },
  });
  await app.open("/invest/proposal");
  await app.text(t.proposal.noneTitle).waitFor();
  await captureScreen("invest-proposal-none");
});

test("an account without a deposit", async ({ app, server, selectLanguage, captureScreen }) => {
  const t = selectLanguage({ cs, en });
  await app.openAs(await createInvestor(server), "/invest");
  await captureScreen("invest-opening");
  await app.tap(t.recurring.short);
  await app.fill({ [t.recurring.amount]: "400" });
  await app.tap(t.recurring.submit);
  await captureScreen("invest-recurring-form");
  await app.open("/invest/transactions");
  await captureScreen("invest-transactions-empty");
  await app.open("/invest/withdraw");
  await captureScreen("invest-withdraw-empty");
});

test("two years of history", async ({ app, seed, captureScreen }) => {
  await app.openAs(seed.tereza, "/invest");
  await captureScreen("invest-portfolio");
  for (const name of ["deposit", "recurring", "withdraw", "transactions"]) {
    await app.open(`/invest/${name}`);
    await captureScreen(`invest-${name}`);
  }
  await app.open("/invest/transactions");
  await app.page.getByRole("button", { expanded: false }).first().click();
  await captureScreen("invest-transactions-expanded");
  await app.openAs(seed.martin, "/invest");
  await captureScreen("invest-portfolio-rebalanced");
});

test("cashback and the payout account", async ({ app, server, seed, captureScreen }) => {
  const client = await server.client();
  await app.openAs(client, "/cashback");
  await captureScreen("cashback-empty");
  await app.open("/profile/payout-account");
  await captureScreen("payout-account-empty");
  await grantCashback(server, client, 140);
  await grantCashback(server, client, 240, { isConfirmed: false });
  await app.open("/cashback");
  await captureScreen("cashback-conditions-missing");
  await setPayoutAccount(server, client);
  await setPayoutAccount(server, client, "19-2000145399/0800");
  await app.open("/profile/payout-account");
  await captureScreen("payout-account-held");
  await app.openAs(seed.tereza, "/cashback");
  await captureScreen("cashback");
});

for (const [suffix, viewport] of [
  ["", undefined],
  ["-wide", { width: 1280, height: 800 }],
] as const) {
  test(`staff operations${suffix}`, async ({ app, server, seed, selectLanguage, captureScreen }) => {
    const t = selectLanguage({ cs: operationsCs, en: operationsEn });
    const { adviser } = seed;
    if (viewport) await app.page.setViewportSize(viewport);
    await grantCashback(server, seed.martin, 442);
    await app.openAs(adviser, "/staff/operations");
    await captureScreen(`operations${suffix}`);

    await app.open("/staff/operations/payouts");
    await captureScreen(`operations-run-preview${suffix}`);
    const { id } = await adviser.call(payoutEndpoints.startRun, { body: {} });
    await app.open("/staff/operations/payouts");
    await captureScreen(`operations-run-open${suffix}`);
    await adviser.call(payoutEndpoints.cancelRun, { params: { id } });

    const [item] = await server.sql("select id from work_items where kind = 'payment'");
    await adviser.call(queueEndpoints.claim, { params: item });
    await app.open(viewport ? `/staff?item=${item.id}` : `/staff/item/${item.id}`);
    await captureScreen(`operations-payment${suffix}`);

    advanceDays(server, 5);
    const today = server.clock.today();
    const { variableSymbol } = await seed.tereza.call(investEndpoints.getAccount);
    const rows = [
      { variableSymbol, amountHaler: 250_000 },
      { variableSymbol, amountHaler: 40_000 },
      { amountHaler: -14_950 },
    ];
    await app.open("/staff/operations/statement");
    await captureScreen(`operations-statement${suffix}`);
    await app.chooseFile(
      t.file.choose,
      createStatementFile({ openingOn: today, closingOn: today, openingHaler: 12_840_000 }, rows),
    );
    await app.button(t.file.import).waitFor();
    await captureScreen(`operations-statement-preview${suffix}`);

    await app.open("/staff/operations/market-data");
    await app.chooseFile(
      t.file.choose,
      createCsvFile([
        ["Symbol", "Datum", "Cena"],
        ["SVET", "01/02/2027", 2500],
      ]),
    );
    await app.text(t.file.refused).waitFor();
    await captureScreen(`operations-prices-refused${suffix}`);
    const prices = { worldShares: 262, emergingShares: 870, governmentBonds: 103.2, companyBonds: 128.05 };
    await app.chooseFile(
      t.file.choose,
      createPricesFile([today], (assetClass) => prices[assetClass]),
    );
    await app.button(t.file.import).waitFor();
    await captureScreen(`operations-prices-preview${suffix}`);
  });
}
