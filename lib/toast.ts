import Toast from "react-native-toast-message";

const SUCCESS_DURATION_MS = 2500;

let lastSuccess: { message: string; hidesAt: number } | undefined;

/** Shows the last success message for its remaining time, in the host that was mounted last. */
export function resumeToast(): void {
  if (!lastSuccess || lastSuccess.hidesAt <= Date.now()) return;
  Toast.show({
    type: "success",
    text1: lastSuccess.message,
    visibilityTime: lastSuccess.hidesAt - Date.now(),
  });
}

export function toast(message: string): void {
  lastSuccess = { message, hidesAt: Date.now() + SUCCESS_DURATION_MS };
  resumeToast();
}

export function toastFailure(message: string, retry?: () => void): void {
  lastSuccess = undefined;
  Toast.show({ type: "error", text1: message, props: { retry }, visibilityTime: 7000 });
}
