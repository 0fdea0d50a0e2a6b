import { router, useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import {
  Badge,
  EmptyState,
  IconTile,
  ListCard,
  Loaded,
  Screen,
  Section,
  ShowMore,
  Tappable,
  Text,
} from "@/components/ui";
import { useToday } from "@/hooks/use-connection";
import { useFormat, useLanguage } from "@/hooks/use-language";
import { usePages } from "@/hooks/use-pages";
import { apiQuery } from "@/lib/api/queries";
import { consultationEndpoints } from "@/shared/consultations";
import { type ConsultationSummary, TOPIC_NAMES } from "@/shared/consultations/consultation";
import { pragueDay } from "@/shared/core/days";
import { AdviserActions } from "./adviser-actions";
import { TOPIC_ICONS } from "./icons";
import { useText } from "./text";
import { useStatusLabel } from "./use-status-label";

const POLL_INTERVAL_MS = 10_000;

const STATUS_BADGES = {
  open: { tone: "warning", icon: "hourglass-top" },
  claimed: { tone: "muted", icon: "support-agent" },
  done: { tone: "success", icon: "check" },
} as const;

function ConsultationRow({ consultation }: { consultation: ConsultationSummary }): ReactNode {
  const t = useText();
  const format = useFormat();
  const language = useLanguage();
  const today = useToday();
  const statusLabel = useStatusLabel(consultation);
  const { id, topic, preferPhone, preview, context, status, unreadCount, updatedAt } = consultation;
  const day = pragueDay(new Date(updatedAt));
  const isUnread = unreadCount > 0;
  return (
    <Tappable className="flex-row gap-3 py-3" onPress={() => router.push(`/consultations/${id}`)}>
      <IconTile name={preferPhone ? "call" : TOPIC_ICONS[topic]} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-2">
          <Text strong className="flex-1">
            {TOPIC_NAMES[topic][language]}
          </Text>
          <Text variant="caption" color="muted">
            {day === today ? format.time(updatedAt) : format.shortDay(day)}
          </Text>
        </View>
        <Text variant="detail" color={isUnread ? "foreground" : "muted"} strong={isUnread} numberOfLines={2}>
          {preview ?? context ?? t("callRequest")}
        </Text>
        <View className="mt-1.5 flex-row flex-wrap gap-1.5">
          {isUnread && <Badge icon="mark-chat-unread" label={t("unread", { count: unreadCount })} />}
          <Badge {...STATUS_BADGES[status]} label={statusLabel} />
        </View>
      </View>
    </Tappable>
  );
}

function getSection({ status, unreadCount }: ConsultationSummary): "active" | "done" {
  return status === "done" && unreadCount === 0 ? "done" : "active";
}

export function ConsultationsScreen(): ReactNode {
  const t = useText();
  const query = usePages((cursor) => apiQuery(consultationEndpoints.list, { query: { cursor } }), {
    refetchInterval: useIsFocused() && POLL_INTERVAL_MS,
  });
  return (
    <Screen title={t("title")} footer={<AdviserActions />}>
      <Loaded query={query}>
        {({ items }) => (
          <>
            {items.length === 0 && (
              <EmptyState icon="support-agent" title={t("empty.title")} text={t("empty.text")} />
            )}
            {(["active", "done"] as const).map((section) => {
              const sectionItems = items.filter((item) => getSection(item) === section);
              return (
                sectionItems.length > 0 && (
                  <Section key={section} title={t(`sections.${section}`)}>
                    <ListCard>
                      {sectionItems.map((item) => (
                        <ConsultationRow key={item.id} consultation={item} />
                      ))}
                    </ListCard>
                  </Section>
                )
              );
            })}
            <ShowMore query={query} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
