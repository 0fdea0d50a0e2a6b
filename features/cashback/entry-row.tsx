import { type Href, router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Badge, type IconName, Row, Text, type Tone } from "@/components/ui";
import { useFormat } from "@/hooks/use-language";
import type { CashbackEntry } from "@/shared/cashback";
import { useText } from "./text";

const STATUS_STYLES: Record<CashbackEntry["status"], { tone: Tone; icon: IconName }> = {
  pending: { tone: "warning", icon: "hourglass-top" },
  confirmed: { tone: "success", icon: "payments" },
  paid: { tone: "primary", icon: "account-balance" },
  reversed: { tone: "muted", icon: "undo" },
};

const SOURCE_PATHS = { policy: "/policies", mortgage: "/mortgage" };

function getExplanationKey({
  status,
  sourceType,
  isSending,
}: CashbackEntry): CashbackEntry["sourceType"] | Exclude<CashbackEntry["status"], "pending"> | "sending" {
  if (status === "pending") return sourceType;
  return status === "confirmed" && isSending ? "sending" : status;
}

export function EntryRow({ entry }: { entry: CashbackEntry }): ReactNode {
  const t = useText();
  const { money } = useFormat();
  const { status, sourceType, sourceId } = entry;
  return (
    <Row
      {...STATUS_STYLES[status]}
      title={entry.title}
      detail={t(`waits.${getExplanationKey(entry)}`, { day: entry.paidOn })}
      onPress={() => router.push(`${SOURCE_PATHS[sourceType]}/${sourceId}` as Href)}
    >
      <View className="mt-1 flex-row flex-wrap items-center gap-2">
        <Text
          strong
          color={status === "reversed" ? "muted" : "foreground"}
          className={status === "reversed" ? "line-through" : undefined}
        >
          {money(entry.amountCzk)}
        </Text>
        <Badge tone={STATUS_STYLES[status].tone} label={t(`status.${status}`)} />
      </View>
    </Row>
  );
}
