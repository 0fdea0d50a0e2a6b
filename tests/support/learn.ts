import { getCourse } from "@/content/learn";
import type { Language } from "@/shared/core/language";

export const PLAN_ANSWERS = {
  goal: "retirement",
  horizonYears: 20,
  monthlyCzk: 3000,
  equityPercent: 60,
  reserveMonths: 3,
  crashRule: "keepBuying",
  note: null,
} as const;

export function getLesson(lessonId: string, language: Language = "en") {
  return getCourse(language).lessons.find(({ id }) => id === lessonId);
}

/** A progress event for the lesson "inflation" on the morning of `day`. */
export function createEvent(type, fields = {}, day = "2027-01-07") {
  return { type, lessonId: "inflation", occurredAt: `${day}T00:00:00.000Z`, ...fields };
}

export function createAnswerEvent(isCorrect: boolean, day?: string) {
  return createEvent("answer", { questionId: "real-return", isCorrect }, day);
}
