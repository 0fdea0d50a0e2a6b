import { type ReactNode, useEffect, useState } from "react";
import { Keyboard } from "react-native";

/** Hides `children` while the keyboard is open, so that search results have room above it. */
export function HiddenWhileTyping({ children }: { children: ReactNode }): ReactNode {
  const [isKeyboardOpen, setKeyboardOpen] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener("keyboardDidShow", () => setKeyboardOpen(true)),
      Keyboard.addListener("keyboardDidHide", () => setKeyboardOpen(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return isKeyboardOpen ? null : children;
}
