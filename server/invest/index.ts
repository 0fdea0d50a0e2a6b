export { anonymiseMoneyRecords, hasMoneyWithOperator } from "./account-deletion";
export { invest } from "./routes";
export { accountValueCzk } from "./valuation";
