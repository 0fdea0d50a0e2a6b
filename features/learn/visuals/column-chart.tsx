import type { ReactNode } from "react";
import { View } from "react-native";
import { Line, Rect, Svg } from "react-native-svg";
import { Stats, Text } from "@/components/ui";
import { useText } from "@/features/learn/text";
import { useFormat } from "@/hooks/use-language";
import { usePalette } from "@/hooks/use-palette";
import type { VisualOfKind } from "@/shared/learn/visuals";

const WIDTH = 320;
const HEIGHT = 140;

export function ColumnChart({ caption, firstYear, values }: VisualOfKind<"columns">): ReactNode {
  const t = useText();
  const format = useFormat();
  const palette = usePalette();
  const extremes = { highest: Math.max(...values), lowest: Math.min(...values) };
  const axisMax = Math.max(0, extremes.highest);
  const pixelsPerPoint = HEIGHT / (axisMax - Math.min(0, extremes.lowest));
  const zeroY = axisMax * pixelsPerPoint;
  const slotWidth = WIDTH / values.length;
  return (
    <>
      <Text variant="detail" strong>
        {caption}
      </Text>
      <Svg
        aria-hidden
        width="100%"
        height={HEIGHT}
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        preserveAspectRatio="none"
      >
        {values.map((value, index) => (
          <Rect
            key={index}
            x={(index + 0.12) * slotWidth}
            y={zeroY - Math.max(0, value) * pixelsPerPoint}
            width={0.76 * slotWidth}
            height={Math.abs(value) * pixelsPerPoint}
            rx={2}
            fill={value < 0 ? palette.error : palette.primary}
          />
        ))}
        <Line x1={0} x2={WIDTH} y1={zeroY} y2={zeroY} stroke={palette.muted} />
      </Svg>
      <View className="-mt-2 flex-row justify-between">
        {[firstYear, firstYear + values.length - 1].map((year) => (
          <Text key={year} variant="caption" color="muted">
            {year}
          </Text>
        ))}
      </View>
      <Stats
        items={(["lowest", "highest"] as const).map((extreme) => ({
          label: t(`visuals.${extreme}`, { year: firstYear + values.indexOf(extremes[extreme]) }),
          value: format.percent(extremes[extreme]),
        }))}
      />
    </>
  );
}
