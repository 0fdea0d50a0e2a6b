import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { ListCard, QuickActions, Row, Section, TextButton } from "@/components/ui";
import { openLoanForm } from "@/features/negotiation/navigation";
import { PhraseCard } from "@/features/negotiation/speech";
import { useText } from "@/features/negotiation/text";
import { TipList } from "@/features/negotiation/tips/tip-list";
import type { Plan } from "@/shared/negotiation/plan";
import { DiscountSlider } from "./discount-slider";
import { FactorList } from "./factor-list";
import { LettersSheet } from "./letters-sheet";
import { PlanHero } from "./plan-hero";
import { RateList } from "./rate-list";
import { TimelineSection } from "./timeline";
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

function LoanLinks({ plan }: { plan: Plan }): ReactNode {
  const t = useText();
  const editLoan = plan.isEditable ? () => openLoanForm(plan.caseId) : undefined;
  return (
    <ListCard>
      <Row icon="home" title={t("plan.loan")} detail={plan.summary} onPress={editLoan} />
      {plan.missingInputs.map(({ id, title, text }) => (
        <Row key={id} icon="edit-note" tone="warning" title={title} detail={text} onPress={editLoan} />
      ))}
      <Row
        icon="account-balance"
        title={t("plan.openCase.title")}
        detail={t(plan.situation === "new" ? "plan.openCase.application" : "plan.openCase.refinancing")}
        onPress={() => router.navigate(`/mortgage/${plan.caseId}`)}
      />
    </ListCard>
  );
}

export function PlanTab({ plan, onShowTips }: { plan: Plan; onShowTips: () => void }): ReactNode {
  const t = useText();
  const { caseId, headline, rates, baseRatePct, timeline } = plan;
  // A discount would contradict the advice to leave the rate alone.
  const canAskForDiscount = baseRatePct !== null && headline.id !== "stay";
  return (
    <>
      <PlanHero plan={plan} />
      <PhraseCard label={t("plan.sayFirst")} phrase={plan.opening} />
      <TakeAlongActions plan={plan} />
      {timeline.length > 0 && <TimelineSection events={timeline} />}
      <Section
        title={t("plan.topTips")}
        aside={<TextButton label={t("plan.allTips")} onPress={onShowTips} />}
      >
        <TipList tips={plan.topTips} caseId={caseId} />
      </Section>
      <Section title={t("plan.factors")}>
        <FactorList factors={plan.factors} />
      </Section>
      {rates.length > 0 && (
        <Section title={t("plan.rates")}>
          <RateList rates={rates} basis={plan.basis} />
        </Section>
      )}
      {canAskForDiscount && (
        <Section title={t("slider.title")}>
          <DiscountSlider basis={plan.basis} baseRatePct={baseRatePct} />
        </Section>
      )}
      <Section title={t("plan.basis")}>
        <LoanLinks plan={plan} />
      </Section>
    </>
  );
}
