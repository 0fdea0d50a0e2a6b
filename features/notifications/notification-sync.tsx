import { useQuery } from "@tanstack/react-query";
import { usePathname } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { refreshStale } from "@/lib/cache";
import { configureChannel, subscribeToTaps } from "@/lib/device/notifications";
import { permissionQuery, requestPermissionOnce, syncDevice } from "./device-sync";
import { openNotification } from "./open-notification";
import { useText } from "./text";
import { useInbox } from "./use-inbox";

const POLL_INTERVAL_MS = 20_000;

/** Polls the inbox and mirrors it to the device's notifications. It renders nothing. */
export function NotificationSync(): null {
  const t = useText();
  const inbox = useInbox(POLL_INTERVAL_MS).data;
  const permission = useQuery(permissionQuery).data;
  const pathname = usePathname();
  const getCurrentPath = useEffectEvent(() => pathname);
  const newestUnreadId = inbox?.items.find(({ read }) => !read)?.id;
  const hasReminder = Boolean(newestUnreadId ?? inbox?.upcoming[0]);

  useEffect(() => subscribeToTaps(openNotification), []);

  useEffect(() => void configureChannel(t("channelName")), [t]);

  useEffect(() => {
    if (hasReminder && permission === "requestable") void requestPermissionOnce();
  }, [hasReminder, permission]);

  useEffect(() => {
    if (!inbox || !permission) return;
    void syncDevice(inbox, {
      isGranted: permission === "granted",
      body: t("openHint"),
      currentPath: getCurrentPath(),
    });
  }, [inbox, permission, t]);

  // A new entry reports a change on the server, which the open screen may not show yet.
  useEffect(() => {
    if (newestUnreadId) refreshStale();
  }, [newestUnreadId]);

  return null;
}
