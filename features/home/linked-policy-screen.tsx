import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { ListCard, Row } from "@/components/ui";
import { PolicyScreen } from "@/features/insurance";
import { apiQuery } from "@/lib/api/queries";
import { contractEndpoints } from "@/shared/contracts";
import { useText } from "./text";

/** Links to the uploaded contract of `policyId` and to its published report, where they exist. */
function ContractLinks({ policyId }: { policyId: string }): ReactNode {
  const t = useText();
  const contracts = useQuery(apiQuery(contractEndpoints.list)).data?.items;
  const contract = contracts?.find((candidate) => candidate.policyId === policyId);
  if (!contract) return null;
  return (
    <ListCard>
      {contract.inspectorStatus === "ready" && (
        <Row
          icon="fact-check"
          tone="success"
          title={t("contractLinks.report")}
          detail={t("contractLinks.reportDetail")}
          onPress={() => router.push(`/contracts/${contract.id}/report`)}
        />
      )}
      <Row
        icon="description"
        title={t("contractLinks.storedContract")}
        onPress={() => router.push(`/contracts/${contract.id}`)}
      />
    </ListCard>
  );
}

export function LinkedPolicyScreen(): ReactNode {
  return <PolicyScreen ContractLinks={ContractLinks} />;
}
