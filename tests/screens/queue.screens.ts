import { claimRecord } from "@/dev/contracts/actions";
import { runPayouts } from "@/dev/invest/bank";
import { submitApplication } from "@/dev/mortgage/applications";
import { operations as operationsCs } from "@/locales/cs/operations";
import { queue as cs } from "@/locales/cs/queue";
import { operations as operationsEn } from "@/locales/en/operations";
import { queue as en } from "@/locales/en/queue";
import { operationsEndpoints } from "@/shared/invest";
import { createClaimedConsultation } from "@/tests/support/consultations";
import { getOperator, importBankRows } from "@/tests/support/invest";
import { LOAN } from "@/tests/support/mortgage";
import { deleteAccount } from "@/tests/support/privacy";
import { test } from "./fixtures";

test("a takeover", async ({ app, server, selectLanguage, captureScreen }) => {
  const t = selectLanguage({ cs, en });
  const { itemParams } = await createClaimedConsultation(
    server,
    await server.client(),
    await server.adviser("Eva Malá"),
  );

  await app.openAs(await server.adviser(), `/staff/item/${itemParams.id}`);
  await captureScreen("queue-colleague");
  await app.tap(t.takeover.title);
  await app.fill({ [t.takeover.reason]: selectLanguage({ cs: "Eva je nemocná", en: "Eva is ill" }) });
  await captureScreen("queue-takeover");
  await app.tap(t.takeover.submit);
  await app.choose(/(Client and|Klient a) 1/);
  await captureScreen("queue-takeover-logged");
});

test("a deleted client's item", async ({ app, server, captureScreen }) => {
  const [client, adviser] = await Promise.all([server.client(), server.adviser()]);
  const { params } = await claimRecord(server, adviser, (await submitApplication(client, LOAN)).id);
  await deleteAccount(client);

  await app.openAs(adviser, `/staff/item/${params.id}`);
  await captureScreen("queue-deleted-client");
});

test("a returned refund", async ({ app, server, selectLanguage, captureScreen }) => {
  const t = selectLanguage({ cs: operationsCs, en: operationsEn });
  const adviser = await getOperator(server);
  await importBankRows(server, [{ variableSymbol: "778", amountHaler: 150_000, name: "Karel Novotný" }]);
  const [{ id }] = await server.sql(
    "select id from bank_movements where variable_symbol = '778' and kind = 'unmatched'",
  );
  await adviser.call(operationsEndpoints.refundPayment, await claimRecord(server, adviser, id));
  await runPayouts(adviser);
  const [{ symbol }] = await server.sql("select symbol::text from payouts where source_id = $1", [id]);
  await importBankRows(server, [
    { variableSymbol: symbol, amountHaler: -150_000 },
    { variableSymbol: symbol, amountHaler: 150_000 },
  ]);
  const { params } = await claimRecord(server, adviser, id);

  await app.openAs(adviser, `/staff/item/${params.id}`);
  await captureScreen("queue-returned-refund");
  await app.tap(t.payment.redirect.title);
  await captureScreen("queue-redirect-refund");
});
