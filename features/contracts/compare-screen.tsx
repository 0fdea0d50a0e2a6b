import { useQuery } from "@tanstack/react-query";
import { Redirect } from "expo-router";
import type { ReactNode } from "react";
import { NotLoaded, Screen } from "@/components/ui";
import { healthQuery } from "@/features/health";
import { policiesQuery, QuoteWizard } from "@/features/insurance";
import { useToday } from "@/hooks/use-connection";
import { request } from "@/lib/api/request";
import { goBack } from "@/lib/go-back";
import { toast } from "@/lib/toast";
import { type Contract, contractEndpoints } from "@/shared/contracts";
import { getSameCoverAnswers } from "@/shared/contracts/comparison";
import { parseDetails } from "@/shared/contracts/contract";
import { findInsuredAsset, getDefinition, prefillAnswers } from "@/shared/insurance";
import { ContractLoader } from "./contract-loader";
import { cacheContract } from "./queries";
import { useText } from "./text";

/** Asks the rating questions that the contract does not answer. */
function RatingWizard({ contract }: { contract: Contract }): ReactNode {
  const t = useText();
  const today = useToday();
  const health = useQuery(healthQuery);
  const policies = useQuery(policiesQuery);
  const { id, category } = contract;
  if (!category) return <Redirect href={`/contracts/${id}`} />;
  if (!health.data || !policies.data) {
    return (
      <Screen title={t("comparison.title")}>
        <NotLoaded query={health.data ? policies : health} />
      </Screen>
    );
  }

  const { profile, assets } = health.data;
  const assetId = policies.data.items.find((policy) => policy.id === contract.policyId)?.assetId ?? null;
  const asset = findInsuredAsset({ assets, covers: policies.data.items }, category, assetId);
  const contractAnswers = getSameCoverAnswers(parseDetails(contract), today);
  const knownAnswers = { ...prefillAnswers(category, { profile, asset }), ...contractAnswers };
  const questionNames = getDefinition(category)
    .steps.map(({ questions }) => Object.keys(questions))
    .filter((stepNames) => stepNames.some((name) => !(name in knownAnswers)))
    .flat();
  return (
    <QuoteWizard
      category={category}
      title={t("comparison.title")}
      submitLabel={t("comparison.submit")}
      initialAnswers={knownAnswers}
      onlyQuestions={questionNames.filter((name) => !(name in contractAnswers))}
      onSubmit={async ({ answers }) => {
        cacheContract(
          await request(contractEndpoints.saveRatingAnswers, { params: { id }, body: { answers } }),
        );
        toast(t("comparison.saved"));
        goBack();
      }}
    />
  );
}

export function CompareContractScreen(): ReactNode {
  return <ContractLoader>{(contract) => <RatingWizard contract={contract} />}</ContractLoader>;
}
