import { expect, test } from "vitest";
import { isResponseComplete, isResponseCorrect } from "@/shared/learn/questions";

const QUESTIONS = {
  choice: { kind: "choice", options: [{}, { isCorrect: true }, {}] },
  estimate: { kind: "estimate", answer: 50, tolerance: 5 },
  order: { kind: "order", items: [{}, {}, {}] },
  sort: { kind: "sort", items: [{ groupIndex: 1 }, { groupIndex: 0 }, { groupIndex: 1 }] },
};

test.each([
  ["choice", [1], true],
  ["choice", [0], false],
  ["estimate", [45], true],
  ["estimate", [55], true],
  ["estimate", [56], false],
  ["order", [0, 1, 2], true],
  ["order", [0, 2, 1], false],
  ["sort", [1, 0, 1], true],
  ["sort", [1, 0, 0], false],
])("grades the %s response %j as %s", (kind, response, expected) => {
  expect(isResponseCorrect(QUESTIONS[kind], response)).toBe(expected);
});

test.each(Object.keys(QUESTIONS))("an empty %s response is incorrect", (kind) => {
  expect(isResponseCorrect(QUESTIONS[kind], [])).toBe(false);
});

test("a sort response with an unassigned item is incomplete", () => {
  expect(isResponseComplete(QUESTIONS.sort, [1, undefined, 1])).toBe(false);
});
