import { describe, expect, test } from "vitest";
import { getCourse } from "@/content/learn";
import { applyProgressEvents, EMPTY_PROGRESS } from "@/shared/learn/progress";
import { findLessonToContinue } from "@/shared/learn/recommendation";
import { getNextReviewDay, selectReviewItems } from "@/shared/learn/review-session";
import { createAnswerEvent, createEvent, PLAN_ANSWERS } from "@/tests/support/learn";

const { lessons } = getCourse("en");

function createProgress(...events) {
  return applyProgressEvents(EMPTY_PROGRESS, events);
}

describe("the review schedule", () => {
  const miss = createAnswerEvent(false, "2027-01-07");

  test.each([
    [[], "2027-01-08"],
    [["2027-01-08"], "2027-01-11"],
    [["2027-01-08", "2027-01-11"], "2027-01-18"],
    [["2027-01-08", "2027-01-11", "2027-01-18"], "2027-02-08"],
    [["2027-01-08", "2027-01-11", "2027-01-18", "2027-02-08"], null],
  ])("after a miss and correct reviews on %j, the due day is %s", (reviewDays, expected) => {
    const progress = createProgress(miss, ...reviewDays.map((day) => createAnswerEvent(true, day)));
    expect(progress.questions[0].dueOn).toBe(expected);
  });

  test("a first correct answer schedules no review", () => {
    expect(createProgress(createAnswerEvent(true)).questions[0].dueOn).toBeNull();
  });

  test("a second miss restarts the intervals", () => {
    const progress = createProgress(
      miss,
      createAnswerEvent(true, "2027-01-08"),
      createAnswerEvent(false, "2027-01-11"),
    );
    expect(progress.questions[0]).toMatchObject({ reviewStage: 0, dueOn: "2027-01-12" });
  });

  test("a correct answer before the due day keeps the due day", () => {
    expect(createProgress(miss, createAnswerEvent(true, "2027-01-07")).questions[0].dueOn).toBe("2027-01-08");
  });

  test("a late review counts the next interval from the day of the answer", () => {
    expect(createProgress(miss, createAnswerEvent(true, "2027-01-20")).questions[0].dueOn).toBe("2027-01-23");
  });

  test("the day of an answer is the day in Prague", () => {
    const lateMiss = { ...miss, occurredAt: "2027-01-07T23:30:00.000Z" };
    expect(createProgress(lateMiss).questions[0].dueOn).toBe("2027-01-09");
  });

  test("a session omits questions that are not due", () => {
    expect(selectReviewItems(lessons, createProgress(miss), "2027-01-07")).toEqual([]);
  });

  test("a session has at most eight questions", () => {
    const misses = lessons.map(({ id, quiz }) => ({ ...miss, lessonId: id, questionId: quiz[0].id }));
    expect(selectReviewItems(lessons, createProgress(...misses), "2027-01-08")).toHaveLength(8);
  });

  test("the next review day is the earliest future due day", () => {
    const laterMiss = { ...createAnswerEvent(false, "2027-01-09"), questionId: "best-year" };
    expect(getNextReviewDay(createProgress(laterMiss, miss), "2027-01-07")).toBe("2027-01-08");
  });
});

describe("progress events", () => {
  test("applying a batch twice gives the same progress", () => {
    const events = [createAnswerEvent(false), createEvent("read"), createAnswerEvent(true, "2027-01-08")];
    expect(createProgress(...events, ...events)).toEqual(createProgress(...events));
  });

  test.each([
    ["position", { stepIndex: 5 }, { stepIndex: 2 }],
    ["bookmark", { isBookmarked: false }, { isBookmarked: true }],
    ["answer", { questionId: "best-year", isCorrect: true }, { questionId: "best-year", isCorrect: false }],
    ["plan", { answers: PLAN_ANSWERS }, { answers: { ...PLAN_ANSWERS, monthlyCzk: 500 } }],
  ])("an older %s event does not replace a newer one", (type, newerFields, olderFields) => {
    const newer = createEvent(type, newerFields, "2027-01-07");
    const older = createEvent(type, olderFields, "2027-01-06");
    expect(createProgress(newer, older)).toEqual(createProgress(newer));
  });

  test("an older read event still marks the lesson as read", () => {
    const progress = createProgress(
      createEvent("position", { stepIndex: 2 }),
      createEvent("read", {}, "2027-01-06"),
    );
    expect(progress.lessons[0]).toMatchObject({ stepIndex: 2, readAt: "2027-01-06T00:00:00.000Z" });
  });

  test("rereading keeps the first read time", () => {
    const progress = createProgress(createEvent("read"), createEvent("read", {}, "2027-03-01"));
    expect(progress.lessons[0].readAt).toBe("2027-01-07T00:00:00.000Z");
  });
});

describe("the lesson to continue", () => {
  test("is the first lesson for a new user", () => {
    expect(findLessonToContinue(lessons, EMPTY_PROGRESS).id).toBe("inflation");
  });

  test("is the most recently visited unfinished lesson", () => {
    const progress = createProgress(
      createEvent("position", { lessonId: "tax", stepIndex: 1 }, "2027-01-05"),
      createEvent("position", { lessonId: "bonds", stepIndex: 1 }, "2027-01-06"),
    );
    expect(findLessonToContinue(lessons, progress).id).toBe("bonds");
  });

  test("follows the lesson that was just finished", () => {
    const progress = createProgress(createEvent("read", { lessonId: "shares" }));
    expect(findLessonToContinue(lessons, progress).id).toBe("bonds");
  });

  test("wraps around after the last lesson", () => {
    const progress = createProgress(createEvent("read", { lessonId: "your-plan" }));
    expect(findLessonToContinue(lessons, progress).id).toBe("inflation");
  });

  test("is undefined when every lesson is read", () => {
    const progress = createProgress(...lessons.map(({ id }) => createEvent("read", { lessonId: id })));
    expect(findLessonToContinue(lessons, progress)).toBeUndefined();
  });
});
