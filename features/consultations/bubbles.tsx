import type { ReactNode } from "react";
import { View } from "react-native";
import { Text, TextButton } from "@/components/ui";
import { useToday } from "@/hooks/use-connection";
import { useCommonText, useFormat } from "@/hooks/use-language";
import { classes } from "@/lib/classes";
import { ask } from "@/lib/dialog";
import type { Message } from "@/shared/consultations/consultation";
import { pragueDay } from "@/shared/core/days";
import { deliverMessage, removeMessage, type UnsentMessage } from "./outbox";
import { useText } from "./text";

const VARIANTS = {
  incoming: {
    className: "self-start rounded-bl border border-border bg-surface",
    text: "foreground",
    caption: "muted",
  },
  outgoing: { className: "self-end rounded-br bg-primary", text: "on-primary", caption: "on-primary" },
  sending: { className: "self-end rounded-br bg-primary-soft", text: "foreground", caption: "muted" },
  failed: { className: "self-end rounded-br bg-error-soft", text: "foreground", caption: "error" },
} as const;

interface BubbleProps {
  variant: keyof typeof VARIANTS;
  author?: string | null;
  text: string;
  caption: string;
}

function Bubble({ variant, author, text, caption }: BubbleProps): ReactNode {
  const style = VARIANTS[variant];
  return (
    <View className={classes("max-w-[85%] gap-0.5 rounded-card px-3.5 py-2.5", style.className)}>
      {author ? (
        <Text variant="caption" strong color={variant === "incoming" ? "primary" : style.text}>
          {author}
        </Text>
      ) : null}
      <Text selectable color={style.text}>
        {text}
      </Text>
      <Text variant="caption" color={style.caption} className="self-end">
        {caption}
      </Text>
    </View>
  );
}

interface MessageBubbleProps {
  message: Message;
  previous: Message | undefined;
  isOwn: boolean;
}

/** A delivered message. The first one of a day is preceded by its date. */
export function MessageBubble({ message, previous, isOwn }: MessageBubbleProps): ReactNode {
  const t = useText();
  const format = useFormat();
  const today = useToday();
  const day = pragueDay(new Date(message.at));
  const startsDay = !previous || pragueDay(new Date(previous.at)) !== day;
  return (
    <View className="pt-2">
      {startsDay && (
        <Text variant="caption" color="muted" strong className="pb-3 pt-2 text-center">
          {day === today ? t("chat.today") : format.day(day)}
        </Text>
      )}
      <Bubble
        variant={isOwn ? "outgoing" : "incoming"}
        author={previous?.adviserName === message.adviserName ? null : message.adviserName}
        text={message.text}
        caption={format.time(message.at)}
      />
    </View>
  );
}

export function UnsentBubble({ message }: { message: UnsentMessage }): ReactNode {
  const t = useText();
  const tCommon = useCommonText();
  const hasFailed = message.status === "failed";

  async function discardMessage(): Promise<void> {
    const question = {
      title: t("chat.discardTitle"),
      message: t("chat.discardText"),
      confirm: t("chat.discard"),
    };
    if (await ask({ ...question, danger: true })) removeMessage(message.id);
  }

  return (
    <View className="pt-2">
      <Bubble
        variant={message.status}
        text={message.text}
        caption={hasFailed ? (message.errorMessage ?? t("chat.failed")) : t("chat.sending")}
      />
      {hasFailed && (
        <View className="flex-row justify-end gap-5">
          <TextButton label={t("chat.discard")} className="my-0" onPress={() => void discardMessage()} />
          <TextButton
            label={tCommon("retry")}
            className="my-0"
            onPress={() => void deliverMessage(message)}
          />
        </View>
      )}
    </View>
  );
}
