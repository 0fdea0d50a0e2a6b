import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { Button, Notice, QuickActions, Section, Text, TextButton } from "@/components/ui";
import { openLoanForm } from "@/features/negotiation/navigation";
import { PhraseCard } from "@/features/negotiation/speech";
import { useText } from "@/features/negotiation/text";
import { TipList } from "@/features/negotiation/tips/tip-list";
import type { Plan } from "@/shared/negotiation/plan";
import { DiscountSlider } from "./discount-slider";
import { FactorList } from "./factor-list";
import { LettersSheet } from "./letters-sheet";
import { RateList } from "./rate-list";
import { Timeline } from "./timeline";
import { useBriefButton } from "./use-brief-button";

function TakeAlongActions({ plan }: { plan: Plan }): ReactNode {
  const t = useText();
  const briefButton = useBriefButton(plan.caseId);
  const [isLettersSheetOpen, setLettersSheetOpen] = useState(false);
  return (
    <>
      <QuickActions
        actions={[
          {
            label: t("takeAlong.meeting"),
            icon: "checklist",
            onPress: () => router.push(`/negotiation/meeting/${plan.caseId}`),
          },
          { label: t("takeAlong.pdf"), icon: "picture-as-pdf", ...briefButton },
          { label: t("takeAlong.letters"), icon: "mail-outline", onPress: () => setLettersSheetOpen(true) },
        ]}
      />
      {isLettersSheetOpen && (
        <LettersSheet letters={plan.letters} onClose={() => setLettersSheetOpen(false)} />
      )}
    </>
  );
}

export function PlanTab({ plan, onShowTips }: { plan: Plan; onShowTips: () => void }): ReactNode {
  const t = useText();
  const { caseId, rates, baseRatePct, timeline } = plan;
  return (
    <>
      <PhraseCard label={t("plan.sayFirst")} phrase={plan.opening} />
      <TakeAlongActions plan={plan} />
      <Section title={t("plan.factors")}>
        <FactorList factors={plan.factors} />
      </Section>
      <Section
        title={t("plan.topTips")}
        aside={<TextButton label={t("plan.allTips")} onPress={onShowTips} />}
      >
        <TipList tips={plan.topTips} caseId={caseId} />
      </Section>
      {rates.length > 0 && (
        <Section title={t("plan.rates")}>
          <RateList rates={rates} />
        </Section>
      )}
      {baseRatePct !== null && (
        <Section title={t("slider.title")}>
          <DiscountSlider basis={plan.basis} baseRatePct={baseRatePct} />
        </Section>
      )}
      {timeline.length > 0 && (
        <Section title={t("plan.timeline")}>
          <Timeline events={timeline} />
        </Section>
      )}
      {plan.missingInputs.map(({ id, title, text }) => (
        <Notice key={id} icon="edit-note" title={title} text={text} onPress={() => openLoanForm(caseId)} />
      ))}
      <Text variant="detail" color="muted" className="text-center">
        {plan.summary}
      </Text>
      {plan.isEditable && (
        <Button
          variant="plain"
          label={t("plan.editLoan")}
          onPress={() => openLoanForm(caseId)}
          className="-mt-3"
        />
      )}
    </>
  );
}
