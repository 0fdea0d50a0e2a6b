import { router } from "expo-router";
import type { ReactNode } from "react";
import { Button, Hero, ListCard, Notice, Row, Screen, Section, Text } from "@/components/ui";
import { useAction } from "@/hooks/use-action";
import { useFormat, useLanguage } from "@/hooks/use-language";
import { request } from "@/lib/api/request";
import { ask } from "@/lib/dialog";
import { getCaseTitle, type MortgageCase, mortgageEndpoints } from "@/shared/mortgage";
import { canDeleteCase } from "@/shared/mortgage/transitions";
import { ApplicationSummary } from "./application-summary";
import { CashbackRow, DeleteCaseButton, PlanRow } from "./case-parts";
import { MortgageAdviserActions, StepMarker } from "./step-parts";
import { useText } from "./text";

function Timeline({ mortgageCase }: { mortgageCase: MortgageCase }): ReactNode {
  const t = useText();
  const format = useFormat();
  const milestones = [
    { title: t("progress.sent"), day: mortgageCase.submittedOn },
    { title: t("progress.approval"), day: mortgageCase.approvedOn },
    { title: t("progress.signing"), day: null },
  ];
  const currentIndex = milestones.findIndex(({ day }) => day === null);
  return (
    <ListCard>
      {milestones.map(({ title, day }, index) => {
        const openState = index === currentIndex ? "current" : "upcoming";
        return (
          <Row
            key={title}
            leading={<StepMarker index={index} state={day ? "done" : openState} />}
            title={title}
            detail={day ? format.day(day) : t(`progress.${openState}`)}
          />
        );
      })}
    </ListCard>
  );
}

function WithdrawButton({ caseId }: { caseId: string }): ReactNode {
  const t = useText();
  const label = t("progress.withdraw");
  const withdrawal = useAction(async () => {
    const question = { title: t("progress.withdrawTitle"), message: t("progress.withdrawText") };
    if (await ask({ ...question, confirm: label, danger: true })) {
      await request(mortgageEndpoints.withdraw, { params: { id: caseId } });
    }
  });
  return (
    <Button needsNetwork variant="plain" label={label} busy={withdrawal.busy} onPress={withdrawal.run} />
  );
}

/** A submitted, approved or closed case. */
export function StatusOverview({ mortgageCase }: { mortgageCase: MortgageCase }): ReactNode {
  const t = useText();
  const format = useFormat();
  const title = getCaseTitle(mortgageCase)[useLanguage()];
  const { id, status, amount, closure, cashbackCzk, approvedOn, submittedOn } = mortgageCase;
  const statusDay = closure?.closedOn ?? approvedOn ?? submittedOn;
  const footer = closure ? (
    <Button variant="soft" label={t("list.yours")} onPress={() => router.dismissTo("/mortgage")} />
  ) : (
    <MortgageAdviserActions title={title} amount={amount} />
  );
  return (
    <Screen
      title={title}
      footer={footer}
      actions={canDeleteCase(mortgageCase) && <DeleteCaseButton caseId={id} />}
    >
      <Hero>
        {statusDay ? (
          <Text variant="detail" color="on-hero">
            {format.day(statusDay)}
          </Text>
        ) : null}
        <Text variant="title" color="on-hero">
          {t(`status.${status}`)}
        </Text>
        <Text color="on-hero">
          {t(`progress.${closure?.cause ?? (approvedOn ? "approved" : "submitted")}`)}
        </Text>
      </Hero>
      {closure?.reason ? (
        <Notice tone="warning" icon="info-outline" title={t("progress.reason")} text={closure.reason} />
      ) : null}
      {!closure && (
        <>
          <Timeline mortgageCase={mortgageCase} />
          <ListCard>
            {cashbackCzk > 0 && (
              <CashbackRow amountCzk={cashbackCzk} detail={t("progress.cashbackPending")} />
            )}
            <PlanRow caseId={id} />
          </ListCard>
        </>
      )}
      {mortgageCase.kind !== "existing" && (
        <Section title={t("progress.summary")}>
          <ApplicationSummary application={mortgageCase} />
        </Section>
      )}
      {!closure && <WithdrawButton caseId={id} />}
    </Screen>
  );
}
