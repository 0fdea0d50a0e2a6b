import * as z from "zod";
import type { PlanContent } from "./plan-content";

export const MAX_MARK_BATCH_SIZE = 100;

export const markSchema = z.object({
  /** "saved" and "done" mark a tip; "asked" marks a question of the meeting view. */
  kind: z.enum(["saved", "done", "asked"]),
  itemId: z.string().max(60),
});
export type Mark = z.infer<typeof markSchema>;

export const markChangeSchema = markSchema.extend({ isSet: z.boolean() });
export type MarkChange = z.infer<typeof markChangeSchema>;

function isSameMark(left: Mark, right: Mark): boolean {
  return left.kind === right.kind && left.itemId === right.itemId;
}

function applyMarkChange(marks: Mark[], { isSet, ...mark }: MarkChange): Mark[] {
  const otherMarks = marks.filter((existing) => !isSameMark(existing, mark));
  return isSet ? [...otherMarks, mark] : otherMarks;
}

export function applyMarkChanges(marks: Mark[], changes: readonly MarkChange[]): Mark[] {
  return changes.reduce(applyMarkChange, marks);
}

/** A queued offline change may name an item that a release has removed. Rejecting it would block the queue. */
export function filterKnownMarks(marks: readonly Mark[], { tips, questions }: PlanContent): Mark[] {
  const allTips = Object.values(tips).flat();
  return marks.filter(({ kind, itemId }) =>
    (kind === "asked" ? questions : allTips).some(({ id }) => id === itemId),
  );
}
