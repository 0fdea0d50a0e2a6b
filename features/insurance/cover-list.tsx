import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon, ListCard, Section, Text } from "@/components/ui";
import { useLanguage } from "@/hooks/use-language";
import { formatDeductible, formatLimit, LIMIT_KEYS, LIMIT_LABELS, type Policy } from "@/shared/insurance";
import { LIMIT_ICONS } from "./icons";
import { useText } from "./text";

/** Lists the known limits of an offer or a policy, with their deductibles. */
export function CoverList({
  terms: { category, limits, deductibles },
}: {
  terms: Pick<Policy, "category" | "limits" | "deductibles">;
}): ReactNode {
  const t = useText();
  const language = useLanguage();
  const knownKeys = LIMIT_KEYS[category].filter((key) => limits[key] !== undefined);
  if (knownKeys.length === 0) return null;
  return (
    <Section title={t("offer.cover")}>
      <ListCard>
        {knownKeys.map((key) => (
          <View key={key} className="flex-row items-start gap-3 py-3">
            <Icon name={LIMIT_ICONS[key]} size={20} color={limits[key] ? "primary" : "muted"} />
            <View className="flex-1 gap-0.5">
              <View className="flex-row flex-wrap justify-between gap-x-3">
                <Text variant="detail" color={limits[key] ? "foreground" : "muted"}>
                  {LIMIT_LABELS[key][language]}
                </Text>
                <Text variant="detail" strong color={limits[key] ? "foreground" : "muted"}>
                  {formatLimit(key, limits[key], language)}
                </Text>
              </View>
              {deductibles[key] && (
                <Text variant="caption" color="muted">
                  {t("offer.deductible", { amount: formatDeductible(deductibles[key], language) })}
                </Text>
              )}
            </View>
          </View>
        ))}
      </ListCard>
    </Section>
  );
}
