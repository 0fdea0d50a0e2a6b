import { findWorkItemId } from "@/dev/work-items";
import { mortgageEndpoints } from "@/shared/mortgage";
import { EXISTING_LOAN } from "@/tests/support/mortgage";
import { expect, test } from "./fixtures";

test.beforeAll(({ server }) => server.loadRateCards());

test("acceptance check 5: 4,000,000 against 4,200,000 is blocked", async ({ app, server }) => {
  const client = await server.client();
  await app.openAs(client, "/mortgage");
  await app.tap("Start a new mortgage");
  await app.fill({ "Property value": "4 200 000", "Loan amount": "4 000 000" });
  await app.tap("Save and continue");

  await expect(app.text("Please correct the marked fields.")).toBeVisible();
  await expect(app.text(/exceeds 90%.*220,000\sCZK more deposit/)).toBeVisible();
  expect((await client.call(mortgageEndpoints.list)).items).toEqual([]);
});

test("acceptance check 6: signing 2,500,000 confirms a cashback of 6,000", async ({
  app,
  anotherApp,
  server,
}) => {
  const client = await server.client();

  await test.step("the client completes the five steps", async () => {
    await app.openAs(client, "/mortgage/new");
    await app.fill({ "Property value": "4 000 000", "Loan amount": "3 000 000" });
    await app.tap("Save and continue");
    await app.tap("Next: Income check");
    await expect(app.text("Within your means")).toBeVisible();
    await app.tap("Save and continue");
    await app.choose(/^Granát Banka/);
    await app.tap("Continue with Granát Banka");
    await app.tick("Title deed");
    await app.tap("Continue");
    await app.fill({ Phone: "601 123 456" });
    await app.tick(/^I agree/);
    await app.tap("Send application");
    await expect(app.button(/9,000\sCZK cashback.*Pending until you sign/)).toBeVisible();
  });

  await test.step("the adviser approves it and signs a lower amount", async () => {
    const [application] = (await client.call(mortgageEndpoints.list)).items;
    const adviserApp = await anotherApp();
    await adviserApp.openAs(
      await server.adviser(),
      `/staff/item/${await findWorkItemId(server, application.id)}`,
    );
    await adviserApp.tap("Claim");
    await adviserApp.tap("Approve");
    await adviserApp.page.getByRole("dialog").getByRole("button", { name: "Approve" }).click();
    await adviserApp.tap("Mark as signed");
    await adviserApp.fill({ "Final amount": "2 500 000" });
    await adviserApp.tap("Confirm signing");
    await expect(adviserApp.text(/Signed for 2,500,000\sCZK/)).toBeVisible();
  });

  await app.open("/cashback");
  await expect(app.text(/^Confirmed$/)).toBeVisible();
  await expect(app.button(/Home purchase mortgage.*6,000\sCZK/)).toBeVisible();
});

test("the refinance prompt leads to a prefilled refinancing case", async ({ app, server }) => {
  const client = await server.client();
  await client.call(mortgageEndpoints.createExisting, {
    body: { ...EXISTING_LOAN, fixationEnd: "2028-07-07" },
  });
  server.clock.moveTo("2028-01-07");

  await app.openAs(client, "/notifications");
  await app.tap(/Your mortgage fixation ends soon/);
  await expect(app.button(/^Now is the time to negotiate/)).toBeVisible();
  await app.tap("Start refinancing");
  await app.tap("Save and continue");

  // 2,000,000 at 6 % over 20 years leaves 1,946,604 after 12 instalments.
  await expect(app.button(/^Your loan.*1,946,604\sCZK · 19 years/)).toBeVisible();
});
