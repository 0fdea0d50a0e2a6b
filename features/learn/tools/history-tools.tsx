import type { ReactNode } from "react";
import { usePalette } from "@/hooks/use-palette";
import {
  applyReturns,
  calculateMixReturn,
  calculateRollingReturns,
  runBacktest,
  selectYears,
  skipExtremeYears,
  summarizeMix,
} from "@/shared/learn/tools";
import { CHART_COLORS } from "@/theme.config";
import { AmountBars } from "./amount-charts";
import {
  useAmountSlider,
  useChoice,
  useEquitySlider,
  useMonthlySlider,
  useSlider,
  useYearsSlider,
} from "./controls";
import { ReturnColumns } from "./return-columns";
import { useText } from "./text";
import { ToolCard } from "./tool-card";
import type { ToolProps } from "./tool-props";
import { useUnits } from "./use-units";
import { YearChart } from "./year-chart";

export function HorizonTool({ defaults, history }: ToolProps): ReactNode {
  const t = useText();
  const units = useUnits();
  const [years, yearsControl] = useYearsSlider(3, 20);
  const [equityPercent, equityControl] = useEquitySlider(100);
  const [initialCzk, amountControl] = useAmountSlider(t("amount"), defaults.lumpSumCzk);

  const periods = calculateRollingReturns(history, equityPercent, years);
  const returns = periods.map(({ returnPercent }) => returnPercent);
  const lossCount = returns.filter((percent) => percent < 0).length;
  const sentence = t("horizon.sentence", {
    initialCzk,
    duration: units.years(years),
    worstCzk: applyReturns(initialCzk, [Math.min(...returns)]),
    bestCzk: applyReturns(initialCzk, [Math.max(...returns)]),
  });
  return (
    <ToolCard
      label={t("horizon.label")}
      value={t("outOf", { part: lossCount, total: periods.length })}
      sentence={sentence}
      tone={lossCount > 0 ? "warning" : "success"}
      controls={[yearsControl, equityControl, amountControl]}
      footnote={t("horizon.footnote")}
    >
      <ReturnColumns returns={periods} summary={sentence} />
    </ToolCard>
  );
}

export function RiskReturnTool({ defaults, history }: ToolProps): ReactNode {
  const t = useText();
  const units = useUnits();
  const [equityPercent, equityControl] = useEquitySlider(60);
  const [initialCzk, amountControl] = useAmountSlider(t("amount"), defaults.lumpSumCzk);

  const summary = summarizeMix(history, equityPercent);
  const returns = history.map((marketYear) => ({
    startYear: marketYear.year,
    returnPercent: calculateMixReturn(marketYear, equityPercent),
  }));
  const sentence = t("riskReturn.sentence", {
    initialCzk,
    finalCzk: runBacktest(history, { equityPercent, initialCzk }).final.valueCzk,
    worstCzk: applyReturns(initialCzk, [summary.worstYearPercent]),
  });
  return (
    <ToolCard
      label={t("riskReturn.label")}
      value={units.percentChange(summary.annualReturnPercent)}
      stats={[
        { label: t("riskReturn.worstYear"), value: units.percentChange(summary.worstYearPercent) },
        { label: t("riskReturn.bestYear"), value: units.percentChange(summary.bestYearPercent) },
        {
          label: t("riskReturn.lossYears"),
          value: t("outOf", { part: summary.lossYearCount, total: history.length }),
        },
      ]}
      sentence={sentence}
      controls={[equityControl, amountControl]}
      footnote={t("historyFootnote")}
    >
      <ReturnColumns returns={returns} summary={sentence} yRange={[-40, 40]} />
    </ToolCard>
  );
}

export function TimeMachineTool({ defaults, history }: ToolProps): ReactNode {
  const t = useText();
  const units = useUnits();
  const calendarYears = history.map(({ year }) => year);
  const [firstYear, lastYear] = [Math.min(...calendarYears), Math.max(...calendarYears)];
  const [schedule, scheduleControl] = useChoice(t("timeMachine.schedule"), ["lumpSum", "regular"], (option) =>
    t(`timeMachine.${option}`),
  );
  const [equityPercent, equityControl] = useEquitySlider(60);
  const [startYear, yearControl] = useSlider({
    label: t("timeMachine.startYear"),
    unit: "plain",
    initial: firstYear,
    min: firstYear,
    max: lastYear,
  });
  const [initialCzk, amountControl] = useAmountSlider(t("amount"), defaults.lumpSumCzk);
  const [monthlyCzk, monthlyControl] = useMonthlySlider(t("monthly"), defaults.monthlyCzk);

  const isRegular = schedule === "regular";
  const period = selectYears(history, startYear);
  const deposits = isRegular ? { yearlyCzk: 12 * monthlyCzk } : { initialCzk };
  const { points, final } = runBacktest(period, { equityPercent, ...deposits });
  const { maxDrawdownPercent, annualReturnPercent } = summarizeMix(period, equityPercent);
  const sentence = [
    t("timeMachine.sentence", { ...final, startYear }),
    t(maxDrawdownPercent > 0 ? "timeMachine.drawdown" : "timeMachine.noDrawdown", { maxDrawdownPercent }),
  ].join(" ");
  return (
    <ToolCard
      label={t("timeMachine.label", { lastYear })}
      value={units.czk(final.valueCzk)}
      stats={[
        { label: t("worstFall"), value: units.percentChange(-maxDrawdownPercent) },
        { label: t("timeMachine.annualReturn"), value: units.percentChange(annualReturnPercent) },
      ]}
      sentence={sentence}
      controls={[yearControl, equityControl, isRegular ? monthlyControl : amountControl, scheduleControl]}
      footnote={t("timeMachine.footnote")}
    >
      <YearChart
        summary={sentence}
        firstYear={startYear}
        series={[
          { label: t("value"), values: points.map((point) => point.valueCzk), filled: true },
          {
            label: t("timeMachine.real"),
            values: points.map((point) => point.realValueCzk),
            color: CHART_COLORS[2],
          },
          { label: t("paidIn"), values: points.map((point) => point.paidInCzk), dashed: true },
        ]}
      />
    </ToolCard>
  );
}

export function MissedYearsTool({ defaults, history }: ToolProps): ReactNode {
  const t = useText();
  const units = useUnits();
  const palette = usePalette();
  const [extreme, extremeControl] = useChoice(t("missedYears.extreme"), ["best", "worst"], (option) =>
    t(`missedYears.${option}.label`),
  );
  const [count, countControl] = useSlider({
    label: t("missedYears.count"),
    unit: "years",
    initial: 2,
    min: 1,
    max: 6,
  });
  const [initialCzk, amountControl] = useAmountSlider(t("amount"), defaults.lumpSumCzk);

  const plan = { equityPercent: 100, initialCzk };
  const { history: timedHistory, skippedYears } = skipExtremeYears(history, extreme, count);
  const heldCzk = runBacktest(history, plan).final.valueCzk;
  const timedCzk = runBacktest(timedHistory, plan).final.valueCzk;
  const returns = history.map(({ year, equityReturnPercent }) => ({
    startYear: year,
    returnPercent: equityReturnPercent,
    color: skippedYears.includes(year) ? CHART_COLORS[2] : palette.primary,
  }));
  const sentence = t(`missedYears.${extreme}.sentence`, {
    skippedYears: skippedYears.map(String),
    differenceCzk: Math.abs(heldCzk - timedCzk),
  });
  return (
    <ToolCard
      label={t("missedYears.label")}
      value={units.czkChange(timedCzk - heldCzk)}
      sentence={sentence}
      tone={timedCzk < heldCzk ? "error" : "primary"}
      controls={[countControl, amountControl, extremeControl]}
      footnote={t("missedYears.footnote")}
    >
      <ReturnColumns returns={returns} summary={sentence} />
      <AmountBars
        amounts={[
          { label: t("missedYears.held"), amountCzk: heldCzk },
          { label: t("missedYears.timed"), amountCzk: timedCzk, color: CHART_COLORS[2] },
        ]}
      />
    </ToolCard>
  );
}
