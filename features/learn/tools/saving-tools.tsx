import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "@/components/ui";
import { classes } from "@/lib/classes";
import { clamp } from "@/shared/core/money";
import { RESERVE_MONTHS } from "@/shared/health";
import { calculateRealValue, calculateReserveStatus, projectGrowth } from "@/shared/learn/tools";
import { CHART_COLORS } from "@/theme.config";
import {
  useAmountSlider,
  useMonthlySlider,
  useRateSlider,
  useReturnSlider,
  useSlider,
  useYearsSlider,
} from "./controls";
import { useText } from "./text";
import { ToolCard } from "./tool-card";
import type { ToolProps } from "./tool-props";
import { useUnits } from "./use-units";
import { YearChart } from "./year-chart";

const MAX_RESERVE_MONTHS = 12;

export function InflationTool({ defaults }: ToolProps): ReactNode {
  const t = useText();
  const units = useUnits();
  const [initialCzk, amountControl] = useAmountSlider(
    t("savings"),
    defaults.savingsCzk || defaults.lumpSumCzk,
  );
  const [inflationPercent, inflationControl] = useRateSlider(t("annualInflation"), 3, 15);
  const [annualReturnPercent, interestControl] = useRateSlider(t("inflation.interest"), 0, 6);
  const [years, yearsControl] = useYearsSlider(defaults.horizonYears);

  const nominalValues = projectGrowth({ initialCzk, annualReturnPercent, years }).map(
    ({ valueCzk }) => valueCzk,
  );
  const realValues = nominalValues.map((valueCzk, year) =>
    calculateRealValue(valueCzk, inflationPercent, year),
  );
  const realCzk = realValues.at(-1) ?? initialCzk;
  const isLoss = realCzk < initialCzk;
  const sentence = t(isLoss ? "inflation.loss" : "inflation.kept", {
    realCzk,
    lossPercent: 100 - (100 * realCzk) / initialCzk,
  });
  return (
    <ToolCard
      label={t("inflation.label", { duration: units.years(years) })}
      value={units.czk(realCzk)}
      sentence={sentence}
      tone={isLoss ? "warning" : "success"}
      controls={[yearsControl, inflationControl, interestControl, amountControl]}
      footnote={t("inflation.footnote")}
    >
      <YearChart
        summary={sentence}
        series={[
          { label: t("inflation.nominal"), values: nominalValues, dashed: true },
          { label: t("inflation.real"), values: realValues, filled: true },
        ]}
      />
    </ToolCard>
  );
}

function MonthGauge({
  coveredMonths,
  targetMonths,
}: {
  coveredMonths: number;
  targetMonths: number;
}): ReactNode {
  return (
    <View aria-hidden className="flex-row gap-1">
      {Array.from({ length: MAX_RESERVE_MONTHS }, (_, index) => (
        <View key={index} className="flex-1 items-center gap-1">
          <View
            className={classes(
              "h-20 w-full justify-end overflow-hidden rounded-md border",
              index < targetMonths ? "border-primary bg-primary-soft" : "border-border bg-background",
            )}
          >
            <View
              className={index < targetMonths ? "bg-primary" : "bg-success"}
              style={{ height: `${100 * clamp(coveredMonths - index, 0, 1)}%` }}
            />
          </View>
          <Text variant="caption" color="muted" allowFontScaling={false}>
            {index + 1}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function ReserveTool({ defaults }: ToolProps): ReactNode {
  const t = useText();
  const units = useUnits();
  const [targetMonths, targetControl] = useSlider({
    label: t("reserve.targetMonths"),
    unit: "months",
    initial: RESERVE_MONTHS,
    min: 1,
    max: MAX_RESERVE_MONTHS,
  });
  const [monthlyExpensesCzk, expensesControl] = useMonthlySlider(
    t("reserve.expenses"),
    defaults.monthlyExpensesCzk,
  );
  const [savingsCzk, savingsControl] = useAmountSlider(t("savings"), defaults.savingsCzk, 0);
  const [monthlySavingCzk, monthlyControl] = useMonthlySlider(t("reserve.saving"), defaults.monthlyCzk);

  const status = calculateReserveStatus({ savingsCzk, monthlyExpensesCzk, monthlySavingCzk, targetMonths });
  const isComplete = status.shortfallCzk === 0;
  const surplusCzk = savingsCzk - status.targetCzk;
  return (
    <ToolCard
      label={t("reserve.label")}
      value={units.months(status.coveredMonths)}
      stats={[
        { label: t("reserve.target"), value: units.czk(status.targetCzk) },
        { label: t("reserve.shortfall"), value: units.czk(status.shortfallCzk) },
      ]}
      sentence={
        isComplete
          ? t(surplusCzk > 0 ? "reserve.complete" : "reserve.exact", { surplusCzk })
          : t("reserve.incomplete", { ...status, duration: units.months(status.monthsToTarget) })
      }
      tone={isComplete ? "success" : "warning"}
      controls={[targetControl, expensesControl, savingsControl, monthlyControl]}
      footnote={t("reserve.footnote")}
    >
      <MonthGauge coveredMonths={status.coveredMonths} targetMonths={targetMonths} />
    </ToolCard>
  );
}

export function RepayOrInvestTool({ defaults }: ToolProps): ReactNode {
  const t = useText();
  const units = useUnits();
  const [debtPercent, debtControl] = useRateSlider(
    t("repay.debtRate"),
    defaults.hasOnlyMortgage ? 5 : 15,
    30,
  );
  const [returnPercent, returnControl] = useReturnSlider(t("repay.investmentReturn"));
  const [initialCzk, amountControl] = useAmountSlider(t("amount"), defaults.repaymentCzk);
  const [years, yearsControl] = useYearsSlider(3, 10);

  const projectGains = (annualReturnPercent: number): number[] =>
    projectGrowth({ initialCzk, annualReturnPercent, years }).map(({ valueCzk }) => valueCzk - initialCzk);
  const savedInterest = projectGains(debtPercent);
  const investmentGains = projectGains(returnPercent);
  const leadCzk = (savedInterest.at(-1) ?? 0) - (investmentGains.at(-1) ?? 0);
  const differenceCzk = Math.abs(leadCzk);
  const winner = leadCzk >= 0 ? "repaying" : "investing";
  const sentence = leadCzk === 0 ? t("repay.tie") : t(`repay.${winner}.sentence`, { differenceCzk });
  return (
    <ToolCard
      label={t(`repay.${winner}.label`)}
      value={units.czk(differenceCzk)}
      sentence={sentence}
      tone={winner === "repaying" ? "success" : "primary"}
      controls={[debtControl, returnControl, amountControl, yearsControl]}
      footnote={t("repay.footnote")}
    >
      <YearChart
        summary={sentence}
        series={[
          {
            label: t("repay.savedInterest"),
            values: savedInterest,
            color: CHART_COLORS[1],
            filled: true,
            dot: true,
          },
          { label: t("repay.investmentGain"), values: investmentGains, dashed: true, dot: true },
        ]}
      />
    </ToolCard>
  );
}
