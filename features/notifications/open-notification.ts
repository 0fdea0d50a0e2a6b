import { type Href, router } from "expo-router";
import { request } from "@/lib/api/request";
import { refreshQueries } from "@/lib/cache";
import type { NotificationTarget } from "@/lib/device/notifications";
import { notificationEndpoints } from "@/shared/notifications";

export function openNotification({ id, path }: NotificationTarget): void {
  router.navigate(path as Href);
  // If the request fails, the entry only stays unread.
  request(notificationEndpoints.markRead, { body: { id } }).then(refreshQueries, () => undefined);
}
