import { confirmContract } from "@/dev/contracts/actions";
import { renderSample } from "@/dev/contracts/samples";
import { contractEndpoints } from "@/shared/contracts";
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
