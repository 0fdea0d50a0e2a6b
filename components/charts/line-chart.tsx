import { Fragment, type ReactNode } from "react";
import { View } from "react-native";
import { Circle, Svg } from "react-native-svg";
import { usePalette } from "@/hooks/use-palette";
import { useWidth } from "@/hooks/use-width";
import { AxisLabel, getAxisWidth, GridLine } from "./axis";
import { LegendItem } from "./legend";
import { getRoundTicks } from "./ticks";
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
  /** The accessible description. */
  summary: string;
  xLabels: { x: number; label: string }[];
  /** Without it the chart has no grid and no y-axis. */
  yLabel?: (value: number) => string;
  /** By default from zero to the highest point. */
  yRange?: [min: number, max: number];
  height?: number;
  legend?: boolean;
  onHero?: boolean;
}

export function LineChart({
  series,
  summary,
  xLabels,
  yLabel,
  yRange,
  height = 170,
  legend,
  onHero,
}: LineChartProps): ReactNode {
  const palette = usePalette();
  const [width, onLayout] = useWidth();
  const labelColor = onHero ? palette["on-hero"] : palette.muted;
  const lines = series.map((line) => ({
    ...line,
    color: line.color ?? (onHero || line.dashed ? labelColor : palette.primary),
  }));

  const points = series.flatMap((line) => line.points);
  const xValues = [...points, ...xLabels].map(({ x }) => x);
  const yValues = points.map(({ y }) => y);
  const ticks = getRoundTicks(...(yRange ?? [Math.min(0, ...yValues), Math.max(0, ...yValues)]));
  const [minY, maxY] = yRange ?? [Math.min(...ticks), Math.max(...ticks)];
  const maxX = Math.max(...xValues);
  const minX = Math.min(...xValues) === maxX ? maxX - 1 : Math.min(...xValues);
  const gridLines = yLabel
    ? ticks.filter((tick) => tick >= minY && tick <= maxY).map((tick) => ({ tick, label: yLabel(tick) }))
    : [];

  const padding = { top: 8, right: 6, bottom: 22, left: getAxisWidth(gridLines.map(({ label }) => label)) };
  const scaleX = (x: number): number =>
    padding.left + ((x - minX) / (maxX - minX)) * (width - padding.left - padding.right);
  const scaleY = (y: number): number =>
    padding.top + ((maxY - y) / (maxY - minY)) * (height - padding.top - padding.bottom);
  const frame = {
    standalone: false,
    width,
    height,
    padding,
    domain: { x: [minX, maxX] as [number, number], y: [minY, maxY] as [number, number] },
  };

  return (
    <View className="gap-2">
      <View accessible role="img" aria-label={summary} onLayout={onLayout} style={{ height }}>
        {width > 0 && points.length > 0 && (
          <Svg width={width} height={height} aria-hidden>
            {gridLines.map(({ tick, label }) => (
              <GridLine
                key={tick}
                left={padding.left}
                right={scaleX(maxX)}
                y={scaleY(tick)}
                label={label}
                color={labelColor}
              />
            ))}
            {xLabels.map(({ x, label }) => (
              <AxisLabel
                key={x}
                x={scaleX(x)}
                y={height - 4}
                anchor={x === minX ? "start" : x === maxX ? "end" : "middle"}
                label={label}
                color={labelColor}
              />
            ))}
            {lines.map(({ label, points: data, color, filled, dashed, dot }) => {
              const lastPoint = data.at(-1);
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
                  {lastPoint && (dot || data.length === 1) && (
                    <Circle cx={scaleX(lastPoint.x)} cy={scaleY(lastPoint.y)} r={4.5} fill={color} />
                  )}
                </Fragment>
              );
            })}
          </Svg>
        )}
      </View>
      {(legend ?? series.length > 1) && (
        <View className="flex-row flex-wrap gap-x-4 gap-y-1">
          {lines.map(({ label, color, dashed }) => (
            <LegendItem key={label} label={label} color={color} dashed={dashed} />
          ))}
        </View>
      )}
    </View>
  );
}
