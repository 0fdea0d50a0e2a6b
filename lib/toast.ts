import Toast from "react-native-toast-message";

export function toast(message: string): void {
  Toast.show({ type: "success", text1: message, visibilityTime: 2500 });
}

export function toastFailure(message: string, retry?: () => void): void {
  Toast.show({ type: "error", text1: message, props: { retry }, visibilityTime: 7000 });
}
