import type { ReactNode } from "react";
import { View } from "react-native";
import { Badge, Divider, Figure, Hero, Stats, Text } from "@/components/ui";
import { useToday } from "@/hooks/use-connection";
import { useFormat, useLanguage } from "@/hooks/use-language";
import { formatLimit, getNextAnniversary, LIMIT_KEYS, LIMIT_LABELS, type Policy } from "@/shared/insurance";
import { formatPlanName } from "@/shared/insurance/offer";
import { useText } from "./text";
import { useStatusLabel } from "./use-status-label";

/** The main limit and the nearest date that matters, where they are known. */
function KeyFacts({
  policy: { category, status, limits, startDate, endDate },
}: {
  policy: Policy;
}): ReactNode {
  const t = useText();
  const format = useFormat();
  const language = useLanguage();
  const today = useToday();
  const items: { label: string; value: string }[] = [];

  const mainKey = LIMIT_KEYS[category].find((key) => limits[key]);
  if (mainKey) {
    items.push({
      label: LIMIT_LABELS[mainKey][language],
      value: formatLimit(mainKey, limits[mainKey], language),
    });
  }
  if (startDate && status === "pending") {
    items.push({ label: t("policy.requestedStart"), value: format.shortDay(startDate) });
  } else if (startDate && startDate > today) {
    items.push({ label: t("policy.coverStarts"), value: format.shortDay(startDate) });
  } else if (endDate) {
    items.push({ label: t("policy.end"), value: format.shortDay(endDate) });
  } else if (startDate) {
    items.push({
      label: t("policy.anniversary"),
      value: format.shortDay(getNextAnniversary(startDate, today)),
    });
  }

  if (items.length === 0) return null;
  return (
    <>
      <Divider className="mt-1 bg-white/20" />
      <Stats onHero items={items} />
    </>
  );
}

export function PolicyHero({ policy }: { policy: Policy }): ReactNode {
  const t = useText();
  const format = useFormat();
  const language = useLanguage();
  const statusLabel = useStatusLabel(policy);
  return (
    <Hero>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text strong color="on-hero" className="shrink">
          {formatPlanName(policy)}
        </Text>
        <Badge
          tone="on-hero"
          icon={policy.status === "active" ? "verified-user" : "hourglass-top"}
          label={statusLabel}
        />
      </View>
      {policy.premium !== null && (
        <Figure
          color="on-hero"
          value={format.money(policy.premium)}
          unit={t(policy.endDate ? "perTrip" : "perYear")}
        />
      )}
      <Text variant="detail" color="on-hero">
        {policy.summary?.[language] ?? t("policy.uploaded")}
      </Text>
      <KeyFacts policy={policy} />
    </Hero>
  );
}
