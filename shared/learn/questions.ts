import * as z from "zod";
import { lessonText } from "./lesson-text";
import { unitSchema } from "./visuals";

export const explainedItem = z.object({ text: lessonText, explanation: lessonText });

export const choiceFields = {
  /** Exactly one option has `isCorrect`. The app shuffles them. */
  options: z
    .array(explainedItem.extend({ isCorrect: z.boolean().optional() }))
    .min(3)
    .max(4),
};

export const sortFields = {
  groups: z.array(lessonText).min(2).max(3),
  /** `groupIndex` is the index of the item's correct entry in `groups`. */
  items: z
    .array(explainedItem.extend({ groupIndex: z.int().min(0) }))
    .min(3)
    .max(7),
};

/** `id` is unique within the lesson and stable, because results are stored under it. */
const baseQuestion = z.object({ id: z.string(), prompt: lessonText });

export const questionSchema = z.discriminatedUnion("kind", [
  baseQuestion.extend({ kind: z.literal("choice"), ...choiceFields }),
  /** A slider that starts at `min`. A value within `tolerance` of `answer` is correct. */
  baseQuestion.extend({
    kind: z.literal("estimate"),
    unit: unitSchema,
    min: z.number(),
    max: z.number(),
    step: z.number().positive(),
    answer: z.number(),
    tolerance: z.number().positive(),
    explanation: lessonText,
  }),
  /** `items` are in the correct order. The app shuffles them. */
  baseQuestion.extend({ kind: z.literal("order"), items: z.array(explainedItem).min(3).max(5) }),
  baseQuestion.extend({ kind: z.literal("sort"), ...sortFields }),
]);
export type Question = z.infer<typeof questionSchema>;
export type QuestionOfKind<Kind extends Question["kind"]> = Extract<Question, { kind: Kind }>;

/**
 * The user's input, by question kind. choice: `[optionIndex]`; estimate: `[value]`;
 * order: item indexes in the selected order; sort: the selected group index at each item index.
 */
export type QuestionResponse = readonly (number | undefined)[];

export function isResponseComplete(question: Question, response: QuestionResponse): boolean {
  const expectedCount = "items" in question ? question.items.length : 1;
  return response.filter((value) => value !== undefined).length === expectedCount;
}

export function isResponseCorrect(question: Question, response: QuestionResponse): boolean {
  const [value] = response;
  if (value === undefined) return false;
  switch (question.kind) {
    case "choice":
      return question.options[value]?.isCorrect === true;
    case "estimate":
      return Math.abs(value - question.answer) <= question.tolerance;
    case "order":
      return question.items.every((_item, index) => response[index] === index);
    case "sort":
      return question.items.every((item, index) => response[index] === item.groupIndex);
  }
}
