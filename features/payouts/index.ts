export { PayoutAccountRow, PayoutHoldNotice } from "./payout-account-row";
export { openRunQuery, payoutAccountQuery, runPreviewQuery } from "./queries";
