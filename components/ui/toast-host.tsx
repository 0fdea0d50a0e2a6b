import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig, type ToastConfigParams } from "react-native-toast-message";
import { useCommonText } from "@/hooks/use-language";
import { Icon } from "./icon";
import { Tappable } from "./tappable";
import { Text } from "./text";

function ToastCard({
  type,
  text1,
  props: { retry },
  isVisible,
  hide,
}: ToastConfigParams<{ retry?: () => void }>): ReactNode {
  const t = useCommonText();
  if (!isVisible) return null;
  return (
    <View
      role="alert"
      className="w-[92%] max-w-[488px] flex-row items-center gap-3 rounded-control bg-foreground px-4 py-3.5"
    >
      <Icon name={type === "error" ? "error-outline" : "check-circle"} color="background" />
      <Text variant="detail" color="background" className="flex-1">
        {text1}
      </Text>
      {retry && (
        <Tappable
          className="-my-3 min-h-11 justify-center"
          onPress={() => {
            hide();
            retry();
          }}
        >
          <Text variant="detail" color="background" strong className="underline">
            {t("retry")}
          </Text>
        </Tappable>
      )}
    </View>
  );
}

const CARDS: ToastConfig = {
  success: (toast) => <ToastCard {...toast} />,
  error: (toast) => <ToastCard {...toast} />,
};

export function ToastHost(): ReactNode {
  // Below the header, so that it never covers Back.
  return <Toast config={CARDS} topOffset={useSafeAreaInsets().top + 64} />;
}
