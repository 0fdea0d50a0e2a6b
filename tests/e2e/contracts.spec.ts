import { claimRecord, confirmContract, requestContract } from "@/dev/contracts/actions";
import { renderSample } from "@/dev/contracts/samples";
import { contractEndpoints, retrievalEndpoints } from "@/shared/contracts";
import { drawSignature } from "@/tests/support/contracts-browser";
import { FIRST_DAY } from "@/tests/support/test-server";
import { expect, test } from "./fixtures";

test("an uploaded PDF is ready with findings and reasons once an adviser publishes it", async ({
  app,
  anotherApp,
  server,
}) => {
  await app.openAs(await server.client({ debts: 4_000_000 }), "/contracts");
  await app.tap("Add contract");
  await app.chooseFile("Choose a file", await renderSample("life", FIRST_DAY, { premium: 7200 }));
  await app.tap("Upload and check");
  await app.tap("Check the details");
  await expect(app.field("Yearly premium")).toHaveValue("7 200");
  await app.tap("Confirm the details");
  await expect(app.text("Compare the price")).toBeVisible();

  const staffApp = await anotherApp();
  await staffApp.openAs(await server.adviser(), "/staff");
  await staffApp.tap(/Contract check: Life insurance/);
  await staffApp.tap("Claim");
  await expect(staffApp.text("Page 1 of 1")).toBeVisible();
  await staffApp.tap("Publish to the client");
  await staffApp.page.getByRole("dialog").getByRole("button", { name: "Publish to the client" }).click();
  await expect(staffApp.text(/^Published on/)).toBeVisible();

  await app.page.reload();
  await expect(app.text("Your report is ready")).toBeVisible();
  await app.tap("See the report");
  await expect(app.text("Your life cover would not clear your debts")).toBeVisible();
  await expect(app.text(/You owe 4,000,000\sCZK/)).toBeVisible();
});

test("offline, the stored contracts are listed under the banner and Add is disabled", async ({
  app,
  server,
}) => {
  const client = await server.client();
  await confirmContract(
    client,
    await client.call(contractEndpoints.create, {
      body: { type: "pension", provider: "Lípa", contribution: 1000 },
    }),
  );
  await app.openAs(client, "/contracts");
  await expect(app.text("Pension savings")).toBeVisible();
  await app.tab("Home");
  await app.goOffline();
  await app.tab("Contracts");
  await expect(app.text("You are offline. Showing saved data.")).toBeVisible();
  await expect(app.text("Pension savings")).toBeVisible();
  await expect(app.button("Add contract")).toBeDisabled();
});

test("a request to obtain a contract is sent only with a signature", async ({ app, server }) => {
  await app.openAs(await server.client(), "/contracts/add");
  await app.tap("Get it for me");
  await app.tap("Insurer: Choose");
  await app.choose(/^Direct pojišťovna/);
  await app.fill({ "Date of birth": "17. 5. 1990" });
  await app.tap("Continue");
  await app.tap("Send the request");
  await expect(app.text(/^Please sign/)).toBeVisible();

  await app.tap("Tap to sign");
  await drawSignature(app, "Signature area");
  await app.tap("Done");
  await app.tap("Send the request");
  await expect(app.text("Request received")).toBeVisible();
});

test("an adviser uploads the insurer's reply as several files", async ({ app, server }) => {
  const [client, adviser] = await Promise.all([server.client(), server.adviser()]);
  const item = await claimRecord(server, adviser, (await requestContract(client)).id);
  await app.openAs(adviser, `/staff/item/${item.params.id}`);
  await app.tap("Mail the consent");
  await app.fill({ "Insurer’s e-mail": "smlouvy@vltavin.example" });
  await app.tap("Mail the consent");
  await app.text("The consent is on its way to smlouvy@vltavin.example").waitFor();

  await app.tap("Upload the contract");
  const contractPdf = await renderSample("flat", FIRST_DAY);
  const amendmentPdf = { ...(await renderSample("flat", FIRST_DAY, { premium: 5000 })), name: "Dodatek.pdf" };
  await app.chooseFile("Add files", contractPdf);
  await app.chooseFile("Add files", amendmentPdf);
  await app.text(amendmentPdf.name).waitFor();
  await app.tap("Upload the contract");
  await app.text("Contract obtained").waitFor();

  const { items } = await client.call(contractEndpoints.list);
  expect(items).toMatchObject([{ fileNames: [contractPdf.name, amendmentPdf.name] }]);
});

test("a failed request is repeated with its insurer and number", async ({ app, server }) => {
  const [client, adviser] = await Promise.all([server.client(), server.adviser()]);
  const { id } = await requestContract(client, {
    provider: "Direct pojišťovna",
    contractNumber: "4410027781",
  });
  const item = await claimRecord(server, adviser, id);
  await adviser.call(retrievalEndpoints.fail, { ...item, body: { reason: "The number is unknown." } });
  await app.openAs(client, `/contracts/requests/${id}`);
  await app.tap("Make a new request");
  await expect(app.button("Insurer: Direct pojišťovna")).toBeVisible();
  await expect(app.field(/^Contract number/)).toHaveValue("4410027781");
});
