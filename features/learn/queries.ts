import { apiQuery } from "@/lib/api/queries";
import { learnEndpoints } from "@/shared/learn";

const COURSE_STALE_TIME_MS = 60 * 60_000;

export const courseQuery = {
  ...apiQuery(learnEndpoints.getCourse),
  staleTime: COURSE_STALE_TIME_MS,
  meta: { content: true },
};
export const lessonListQuery = apiQuery(learnEndpoints.listLessons);
export const progressQuery = apiQuery(learnEndpoints.getProgress);
export const recommendationsQuery = apiQuery(learnEndpoints.listRecommendations);
