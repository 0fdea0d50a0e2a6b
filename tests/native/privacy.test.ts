import { expect, jest, test } from "@jest/globals";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { setStringAsync } from "expo-clipboard";
import { shareAsync } from "expo-sharing";
import { addInvestmentAccount } from "@/tests/fake-api/subjects/invest";
import { api, doesNotSee, fill, newClient, open, openAs, sees, tap } from "./app";
import { phone } from "./phone";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock("expo-mail-composer", () => ({ isAvailableAsync: async () => false }));

const PASSWORD = "zelena stodola";
const NEW_PASSWORD = "cervena studna";

const createClient = () => newClient({}, { password: PASSWORD });

test("deleting the account clears the secure store and the cache", async () => {
  await openAs(createClient(), "/profile/delete");

  await tap("Continue to deletion");
  await fill({ Password: PASSWORD });
  await tap("Delete my account");

  await sees("Create an account");
  expect(phone.keychain.size).toBe(0);
  expect((await AsyncStorage.getAllKeys()).join()).not.toContain("private:");
});

test("a wrong password shows an inline error", async () => {
  await openAs(createClient(), "/profile/delete/confirm");

  await fill({ Password: "wrong" });
  await tap("Delete my account");

  await sees("The password is wrong.");
});

test("invested money replaces the deletion with the steps to withdraw it", async () => {
  const client = createClient();
  addInvestmentAccount(api, client, 1000);

  await openAs(client, "/profile/delete");

  await sees("Close your investment account");
  doesNotSee("Continue to deletion");
});

test("the export opens the share sheet", async () => {
  await openAs(createClient(), "/profile/export");

  await fill({ Password: PASSWORD });
  await tap("Download");

  expect(shareAsync).toHaveBeenCalledTimes(1);
});

test("a user without a password sets one with a code", async () => {
  const client = newClient({}, { hasPassword: false });
  await openAs(client, "/profile/security");
  await tap(/^Set a password/);

  await tap("Send me a code by e-mail");
  await fill({ Code: api.table<string>("codes").get(client.email), "New password": NEW_PASSWORD });
  await tap("Save password");

  expect(client).toMatchObject({ password: NEW_PASSWORD });
});

test("switching back to the password discards a partly typed code", async () => {
  const client = createClient();
  await openAs(client, "/profile/password");
  await tap("Send me a code by e-mail");
  await fill({ Code: "12" });

  await tap("Use my password");
  await fill({ "Current password": PASSWORD, "New password": NEW_PASSWORD });
  await tap("Save password");

  expect(client).toMatchObject({ password: NEW_PASSWORD });
});

test("signing out everywhere returns to the welcome screen", async () => {
  await openAs(createClient(), "/profile/security");

  await tap("Sign out everywhere");
  await sees("Sign out everywhere?");
  await tap("Sign out everywhere");

  await sees("Create an account");
  expect(api.calls).toContain("POST /auth/logout/all");
});

test("the privacy notice opens before sign-up", async () => {
  await open("/sign-up");

  await tap("How we handle your data");

  await sees("Opora makléřská s.r.o.");
});

test("the broker's address is copied when there is no mail app", async () => {
  await openAs(createClient(), "/profile/broker");

  await tap(/^Write to us/);

  expect(setStringAsync).toHaveBeenCalledWith("poradci@opora.example");
});
