import { randomUUID } from "node:crypto";
import { wholeList } from "@/shared/core/endpoint";
import { type Notification, notificationEndpoints as endpoints } from "@/shared/notifications";
import { type FakeApi, fakeRoute } from "@/tests/fake-api/fake-api";

export function addNotification(
  api: FakeApi,
  userId: string,
  details: Omit<Notification, "id" | "read" | "showOn"> & { showOn?: string },
) {
  const notification = { id: randomUUID(), userId, read: false, showOn: api.today, ...details };
  api.table("notifications").set(notification.id, notification);
  return notification;
}

function getInbox({ api, user, today }) {
  const rows = api.rowsOf("notifications", user.id);
  return {
    ...wholeList<Notification>(rows.filter(({ showOn }) => showOn <= today).reverse()),
    upcoming: rows.filter(({ showOn }) => showOn > today),
  };
}

export const routes = [
  fakeRoute(endpoints.inbox, getInbox),
  fakeRoute(endpoints.markRead, (call) => {
    for (const item of getInbox(call).items) if (!call.body.id || call.body.id === item.id) item.read = true;
  }),
];
