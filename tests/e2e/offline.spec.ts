import type { Actor } from "@/dev/actor";
import { claimRecord, requestContract } from "@/dev/contracts/actions";
import { retrievalEndpoints } from "@/shared/contracts";
import { mortgageEndpoints } from "@/shared/mortgage";
import { EXISTING_LOAN } from "@/tests/support/mortgage";
import type { App } from "./app";
import { expect, test } from "./fixtures";

async function openHomeAndDisconnect(app: App, client: Actor) {
  await app.openAs(client);
  await app.text("Financial health").waitFor();
  await app.goOffline();
}

test("cached mortgages are listed without the unavailable state", async ({ app, server }) => {
  const client = await server.client();
  await client.call(mortgageEndpoints.createExisting, { body: EXISTING_LOAN });
  await openHomeAndDisconnect(app, client);
  await app.tab("Products");
  await app.tap(/Compare banks/);
  await expect(app.text("Your mortgages")).toBeVisible();
  await expect(app.text("Not available offline")).toBeHidden();
});

test("goal ideas are disabled until the connection returns", async ({ app, server }) => {
  await openHomeAndDisconnect(app, await server.client());
  await app.tab("Goals");
  await expect(app.button("Travel")).toBeDisabled();
  await app.page.context().setOffline(false);
  await expect(app.button("Travel")).toBeEnabled();
});

test("marking all notifications as read is disabled", async ({ app, server }) => {
  const [client, adviser] = await Promise.all([server.client(), server.adviser()]);
  const item = await claimRecord(server, adviser, (await requestContract(client)).id);
  await adviser.call(retrievalEndpoints.fail, { ...item, body: { reason: "The number is unknown." } });
  await openHomeAndDisconnect(app, client);
  await app.tap(/^Notifications/);
  await expect(app.button("Mark all as read")).toBeDisabled();
});
