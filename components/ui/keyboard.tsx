import type { ReactNode } from "react";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";

export { KeyboardProvider } from "react-native-keyboard-controller";

/** Shrinks by the keyboard's height, so that the main action stays above it and the rest scrolls. */
export function AboveKeyboard({ children }: { children: ReactNode }): ReactNode {
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      {children}
    </KeyboardAvoidingView>
  );
}
