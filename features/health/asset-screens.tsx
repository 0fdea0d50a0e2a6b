import { useQuery } from "@tanstack/react-query";
import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ChoiceField, FormScreen, MoneyField, TextField, useForm } from "@/components/forms";
import { Button, Illustration, LoadedScreen } from "@/components/ui";
import { useAction } from "@/hooks/use-action";
import { useCommonText, useLanguage } from "@/hooks/use-language";
import { request } from "@/lib/api/request";
import { ask } from "@/lib/dialog";
import { goBack } from "@/lib/go-back";
import { healthEndpoints } from "@/shared/health";
import {
  type Asset,
  ASSET_KIND_NAMES,
  ASSET_KINDS,
  assetInputSchema,
  assetName,
  categoryFor,
} from "@/shared/health/assets";
import { ASSET_ICONS } from "./icons";
import { healthQuery } from "./queries";
import { useText } from "./text";

function RemoveButton({ asset, onRemoved }: { asset: Asset; onRemoved: () => void }): ReactNode {
  const t = useText();
  const name = assetName(asset, useLanguage());
  const remove = useAction(async () => {
    const question = {
      title: t("assets.remove.title", { name }),
      message: t("assets.remove.message"),
      confirm: t("assets.remove.action"),
    };
    if (await ask({ ...question, danger: true }))
      await request(healthEndpoints.removeAsset, { params: { id: asset.id } }).then(onRemoved);
  });
  return (
    <Button
      needsNetwork
      variant="danger"
      icon="delete-outline"
      label={t("assets.remove.action")}
      busy={remove.busy}
      onPress={remove.run}
      className="mt-2"
    />
  );
}

export function AssetForm({ asset }: { asset?: Asset }): ReactNode {
  const t = useText();
  const common = useCommonText();
  const language = useLanguage();
  const form = useForm({
    schema: assetInputSchema,
    initialValues: {
      kind: asset?.kind ?? "flat",
      label: asset?.label ?? "",
      valueCzk: asset?.valueCzk ?? "",
    },
    onSubmit: (body, idempotencyKey) =>
      (asset
        ? request(healthEndpoints.updateAsset, { params: { id: asset.id }, body })
        : request(healthEndpoints.addAsset, { body, idempotencyKey })
      ).then(goBack),
  });
  const { kind } = form.values;
  const kinds = ASSET_KINDS.filter((offered) => !asset || categoryFor(offered) === categoryFor(asset.kind));

  function leave(): void {
    form.resetForm();
    goBack();
  }

  return (
    <FormScreen
      form={form}
      title={asset ? assetName(asset, language) : t("assets.addTitle")}
      submitLabel={common("save")}
    >
      <Illustration icon={ASSET_ICONS[kind]} />
      {kinds.length > 1 && (
        <ChoiceField
          name="kind"
          label={t("assets.kind")}
          options={kinds.map((value) => ({
            value,
            label: ASSET_KIND_NAMES[value][language],
            icon: ASSET_ICONS[value],
          }))}
        />
      )}
      <TextField optional name="label" label={t("assets.label")} hint={t(`assets.labelHint.${kind}`)} />
      <MoneyField optional name="valueCzk" label={t("assets.value")} hint={t(`assets.valueHint.${kind}`)} />
      {asset && <RemoveButton asset={asset} onRemoved={leave} />}
    </FormScreen>
  );
}

export function AssetScreen(): ReactNode {
  const t = useText();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useQuery({
    ...healthQuery,
    select: ({ assets }) => assets.find((asset) => asset.id === id) ?? null,
  });
  return (
    <LoadedScreen title={t("assets.title")} query={query}>
      {(asset) => (asset ? <AssetForm asset={asset} /> : <Redirect href="/health/propertyProtection" />)}
    </LoadedScreen>
  );
}
