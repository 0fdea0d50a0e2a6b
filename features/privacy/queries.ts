import { apiQuery } from "@/lib/api/queries";
import { privacyEndpoints } from "@/shared/privacy";

export const brokerQuery = { ...apiQuery(privacyEndpoints.getBroker), meta: { content: true } };
export const consentsQuery = apiQuery(privacyEndpoints.listConsents);
export const dataSummaryQuery = apiQuery(privacyEndpoints.getDataSummary);
