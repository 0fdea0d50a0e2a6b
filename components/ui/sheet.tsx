import type { ReactNode } from "react";
import { Modal, Pressable, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useCommonText } from "@/hooks/use-language";
import { IconButton } from "./button";
import { AboveKeyboard } from "./keyboard";
import { Text } from "./text";
import { ToastHost } from "./toast-host";

interface SheetProps {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  children: ReactNode;
}

/** A panel over the screen's lower part. Render it only while it is open, and one at a time. */
export function Sheet({ title, onClose, footer, children }: SheetProps): ReactNode {
  const t = useCommonText();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <AboveKeyboard>
        <View
          className="flex-1 items-center justify-end bg-black/50 sm:justify-center"
          style={{ paddingTop: insets.top + 40 }}
        >
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} className="absolute inset-0" />
          <View
            className="w-full max-w-column shrink rounded-t-hero border border-b-0 border-border bg-background sm:rounded-b-hero sm:border-b"
            style={{ paddingBottom: insets.bottom }}
          >
            <View className="flex-row items-center gap-2 py-2 pl-4 pr-1.5">
              <Text variant="section" className="flex-1 py-2">
                {title}
              </Text>
              <IconButton icon="close" label={t("close")} onPress={onClose} />
            </View>
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerClassName="gap-3 px-4 pb-4"
            >
              {children}
            </ScrollView>
            {footer ? <View className="gap-2 px-4 pb-4 pt-1">{footer}</View> : null}
          </View>
        </View>
      </AboveKeyboard>
      <ToastHost />
    </Modal>
  );
}
