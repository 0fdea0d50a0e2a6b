import type { ReactNode } from "react";
import { View } from "react-native";
import { Card, Divider, Section, Text } from "@/components/ui";
import { useFormat, useLanguage } from "@/hooks/use-language";
import type { InvestmentAccount } from "@/shared/invest";
import { ASSET_CLASS_NAMES } from "@/shared/invest/models";
import { MAX_DRIFT_POINTS } from "@/shared/invest/trading";
import { AllocationDonut } from "./allocation-donut";
import { useText } from "./text";

function HoldingRow({
  assetClass,
  valueCzk,
  weight,
  targetWeight,
}: InvestmentAccount["holdings"][number]): ReactNode {
  const t = useText();
  const format = useFormat();
  const language = useLanguage();
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <Text variant="detail">{ASSET_CLASS_NAMES[assetClass][language]}</Text>
        <Text variant="caption" color="muted">
          {t("portfolio.weights", { weight, targetWeight })}
        </Text>
      </View>
      <Text variant="detail" strong tabular>
        {format.money(valueCzk)}
      </Text>
    </View>
  );
}

/** Shows the targets alone until something is invested. */
export function AllocationSection({ holdings, pricesOn }: InvestmentAccount): ReactNode {
  const t = useText();
  return (
    <Section title={t("portfolio.allocation")}>
      {holdings.some((holding) => holding.weight > 0) ? (
        <Card>
          <AllocationDonut parts={holdings} />
          <Divider />
          {holdings.map((holding) => (
            <HoldingRow key={holding.assetClass} {...holding} />
          ))}
          <Divider />
          <Text variant="caption" color="muted">
            {t("portfolio.pricesOn", { day: pricesOn, points: MAX_DRIFT_POINTS })}
          </Text>
        </Card>
      ) : (
        <Card>
          <AllocationDonut
            parts={holdings.map(({ assetClass, targetWeight }) => ({ assetClass, weight: targetWeight }))}
          />
        </Card>
      )}
    </Section>
  );
}
