import { useQuery } from "@tanstack/react-query";
import { type ApiQuery, apiQuery } from "@/lib/api/queries";
import type { List } from "@/shared/core/endpoint";
import { negotiationEndpoints } from "@/shared/negotiation";
import type { Plan } from "@/shared/negotiation/plan";
import type { Rehearsal } from "@/shared/negotiation/rehearsal";
import type { Tip } from "@/shared/negotiation/tips";

export const marksQuery = apiQuery(negotiationEndpoints.listMarks);

export function getPlanQuery(caseId: string): ApiQuery<Plan> {
  return apiQuery(negotiationEndpoints.getPlan, { params: { id: caseId } });
}

export function getTipsQuery(caseId?: string): ApiQuery<List<Tip>> {
  return apiQuery(negotiationEndpoints.listTips, { query: { caseId } });
}

export function getRehearsalsQuery(caseId?: string): ApiQuery<List<Rehearsal>> {
  return apiQuery(negotiationEndpoints.listRehearsals, { query: { caseId } });
}

/** Loads the tips, rehearsals and marks before they are opened, so that they are cached for offline use. */
export function useOfflineContent(caseId?: string): void {
  useQuery({ ...getTipsQuery(caseId), notifyOnChangeProps: [] });
  useQuery({ ...getRehearsalsQuery(caseId), notifyOnChangeProps: [] });
  useQuery({ ...marksQuery, notifyOnChangeProps: [] });
}
