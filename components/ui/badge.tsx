import type { ReactNode } from "react";
import { View } from "react-native";
import { classes } from "@/lib/classes";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import { type Tone, TONE_GROUNDS } from "./tones";

interface BadgeProps {
  label: string;
  tone?: Tone | "on-hero";
  icon?: IconName;
  className?: string;
}

export function Badge({ label, tone = "primary", icon, className }: BadgeProps): ReactNode {
  const ground = tone === "on-hero" ? "bg-black/25" : TONE_GROUNDS[tone];
  return (
    <View className={classes("max-w-full flex-row", className)}>
      <View className={classes("shrink flex-row items-center gap-1 rounded-xl px-2.5 py-1", ground)}>
        {icon && <Icon name={icon} size={14} color={tone} />}
        <Text variant="caption" color={tone} strong className="shrink">
          {label}
        </Text>
      </View>
    </View>
  );
}
