import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Button, EmptyState, IconButton, ListCard, Loaded, Notice, Screen } from "@/components/ui";
import { useToday } from "@/hooks/use-connection";
import { useCommonText, useLanguage } from "@/hooks/use-language";
import { assessRefinancing, getCaseTitle, getRunningLoan, type MortgageCase } from "@/shared/mortgage";
import { findOpenRefinancing } from "@/shared/mortgage/new-cases";
import { isInPromptPeriod } from "@/shared/mortgage/refinancing";
import { canDeleteCase } from "@/shared/mortgage/transitions";
import { CashbackRow, DeleteCaseButton, PlanRow } from "./case-parts";
import { FixationHero } from "./fixation-hero";
import { openPlan } from "./navigation";
import { mortgageCardsQuery, mortgageCasesQuery } from "./queries";
import { RefinancingCard } from "./refinancing-card";
import { MortgageAdviserActions } from "./step-parts";
import { useText } from "./text";

function openEditForm(caseId: string): void {
  router.push(`/mortgage/${caseId}/edit`);
}

function RefinancingAdvice({
  mortgageCase,
  ratePct,
}: {
  mortgageCase: MortgageCase;
  ratePct: number;
}): ReactNode {
  const t = useText();
  const today = useToday();
  const cardsQuery = useQuery(mortgageCardsQuery);
  return (
    <Loaded query={cardsQuery}>
      {({ items: cards }) => {
        const assessment = assessRefinancing(mortgageCase, cards, today);
        if (!assessment) return <Notice tone="muted" text={t("running.noOffers")} />;
        return <RefinancingCard assessment={assessment} currentRatePct={ratePct} />;
      }}
    </Loaded>
  );
}

function RefinanceButton({ caseId, isEndNear }: { caseId: string; isEndNear: boolean }): ReactNode {
  const t = useText();
  const refinancing = findOpenRefinancing(useQuery(mortgageCasesQuery).data?.items ?? [], caseId);
  if (refinancing) {
    return (
      <Button
        label={t("running.continueRefinancing")}
        onPress={() => router.push(`/mortgage/${refinancing.id}`)}
      />
    );
  }
  return (
    <Button
      variant={isEndNear ? "primary" : "soft"}
      label={t("running.refinance")}
      onPress={() => router.push(`/mortgage/${caseId}/refinance`)}
    />
  );
}

/** A mortgage that is being repaid, whether added by the user or signed through the app. */
export function RunningOverview({ mortgageCase }: { mortgageCase: MortgageCase }): ReactNode {
  const t = useText();
  const common = useCommonText();
  const today = useToday();
  const title = getCaseTitle(mortgageCase)[useLanguage()];
  const { id, fixationEnd, cashbackCzk, loanAmount, signedOn } = mortgageCase;
  const loan = getRunningLoan(mortgageCase, today);
  const isComplete = loan !== null && fixationEnd !== null;
  const isUpToDate = isComplete && fixationEnd >= today;
  const isEndNear = isUpToDate && isInPromptPeriod(fixationEnd, today);
  return (
    <Screen
      title={title}
      actions={
        <>
          <IconButton icon="edit" label={common("edit")} onPress={() => openEditForm(id)} />
          {canDeleteCase(mortgageCase) && <DeleteCaseButton caseId={id} />}
        </>
      }
      footer={
        isUpToDate ? (
          <RefinanceButton caseId={id} isEndNear={isEndNear} />
        ) : (
          <Button label={t("running.update")} onPress={() => openEditForm(id)} />
        )
      }
    >
      <FixationHero mortgageCase={mortgageCase} />
      {isEndNear && (
        <Notice
          tone="warning"
          icon="alarm"
          title={t("running.prompt")}
          text={t("running.promptText")}
          onPress={() => openPlan(id)}
        />
      )}
      {cashbackCzk > 0 && (
        <ListCard>
          <CashbackRow
            amountCzk={cashbackCzk}
            detail={t("running.cashback", { amount: loanAmount, day: signedOn })}
          />
        </ListCard>
      )}
      {isUpToDate ? (
        <RefinancingAdvice mortgageCase={mortgageCase} ratePct={loan.ratePct} />
      ) : (
        <EmptyState
          icon="edit-note"
          title={t(isComplete ? "running.outdated" : "running.incomplete")}
          text={t(isComplete ? "running.outdatedText" : "running.incompleteText")}
        />
      )}
      {isUpToDate && !isEndNear && (
        <ListCard>
          <PlanRow caseId={id} />
        </ListCard>
      )}
      <MortgageAdviserActions title={title} amount={loan?.amount} />
    </Screen>
  );
}
