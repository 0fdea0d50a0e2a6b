import type { ReactNode } from "react";
import { View } from "react-native";
import { Divider, IconButton, IconTile, Text } from "@/components/ui";
import { useCopy } from "@/hooks/use-copy";
import { useCommonText } from "@/hooks/use-language";
import type { Phrase } from "@/shared/negotiation/tips";
import { useText } from "./text";

/** Readable at arm's length, on a desk. */
export const LARGE_TEXT = "text-[22px] leading-[30px]";

function CopyHeader({ label, text }: { label: string; text: string }): ReactNode {
  const common = useCommonText();
  const copyText = useCopy();
  return (
    <View className="flex-row items-center justify-between gap-3">
      <Text variant="eyebrow" color="primary" className="shrink">
        {label}
      </Text>
      <IconButton
        icon="content-copy"
        color="primary"
        label={common("copy", { label })}
        onPress={() => copyText(text)}
        className="-m-2.5"
      />
    </View>
  );
}

interface PhraseCardProps {
  label: string;
  phrase: Phrase;
  isLarge?: boolean;
}

/** Words for the user to say, followed by their Czech version if the app is in English. */
export function PhraseCard({ label, phrase, isLarge }: PhraseCardProps): ReactNode {
  const t = useText();
  const textClass = isLarge ? LARGE_TEXT : undefined;
  return (
    <View className="gap-2 rounded-card bg-primary-soft p-4">
      <CopyHeader label={label} text={phrase.text} />
      <Text variant="reading" className={textClass}>
        {t("phrase.quoted", { text: phrase.text })}
      </Text>
      {phrase.czech !== null && (
        <>
          <Divider className="my-1 bg-primary/20" />
          <CopyHeader label={t("phrase.inCzech")} text={phrase.czech} />
          <Text variant="detail" accessibilityLanguage="cs" className={textClass}>
            „{phrase.czech}“
          </Text>
        </>
      )}
    </View>
  );
}

export function BankerBubble({ label, text }: { label: string; text: string }): ReactNode {
  return (
    <View className="flex-row items-start gap-2.5 pr-4">
      <IconTile name="account-balance" tone="muted" />
      <View className="shrink gap-1 rounded-card rounded-tl-md border border-border bg-surface px-4 py-3">
        <Text variant="eyebrow" color="muted">
          {label}
        </Text>
        <Text variant="reading">{text}</Text>
      </View>
    </View>
  );
}

export function UserBubble({ text }: { text: string }): ReactNode {
  const t = useText();
  return (
    <View className="ml-10 gap-1 self-end rounded-card rounded-br-md bg-primary px-4 py-3">
      <Text variant="eyebrow" color="on-primary">
        {t("rehearsal.you")}
      </Text>
      <Text color="on-primary">{text}</Text>
    </View>
  );
}
