import type { ReactNode } from "react";
import { View } from "react-native";
import { Badge, Monogram, Text } from "@/components/ui";
import { useFormat } from "@/hooks/use-language";
import type { Offer, QuoteContext } from "@/shared/insurance/offer";
import { useText } from "./text";

export function usePremiumUnit({ category }: Pick<Offer, "category">): string {
  return useText()(category === "travel" ? "perTrip" : "perYear");
}

/** The insured object and its dates, in one line. */
export function useQuoteSummary({ summary, startDate, endDate }: QuoteContext): string {
  const t = useText();
  return `${summary} · ${t(endDate ? "dayRange" : "fromDay", { start: startDate, end: endDate })}`;
}

export function OfferHeading({ offer, leading }: { offer: Offer; leading?: ReactNode }): ReactNode {
  const format = useFormat();
  const unit = usePremiumUnit(offer);
  return (
    <View className="flex-row items-center gap-3">
      {leading ?? <Monogram name={offer.provider} />}
      <View className="flex-1">
        <Text strong>{offer.provider}</Text>
        <Text variant="detail" color="muted">
          {offer.plan}
        </Text>
      </View>
      <View className="items-end">
        <Text strong className="text-[18px] leading-[24px]">
          {format.money(offer.yearlyPremium)}
        </Text>
        <Text variant="caption" color="muted">
          {unit}
        </Text>
      </View>
    </View>
  );
}

export function OfferBadges({ offer }: { offer: Offer }): ReactNode {
  const t = useText();
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {offer.fits && <Badge icon="check" label={t("offers.fits")} />}
      {offer.cashbackCzk > 0 && (
        <Badge
          tone="success"
          label={t("offers.cashback", { amount: offer.cashbackCzk, percent: offer.cashbackPct })}
        />
      )}
    </View>
  );
}
