import type { ReactNode } from "react";
import { View } from "react-native";
import { Circle, G, Path, Polygon, Rect, Svg, Text as SvgText } from "react-native-svg";
import { Text } from "@/components/ui";
import { useText } from "@/features/learn/text";
import { usePalette } from "@/hooks/use-palette";
import type { VisualOfKind } from "@/shared/learn/visuals";

const DOT_COUNT = 100;
const DOTS_PER_ROW = 20;

export function DotGrid({ caption, count, tone }: VisualOfKind<"dots">): ReactNode {
  const t = useText();
  const palette = usePalette();
  return (
    <>
      <Text variant="title" color={tone}>
        {t("visuals.outOfHundred", { value: count })}
      </Text>
      <View aria-hidden style={{ aspectRatio: 4 }}>
        <Svg width="100%" height="100%" viewBox="0 0 200 50">
          {Array.from({ length: DOT_COUNT }, (_, index) => (
            <Circle
              key={index}
              cx={5 + 10 * (index % DOTS_PER_ROW)}
              cy={5 + 10 * Math.floor(index / DOTS_PER_ROW)}
              r={3.8}
              fill={index < count ? palette[tone] : palette.muted}
              fillOpacity={index < count ? 1 : 0.25}
            />
          ))}
        </Svg>
      </View>
      <Text variant="detail">{caption}</Text>
    </>
  );
}

const PYRAMID_WIDTH = 240;
const LAYER_HEIGHT = 36;

export function Pyramid({ items }: VisualOfKind<"pyramid">): ReactNode {
  const palette = usePalette();
  const height = items.length * LAYER_HEIGHT;
  const layersFromTop = items.map((item, index) => ({ ...item, rank: index + 1 })).reverse();
  const getHalfWidth = (y: number): number => 20 + (y / height) * (PYRAMID_WIDTH / 2 - 22);
  return (
    <>
      <Svg
        aria-hidden
        width="100%"
        height={height}
        viewBox={`${-PYRAMID_WIDTH / 2} 0 ${PYRAMID_WIDTH} ${height}`}
      >
        {layersFromTop.map(({ rank }, index) => {
          const top = index * LAYER_HEIGHT + 3;
          const bottom = top + LAYER_HEIGHT - 6;
          return (
            <G key={rank}>
              <Polygon
                points={`${-getHalfWidth(top)},${top} ${getHalfWidth(top)},${top} ${getHalfWidth(bottom)},${bottom} ${-getHalfWidth(bottom)},${bottom}`}
                fill={palette[rank === 1 ? "primary" : "primary-soft"]}
                stroke={palette.primary}
                strokeWidth={1.5}
                strokeLinejoin="round"
              />
              <SvgText
                y={top + 20}
                textAnchor="middle"
                fontSize={15}
                fontFamily="Inter_700Bold"
                fill={palette[rank === 1 ? "on-primary" : "primary"]}
              >
                {rank}
              </SvgText>
            </G>
          );
        })}
      </Svg>
      {items.map(({ label, detail }, index) => (
        <View key={label}>
          <Text variant="detail" strong>{`${index + 1}. ${label}`}</Text>
          <Text variant="detail" color="muted">
            {detail}
          </Text>
        </View>
      ))}
    </>
  );
}

export function Seesaw({ rising, falling }: VisualOfKind<"seesaw">): ReactNode {
  const palette = usePalette();
  return (
    <>
      <Svg aria-hidden width="100%" height={130} viewBox="0 0 280 130">
        <G transform="rotate(14 140 86)">
          <Rect x={14} y={80} width={252} height={8} rx={4} fill={palette.muted} />
        </G>
        <Polygon points="140,88 162,126 118,126" fill={palette.primary} />
        <Circle cx={52} cy={33} r={24} fill={palette["success-soft"]} />
        <Circle cx={240} cy={80} r={24} fill={palette["error-soft"]} />
        <G fill="none" strokeWidth={3.5} strokeLinecap="round" strokeLinejoin="round">
          <Path d="M52 44V22m-9 9 9-9 9 9" stroke={palette.success} />
          <Path d="M240 69v22m-9-9 9 9 9-9" stroke={palette.error} />
          <Path d="M10 127h260" stroke={palette.border} />
        </G>
      </Svg>
      <View className="flex-row gap-4">
        <Text variant="detail" color="success" strong className="flex-1">
          {rising}
        </Text>
        <Text variant="detail" color="error" strong className="flex-1 text-right">
          {falling}
        </Text>
      </View>
    </>
  );
}
