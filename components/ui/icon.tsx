import MaterialIcons from "@expo/vector-icons/MaterialIcons";
import type { ComponentProps, ReactNode } from "react";
import { View } from "react-native";
import { usePalette } from "@/hooks/use-palette";
import { classes } from "@/lib/classes";
import type { ColorName } from "@/theme.config";
import { type Tone, TONE_GROUNDS } from "./tones";

export type IconName = ComponentProps<typeof MaterialIcons>["name"];

export function Icon({
  name,
  size = 22,
  color = "foreground",
}: {
  name: IconName;
  size?: number;
  color?: ColorName;
}): ReactNode {
  return <MaterialIcons name={name} size={size} color={usePalette()[color]} aria-hidden />;
}

/** An icon on its soft square, as rows begin with. */
export function IconTile({ name, tone = "primary" }: { name: IconName; tone?: Tone }): ReactNode {
  return (
    <View className={classes("h-10 w-10 items-center justify-center rounded-xl", TONE_GROUNDS[tone])}>
      <Icon name={name} color={tone} />
    </View>
  );
}
