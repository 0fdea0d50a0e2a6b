export { REVERSAL_DAYS } from "@/shared/payouts";
export { CZK_PER_MILLION, mortgageCashback, MOST_CASHBACK_PCT, policyCashback } from "./amounts";
export { cashbackEndpoints, type CashbackOverview } from "./endpoints";
export { type CashbackEntry, isReversedByCancelling, MIN_PAYOUT_CZK } from "./entries";
