import type { FieldSources } from "@/shared/contracts/field-source";
import { GOOD_CONTRACT_RULE, SEVERITIES, type StoredFinding } from "@/shared/contracts/report";
import { checkCollisionCover, checkCollisionSum, checkLowMotorLimit, checkOutdatedMotorLimit } from "./car";
import { checkContractAge, checkDeductible, checkDuplicateCover, checkPrice } from "./insurance";
import { checkFixationEnd, checkInstalment, checkLoanRate, checkMortgageRate } from "./loans";
import { checkMissingTopUp, checkPartialTopUp } from "./pension";
import { checkDeathSum, checkDisabilityCover, checkMedicalLimit, checkPersonalLiability } from "./personal";
import { checkBuildingSum, checkContentsCover, checkContentsSum } from "./property";
import type { InspectionInput, InspectionRule } from "./rule";
import { checkCompleteness, describeGoodContract } from "./verdict";

export { estimateBalance } from "./loans";
export { checkContentsSum } from "./property";
export type { InspectionInput, MarketPrice } from "./rule";

/** The findings that an offer with more cover resolves. */
const COVER_GAP_RULES: Record<string, InspectionRule> = {
  buildingUnderinsured: checkBuildingSum,
  contentsUnderinsured: checkContentsSum,
  motorLimitOutdated: checkOutdatedMotorLimit,
  motorLimitLow: checkLowMotorLimit,
  collisionMissing: checkCollisionCover,
  liabilityLimitLow: checkPersonalLiability,
  medicalLimitLow: checkMedicalLimit,
  lifeCoverBelowDebts: checkDeathSum,
  disabilityMissing: checkDisabilityCover,
};

const RULES: Record<string, InspectionRule> = {
  ...COVER_GAP_RULES,
  priceAboveMarket: checkPrice,
  duplicateCover: checkDuplicateCover,
  deductibleHigh: checkDeductible,
  contentsMissing: checkContentsCover,
  carOverinsured: checkCollisionSum,
  contractOld: checkContractAge,
  fixationEnding: checkFixationEnd,
  mortgageRateHigh: checkMortgageRate,
  loanExpensive: checkLoanRate,
  instalmentHigh: checkInstalment,
  topUpMissing: checkMissingTopUp,
  topUpPartial: checkPartialTopUp,
  notAssessed: checkCompleteness,
};

export function hasCoverGap(input: InspectionInput): boolean {
  return Object.values(COVER_GAP_RULES).some((checkRule) => checkRule(input));
}

/** Returns at least one finding, the most serious first. */
export function listFindings(input: InspectionInput, sources: FieldSources): StoredFinding[] {
  const results = Object.entries(RULES).flatMap(([rule, checkRule]) => {
    const result = checkRule(input);
    return result ? { ...result, rule } : [];
  });
  const isGood = results.every(({ severity }) => severity === "info") && !checkCompleteness(input);
  if (isGood) results.unshift({ ...describeGoodContract(input), rule: GOOD_CONTRACT_RULE });
  return results
    .sort((left, right) => SEVERITIES.indexOf(left.severity) - SEVERITIES.indexOf(right.severity))
    .map(({ field, ...finding }) => ({ ...finding, page: (field && sources[field]?.page) ?? null }));
}
