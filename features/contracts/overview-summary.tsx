import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Badge, Divider, Figure, Hero, Notice, Text } from "@/components/ui";
import { useToday } from "@/hooks/use-connection";
import { useFormat, useLanguage } from "@/hooks/use-language";
import { type ContractType, getContractTitle } from "@/shared/contracts/details";
import { findNextDeadline, type OverviewEntry } from "@/shared/contracts/overview";
import { daysBetween } from "@/shared/core/days";
import { sum, wholeCzk } from "@/shared/core/money";
import { useText } from "./text";

const URGENT_DEADLINE_DAYS = 45;

const COST_GROUPS: { name: "insurance" | "loans" | "savings"; types: ContractType[] }[] = [
  { name: "insurance", types: ["insurance"] },
  { name: "loans", types: ["mortgage", "loan"] },
  { name: "savings", types: ["pension", "investment", "other"] },
];

function sumYearlyCosts(entries: OverviewEntry[]): number {
  return sum(entries.map(({ yearlyCostCzk }) => yearlyCostCzk));
}

export function TotalHero({ entries }: { entries: OverviewEntry[] }): ReactNode {
  const t = useText();
  const format = useFormat();
  const totalCzk = sumYearlyCosts(entries);
  const subtotals = COST_GROUPS.flatMap(({ name, types }) => {
    const subtotalCzk = sumYearlyCosts(entries.filter(({ type }) => types.includes(type)));
    return subtotalCzk ? { label: t(`list.totals.${name}`), value: format.money(subtotalCzk) } : [];
  });
  const unconfirmedCount = entries.filter(
    ({ contract, policy }) => contract && !contract.isConfirmed && !policy,
  ).length;
  return (
    <Hero>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text color="on-hero">{t("list.total")}</Text>
        <Badge tone="on-hero" label={t("list.count", { count: entries.length })} />
      </View>
      <Figure color="on-hero" value={format.money(totalCzk)} />
      {totalCzk > 0 && (
        <Text variant="detail" color="on-hero">
          {t("list.monthly", { amount: wholeCzk(totalCzk / 12) })}
        </Text>
      )}
      {unconfirmedCount > 0 && (
        <Text variant="detail" color="on-hero" strong>
          {t("list.unconfirmed", { count: unconfirmedCount })}
        </Text>
      )}
      {subtotals.length > 1 && (
        <>
          <Divider className="my-1 bg-white/25" />
          {subtotals.map(({ label, value }) => (
            <View key={label} className="flex-row justify-between gap-3">
              <Text variant="detail" color="on-hero" className="shrink">
                {label}
              </Text>
              <Text variant="detail" color="on-hero" strong tabular>
                {value}
              </Text>
            </View>
          ))}
        </>
      )}
    </Hero>
  );
}

export function NextDeadline({ entries }: { entries: OverviewEntry[] }): ReactNode {
  const t = useText();
  const language = useLanguage();
  const today = useToday();
  const deadline = findNextDeadline(entries);
  if (!deadline) return null;
  const { kind, day, entry } = deadline;
  return (
    <Notice
      icon="event"
      tone={daysBetween(today, day) <= URGENT_DEADLINE_DAYS ? "warning" : "primary"}
      title={t(`list.deadline.${kind}`, { day })}
      text={[getContractTitle(entry)[language], entry.provider].filter(Boolean).join(" · ")}
      onPress={() => router.push(entry.path)}
    />
  );
}
