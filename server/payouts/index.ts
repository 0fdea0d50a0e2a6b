export { anonymisePayouts } from "./anonymise";
export type { CashbackSource } from "./cashback-source";
export { settleLatePayouts } from "./late-payouts";
export { acquireExclusiveMoneyLock, acquireSharedMoneyLock } from "./money-lock";
export { getOperatorIban } from "./operator-account";
export { findPayoutAccount } from "./payout-account";
export { addPayouts, cancelUnsentPayouts, releasePayouts } from "./payout-status";
export { reconcilePayouts } from "./reconcile";
export { createPayoutsSubject } from "./routes";
