import type { ReactNode } from "react";
import { ColumnChart } from "@/components/charts";
import { usePalette } from "@/hooks/use-palette";
import {
  ASSUMED_CZK_PER_EUR,
  calculateCompensation,
  calculateRetirementValue,
  calculateStateSupport,
  CUSTODY_KINDS,
  getRetirementLockYears,
  LUMP_SUM_STEP_CZK,
} from "@/shared/learn/tools";
import { CHART_COLORS } from "@/theme.config";
import { AmountBars, AmountSplit } from "./amount-charts";
import { useChoice, useRateSlider, useReturnSlider, useSlider } from "./controls";
import { useText } from "./text";
import { ToolCard } from "./tool-card";
import type { ToolProps } from "./tool-props";
import { useUnits } from "./use-units";

const DEPOSIT_RANGE = { unit: "czk", min: 100, max: 7_000, step: 100 } as const;
const DEPOSIT_LABEL_STEP_CZK = 2_000;

export function PensionTopUpTool({ defaults, limits }: ToolProps): ReactNode {
  const t = useText();
  const units = useUnits();
  const palette = usePalette();
  const [monthlyCzk, monthlyControl] = useSlider({
    ...DEPOSIT_RANGE,
    label: t("monthly"),
    initial: defaults.monthlyCzk,
  });
  const taxOptions = defaults.hasIncome ? (["taxpayer", "noTax"] as const) : (["noTax", "taxpayer"] as const);
  const [taxStatus, taxControl] = useChoice(t("pension.incomeTax"), taxOptions, (option) =>
    t(`pension.${option}`),
  );

  const paysIncomeTax = taxStatus === "taxpayer";
  const support = calculateStateSupport({ pensionMonthlyCzk: monthlyCzk, paysIncomeTax }, limits);
  const columns = Array.from({ length: DEPOSIT_RANGE.max / DEPOSIT_RANGE.step }, (_, index) => {
    const pensionMonthlyCzk = (index + 1) * DEPOSIT_RANGE.step;
    return {
      value: calculateStateSupport({ pensionMonthlyCzk, paysIncomeTax }, limits).totalCzk,
      label: pensionMonthlyCzk % DEPOSIT_LABEL_STEP_CZK === 0 ? units.compact(pensionMonthlyCzk) : undefined,
      color: pensionMonthlyCzk <= monthlyCzk ? palette.primary : palette.border,
    };
  });
  const sentence =
    support.totalCzk === 0
      ? t("pension.belowMinimum", limits)
      : t("pension.sentence", {
          annualCzk: 12 * monthlyCzk,
          supportPercent: (100 * support.totalCzk) / (12 * monthlyCzk),
        });
  return (
    <ToolCard
      label={t("pension.label")}
      value={units.czk(support.totalCzk)}
      stats={[
        { label: t("pension.topUp"), value: units.czk(support.topUpCzk) },
        { label: t("pension.taxSaving"), value: units.czk(support.taxSavingCzk) },
      ]}
      sentence={sentence}
      tone={support.totalCzk === 0 ? "warning" : "primary"}
      controls={[monthlyControl, taxControl]}
      footnote={t("pension.footnote")}
    >
      <ColumnChart columns={columns} summary={sentence} yLabel={units.compact} />
    </ToolCard>
  );
}

export function DipOrPensionTool({ defaults, limits }: ToolProps): ReactNode {
  const t = useText();
  const units = useUnits();
  const [monthlyCzk, monthlyControl] = useSlider({
    ...DEPOSIT_RANGE,
    label: t("monthly"),
    initial: defaults.monthlyCzk,
  });
  const [age, ageControl] = useSlider({
    label: t("dip.age"),
    unit: "years",
    initial: defaults.age,
    min: 18,
    max: 64,
  });
  const [dipFeePercent, feeControl] = useRateSlider(t("dip.fee"), 0.7, 2.5, 0.1);
  const [annualReturnPercent, returnControl] = useReturnSlider(t("grossReturn"));

  const years = getRetirementLockYears(age, limits);
  const plan = { annualReturnPercent, dipFeePercent, years, paysIncomeTax: defaults.hasIncome };
  const allocations = [
    { id: "pension", pensionMonthlyCzk: monthlyCzk },
    { id: "dip", pensionMonthlyCzk: 0 },
    { id: "both", pensionMonthlyCzk: Math.min(monthlyCzk, limits.topUpMaxDepositCzk) },
  ] as const;
  const results = allocations.map(({ id, pensionMonthlyCzk }) => {
    const allocatedPlan = { ...plan, pensionMonthlyCzk, dipMonthlyCzk: monthlyCzk - pensionMonthlyCzk };
    return {
      id,
      valueCzk: calculateRetirementValue(allocatedPlan, limits),
      supportCzk: calculateStateSupport(allocatedPlan, limits).totalCzk,
    };
  });
  const best = results.reduce((left, right) => (right.valueCzk > left.valueCzk ? right : left));
  return (
    <ToolCard
      label={t("dip.label", { age: age + years })}
      value={units.czk(best.valueCzk)}
      sentence={t(`dip.${best.id}.sentence`, { ...best, ...limits })}
      controls={[monthlyControl, ageControl, feeControl, returnControl]}
      footnote={[t("dip.footnote", limits), t(defaults.hasIncome ? "dip.withTax" : "dip.withoutTax")].join(
        " ",
      )}
    >
      <AmountBars
        amounts={results.map(({ id, valueCzk }) => ({
          label: t(`dip.${id}.label`),
          amountCzk: valueCzk,
          color: id === best.id ? CHART_COLORS[1] : undefined,
        }))}
      />
    </ToolCard>
  );
}

export function ProtectionTool({ defaults, limits }: ToolProps): ReactNode {
  const t = useText();
  const units = useUnits();
  const palette = usePalette();
  const [kind, kindControl] = useChoice(t("protection.kind"), CUSTODY_KINDS, (option) =>
    t(`protection.${option}.label`),
  );
  const [amountCzk, amountControl] = useSlider({
    label: t("amount"),
    unit: "czk",
    initial: defaults.savingsCzk,
    min: LUMP_SUM_STEP_CZK,
    max: 4_000_000,
    step: LUMP_SUM_STEP_CZK,
  });

  const coveredCzk = calculateCompensation(kind, amountCzk, limits);
  return (
    <ToolCard
      label={t("protection.label")}
      value={units.czk(coveredCzk)}
      sentence={t(`protection.${kind}.sentence`, { coveredCzk })}
      tone={coveredCzk === amountCzk ? "success" : "warning"}
      controls={[kindControl, amountControl]}
      footnote={t("protection.footnote", { czkPerEur: ASSUMED_CZK_PER_EUR })}
    >
      <AmountSplit
        amounts={[
          { label: t("protection.covered"), amountCzk: coveredCzk, color: CHART_COLORS[1] },
          { label: t("protection.uncovered"), amountCzk: amountCzk - coveredCzk, color: palette.error },
        ]}
      />
    </ToolCard>
  );
}
