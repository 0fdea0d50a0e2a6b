import { defineRoute } from "@/server/core/route";
import type { Subject } from "@/server/core/subject";
import { notificationEndpoints as endpoints } from "@/shared/notifications";
import { markNotificationsRead, readInbox } from "./inbox";

export const notifications: Subject = {
  routes: [defineRoute(endpoints.inbox, readInbox), defineRoute(endpoints.markRead, markNotificationsRead)],
};
