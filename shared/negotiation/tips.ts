import * as z from "zod";
import { containsAllWords, type Language } from "@/shared/core/language";
import type { CaseFacts } from "./facts";
import {
  type FigureName,
  type Figures,
  fillFirstVariant,
  fillTemplate,
  insertNoBreakSpaces,
} from "./templates";

export const TIP_GROUPS = [
  "prepare",
  "rate",
  "fees",
  "tiedProducts",
  "terms",
  "meeting",
  "refixing",
  "rights",
] as const;
export type TipGroup = (typeof TIP_GROUPS)[number];

/** Words to say. `czech` is null if `text` is already Czech. */
export const phraseSchema = z.object({ text: z.string(), czech: z.string().nullable() });
export type Phrase = z.infer<typeof phraseSchema>;

/** Templates of a phrase, the most specific first. The last has no placeholder. */
export type PhraseVariants = Record<Language, string[]>;

export const tipSummarySchema = z.object({
  id: z.string(),
  group: z.enum(TIP_GROUPS),
  title: z.string(),
  /** Null without a case. */
  isApplicable: z.boolean().nullable(),
  /** Tips may describe the same saving, so these amounts must never be summed. */
  worthCzk: z.int().nullable(),
  worthKind: z.enum(["ifAgreed", "avoidedCost"]),
});
export type TipSummary = z.infer<typeof tipSummarySchema>;

export const tipSchema = tipSummarySchema.extend({
  action: z.string(),
  why: z.string(),
  say: phraseSchema,
  objection: z.string(),
  reply: phraseSchema,
  evidence: z.enum(["law", "priceLists", "calculation", "experience"]),
  basis: z.string(),
  when: z.string(),
  inYourCase: z.string().nullable(),
});
export type Tip = z.infer<typeof tipSchema>;

interface TipText extends Pick<Tip, "title" | "action" | "why" | "objection" | "basis" | "when"> {
  /** Variants, the most specific first. The last has no placeholder. */
  say: string[];
  reply: string;
  /** Omitted from the response if a placeholder has no value. */
  inYourCase?: string;
}

export interface TipDefinition extends Record<Language, TipText> {
  id: string;
  evidence: Tip["evidence"];
  isApplicable: (facts: CaseFacts) => boolean;
  worth?: FigureName<"money">;
  worthKind?: Tip["worthKind"];
}

export type TipCatalog = Record<TipGroup, TipDefinition[]>;

interface RankedTip {
  definition: TipDefinition;
  summary: TipSummary;
}

export function buildPhrase(variants: PhraseVariants, figures: Figures, language: Language): Phrase {
  return {
    text: fillFirstVariant(variants[language], figures, language),
    czech: language === "cs" ? null : fillFirstVariant(variants.cs, figures, "cs"),
  };
}

function summarizeTip(
  definition: TipDefinition,
  group: TipGroup,
  facts: CaseFacts | null,
  language: Language,
): TipSummary {
  const { id, worth, worthKind = "ifAgreed" } = definition;
  const isApplicable = facts && definition.isApplicable(facts);
  const worthCzk = isApplicable && worth ? (facts[worth] ?? null) : null;
  return { id, group, title: definition[language].title, isApplicable, worthCzk, worthKind };
}

/** Applicable tips first, by worth descending. Ties keep the order of `catalog`. */
export function rankTips(catalog: TipCatalog, facts: CaseFacts | null, language: Language): RankedTip[] {
  return TIP_GROUPS.flatMap((group) =>
    catalog[group].map((definition) => ({
      definition,
      summary: summarizeTip(definition, group, facts, language),
    })),
  ).sort(
    ({ summary: left }, { summary: right }) =>
      Number(right.isApplicable) - Number(left.isApplicable) || (right.worthCzk ?? 0) - (left.worthCzk ?? 0),
  );
}

export function listTips(catalog: TipCatalog, facts: CaseFacts | null, language: Language): Tip[] {
  return rankTips(catalog, facts, language).map(({ definition, summary }) => {
    const { cs, en, evidence } = definition;
    const { action, why, objection, basis, when, inYourCase } = definition[language];
    // A tip for another situation keeps its general wording.
    const figures = facts && summary.isApplicable ? facts : {};
    return {
      ...summary,
      action: insertNoBreakSpaces(action),
      why: insertNoBreakSpaces(why),
      say: buildPhrase({ cs: cs.say, en: en.say }, figures, language),
      objection,
      reply: buildPhrase({ cs: [cs.reply], en: [en.reply] }, figures, language),
      evidence,
      basis: insertNoBreakSpaces(basis),
      when: insertNoBreakSpaces(when),
      inYourCase: inYourCase ? fillTemplate(inYourCase, figures, language) : null,
    };
  });
}

/** The tips that contain every word of `query`, ignoring case and diacritics. */
export function searchTips(tips: readonly Tip[], query: string): Tip[] {
  if (!query.trim()) return [...tips];
  return tips.filter(({ title, action, why, say, objection, reply, basis, when }) => {
    const texts = [title, action, why, say.text, say.czech, objection, reply.text, basis, when];
    return containsAllWords(texts.join(" "), query);
  });
}
