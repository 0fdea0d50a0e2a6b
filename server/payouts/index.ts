export { anonymisePayouts } from "./anonymise";
export type { CashbackSource } from "./cashback-source";
export { acquireExclusiveMoneyLock, acquireSharedMoneyLock } from "./money-lock";
export { getOperatorIban } from "./operator-account";
export { findPayoutAccount } from "./payout-account";
export { addPayouts, releasePayouts } from "./payout-status";
export { cancelUnsentPayout, reconcilePayouts } from "./reconcile";
export { createPayoutsSubject } from "./routes";
