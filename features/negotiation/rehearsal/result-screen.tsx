import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Bars } from "@/components/charts/bars";
import { Button, Card, Loaded, Screen, Section, Text } from "@/components/ui";
import { AmountHero } from "@/features/negotiation/amount-hero";
import { getTipsQuery } from "@/features/negotiation/queries";
import { useDurationFormat, useText } from "@/features/negotiation/text";
import { TipList } from "@/features/negotiation/tips/tip-list";
import { useCommonText, useFormat } from "@/hooks/use-language";
import { usePalette } from "@/hooks/use-palette";
import { goBack } from "@/lib/go-back";
import {
  getCurrentOffer,
  getRehearsalResult,
  type Rehearsal,
  type Turn,
} from "@/shared/negotiation/rehearsal";

interface ResultScreenProps {
  rehearsal: Rehearsal;
  turns: Turn[];
  caseId?: string;
  onRestart: () => void;
}

export function ResultScreen({ rehearsal, turns, caseId, onRestart }: ResultScreenProps): ReactNode {
  const t = useText();
  const common = useCommonText();
  const format = useFormat();
  const formatDuration = useDurationFormat();
  const palette = usePalette();
  const tipsQuery = useQuery(getTipsQuery(caseId));
  const { savingCzk, maxSavingCzk, bestReplyCount, tipIds } = getRehearsalResult(rehearsal, turns);
  return (
    <Screen
      kind="close"
      title={rehearsal.title}
      refreshable={false}
      footer={
        <View className="flex-row gap-3">
          <Button
            variant="soft"
            icon="replay"
            label={t("rehearsal.result.again")}
            onPress={onRestart}
            className="shrink grow"
          />
          <Button label={common("done")} onPress={goBack} className="shrink grow" />
        </View>
      }
    >
      <AmountHero
        textBefore={t(savingCzk < 0 ? "rehearsal.result.lost" : "rehearsal.result.won")}
        amountCzk={Math.abs(savingCzk)}
        textAfter={t("rehearsal.result.period", { period: formatDuration(rehearsal.basis.periodMonths) })}
        stats={[
          {
            label: t("rehearsal.result.opening"),
            value: format.rate(getCurrentOffer(rehearsal, []).ratePct),
          },
          {
            label: t("rehearsal.result.final"),
            value: format.rate(getCurrentOffer(rehearsal, turns).ratePct),
          },
          {
            label: t("rehearsal.result.bestReplies"),
            value: t("tips.progress", { done: bestReplyCount, total: turns.length }),
          },
        ]}
      />
      <Card>
        <Bars
          bars={[
            { label: t("rehearsal.result.yours"), size: savingCzk, value: format.money(savingCzk) },
            {
              label: t("rehearsal.result.possible"),
              size: maxSavingCzk,
              value: format.money(maxSavingCzk),
              color: palette.success,
            },
          ]}
        />
        <Text variant="caption" color="muted">
          {t("rehearsal.disclaimer")}
        </Text>
      </Card>
      <Section title={t("rehearsal.result.reread")}>
        <Loaded query={tipsQuery}>
          {({ items }) => <TipList tips={items.filter((tip) => tipIds.includes(tip.id))} caseId={caseId} />}
        </Loaded>
      </Section>
    </Screen>
  );
}
