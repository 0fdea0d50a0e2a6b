import { getCourse, recommendationRules } from "@/content/learn";
import { wholeList } from "@/shared/core/endpoint";
import { learnEndpoints as endpoints } from "@/shared/learn";
import {
  applyProgressEvents,
  EMPTY_PROGRESS,
  getLessonProgress,
  type Progress,
} from "@/shared/learn/progress";
import { rankRecommendations } from "@/shared/learn/recommendation";
import { type FakeApi, fakeRoute } from "@/tests/fake-api/fake-api";
import { financesOf } from "./health";

function getProgress(api: FakeApi, userId: string) {
  return api.table<Progress>("learnProgress").get(userId) ?? EMPTY_PROGRESS;
}

export const routes = [
  fakeRoute(endpoints.listLessons, ({ api, user, language }) => {
    const { lessons, chapters } = getCourse(language);
    const progress = getProgress(api, user.id);
    const items = lessons.map((lesson) => ({
      ...lesson,
      readAt: getLessonProgress(progress, lesson.id).readAt,
    }));
    return { ...wholeList(items), chapters };
  }),
  fakeRoute(endpoints.getCourse, ({ language }) => getCourse(language)),
  fakeRoute(endpoints.getProgress, ({ api, user }) => getProgress(api, user.id)),
  fakeRoute(endpoints.recordProgress, ({ api, user, body }) => {
    const progress = applyProgressEvents(getProgress(api, user.id), body.events);
    api.table("learnProgress").set(user.id, progress);
    return progress;
  }),
  fakeRoute(endpoints.listRecommendations, ({ api, user, language }) =>
    wholeList(rankRecommendations(financesOf(api, user.id), recommendationRules, language)),
  ),
];
