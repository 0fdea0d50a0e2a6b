import AsyncStorage from "@react-native-async-storage/async-storage";
import { queryOptions } from "@tanstack/react-query";
import { queryClient } from "@/lib/cache";
import * as device from "@/lib/device/notifications";
import { privateStorage } from "@/lib/private-storage";
import { keepWithSession } from "@/lib/session";
import type { Inbox } from "@/shared/notifications";
import { type DeliveryLog, planDelivery } from "@/shared/notifications/delivery";

const LOG_KEY = "notification-log";
/** Stored per device, since the permission outlives a sign-out. */
const PERMISSION_REQUESTED_KEY = "notification-permission-requested";

/** Refetched whenever the app returns to the foreground, for example from the system settings. */
export const permissionQuery = queryOptions({
  queryKey: ["notification-permission"],
  queryFn: device.getPermission,
  networkMode: "always",
  staleTime: 0,
  meta: { offline: false, content: true },
});

export async function requestPermission(): Promise<void> {
  await device.requestPermission();
  await queryClient.invalidateQueries({ queryKey: permissionQuery.queryKey });
}

export async function requestPermissionOnce(): Promise<void> {
  if (await AsyncStorage.getItem(PERMISSION_REQUESTED_KEY)) return;
  await AsyncStorage.setItem(PERMISSION_REQUESTED_KEY, "true");
  await requestPermission();
}

let lastOperation: Promise<unknown> = Promise.resolve();

/** Serializes device operations, so that a running sync cannot schedule anything after a sign-out. */
function enqueueOperation(operation: () => Promise<void>): Promise<void> {
  const result = lastOperation.then(operation);
  lastOperation = result.catch(() => undefined);
  return result;
}

interface SyncOptions {
  isGranted: boolean;
  /** Replaces each entry's own body, which may contain amounts. */
  body: string;
  /** The open screen. An entry that leads to it is not shown. */
  currentPath: string;
}

export function syncDevice(inbox: Inbox, { isGranted, body, currentPath }: SyncOptions): Promise<void> {
  return enqueueOperation(async () => {
    const storedLog = await privateStorage.getItem(LOG_KEY);
    const previousLog = storedLog ? (JSON.parse(storedLog) as DeliveryLog) : undefined;
    const { immediate, scheduled, log } = planDelivery(inbox, previousLog, Date.now());
    // Saved without the permission too, so that granting it later does not show old entries.
    await privateStorage.setItem(LOG_KEY, JSON.stringify(log));
    if (!isGranted) return;
    const notifications = [...immediate.filter(({ path }) => path !== currentPath), ...scheduled];
    await device.scheduleNotifications(notifications.map((notification) => ({ ...notification, body })));
    await device.dismissNotifications(inbox.items.flatMap(({ id, read }) => (read ? id : [])));
  });
}

keepWithSession({ forget: () => enqueueOperation(device.clearNotifications) });
