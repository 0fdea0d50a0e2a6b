import { planContent, rehearsalScripts } from "@/content/negotiation";
import { defineRoute } from "@/server/core/route";
import type { Scope } from "@/server/core/services";
import type { Subject } from "@/server/core/subject";
import { wholeList } from "@/shared/core/endpoint";
import type { Language } from "@/shared/core/language";
import { negotiationEndpoints as endpoints } from "@/shared/negotiation";
import { analyzeCase, type CaseAnalysis } from "@/shared/negotiation/facts";
import { buildPlan, type Plan } from "@/shared/negotiation/plan";
import { buildRehearsal } from "@/shared/negotiation/rehearsal-script";
import { listTips } from "@/shared/negotiation/tips";
import { renderBrief } from "./brief";
import { loadNegotiationInput } from "./load-input";
import { changeMarks, listMarks } from "./marks";
import { createOffer, deleteOffer, updateOffer } from "./offers";

async function loadAnalysis(scope: Scope, userId: string, caseId?: string): Promise<CaseAnalysis | null> {
  return caseId ? analyzeCase(await loadNegotiationInput(scope, userId, caseId)) : null;
}

async function loadPlan(scope: Scope, userId: string, caseId: string, language: Language): Promise<Plan> {
  return buildPlan(await loadNegotiationInput(scope, userId, caseId), planContent, language);
}

export const negotiation: Subject = {
  routes: [
    defineRoute(endpoints.listTips, async (call) => {
      const analysis = await loadAnalysis(call, call.user.id, call.query.caseId);
      return wholeList(listTips(planContent.tips, analysis?.facts ?? null, call.language));
    }),
    defineRoute(endpoints.listRehearsals, async (call) => {
      const analysis = await loadAnalysis(call, call.user.id, call.query.caseId);
      return wholeList(rehearsalScripts.map((script) => buildRehearsal(script, analysis, call.language)));
    }),
    defineRoute(endpoints.getPlan, (call) => loadPlan(call, call.user.id, call.params.id, call.language)),
    defineRoute(endpoints.getBrief, async (call) =>
      renderBrief(
        await loadPlan(call, call.user.id, call.params.id, call.language),
        call.language,
        call.today,
      ),
    ),
    defineRoute(endpoints.createOffer, (call) => createOffer(call, call.user.id, call.params.id, call.body)),
    defineRoute(endpoints.updateOffer, (call) => updateOffer(call, call.user.id, call.params.id, call.body)),
    defineRoute(endpoints.deleteOffer, (call) => deleteOffer(call, call.user.id, call.params.id)),
    defineRoute(endpoints.listMarks, async (call) => wholeList(await listMarks(call, call.user.id))),
    defineRoute(endpoints.changeMarks, async (call) =>
      wholeList(await changeMarks(call, call.user.id, call.body.changes)),
    ),
  ],
};
