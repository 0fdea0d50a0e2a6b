import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Badge, IconButton, IconTile, ListCard, Section, Stats, Text, TextButton } from "@/components/ui";
import { useFormat, useLanguage } from "@/hooks/use-language";
import { assetName } from "@/shared/health";
import { isUnderinsured, type ProtectedAsset } from "@/shared/health/protection";
import { ASSET_ICONS } from "./icons";
import { useText } from "./text";

const TONES = { none: "error", pending: "warning", short: "warning", active: "success" } as const;

function AssetRow({ asset }: { asset: ProtectedAsset }): ReactNode {
  const t = useText();
  const { shortMoney } = useFormat();
  const name = assetName(asset, useLanguage());
  const { id, kind, valueCzk, coverCzk, gapCzk, policyId } = asset;
  const state = isUnderinsured(asset) ? "short" : asset.state;
  const knownAmounts = [
    { label: t("assets.value"), amountCzk: valueCzk },
    { label: t(kind === "car" ? "assets.limit" : "assets.sumInsured"), amountCzk: coverCzk },
    { label: t("assets.gap"), amountCzk: gapCzk || null },
  ].flatMap(({ label, amountCzk }) => (amountCzk === null ? [] : { label, value: shortMoney(amountCzk) }));
  const openEditor = (): void => router.push(`/owned/${id}`);
  const notes = [
    asset.lacksCollision && t("assets.noCollision"),
    valueCzk === null && t("assets.askValue"),
    asset.state === "active" && coverCzk === null && t("assets.askLimit"),
  ].filter(Boolean);
  return (
    <View className="gap-3 py-3">
      <View className="flex-row items-center gap-3">
        <IconTile name={ASSET_ICONS[kind]} tone={TONES[state]} />
        <View className="flex-1 gap-1">
          <View className="flex-row flex-wrap items-baseline gap-x-2">
            <Text strong className="shrink">
              {name}
            </Text>
            <Text variant="detail" color="muted" tabular>
              {`${asset.score} ${t("outOf")}`}
            </Text>
          </View>
          <Badge tone={TONES[state]} label={t(`assets.state.${state}`)} />
        </View>
        <IconButton
          icon="edit"
          color="muted"
          label={t("assets.edit", { name })}
          onPress={openEditor}
          className="-mr-2"
        />
      </View>
      {knownAmounts.length > 0 && <Stats items={knownAmounts} />}
      {notes.length > 0 && (
        <Text variant="detail" color="muted">
          {notes.join(" ")}
        </Text>
      )}
      {(valueCzk === null || policyId) && (
        <View className="flex-row flex-wrap gap-6">
          {valueCzk === null && <TextButton label={t("assets.addValue")} onPress={openEditor} />}
          {policyId && (
            <TextButton label={t("assets.policy")} onPress={() => router.push(`/policies/${policyId}`)} />
          )}
        </View>
      )}
    </View>
  );
}

export function AssetList({ assets }: { assets: ProtectedAsset[] }): ReactNode {
  const t = useText();
  return (
    <Section
      title={t("assets.title")}
      aside={
        <TextButton label={t("assets.add")} className="items-end" onPress={() => router.push("/owned/new")} />
      }
    >
      {assets.length === 0 && (
        <Text variant="detail" color="muted">
          {t("assets.none")}
        </Text>
      )}
      {assets.length > 0 && (
        <ListCard>
          {assets.map((asset) => (
            <AssetRow key={asset.id} asset={asset} />
          ))}
        </ListCard>
      )}
    </Section>
  );
}
