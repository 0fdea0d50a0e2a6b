import { router } from "expo-router";
import type { ReactNode } from "react";
import { Badge, Button, Figure, Hero, ListCard, ProgressBar, Row, Screen, Text } from "@/components/ui";
import { useFormat, useLanguage } from "@/hooks/use-language";
import { getCaseTitle } from "@/shared/mortgage";
import { listRequiredDocuments } from "@/shared/mortgage/documents";
import { type Application, getCurrentStep, type Step, STEPS } from "@/shared/mortgage/mortgage-case";
import { isStepAvailable } from "@/shared/mortgage/steps";
import { DeleteCaseButton, PlanRow } from "./case-parts";
import { getStepHref } from "./navigation";
import { MortgageAdviserActions, StepMarker } from "./step-parts";
import { useText } from "./text";

function StepRow({ application, step }: { application: Application; step: Step }): ReactNode {
  const t = useText();
  const format = useFormat();
  const { id, amount, termYears, income, offer, documents } = application;
  const requiredIds = listRequiredDocuments(application);
  const readyCount = requiredIds.filter((documentId) => documents.includes(documentId)).length;
  const results: Partial<Record<Step, string | null>> = {
    loan: `${format.money(amount)} · ${t("years", { count: termYears })}`,
    income: income && t("flow.income", { amount: income.monthlyIncome + income.coApplicantIncome }),
    offer: offer ? `${offer.provider} · ${format.rate(offer.ratePct)}` : t("flow.adviserChooses"),
    documents: t("flow.documentsReady", { ready: readyCount, total: requiredIds.length }),
  };
  const isDone = application.doneSteps.includes(step);
  const openState = getCurrentStep(application) === step ? "current" : "upcoming";
  return (
    <Row
      leading={<StepMarker index={STEPS.indexOf(step)} state={isDone ? "done" : openState} />}
      title={t(`steps.${step}.title`)}
      detail={isDone ? results[step] : t(`steps.${step}.detail`)}
      onPress={isStepAvailable(application, step) ? () => router.push(getStepHref(id, step)) : undefined}
    >
      <Text variant="caption" strong color={isDone ? "success" : "muted"}>
        {t(isDone ? "flow.done" : "flow.notDone")}
      </Text>
    </Row>
  );
}

export function DraftOverview({ application }: { application: Application }): ReactNode {
  const t = useText();
  const format = useFormat();
  const title = getCaseTitle(application)[useLanguage()];
  const { id, amount, offer, doneSteps } = application;
  const currentStep = getCurrentStep(application);
  const progress = t("list.progress", { count: doneSteps.length });
  return (
    <Screen
      title={title}
      actions={<DeleteCaseButton caseId={id} />}
      footer={
        <Button
          label={t("flow.next", { step: t(`steps.${currentStep}.title`) })}
          onPress={() => router.push(getStepHref(id, currentStep))}
        />
      }
    >
      <Hero>
        <Text variant="detail" color="on-hero">
          {t("fields.amount")}
        </Text>
        <Figure color="on-hero" value={format.money(amount)} />
        {offer && (
          <Badge
            tone="on-hero"
            label={`${format.money(offer.instalmentCzk)} ${t("perMonth")}`}
            className="mb-1"
          />
        )}
        <ProgressBar tone="on-hero" label={progress} percent={(100 * doneSteps.length) / STEPS.length} />
        <Text variant="detail" color="on-hero">
          {progress}
        </Text>
      </Hero>
      <ListCard>
        {STEPS.map((step) => (
          <StepRow key={step} application={application} step={step} />
        ))}
      </ListCard>
      <ListCard>
        <PlanRow caseId={id} />
      </ListCard>
      <MortgageAdviserActions title={title} amount={amount} />
    </Screen>
  );
}
