import type { Scope } from "@/server/core/services";
import { addAsset, findFinances, loadAsset, updateAsset } from "@/server/health";
import { notFound } from "@/shared/core/refusal";
import { type AssetInput, categoryFor } from "@/shared/health";
import type { Category } from "@/shared/insurance";
import { NEW_ASSET } from "@/shared/insurance/categories/common";
import { findInsuredAsset } from "@/shared/insurance/uploaded-policy";

interface AssetReference {
  category: Category;
  assetChoice: string | null;
}

export async function assertAssetExists(
  scope: Scope,
  userId: string,
  { category, assetChoice }: AssetReference,
): Promise<void> {
  if (!assetChoice || assetChoice === NEW_ASSET) return;
  const asset = await loadAsset(scope, userId, assetChoice);
  if (categoryFor(asset.kind) !== category) throw notFound();
}

/** Updates the referenced asset with `details`, or creates it. An existing label is kept. Returns its id. */
export async function saveInsuredAsset(
  scope: Scope,
  userId: string,
  { category, assetChoice }: AssetReference,
  details?: AssetInput,
): Promise<string> {
  const finances = await findFinances(scope, userId);
  const asset = finances && findInsuredAsset(finances, category, assetChoice);
  if (!asset) {
    const defaults = { kind: category === "car" ? "car" : "flat", label: null, valueCzk: null } as const;
    return (await addAsset(scope, userId, details ?? defaults)).id;
  }
  if (details) {
    await updateAsset(scope, userId, asset.id, {
      kind: details.kind,
      label: asset.label ?? details.label,
      valueCzk: details.valueCzk ?? asset.valueCzk,
    });
  }
  return asset.id;
}
