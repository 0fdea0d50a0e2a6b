import type { Day } from "@/shared/core/days";
import type { Lesson } from "./lesson";
import type { Progress } from "./progress";
import type { Question } from "./questions";
import { isDue } from "./review";

const MAX_SESSION_SIZE = 8;

export interface ReviewItem {
  lesson: Lesson;
  question: Question;
}

/** Returns up to `MAX_SESSION_SIZE` due questions, the least recently answered first. */
export function selectReviewItems(lessons: Lesson[], progress: Progress, today: Day): ReviewItem[] {
  return progress.questions
    .filter((result) => isDue(result, today))
    .sort((left, right) => left.answeredAt.localeCompare(right.answeredAt))
    .flatMap(({ lessonId, questionId }) => {
      const lesson = lessons.find(({ id }) => id === lessonId);
      const question = lesson?.quiz.find(({ id }) => id === questionId);
      return lesson && question ? [{ lesson, question }] : [];
    })
    .slice(0, MAX_SESSION_SIZE);
}

export function getNextReviewDay({ questions }: Progress, today: Day): Day | undefined {
  return questions.flatMap(({ dueOn }) => (dueOn && dueOn > today ? [dueOn] : [])).sort()[0];
}
