import { Fragment, type ReactNode } from "react";
import { View } from "react-native";
import { Circle, Line, Svg, Text as SvgText } from "react-native-svg";
import { usePalette } from "@/hooks/use-palette";
import { useWidth } from "@/hooks/use-width";
import { LegendItem } from "./legend";
import { roundTicks } from "./ticks";
import { VictoryArea, VictoryLine } from "./victory";

export interface Series {
  label: string;
  points: { x: number; y: number }[];
  /** By default the primary colour, or the muted one for a dashed line. */
  color?: string;
  filled?: boolean;
  dashed?: boolean;
  /** Marks the last point. A series of one point always has it. */
  dot?: boolean;
}

interface LineChartProps {
  series: Series[];
  /** What the chart shows, in a sentence, for someone who cannot see it. */
  summary: string;
  xLabels: { x: number; label: string }[];
  /** Without it the chart has no grid and no scale. */
  yLabel?: (value: number) => string;
  /** By default from zero to the highest point. */
  yRange?: [least: number, most: number];
  height?: number;
  legend?: boolean;
  onHero?: boolean;
}

const LABEL = { fontSize: 11, fontFamily: "Inter_400Regular" };

export function LineChart({
  series,
  summary,
  xLabels,
  yLabel,
  yRange,
  height = 170,
  legend = series.length > 1,
  onHero,
}: LineChartProps): ReactNode {
  const palette = usePalette();
  const [width, onLayout] = useWidth();
  const ink = onHero ? palette["on-hero"] : palette.muted;
  const lines = series.map((line) => ({
    ...line,
    color: line.color ?? (onHero || line.dashed ? ink : palette.primary),
  }));

  const points = series.flatMap((line) => line.points);
  const [xs, ys] = [[...points, ...xLabels].map(({ x }) => x), points.map(({ y }) => y)];
  const ticks = roundTicks(...(yRange ?? [Math.min(0, ...ys), Math.max(0, ...ys)]));
  const [low, high] = yRange ?? [Math.min(...ticks), Math.max(...ticks)];
  const last = Math.max(...xs);
  const first = Math.min(...xs) === last ? last - 1 : Math.min(...xs);
  const scale = yLabel
    ? ticks.filter((tick) => tick >= low && tick <= high).map((tick) => ({ tick, label: yLabel(tick) }))
    : [];

  const padding = {
    top: 8,
    right: 6,
    bottom: 22,
    left: Math.max(2, ...scale.map(({ label }) => label.length * 6.2 + 10)),
  };
  const across = (x: number): number =>
    padding.left + ((x - first) / (last - first)) * (width - padding.left - padding.right);
  const down = (y: number): number =>
    padding.top + ((high - y) / (high - low)) * (height - padding.top - padding.bottom);
  const frame = {
    standalone: false,
    width,
    height,
    padding,
    domain: { x: [first, last] as [number, number], y: [low, high] as [number, number] },
  };

  return (
    <View className="gap-2">
      <View accessible role="img" aria-label={summary} onLayout={onLayout} style={{ height }}>
        {width > 0 && points.length > 0 && (
          <Svg width={width} height={height} aria-hidden>
            {scale.map(({ tick, label }) => (
              <Fragment key={tick}>
                <Line
                  x1={padding.left}
                  x2={across(last)}
                  y1={down(tick)}
                  y2={down(tick)}
                  stroke={palette.border}
                />
                <SvgText x={0} y={down(tick) + 4} fill={ink} {...LABEL}>
                  {label}
                </SvgText>
              </Fragment>
            ))}
            {xLabels.map(({ x, label }) => (
              <SvgText
                key={x}
                x={across(x)}
                y={height - 4}
                fill={ink}
                textAnchor={x === first ? "start" : x === last ? "end" : "middle"}
                {...LABEL}
              >
                {label}
              </SvgText>
            ))}
            {lines.map(({ label, points: data, color, filled, dashed, dot }) => {
              const end = data.at(-1);
              const stroke = {
                stroke: color,
                strokeWidth: dashed ? 2 : 2.5,
                strokeLinejoin: "round",
                strokeDasharray: dashed ? "4,5" : undefined,
              };
              const Shape = filled ? VictoryArea : VictoryLine;
              return (
                <Fragment key={label}>
                  {data.length > 1 && (
                    <Shape
                      {...frame}
                      data={data}
                      style={{ data: { ...stroke, fill: filled ? color : "none", fillOpacity: 0.16 } }}
                    />
                  )}
                  {end && (dot || data.length === 1) && (
                    <Circle cx={across(end.x)} cy={down(end.y)} r={4.5} fill={color} />
                  )}
                </Fragment>
              );
            })}
          </Svg>
        )}
      </View>
      {legend && (
        <View className="flex-row flex-wrap gap-x-4 gap-y-1">
          {lines.map(({ label, color, dashed }) => (
            <LegendItem key={label} label={label} color={color} dashed={dashed} />
          ))}
        </View>
      )}
    </View>
  );
}
