import { route } from "@/server/core/route";
import type { Subject } from "@/server/core/subject";
import { notificationEndpoints as endpoints } from "@/shared/notifications";
import { markNotificationsRead, readInbox } from "./inbox";

export const notifications: Subject = {
  routes: [route(endpoints.inbox, readInbox), route(endpoints.markRead, markNotificationsRead)],
};
