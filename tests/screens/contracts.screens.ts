import {
  claimRecord,
  confirmContract,
  FLAT_ANSWERS,
  requestContract,
  uploadContract,
} from "@/dev/contracts/actions";
import { photographDocument } from "@/dev/contracts/capture";
import { renderLockedSample, renderSample } from "@/dev/contracts/samples";
import { common as commonCs } from "@/locales/cs/common";
import { contracts as cs } from "@/locales/cs/contracts";
import { common as commonEn } from "@/locales/en/common";
import { contracts as en } from "@/locales/en/contracts";
import { contractEndpoints, retrievalEndpoints } from "@/shared/contracts";
import { healthEndpoints } from "@/shared/health";
import { queueEndpoints } from "@/shared/queue";
import { WIDE_WINDOW } from "@/tests/e2e/fixtures";
import { drawSignature } from "@/tests/support/contracts-browser";
import { FIRST_DAY, type TestServer } from "@/tests/support/test-server";
import { test } from "./fixtures";

async function createFlatCase(server: TestServer) {
  await server.loadRateCards();
  const client = await server.client({}, "Tereza Veselá");
  await client.call(healthEndpoints.addAsset, {
    body: { kind: "flat", label: "Byt v Brně", valueCzk: 6_000_000 },
  });
  return { client, contract: await uploadContract(client, [await renderSample("flat", FIRST_DAY)]) };
}

async function createClaimedCase(server: TestServer) {
  const { client, contract } = await createFlatCase(server);
  await confirmContract(client, contract);
  await client.call(contractEndpoints.saveRatingAnswers, {
    params: { id: contract.id },
    body: { answers: FLAT_ANSWERS },
  });
  const adviser = await server.adviser();
  return { client, contract, adviser, item: await claimRecord(server, adviser, contract.id) };
}

test("adding a contract", async ({ app, server, selectLanguage, captureScreen }) => {
  const t = selectLanguage({ cs, en });
  const client = await server.client();
  await app.openAs(client, "/contracts");
  await captureScreen("contracts-empty");
  await app.tap(t.add.title);
  await captureScreen("contracts-add");
  const [firstPhoto, secondPhoto] = await photographDocument(await renderSample("flat", FIRST_DAY), 1);
  await app.chooseFile(t.add.photo, firstPhoto);
  await app.chooseFile(t.add.addPage, secondPhoto);
  await captureScreen("contracts-add-pages");

  const { id } = await uploadContract(client, [await renderLockedSample()]);
  await app.open(`/contracts/${id}`);
  await captureScreen("contracts-detail-failed");
});

test("confirming a contract", async ({ app, server, selectLanguage, captureScreen }) => {
  const t = selectLanguage({ cs, en });
  const { client, contract } = await createFlatCase(server);
  await app.openAs(client, `/contracts/${contract.id}`);
  await captureScreen("contracts-detail-unconfirmed");
  await app.tap(new RegExp(`^${t.fields.premium}`));
  await captureScreen("contracts-page");
  await app.tap(selectLanguage({ cs: commonCs, en: commonEn }).close);
  await app.tap(t.detail.checkDetails);
  await captureScreen("contracts-edit");
  await app.tap(t.form.confirm);
  await app.text(t.comparison.title).waitFor();
  await captureScreen("contracts-detail");
  await app.tap(new RegExp(`^${t.comparison.title}`));
  await captureScreen("contracts-compare");

  const common = selectLanguage({ cs: commonCs, en: commonEn });
  for (const [index, value] of ["Lipová 14", "602 00", "62"].entries())
    await app.page.getByRole("textbox").nth(index).fill(value);
  await app.page.getByRole("radio").first().click();
  await app.tap(common.continue);
  for (const option of await app.page.getByRole("radio", { name: common.yes, exact: true }).all())
    await option.click();
  await app.tap(t.comparison.submit);
  await app.text(t.comparison.saved).waitFor();
});

test("removing a page", async ({ app, server, selectLanguage, captureScreen }) => {
  const t = selectLanguage({ cs, en });
  const client = await server.client();
  const photos = await photographDocument(await renderSample("flat", FIRST_DAY), 1);
  const { id } = await uploadContract(client, photos);
  await app.openAs(client, `/contracts/${id}`);
  await captureScreen("contracts-detail-photos");
  await app.tap(t.add.removeFile.replace("{{name}}", photos[0].name));
  await captureScreen("contracts-remove-page");
  await app.tap(t.files.remove);
  await app.text(t.files.removed).waitFor();
  await app.text(t.progress.review.title).waitFor();
  await captureScreen("contracts-detail-page-removed");
});

test("published reports and the list", async ({ app, server, captureScreen }) => {
  const { client, contract, adviser, item } = await createClaimedCase(server);
  await adviser.call(queueEndpoints.publish, item);
  const pension = await confirmContract(
    client,
    await uploadContract(client, [await renderSample("pension", FIRST_DAY)]),
    { contribution: 1700 },
  );
  await adviser.call(queueEndpoints.publish, await claimRecord(server, adviser, pension.id));
  await confirmContract(client, await uploadContract(client, [await renderSample("mortgage", FIRST_DAY)]));
  await uploadContract(client, [await renderSample("car", FIRST_DAY)]);
  await requestContract(client);

  await app.openAs(client, "/contracts");
  await captureScreen("contracts-list");
  await app.open(`/contracts/${contract.id}/report`);
  await captureScreen("contracts-report");
  await app.open(`/contracts/${pension.id}/report`);
  await captureScreen("contracts-report-good");
});

test("requesting a contract", async ({ app, server, selectLanguage, captureScreen }) => {
  const { retrieval: t } = selectLanguage({ cs, en });
  const common = selectLanguage({ cs: commonCs, en: commonEn });
  await app.openAs(await server.client(), "/contracts/requests/new");
  await app.tap(`${t.insurer}: ${common.form.choose}`);
  await app.choose(/^Direct/);
  await app.fill({ [t.birthDate]: "17. 5. 1990" });
  await captureScreen("contracts-request-insurer");
  await app.tap(common.continue);
  await app.tap(t.sign);
  await drawSignature(app, t.pad);
  await captureScreen("contracts-request-signature");
  await app.tap(common.done);
  await captureScreen("contracts-request-consent");
  await app.tap(t.submit);
  await app.text(t.waiting).waitFor();
  await captureScreen("contracts-request");
});

test("a request with a typed signature that fails", async ({
  app,
  server,
  selectLanguage,
  captureScreen,
}) => {
  const { retrieval: t } = selectLanguage({ cs, en });
  const common = selectLanguage({ cs: commonCs, en: commonEn });
  const [client, adviser] = await Promise.all([server.client(), server.adviser()]);
  await app.openAs(client, "/contracts/requests/new?provider=Direct pojišťovna");
  await app.fill({ [t.birthDate]: "17. 5. 1990" });
  await app.tap(common.continue);
  await app.fill({ [t.typedSignature]: client.user.fullName });
  await captureScreen("contracts-request-typed");
  await app.tap(t.submit);
  await app.text(t.waiting).waitFor();

  const [{ id }] = (await client.call(retrievalEndpoints.list)).items;
  const reason = selectLanguage({
    cs: "Pojišťovna na toto jméno žádnou smlouvu nevede.",
    en: "The insurer has no contract under this name.",
  });
  await adviser.call(retrievalEndpoints.fail, {
    ...(await claimRecord(server, adviser, id)),
    body: { reason },
  });
  await app.open("/contracts");
  await app.text(t.statuses.failed).waitFor();
  await captureScreen("contracts-empty-with-request");
  await app.tap(new RegExp(t.statuses.failed));
  await captureScreen("contracts-request-failed");
});

test("the adviser's panels", async ({ app, anotherApp, server, selectLanguage, captureScreen }) => {
  const { client, adviser, item } = await createClaimedCase(server);
  const retrievalItem = await claimRecord(
    server,
    adviser,
    (await requestContract(client, { contractNumber: "4410027781" })).id,
  );
  await adviser.call(retrievalEndpoints.send, {
    ...retrievalItem,
    body: { email: "smlouvy@vltavin.example" },
  });
  await app.openAs(adviser, `/staff/item/${item.params.id}`);
  await captureScreen("contracts-staff-review");
  await app.tap(selectLanguage({ cs, en }).staff.editFinding);
  await captureScreen("contracts-staff-finding");
  await app.open(`/staff/item/${retrievalItem.params.id}`);
  await captureScreen("contracts-staff-retrieval");
  const { staff: t } = selectLanguage({ cs, en });
  await app.tap(t.receive);
  await app.chooseFile(t.addFiles, await renderSample("flat", FIRST_DAY));
  await captureScreen("contracts-staff-reply");

  const wideApp = await anotherApp(WIDE_WINDOW);
  await wideApp.openAs(adviser, `/staff?item=${item.params.id}`);
  await captureScreen("contracts-staff-review-wide", wideApp);
  await wideApp.open(`/staff?item=${retrievalItem.params.id}`);
  await captureScreen("contracts-staff-retrieval-wide", wideApp);
});
