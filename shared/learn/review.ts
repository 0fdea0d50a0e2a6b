import { addDays, type Day } from "@/shared/core/days";

const REVIEW_INTERVAL_DAYS = [1, 3, 7, 21];

interface ReviewSchedule {
  /** The number of correct reviews since the last miss. */
  reviewStage: number;
  /** `null` if the question was never missed or has passed every review. */
  dueOn: Day | null;
}

export function isDue({ dueOn }: ReviewSchedule, today: Day): boolean {
  return dueOn !== null && dueOn <= today;
}

function createSchedule(reviewStage: number, answeredOn: Day): ReviewSchedule {
  const intervalDays = REVIEW_INTERVAL_DAYS[reviewStage];
  return { reviewStage, dueOn: intervalDays === undefined ? null : addDays(answeredOn, intervalDays) };
}

/** A miss restarts the intervals. A correct answer advances them only when the question is due. */
export function scheduleReview(
  previous: ReviewSchedule | undefined,
  isCorrect: boolean,
  answeredOn: Day,
): ReviewSchedule {
  if (!isCorrect) return createSchedule(0, answeredOn);
  if (!previous) return { reviewStage: 0, dueOn: null };
  if (isDue(previous, answeredOn)) return createSchedule(previous.reviewStage + 1, answeredOn);
  return { reviewStage: previous.reviewStage, dueOn: previous.dueOn };
}
