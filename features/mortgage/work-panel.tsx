import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { Bullet, Card, Fact, ListCard, Loaded, Notice, Section } from "@/components/ui";
import type { WorkKinds, WorkPanelProps } from "@/features/queue";
import { useFormat } from "@/hooks/use-language";
import { apiQuery } from "@/lib/api/queries";
import type { FinancialProfile } from "@/shared/health";
import { assessAffordability } from "@/shared/mortgage";
import { listRequiredDocuments } from "@/shared/mortgage/documents";
import { MORTGAGE_WORK_KIND, mortgageEndpoints } from "@/shared/mortgage/endpoints";
import { type Application, getApplicationRequest } from "@/shared/mortgage/mortgage-case";
import { isAwaitingDecision } from "@/shared/mortgage/transitions";
import { AffordabilityBadge, AffordabilityFacts } from "./affordability-parts";
import { ApplicationSummary } from "./application-summary";
import { StatusBadge } from "./case-parts";
import { DecisionActions } from "./decision-actions";
import { useText } from "./text";

function IncomeSection({
  application,
  profile,
}: {
  application: Application;
  profile: FinancialProfile | null;
}): ReactNode {
  const t = useText();
  const format = useFormat();
  const { income, offer } = application;
  if (!income) return null;
  const loan = offer && { ...getApplicationRequest(application), ratePct: offer.ratePct };
  const affordability = loan && profile && assessAffordability(loan, income, profile);
  return (
    <Section title={t("steps.income.title")}>
      {affordability && <AffordabilityBadge verdict={affordability.verdict} />}
      <ListCard>
        <Fact
          label={`${t("staff.income")} · ${t(`income.${income.employment}`)}`}
          value={format.money(income.monthlyIncome)}
        />
        <Fact label={t("income.coApplicantIncome")} value={format.money(income.coApplicantIncome)} />
        <Fact label={t("income.otherInstalments")} value={format.money(income.otherInstalments)} />
        {affordability?.incomeSharePct ? (
          <Fact label={t("income.share")} value={format.percent(affordability.incomeSharePct)} />
        ) : null}
      </ListCard>
      {affordability && <AffordabilityFacts affordability={affordability} ratePct={loan.ratePct} />}
    </Section>
  );
}

function CurrentLoanSection({ application }: { application: Application }): ReactNode {
  const t = useText();
  const format = useFormat();
  const { provider, ratePct, fixationEnd } = application;
  const unknown = t("running.unknown");
  return (
    <Section title={t("staff.currentLoan")}>
      <ListCard>
        <Fact label={t("fields.bank")} value={provider ?? unknown} />
        <Fact label={t("fields.rate")} value={ratePct ? format.rate(ratePct) : unknown} />
        <Fact label={t("fields.fixationEnd")} value={fixationEnd ? format.day(fixationEnd) : unknown} />
      </ListCard>
    </Section>
  );
}

function DocumentsSection({ application }: { application: Application }): ReactNode {
  const t = useText();
  return (
    <Section title={t("staff.documents")}>
      <Card>
        {listRequiredDocuments(application).map((documentId) => {
          const title = t(`documents.${documentId}.title`);
          return application.documents.includes(documentId) ? (
            <Bullet key={documentId} text={title} />
          ) : (
            <Bullet
              key={documentId}
              icon="radio-button-unchecked"
              tone="muted"
              text={t("staff.missing", { title })}
            />
          );
        })}
      </Card>
    </Section>
  );
}

function MortgagePanel({ item, held }: WorkPanelProps): ReactNode {
  const t = useText();
  const query = useQuery(apiQuery(mortgageEndpoints.review, { params: { id: item.id } }));
  return (
    <Loaded query={query}>
      {({ application, profile }) => {
        const { kind, status, note, closure, loanAmount, signedOn, cashbackCzk } = application;
        return (
          <>
            <Section title={t("staff.application")} aside={<StatusBadge status={status} />}>
              {status === "signed" && (
                <Notice
                  tone="success"
                  title={t("running.cashback", { amount: loanAmount, day: signedOn })}
                  text={t("submission.cashback", { amount: cashbackCzk })}
                />
              )}
              {closure?.cause === "withdrawn" && <Notice tone="muted" text={t("staff.withdrawn")} />}
              {closure?.reason ? (
                <Notice tone="muted" title={t("progress.reason")} text={closure.reason} />
              ) : null}
              {note ? <Notice icon="chat-bubble-outline" title={t("staff.clientNote")} text={note} /> : null}
              <ApplicationSummary application={application} />
            </Section>
            {held && isAwaitingDecision(application) && (
              <DecisionActions workItemId={item.id} application={application} />
            )}
            {kind === "refinancing" && isAwaitingDecision(application) && (
              <CurrentLoanSection application={application} />
            )}
            <IncomeSection application={application} profile={profile} />
            <DocumentsSection application={application} />
          </>
        );
      }}
    </Loaded>
  );
}

export const mortgageWork: WorkKinds = {
  [MORTGAGE_WORK_KIND]: {
    icon: "account-balance",
    label: { cs: "Hypotéky", en: "Mortgages" },
    Panel: MortgagePanel,
  },
};
