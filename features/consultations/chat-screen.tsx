import { useMutation } from "@tanstack/react-query";
import { useIsFocused, useLocalSearchParams } from "expo-router";
import { type ReactNode, useEffect } from "react";
import { View } from "react-native";
import { Avatar, IconTile, Illustration, LoadedScreen, Screen, Text } from "@/components/ui";
import { useLanguage } from "@/hooks/use-language";
import { request } from "@/lib/api/request";
import { refreshQueries } from "@/lib/cache";
import { consultationEndpoints } from "@/shared/consultations";
import { type Consultation, TOPIC_NAMES } from "@/shared/consultations/consultation";
import { CallNotice } from "./call-notice";
import { Composer } from "./composer";
import { TOPIC_ICONS } from "./icons";
import { MessageList } from "./message-list";
import { useText } from "./text";
import type { Thread } from "./thread";
import { useStatusLabel } from "./use-status-label";
import { useThread } from "./use-thread";

function useReadReceipt({ id, unreadCount, messages }: Consultation): void {
  const isFocused = useIsFocused();
  const lastSequence = messages.at(-1)?.sequence ?? 0;
  const { mutate: markRead } = useMutation({
    mutationFn: (sequence: number) =>
      request(consultationEndpoints.markRead, { params: { id }, body: { sequence } }),
    onSuccess: refreshQueries,
  });
  useEffect(() => {
    if (isFocused && unreadCount > 0) markRead(lastSequence);
  }, [isFocused, unreadCount, lastSequence, markRead]);
}

function ChatTitle({ consultation }: { consultation: Consultation }): ReactNode {
  const language = useLanguage();
  const statusLabel = useStatusLabel(consultation);
  const { topic, adviserName } = consultation;
  return (
    <View className="flex-row items-center gap-3">
      {adviserName ? <Avatar name={adviserName} /> : <IconTile name={TOPIC_ICONS[topic]} />}
      <View className="flex-1">
        <Text role="heading" strong numberOfLines={1}>
          {TOPIC_NAMES[topic][language]}
        </Text>
        <Text variant="detail" color="muted" numberOfLines={1}>
          {statusLabel}
        </Text>
      </View>
    </View>
  );
}

function CallConfirmation(): ReactNode {
  const t = useText();
  return (
    <View className="gap-2 px-4 pb-4 pt-3">
      <Illustration icon="phone-in-talk" />
      <Text variant="title" className="text-center">
        {t("chat.callRequested")}
      </Text>
      <Text color="muted" className="text-center">
        {t("chat.open")}
      </Text>
    </View>
  );
}

function Chat({ thread, consultation }: { thread: Thread; consultation: Consultation }): ReactNode {
  const t = useText();
  const { status, messages } = consultation;
  // Only a call request can have no messages.
  const isAwaitingCall = messages.length === 0 && status !== "done";
  const statusText = status === "claimed" ? undefined : t(`chat.${status}`);
  useReadReceipt(consultation);
  return (
    <Screen
      scrolls={false}
      title={<ChatTitle consultation={consultation} />}
      footer={<Composer thread={thread} label={t("chat.message")} />}
    >
      <MessageList
        thread={thread}
        consultation={consultation}
        header={
          <>
            {isAwaitingCall && <CallConfirmation />}
            <CallNotice consultation={consultation} role="client" />
          </>
        }
        statusText={isAwaitingCall ? t("chat.beforeCall") : statusText}
      />
    </Screen>
  );
}

export function ChatScreen(): ReactNode {
  const t = useText();
  const { id } = useLocalSearchParams<{ id: string }>();
  const thread: Thread = { id, role: "client" };
  return (
    <LoadedScreen title={t("title")} query={useThread(thread)}>
      {(consultation) => <Chat thread={thread} consultation={consultation} />}
    </LoadedScreen>
  );
}
