import type { ReactNode } from "react";
import { percentOf } from "@/shared/core/money";
import {
  applyReturns,
  calculateRebalancingTransfer,
  calculateRentalYield,
  simulateInstalments,
} from "@/shared/learn/tools";
import { CHART_COLORS } from "@/theme.config";
import { AmountBars, AmountSplit } from "./amount-charts";
import { useAmountSlider, useChangeSlider, useMonthlySlider, useSlider } from "./controls";
import { useText } from "./text";
import { ToolCard } from "./tool-card";
import type { ToolProps } from "./tool-props";
import { useUnits } from "./use-units";
import { YearChart } from "./year-chart";

const TARGET_EQUITY_PERCENT = 60;
const REBALANCING_TOLERANCE_PERCENT = 0.5;

/** Returns 13 monthly prices that run linearly from 100 through the mid-year change to the year-end change. */
function createPricePath(midYearPercent: number, yearEndPercent: number): number[] {
  return Array.from({ length: 13 }, (_, month) =>
    month <= 6
      ? 100 + (midYearPercent * month) / 6
      : 100 + midYearPercent + ((yearEndPercent - midYearPercent) * (month - 6)) / 6,
  );
}

export function LumpSumTool({ defaults }: ToolProps): ReactNode {
  const t = useText();
  const units = useUnits();
  const [midYearPercent, midYearControl] = useChangeSlider(t("lumpSum.midYear"), 4, 40);
  const [yearEndPercent, yearEndControl] = useChangeSlider(t("lumpSum.yearEnd"), 8, 40);
  const [instalmentCount, countControl] = useSlider({
    label: t("lumpSum.period"),
    unit: "months",
    initial: 6,
    min: 2,
    max: 12,
  });
  const [amountCzk, amountControl] = useAmountSlider(t("amount"), defaults.lumpSumCzk);

  const prices = createPricePath(midYearPercent, yearEndPercent);
  const lumpSumValues = simulateInstalments(amountCzk, prices, 1);
  const spreadValues = simulateInstalments(amountCzk, prices, instalmentCount);
  const leadCzk = (lumpSumValues.at(-1) ?? 0) - (spreadValues.at(-1) ?? 0);
  const winner = leadCzk >= 0 ? "atOnce" : "spread";
  const differenceCzk = Math.abs(leadCzk);
  const sentence = leadCzk === 0 ? t("lumpSum.tie") : t(`lumpSum.${winner}.sentence`, { differenceCzk });
  return (
    <ToolCard
      label={t(`lumpSum.${winner}.label`)}
      value={units.czk(differenceCzk)}
      sentence={sentence}
      controls={[midYearControl, yearEndControl, countControl, amountControl]}
      footnote={t("lumpSum.footnote")}
    >
      <YearChart
        summary={sentence}
        period="months"
        series={[
          {
            label: t("lumpSum.atOnce.gain"),
            values: lumpSumValues.map((valueCzk) => valueCzk - amountCzk),
            dot: true,
          },
          {
            label: t("lumpSum.spread.gain"),
            values: spreadValues.map((valueCzk) => valueCzk - amountCzk),
            color: CHART_COLORS[2],
            dot: true,
          },
        ]}
      />
    </ToolCard>
  );
}

export function RebalancingTool({ defaults: { lumpSumCzk } }: ToolProps): ReactNode {
  const t = useText();
  const units = useUnits();
  const maxTransferCzk = percentOf(lumpSumCzk, 20);
  const [changePercent, changeControl] = useChangeSlider(t("rebalancing.equityChange"), 35, 50);
  const [purchaseCzk, purchaseControl] = useSlider({
    label: t("rebalancing.trade"),
    unit: "czkChange",
    initial: 0,
    min: -maxTransferCzk,
    max: maxTransferCzk,
    step: percentOf(lumpSumCzk, 0.2),
  });

  const initialEquityCzk = percentOf(lumpSumCzk, TARGET_EQUITY_PERCENT);
  const equityCzk = applyReturns(initialEquityCzk, [changePercent]) + purchaseCzk;
  const bondCzk = lumpSumCzk - initialEquityCzk - purchaseCzk;
  const equityPercent = (100 * equityCzk) / (equityCzk + bondCzk);
  const transferCzk = calculateRebalancingTransfer(equityCzk, bondCzk, TARGET_EQUITY_PERCENT);
  const isBalanced = Math.abs(equityPercent - TARGET_EQUITY_PERCENT) <= REBALANCING_TOLERANCE_PERCENT;
  const instruction = transferCzk > 0 ? "rebalancing.sell" : "rebalancing.buy";
  return (
    <ToolCard
      label={t("equityShare")}
      value={units.percent(equityPercent)}
      sentence={t(isBalanced ? "rebalancing.balanced" : instruction, { transferCzk: Math.abs(transferCzk) })}
      tone={isBalanced ? "success" : "warning"}
      controls={[changeControl, purchaseControl]}
      footnote={t("rebalancing.footnote", { lumpSumCzk })}
    >
      <AmountSplit
        marker={{
          percent: TARGET_EQUITY_PERCENT,
          label: t("rebalancing.target", { targetPercent: TARGET_EQUITY_PERCENT }),
        }}
        amounts={[
          { label: t("shares"), amountCzk: equityCzk, color: CHART_COLORS[0] },
          { label: t("bonds"), amountCzk: bondCzk, color: CHART_COLORS[2] },
        ]}
      />
    </ToolCard>
  );
}

export function RentalYieldTool({ defaults }: ToolProps): ReactNode {
  const t = useText();
  const units = useUnits();
  const [priceCzk, priceControl] = useSlider({
    label: t("rental.price"),
    unit: "czk",
    initial: 5_000_000,
    min: 1_000_000,
    max: 15_000_000,
    step: 100_000,
  });
  const [monthlyRentCzk, rentControl] = useMonthlySlider(t("rental.rent"), 18_000);
  const [monthlyCostsCzk, costsControl] = useMonthlySlider(t("rental.costs"), 4_000);
  const [vacantMonths, vacancyControl] = useSlider({
    label: t("rental.vacancy"),
    unit: "months",
    initial: 1,
    min: 0,
    max: 12,
  });

  const result = calculateRentalYield({ priceCzk, monthlyRentCzk, monthlyCostsCzk, vacantMonths });
  const savingsPercent = Math.min(100, (100 * defaults.savingsCzk) / priceCzk);
  return (
    <ToolCard
      label={t("rental.label")}
      value={units.percent(result.netYieldPercent)}
      sentence={t("rental.sentence", { ...result, savingsPercent })}
      tone={result.netIncomeCzk < 0 ? "error" : "primary"}
      controls={[priceControl, rentControl, costsControl, vacancyControl]}
      footnote={t("rental.footnote")}
    >
      <AmountBars
        amounts={[
          { label: t("rental.grossIncome"), amountCzk: result.grossIncomeCzk, color: CHART_COLORS[1] },
          {
            label: t("rental.deductions"),
            amountCzk: result.grossIncomeCzk - result.netIncomeCzk,
            color: CHART_COLORS[2],
          },
          { label: t("remaining"), amountCzk: result.netIncomeCzk },
        ]}
      />
    </ToolCard>
  );
}
