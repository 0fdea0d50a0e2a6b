import type { ReactNode } from "react";
import { View } from "react-native";
import { Path, Svg } from "react-native-svg";
import { Icon, type IconName, Text } from "@/components/ui";
import { useFormat } from "@/hooks/use-language";
import { clamp } from "@/shared/core/money";
import { palettes } from "@/theme.config";

const WIDTH = 208;
const HEIGHT = 114;
const INNER_RADIUS = 72;
const OUTER_RADIUS = 102;
const STONE_COUNT = 10;
const STONE_DEGREES = 16;
const GAP_DEGREES = 1;
// The hero is dark in both themes.
const { "on-hero": STONE_COLOR, warning: KEYSTONE_COLOR } = palettes.dark;

/** `degrees` runs from 0 at the left end of the arch to 180 at the right end. */
function formatPoint(degrees: number, radius: number): string {
  const radians = (degrees * Math.PI) / 180;
  return `${WIDTH / 2 - radius * Math.cos(radians)} ${HEIGHT - radius * Math.sin(radians)}`;
}

function buildSegmentPath(startDegrees: number, endDegrees: number, outerRadius = OUTER_RADIUS): string {
  const [start, end] = [startDegrees + GAP_DEGREES, endDegrees - GAP_DEGREES];
  return [
    `M${formatPoint(start, outerRadius)}`,
    `A${outerRadius} ${outerRadius} 0 0 1 ${formatPoint(end, outerRadius)}`,
    `L${formatPoint(end, INNER_RADIUS)}`,
    `A${INNER_RADIUS} ${INNER_RADIUS} 0 0 0 ${formatPoint(start, INNER_RADIUS)}Z`,
  ].join("");
}

/** In fill order: from the bottom up, alternating left and right. */
const STONE_PATHS = Array.from({ length: STONE_COUNT }, (_, index) => {
  const offset = Math.floor(index / 2) * STONE_DEGREES;
  const start = index % 2 === 0 ? offset : 180 - offset - STONE_DEGREES;
  return buildSegmentPath(start, start + STONE_DEGREES);
});
const SIDE_DEGREES = (STONE_COUNT / 2) * STONE_DEGREES;
const KEYSTONE_PATH = buildSegmentPath(SIDE_DEGREES, 180 - SIDE_DEGREES, OUTER_RADIUS + 9);

interface ProgressArchProps {
  percent: number;
  label: string;
  icon: IconName;
}

/** The brand's arch as a progress indicator for a `Hero`. Each stone is 10 %, and the keystone fills at 100 %. */
export function ProgressArch({ percent, label, icon }: ProgressArchProps): ReactNode {
  const format = useFormat();
  const filledStoneCount = (percent / 100) * STONE_COUNT;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="mb-1 self-center"
    >
      <Svg width={WIDTH} height={HEIGHT}>
        {STONE_PATHS.map((path, index) => (
          <Path
            key={path}
            d={path}
            fill={STONE_COLOR}
            fillOpacity={clamp(filledStoneCount - index, 0.16, 1)}
          />
        ))}
        <Path
          d={KEYSTONE_PATH}
          fill={KEYSTONE_COLOR}
          fillOpacity={percent === 100 ? 1 : 0.1}
          stroke={KEYSTONE_COLOR}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
      </Svg>
      <View className="absolute inset-x-0 bottom-0 items-center">
        <Icon name={icon} size={26} color="on-hero" />
        <Text color="on-hero" allowFontScaling={false} className="font-inter-bold text-[24px] leading-[28px]">
          {format.percent(percent)}
        </Text>
      </View>
    </View>
  );
}
