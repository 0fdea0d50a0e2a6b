import { useQuery } from "@tanstack/react-query";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { MissingScreen } from "@/components/shell/fallback-screens";
import {
  Badge,
  Bullet,
  Button,
  Card,
  Divider,
  IconButton,
  LoadedScreen,
  Notice,
  Screen,
  Section,
  Text,
} from "@/components/ui";
import { AuthorshipNote } from "@/features/negotiation/authorship-note";
import { useMarks } from "@/features/negotiation/marks";
import { getTipsQuery } from "@/features/negotiation/queries";
import { BankerBubble, PhraseCard } from "@/features/negotiation/speech";
import { useText } from "@/features/negotiation/text";
import type { Tip } from "@/shared/negotiation/tips";

const EVIDENCE_STYLES = {
  law: { icon: "gavel", tone: "success" },
  priceLists: { icon: "fact-check", tone: "primary" },
  calculation: { icon: "calculate", tone: "primary" },
  experience: { icon: "help-outline", tone: "warning" },
} as const;

function TipBody({ tip }: { tip: Tip }): ReactNode {
  const t = useText();
  return (
    <>
      <View className="gap-2.5">
        <Text variant="title">{tip.title}</Text>
        {tip.worthCzk !== null && (
          <Badge
            tone="success"
            icon="savings"
            label={t(`tips.worth.${tip.worthKind}`, { amount: tip.worthCzk })}
          />
        )}
        <Text variant="reading">{tip.action}</Text>
      </View>
      {tip.inYourCase !== null && (
        <Notice tone="muted" icon="person-outline" title={t("tips.inYourCase")} text={tip.inYourCase} />
      )}
      {tip.isApplicable === false && <Notice tone="muted" text={t("tips.notApplicable")} />}
      <Section title={t("tips.why")}>
        <Text color="muted" className="-mt-1.5 leading-[24px]">
          {tip.why}
        </Text>
      </Section>
      <Section title={t("tips.conversation")}>
        <PhraseCard label={t("tips.say")} phrase={tip.say} />
        <BankerBubble label={t("tips.objection")} text={tip.objection} />
        <PhraseCard label={t("tips.reply")} phrase={tip.reply} />
      </Section>
      <Card>
        <Bullet icon="schedule" tone="primary" text={t("tips.when")} detail={tip.when} />
        <Divider />
        <Bullet
          {...EVIDENCE_STYLES[tip.evidence]}
          text={t(`tips.evidence.${tip.evidence}`)}
          detail={tip.basis}
        />
      </Card>
      <AuthorshipNote />
    </>
  );
}

function TipDetail({ tip, nextTip }: { tip: Tip; nextTip?: Tip }): ReactNode {
  const t = useText();
  const savedMarks = useMarks("saved");
  const doneMarks = useMarks("done");
  const isSaved = savedMarks.markedIds.has(tip.id);
  const isDone = doneMarks.markedIds.has(tip.id);
  return (
    <Screen
      title={t(`tips.groups.${tip.group}`)}
      actions={
        <IconButton
          icon={isSaved ? "bookmark" : "bookmark-border"}
          color={isSaved ? "primary" : "foreground"}
          label={t(isSaved ? "tips.unsave" : "tips.save")}
          onPress={() => savedMarks.toggleMark(tip.id)}
        />
      }
      footer={
        <View className="flex-row gap-3">
          <Button
            variant={isDone ? "soft" : "primary"}
            icon={isDone ? "check-circle" : "radio-button-unchecked"}
            label={t(isDone ? "tips.tickedOff" : "tips.tickOff")}
            onPress={() => doneMarks.toggleMark(tip.id)}
            className="shrink grow"
          />
          {nextTip && (
            <Button
              variant="soft"
              label={t("tips.next")}
              onPress={() => router.setParams({ id: nextTip.id })}
              className="shrink grow"
            />
          )}
        </View>
      }
    >
      <TipBody tip={tip} />
    </Screen>
  );
}

export function TipScreen(): ReactNode {
  const t = useText();
  const { id, caseId } = useLocalSearchParams<{ id: string; caseId?: string }>();
  const query = useQuery(getTipsQuery(caseId));
  return (
    <LoadedScreen title={t("tabs.tips")} query={query}>
      {({ items }) => {
        const index = items.findIndex((item) => item.id === id);
        const tip = items[index];
        // The key resets the scroll position when the next tip opens.
        return tip ? <TipDetail key={id} tip={tip} nextTip={items[index + 1]} /> : <MissingScreen />;
      }}
    </LoadedScreen>
  );
}
