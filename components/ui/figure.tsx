import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { Text } from "./text";
import type { TextColor } from "./tones";

interface FigureProps {
  value: string;
  /** Such as "a year". */
  unit?: string;
  color?: TextColor;
}

/** The large answer on top of a screen. A long one shrinks, so that an amount never breaks. */
export function Figure({ value, unit, color = "foreground" }: FigureProps): ReactNode {
  const room = Math.min(useWindowDimensions().width, 520) - 72;
  const fontSize = Math.min(40, Math.floor(room / (value.length * 0.58)));
  return (
    <View className="flex-row flex-wrap items-baseline gap-x-1.5">
      <Text variant="figure" color={color} allowFontScaling={false} style={{ fontSize }}>
        {value}
      </Text>
      {unit ? <Text color={color === "on-hero" ? color : "muted"}>{unit}</Text> : null}
    </View>
  );
}
