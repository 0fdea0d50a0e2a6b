import type { ReactNode } from "react";
import { Platform, View } from "react-native";
import { FieldError } from "@/components/forms";
import { IconButton, Input } from "@/components/ui";
import { MAX_MESSAGE_LENGTH } from "@/shared/consultations/consultation";
import { sum } from "@/shared/core/money";
import { sendMessage, useDrafts } from "./outbox";
import { useText } from "./text";
import type { Thread } from "./thread";

const MAX_INPUT_HEIGHT = 140;
const CHARACTERS_PER_ROW = 32;

function estimateRowCount(text: string): number {
  return sum(text.split("\n").map((line) => Math.floor(line.length / CHARACTERS_PER_ROW) + 1));
}

export function Composer({ thread, label }: { thread: Thread; label: string }): ReactNode {
  const t = useText();
  const draft = useDrafts((drafts) => drafts[thread.id] ?? "");
  const text = draft.trim();
  const isTooLong = text.length > MAX_MESSAGE_LENGTH;

  function setDraft(value: string): void {
    useDrafts.setState({ [thread.id]: value });
  }

  function sendDraft(): void {
    sendMessage(thread, text);
    setDraft("");
  }

  return (
    <>
      {isTooLong && <FieldError error={t("chat.tooLong", { max: MAX_MESSAGE_LENGTH })} />}
      <View className="flex-row items-end gap-2">
        <Input
          multiline
          // A phone's input grows with its text. A browser's has a fixed number of rows.
          numberOfLines={Platform.OS === "web" ? estimateRowCount(draft) : undefined}
          aria-label={label}
          placeholder={label}
          value={draft}
          onChangeText={setDraft}
          invalid={isTooLong}
          style={{ maxHeight: MAX_INPUT_HEIGHT }}
          className="flex-1"
        />
        <IconButton
          icon="send"
          color="on-primary"
          label={t("chat.send")}
          disabled={!text || isTooLong}
          onPress={sendDraft}
          className="h-[52px] w-[52px] bg-primary"
        />
      </View>
    </>
  );
}
