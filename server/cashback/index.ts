export { addCashback, anonymiseCashback, confirmCashback, reverseCashback } from "./entries";
export { cashbackSource } from "./payout-source";
export { cashback } from "./routes";
