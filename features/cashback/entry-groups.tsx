import { type Href, router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon, type IconName, ListCard, Row, Tappable, Text, type Tone } from "@/components/ui";
import { useFormat } from "@/hooks/use-language";
import type { CashbackEntry } from "@/shared/cashback";
import { useText } from "./text";

/** In display order. Pending entries form one group per `sourceType`, as each waits for a different event. */
const GROUPS = [
  { key: "policy", status: "pending", tone: "warning", icon: "hourglass-top" },
  { key: "mortgage", status: "pending", tone: "warning", icon: "hourglass-top" },
  { key: "confirmed", status: "confirmed", tone: "success", icon: "payments" },
  { key: "sending", status: "sending", tone: "success", icon: "send" },
  { key: "paid", status: "paid", tone: "primary", icon: "account-balance" },
  { key: "reversed", status: "reversed", tone: "muted", icon: "undo" },
] as const satisfies { key: string; status: string; tone: Tone; icon: IconName }[];

const SOURCE_PATHS = { policy: "/policies", mortgage: "/mortgage" };

function getGroupKey({ status, sourceType, isSending }: CashbackEntry): (typeof GROUPS)[number]["key"] {
  if (status === "pending") return sourceType;
  return status === "confirmed" && isSending ? "sending" : status;
}

function EntryRow({ entry }: { entry: CashbackEntry }): ReactNode {
  const t = useText();
  const format = useFormat();
  const { title, amountCzk, status, sourceType, sourceId, orderedOn, paidOn } = entry;
  const isReversed = status === "reversed";
  return (
    <Tappable
      className="flex-row items-center gap-2 py-3"
      onPress={() => router.push(`${SOURCE_PATHS[sourceType]}/${sourceId}` as Href)}
    >
      <View className="flex-1 gap-0.5">
        <Text variant="detail">{title}</Text>
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text variant="caption" color="muted">
            {t(paidOn ? "paidOn" : "orderedOn", { day: format.shortDay(paidOn ?? orderedOn) })}
          </Text>
          <Text
            strong
            tabular
            color={isReversed ? "muted" : "foreground"}
            className={isReversed ? "line-through" : undefined}
          >
            {format.money(amountCzk)}
          </Text>
        </View>
      </View>
      <Icon name="chevron-right" color="muted" />
    </Tappable>
  );
}

/** Renders one card per status, so that each status is explained once. */
export function EntryGroups({ entries }: { entries: CashbackEntry[] }): ReactNode {
  const t = useText();
  return GROUPS.map(({ key, status, tone, icon }) => {
    const groupEntries = entries.filter((entry) => getGroupKey(entry) === key);
    if (groupEntries.length === 0) return null;
    return (
      <ListCard key={key}>
        <Row icon={icon} tone={tone} title={t(`status.${status}`)} detail={t(`waits.${key}`)} />
        {groupEntries.map((entry) => (
          <EntryRow key={entry.id} entry={entry} />
        ))}
      </ListCard>
    );
  });
}
