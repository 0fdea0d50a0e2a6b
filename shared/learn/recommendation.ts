import * as z from "zod";
import { type Format, formats } from "@/shared/core/format";
import type { Language, Wording } from "@/shared/core/language";
import { type Area, AREAS, assessHealth, type Finances, type FinancialProfile } from "@/shared/health";
import type { LessonSummary } from "./lesson";
import { getLessonProgress, type Progress } from "./progress";

export const recommendationSchema = z.object({
  lessonId: z.string(),
  area: z.enum(AREAS),
  reason: z.string(),
});
type Recommendation = z.infer<typeof recommendationSchema>;

export interface RecommendationRule {
  lessonId: string;
  area: Area;
  isRelevant: (profile: FinancialProfile, areaScore: number) => boolean;
  getReason: (profile: FinancialProfile, format: Format) => Wording;
}

/** The lowest-scoring health area comes first. Rules with equal scores keep their order. */
export function rankRecommendations(
  finances: Finances,
  rules: RecommendationRule[],
  language: Language,
): Recommendation[] {
  const { profile, areas } = assessHealth(finances);
  return rules
    .filter(({ area, isRelevant }) => isRelevant(profile, areas[area]))
    .sort((left, right) => areas[left.area] - areas[right.area])
    .map(({ lessonId, area, getReason }) => ({
      lessonId,
      area,
      reason: getReason(profile, formats[language])[language],
    }));
}

export function isLessonRead(progress: Progress, lessonId: string): boolean {
  return getLessonProgress(progress, lessonId).readAt !== null;
}

/** The first unread lesson after `order`, wrapping around to the start of the course. */
export function findNextUnreadLesson(
  lessons: LessonSummary[],
  progress: Progress,
  order: number,
): LessonSummary | undefined {
  const unreadLessons = lessons.filter(({ id }) => !isLessonRead(progress, id));
  return unreadLessons.find((lesson) => lesson.order > order) ?? unreadLessons[0];
}

/** The target of Continue: the last visited lesson if it is unread, otherwise the next unread one. */
export function findLessonToContinue(
  lessons: LessonSummary[],
  progress: Progress,
): LessonSummary | undefined {
  const getVisitTime = ({ id }: LessonSummary): string => getLessonProgress(progress, id).visitedAt ?? "";
  const [lastVisited] = lessons
    .filter(getVisitTime)
    .sort((left, right) => getVisitTime(right).localeCompare(getVisitTime(left)) || right.order - left.order);
  if (lastVisited && !isLessonRead(progress, lastVisited.id)) return lastVisited;
  return findNextUnreadLesson(lessons, progress, lastVisited?.order ?? 0);
}
