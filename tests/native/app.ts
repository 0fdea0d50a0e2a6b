import { afterEach, beforeEach, expect, jest } from "@jest/globals";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, cleanupAsync, configure, fireEvent, screen } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import { http } from "@/lib/api/transport";
import { usePreferences } from "@/lib/preferences";
import { endSession, startSession } from "@/lib/session";
import type { User } from "@/shared/accounts";
import { healthEndpoints } from "@/shared/health";
import { newFakeApi } from "@/tests/fake-api";
import type { FakeApi } from "@/tests/fake-api/fake-api";
import { addUser, signIn } from "@/tests/fake-api/subjects/accounts";
import { PROFILE } from "@/tests/support/profile";
import { notificationCenter } from "./notifications-mock";
import { phone } from "./phone";

// Importing this file gives each test a new phone and a new fake API. A console error fails the test.

export let api: FakeApi;

configure({ asyncUtilTimeout: 5000 });

beforeEach(() => {
  jest.useFakeTimers();
  api = newFakeApi();
  http.defaults.adapter = api.adapter;
  phone.isConnected = true;
  notificationCenter.reset();
  jest.spyOn(console, "error").mockClear();
});

afterEach(async () => {
  await settle();
  await cleanupAsync();
  await endSession();
  usePreferences.setState({ language: "device", theme: "device" });
  expect(jest.mocked(console.error).mock.calls).toEqual([]);
});

/** Lets calls, timers and the saving of the cache finish. */
export const settle = () => act(() => jest.advanceTimersByTimeAsync(1000));

export function newClient(answers = {}, details: Partial<User> = {}) {
  const user = addUser(api, details);
  api.call(user, healthEndpoints.saveProfile, { body: { ...PROFILE, ...answers } });
  return user;
}

/** Ends the app's process: memory is lost, and what it stored stays. */
async function quitApp() {
  const [keychain, stored] = [
    [...phone.keychain],
    await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()),
  ];
  await cleanupAsync();
  await endSession();
  phone.keychain = new Map(keychain);
  await AsyncStorage.multiSet(stored);
}

export async function open(path = "/") {
  renderRouter("./app", { initialUrl: path });
  await settle();
}

export async function openAs(user: User, path = "/") {
  await startSession(signIn(api, user));
  await quitApp();
  await open(path);
}

export async function restart(path = "/") {
  await settle();
  await quitApp();
  await open(path);
}

async function press(role: string, name: string | RegExp, place: number) {
  fireEvent.press((await screen.findAllByRole(role, { name })).at(place));
  await settle();
}

export const tap = (name: string | RegExp) => press("button", name, -1);
export const choose = (name: string | RegExp, place = 0) => press("radio", name, place);
export const tick = (name: string | RegExp) => press("checkbox", name, 0);

export async function fill(values: Record<string, string>) {
  for (const [label, value] of Object.entries(values)) {
    fireEvent.changeText(await screen.findByLabelText(label), value);
    await settle();
  }
}

export async function sees(text: string | RegExp) {
  expect(await screen.findAllByText(text)).not.toHaveLength(0);
}

export function doesNotSee(text: string | RegExp) {
  expect(screen.queryAllByText(text)).toHaveLength(0);
}
