import type { ReactNode } from "react";
import { View } from "react-native";
import { Circle, Path, Svg } from "react-native-svg";
import { usePalette } from "@/hooks/use-palette";
import { Icon, type IconName } from "./icon";
import type { Tone } from "./tones";

export interface IllustrationProps {
  icon: IconName;
  tone?: Exclude<Tone, "muted">;
}

/** A subject sheltered under Opora's arch. */
export function Illustration({ icon, tone = "primary" }: IllustrationProps): ReactNode {
  const palette = usePalette();
  const [strong, soft] = [palette[tone], palette[`${tone}-soft`]];
  return (
    <View aria-hidden className="h-[132px] w-[200px] self-center">
      <Svg width={200} height={132} viewBox="0 0 200 132">
        <Circle cx={166} cy={32} r={13} fill={palette["warning-soft"]} />
        <Path d="M8 126a24 24 0 0 1 48 0ZM150 126a18 18 0 0 1 36 0Z" fill={palette["success-soft"]} />
        <Path d="M46 126V66a54 54 0 0 1 108 0v60Z" fill={soft} />
        <Path d="M63 126V68a37 37 0 0 1 74 0v58Z" fill={palette.background} />
        <Path
          d="M88 6h24l-6 27H94Z"
          fill={strong}
          stroke={palette.background}
          strokeWidth={3}
          strokeLinejoin="round"
        />
        <Path
          d="M4 127h192M18 52h14M10 62h16"
          stroke={palette.border}
          strokeWidth={3}
          strokeLinecap="round"
        />
      </Svg>
      <View className="absolute inset-x-0 top-[62px] items-center">
        <Icon name={icon} size={46} color={tone} />
      </View>
    </View>
  );
}
