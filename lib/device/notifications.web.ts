import type { LocalNotification, NotificationPermission, NotificationTarget } from "./notifications";

// A page can show a notification only while it is open, so nothing is scheduled ahead.

const PERMISSIONS = { granted: "granted", default: "requestable", denied: "unavailable" } as const;

const presented = new Map<string, Notification>();
const tapCallbacks = new Set<(target: NotificationTarget) => void>();

export async function getPermission(): Promise<NotificationPermission> {
  // Mobile browsers allow notifications only from a service worker, which the app does not have.
  const isSupported = "Notification" in window && !/Android|Mobi/.test(navigator.userAgent);
  return isSupported ? PERMISSIONS[Notification.permission] : "unavailable";
}

export async function requestPermission(): Promise<void> {
  await Notification.requestPermission();
}

/** Browsers have no notification channels. */
export async function configureChannel(): Promise<void> {}

export async function scheduleNotifications(notifications: LocalNotification[]): Promise<void> {
  for (const { id, title, body, path } of notifications.filter(({ deliverAt }) => !deliverAt)) {
    const notification = new Notification(title, { body, tag: id });
    notification.onclick = () => {
      window.focus();
      tapCallbacks.forEach((callback) => callback({ id, path }));
    };
    presented.set(id, notification);
  }
}

export async function dismissNotifications(ids: string[]): Promise<void> {
  for (const id of ids) {
    presented.get(id)?.close();
    presented.delete(id);
  }
}

export function clearNotifications(): Promise<void> {
  return dismissNotifications([...presented.keys()]);
}

export function subscribeToTaps(callback: (target: NotificationTarget) => void): () => void {
  tapCallbacks.add(callback);
  return () => void tapCallbacks.delete(callback);
}
