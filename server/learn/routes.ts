import { getCourse, recommendationRules } from "@/content/learn";
import { defineRoute } from "@/server/core/route";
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
    defineRoute(endpoints.listLessons, listLessons),
    defineRoute(endpoints.getLesson, loadLesson),
    defineRoute(endpoints.getCourse, ({ language }) => getCourse(language)),
    defineRoute(endpoints.getProgress, (call) => loadProgress(call, call.user.id)),
    defineRoute(endpoints.recordProgress, (call) => recordProgress(call, call.user.id, call.body.events)),
    defineRoute(endpoints.listRecommendations, async (call) => {
      const finances = await findFinances(call, call.user.id);
      return wholeList(finances ? rankRecommendations(finances, recommendationRules, call.language) : []);
    }),
    defineRoute(endpoints.downloadPlan, (call) => renderPlanPdf(call, call.user.id, call.language)),
  ],
};
