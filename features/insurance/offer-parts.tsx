import type { ReactNode } from "react";
import { View } from "react-native";
import { Badge, Icon, Monogram, Text } from "@/components/ui";
import { useToday } from "@/hooks/use-connection";
import { useFormat, useLanguage } from "@/hooks/use-language";
import { formatLimit, LIMIT_LABELS } from "@/shared/insurance";
import { listUnmetChecks, type Offer, type QuoteContext } from "@/shared/insurance/offer";
import { useText } from "./text";

export function usePremiumUnit({ category }: Pick<Offer, "category">): string {
  return useText()(category === "travel" ? "perTrip" : "perYear");
}

/** The insured object and its dates, in one line. A date outside the current year shows its year. */
export function useQuoteSummary({ summary, startDate, endDate }: QuoteContext): string {
  const t = useText();
  const format = useFormat();
  const currentYear = useToday().slice(0, 4);
  const [start, end] = [startDate, endDate].map(
    (day) => day && (day.startsWith(currentYear) ? format.dayAndMonth(day) : format.day(day)),
  );
  return `${summary} · ${t(end ? "dayRange" : "fromDay", { start, end })}`;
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

export function Shortfalls({ offer }: { offer: Offer }): ReactNode {
  const t = useText();
  const language = useLanguage();
  return listUnmetChecks(offer).map(({ key, minLimit }) => (
    <View key={key} className="flex-row items-start gap-1.5">
      <Icon name="warning-amber" size={19} color="warning" />
      <Text variant="detail" color="muted" className="flex-1">
        {t(offer.limits[key] ? "offers.below" : "offers.lacks", {
          cover: LIMIT_LABELS[key][language],
          limit: formatLimit(key, minLimit, language),
        })}
      </Text>
    </View>
  ));
}
