import { learnEndpoints } from "@/shared/learn";
import type { ProgressEvent } from "@/shared/learn/progress";
import type { SeedStep } from "./context";

/** Tereza reads the lesson and misses the first `missCount` questions of its quiz. */
function createLessonStep(daysAgo: number, lessonId: string, missCount = 0): SeedStep {
  return {
    daysAgo,
    async run({ tereza, stack }) {
      const { quiz } = await tereza.call(learnEndpoints.getLesson, { params: { id: lessonId } });
      const event = { lessonId, occurredAt: stack.clock.now().toISOString() };
      const answers = quiz.map(({ id }, index): ProgressEvent => ({
        ...event,
        type: "answer",
        questionId: id,
        isCorrect: index >= missCount,
      }));
      await tereza.call(learnEndpoints.recordProgress, {
        body: { events: [...answers, { ...event, type: "read" }] },
      });
    },
  };
}

export const learnSeedSteps: SeedStep[] = [
  createLessonStep(14, "inflation"),
  createLessonStep(12, "reserve-first"),
  createLessonStep(9, "expensive-debt", 1),
  createLessonStep(5, "saving-investing-gambling"),
  createLessonStep(2, "time-horizon", 2),
  {
    daysAgo: 1,
    run({ tereza, stack }) {
      const occurredAt = stack.clock.now().toISOString();
      const events: ProgressEvent[] = [
        { type: "bookmark", lessonId: "reserve-first", isBookmarked: true, occurredAt },
        { type: "position", lessonId: "compounding", stepIndex: 5, occurredAt },
      ];
      return tereza.call(learnEndpoints.recordProgress, { body: { events } });
    },
  },
];
