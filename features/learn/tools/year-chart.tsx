import type { ReactNode } from "react";
import { View } from "react-native";
import { LegendItem, LineChart, type Series } from "@/components/charts";
import { useFormat } from "@/hooks/use-language";
import { usePalette } from "@/hooks/use-palette";
import { useText } from "./text";
import { useUnits } from "./use-units";

interface AmountSeries extends Omit<Series, "points"> {
  /** CZK at the start and after each period. */
  values: number[];
}

interface YearChartProps {
  series: AmountSeries[];
  summary: string;
  /** Labels the x-axis with calendar years instead of the time from now. */
  firstYear?: number;
  period?: "years" | "months";
  /** Defaults to the length of the longest series. */
  periodCount?: number;
}

/** Amounts over time, above a legend with each series' last value. */
export function YearChart({
  series,
  summary,
  firstYear,
  period = "years",
  periodCount,
}: YearChartProps): ReactNode {
  const t = useText();
  const units = useUnits();
  const format = useFormat();
  const palette = usePalette();
  const lastIndex = periodCount ?? Math.max(...series.map(({ values }) => values.length - 1));
  const labelIndexes = lastIndex < 4 ? [0, lastIndex] : [0, Math.round(lastIndex / 2), lastIndex];
  const lines = series.map(({ values, ...line }) => ({
    color: line.dashed ? palette.muted : palette.primary,
    ...line,
    points: values.map((y, x) => ({ x, y })),
    lastValue: format.money(values.at(-1) ?? 0),
  }));

  function formatIndex(index: number): string {
    // Index 0 is the start of `firstYear`; every later index is a year end.
    if (firstYear) return String(firstYear + Math.max(0, index - 1));
    return index === 0 ? t("start") : units[period](index);
  }

  return (
    <View className="gap-1.5">
      <LineChart
        series={lines}
        summary={summary}
        xLabels={labelIndexes.map((x) => ({ x, label: formatIndex(x) }))}
        yLabel={format.compact}
        height={160}
        legend={false}
      />
      {lines.map(({ label, color, dashed, lastValue }) => (
        <LegendItem key={label} label={label} color={color} dashed={dashed} value={lastValue} />
      ))}
    </View>
  );
}
