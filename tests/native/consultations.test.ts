import { beforeEach, describe, expect, jest, test } from "@jest/globals";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act } from "@testing-library/react-native";
import { Linking } from "react-native";
import { consultationEndpoints } from "@/shared/consultations";
import { addUser } from "@/tests/fake-api/subjects/accounts";
import { addNotification } from "@/tests/fake-api/subjects/notifications";
import { api, choose, doesNotSee, fill, newClient, openAs, restart, sees, settle, tap } from "./app";
import { expoNotificationsMock, notificationCenter } from "./notifications-mock";

const QUESTION = { topic: "mortgage", text: "Three years or five?" } as const;
const NOTICE = {
  topic: "cashback",
  title: "Your cashback is confirmed",
  body: "We added 240 CZK to your balance.",
  path: "/cashback",
} as const;
const REMINDER = { ...NOTICE, title: "Time to compare rates", showOn: "2099-03-01" };

// The record of the permission request outlives a sign-out.
beforeEach(() => AsyncStorage.clear());

async function waitForInboxPoll() {
  await act(() => jest.advanceTimersByTimeAsync(20_000));
  await settle();
}

async function openWithReminder(path = "/consultations") {
  const client = newClient();
  addNotification(api, client.id, REMINDER);
  await openAs(client, path);
  await settle();
  return client;
}

describe("notifications", () => {
  test("permission is requested only when there is something to remind of", async () => {
    const client = newClient();
    await openAs(client, "/consultations");
    expect(notificationCenter.promptCount).toBe(0);

    addNotification(api, client.id, REMINDER);
    await waitForInboxPoll();
    expect(notificationCenter.promptCount).toBe(1);
  });

  test("a dated reminder is scheduled ahead without its amount", async () => {
    await openWithReminder();
    expect(notificationCenter.scheduled.map(({ content, trigger }) => [content, trigger.date])).toEqual([
      [
        { title: REMINDER.title, body: "Open Opora for the details.", data: { path: "/cashback" } },
        new Date(2099, 2, 1, 9).getTime(),
      ],
    ]);
  });

  test("reminders with the same title and day are scheduled once", async () => {
    const client = await openWithReminder();
    addNotification(api, client.id, REMINDER);
    await waitForInboxPoll();
    expect(notificationCenter.scheduled).toHaveLength(1);
  });

  test("a status change is shown once", async () => {
    const client = await openWithReminder();
    addNotification(api, client.id, NOTICE);
    await waitForInboxPoll();
    addNotification(api, client.id, REMINDER);
    await waitForInboxPoll();
    expect(notificationCenter.presented).toMatchObject([{ content: { title: NOTICE.title } }]);
  });

  test("with permission denied, entries appear only in the app", async () => {
    notificationCenter.grantsPermission = false;
    const client = await openWithReminder("/notifications");
    addNotification(api, client.id, NOTICE);
    await waitForInboxPoll();
    await sees(NOTICE.body);
    await sees("Reminders appear only here");
    expect(notificationCenter).toMatchObject({ scheduled: [], presented: [] });
  });

  test("a denied permission is not requested again after a restart", async () => {
    notificationCenter.grantsPermission = false;
    await openWithReminder();
    await restart("/consultations");
    expect(notificationCenter.promptCount).toBe(1);
  });

  test("granting the permission from the inbox schedules the reminders", async () => {
    notificationCenter.grantsPermission = false;
    await openWithReminder("/notifications");
    notificationCenter.grantsPermission = true;
    await tap(/Reminders appear only here/);
    expect(notificationCenter.scheduled).toHaveLength(1);
  });

  test("a tap opens the subject and marks the entry as read", async () => {
    const client = await openWithReminder();
    const { id } = api.call(client, consultationEndpoints.create, { body: QUESTION });
    const entry = addNotification(api, client.id, { ...NOTICE, path: `/consultations/${id}` });
    await waitForInboxPoll();
    await notificationCenter.tapNotification(notificationCenter.presented[0]);
    await sees(/We aim to get back to you/);
    expect(entry.read).toBe(true);
  });

  test("a tap that launches the app opens the subject", async () => {
    const client = newClient();
    const { id } = addNotification(api, client.id, NOTICE);
    const request = { identifier: id, content: { data: { path: "/consultations" } } };
    jest
      .spyOn(expoNotificationsMock, "getLastNotificationResponse")
      .mockReturnValueOnce({ notification: { request } });
    await openAs(client);
    await sees("An adviser is here for you");
  });

  test("sign-out clears scheduled and delivered notifications", async () => {
    const client = await openWithReminder("/profile");
    addNotification(api, client.id, NOTICE);
    await waitForInboxPoll();
    expect([notificationCenter.scheduled.length, notificationCenter.presented.length]).toEqual([1, 1]);

    await tap("Sign out");
    expect(notificationCenter).toMatchObject({ scheduled: [], presented: [] });
  });
});

describe("chat", () => {
  async function sendFailingMessage() {
    const client = newClient();
    const { id } = api.call(client, consultationEndpoints.create, { body: QUESTION });
    await openAs(client, `/consultations/${id}`);
    api.outage = "unreachable";
    await fill({ Message: "Are you there?" });
    await tap("Send");
    return id;
  }

  test("a failed message survives a restart and is sent by Retry", async () => {
    const id = await sendFailingMessage();
    api.outage = undefined;
    await restart(`/consultations/${id}`);
    await sees("Not sent");

    await tap("Retry");
    doesNotSee("Not sent");
    expect(api.table("consultations").get(id).messages).toMatchObject([{}, { text: "Are you there?" }]);
  });

  test("earlier messages stay loaded while the chat polls", async () => {
    const client = newClient();
    const { id } = api.call(client, consultationEndpoints.create, { body: QUESTION });
    for (let index = 0; index < 30; index++)
      api.call(client, consultationEndpoints.sendMessage, { params: { id }, body: { text: "Hello" } });
    await openAs(client, `/consultations/${id}`);
    await tap("Show earlier messages");
    await act(() => jest.advanceTimersByTimeAsync(5000));
    doesNotSee("Show earlier messages");
  });

  test("a call request needs a number", async () => {
    await openAs(newClient(), "/consultations/new?topic=mortgage&channel=phone&context=Step%203");
    await tap("Request a call");
    await sees("Please fill this in.");

    await fill({ Phone: "601 123 456" });
    await choose("16–19");
    await tap("Request a call");
    expect([...api.table("consultations").values()]).toMatchObject([
      { topic: "mortgage", context: "Step 3", phone: "+420601123456", callTime: "evening" },
    ]);
  });
});

describe("desk", () => {
  async function openClaimedItem() {
    api.call(newClient({}, { phone: "+420601123456" }), consultationEndpoints.create, { body: QUESTION });
    await openAs(addUser(api, { role: "adviser", fullName: "Pavel Horák" }), "/staff");
    await tap(/Jana Nováková/);
    await tap("Claim");
    await choose("Client and actions");
  }

  test("the call button opens the dialler", async () => {
    await openClaimedItem();
    await tap("Call +420 601 123 456");
    expect(Linking.openURL).toHaveBeenCalledWith("tel:+420601123456");
  });

  test("finishing a question that was never answered needs a confirmation", async () => {
    await openClaimedItem();
    await tap("Finish");
    await sees("Finish without a reply?");

    await tap("Finish anyway");
    await sees(/^Finished 7\sJan/);
  });

  test("an item is parked for a preset number of days", async () => {
    await openClaimedItem();
    await tap("Park");
    await choose("3 days");
    await tap("Park");
    await sees(/Parked until 10\sJanuary/);
  });

  test("a note's text survives a cancelled close of its sheet", async () => {
    await openClaimedItem();
    await tap("Add note");
    await fill({ Note: "Prefers mornings" });
    await tap("Close");
    await tap("Stay");
    await tap("Save note");
    await sees("Prefers mornings");
  });
});
