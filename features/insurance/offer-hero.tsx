import type { ReactNode } from "react";
import { View } from "react-native";
import { Badge, Divider, Figure, Hero, Stats, Text } from "@/components/ui";
import { useFormat } from "@/hooks/use-language";
import { calculateNetPremium, formatPlanName, type OfferDetail } from "@/shared/insurance/offer";
import { usePremiumUnit, useQuoteSummary } from "./offer-parts";
import { useText } from "./text";

export function OfferHero({ offer }: { offer: OfferDetail }): ReactNode {
  const t = useText();
  const { money } = useFormat();
  const unit = usePremiumUnit(offer);
  const summary = useQuoteSummary(offer);
  return (
    <Hero>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text strong role="heading" color="on-hero" className="shrink">
          {formatPlanName(offer)}
        </Text>
        {offer.fits && <Badge tone="on-hero" icon="check" label={t("offers.fits")} />}
      </View>
      <Figure color="on-hero" value={money(offer.yearlyPremium)} unit={unit} />
      <Text variant="detail" color="on-hero">
        {summary}
      </Text>
      {offer.cashbackCzk > 0 && (
        <>
          <Divider className="mt-1 bg-white/20" />
          <Stats
            onHero
            items={[
              {
                label: t("offer.cashbackRate", { percent: offer.cashbackPct }),
                value: money(offer.cashbackCzk),
              },
              { label: t("offers.byNetPremium"), value: money(calculateNetPremium(offer)) },
            ]}
          />
        </>
      )}
    </Hero>
  );
}
