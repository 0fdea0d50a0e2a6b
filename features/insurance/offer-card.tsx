import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Card, Divider, Icon, Tappable, Text } from "@/components/ui";
import { useLanguage } from "@/hooks/use-language";
import { classes } from "@/lib/classes";
import { formatLimit, LIMIT_KEYS, LIMIT_LABELS, type LimitKey } from "@/shared/insurance";
import { calculateNetPremium, type Offer } from "@/shared/insurance/offer";
import { OfferBadges, OfferHeading, Shortfalls } from "./offer-parts";
import { useText } from "./text";

const KEY_LIMIT_COUNT = 3;

/** The main cover if it is included, then the needed covers, then the others. */
function selectKeyLimits({ category, checks, limits }: Offer): LimitKey[] {
  const [mainKey, ...otherKeys] = LIMIT_KEYS[category];
  const keys = [...(limits[mainKey] ? [mainKey] : []), ...checks.map(({ key }) => key), ...otherKeys];
  return [...new Set(keys)].slice(0, KEY_LIMIT_COUNT);
}

/** A common minimum width aligns the columns from one card to the next, and large text wraps. */
function KeyLimits({ offer }: { offer: Offer }): ReactNode {
  const language = useLanguage();
  return (
    <View className="flex-row flex-wrap gap-2">
      {selectKeyLimits(offer).map((key) => (
        <View key={key} className="min-w-[31%] max-w-full gap-0.5">
          <Text variant="caption" color="muted">
            {LIMIT_LABELS[key][language]}
          </Text>
          <Text
            strong
            color={offer.limits[key] ? "foreground" : "muted"}
            className="text-[13px] leading-[19px]"
          >
            {formatLimit(key, offer.limits[key], language)}
          </Text>
        </View>
      ))}
    </View>
  );
}

export interface OfferSelection {
  isSelected: boolean;
  isDisabled: boolean;
  onToggle: () => void;
}

interface OfferCardProps {
  offer: Offer;
  isRecommended?: boolean;
  showsNetPremium?: boolean;
  /** Turns the card into a checkbox. */
  selection?: OfferSelection;
}

export function OfferCard({ offer, isRecommended, showsNetPremium, selection }: OfferCardProps): ReactNode {
  const t = useText();
  const checkbox = selection && (
    <View className="h-10 w-10 items-center justify-center">
      <Icon name={selection.isSelected ? "check-box" : "check-box-outline-blank"} size={30} color="primary" />
    </View>
  );
  return (
    <Tappable
      role={selection ? "checkbox" : "button"}
      aria-checked={selection?.isSelected}
      disabled={selection?.isDisabled}
      onPress={selection?.onToggle ?? (() => router.push(`/offers/${offer.id}`))}
    >
      <Card className={classes((selection ? selection.isSelected : isRecommended) && "border-primary")}>
        <OfferHeading offer={offer} leading={checkbox} />
        <Divider />
        <KeyLimits offer={offer} />
        <OfferBadges offer={offer} />
        {showsNetPremium && (
          <Text variant="detail" strong>
            {t("offers.netPremium", { amount: calculateNetPremium(offer) })}
          </Text>
        )}
        {isRecommended && (
          <Text variant="detail" color="muted">
            {t("offers.recommended")}
          </Text>
        )}
        <Shortfalls offer={offer} />
      </Card>
    </Tappable>
  );
}
