import { router } from "expo-router";
import type { ReactNode } from "react";
import { Button, IconButton, ListCard, Row, Screen, Section } from "@/components/ui";
import { ConfirmEmailNotice } from "@/features/accounts";
import { AdviserActions } from "@/features/consultations";
import { useToday } from "@/hooks/use-connection";
import { useCommonText, useLanguage } from "@/hooks/use-language";
import { request } from "@/lib/api/request";
import { CATEGORY_NAMES, insuranceEndpoints, isPolicyOpen, type Policy } from "@/shared/insurance";
import { formatPlanName } from "@/shared/insurance/offer";
import { canWithdraw } from "@/shared/insurance/termination";
import { ContactInsurerButton } from "./contact-insurer";
import { CoverList } from "./cover-list";
import { DocumentRow } from "./documents";
import { CancelButton, DeleteButton, WithdrawalCard } from "./policy-actions";
import { PolicyLoader } from "./policy-loader";
import {
  AssistanceNotice,
  CashbackNotice,
  PaymentDetails,
  PolicyFacts,
  PolicyHero,
  PolicyStatusNotice,
} from "./policy-sections";
import { useText } from "./text";

function PolicyDocuments({ policy: { id, documents, offerId } }: { policy: Policy }): ReactNode {
  const t = useText();
  return (
    <Section title={t("documents.title")}>
      <ListCard>
        {documents.map((kind) => (
          <DocumentRow
            key={kind}
            kind={kind}
            fetchFile={() => request(insuranceEndpoints.getDocument, { params: { id, kind } })}
          />
        ))}
        <Row icon="rule" title={t("policy.fullTerms")} onPress={() => router.push(`/offers/${offerId}`)} />
      </ListCard>
    </Section>
  );
}

function FooterActions({ policy }: { policy: Policy }): ReactNode {
  const t = useText();
  const { provider, providerEmail, contractNumber } = policy;
  const hasContract = policy.source === "uploaded" || policy.concludedOn !== null;
  return (
    <>
      {hasContract && (
        <ContactInsurerButton
          provider={provider}
          providerEmail={providerEmail}
          contractNumber={contractNumber}
        />
      )}
      {!isPolicyOpen(policy) && (
        <Button
          label={t("policy.findAnother")}
          onPress={() => router.push(`/insurance/${policy.category}`)}
        />
      )}
    </>
  );
}

function PolicyDetails({ policy }: { policy: Policy }): ReactNode {
  const common = useCommonText();
  const today = useToday();
  const title = CATEGORY_NAMES[policy.category][useLanguage()];
  const isUploaded = policy.source === "uploaded";
  const isPending = policy.status === "pending";
  return (
    <Screen
      title={title}
      actions={
        isUploaded && (
          <IconButton
            icon="edit"
            label={common("edit")}
            onPress={() => router.push(`/policies/${policy.id}/edit`)}
          />
        )
      }
      footer={!isPending && <FooterActions policy={policy} />}
    >
      <PolicyHero policy={policy} />
      <PolicyStatusNotice policy={policy} />
      <AssistanceNotice policy={policy} />
      <CashbackNotice policy={policy} />
      {isPending && <ConfirmEmailNotice />}
      <PaymentDetails policy={policy} />
      {canWithdraw(policy, today) && <WithdrawalCard policy={policy} />}
      <CoverList terms={policy} />
      <PolicyFacts policy={policy} />
      {!isUploaded && <PolicyDocuments policy={policy} />}
      {isPending && <AdviserActions topic="insurance" context={`${title}: ${formatPlanName(policy)}`} />}
      {isPolicyOpen(policy) && <CancelButton policy={policy} />}
      {isUploaded && <DeleteButton policy={policy} />}
    </Screen>
  );
}

export function PolicyScreen(): ReactNode {
  return <PolicyLoader>{(policy) => <PolicyDetails policy={policy} />}</PolicyLoader>;
}
