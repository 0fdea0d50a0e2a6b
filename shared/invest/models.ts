import { Decimal } from "decimal.js";
import type { Wording } from "@/shared/core/language";

export const ASSET_CLASSES = ["worldShares", "emergingShares", "governmentBonds", "companyBonds"] as const;
export type AssetClass = (typeof ASSET_CLASSES)[number];
export type ByAssetClass<Value> = Record<AssetClass, Value>;

export const ASSET_CLASS_NAMES: ByAssetClass<Wording> = {
  worldShares: { cs: "Světové akcie", en: "World shares" },
  emergingShares: { cs: "Akcie nových trhů", en: "Emerging shares" },
  governmentBonds: { cs: "Státní dluhopisy", en: "Government bonds" },
  companyBonds: { cs: "Firemní dluhopisy", en: "Company bonds" },
};

export function mapAssetClasses<Value>(getValue: (assetClass: AssetClass) => Value): ByAssetClass<Value> {
  const entries = ASSET_CLASSES.map((assetClass) => [assetClass, getValue(assetClass)]);
  return Object.fromEntries(entries) as ByAssetClass<Value>;
}

/** In ascending order of risk. */
export const MODEL_IDS = ["conservative", "balanced", "dynamic"] as const;
export type ModelId = (typeof MODEL_IDS)[number];

export const SCENARIOS = ["poor", "middle", "good"] as const;
export type Scenario = (typeof SCENARIOS)[number];

interface ModelPortfolio {
  name: Wording;
  /** In per cent. */
  targetWeights: ByAssetClass<number>;
  /** Assumed yearly returns after fund costs. They illustrate a range and are no forecast. */
  returnPercents: Record<Scenario, number>;
  /** The loss if shares fall by 37 % (as in 2008) and bonds by 12 % (as in 2022) in the same year. */
  badYearLossPercent: number;
  minHorizonMonths: number;
}

export const MODELS: Record<ModelId, ModelPortfolio> = {
  conservative: {
    name: { cs: "Konzervativní", en: "Conservative" },
    targetWeights: { worldShares: 15, emergingShares: 5, governmentBonds: 55, companyBonds: 25 },
    returnPercents: { poor: 1, middle: 3.5, good: 5 },
    badYearLossPercent: 17,
    minHorizonMonths: 24,
  },
  balanced: {
    name: { cs: "Vyvážené", en: "Balanced" },
    targetWeights: { worldShares: 40, emergingShares: 10, governmentBonds: 35, companyBonds: 15 },
    returnPercents: { poor: 0, middle: 4.5, good: 7.5 },
    badYearLossPercent: 25,
    minHorizonMonths: 60,
  },
  dynamic: {
    name: { cs: "Dynamické", en: "Dynamic" },
    targetWeights: { worldShares: 70, emergingShares: 15, governmentBonds: 10, companyBonds: 5 },
    returnPercents: { poor: -1, middle: 6, good: 10 },
    badYearLossPercent: 33,
    minHorizonMonths: 120,
  },
};

/** Null stands for plain saving, which ranks below every model. */
function getRiskRank(modelId: ModelId | null): number {
  return modelId ? MODEL_IDS.indexOf(modelId) : -1;
}

export function isRiskierThan(left: ModelId | null, right: ModelId | null): boolean {
  return getRiskRank(left) > getRiskRank(right);
}

export function getSaferModel(left: ModelId | null, right: ModelId | null): ModelId | null {
  return isRiskierThan(left, right) ? right : left;
}

/** The riskiest model that `horizonMonths` allows, or null if the horizon is too short to invest. */
export function getHorizonCap(horizonMonths: number): ModelId | null {
  return MODEL_IDS.filter((modelId) => MODELS[modelId].minHorizonMonths <= horizonMonths).at(-1) ?? null;
}

/** The funds' yearly costs, weighted by the model's targets. */
export function calculateYearlyCostPercent(
  modelId: ModelId,
  funds: { assetClass: AssetClass; yearlyCostPercent: number }[],
): number {
  const { targetWeights } = MODELS[modelId];
  const weightedCosts = funds.map((fund) =>
    Decimal.mul(fund.yearlyCostPercent, targetWeights[fund.assetClass]),
  );
  return Decimal.sum(0, ...weightedCosts)
    .div(100)
    .toNumber();
}
