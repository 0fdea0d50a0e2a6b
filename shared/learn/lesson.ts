import * as z from "zod";
import { lessonText } from "./lesson-text";
import { choiceFields, explainedItem, questionSchema, sortFields } from "./questions";
import { TOOL_IDS } from "./tools";
import { iconName, unitSchema, visualSchema } from "./visuals";

const baseCard = z.object({
  title: lessonText,
  text: lessonText,
  /** The sources of the card's figures. The card shows each with its date. */
  sourceIds: z.array(z.string()).optional(),
});

const cardSchema = z.discriminatedUnion("kind", [
  baseCard.extend({ kind: z.literal("situation"), icon: iconName }),
  baseCard.extend({ kind: z.literal("idea"), keyPoint: lessonText, visual: visualSchema.optional() }),
  /** A worked example. The last row is the result. */
  baseCard.extend({
    kind: z.literal("example"),
    rows: z.array(z.object({ label: lessonText, value: z.number(), unit: unitSchema.optional() })).min(2),
    conclusion: lessonText,
  }),
  baseCard.extend({ kind: z.literal("picture"), visual: visualSchema }),
  /** Asks for a prediction before the explanation. The answer is not recorded. */
  baseCard.extend({ kind: z.literal("guess"), ...choiceFields }),
  baseCard.extend({ kind: z.literal("tool"), toolId: z.enum(TOOL_IDS) }),
  baseCard.extend({ kind: z.literal("sort"), ...sortFields }),
  /** A message in which the user marks the warning signs. */
  baseCard.extend({
    kind: z.literal("scam"),
    sender: lessonText,
    lines: z.array(explainedItem.extend({ isWarningSign: z.boolean() })).min(4),
  }),
  /** `quote` is the mistaken belief, without quotation marks, and `text` corrects it. */
  baseCard.extend({ kind: z.literal("mistake"), quote: lessonText }),
  /** The questions of the one-page plan. */
  baseCard.extend({ kind: z.literal("plan") }),
  baseCard.pick({ sourceIds: true }).extend({
    kind: z.literal("takeaways"),
    points: z.array(lessonText).length(3),
  }),
]);
export type LessonCard = z.infer<typeof cardSchema>;
export type CardOfKind<Kind extends LessonCard["kind"]> = Extract<LessonCard, { kind: Kind }>;

/** The card kinds that count as a lesson's thing to try. */
export const ACTIVITY_KINDS = ["plan", "tool", "scam", "sort"] as const;

export const lessonContentSchema = z.object({
  id: z.string(),
  title: lessonText,
  summary: lessonText,
  cards: z.array(cardSchema),
  quiz: z.array(questionSchema),
  /** `href` is a route of the app. */
  nextStep: z.object({ label: lessonText, text: lessonText, href: z.string() }),
});
export type LessonContent = z.infer<typeof lessonContentSchema>;

export const lessonSummarySchema = lessonContentSchema.pick({ id: true, title: true, summary: true }).extend({
  /** The position in the whole course, from 1. */
  order: z.int(),
  chapterId: z.string(),
  minutes: z.int(),
  activity: z.enum([...ACTIVITY_KINDS, "simulator"]),
  /** The number of cards plus the number of questions. */
  stepCount: z.int(),
});
export type LessonSummary = z.infer<typeof lessonSummarySchema>;

export const lessonSchema = lessonContentSchema.extend({
  ...lessonSummarySchema.shape,
  /** Every source that the cards or the quiz use. */
  sourceIds: z.array(z.string()),
});
export type Lesson = z.infer<typeof lessonSchema>;

export const chapterSchema = z.object({ id: z.string(), title: lessonText });
export type Chapter = z.infer<typeof chapterSchema>;

export const termContentSchema = z.object({ id: z.string(), name: lessonText, definition: lessonText });
export type TermContent = z.infer<typeof termContentSchema>;

export const termSchema = termContentSchema.extend({
  /** With `stepIndex`, identifies the card that explains the term. */
  lessonId: z.string(),
  stepIndex: z.int(),
  /** The sources of the figures in `definition`. */
  sourceIds: z.array(z.string()),
});
export type Term = z.infer<typeof termSchema>;

/** `asOf` is the day for which the source's figures hold. */
export const sourceSchema = z.object({ id: z.string(), name: z.string(), asOf: z.iso.date() });
