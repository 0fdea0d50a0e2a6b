import type { ReactNode } from "react";
import { Badge, Fact, type IconName, ListCard, type Tone } from "@/components/ui";
import { useFormat } from "@/hooks/use-language";
import type { Affordability } from "@/shared/mortgage";
import { useText } from "./text";

const VERDICT_STYLES: Record<Affordability["verdict"], { tone: Tone; icon: IconName }> = {
  comfortable: { tone: "success", icon: "check-circle" },
  tight: { tone: "warning", icon: "warning-amber" },
  over: { tone: "error", icon: "error-outline" },
};

export function AffordabilityBadge({ verdict }: Pick<Affordability, "verdict">): ReactNode {
  const t = useText();
  return <Badge {...VERDICT_STYLES[verdict]} label={t(`income.verdict.${verdict}`)} />;
}

interface AffordabilityFactsProps {
  affordability: Affordability;
  ratePct: number;
}

export function AffordabilityFacts({ affordability, ratePct }: AffordabilityFactsProps): ReactNode {
  const t = useText();
  const { money } = useFormat();
  const { instalmentCzk, remainingIncomeCzk, subsistenceCzk, stressedInstalmentCzk, maxLoanCzk } =
    affordability;
  return (
    <ListCard>
      <Fact label={t("income.instalment", { rate: ratePct })} value={money(instalmentCzk)} />
      <Fact label={t("income.stressed")} value={money(stressedInstalmentCzk)} />
      <Fact
        label={t("income.remaining")}
        value={money(remainingIncomeCzk)}
        color={remainingIncomeCzk < subsistenceCzk ? "error" : undefined}
      />
      <Fact label={t("income.subsistence")} value={money(subsistenceCzk)} />
      <Fact total label={t("income.maxLoan")} value={money(maxLoanCzk)} />
    </ListCard>
  );
}
