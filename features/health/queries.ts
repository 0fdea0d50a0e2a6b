import { apiQuery } from "@/lib/api/queries";
import { healthEndpoints } from "@/shared/health";

export const profileQuery = apiQuery(healthEndpoints.profile);
export const healthQuery = apiQuery(healthEndpoints.report);
