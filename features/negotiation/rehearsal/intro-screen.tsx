import type { ReactNode } from "react";
import { Bullet, Button, Card, Divider, Intro, Screen } from "@/components/ui";
import { AmountHero } from "@/features/negotiation/amount-hero";
import { useDurationFormat, useText } from "@/features/negotiation/text";
import { useFormat } from "@/hooks/use-language";
import {
  calculateSaving,
  getCurrentOffer,
  playBestReplies,
  type Rehearsal,
} from "@/shared/negotiation/rehearsal";

export function IntroScreen({
  rehearsal,
  onStart,
}: {
  rehearsal: Rehearsal;
  onStart: () => void;
}): ReactNode {
  const t = useText();
  const format = useFormat();
  const formatDuration = useDurationFormat();
  const bestTurns = playBestReplies(rehearsal);
  return (
    <Screen
      kind="close"
      title={t("rehearsal.practice")}
      refreshable={false}
      footer={<Button label={t("rehearsal.start")} onPress={onStart} />}
    >
      <Intro title={rehearsal.title} text={rehearsal.summary} />
      <AmountHero
        textBefore={t("rehearsal.maxSaving")}
        amountCzk={calculateSaving(rehearsal, bestTurns)}
        textAfter={t("rehearsal.result.period", { period: formatDuration(rehearsal.basis.periodMonths) })}
        stats={[
          {
            label: t("rehearsal.result.opening"),
            value: format.rate(getCurrentOffer(rehearsal, []).ratePct),
          },
          { label: t("rehearsal.rivalRate"), value: format.rate(rehearsal.floorRatePct) },
          { label: t("rehearsal.decisions"), value: format.number(bestTurns.length) },
        ]}
      />
      <Card>
        <Bullet icon="forum" tone="primary" text={t("rehearsal.setting")} detail={rehearsal.setting} />
        <Divider />
        <Bullet
          icon="theater-comedy"
          tone="primary"
          text={t(rehearsal.isExample ? "rehearsal.exampleFigures" : "rehearsal.ownFigures")}
          detail={t("rehearsal.disclaimer")}
        />
      </Card>
    </Screen>
  );
}
