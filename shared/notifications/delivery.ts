import dayjs from "dayjs";
import { PAGE_SIZE } from "@/shared/core/endpoint";
import type { Inbox, Notification } from "./endpoints";

/** Reminders fire at this hour of the device's time zone. */
const REMINDER_HOUR = 9;
/** More new notifications than this are shown only in the inbox. */
const MAX_IMMEDIATE_COUNT = 3;

/** When this device showed or will show each notification: epoch milliseconds by notification id. */
export type DeliveryLog = Record<string, number>;

interface DeliveryPlan {
  immediate: Notification[];
  scheduled: (Notification & { deliverAt: number })[];
  log: DeliveryLog;
}

/** A reminder shows only its title, so those with the same title and day cannot be told apart. */
export function deduplicateReminders(reminders: Notification[]): Notification[] {
  return [...new Map(reminders.map((reminder) => [reminder.showOn + reminder.title, reminder])).values()];
}

/**
 * Selects what the device shows now and what it schedules, so that each notification is shown once.
 * `previousLog` is undefined after a sign-in, when the existing entries are not news.
 */
export function planDelivery(inbox: Inbox, previousLog: DeliveryLog | undefined, now: number): DeliveryPlan {
  // Later pages hold old entries that the user has scrolled to.
  const firstPage = inbox.items.slice(0, PAGE_SIZE);
  const immediate = firstPage
    .filter(({ id, read }) => !read && previousLog && (previousLog[id] ?? Infinity) > now)
    .slice(0, MAX_IMMEDIATE_COUNT);
  const scheduled = deduplicateReminders(inbox.upcoming)
    .map((reminder) => ({ ...reminder, deliverAt: dayjs(reminder.showOn).hour(REMINDER_HOUR).valueOf() }))
    // A cached inbox can hold a reminder whose time has passed, which iOS rejects.
    .filter(({ deliverAt }) => deliverAt > now);
  const log = Object.fromEntries([
    ...[...firstPage, ...inbox.upcoming].map(({ id }) => [id, now]),
    ...scheduled.map(({ id, deliverAt }) => [id, deliverAt]),
  ]);
  return { immediate, scheduled, log };
}
