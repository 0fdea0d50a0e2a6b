import type { ReactNode } from "react";
import { View } from "react-native";
import { Rect, Svg } from "react-native-svg";
import { usePalette } from "@/hooks/use-palette";
import { useWidth } from "@/hooks/use-width";
import { AxisLabel, getAxisWidth, GridLine } from "./axis";
import { getRoundTicks } from "./ticks";

interface Column {
  value: number;
  /** Shown under the column. Label only a few columns of a long series. */
  label?: string;
  /** Defaults to the primary colour, or the error colour for a negative value. */
  color?: string;
}

interface ColumnChartProps {
  columns: Column[];
  /** The accessible description. */
  summary: string;
  yLabel: (value: number) => string;
  /** Values that the scale always includes, so that it stays still while the data changes. */
  yRange?: [min: number, max: number];
}

const HEIGHT = 170;
const PADDING = { top: 8, bottom: 24 };
const COLUMN_WIDTH_RATIO = 0.72;
const MAX_COLUMN_WIDTH = 44;

export function ColumnChart({ columns, summary, yLabel, yRange = [0, 0] }: ColumnChartProps): ReactNode {
  const palette = usePalette();
  const [width, onLayout] = useWidth();
  const values = [0, ...yRange, ...columns.map(({ value }) => value)];
  const ticks = getRoundTicks(Math.min(...values), Math.max(...values));
  const [minY, maxY] = [Math.min(...ticks), Math.max(...ticks)];
  const left = getAxisWidth(ticks.map((tick) => yLabel(tick)));
  const right = width - 10;
  const slotWidth = (right - left) / columns.length;
  const columnWidth = Math.min(MAX_COLUMN_WIDTH, slotWidth * COLUMN_WIDTH_RATIO);
  const scaleX = (index: number): number => left + (index + 0.5) * slotWidth;
  const scaleY = (value: number): number =>
    PADDING.top + ((maxY - value) / (maxY - minY)) * (HEIGHT - PADDING.top - PADDING.bottom);

  return (
    <View accessible role="img" aria-label={summary} onLayout={onLayout} style={{ height: HEIGHT }}>
      {width > 0 && (
        <Svg width={width} height={HEIGHT} aria-hidden>
          {ticks.map((tick) => (
            <GridLine
              key={tick}
              left={left}
              right={right}
              y={scaleY(tick)}
              label={yLabel(tick)}
              color={palette.muted}
            />
          ))}
          {columns.map(({ value, color }, index) => (
            <Rect
              key={index}
              x={scaleX(index) - columnWidth / 2}
              y={scaleY(Math.max(0, value))}
              width={columnWidth}
              height={Math.max(1, Math.abs(scaleY(value) - scaleY(0)))}
              rx={Math.min(4, columnWidth / 4)}
              fill={color ?? (value < 0 ? palette.error : palette.primary)}
            />
          ))}
          {columns.map(({ label }, index) =>
            label ? (
              <AxisLabel
                key={index}
                x={scaleX(index)}
                y={HEIGHT - 4}
                anchor="middle"
                label={label}
                color={palette.muted}
              />
            ) : null,
          )}
        </Svg>
      )}
    </View>
  );
}
