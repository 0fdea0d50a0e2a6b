import type { ReactNode } from "react";
import { View } from "react-native";
import { Hero, Icon, type IconName, Notice, Stats, Text } from "@/components/ui";
import type { Plan } from "@/shared/insurance/offer";
import { useText } from "./text";

interface PlansHeroProps {
  icon: IconName;
  headline: string;
  plans: Plan[];
}

export function PlansHero({ icon, headline, plans }: PlansHeroProps): ReactNode {
  const t = useText();
  if (plans.length === 0) {
    return <Notice tone="warning" title={t("products.emptyTitle")} text={t("products.emptyText")} />;
  }
  const providerCount = new Set(plans.map(({ provider }) => provider)).size;
  const maxCashbackPct = Math.max(...plans.map(({ cashbackPct }) => cashbackPct));
  return (
    <Hero className="gap-4">
      <View className="flex-row items-start gap-3">
        <Text variant="section" color="on-hero" className="flex-1 text-[21px] leading-[27px]">
          {headline}
        </Text>
        <View className="h-12 w-12 items-center justify-center rounded-full bg-white/20">
          <Icon name={icon} size={26} color="on-hero" />
        </View>
      </View>
      <Stats
        onHero
        items={[
          { label: t("planStats.plans"), value: String(plans.length) },
          { label: t("planStats.insurers"), value: String(providerCount) },
          { label: t("cashback"), value: t("planStats.upTo", { percent: maxCashbackPct }) },
        ]}
      />
    </Hero>
  );
}
