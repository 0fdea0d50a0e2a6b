import type { ReactNode } from "react";
import { Stats, Text } from "@/components/ui";
import { useText } from "@/features/learn/text";
import { ReturnColumns } from "@/features/learn/tools/return-columns";
import { YearChart } from "@/features/learn/tools/year-chart";
import { useFormat } from "@/hooks/use-language";
import type { VisualOfKind } from "@/shared/learn/visuals";
import { CHART_COLORS } from "@/theme.config";

/** Blue and orange come first, because they differ most. */
const SERIES_COLORS = [CHART_COLORS[0], CHART_COLORS[2], CHART_COLORS[1]];

export function YearlyLines({ caption, firstYear, series }: VisualOfKind<"line">): ReactNode {
  const lines = series.map(({ label, values, isDashed }, index) =>
    isDashed
      ? { label, values, dashed: true }
      : { label, values, color: SERIES_COLORS[index], filled: index === 0 },
  );
  // `YearChart` labels its first value as the start of a year, which is the end of `firstYear`.
  const startYear = firstYear > 0 ? firstYear + 1 : undefined;
  return (
    <>
      <Text variant="detail" strong>
        {caption}
      </Text>
      <YearChart series={lines} summary={caption} firstYear={startYear} />
    </>
  );
}

export function YearlyColumns({ caption, firstYear, values }: VisualOfKind<"columns">): ReactNode {
  const t = useText();
  const format = useFormat();
  const returns = values.map((returnPercent, index) => ({ startYear: firstYear + index, returnPercent }));
  const extremes = [
    { key: "lowest", value: Math.min(...values) },
    { key: "highest", value: Math.max(...values) },
  ] as const;
  return (
    <>
      <Text variant="detail" strong>
        {caption}
      </Text>
      <ReturnColumns returns={returns} summary={caption} />
      <Stats
        items={extremes.map(({ key, value }) => ({
          label: t(`visuals.${key}`, { year: firstYear + values.indexOf(value) }),
          value: format.percent(value),
        }))}
      />
    </>
  );
}
