import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon, Tappable, Text } from "@/components/ui";
import { useText } from "./text";
import { useInbox } from "./use-inbox";

const MAX_BADGE_COUNT = 9;

export function BellButton(): ReactNode {
  const t = useText();
  const count = useInbox().data?.items.filter(({ read }) => !read).length ?? 0;
  return (
    <Tappable
      aria-label={count > 0 ? t("bell", { count }) : t("title")}
      className="h-11 w-11 items-center justify-center rounded-full border border-border"
      onPress={() => router.push("/notifications")}
    >
      <Icon name="notifications-none" size={24} />
      {count > 0 && (
        <View className="absolute -right-1 -top-1 h-5 min-w-5 items-center justify-center rounded-full bg-error px-1">
          <Text variant="caption" color="background" strong allowFontScaling={false}>
            {count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count}
          </Text>
        </View>
      )}
    </Tappable>
  );
}
