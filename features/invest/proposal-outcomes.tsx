import { type ReactNode, useState } from "react";
import { LegendItem, LineChart } from "@/components/charts";
import { Card, Divider, Figure, Notice, Section, Slider, Text } from "@/components/ui";
import { useToday } from "@/hooks/use-connection";
import { useFormat } from "@/hooks/use-language";
import { usePalette } from "@/hooks/use-palette";
import { addYears } from "@/shared/core/days";
import { percentOf } from "@/shared/core/money";
import { MIN_DEPOSIT_CZK, type ModelId, MODELS, type Scenario, SCENARIOS } from "@/shared/invest";
import { SUGGESTED_DEPOSIT_CZK } from "@/shared/invest/account";
import { calculateFutureValue, projectGrowth } from "@/shared/learn";
import { CHART_COLORS } from "@/theme.config";
import { useText } from "./text";

const SCENARIO_COLORS: Record<Scenario, string> = {
  poor: CHART_COLORS[2],
  middle: CHART_COLORS[0],
  good: CHART_COLORS[1],
};

export function ProposalOutcomes({
  modelId,
  horizonYears,
}: {
  modelId: ModelId;
  horizonYears: number;
}): ReactNode {
  const t = useText();
  const format = useFormat();
  const palette = usePalette();
  const today = useToday();
  const [monthlyCzk, setMonthlyCzk] = useState(SUGGESTED_DEPOSIT_CZK);
  const [years, setYears] = useState(horizonYears);
  const { returnPercents, badYearLossPercent } = MODELS[modelId];
  const paidInCzk = 12 * years * monthlyCzk;

  function getFinalCzk(scenario: Scenario): number {
    return calculateFutureValue({
      monthlyCzk,
      months: 12 * years,
      annualReturnPercent: returnPercents[scenario],
    });
  }

  const middleCzk = getFinalCzk("middle");
  const scenarioSeries = SCENARIOS.map((scenario) => ({
    label: scenario,
    color: SCENARIO_COLORS[scenario],
    filled: scenario === "middle",
    points: projectGrowth({ monthlyCzk, years, annualReturnPercent: returnPercents[scenario] }).map(
      ({ year, valueCzk }) => ({ x: year, y: valueCzk }),
    ),
  }));
  const paidInSeries = {
    label: "paidIn",
    dashed: true,
    points: [
      { x: 0, y: 0 },
      { x: years, y: paidInCzk },
    ],
  };

  return (
    <Section title={t("proposal.outcomes")}>
      <Card>
        <Text variant="detail" color="muted" className="-mb-2">
          {t("proposal.after", { count: years })}
        </Text>
        <Figure value={format.money(middleCzk)} />
        <LineChart
          series={[...scenarioSeries, paidInSeries]}
          legend={false}
          summary={t("proposal.chart", { poor: getFinalCzk("poor"), good: getFinalCzk("good") })}
          xLabels={[0, Math.floor(years / 2), years].map((x) => ({
            x,
            label: addYears(today, x).slice(0, 4),
          }))}
          yLabel={format.compact}
        />
        {[...SCENARIOS].reverse().map((scenario) => (
          <LegendItem
            key={scenario}
            color={SCENARIO_COLORS[scenario]}
            label={t("proposal.scenario", {
              name: t(`proposal.scenarios.${scenario}`),
              percent: returnPercents[scenario],
            })}
            value={format.money(getFinalCzk(scenario))}
          />
        ))}
        <LegendItem
          dashed
          color={palette.muted}
          label={t("proposal.paidIn")}
          value={format.money(paidInCzk)}
        />
        <Divider />
        <Slider
          label={t("proposal.monthly")}
          shown={format.money(monthlyCzk)}
          value={monthlyCzk}
          min={MIN_DEPOSIT_CZK}
          max={20_000}
          step={500}
          onChange={setMonthlyCzk}
        />
        <Slider
          label={t("proposal.years")}
          shown={format.number(years)}
          value={years}
          min={2}
          max={40}
          step={1}
          onChange={setYears}
        />
      </Card>
      <Text variant="caption" color="muted">
        {t("disclaimer")}
      </Text>
      <Notice
        tone="warning"
        icon="trending-down"
        title={t("proposal.badYear", { amount: percentOf(middleCzk, badYearLossPercent) })}
        text={t("proposal.badYearText", { percent: badYearLossPercent, value: middleCzk })}
      />
    </Section>
  );
}
