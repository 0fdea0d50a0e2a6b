import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui";
import type { ConsultationTopic } from "@/shared/consultations";
import { useText } from "./text";

interface ConsultationSubject {
  topic?: ConsultationTopic;
  /** What the user is looking at, as one line in their language. Both the user and the adviser see it. */
  context?: string;
}

export function openConsultationForm(params: ConsultationSubject & { channel?: "phone" } = {}): void {
  router.push({ pathname: "/consultations/new", params: { ...params } });
}

/** "Call me" and "Ask an adviser". The buttons wrap when they do not fit in one row. */
export function AdviserActions(subject: ConsultationSubject): ReactNode {
  const t = useText();
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        variant="soft"
        icon="call"
        label={t("callMe")}
        className="grow"
        onPress={() => openConsultationForm({ ...subject, channel: "phone" })}
      />
      <Button
        variant="soft"
        icon="chat-bubble-outline"
        label={t("ask")}
        className="grow"
        onPress={() => openConsultationForm(subject)}
      />
    </View>
  );
}
