import type { ReactNode } from "react";
import { View } from "react-native";
import { type IconName, IconTile, Tappable, Text, type Tone } from "@/components/ui";
import { useToday } from "@/hooks/use-connection";
import { useFormat } from "@/hooks/use-language";
import { daysBetween } from "@/shared/core/days";
import type { Notification, NotificationTopic } from "@/shared/notifications";
import { openNotification } from "./open-notification";
import { useText } from "./text";

const TOPIC_TILES: Record<NotificationTopic, { name: IconName; tone: Tone }> = {
  policy: { name: "verified-user", tone: "primary" },
  mortgage: { name: "house", tone: "warning" },
  consultation: { name: "forum", tone: "primary" },
  cashback: { name: "payments", tone: "success" },
  contract: { name: "description", tone: "warning" },
  invest: { name: "trending-up", tone: "primary" },
  payout: { name: "account-balance", tone: "success" },
  goal: { name: "flag", tone: "success" },
  account: { name: "person", tone: "muted" },
};

export function NotificationRow({ notification }: { notification: Notification }): ReactNode {
  const t = useText();
  const format = useFormat();
  const { topic, title, body, showOn, read } = notification;
  const ageInDays = daysBetween(showOn, useToday());
  // A read entry is listed under a heading that gives its year.
  const formattedDate = read ? format.dayAndMonth(showOn) : format.day(showOn);
  return (
    <Tappable className="flex-row gap-3 py-3" onPress={() => openNotification(notification)}>
      <IconTile {...TOPIC_TILES[topic]} />
      <View className="flex-1 gap-0.5">
        <Text strong={!read} className="text-[15px] leading-[21px]">
          {title}
        </Text>
        <Text variant="detail" color="muted" numberOfLines={read ? 2 : undefined}>
          {body}
        </Text>
        <View className="mt-1 flex-row items-center gap-1.5">
          {!read && <View className="h-2 w-2 rounded-full bg-primary" />}
          <Text variant="caption" color={read ? "muted" : "primary"} strong={!read}>
            {[t("today"), t("yesterday")][ageInDays] ?? formattedDate}
          </Text>
        </View>
      </View>
    </Tappable>
  );
}
