import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import {
  Button,
  Figure,
  Illustration,
  ListCard,
  Monogram,
  Notice,
  Row,
  Screen,
  Section,
  Text,
  TextButton,
} from "@/components/ui";
import { ContactInsurerButton, policiesQuery } from "@/features/insurance";
import { useAction } from "@/hooks/use-action";
import { useCommonText } from "@/hooks/use-language";
import { request } from "@/lib/api/request";
import { ask } from "@/lib/dialog";
import { goBack } from "@/lib/go-back";
import { toast } from "@/lib/toast";
import { type Contract, contractEndpoints } from "@/shared/contracts";
import { isBeingRead } from "@/shared/contracts/contract";
import { isSameAgreement } from "@/shared/contracts/overview";
import type { Policy } from "@/shared/insurance";
import { ContractLoader } from "./contract-loader";
import { needsConfirmation, useContractPrice, useContractTitle } from "./contract-row";
import { Documents } from "./documents";
import { FieldList } from "./field-list";
import { ComparisonPrompt, InspectorStatusCard } from "./inspector-status";
import { NoticeDeadlineCard } from "./notice-card";
import { usePageSheet } from "./page-viewer";
import { useContracts } from "./queries";
import { useText } from "./text";

interface LinkedContractProps {
  contract: Contract;
  policy: Policy | undefined;
}

function RelatedLinks({ contract, policy }: LinkedContractProps): ReactNode {
  const t = useText();
  const siblings =
    useContracts().data?.items.filter(
      (other) => other.id !== contract.id && isSameAgreement(contract, other),
    ) ?? [];
  const rows = [
    policy && (
      <Row
        key="policy"
        icon="verified-user"
        title={t("detail.policy")}
        detail={t("detail.policyDetail")}
        onPress={() => router.push(`/policies/${policy.id}`)}
      />
    ),
    contract.mortgageCaseId && (
      <Row
        key="mortgage"
        icon="account-balance"
        title={t("detail.mortgage")}
        onPress={() => router.push(`/mortgage/${contract.mortgageCaseId}`)}
      />
    ),
    ...siblings.map(({ id, fileNames }) => (
      <Row
        key={id}
        icon="file-copy"
        title={t("detail.otherDocument")}
        detail={fileNames[0]}
        onPress={() => router.replace(`/contracts/${id}`)}
      />
    )),
  ].filter(Boolean);
  return rows.length > 0 && <ListCard>{rows}</ListCard>;
}

function DeleteButton({ contract, policy }: LinkedContractProps): ReactNode {
  const t = useText();
  const common = useCommonText();
  const deletion = useAction(async () => {
    const message = t(policy?.source === "uploaded" ? "detail.deletePolicyMessage" : "detail.deleteMessage");
    if (!(await ask({ title: t("detail.deleteTitle"), message, confirm: common("delete"), danger: true })))
      return;
    await request(contractEndpoints.remove, { params: { id: contract.id } });
    toast(t("detail.deleted"));
    goBack();
  });
  return (
    <Button
      needsNetwork
      variant="danger"
      icon="delete-outline"
      label={t("detail.delete")}
      busy={deletion.busy}
      onPress={deletion.run}
    />
  );
}

function getMainAction(contract: Contract): "checkDetails" | "enterDetails" | "seeReport" | undefined {
  if (contract.inspectorStatus === "ready") return "seeReport";
  if (needsConfirmation(contract)) return "checkDetails";
  return contract.isConfirmed || isBeingRead(contract) ? undefined : "enterDetails";
}

function ContractDetail({ contract }: { contract: Contract }): ReactNode {
  const t = useText();
  const common = useCommonText();
  const { id, provider, isConfirmed } = contract;
  const price = useContractPrice(contract);
  const policy = useQuery(policiesQuery).data?.items.find((item) => item.id === contract.policyId);
  const isInForce = isConfirmed && policy?.status !== "cancelled";
  const [openPage, pageSheet] = usePageSheet(contract);
  const mainAction = getMainAction(contract);
  const openForm = (): void => router.push(`/contracts/${id}/edit`);
  const openReport = (): void => router.push(`/contracts/${id}/report`);

  return (
    <Screen
      title={useContractTitle(contract)}
      footer={
        mainAction && (
          <Button
            label={t(`detail.${mainAction}`)}
            onPress={mainAction === "seeReport" ? openReport : openForm}
          />
        )
      }
    >
      {provider ? (
        <View className="gap-2">
          <View className="flex-row items-center gap-3">
            <Monogram name={provider} />
            <Text variant="section" className="flex-1">
              {provider}
            </Text>
          </View>
          {price && <Figure {...price} />}
        </View>
      ) : (
        <Illustration icon="document-scanner" tone={contract.failureCause ? "error" : "primary"} />
      )}
      {needsConfirmation(contract) && (
        <Notice
          tone="warning"
          icon="fact-check"
          title={t("detail.confirmTitle")}
          text={t("detail.confirmText")}
          onPress={openForm}
        />
      )}
      <InspectorStatusCard contract={contract} />
      {isInForce && <ComparisonPrompt contract={contract} />}
      <RelatedLinks contract={contract} policy={policy} />
      <Documents contract={contract} onOpenPage={openPage} />
      {(isConfirmed || needsConfirmation(contract)) && (
        <Section title={t("detail.details")} aside={<TextButton label={common("edit")} onPress={openForm} />}>
          <FieldList contract={contract} onOpenPage={openPage} />
        </Section>
      )}
      {isInForce && <NoticeDeadlineCard contract={contract} />}
      {provider ? (
        <ContactInsurerButton
          provider={provider}
          providerEmail={contract.fields.providerEmail ?? policy?.providerEmail ?? null}
          contractNumber={contract.contractNumber}
          label={contract.type === "insurance" ? undefined : t("detail.contactProvider")}
        />
      ) : null}
      <DeleteButton contract={contract} policy={policy} />
      {pageSheet}
    </Screen>
  );
}

export function ContractScreen(): ReactNode {
  return <ContractLoader>{(contract) => <ContractDetail contract={contract} />}</ContractLoader>;
}
