export { CZK_PER_MILLION, mortgageCashback, MOST_CASHBACK_PCT, policyCashback } from "./amounts";
export { cashbackEndpoints, type CashbackOverview } from "./endpoints";
export { type CashbackEntry, isReversedByCancelling, REVERSAL_DAYS } from "./entries";
