import type { ReactNode } from "react";
import { Card, Section, Text } from "@/components/ui";
import type { InvestmentAccount } from "@/shared/invest";
import { MAX_DRIFT_POINTS } from "@/shared/invest/trading";
import { AllocationDonut } from "./allocation-donut";
import { useText } from "./text";

/** Shows the targets alone until something is invested. */
export function AllocationSection({ holdings, pricesOn }: InvestmentAccount): ReactNode {
  const t = useText();
  const isInvested = holdings.some((holding) => holding.weight > 0);
  const parts = holdings.map((holding) =>
    isInvested
      ? { ...holding, detail: t("portfolio.holding", holding) }
      : { ...holding, weight: holding.targetWeight },
  );
  return (
    <Section title={t("portfolio.allocation")}>
      <Card>
        <AllocationDonut parts={parts} />
        {isInvested && (
          <Text variant="caption" color="muted">
            {t("portfolio.pricesOn", { day: pricesOn, points: MAX_DRIFT_POINTS })}
          </Text>
        )}
      </Card>
    </Section>
  );
}
