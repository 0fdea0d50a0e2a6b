import type { ReactNode } from "react";
import { LineChart } from "@/components/charts";
import { Card, Divider, Section, Stats, Text } from "@/components/ui";
import { useToday } from "@/hooks/use-connection";
import { useFormat } from "@/hooks/use-language";
import { addMonths, type Day, daysBetween } from "@/shared/core/days";
import type { GoalDetail } from "@/shared/goals";
import { calculatePlannedCzk, countElapsedMonths } from "@/shared/goals/plan";
import { useText } from "./text";

/** Limits the plan line, so that a horizon of decades does not flatten the actual series. */
const LOOKAHEAD_MONTH_COUNT = 18;

export function ProgressSection({ goal }: { goal: GoalDetail }): ReactNode {
  const t = useText();
  const format = useFormat();
  const today = useToday();
  const { history, savedCzk, plannedCzk, planStartDate, targetDate } = goal;
  const startDate = history[0]?.date ?? today;
  const lookaheadDate = addMonths(planStartDate, countElapsedMonths(goal, today) + LOOKAHEAD_MONTH_COUNT);
  const planEndDate = lookaheadDate < targetDate ? lookaheadDate : targetDate;
  const endDate = planEndDate > today ? planEndDate : today;
  const getOffset = (date: Day): number => daysBetween(startDate, date);
  return (
    <Section title={t("detail.progress")}>
      <Card>
        <LineChart
          series={[
            {
              label: t("detail.actual"),
              filled: true,
              dot: true,
              points: history.map((point) => ({ x: getOffset(point.date), y: point.savedCzk })),
            },
            {
              label: t("detail.plan"),
              dashed: true,
              points: [planStartDate, planEndDate].map((date) => ({
                x: getOffset(date),
                y: calculatePlannedCzk(goal, date),
              })),
            },
          ]}
          summary={t("detail.chart", { savedCzk, plannedCzk })}
          xLabels={[startDate, endDate].map((date) => ({ x: getOffset(date), label: format.shortDay(date) }))}
          yLabel={format.compact}
        />
        {goal.status !== "reached" && planEndDate < targetDate && (
          <Text variant="caption" color="muted">
            {t("detail.chartRange", { targetCzk: goal.targetCzk, targetDate })}
          </Text>
        )}
        {goal.status === "active" && (
          <>
            <Divider />
            <Stats
              items={[
                { label: t("detail.plannedToday"), value: format.money(plannedCzk) },
                { label: t("detail.remaining"), value: format.money(goal.targetCzk - savedCzk) },
              ]}
            />
          </>
        )}
      </Card>
    </Section>
  );
}
