import * as z from "zod";
import { endpoint, listOf } from "@/shared/core/endpoint";

const notificationSchema = z.object({
  id: z.uuid(),
  topic: z.enum([
    "policy",
    "mortgage",
    "consultation",
    "cashback",
    "contract",
    "invest",
    "payout",
    "goal",
    "account",
  ]),
  /** Also shown on a locked phone, so it names no amount. */
  title: z.string(),
  body: z.string(),
  /** The screen that it opens. */
  path: z.string(),
  showOn: z.iso.date(),
  read: z.boolean(),
});
export type Notification = z.infer<typeof notificationSchema>;
export type NotificationTopic = Notification["topic"];

const inboxSchema = listOf(notificationSchema).extend({
  /** Reminders for later days, which the phone schedules ahead. */
  upcoming: z.array(notificationSchema),
});
export type Inbox = z.infer<typeof inboxSchema>;

export const notificationEndpoints = {
  inbox: endpoint({
    summary: "The inbox, newest first",
    method: "GET",
    path: "/notifications",
    access: "user",
    query: z.object({ cursor: z.uuid().optional() }),
    output: inboxSchema,
  }),
  markRead: endpoint({
    summary: "Mark one entry as read, or with no id all of them",
    method: "POST",
    path: "/notifications/read",
    access: "user",
    body: z.object({ id: z.uuid().optional() }),
  }),
};
