import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import {
  ChoiceField,
  DayField,
  FormScreen,
  MoneyField,
  SelectField,
  TextField,
  useForm,
} from "@/components/forms";
import { LoadedScreen, Notice } from "@/components/ui";
import { healthQuery } from "@/features/health";
import { useCommonText, useLanguage } from "@/hooks/use-language";
import { request } from "@/lib/api/request";
import { goBack } from "@/lib/go-back";
import { toast } from "@/lib/toast";
import type { HealthReport } from "@/shared/health";
import {
  CATEGORIES,
  type Category,
  CATEGORY_NAMES,
  insuranceEndpoints,
  LIMIT_LABELS,
  type LimitKey,
  type Policy,
} from "@/shared/insurance";
import { uploadedPolicySchema } from "@/shared/insurance/uploaded-policy";
import { CATEGORY_ICONS } from "./icons";
import { PolicyLoader } from "./policy-loader";
import { useText } from "./text";
import { findDefaultAsset, useAssetOptions } from "./use-asset-options";
import { useCategoryParam } from "./use-category-param";

/** The limits that the health score and the inspector read. */
const ASKED_LIMIT_KEYS: Record<Category, LimitKey[]> = {
  car: ["liability", "collision"],
  property: ["building", "contents"],
  liability: ["liability"],
  travel: ["medical"],
  life: ["death", "disability"],
};

function UploadedPolicyForm({
  assets,
  policy,
}: {
  assets: HealthReport["assets"];
  policy?: Policy;
}): ReactNode {
  const t = useText();
  const common = useCommonText();
  const language = useLanguage();
  const params = useLocalSearchParams<{ assetId?: string }>();
  const initialCategory = useCategoryParam() ?? policy?.category ?? "car";
  const form = useForm({
    schema: uploadedPolicySchema,
    initialValues: {
      category: initialCategory,
      provider: "",
      limits: {},
      assetId: findDefaultAsset(assets, initialCategory, params.assetId)?.id ?? null,
      ...policy,
    },
    async onSubmit(body, idempotencyKey) {
      if (policy) await request(insuranceEndpoints.updateUploadedPolicy, { params: { id: policy.id }, body });
      else await request(insuranceEndpoints.addUploadedPolicy, { body, idempotencyKey });
      toast(common("saved"));
      goBack();
    },
  });
  const { category } = form.values;
  const assetOptions = useAssetOptions(assets, category);

  function resetCategoryFields(newCategory: string): void {
    if (newCategory === category) return;
    void form.setFieldValue("limits", {}, false);
    void form.setFieldValue("assetId", findDefaultAsset(assets, newCategory)?.id ?? null, false);
  }

  return (
    <FormScreen form={form} title={t("elsewhere.title")} submitLabel={common("save")}>
      <Notice icon="monitor-heart" text={t("elsewhere.text")} />
      <SelectField
        name="category"
        label={t("elsewhere.category")}
        options={CATEGORIES.map((value) => ({
          value,
          label: CATEGORY_NAMES[value][language],
          icon: CATEGORY_ICONS[value],
        }))}
        onChoose={(value) => resetCategoryFields(String(value))}
      />
      {assetOptions.length > 0 && (
        <ChoiceField name="assetId" label={t("wizard.asset")} options={assetOptions} />
      )}
      <TextField name="provider" label={t("elsewhere.provider")} />
      <MoneyField
        optional
        name="premium"
        label={t(category === "travel" ? "elsewhere.tripPremium" : "elsewhere.premium")}
      />
      {ASKED_LIMIT_KEYS[category].map((key) => (
        <MoneyField
          optional
          key={key}
          name={`limits.${key}`}
          label={t("elsewhere.limit", { cover: LIMIT_LABELS[key][language].toLowerCase() })}
          hint={ASKED_LIMIT_KEYS[category].length > 1 ? t("elsewhere.limitHint") : undefined}
        />
      ))}
      <DayField optional name="startDate" label={t("elsewhere.startDate")} />
      {category === "travel" && <DayField optional name="endDate" label={t("elsewhere.endDate")} />}
      {policy && (
        <>
          <TextField optional name="contractNumber" keyboard="capitals" label={t("policy.contractNumber")} />
          <TextField optional name="providerEmail" keyboard="email" label={t("elsewhere.providerEmail")} />
        </>
      )}
    </FormScreen>
  );
}

export function UploadedPolicyScreen({ policy }: { policy?: Policy }): ReactNode {
  const t = useText();
  return (
    <LoadedScreen title={t("elsewhere.title")} query={useQuery(healthQuery)}>
      {({ assets }) => <UploadedPolicyForm assets={assets} policy={policy} />}
    </LoadedScreen>
  );
}

export function EditPolicyScreen(): ReactNode {
  return <PolicyLoader>{(policy) => <UploadedPolicyScreen policy={policy} />}</PolicyLoader>;
}
