import type { ReactNode } from "react";
import { LegendItem, LineChart } from "@/components/charts";
import { Text } from "@/components/ui";
import { useText } from "@/features/learn/text";
import { useFormat } from "@/hooks/use-language";
import { usePalette } from "@/hooks/use-palette";
import { formatQuantity, type VisualOfKind } from "@/shared/learn/visuals";
import { CHART_COLORS } from "@/theme.config";

export function YearlyLineChart({ caption, unit, firstYear, series }: VisualOfKind<"line">): ReactNode {
  const t = useText();
  const format = useFormat();
  const palette = usePalette();
  const lastIndex = Math.max(...series.map(({ values }) => values.length)) - 1;
  const labelIndexes = [...new Set([0, Math.round(lastIndex / 2), lastIndex])];
  const lines = series.map(({ label, values, isDashed }, index) => ({
    label,
    points: values.map((y, x) => ({ x, y })),
    color: isDashed ? palette.muted : ([palette.primary, CHART_COLORS[2]][index] ?? CHART_COLORS[1]),
    dashed: isDashed,
    filled: index === 0 && !isDashed,
    finalValue: formatQuantity(format, values.at(-1) ?? 0, unit),
  }));

  function formatYear(index: number): string {
    if (firstYear > 0) return String(firstYear + index);
    return index === 0 ? t("visuals.start") : t("years", { count: index });
  }

  return (
    <>
      <Text variant="detail" strong>
        {caption}
      </Text>
      <LineChart
        series={lines}
        summary={caption}
        legend={false}
        xLabels={labelIndexes.map((x) => ({ x, label: formatYear(x) }))}
        yLabel={unit === "percent" ? (value) => format.percent(value) : format.compact}
      />
      {lines.map(({ label, color, dashed, finalValue }) => (
        <LegendItem key={label} label={label} color={color} dashed={dashed} value={finalValue} />
      ))}
    </>
  );
}
