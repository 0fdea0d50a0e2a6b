import type { ReactNode } from "react";
import { ColumnChart } from "@/components/charts";
import { usePalette } from "@/hooks/use-palette";
import {
  annualizeReturn,
  applyReturns,
  calculateBondPrice,
  calculateRealReturn,
  calculateRealValue,
  compareDividendUse,
  projectGrowth,
} from "@/shared/learn/tools";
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

const COUPON_PERCENT = 4;
const MAX_MARKET_RATE_PERCENT = 10;

export function CompoundingTool({ defaults }: ToolProps): ReactNode {
  const t = useText();
  const units = useUnits();
  const [monthlyCzk, monthlyControl] = useMonthlySlider(t("monthly"), defaults.monthlyCzk);
  const [years, yearsControl] = useYearsSlider(defaults.horizonYears);
  const [annualReturnPercent, returnControl] = useReturnSlider(t("annualReturn"));

  const points = projectGrowth({ monthlyCzk, annualReturnPercent, years });
  const { valueCzk = 0, paidInCzk = 0 } = points.at(-1) ?? {};
  const isLoss = valueCzk < paidInCzk;
  const sentence = t(isLoss ? "compounding.loss" : "compounding.gain", {
    paidInCzk,
    differenceCzk: Math.abs(valueCzk - paidInCzk),
  });
  return (
    <ToolCard
      label={t("compounding.label", { duration: units.years(years) })}
      value={units.czk(valueCzk)}
      sentence={sentence}
      tone={isLoss ? "error" : "primary"}
      controls={[monthlyControl, yearsControl, returnControl]}
    >
      <YearChart
        summary={sentence}
        series={[
          { label: t("value"), values: points.map((point) => point.valueCzk), filled: true },
          { label: t("paidIn"), values: points.map((point) => point.paidInCzk), dashed: true },
        ]}
      />
    </ToolCard>
  );
}

export function FeesTool({ defaults }: ToolProps): ReactNode {
  const t = useText();
  const units = useUnits();
  const [feePercent, feeControl] = useRateSlider(t("fees.fee"), 2, 3, 0.1);
  const [monthlyCzk, monthlyControl] = useMonthlySlider(t("monthly"), defaults.monthlyCzk);
  const [years, yearsControl] = useYearsSlider(defaults.horizonYears);
  const [annualReturnPercent, returnControl] = useReturnSlider(t("grossReturn"));

  const projectValues = (annualFeePercent: number): number[] =>
    projectGrowth({ monthlyCzk, annualReturnPercent, annualFeePercent, years }).map(
      ({ valueCzk }) => valueCzk,
    );
  const grossValues = projectValues(0);
  const netValues = projectValues(feePercent);
  const grossCzk = grossValues.at(-1) ?? 0;
  const costCzk = grossCzk - (netValues.at(-1) ?? 0);
  const sentence = t("fees.sentence", { feePercent, costPercent: (100 * costCzk) / grossCzk });
  return (
    <ToolCard
      label={t("fees.label", { duration: units.years(years) })}
      value={units.czk(costCzk)}
      sentence={sentence}
      controls={[feeControl, monthlyControl, yearsControl, returnControl]}
    >
      <YearChart
        summary={sentence}
        series={[
          { label: t("fees.gross"), values: grossValues, color: CHART_COLORS[2], dot: true },
          { label: t("fees.net"), values: netValues, filled: true, dot: true },
        ]}
      />
    </ToolCard>
  );
}

export function BondPriceTool({ defaults }: ToolProps): ReactNode {
  const t = useText();
  const units = useUnits();
  const palette = usePalette();
  const [ratePercent, rateControl] = useRateSlider(t("bond.marketRate"), 6, MAX_MARKET_RATE_PERCENT, 1);
  const [years, yearsControl] = useSlider({
    label: t("bond.maturity"),
    unit: "years",
    initial: 10,
    min: 1,
    max: 30,
  });
  const [faceValueCzk, amountControl] = useAmountSlider(t("bond.faceValue"), defaults.lumpSumCzk);

  const calculatePrice = (marketRatePercent: number): number =>
    calculateBondPrice({ faceValueCzk, couponPercent: COUPON_PERCENT, marketRatePercent, years });
  const priceCzk = calculatePrice(ratePercent);
  const direction = priceCzk < faceValueCzk ? "bond.discount" : "bond.premium";
  const sentence = t(priceCzk === faceValueCzk ? "bond.par" : direction, {
    ratePercent,
    couponPercent: COUPON_PERCENT,
    changePercent: Math.abs((100 * priceCzk) / faceValueCzk - 100),
  });
  const columns = Array.from({ length: MAX_MARKET_RATE_PERCENT + 1 }, (_, percent) => ({
    value: calculatePrice(percent),
    label: percent % 2 === 0 ? units.percent(percent) : undefined,
    color: percent === ratePercent ? palette.primary : palette.border,
  }));
  return (
    <ToolCard
      label={t("bond.label", { couponPercent: COUPON_PERCENT })}
      value={units.czk(priceCzk)}
      sentence={sentence}
      controls={[rateControl, yearsControl, amountControl]}
      footnote={t("bond.footnote")}
    >
      <ColumnChart columns={columns} summary={sentence} yLabel={units.compact} />
    </ToolCard>
  );
}

export function DividendsTool({ defaults, limits: { dividendTaxPercent } }: ToolProps): ReactNode {
  const t = useText();
  const units = useUnits();
  const [dividendYieldPercent, yieldControl] = useRateSlider(t("dividends.yield"), 2, 6);
  const [priceGrowthPercent, growthControl] = useReturnSlider(t("dividends.priceGrowth"), 4);
  const [years, yearsControl] = useYearsSlider(defaults.horizonYears);
  const [initialCzk, amountControl] = useAmountSlider(t("amount"), defaults.lumpSumCzk);

  const plan = { initialCzk, priceGrowthPercent, dividendYieldPercent, dividendTaxPercent };
  const outcomes = Array.from({ length: years + 1 }, (_, year) =>
    compareDividendUse({ ...plan, years: year }),
  );
  const { reinvestedCzk, sharesOnlyCzk, paidOutCzk } = compareDividendUse({ ...plan, years });
  const advantageCzk = reinvestedCzk - sharesOnlyCzk - paidOutCzk;
  const sentence = t(advantageCzk < 0 ? "dividends.behind" : "dividends.ahead", {
    paidOutCzk,
    differenceCzk: Math.abs(advantageCzk),
  });
  return (
    <ToolCard
      label={t("dividends.label", { duration: units.years(years) })}
      value={units.czk(reinvestedCzk)}
      sentence={sentence}
      controls={[yieldControl, growthControl, yearsControl, amountControl]}
      footnote={t("dividends.footnote", { dividendTaxPercent })}
    >
      <YearChart
        summary={sentence}
        series={[
          {
            label: t("dividends.reinvested"),
            values: outcomes.map((outcome) => outcome.reinvestedCzk),
            filled: true,
          },
          {
            label: t("dividends.spent"),
            values: outcomes.map((outcome) => outcome.sharesOnlyCzk),
            color: CHART_COLORS[2],
          },
        ]}
      />
    </ToolCard>
  );
}

export function RealReturnTool({ defaults }: ToolProps): ReactNode {
  const t = useText();
  const units = useUnits();
  const [totalPercent, totalControl] = useSlider({
    label: t("realReturn.statement"),
    unit: "percentChange",
    initial: 40,
    min: -50,
    max: 200,
    step: 5,
  });
  const [years, yearsControl] = useYearsSlider(8, 30);
  const [inflationPercent, inflationControl] = useRateSlider(t("annualInflation"), 3, 10);
  const [initialCzk, amountControl] = useAmountSlider(t("amount"), defaults.lumpSumCzk);

  const annualPercent = annualizeReturn(totalPercent, years);
  const realPercent = calculateRealReturn(annualPercent, inflationPercent);
  const valueCzk = applyReturns(initialCzk, [totalPercent]);
  const realCzk = calculateRealValue(valueCzk, inflationPercent, years);
  const sentence = t("realReturn.sentence", { initialCzk, valueCzk, annualPercent, realCzk });
  return (
    <ToolCard
      label={t("realReturn.label")}
      value={units.percentChange(realPercent)}
      sentence={sentence}
      tone={realPercent < 0 ? "error" : "primary"}
      controls={[totalControl, yearsControl, inflationControl, amountControl]}
      footnote={t("realReturn.footnote")}
    >
      <ColumnChart
        summary={sentence}
        yLabel={units.percent}
        columns={[
          { label: t("realReturn.total"), value: totalPercent },
          { label: t("realReturn.annual"), value: annualPercent },
          { label: t("realReturn.real"), value: realPercent },
        ]}
      />
    </ToolCard>
  );
}
