import { beforeAll, beforeEach, expect, test } from "vitest";
import type { Actor } from "@/dev/actor";
import { runInTransaction } from "@/server/core/services";
import { dropReminders } from "@/server/notifications";
import { addDays } from "@/shared/core/days";
import { notificationEndpoints as endpoints } from "@/shared/notifications";
import { serverForFile } from "@/tests/api/server";
import { listDeliveredMail, sendNotice } from "@/tests/support/notifications";
import { FIRST_DAY } from "@/tests/support/test-server";

const TITLE = "Your cashback is confirmed";

const server = serverForFile();
let client: Actor;

beforeAll(async () => {
  client = await server.client();
  await server.confirmEmail(client);
});

beforeEach(async () => {
  await server.sql("delete from notifications");
  server.mailbox.letters.length = 0;
});

function getInbox(options = {}) {
  return client.call(endpoints.inbox, { query: {}, ...options });
}

test("concurrent notices with one key are stored and mailed once", async () => {
  await Promise.all([1, 2, 3].map(() => sendNotice(server, client, { key: "cashback:1" }, { mail: true })));
  expect((await getInbox()).items).toHaveLength(1);
  expect(await listDeliveredMail(server, TITLE)).toHaveLength(1);
});

test("a notice is not mailed to an unconfirmed address", async () => {
  await sendNotice(server, await server.client(), {}, { mail: true });
  expect(await listDeliveredMail(server, TITLE)).toEqual([]);
});

test("the inbox uses the language of the request", async () => {
  await sendNotice(server, client);
  expect((await getInbox({ language: "cs" })).items).toMatchObject([{ title: "Cashback je potvrzený" }]);
});

test("a reminder moves from upcoming to the inbox on its day", async () => {
  await sendNotice(server, client, { showOn: "2027-03-01" });
  expect(await getInbox()).toMatchObject({ items: [], upcoming: [{ showOn: "2027-03-01" }] });
  server.clock.moveTo("2027-03-01");
  expect(await getInbox()).toMatchObject({ items: [{ read: false }], upcoming: [] });
});

test("upcoming holds the nearest 50 reminders", async () => {
  const days = Array.from({ length: 51 }, (_, index) => addDays(FIRST_DAY, index + 1));
  await Promise.all(days.toReversed().map((showOn) => sendNotice(server, client, { showOn })));
  expect((await getInbox()).upcoming.map(({ showOn }) => showOn)).toEqual(days.slice(0, 50));
});

test("the second page continues after the first", async () => {
  await sendNotice(server, client, { path: "/oldest" });
  await Promise.all(Array.from({ length: 15 }, () => sendNotice(server, client)));
  const { nextCursor } = await getInbox();
  expect((await getInbox({ query: { cursor: nextCursor } })).items).toMatchObject([{ path: "/oldest" }]);
});

test("marking all as read leaves a future reminder unread", async () => {
  await sendNotice(server, client);
  await sendNotice(server, client, { showOn: "2027-03-01" });
  await client.call(endpoints.markRead, { body: {} });
  server.clock.moveTo("2027-03-01");
  expect((await getInbox()).items).toMatchObject([{ read: false }, { read: true }]);
});

test("dropReminders deletes only the future reminders of its path", async () => {
  await sendNotice(server, client);
  await sendNotice(server, client, { showOn: "2027-03-01" });
  await sendNotice(server, client, { showOn: "2027-03-01", path: "/goals" });
  await runInTransaction(server.services, (scope) => dropReminders(scope, client.user.id, "/cashback"));
  expect(await getInbox()).toMatchObject({ items: [{ path: "/cashback" }], upcoming: [{ path: "/goals" }] });
});
