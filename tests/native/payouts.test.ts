import { test } from "@jest/globals";
import { doesNotSee, newClient, openAs, sees } from "./app";

test("an unconfirmed e-mail replaces the payout account form", async () => {
  await openAs(newClient({}, { emailConfirmed: false }), "/profile/payout-account");

  await sees("Confirm your e-mail first");
  doesNotSee("Send me a code by e-mail");
});
