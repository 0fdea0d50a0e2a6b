import type { ReactNode } from "react";
import { ColumnChart } from "@/components/charts";
import { usePalette } from "@/hooks/use-palette";
import { percentOf } from "@/shared/core/money";
import { applyReturns, calculateConcentrationLoss, combineReturns, summarizeMix } from "@/shared/learn/tools";
import { CHART_COLORS } from "@/theme.config";
import { AmountSplit } from "./amount-charts";
import { CompanyGrid } from "./company-grid";
import { useAmountSlider, useChangeSlider, useEquitySlider, useRateSlider, useSlider } from "./controls";
import { useText } from "./text";
import { ToolCard } from "./tool-card";
import type { ToolProps } from "./tool-props";
import { useUnits } from "./use-units";

export function DiversificationTool({ defaults }: ToolProps): ReactNode {
  const t = useText();
  const units = useUnits();
  const [companyCount, countControl] = useSlider({
    label: t("diversification.count"),
    unit: "plain",
    initial: 3,
    min: 1,
    max: 50,
  });
  const [marketFallPercent, marketControl] = useRateSlider(t("diversification.marketFall"), 0, 50, 5);
  const [amountCzk, amountControl] = useAmountSlider(t("amount"), defaults.lumpSumCzk);

  const loss = calculateConcentrationLoss(amountCzk, companyCount, marketFallPercent);
  return (
    <ToolCard
      label={t("diversification.label")}
      value={units.czkChange(-loss.companyLossCzk - loss.marketLossCzk)}
      stats={[
        { label: t("diversification.companyLoss"), value: units.czkChange(-loss.companyLossCzk) },
        { label: t("diversification.marketLoss"), value: units.czkChange(-loss.marketLossCzk) },
      ]}
      sentence={t(loss.marketLossCzk > 0 ? "diversification.withMarket" : "diversification.companyOnly", {
        ...loss,
        companyPercent: 100 / companyCount,
      })}
      controls={[countControl, marketControl, amountControl]}
      footnote={t("diversification.footnote")}
    >
      <CompanyGrid companyCount={companyCount} remainingPercent={100 - marketFallPercent} />
    </ToolCard>
  );
}

export function CurrencyTool({ defaults }: ToolProps): ReactNode {
  const t = useText();
  const units = useUnits();
  const [currencyPercent, currencyControl] = useChangeSlider(t("currency.currencyChange"), -15, 30);
  const [assetPercent, assetControl] = useChangeSlider(t("currency.assetChange"), 10, 40);
  const [initialCzk, amountControl] = useAmountSlider(t("amount"), defaults.lumpSumCzk);

  const totalPercent = combineReturns([assetPercent, currencyPercent]);
  const valueCzk = applyReturns(initialCzk, [totalPercent]);
  const effectCzk = valueCzk - applyReturns(initialCzk, [assetPercent]);
  const sentence = t(effectCzk < 0 ? "currency.loss" : "currency.gain", {
    initialCzk,
    valueCzk,
    effectCzk: Math.abs(effectCzk),
  });
  return (
    <ToolCard
      label={t("currency.label")}
      value={units.percentChange(totalPercent)}
      sentence={sentence}
      tone={totalPercent < 0 ? "error" : "primary"}
      controls={[currencyControl, assetControl, amountControl]}
    >
      <ColumnChart
        summary={sentence}
        yLabel={units.percent}
        yRange={[-20, 20]}
        columns={[
          { label: t("shares"), value: assetPercent },
          { label: t("currency.dollar"), value: currencyPercent },
          { label: t("currency.total"), value: totalPercent },
        ]}
      />
    </ToolCard>
  );
}

export function RiskToleranceTool({ defaults, history }: ToolProps): ReactNode {
  const t = useText();
  const units = useUnits();
  const palette = usePalette();
  const [equityPercent, equityControl] = useEquitySlider(80);
  const [limitPercent, limitControl] = useRateSlider(t("tolerance.limit"), 25, 70, 5);
  const [amountCzk, amountControl] = useAmountSlider(t("amount"), defaults.lumpSumCzk);

  const { maxDrawdownPercent } = summarizeMix(history, equityPercent);
  const lossCzk = percentOf(amountCzk, maxDrawdownPercent);
  const limitCzk = percentOf(amountCzk, limitPercent);
  const isWithinLimit = lossCzk <= limitCzk;
  return (
    <ToolCard
      label={t("tolerance.label")}
      value={units.czkChange(-lossCzk)}
      stats={[
        { label: t("worstFall"), value: units.percentChange(-maxDrawdownPercent) },
        { label: t("tolerance.savingTime"), value: units.months(Math.ceil(lossCzk / defaults.monthlyCzk)) },
      ]}
      sentence={t(isWithinLimit ? "tolerance.within" : "tolerance.beyond", {
        limitCzk,
        excessCzk: lossCzk - limitCzk,
      })}
      tone={isWithinLimit ? "success" : "error"}
      controls={[equityControl, limitControl, amountControl]}
      footnote={t("tolerance.footnote", { monthlyCzk: defaults.monthlyCzk })}
    >
      <AmountSplit
        marker={{ percent: 100 - limitPercent, label: t("tolerance.marker") }}
        amounts={[
          { label: t("remaining"), amountCzk: amountCzk - lossCzk, color: palette.primary },
          { label: t("loss"), amountCzk: lossCzk, color: palette.error },
        ]}
      />
    </ToolCard>
  );
}

export function SpeculationTool({ defaults }: ToolProps): ReactNode {
  const t = useText();
  const units = useUnits();
  const palette = usePalette();
  const [sharePercent, shareControl] = useRateSlider(t("speculation.share"), 30, 100, 1);
  const [changePercent, changeControl] = useChangeSlider(t("speculation.priceChange"), -75, 100);
  const [amountCzk, amountControl] = useAmountSlider(t("speculation.portfolio"), defaults.lumpSumCzk);

  const stakeCzk = percentOf(amountCzk, sharePercent);
  const changeCzk = percentOf(stakeCzk, changePercent);
  const lossCzk = Math.max(0, -changeCzk);
  return (
    <ToolCard
      label={t("speculation.label")}
      value={units.percentChange((100 * changeCzk) / amountCzk)}
      sentence={t(lossCzk > 0 ? "speculation.loss" : "speculation.gain", {
        stakeCzk,
        differenceCzk: Math.abs(changeCzk),
        monthlyCzk: defaults.monthlyCzk,
        duration: units.months(Math.ceil(lossCzk / defaults.monthlyCzk)),
      })}
      tone={lossCzk > 0 ? "error" : "primary"}
      controls={[shareControl, changeControl, amountControl]}
      footnote={t("speculation.footnote")}
    >
      <AmountSplit
        amounts={[
          { label: t("speculation.core"), amountCzk: amountCzk - stakeCzk, color: palette.primary },
          { label: t("speculation.stake"), amountCzk: stakeCzk + changeCzk, color: CHART_COLORS[2] },
          { label: t("loss"), amountCzk: lossCzk, color: palette.error },
        ]}
      />
    </ToolCard>
  );
}
