import { expect, test } from "vitest";
import { planDelivery } from "@/shared/notifications/delivery";

const NOW = new Date(2027, 0, 7, 12).getTime();
const REMINDER_TIME = new Date(2027, 2, 1, 9).getTime();
const ENTRY = {
  id: "a",
  topic: "policy",
  title: "",
  body: "",
  path: "/",
  showOn: "2027-03-01",
  read: false,
} as const;

function createInbox(lists) {
  return { items: [], upcoming: [], nextCursor: null, ...lists };
}

test("a new unread entry is shown once", () => {
  const inbox = createInbox({ items: [ENTRY] });
  const { immediate, log } = planDelivery(inbox, {}, NOW);
  expect(immediate).toEqual([ENTRY]);
  expect(planDelivery(inbox, log, NOW + 1).immediate).toEqual([]);
});

test("the entries that exist at sign-in are not shown", () => {
  expect(planDelivery(createInbox({ items: [ENTRY] }), undefined, NOW).immediate).toEqual([]);
});

test("a read entry is not shown", () => {
  expect(planDelivery(createInbox({ items: [{ ...ENTRY, read: true }] }), {}, NOW).immediate).toEqual([]);
});

test("at most three entries are shown at once", () => {
  const items = ["a", "b", "c", "d"].map((id) => ({ ...ENTRY, id }));
  expect(planDelivery(createInbox({ items }), {}, NOW).immediate).toEqual(items.slice(0, 3));
});

test("an unread entry on a later page is not shown", () => {
  const items = [...Array(30).fill({ ...ENTRY, read: true }), { ...ENTRY, id: "old" }];
  expect(planDelivery(createInbox({ items }), {}, NOW).immediate).toEqual([]);
});

test("a reminder is scheduled for 9:00 local time on its day", () => {
  expect(planDelivery(createInbox({ upcoming: [ENTRY] }), {}, NOW).scheduled).toMatchObject([
    { deliverAt: REMINDER_TIME },
  ]);
});

test("a cached reminder whose time has passed is not scheduled", () => {
  expect(planDelivery(createInbox({ upcoming: [ENTRY] }), {}, REMINDER_TIME + 1).scheduled).toEqual([]);
});

test("a reminder that has fired is not shown again when it reaches the inbox", () => {
  expect(
    planDelivery(createInbox({ items: [ENTRY] }), { a: REMINDER_TIME }, REMINDER_TIME + 1).immediate,
  ).toEqual([]);
});

test("a reminder that reaches the inbox before its time is shown immediately", () => {
  expect(
    planDelivery(createInbox({ items: [ENTRY] }), { a: REMINDER_TIME }, REMINDER_TIME - 1).immediate,
  ).toEqual([ENTRY]);
});
