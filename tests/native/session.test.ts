import { expect, test } from "@jest/globals";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen } from "@testing-library/react-native";
import { request } from "@/lib/api/request";
import { accountEndpoints } from "@/shared/accounts";
import { api, doesNotSee, fill, newClient, open, openAs, restart, sees, settle, tap } from "./app";
import { phone } from "./phone";

const LOGIN = { email: "petr@opora.example", password: "zelena stodola" };
const refreshes = () => api.calls.filter((call) => call === "POST /auth/refresh");
const storedPrivately = async () =>
  (await AsyncStorage.getAllKeys()).filter((name) => name.startsWith("private:"));
const callMe = (times: number) =>
  act(() => Promise.allSettled(Array.from({ length: times }, () => request(accountEndpoints.me))));

async function signIn() {
  await fill({ "E-mail": LOGIN.email, Password: LOGIN.password });
  await tap("Sign in");
}

test("five parallel calls on an expired token cause one refresh", async () => {
  await openAs(newClient());
  api.table("accessTokens").clear();
  expect((await callMe(5)).map(({ status }) => status)).toEqual(Array(5).fill("fulfilled"));
  expect(refreshes()).toHaveLength(1);
});

test("a refused refresh returns to sign-in, and a missing network does not", async () => {
  await openAs(newClient());
  api.table("accessTokens").clear();
  const attempt = callMe(1);
  api.outage = "unreachable";
  await attempt;
  await sees("Financial health");

  api.outage = undefined;
  api.table("refreshTokens").clear();
  await callMe(1);
  await sees("Create an account");
  expect(phone.keychain.size).toBe(0);
});

test("a cold start offline shows the cache, which is stored encrypted", async () => {
  await openAs(newClient({ ownsCar: true }));
  await sees("We know of no policy for your car");
  api.outage = "unreachable";
  phone.isConnected = false;
  await restart();
  await sees("We know of no policy for your car");
  await sees("You are offline. Showing saved data.");

  const stored = await AsyncStorage.multiGet(await storedPrivately());
  expect(stored).not.toHaveLength(0);
  expect(stored.map(([, value]) => value + Buffer.from(value, "base64").toString()).join()).not.toContain(
    "monthlyIncome",
  );
});

test("after sign-out the next user sees nothing of the last, offline too", async () => {
  newClient({}, { ...LOGIN, fullName: "Petr Malý" });
  await openAs(newClient({ ownsCar: true }));
  api.outage = "unreachable";
  await phone.setConnected(false);
  await tap("Profile");
  await tap("Sign out");
  await settle();
  expect([...phone.keychain.keys(), ...(await storedPrivately())]).toEqual([]);

  api.outage = undefined;
  await phone.setConnected(true);
  await tap("Sign in");
  await signIn();
  await sees("Petr");
  await sees("Financial health");
  doesNotSee(/Jana|your car/);
});

test("a form stays filled through an unreachable server, a server error and a refusal", async () => {
  await open("/sign-in");
  api.outage = "unreachable";
  await signIn();
  await sees(/We cannot reach Opora/);

  api.outage = "server";
  await tap("Sign in");
  await sees(/Something went wrong on our side/);

  api.outage = undefined;
  await tap("Retry");
  await sees("The e-mail or password is wrong.");
  expect(screen.getByLabelText("E-mail").props.value).toBe(LOGIN.email);
});
