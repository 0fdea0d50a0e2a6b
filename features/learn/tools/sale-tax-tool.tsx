import type { ReactNode } from "react";
import { View } from "react-native";
import { Badge, ProgressBar, Text } from "@/components/ui";
import { calculateSaleTax, LUMP_SUM_STEP_CZK } from "@/shared/learn/tools";
import { useAmountSlider, useSlider } from "./controls";
import { useText } from "./text";
import { ToolCard } from "./tool-card";
import type { ToolProps } from "./tool-props";
import { useUnits } from "./use-units";

const INITIAL_GAIN_CZK = 6 * LUMP_SUM_STEP_CZK;

interface ExemptionMeterProps {
  title: string;
  detail: string;
  percentOfLimit: number;
  isMet: boolean;
}

function ExemptionMeter({ title, detail, percentOfLimit, isMet }: ExemptionMeterProps): ReactNode {
  const t = useText();
  const tone = isMet ? "success" : "warning";
  return (
    <View className="gap-2 rounded-control bg-background p-3">
      <View className="flex-row items-center justify-between gap-2">
        <Text variant="detail" strong className="shrink">
          {title}
        </Text>
        <Badge
          tone={tone}
          icon={isMet ? "check" : "close"}
          label={t(isMet ? "saleTax.met" : "saleTax.notMet")}
        />
      </View>
      <ProgressBar percent={percentOfLimit} label={title} tone={tone} />
      <Text variant="caption" color="muted">
        {detail}
      </Text>
    </View>
  );
}

export function SaleTaxTool({ defaults, limits }: ToolProps): ReactNode {
  const t = useText();
  const units = useUnits();
  const [heldMonths, monthsControl] = useSlider({
    label: t("saleTax.held"),
    unit: "months",
    initial: 24,
    min: 1,
    max: 60,
  });
  const [proceedsCzk, proceedsControl] = useAmountSlider(
    t("saleTax.proceeds"),
    defaults.lumpSumCzk + INITIAL_GAIN_CZK,
  );
  const [costCzk, costControl] = useAmountSlider(t("saleTax.cost"), defaults.lumpSumCzk);
  const [otherProceedsCzk, otherControl] = useAmountSlider(t("saleTax.otherProceeds"), 0, 0);

  const result = calculateSaleTax({ proceedsCzk, costCzk, heldMonths, otherProceedsCzk }, limits);
  return (
    <ToolCard
      label={t("saleTax.label")}
      value={units.czk(result.taxCzk)}
      sentence={t(`saleTax.outcomes.${result.outcome}`, { ...result, ...limits })}
      tone={result.outcome === "taxed" ? "warning" : "success"}
      controls={[monthsControl, proceedsControl, costControl, otherControl]}
      footnote={t("saleTax.footnote")}
    >
      <ExemptionMeter
        title={t("saleTax.timeTest")}
        detail={t("saleTax.timeRule", { duration: units.years(limits.timeTestYears) })}
        percentOfLimit={(100 * heldMonths) / (12 * limits.timeTestYears)}
        isMet={result.passesTimeTest}
      />
      <ExemptionMeter
        title={t("saleTax.valueTest")}
        detail={t("saleTax.valueRule", limits)}
        percentOfLimit={(100 * (proceedsCzk + otherProceedsCzk)) / limits.valueTestCzk}
        isMet={result.passesValueTest}
      />
    </ToolCard>
  );
}
