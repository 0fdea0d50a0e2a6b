export {
  type Area,
  AREAS,
  leftEachMonth,
  lifeCoverNeed,
  otherDebt,
  RESERVE_MONTHS,
  reserveTarget,
  RETIREMENT_AGE,
  yearsToReplace,
} from "./areas";
export { type Asset, type AssetInput, type AssetKind, assetName, categoryFor } from "./assets";
export { assessHealth, type Finances } from "./assess";
export { healthEndpoints } from "./endpoints";
export { type FinancialProfile, profileNeeded, profileSchema } from "./profile";
export { CAR_LIABILITY_CZK, COLLISION_ABOVE_CZK, type Cover, isUnderinsured } from "./protection";
export type { HealthReport } from "./report";
