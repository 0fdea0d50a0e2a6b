import type { ReactNode } from "react";
import { View } from "react-native";
import { Badge, Card, Hero, Icon, Notice, Section, Stats, Text } from "@/components/ui";
import { BankerBubble, UserBubble } from "@/features/negotiation/speech";
import { useText } from "@/features/negotiation/text";
import { useFormat } from "@/hooks/use-language";
import {
  calculateSaving,
  findBestReply,
  getCurrentOffer,
  type Rehearsal,
  type Reply,
  type Step,
  type Turn,
} from "@/shared/negotiation/rehearsal";

const QUALITY_TONES = { best: "success", fair: "warning", poor: "error" } as const;

export function CurrentOffer({ rehearsal, turns }: { rehearsal: Rehearsal; turns: Turn[] }): ReactNode {
  const t = useText();
  const format = useFormat();
  const { ratePct, feeCzk, insuranceMonthlyCzk } = getCurrentOffer(rehearsal, turns);
  const savingCzk = calculateSaving(rehearsal, turns);
  return (
    <Hero className="px-4 py-3.5">
      <View className="min-h-6 flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="eyebrow" color="on-hero">
          {t("rehearsal.offer")}
        </Text>
        {savingCzk !== 0 && (
          <Badge
            tone="on-hero"
            label={t(savingCzk > 0 ? "rehearsal.saved" : "rehearsal.lost", { amount: Math.abs(savingCzk) })}
          />
        )}
      </View>
      <Stats
        onHero
        items={[
          { label: t("rehearsal.rate"), value: format.rate(ratePct) },
          { label: t("rehearsal.fee"), value: format.money(feeCzk) },
          { label: t("rehearsal.insurance"), value: format.money(insuranceMonthlyCzk) },
        ]}
      />
    </Hero>
  );
}

export function ReplyOptions({
  step,
  onSelect,
}: {
  step: Step;
  onSelect: (reply: Reply) => void;
}): ReactNode {
  const t = useText();
  return (
    <Section title={t("rehearsal.question")}>
      {step.replies.map((reply) => (
        <Card
          key={reply.text}
          onPress={() => onSelect(reply)}
          className="flex-row items-center border-primary bg-background py-3.5"
        >
          <Text className="flex-1">{t("phrase.quoted", { text: reply.text })}</Text>
          <Icon name="send" size={18} color="primary" />
        </Card>
      ))}
    </Section>
  );
}

export function ReplyOutcome({ step, reply }: Turn): ReactNode {
  const t = useText();
  const bestReply = findBestReply(step);
  return (
    <View aria-live="polite" className="gap-3.5">
      <UserBubble text={reply.text} />
      <BankerBubble label={t("rehearsal.banker")} text={reply.reaction} />
      <Notice tone={QUALITY_TONES[reply.quality]} title={t(`rehearsal.quality.${reply.quality}`)}>
        <Text variant="detail">{reply.feedback}</Text>
        {bestReply && reply.quality !== "best" && (
          <Text variant="detail" color="muted" className="mt-1.5">
            {t("rehearsal.better", { text: bestReply.text })}
          </Text>
        )}
      </Notice>
    </View>
  );
}
