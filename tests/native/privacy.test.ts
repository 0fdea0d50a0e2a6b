import { beforeEach, describe, expect, jest, test } from "@jest/globals";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { setStringAsync } from "expo-clipboard";
import { shareAsync } from "expo-sharing";
import { fetch } from "expo/fetch";
import { getSharedFile } from "@/lib/device/share-file";
import { addInvestmentAccount } from "@/tests/fake-api/subjects/invest";
import { api, doesNotSee, fill, newClient, open, openAs, sees, tap } from "./app";
import { phone } from "./phone";

jest.mock("expo/fetch", () => ({ fetch: jest.fn() }));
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

describe("the export", () => {
  const ZIP_HEADERS = {
    "content-type": "application/zip",
    "content-disposition": 'attachment; filename="opora.zip"',
  };

  /** `chunks` are read in order, and an `Error` among them fails the stream. */
  function mockDownload(chunks: (Uint8Array | Error)[]) {
    const body = new ReadableStream({
      pull(controller) {
        const chunk = chunks.shift();
        if (chunk instanceof Error) controller.error(chunk);
        else if (chunk) controller.enqueue(chunk);
        else controller.close();
      },
    });
    jest
      .mocked(fetch)
      .mockResolvedValue({ ok: true, status: 200, headers: new Headers(ZIP_HEADERS), body } as never);
  }

  async function submitExport() {
    await openAs(createClient(), "/profile/export");
    await fill({ Password: PASSWORD });
    await tap("Download");
  }

  beforeEach(() => void jest.mocked(shareAsync).mockClear());

  test("is requested with the token and the password", async () => {
    mockDownload([]);

    await submitExport();

    expect(fetch).toHaveBeenLastCalledWith(
      expect.stringMatching(/\/api\/me\/export$/),
      expect.objectContaining({
        method: "POST",
        headers: expect.objectContaining({ authorization: expect.stringMatching(/^Bearer /) }),
        body: expect.stringContaining(PASSWORD),
      }),
    );
  });

  test("is written to a file chunk by chunk and shared", async () => {
    mockDownload([Uint8Array.of(1, 2), Uint8Array.of(3)]);

    await submitExport();

    const file = getSharedFile("opora.zip");
    expect(shareAsync).toHaveBeenCalledWith(file.uri, { mimeType: "application/zip" });
    expect([...(await file.bytes())]).toEqual([1, 2, 3]);
  });

  test("leaves no partial file after a lost connection", async () => {
    mockDownload([Uint8Array.of(1, 2), new Error("Connection reset")]);

    await submitExport();

    expect(getSharedFile("opora.zip").exists).toBe(false);
    expect(shareAsync).not.toHaveBeenCalled();
  });

  test("shows the server's refusal beside the password", async () => {
    const message = "The password is wrong.";
    const error = { code: "wrong_password", message, fields: { password: message } };
    jest.mocked(fetch).mockResolvedValue({
      ok: false,
      status: 422,
      headers: new Headers({ "content-type": "application/json" }),
      arrayBuffer: async () => new TextEncoder().encode(JSON.stringify({ error })).buffer,
    } as never);

    await submitExport();

    await sees(message);
  });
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

test("a topic of the privacy notice expands to its text", async () => {
  await open("/privacy");

  await tap(/^Insurers and banks/);

  await sees(/Comparing offers sends them nothing/);
});
