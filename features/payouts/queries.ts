import { apiQuery } from "@/lib/api/queries";
import { payoutEndpoints } from "@/shared/payouts";

export const payoutAccountQuery = apiQuery(payoutEndpoints.getAccount);
export const openRunQuery = apiQuery(payoutEndpoints.getOpenRun);
export const runPreviewQuery = apiQuery(payoutEndpoints.previewRun, { query: { recentCashback: "include" } });
export const deferredRunPreviewQuery = apiQuery(payoutEndpoints.previewRun, {
  query: { recentCashback: "defer" },
});
