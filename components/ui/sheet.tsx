import { type ReactNode, useEffect, useState } from "react";
import { Keyboard, Modal, Pressable, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useCommonText } from "@/hooks/use-language";
import { resumeToast } from "@/lib/toast";
import { Button, IconButton } from "./button";
import { AboveKeyboard } from "./keyboard";
import { Text } from "./text";
import { ToastHost } from "./toast-host";

interface SheetProps {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  /** Closing by the button, the backdrop, Escape or Android's Back then needs a confirmation. */
  hasUnsavedInput?: boolean;
  children: ReactNode;
}

/** Rendered inside the sheet, because iOS cannot present the app's dialog over a sibling modal. */
function DiscardPrompt({ onDiscard, onCancel }: { onDiscard: () => void; onCancel: () => void }): ReactNode {
  const t = useCommonText();
  return (
    <View className="gap-3 border-t border-border pt-3">
      <View accessible role="alert" aria-live="assertive">
        <Text strong>{t("leave.title")}</Text>
        <Text variant="detail" color="muted">
          {t("leave.message")}
        </Text>
      </View>
      <View className="flex-row gap-2">
        <Button variant="danger" className="flex-1" label={t("leave.confirm")} onPress={onDiscard} />
        <Button className="flex-1" label={t("leave.cancel")} onPress={onCancel} />
      </View>
    </View>
  );
}

/** A panel over the screen's lower part. Render it only while it is open, and one at a time. */
export function Sheet({ title, onClose, footer, hasUnsavedInput, children }: SheetProps): ReactNode {
  const t = useCommonText();
  const insets = useSafeAreaInsets();
  const [isConfirmingClose, setConfirmingClose] = useState(false);
  // The sheet's `ToastHost` unmounts with it, often just after a save has shown a toast there.
  useEffect(() => resumeToast, []);

  function requestClose(): void {
    if (!hasUnsavedInput) return onClose();
    Keyboard.dismiss();
    setConfirmingClose(true);
  }

  const actions = isConfirmingClose ? (
    <DiscardPrompt onDiscard={onClose} onCancel={() => setConfirmingClose(false)} />
  ) : (
    footer
  );
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={requestClose}
    >
      <AboveKeyboard>
        <View
          className="flex-1 items-center justify-end bg-black/50 sm:justify-center"
          style={{ paddingTop: insets.top + 40 }}
        >
          <Pressable aria-hidden tabIndex={-1} onPress={requestClose} className="absolute inset-0" />
          <View
            className="w-full max-w-column shrink rounded-t-hero border border-b-0 border-border bg-background sm:rounded-b-hero sm:border-b"
            style={{ paddingBottom: insets.bottom }}
          >
            <View className="flex-row items-center gap-2 py-2 pl-4 pr-1.5">
              <Text variant="section" className="flex-1 py-2">
                {title}
              </Text>
              <IconButton icon="close" label={t("close")} onPress={requestClose} />
            </View>
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerClassName="gap-3 px-4 pb-4"
            >
              {children}
            </ScrollView>
            {actions ? <View className="gap-2 px-4 pb-4 pt-1">{actions}</View> : null}
          </View>
        </View>
      </AboveKeyboard>
      <ToastHost />
    </Modal>
  );
}
