import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import {
  Badge,
  Card,
  Divider,
  IconButton,
  IconTile,
  Section,
  Stats,
  Text,
  TextButton,
} from "@/components/ui";
import { useFormat, useLanguage } from "@/hooks/use-language";
import { assetName } from "@/shared/health";
import { isUnderinsured, type ProtectedAsset } from "@/shared/health/protection";
import { ASSET_ICONS } from "./icons";
import { useText } from "./text";

const TONES = { none: "error", pending: "warning", short: "warning", active: "success" } as const;

function AssetCard({ asset }: { asset: ProtectedAsset }): ReactNode {
  const t = useText();
  const { shortMoney } = useFormat();
  const name = assetName(asset, useLanguage());
  const { id, kind, valueCzk, coverCzk, gapCzk, policyId } = asset;
  const state = isUnderinsured(asset) ? "short" : asset.state;
  const formatAmount = (czk: number | null): string => (czk === null ? t("assets.unknown") : shortMoney(czk));
  const openEditor = (): void => router.push(`/owned/${id}`);
  const notes = [
    asset.lacksCollision && t("assets.noCollision"),
    valueCzk === null && t("assets.askValue"),
    asset.state === "active" && coverCzk === null && t("assets.askLimit"),
  ].filter(Boolean);
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <IconTile name={ASSET_ICONS[kind]} tone={TONES[state]} />
        <View className="flex-1 gap-1">
          <Text strong>{name}</Text>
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
      <Divider />
      <Stats
        items={[
          { label: t("assets.value"), value: formatAmount(valueCzk) },
          { label: t(kind === "car" ? "assets.limit" : "assets.sumInsured"), value: formatAmount(coverCzk) },
          { label: t("assets.gap"), value: gapCzk === 0 ? t("assets.noGap") : formatAmount(gapCzk) },
        ]}
      />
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
    </Card>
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
      {assets.map((asset) => (
        <AssetCard key={asset.id} asset={asset} />
      ))}
    </Section>
  );
}
