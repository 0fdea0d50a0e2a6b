import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { ChoiceField, FormScreen, useForm } from "@/components/forms";
import { Text } from "@/components/ui";
import { healthQuery } from "@/features/health";
import { policiesQuery, useAssetOptions } from "@/features/insurance";
import { useCommonText, useLanguage } from "@/hooks/use-language";
import { request } from "@/lib/api/request";
import { goBack } from "@/lib/go-back";
import { type Contract, contractEndpoints } from "@/shared/contracts";
import { confirmationSchema } from "@/shared/contracts/contract";
import { isPolicyOpen } from "@/shared/insurance";
import { ContractLoader } from "./contract-loader";
import { DetailsFields, type DetailsValues, getInitialValues } from "./details-fields";
import { usePageSheet } from "./page-viewer";
import { cacheContract } from "./queries";
import { useText } from "./text";

/** Asks whether the contract belongs to a policy that is already listed, and otherwise what it insures. */
function PolicyChoice({
  contract,
  values: { category = "", policyId },
}: {
  contract: Contract;
  values: DetailsValues;
}): ReactNode {
  const t = useText();
  const language = useLanguage();
  const policies = useQuery(policiesQuery).data?.items ?? [];
  const assetOptions = useAssetOptions(useQuery(healthQuery).data?.assets ?? [], category);
  const policyOptions = policies
    .filter(
      (policy) => policy.category === category && policy.id !== contract.policyId && isPolicyOpen(policy),
    )
    .map(({ id, provider, summary, contractNumber }) => ({
      value: id,
      label: provider,
      detail: summary?.[language] ?? contractNumber ?? undefined,
    }));
  return (
    <>
      {policyOptions.length > 0 && (
        <ChoiceField
          name="policyId"
          label={t("form.policy")}
          options={[{ value: "", label: t("form.newPolicy") }, ...policyOptions]}
        />
      )}
      {!policyId && !contract.policyId && assetOptions.length > 0 && (
        <ChoiceField name="assetId" label={t("form.asset")} options={assetOptions} />
      )}
    </>
  );
}

function DetailsForm({ contract }: { contract: Contract }): ReactNode {
  const t = useText();
  const common = useCommonText();
  const [openPage, pageSheet] = usePageSheet(contract);
  const initialValues: DetailsValues = { ...getInitialValues(contract), policyId: "", assetId: "" };
  const form = useForm({
    schema: confirmationSchema,
    initialValues,
    async onSubmit(body) {
      cacheContract(await request(contractEndpoints.confirm, { params: { id: contract.id }, body }));
      goBack();
    },
  });
  return (
    <FormScreen
      form={form}
      title={t("form.title")}
      submitLabel={contract.isConfirmed ? common("save") : t("form.confirm")}
    >
      <Text color="muted">{t("form.text")}</Text>
      <DetailsFields contract={contract} values={form.values} onOpenPage={openPage} />
      {form.values.type === "insurance" && <PolicyChoice contract={contract} values={form.values} />}
      {pageSheet}
    </FormScreen>
  );
}

export function EditContractScreen(): ReactNode {
  return <ContractLoader>{(contract) => <DetailsForm contract={contract} />}</ContractLoader>;
}
