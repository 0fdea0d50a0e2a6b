import * as z from "zod";
import { pragueDay } from "@/shared/core/days";
import { instant } from "@/shared/core/fields";
import { planAnswersSchema } from "./plan-answers";
import { scheduleReview } from "./review";

const lessonProgressSchema = z.object({
  lessonId: z.string(),
  /** The index of the open card or question. It returns to 0 when the lesson is finished. */
  stepIndex: z.int(),
  visitedAt: instant.nullable(),
  readAt: instant.nullable(),
  isBookmarked: z.boolean(),
  bookmarkChangedAt: instant.nullable(),
});
export type LessonProgress = z.infer<typeof lessonProgressSchema>;

const questionResultSchema = z.object({
  lessonId: z.string(),
  questionId: z.string(),
  isCorrect: z.boolean(),
  answeredAt: instant,
  reviewStage: z.int(),
  dueOn: z.iso.date().nullable(),
});
export type QuestionResult = z.infer<typeof questionResultSchema>;

const savedPlanSchema = z.object({ answers: planAnswersSchema, updatedAt: instant });
export type SavedPlan = z.infer<typeof savedPlanSchema>;

export const progressSchema = z.object({
  lessons: z.array(lessonProgressSchema),
  questions: z.array(questionResultSchema),
  plan: savedPlanSchema.nullable(),
});
export type Progress = z.infer<typeof progressSchema>;

export const EMPTY_PROGRESS: Progress = { lessons: [], questions: [], plan: null };

// The fixed precision lets timestamps compare as strings.
const occurredAt = z.iso.datetime({ precision: 3 }).refine((timestamp) => timestamp >= "1970");
const contentId = z.string().max(100);
const lessonEvent = z.object({ occurredAt, lessonId: contentId });

export const progressEventSchema = z.discriminatedUnion("type", [
  lessonEvent.extend({ type: z.literal("position"), stepIndex: z.int().min(0).max(100) }),
  lessonEvent.extend({ type: z.literal("read") }),
  lessonEvent.extend({ type: z.literal("bookmark"), isBookmarked: z.boolean() }),
  // The app grades the answer, because the question may have changed since the course was downloaded.
  lessonEvent.extend({ type: z.literal("answer"), questionId: contentId, isCorrect: z.boolean() }),
  z.object({ type: z.literal("plan"), occurredAt, answers: planAnswersSchema }),
]);
export type ProgressEvent = z.infer<typeof progressEventSchema>;
type EventOfType<Type extends ProgressEvent["type"]> = Extract<ProgressEvent, { type: Type }>;

export function getLessonProgress({ lessons }: Progress, lessonId: string): LessonProgress {
  return (
    lessons.find((lesson) => lesson.lessonId === lessonId) ?? {
      lessonId,
      stepIndex: 0,
      visitedAt: null,
      readAt: null,
      isBookmarked: false,
      bookmarkChangedAt: null,
    }
  );
}

function isOutdated(event: ProgressEvent, changedAt: string | null | undefined): boolean {
  return changedAt != null && event.occurredAt < changedAt;
}

function updateLesson(
  lesson: LessonProgress,
  event: EventOfType<"position" | "read" | "bookmark">,
): LessonProgress {
  if (event.type === "bookmark") {
    if (isOutdated(event, lesson.bookmarkChangedAt)) return lesson;
    return { ...lesson, isBookmarked: event.isBookmarked, bookmarkChangedAt: event.occurredAt };
  }
  const readAt = lesson.readAt ?? (event.type === "read" ? event.occurredAt : null);
  if (isOutdated(event, lesson.visitedAt)) return { ...lesson, readAt };
  const stepIndex = event.type === "position" ? event.stepIndex : 0;
  return { ...lesson, readAt, stepIndex, visitedAt: event.occurredAt };
}

function recordAnswer(results: QuestionResult[], event: EventOfType<"answer">): QuestionResult[] {
  const { lessonId, questionId, isCorrect, occurredAt: answeredAt } = event;
  const previous = results.find((result) => result.lessonId === lessonId && result.questionId === questionId);
  if (isOutdated(event, previous?.answeredAt)) return results;
  const schedule = scheduleReview(previous, isCorrect, pragueDay(new Date(answeredAt)));
  const otherResults = results.filter((result) => result !== previous);
  return [...otherResults, { lessonId, questionId, isCorrect, answeredAt, ...schedule }];
}

function applyEvent(progress: Progress, event: ProgressEvent): Progress {
  if (event.type === "plan") {
    if (isOutdated(event, progress.plan?.updatedAt)) return progress;
    return { ...progress, plan: { answers: event.answers, updatedAt: event.occurredAt } };
  }
  if (event.type === "answer") return { ...progress, questions: recordAnswer(progress.questions, event) };
  const lesson = getLessonProgress(progress, event.lessonId);
  const otherLessons = progress.lessons.filter((entry) => entry !== lesson);
  return { ...progress, lessons: [...otherLessons, updateLesson(lesson, event)] };
}

/**
 * The last write wins per field, so a resent batch or a late one from another device undoes nothing.
 * Entries that `events` do not touch keep their identity.
 */
export function applyProgressEvents(progress: Progress, events: readonly ProgressEvent[]): Progress {
  return events.reduce(applyEvent, progress);
}
