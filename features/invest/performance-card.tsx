import { router } from "expo-router";
import type { ReactNode } from "react";
import { LineChart } from "@/components/charts";
import { Card, Divider, Stats, TextButton } from "@/components/ui";
import { useFormat } from "@/hooks/use-language";
import { addDays, daysBetween } from "@/shared/core/days";
import type { InvestmentAccount } from "@/shared/invest";
import { useText } from "./text";

function ValueChart({ history, valueCzk, contributionsCzk, withdrawnCzk }: InvestmentAccount): ReactNode {
  const t = useText();
  const format = useFormat();
  const firstDay = history[0]?.date ?? "";
  const points = history.map((point) => ({ ...point, x: daysBetween(firstDay, point.date) }));
  const labelOffsets = new Set([0, points.at(-1)?.x ?? 0]);
  return (
    <LineChart
      series={[
        {
          label: t("portfolio.valueSeries"),
          filled: true,
          dot: true,
          points: points.map((point) => ({ x: point.x, y: point.valueCzk })),
        },
        {
          label: t(withdrawnCzk > 0 ? "portfolio.netPaidIn" : "portfolio.paidIn"),
          dashed: true,
          points: points.map((point) => ({ x: point.x, y: point.netContributionsCzk })),
        },
      ]}
      summary={t("portfolio.chart", { value: valueCzk, paidIn: contributionsCzk - withdrawnCzk })}
      xLabels={[...labelOffsets].map((x) => ({ x, label: format.shortDay(addDays(firstDay, x)) }))}
      yLabel={format.compact}
    />
  );
}

export function PerformanceCard({ account }: { account: InvestmentAccount }): ReactNode {
  const t = useText();
  const format = useFormat();
  const { contributionsCzk, withdrawnCzk, yearlyReturnPercent } = account;
  return (
    <Card>
      <ValueChart {...account} />
      <Divider />
      <Stats
        items={[
          { label: t("portfolio.paidIn"), value: format.money(contributionsCzk) },
          { label: t("portfolio.withdrawn"), value: format.money(withdrawnCzk) },
          {
            label: t("portfolio.yearlyReturn"),
            value:
              yearlyReturnPercent === null
                ? t("portfolio.afterFirstYear")
                : format.percent(yearlyReturnPercent),
          },
        ]}
      />
      <TextButton
        label={t("portfolio.readReturn")}
        className="self-start"
        onPress={() => router.push("/learn/lesson/reading-your-return")}
      />
    </Card>
  );
}
