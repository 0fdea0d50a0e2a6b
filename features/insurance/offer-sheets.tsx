import type { ReactNode } from "react";
import { View } from "react-native";
import { Bullet, Button, Chip, type IconName, Section, Sheet, Text } from "@/components/ui";
import { useLanguage } from "@/hooks/use-language";
import { LIMIT_KEYS, LIMIT_LABELS, type Quote } from "@/shared/insurance";
import { EMPTY_FILTER, filterOffers, type OfferFilter } from "@/shared/insurance/offer-filter";
import { NeedList } from "./need-list";
import { useText } from "./text";
import { toggleItem } from "./toggle-item";

interface QuoteSheetProps {
  quote: Quote;
  onClose: () => void;
}

interface FilterSheetProps extends QuoteSheetProps {
  filter: OfferFilter;
  onChange: (filter: OfferFilter) => void;
}

export function FilterSheet({
  quote: { category, offers },
  filter,
  onChange,
  onClose,
}: FilterSheetProps): ReactNode {
  const t = useText();
  const language = useLanguage();
  const availableCovers = LIMIT_KEYS[category].filter((key) => offers.some(({ limits }) => limits[key]));
  const providers = [...new Set(offers.map(({ provider }) => provider))].sort();
  const footer = (
    <>
      <Button label={t("offers.show", { count: filterOffers(offers, filter).length })} onPress={onClose} />
      <Button variant="plain" label={t("offers.clearFilter")} onPress={() => onChange(EMPTY_FILTER)} />
    </>
  );
  return (
    <Sheet title={t("offers.filter")} onClose={onClose} footer={footer}>
      <Text variant="detail" strong>
        {t("offers.mustCover")}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        {availableCovers.map((key) => (
          <Chip
            key={key}
            role="checkbox"
            label={LIMIT_LABELS[key][language]}
            selected={filter.requiredCovers.includes(key)}
            onPress={() => onChange({ ...filter, requiredCovers: toggleItem(filter.requiredCovers, key) })}
          />
        ))}
      </View>
      <Text variant="detail" strong>
        {t("offers.insurers")}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        {providers.map((provider) => (
          <Chip
            key={provider}
            role="checkbox"
            label={provider}
            selected={filter.providers.includes(provider)}
            onPress={() => onChange({ ...filter, providers: toggleItem(filter.providers, provider) })}
          />
        ))}
      </View>
    </Sheet>
  );
}

const RANKING_POINTS = [
  { name: "order", icon: "sort" },
  { name: "fits", icon: "check-circle" },
  { name: "market", icon: "storefront" },
  { name: "payment", icon: "payments" },
] as const satisfies { name: string; icon: IconName }[];

export function RankingSheet({ quote, onClose }: QuoteSheetProps): ReactNode {
  const t = useText();
  return (
    <Sheet title={t("ranking.title")} onClose={onClose}>
      {RANKING_POINTS.map(({ name, icon }) => (
        <Bullet
          key={name}
          icon={icon}
          tone="primary"
          text={t(`ranking.${name}`)}
          detail={t(`ranking.${name}Detail`)}
        />
      ))}
      <Section title={t("wizard.needsTitle")}>
        <NeedList needs={quote.needs} />
      </Section>
    </Sheet>
  );
}
