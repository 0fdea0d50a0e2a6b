import { strFromU8, unzipSync } from "fflate";
import { PASSWORD } from "@/dev/settings";
import { grantCashback } from "@/tests/support/cashback";
import { orderPolicy } from "@/tests/support/privacy";
import { expect, test } from "./fixtures";

test("a client downloads their data as a ZIP", async ({ app, server }) => {
  const client = await server.client();
  await app.openAs(client, "/profile");
  await app.tap(/^Download my data/);

  await app.fill({ Password: PASSWORD });
  const file = await app.downloadFile("Download");

  const entries = unzipSync(file.bytes);
  expect(file.name).toBe("opora-2027-01-07.zip");
  expect(JSON.parse(strFromU8(entries["records/users.json"]))).toMatchObject([{ email: client.user.email }]);
});

test("a client withdraws an optional consent", async ({ app, server }) => {
  await server.loadRateCards();
  const client = await server.client();
  await orderPolicy(server, client);
  await app.openAs(client, "/profile/consents");

  await app.tap("Withdraw consent");
  await app.page.getByRole("dialog").getByRole("button", { name: "Withdraw consent" }).click();

  await expect(app.text(/Withdrawn on 7.January.2027/)).toBeVisible();
});

test("a client deletes their account with a code", async ({ app, server }) => {
  const client = await server.client();
  await grantCashback(server, client, 150);
  await app.openAs(client, "/profile");
  await app.tap(/^Delete account/);
  await expect(app.text(/^150.CZK$/)).toBeVisible();

  await app.tap("Continue to deletion");
  await app.tap("Send me a code by e-mail");
  await app.fill({ Code: await server.mailbox.takeCode(client.user.email) });
  await app.tap("Delete my account");

  await expect(app.text("Your account is deleted.")).toBeVisible();
  await expect(app.button("Create an account")).toBeVisible();
  expect(await server.sql("select from users where id = $1", [client.user.id])).toEqual([]);
});
