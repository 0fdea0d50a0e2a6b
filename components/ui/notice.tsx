import type { ReactNode } from "react";
import { View } from "react-native";
import { classes } from "@/lib/classes";
import { Card } from "./card";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import { type Tone, TONE_GROUNDS } from "./tones";

const ICONS: Record<Tone, IconName> = {
  primary: "info-outline",
  muted: "info-outline",
  success: "check-circle",
  warning: "warning-amber",
  error: "error-outline",
};

interface NoticeProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  text?: string;
  children?: ReactNode;
  onPress?: () => void;
}

/** A tinted box that tells or warns. With `onPress` it leads somewhere. */
export function Notice({
  tone = "primary",
  icon = ICONS[tone],
  title,
  text,
  children,
  onPress,
}: NoticeProps): ReactNode {
  return (
    <Card
      onPress={onPress}
      className={classes(
        "flex-row border-0 py-3.5",
        onPress ? "items-center" : "items-start",
        tone !== "muted" && TONE_GROUNDS[tone],
      )}
    >
      <Icon name={icon} size={onPress ? 26 : 21} color={tone} />
      <View className="flex-1 gap-0.5">
        {title ? (
          <Text strong className="text-[15px] leading-[21px]">
            {title}
          </Text>
        ) : null}
        {text ? (
          <Text variant="detail" color={title ? "muted" : "foreground"}>
            {text}
          </Text>
        ) : null}
        {children}
      </View>
      {onPress && <Icon name="chevron-right" color={tone} />}
    </Card>
  );
}
