import { act } from "@testing-library/react-native";

const responseListeners = new Set<(response: unknown) => void>();

function createInitialState() {
  return {
    isGranted: false,
    /** The user's answer to the system prompt. */
    grantsPermission: true,
    promptCount: 0,
    scheduled: [],
    presented: [],
    lastResponse: null,
  };
}

/** The state behind the expo-notifications mock. */
export const notificationCenter = {
  ...createInitialState(),
  reset: () => void Object.assign(notificationCenter, createInitialState()),
  async tapNotification(request) {
    const response = { notification: { request } };
    notificationCenter.lastResponse = response;
    await act(async () => responseListeners.forEach((listener) => listener(response)));
  },
};

async function getPermissionsAsync() {
  // Like Android, the mock allows a second prompt after a refusal.
  return { granted: notificationCenter.isGranted, canAskAgain: notificationCenter.promptCount < 2 };
}

export const expoNotificationsMock = {
  __esModule: true,
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  setNotificationHandler: () => undefined,
  setNotificationChannelAsync: async () => null,
  getPermissionsAsync,
  requestPermissionsAsync() {
    notificationCenter.promptCount++;
    notificationCenter.isGranted = notificationCenter.grantsPermission;
    return getPermissionsAsync();
  },
  async scheduleNotificationAsync(request) {
    notificationCenter[request.trigger.date ? "scheduled" : "presented"].push(request);
  },
  cancelAllScheduledNotificationsAsync: async () => void (notificationCenter.scheduled = []),
  getPresentedNotificationsAsync: async () => notificationCenter.presented.map((request) => ({ request })),
  async dismissNotificationAsync(id) {
    notificationCenter.presented = notificationCenter.presented.filter(({ identifier }) => identifier !== id);
  },
  dismissAllNotificationsAsync: async () => void (notificationCenter.presented = []),
  getLastNotificationResponse: () => notificationCenter.lastResponse,
  clearLastNotificationResponse: () => void (notificationCenter.lastResponse = null),
  addNotificationResponseReceivedListener(listener) {
    responseListeners.add(listener);
    return { remove: () => responseListeners.delete(listener) };
  },
};
