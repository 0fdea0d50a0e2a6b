import * as z from "zod";
import { sum } from "@/shared/core/money";
import { share } from "./areas";
import { type Asset, assetSchema, categoryFor } from "./assets";

export const CAR_LIABILITY_CZK = 100_000_000;
export const COLLISION_ABOVE_CZK = 300_000;
const CAR_PENALTY = 30;

/** What the score needs to know of a pending or active policy. */
export interface Cover {
  id: string;
  category: string;
  provider: string;
  status: string;
  assetId: string | null;
  /**
   * 0 is not covered, and a missing key is not known. The score reads `liability` and `collision` of a
   * car, `building` and `contents` of a home, and `death` and `disability` of life cover.
   */
  limits: Partial<Record<string, number>>;
}

export const protectedAssetSchema = assetSchema.extend({
  state: z.enum(["none", "pending", "active"]),
  policyId: z.uuid().nullable(),
  provider: z.string().nullable(),
  /** A home's sum insured, or a car's liability limit. Null when it is not known. */
  coverCzk: z.int().nullable(),
  gapCzk: z.int().nullable(),
  lacksCollision: z.boolean(),
  lacksContents: z.boolean(),
  score: z.int(),
});
export type ProtectedAsset = z.infer<typeof protectedAssetSchema>;

function knownLimits(covers: Cover[], key: string): number[] {
  return covers.flatMap(({ limits }) => limits[key] ?? []);
}

export function totalLimit(covers: Cover[], key: string): number {
  return sum(knownLimits(covers, key));
}

/** Sums insured add up, and liability limits do not. One limit that is not known leaves the whole unknown. */
function mainCover(isCar: boolean, active: Cover[]): number | null {
  const known = knownLimits(active, isCar ? "liability" : "building");
  if (active.length === 0 || known.length < active.length) return null;
  return isCar ? Math.max(...known) : sum(known);
}

export function protectionOf(asset: Asset, covers: Cover[]): ProtectedAsset {
  const own = covers.filter(
    ({ assetId, category }) => assetId === asset.id && category === categoryFor(asset.kind),
  );
  const active = own.filter(({ status }) => status === "active");
  const shown = active[0] ?? own.find(({ status }) => status === "pending");
  const lacks = (key: string): boolean =>
    active.length > 0 && active.every(({ limits }) => limits[key] === 0);

  const isCar = asset.kind === "car";
  const coverCzk = mainCover(isCar, active);
  const needCzk = isCar ? CAR_LIABILITY_CZK : asset.valueCzk;
  const gapCzk = coverCzk === null || needCzk === null ? null : Math.max(0, needCzk - coverCzk);
  const lacksCollision = isCar && (asset.valueCzk ?? 0) > COLLISION_ABOVE_CZK && lacks("collision");
  const carScore = 100 - (gapCzk ? CAR_PENALTY : 0) - (lacksCollision ? CAR_PENALTY : 0);
  const homeScore = gapCzk ? share(coverCzk ?? 0, needCzk ?? 0) : 100;

  return {
    state: active.length > 0 ? "active" : shown ? "pending" : "none",
    policyId: shown?.id ?? null,
    provider: shown?.provider ?? null,
    coverCzk,
    gapCzk,
    lacksCollision,
    lacksContents: !isCar && lacks("contents"),
    score: active.length === 0 ? 0 : isCar ? carScore : homeScore,
    // Last, because V8 adds properties after a spread several times more slowly.
    ...asset,
  };
}

/** The worst asset decides; with none there is nothing to lose. */
export function propertyScore(assets: Pick<ProtectedAsset, "score">[]): number {
  return Math.min(100, ...assets.map(({ score }) => score));
}

export function isUnderinsured({ gapCzk, lacksCollision }: ProtectedAsset): boolean {
  return Boolean(gapCzk) || lacksCollision;
}
