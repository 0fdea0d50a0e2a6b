import { getCourse, recommendationRules } from "@/content/learn";
import { route } from "@/server/core/route";
import type { Subject } from "@/server/core/subject";
import { findFinances } from "@/server/health";
import { wholeList } from "@/shared/core/endpoint";
import { learnEndpoints as endpoints } from "@/shared/learn";
import { rankRecommendations } from "@/shared/learn/recommendation";
import { listLessons, loadLesson } from "./lessons";
import { renderPlanPdf } from "./plan-pdf";
import { loadProgress } from "./progress";
import { recordProgress } from "./record-progress";

export const learn: Subject = {
  routes: [
    route(endpoints.listLessons, listLessons),
    route(endpoints.getLesson, loadLesson),
    route(endpoints.getCourse, ({ language }) => getCourse(language)),
    route(endpoints.getProgress, (call) => loadProgress(call, call.user.id)),
    route(endpoints.recordProgress, (call) => recordProgress(call, call.user.id, call.body.events)),
    route(endpoints.listRecommendations, async (call) => {
      const finances = await findFinances(call, call.user.id);
      return wholeList(finances ? rankRecommendations(finances, recommendationRules, call.language) : []);
    }),
    route(endpoints.downloadPlan, (call) => renderPlanPdf(call, call.user.id, call.language)),
  ],
};
