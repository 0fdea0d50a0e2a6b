export { type Affordability, assessAffordability, YOUNG_APPLICANT_AGE } from "./affordability";
export { findThreshold } from "./bisection";
export { getCaseTitle } from "./case-title";
export { type ContractFigures, getEditedFigures } from "./contract-figures";
export { calculateApr, calculateCost, type LoanCosts, roundRate } from "./cost";
export { MORTGAGE_WORK_KIND, mortgageEndpoints } from "./endpoints";
export { MAX_RATE_PCT } from "./inputs";
export {
  calculateBalance,
  calculateInstalment,
  calculateInterest,
  calculateTermMonths,
  type Loan,
} from "./loan";
export { calculateLtvExcess, calculateLtvPct, getLtvBand, LTV_BANDS, WARNING_LTV_PCT } from "./loan-to-value";
export { getLoanRequest, getRemainingLoan, getRunningLoan, type MortgageCase } from "./mortgage-case";
export {
  getFixationMonths,
  isEnergyEfficient,
  type LoanRequest,
  type MortgageOffer,
  type OfferDiscount,
  priceCard,
  priceCards,
} from "./offers";
export { type MortgageCard, mortgageCardSchema } from "./rate-card";
export { assessRefinancing, evaluateMove, getRefinancePromptDay } from "./refinancing";
export { calculateRepaymentFee, getFeeRegime } from "./repayment-fee";
export { calculateBreakEvenRate, compareSwitch, LAND_REGISTRY_FEES_CZK } from "./switching";
export { isAwaitingDecision } from "./transitions";
