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
  /** A caption under the legend entry. */
  detail?: string;
}

const SIZE = 112;

/** Parts of a whole, beside a legend that says the same in words. */
export function Donut({ slices }: { slices: Slice[] }): ReactNode {
  const coloredSlices = slices.map((slice, index) => ({
    color: CHART_COLORS[index % CHART_COLORS.length] as string,
    ...slice,
  }));
  const visibleSlices = coloredSlices.filter(({ size }) => size > 0);
  return (
    <View className="flex-row flex-wrap items-center justify-center gap-4">
      <Svg width={SIZE} height={SIZE} aria-hidden>
        <VictoryPie
          standalone={false}
          width={SIZE}
          height={SIZE}
          padding={2}
          innerRadius={34}
          padAngle={visibleSlices.length > 1 ? 2 : 0}
          data={visibleSlices.map(({ size }) => ({ y: size }))}
          colorScale={visibleSlices.map(({ color }) => color)}
          labels={() => null}
        />
      </Svg>
      <View className="min-w-[170px] flex-1 gap-2.5">
        {coloredSlices.map(({ label, color, value, detail }) => (
          <LegendItem key={label} label={label} color={color} value={value} detail={detail} />
        ))}
      </View>
    </View>
  );
}
