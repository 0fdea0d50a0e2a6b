import { openSettings } from "expo-linking";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

/** "blocked" can be changed only in the system settings; "unavailable" cannot be changed from the app. */
export type NotificationPermission = "granted" | "requestable" | "blocked" | "unavailable";

export interface NotificationTarget {
  id: string;
  /** The screen that a tap opens. */
  path: string;
}

export interface LocalNotification extends NotificationTarget {
  title: string;
  body: string;
  /** A future time in epoch milliseconds. Without it, the notification is shown immediately. */
  deliverAt?: number;
}

const CHANNEL_ID = "reminders";

// Without a handler, a notification is dropped while the app is in the foreground.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    // Android shows no banner for a silent notification.
    shouldPlaySound: Platform.OS === "android",
    shouldSetBadge: false,
  }),
});

export async function getPermission(): Promise<NotificationPermission> {
  // `status` cannot be used: Android 13 reports "denied" before the first request.
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return "granted";
  return canAskAgain ? "requestable" : "blocked";
}

/** Shows the system prompt, or opens the system settings if the permission is blocked. */
export async function requestPermission(): Promise<void> {
  if ((await getPermission()) === "blocked") await openSettings();
  else await Notifications.requestPermissionsAsync();
}

/** Creates or renames the Android channel, which must exist before the permission is requested. */
export async function configureChannel(name: string): Promise<void> {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name,
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** Replaces all scheduled notifications. Those that were already delivered stay. */
export async function scheduleNotifications(notifications: LocalNotification[]): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  for (const { id, title, body, path, deliverAt } of notifications) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: { path } },
      trigger: deliverAt
        ? { type: Notifications.SchedulableTriggerInputTypes.DATE, date: deliverAt, channelId: CHANNEL_ID }
        : { channelId: CHANNEL_ID },
    });
  }
}

/** Removes the delivered notifications with these `ids` from the notification centre. */
export async function dismissNotifications(ids: string[]): Promise<void> {
  for (const { request } of await Notifications.getPresentedNotificationsAsync()) {
    if (ids.includes(request.identifier)) await Notifications.dismissNotificationAsync(request.identifier);
  }
}

export async function clearNotifications(): Promise<void> {
  Notifications.clearLastNotificationResponse();
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
}

/** Calls `callback` for each tap, including the one that launched the app. Returns the unsubscribe function. */
export function subscribeToTaps(callback: (target: NotificationTarget) => void): () => void {
  function handleResponse(response: Notifications.NotificationResponse | null): void {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    const { identifier, content } = response.notification.request;
    callback({ id: identifier, path: String(content.data?.path) });
  }

  handleResponse(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}
