import type { ReactNode } from "react";
import { View } from "react-native";
import { Svg } from "react-native-svg";
import { CHART_COLORS } from "@/theme.config";
import { LegendItem } from "./legend";
import { VictoryPie } from "./victory";

export interface Slice {
  label: string;
  size: number;
  /** The size in words, such as "42%". */
  value: string;
  color?: string;
}

const SIZE = 112;

/** Parts of a whole, beside a legend that says the same in words. */
export function Donut({ slices }: { slices: Slice[] }): ReactNode {
  const colored = slices.map((slice, place) => ({
    color: CHART_COLORS[place % CHART_COLORS.length] as string,
    ...slice,
  }));
  const drawn = colored.filter(({ size }) => size > 0);
  return (
    <View className="flex-row flex-wrap items-center justify-center gap-4">
      <Svg width={SIZE} height={SIZE} aria-hidden>
        <VictoryPie
          standalone={false}
          width={SIZE}
          height={SIZE}
          padding={2}
          innerRadius={34}
          padAngle={drawn.length > 1 ? 2 : 0}
          data={drawn.map(({ size }) => ({ y: size }))}
          colorScale={drawn.map(({ color }) => color)}
          labels={() => null}
        />
      </Svg>
      <View className="min-w-[170px] flex-1 gap-2.5">
        {colored.map(({ label, color, value }) => (
          <LegendItem key={label} label={label} color={color} value={value} />
        ))}
      </View>
    </View>
  );
}
