import * as z from "zod";
import { type Format, formats } from "@/shared/core/format";
import type { Language } from "@/shared/core/language";
import { type Area, AREAS } from "./areas";
import type { Assessment } from "./assess";

export const adviceSchema = z.object({
  id: z.string(),
  area: z.enum(AREAS),
  title: z.string(),
  body: z.string(),
  targetType: z.enum(["product", "goal", "lesson"]).nullable(),
  /** A product's category, a goal's idea or a lesson's id. */
  targetRef: z.string().nullable(),
  /** The asset that a product would cover. */
  assetId: z.uuid().nullable(),
  /** It rests on our knowing of no policy, which the user may well have. */
  mayHaveElsewhere: z.boolean(),
});
export type Advice = z.infer<typeof adviceSchema>;

/** Only the reader's language is ever worded. */
export type AdviceText = Record<Language, (format: Format) => [title: string, body: string]> & {
  assetId?: string;
};

export interface AdviceRule {
  id: string;
  target?: [type: NonNullable<Advice["targetType"]>, ref: string];
  mayHaveElsewhere?: boolean;
  /** False when the advice does not apply; a list when it applies to several assets. */
  advise: (assessment: Assessment) => AdviceText | AdviceText[] | false;
}

export function adviceFor(
  assessment: Assessment,
  rules: Record<Area, AdviceRule[]>,
  language: Language,
): Advice[] {
  const advice: Advice[] = [];
  for (const area of AREAS) {
    for (const { id, target, mayHaveElsewhere = false, advise } of rules[area]) {
      const texts = advise(assessment) || [];
      for (const text of Array.isArray(texts) ? texts : [texts]) {
        const [title, body] = text[language](formats[language]);
        const [targetType = null, targetRef = null] = target ?? [];
        const assetId = text.assetId ?? null;
        advice.push({
          id: assetId ? `${id}:${assetId}` : id,
          area,
          title,
          body,
          targetType,
          targetRef,
          assetId,
          mayHaveElsewhere,
        });
      }
    }
  }
  return advice;
}
