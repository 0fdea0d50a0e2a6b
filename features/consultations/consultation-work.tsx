import type { ReactNode } from "react";
import { View } from "react-native";
import { NotLoaded } from "@/components/ui";
import type { WorkKinds, WorkPanelProps } from "@/features/queue";
import { CONSULTATION_KIND } from "@/shared/consultations/consultation";
import { CallNotice } from "./call-notice";
import { Composer } from "./composer";
import { MessageList } from "./message-list";
import { useText } from "./text";
import { hasUnansweredMessage, type Thread } from "./thread";
import { useThread } from "./use-thread";

function ConsultationPanel({ item, held }: WorkPanelProps): ReactNode {
  const t = useText();
  const thread: Thread = { id: item.id, role: "adviser" };
  const query = useThread(thread);
  const consultation = query.data;
  if (!consultation) {
    return (
      <View className="flex-1 px-4 pt-2">
        <NotLoaded query={query} />
      </View>
    );
  }
  const isAnswered = consultation.messages.at(-1)?.from === "adviser";
  const readStatus = t(consultation.unreadCount > 0 ? "desk.unread" : "desk.read");
  return (
    <>
      <MessageList
        thread={thread}
        consultation={consultation}
        header={<CallNotice consultation={consultation} role="adviser" />}
        statusText={isAnswered ? readStatus : undefined}
      />
      {held && (
        <View className="gap-2 border-t border-border px-4 py-3">
          <Composer thread={thread} label={t("desk.reply")} />
        </View>
      )}
    </>
  );
}

export const consultationWork: WorkKinds = {
  [CONSULTATION_KIND]: {
    icon: "forum",
    label: { cs: "Konzultace", en: "Consultations" },
    Panel: ConsultationPanel,
    isChat: true,
    hasUnansweredMessage,
  },
};
