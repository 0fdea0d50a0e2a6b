import * as z from "zod";
import { czk, optional, text } from "@/shared/core/fields";
import type { Language, Wording } from "@/shared/core/language";
import { brokenRule } from "@/shared/core/refusal";

export const ASSET_KINDS = ["flat", "house", "car"] as const;
export type AssetKind = (typeof ASSET_KINDS)[number];

const MOST_ASSETS = 20;

export const assetInputSchema = z.object({
  kind: z.enum(ASSET_KINDS),
  label: optional(text(60)),
  /** A flat's or car's market price, or a house's rebuilding cost. */
  valueCzk: optional(czk({ min: 1000 })),
});
export type AssetInput = z.infer<typeof assetInputSchema>;

export const assetSchema = z.object({
  id: z.uuid(),
  kind: z.enum(ASSET_KINDS),
  label: z.string().nullable(),
  valueCzk: z.int().nullable(),
});
export type Asset = z.infer<typeof assetSchema>;

export const ASSET_KIND_NAMES: Record<AssetKind, Wording> = {
  flat: { cs: "Byt", en: "Flat" },
  house: { cs: "Dům", en: "House" },
  car: { cs: "Auto", en: "Car" },
};

export function assetName({ kind, label }: Pick<Asset, "kind" | "label">, language: Language): string {
  return label ?? ASSET_KIND_NAMES[kind][language];
}

/** The category of insurance that covers an asset. */
export function categoryFor(kind: AssetKind): "car" | "property" {
  return kind === "car" ? "car" : "property";
}

export function ownership(assets: Pick<Asset, "kind">[]): { ownsHome: boolean; ownsCar: boolean } {
  return {
    ownsHome: assets.some(({ kind }) => kind !== "car"),
    ownsCar: assets.some(({ kind }) => kind === "car"),
  };
}

export function requireRoomForAsset(owned: number): void {
  if (owned < MOST_ASSETS) return;
  throw brokenRule("too_many_assets", {
    cs: `Přidat lze nejvýše ${MOST_ASSETS} položek majetku.`,
    en: `You can add at most ${MOST_ASSETS} assets.`,
  });
}

/** Its policies would no longer match it. */
export function requireSameCategory(from: AssetKind, to: AssetKind): void {
  if (categoryFor(from) === categoryFor(to)) return;
  const wording = {
    cs: "Auto a nemovitost nelze zaměnit. Přidejte novou položku.",
    en: "A car and a home cannot be swapped. Add a new asset.",
  };
  throw brokenRule("asset_kind", wording, "kind");
}
