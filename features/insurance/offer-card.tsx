import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Card, Divider, Icon, Tappable, Text, type Tone } from "@/components/ui";
import { useLanguage } from "@/hooks/use-language";
import { classes } from "@/lib/classes";
import { formatLimit, LIMIT_KEYS, LIMIT_LABELS, type LimitKey } from "@/shared/insurance";
import { calculateNetPremium, listUnmetChecks, type Offer } from "@/shared/insurance/offer";
import { OfferBadges, OfferHeading } from "./offer-parts";
import { useText } from "./text";

const KEY_LIMIT_COUNT = 3;

/** The main cover if it is included, then the needed covers, then the others. */
function selectKeyLimits({ category, checks, limits }: Offer): LimitKey[] {
  const [mainKey, ...otherKeys] = LIMIT_KEYS[category];
  const keys = [...(limits[mainKey] ? [mainKey] : []), ...checks.map(({ key }) => key), ...otherKeys];
  return [...new Set(keys)].slice(0, KEY_LIMIT_COUNT);
}

function getLimitColor(offer: Offer, key: LimitKey): Tone | "foreground" {
  if (listUnmetChecks(offer).some((check) => check.key === key)) return "warning";
  return offer.limits[key] ? "foreground" : "muted";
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
          <Text strong color={getLimitColor(offer, key)} className="text-[13px] leading-[19px]">
            {formatLimit(key, offer.limits[key], language)}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** Names every unmet need in one sentence, so that unsuitable offers do not dominate the list. */
function UnmetNeeds({ offer }: { offer: Offer }): ReactNode {
  const t = useText();
  const language = useLanguage();
  const needs = listUnmetChecks(offer).map(
    ({ key, minLimit }) =>
      `${LIMIT_LABELS[key][language].toLowerCase()} ${formatLimit(key, minLimit, language)}`,
  );
  if (needs.length === 0) return null;
  return (
    <View className="flex-row items-start gap-1.5 rounded-xl bg-warning-soft px-2.5 py-2">
      <Icon name="warning-amber" size={16} color="warning" />
      <Text variant="caption" className="flex-1">
        {t("offers.unmetNeeds", { needs: needs.join(", ") })}
      </Text>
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
        <UnmetNeeds offer={offer} />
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
      </Card>
    </Tappable>
  );
}
