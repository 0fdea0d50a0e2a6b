import type { ReactNode } from "react";
import { View } from "react-native";
import { Badge, Card, Divider, Icon, Monogram, Stats, Tappable, Text, TextButton } from "@/components/ui";
import { useFormat } from "@/hooks/use-language";
import type { MortgageOffer } from "@/shared/mortgage";
import { useText } from "./text";

interface OfferCardProps {
  offer: MortgageOffer;
  /** The cost over the fixation above the cheapest offer's. */
  extraCostCzk: number;
  isSelected: boolean;
  onSelect: () => void;
  onShowDetails: () => void;
}

export function OfferCard({
  offer,
  extraCostCzk,
  isSelected,
  onSelect,
  onShowDetails,
}: OfferCardProps): ReactNode {
  const t = useText();
  const format = useFormat();
  const conditions = offer.discounts
    .filter(({ status }) => status === "applied")
    .map(({ condition }) => t(`offers.condition.${condition}`));
  return (
    <Card className={isSelected ? "border-primary" : undefined}>
      <Tappable role="radio" aria-checked={isSelected} onPress={onSelect} className="gap-3">
        <View className="flex-row items-center gap-3">
          <Monogram name={offer.provider} />
          <View className="flex-1">
            <Text strong>{offer.provider}</Text>
            <Text variant="detail" color="muted">
              {offer.plan}
            </Text>
          </View>
          <Icon
            name={isSelected ? "check-circle" : "radio-button-unchecked"}
            size={24}
            color={isSelected ? "primary" : "muted"}
          />
        </View>
        <View className="flex-row flex-wrap items-baseline gap-x-1.5">
          <Text className="font-inter-bold text-[22px] leading-[28px]">
            {format.money(offer.instalmentCzk)}
          </Text>
          <Text variant="detail" color="muted">
            {t("perMonth")}
          </Text>
        </View>
        <Divider />
        <Stats
          items={[
            { label: t("fields.rate"), value: format.rate(offer.ratePct) },
            { label: t("fields.apr"), value: format.rate(offer.aprPct) },
            { label: t("offers.fixationCost"), value: format.money(offer.fixationCostCzk) },
          ]}
        />
        <View className="flex-row flex-wrap gap-2">
          {extraCostCzk === 0 ? (
            <Badge icon="check" label={t("offers.cheapest")} />
          ) : (
            <Badge tone="muted" label={t("offers.extraCost", { amount: extraCostCzk })} />
          )}
          {offer.cashbackCzk > 0 && (
            <Badge tone="success" label={t("offers.cashback", { amount: offer.cashbackCzk })} />
          )}
        </View>
        <Text variant="detail" color="muted">
          {conditions.length > 0 ? t("offers.conditions", { conditions }) : t("offers.noConditions")}
        </Text>
      </Tappable>
      <TextButton label={t("offers.details")} onPress={onShowDetails} />
    </Card>
  );
}
