import { type ReactNode, useEffect, useRef } from "react";
import { FlatList, View } from "react-native";
import { Button, Notice, Text } from "@/components/ui";
import { useAction } from "@/hooks/use-action";
import type { Consultation, Message } from "@/shared/consultations/consultation";
import { MessageBubble, UnsentBubble } from "./bubbles";
import { TOPIC_ICONS } from "./icons";
import { useOutbox } from "./outbox";
import { useText } from "./text";
import { loadEarlierMessages, type Thread } from "./thread";

interface MessageListProps {
  thread: Thread;
  consultation: Consultation;
  /** Shown above the first message. */
  header: ReactNode;
  /** Shown below the last message. */
  statusText: string | undefined;
}

export function MessageList({ thread, consultation, header, statusText }: MessageListProps): ReactNode {
  const t = useText();
  const listRef = useRef<FlatList<Message>>(null);
  const { messages, context, topic } = consultation;
  const newestFirst = [...messages].reverse();
  const firstSequence = messages[0]?.sequence ?? 1;
  const loadEarlier = useAction(() => loadEarlierMessages(thread, firstSequence), { changesData: false });
  const unsentMessages = useOutbox((outbox) => outbox.messages).filter(
    (message) => message.thread.id === thread.id,
  );
  const lastUnsentId = unsentMessages.at(-1)?.id;

  useEffect(() => {
    if (lastUnsentId) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [lastUnsentId]);

  // An inverted list stays at the newest message when the keyboard opens. Its header is at the bottom.
  return (
    <FlatList
      ref={listRef}
      inverted
      tabIndex={0}
      data={newestFirst}
      keyExtractor={({ sequence }) => String(sequence)}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow justify-end px-4 py-2"
      renderItem={({ item, index }) => (
        <MessageBubble message={item} previous={newestFirst[index + 1]} isOwn={item.from === thread.role} />
      )}
      ListHeaderComponent={
        <View className="pb-2">
          {unsentMessages.map((message) => (
            <UnsentBubble key={message.id} message={message} />
          ))}
          {statusText && !lastUnsentId ? (
            <Text variant="detail" color="muted" className="px-8 pt-4 text-center">
              {statusText}
            </Text>
          ) : null}
        </View>
      }
      ListFooterComponent={
        <View className="gap-2">
          {header}
          {context && <Notice tone="muted" icon={TOPIC_ICONS[topic]} title={t("context")} text={context} />}
          {firstSequence > 1 && (
            <Button
              needsNetwork
              variant="plain"
              label={t("chat.earlier")}
              busy={loadEarlier.busy}
              onPress={loadEarlier.run}
            />
          )}
        </View>
      }
    />
  );
}
