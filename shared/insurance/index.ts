export { getDefinition, prefillAnswers, type QuoteRequest, quoteRequestSchema } from "./answers";
export { assetChoiceSchema } from "./categories/common";
export { MIN_PERSONAL_LIABILITY_CZK } from "./categories/liability";
export { MEDICAL_NEEDS } from "./categories/travel";
export {
  CATEGORIES,
  type Category,
  CATEGORY_NAMES,
  formatDeductible,
  formatLimit,
  LIMIT_KEYS,
  LIMIT_LABELS,
  type LimitKey,
  type Limits,
} from "./cover";
export type { DraftAnswers } from "./definition";
export { insuranceEndpoints } from "./endpoints";
export { getEndOfPragueDay, type ListedMortgageOffer, type Offer, offerSchema, type Quote } from "./offer";
export { CONSENT_TEXTS, type ConsentKind } from "./order";
export { calculateYearlyTotal, isPolicyOpen, type Policy, policySchema } from "./policy";
export { type RateCardBase, rateCardBaseSchema } from "./rate-card";
export { getNextAnniversary, getNoticeDeadline } from "./termination";
export { findInsuredAsset, type UploadedPolicyInput, uploadedPolicySchema } from "./uploaded-policy";
