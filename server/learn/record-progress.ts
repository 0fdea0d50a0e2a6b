import { investmentPlans, lessonProgress, questionResults } from "@/drizzle/schema/learn";
import { lockUser } from "@/server/accounts";
import type { Scope } from "@/server/core/services";
import {
  applyProgressEvents,
  type LessonProgress,
  type Progress,
  type ProgressEvent,
  type QuestionResult,
  type SavedPlan,
} from "@/shared/learn/progress";
import { isInCourse, loadProgress } from "./progress";

/** A timestamp from a fast device clock would otherwise outrank every later change. */
function clampEventTime(event: ProgressEvent, now: Date): ProgressEvent {
  return new Date(event.occurredAt) > now ? { ...event, occurredAt: now.toISOString() } : event;
}

function parseTimestamp(timestamp: string | null): Date | null {
  return timestamp === null ? null : new Date(timestamp);
}

async function saveLessonProgress({ db }: Scope, userId: string, lesson: LessonProgress): Promise<void> {
  const row = {
    ...lesson,
    userId,
    visitedAt: parseTimestamp(lesson.visitedAt),
    readAt: parseTimestamp(lesson.readAt),
    bookmarkChangedAt: parseTimestamp(lesson.bookmarkChangedAt),
  };
  const target = [lessonProgress.userId, lessonProgress.lessonId];
  await db.insert(lessonProgress).values(row).onConflictDoUpdate({ target, set: row });
}

async function saveQuestionResult({ db }: Scope, userId: string, result: QuestionResult): Promise<void> {
  const row = { ...result, userId, answeredAt: new Date(result.answeredAt) };
  const target = [questionResults.userId, questionResults.lessonId, questionResults.questionId];
  await db.insert(questionResults).values(row).onConflictDoUpdate({ target, set: row });
}

async function savePlan({ db }: Scope, userId: string, plan: SavedPlan): Promise<void> {
  const row = { ...plan, userId, updatedAt: new Date(plan.updatedAt) };
  await db
    .insert(investmentPlans)
    .values(row)
    .onConflictDoUpdate({ target: investmentPlans.userId, set: row });
}

/** Events for removed lessons or questions are dropped, so they cannot block a device's queue. */
export async function recordProgress(
  scope: Scope,
  userId: string,
  events: ProgressEvent[],
): Promise<Progress> {
  await lockUser(scope, userId);
  const previous = await loadProgress(scope, userId);
  const acceptedEvents = events
    .filter((event) => event.type === "plan" || isInCourse(event))
    .map((event) => clampEventTime(event, scope.now));
  const progress = applyProgressEvents(previous, acceptedEvents);

  const changedLessons = progress.lessons.filter((lesson) => !previous.lessons.includes(lesson));
  const changedResults = progress.questions.filter((result) => !previous.questions.includes(result));
  for (const lesson of changedLessons) await saveLessonProgress(scope, userId, lesson);
  for (const result of changedResults) await saveQuestionResult(scope, userId, result);
  if (progress.plan && progress.plan !== previous.plan) await savePlan(scope, userId, progress.plan);
  return progress;
}
