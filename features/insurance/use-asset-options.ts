import type { Choice } from "@/components/forms";
import { ASSET_ICONS } from "@/features/health";
import { useLanguage } from "@/hooks/use-language";
import { type Asset, assetName, categoryFor, type HealthReport } from "@/shared/health";
import { NEW_ASSET } from "@/shared/insurance/categories/common";
import { useText } from "./text";

/** Returns the asset `assetId`, else the category's first without a policy, else its first. */
export function findDefaultAsset(
  assets: HealthReport["assets"],
  category: string,
  assetId?: string,
): Asset | undefined {
  const candidates = assets.filter(({ kind }) => categoryFor(kind) === category);
  return (
    candidates.find(({ id }) => id === assetId) ??
    candidates.find(({ state }) => state === "none") ??
    candidates[0]
  );
}

/** Returns the category's assets and "Something else", or nothing when it has no assets. */
export function useAssetOptions(assets: Asset[], category: string): Choice[] {
  const t = useText();
  const language = useLanguage();
  const options: Choice[] = assets
    .filter(({ kind }) => categoryFor(kind) === category)
    .map((asset) => ({ value: asset.id, label: assetName(asset, language), icon: ASSET_ICONS[asset.kind] }));
  return options.length > 0
    ? [...options, { value: NEW_ASSET, label: t("wizard.anotherAsset"), icon: "add" }]
    : [];
}
