import { router } from "expo-router";
import type { ComponentType, ReactNode } from "react";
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
import { OrderProgress } from "./order-progress";
import { CancelButton, DeleteButton, WithdrawalCard } from "./policy-actions";
import { PolicyHero } from "./policy-hero";
import { PolicyLoader } from "./policy-loader";
import { PolicySummary } from "./policy-row";
import { PaymentDetails, PolicyFacts, PolicyShortcuts, TerminationNotice } from "./policy-sections";
import { useText } from "./text";

/** Lists the newest document first. */
function PolicyDocuments({ policy: { id, documents, offerId } }: { policy: Policy }): ReactNode {
  const t = useText();
  return (
    <Section title={t("documents.title")}>
      <ListCard>
        {[...documents].reverse().map((kind) => (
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

interface PolicyScreenProps {
  /** A prop, because insurance must not import the contracts subject. */
  ContractLinks: ComponentType<{ policyId: string }>;
}

function PolicyDetails({ policy, ContractLinks }: PolicyScreenProps & { policy: Policy }): ReactNode {
  const t = useText();
  const common = useCommonText();
  const today = useToday();
  const title = CATEGORY_NAMES[policy.category][useLanguage()];
  const isUploaded = policy.source === "uploaded";
  const isPending = policy.status === "pending";
  const isOpen = isPolicyOpen(policy);
  const isWithdrawable = canWithdraw(policy, today);
  const contactButton = (isUploaded || policy.concludedOn !== null) && (
    <ContactInsurerButton
      provider={policy.provider}
      providerEmail={policy.providerEmail}
      contractNumber={policy.contractNumber}
    />
  );
  const offersButton = (
    <Button label={t("policy.findAnother")} onPress={() => router.push(`/insurance/${policy.category}`)} />
  );
  const documents = !isUploaded && <PolicyDocuments policy={policy} />;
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
      footer={isOpen ? contactButton : offersButton}
    >
      {isOpen ? <PolicyHero policy={policy} /> : <PolicySummary policy={policy} />}
      {isPending && <OrderProgress policy={policy} />}
      <TerminationNotice policy={policy} />
      <PolicyShortcuts policy={policy} />
      <ContractLinks policyId={policy.id} />
      {!isOpen && documents}
      <PaymentDetails policy={policy} />
      {(isPending || isWithdrawable) && <ConfirmEmailNotice />}
      {isWithdrawable && <WithdrawalCard policy={policy} />}
      <CoverList terms={policy} />
      <PolicyFacts policy={policy} />
      {isOpen ? documents : contactButton}
      {isPending && <AdviserActions topic="insurance" context={`${title}: ${formatPlanName(policy)}`} />}
      {isOpen && (
        <Section title={t("cancel.heading")}>
          <CancelButton policy={policy} />
        </Section>
      )}
      {isUploaded && <DeleteButton policy={policy} />}
    </Screen>
  );
}

export function PolicyScreen(props: PolicyScreenProps): ReactNode {
  return <PolicyLoader>{(policy) => <PolicyDetails {...props} policy={policy} />}</PolicyLoader>;
}
