import type { ReactNode } from "react";
import { View } from "react-native";
import { LineChart } from "@/components/charts";
import { Badge, Hero, Icon, Text } from "@/components/ui";
import { useFormat } from "@/hooks/use-language";
import { addDays, daysBetween } from "@/shared/core/days";
import type { HealthReport } from "@/shared/health";
import { useText } from "./text";

/** From this span on, four evenly spaced days fall in four different months. */
const MONTH_LABELS_FROM_DAYS = 95;

function HistoryChart({ history, score }: Pick<HealthReport, "history" | "score">): ReactNode {
  const t = useText();
  const format = useFormat();
  const [first] = history;
  if (!first) return null;
  const points = history.map(({ date, score: y }) => ({ x: daysBetween(first.date, date), y }));
  const span = points.at(-1)?.x ?? 0;
  const scores = points.map(({ y }) => y);
  const chart = {
    onHero: true,
    legend: false,
    summary: t(span === 0 ? "firstChart" : "chart", { from: first.score, day: first.date, to: score }),
  };

  if (span === 0) {
    const ahead = { label: "", dashed: true, points: [...points, { x: 1, y: score }] };
    return (
      <>
        <LineChart
          {...chart}
          height={44}
          yRange={[score - 1, score + 1]}
          series={[ahead, { label: t("title"), points }]}
          xLabels={[{ x: -0.01, label: t("today") }]}
        />
        <Text variant="caption" color="on-hero">
          {t("firstScore")}
        </Text>
      </>
    );
  }
  const xLabels =
    span >= MONTH_LABELS_FROM_DAYS
      ? [0, 1, 2, 3]
          .map((third) => Math.round((span * third) / 3))
          .map((x) => ({ x, label: format.month(addDays(first.date, x)) }))
      : [
          { x: 0, label: format.dayAndMonth(first.date) },
          { x: span, label: t("today") },
        ];
  return (
    <LineChart
      {...chart}
      height={86}
      yRange={[Math.min(...scores) - 8, Math.max(...scores) + 1]}
      series={[{ label: t("title"), points, filled: true, dot: true }]}
      xLabels={xLabels}
    />
  );
}

/** The last year of the history. An older score is carried to the year's first day, where it still held. */
function lastYear(history: HealthReport["history"]): HealthReport["history"] {
  const start = addDays(history.at(-1)?.date ?? "", -364);
  const before = history.filter(({ date }) => date <= start).at(-1);
  return [...(before ? [{ ...before, date: start }] : []), ...history.filter(({ date }) => date > start)];
}

export function ScoreHero({ report: { score, risks, history } }: { report: HealthReport }): ReactNode {
  const t = useText();
  const shown = lastYear(history);
  const change = score - (shown[0]?.score ?? score);
  return (
    <Hero className="gap-1 pb-4">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <Text variant="detail" color="on-hero">
          {t("title")}
        </Text>
        {change !== 0 && (
          <Badge
            tone="on-hero"
            icon={change > 0 ? "north-east" : "south-east"}
            label={t(shown[0] === history[0] ? "since" : "inAYear", {
              points: `${change > 0 ? "+" : "−"}${Math.abs(change)}`,
              day: shown[0]?.date,
            })}
          />
        )}
      </View>
      <View className="flex-row items-baseline gap-1.5">
        <Text testID="score" variant="figure" color="on-hero" className="text-[48px] leading-[54px]">
          {score}
        </Text>
        <Text strong color="on-hero" className="text-[18px]">
          {t("outOf")}
        </Text>
      </View>
      {risks.length > 0 && (
        <View className="flex-row gap-1.5">
          <Icon name="warning-amber" size={18} color="on-hero" />
          <Text variant="detail" color="on-hero" className="flex-1">
            {t("risks", { areas: risks.map((area) => t(`areas.${area}`).toLowerCase()).join(", ") })}
          </Text>
        </View>
      )}
      <HistoryChart history={shown} score={score} />
    </Hero>
  );
}
