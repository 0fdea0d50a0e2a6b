export { addCashback, confirmCashback, reverseCashback } from "./entries";
export { cashback } from "./routes";
