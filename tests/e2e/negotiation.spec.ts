import { mortgageEndpoints } from "@/shared/mortgage";
import { negotiationEndpoints } from "@/shared/negotiation";
import { LOAN } from "@/tests/support/mortgage";
import { RIVAL_OFFER } from "@/tests/support/negotiation";
import { readPdfText } from "@/tests/support/pdf";
import { expect, test } from "./fixtures";

test.beforeAll(({ server }) => server.loadRateCards());

async function openOffers(app, server, offers = []) {
  const client = await server.client();
  const { id } = await client.call(mortgageEndpoints.create, { body: LOAN });
  for (const body of offers) await client.call(negotiationEndpoints.createOffer, { params: { id }, body });
  await app.openAs(client, `/negotiation/plan/${id}`);
  await app.choose("Offers");
}

test("a client goes from Products to a PDF brief with their figures", async ({ app, server }) => {
  await app.openAs(await server.client({ age: 29 }), "/products");
  await app.tap(/^Prepare to negotiate/);
  await app.tap(/^I am taking a new mortgage/);
  await app.fill({ "Loan amount": "3 520 000", "Property value": "4 000 000" });
  await app.tap("Show my plan");

  const file = await app.downloadFile("PDF brief");
  const text = await readPdfText(file.bytes);
  expect(text).toMatch(/Borrow 320,000\sCZK less/);
});

test("the plan of a refixing is recalculated after its loan is edited", async ({ app, server }) => {
  await app.openAs(await server.client(), "/negotiation");
  await app.tap(/^My fixation is ending/);
  await app.fill({ "Left to repay": "3 000 000", "Interest rate": "4,2" });
  await app.tap("Continue");
  await app.fill({ "Fixation began": "7. 6. 2025", "Fixation ends": "7. 6. 2027" });
  await app.tap("Continue");
  await app.tap("Show my plan");
  await app.tap(/refixing for 2\syears/);
  await app.tap("Continue");
  await app.choose("5 years");
  await app.tap("Continue");
  await app.tap("Save");
  await expect(app.button(/refixing for 5\syears/)).toBeVisible();
});

test("a second round from the same bank shows what negotiating won", async ({ app, server }) => {
  await openOffers(app, server);
  await app.tap("Add an offer");
  await app.fill({ Bank: "Granát Banka", "Offered rate": "5,2" });
  await app.tap("Save");
  await app.tap("Record a new round");
  await app.fill({ "Offered rate": "5" });
  await app.tap("Save");
  await expect(app.text("Negotiating won 24,868 CZK")).toBeVisible();
});

test("a deleted offer disappears from the list", async ({ app, server }) => {
  await openOffers(app, server, [RIVAL_OFFER]);
  await app.tap("Edit: Křemen Bank");
  await app.tap("Delete");
  await app.page.getByRole("dialog").getByRole("button", { name: "Delete" }).click();
  await expect(app.text("What have the banks offered?")).toBeVisible();
});

test("a rehearsal without a case ends with a result and the tip behind the weak reply", async ({
  app,
  server,
}) => {
  await app.openAs(await server.client(), "/negotiation/rehearsal/first-offer");
  await app.tap("Start the conversation");
  for (const reply of [/Is that the list rate/, /Here it is/, /who can approve/, /move my salary/]) {
    await app.tap(reply);
    await app.tap("Continue");
  }
  await app.tap(/I do not want to lose them/);
  await app.tap("Show the result");
  await expect(app.text("73,622 CZK")).toBeVisible();
  await expect(app.button("You have 14 days to think")).toBeVisible();
});
