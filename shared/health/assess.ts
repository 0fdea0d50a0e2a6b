import {
  type Area,
  AREAS,
  type AreaScores,
  AT_RISK_BELOW,
  debtScores,
  lifeCoverNeed,
  reserveTarget,
  savingsScore,
  share,
  totalScore,
} from "./areas";
import type { Asset } from "./assets";
import type { FinancialProfile } from "./profile";
import { type Cover, propertyScore, type ProtectedAsset, protectionOf, totalLimit } from "./protection";

/** All that the score is made from. */
export interface Finances {
  profile: FinancialProfile;
  assets: Asset[];
  covers: Cover[];
}

export interface Assessment {
  profile: FinancialProfile;
  score: number;
  areas: AreaScores;
  risks: Area[];
  assets: ProtectedAsset[];
  life: { needCzk: number; coverCzk: number; hasDisabilityCover: boolean; pending: boolean };
  hasUnknownLifeSum: boolean;
  hasLiabilityCover: boolean;
  hasPropertyCover: boolean;
}

export function assessHealth({ profile, assets, covers }: Finances): Assessment {
  const lifeCovers = covers.filter(({ category }) => category === "life");
  const life = {
    needCzk: lifeCoverNeed(profile),
    coverCzk: totalLimit(
      lifeCovers.filter(({ status }) => status === "active"),
      "death",
    ),
    hasDisabilityCover: totalLimit(lifeCovers, "disability") > 0,
    pending: lifeCovers.some(({ status }) => status === "pending"),
  };
  const protectedAssets = assets.map((asset) => protectionOf(asset, covers));
  const debt = debtScores(profile);
  const areas = {
    reserve: share(profile.savings, reserveTarget(profile)),
    incomeProtection: share(life.coverCzk, life.needCzk),
    propertyProtection: propertyScore(protectedAssets),
    debt: Math.min(debt.mortgage, debt.other),
    savings: savingsScore(profile),
  };
  return {
    profile,
    score: totalScore(areas),
    areas,
    risks: AREAS.filter((area) => areas[area] < AT_RISK_BELOW),
    assets: protectedAssets,
    life,
    hasUnknownLifeSum: lifeCovers.some(({ limits }) => limits.death === undefined),
    hasLiabilityCover: covers.some(({ category }) => category === "liability"),
    hasPropertyCover: covers.some(({ category }) => category === "property"),
  };
}
