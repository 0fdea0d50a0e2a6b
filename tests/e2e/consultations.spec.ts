import { createClaimedConsultation, createConsultation } from "@/tests/support/consultations";
import { expect, test, WIDE_WINDOW } from "./fixtures";

test("a client and an adviser chat in two browsers without a refresh", async ({
  app,
  anotherApp,
  server,
}) => {
  await app.openAs(await server.client({}, "Olga Křížová"), "/consultations");
  await app.tap("Ask an adviser");
  await app.choose("Mortgage");
  await app.fill({ "Your question": "Three years or <b>five</b>?" });
  await app.tap("Send question");
  await expect(app.text("Waiting for an adviser")).toBeVisible();

  const staffApp = await anotherApp(WIDE_WINDOW);
  await staffApp.openAs(await server.adviser(), "/staff");
  await staffApp.fill({ "Client’s name or phone": "krizova" });
  await staffApp.tap(/Olga Křížová/);
  await expect(staffApp.text("Three years or <b>five</b>?")).toBeVisible();
  await expect(staffApp.text("50,000 CZK")).toBeVisible();
  await staffApp.tap("Claim");
  await staffApp.fill({ "Reply to the client": "Five years is safer." });
  await staffApp.tap("Send");

  await expect(app.text("Five years is safer.")).toBeVisible();
  await expect(staffApp.text("The client has read this")).toBeVisible();
  await app.fill({ Message: "Thank you!" });
  await app.tap("Send");
  await expect(staffApp.text("Thank you!")).toBeVisible();

  await staffApp.tap("Finish");
  await staffApp.tap("Finish anyway");
  await expect(app.text("This consultation is finished.")).toBeVisible();
});

test("Retry after a lost response does not duplicate the message", async ({ app, server }) => {
  const client = await server.client();
  const { params } = await createConsultation(server, client);
  await app.openAs(client, `/consultations/${params.id}`);
  await app.page.route("**/messages", (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await app.fill({ Message: "Are you there?" });
  await app.tap("Send");
  await expect(app.text("Not sent")).toBeVisible();

  await app.tap("Retry");
  await expect(app.text(/Not sent|Sending/)).toBeHidden();
  await expect(app.page.getByText("Are you there?")).toHaveCount(1);
});

test("the bell on Home leads to an adviser's reply", async ({ app, server }) => {
  const client = await server.client();
  const { sendReply } = await createClaimedConsultation(server, client, await server.adviser());
  await sendReply("Five years is safer.");
  await app.openAs(client);
  await app.tap("Notifications, 1 unread");
  await app.tap(/New message from your adviser/);
  await expect(app.text("Five years is safer.")).toBeVisible();

  await app.tap("Back");
  await app.tap("Back");
  await expect(app.button("Notifications")).toBeVisible();
});
