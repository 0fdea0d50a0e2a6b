export { payoutEndpoints, type RunOptions } from "./endpoints";
export { convertToHaler, HALER_PER_CZK, roundToCzk } from "./haler";
export type { PayoutAccount } from "./payout-account";
export { calculateTotal, type PayoutKind, type PayoutStatus, REVERSAL_DAYS, totalSchema } from "./payout-run";
