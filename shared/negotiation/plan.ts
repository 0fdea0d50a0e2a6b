import * as z from "zod";
import type { Language } from "@/shared/core/language";
import { analyzeCase, type CaseFacts, type NegotiationInput } from "./facts";
import { comparisonBasisSchema, SITUATIONS } from "./loan-context";
import { rankedOfferSchema } from "./offer-ranking";
import { fillEntries, filterApplicable, type PlanContent } from "./plan-content";
import { fillFirstVariant } from "./templates";
import { buildPhrase, phraseSchema, rankTips, tipSummarySchema } from "./tips";

const TOP_TIP_COUNT = 3;

const entrySchema = z.object({ id: z.string(), title: z.string(), text: z.string() });

export const planSchema = z.object({
  caseId: z.uuid(),
  situation: z.enum(SITUATIONS),
  /** One line that names the situation and the loan. */
  summary: z.string(),
  isEditable: z.boolean(),
  basis: comparisonBasisSchema,
  fixationYears: z.int(),
  baseRatePct: z.number().nullable(),
  /** `title`, the amount and `text` read as one sentence. If no rate is known, there is no amount. */
  headline: entrySchema.extend({ amountCzk: z.int().nullable() }),
  /** Optional fields of the case that would improve the plan. */
  missingInputs: z.array(entrySchema),
  rates: z.array(entrySchema.extend({ ratePct: z.number() })),
  factors: z.array(entrySchema.extend({ effect: z.enum(["strong", "weak", "opportunity"]) })),
  timeline: z.array(entrySchema.extend({ day: z.iso.date(), endDay: z.iso.date().nullable() })),
  topTips: z.array(tipSummarySchema),
  offers: z.array(rankedOfferSchema),
  opening: phraseSchema,
  questions: z.array(phraseSchema.extend({ id: z.string() })),
  closing: phraseSchema,
  letters: z.array(entrySchema.extend({ subject: z.string(), body: z.string() })),
});
export type Plan = z.infer<typeof planSchema>;

function buildHeadline({ headlines }: PlanContent, facts: CaseFacts, language: Language): Plan["headline"] {
  const [headline] = fillEntries(headlines, facts, language);
  if (!headline) throw new Error("headlines has no applicable entry");
  const { entry, filled } = headline;
  return { ...filled, amountCzk: entry.amount ? (facts[entry.amount] ?? null) : null };
}

function buildRates({ rates }: PlanContent, facts: CaseFacts, language: Language): Plan["rates"] {
  return fillEntries(rates, facts, language).flatMap(({ entry, filled }) => {
    const ratePct = facts[entry.rate];
    return ratePct === undefined ? [] : { ...filled, ratePct };
  });
}

function buildTimeline({ timeline }: PlanContent, facts: CaseFacts, language: Language): Plan["timeline"] {
  return fillEntries(timeline, facts, language)
    .flatMap(({ entry, filled }) => {
      const anchorDay = facts[entry.anchor];
      if (anchorDay === undefined) return [];
      return { ...filled, day: entry.getDay(anchorDay), endDay: entry.getEndDay?.(anchorDay) ?? null };
    })
    .sort((left, right) => left.day.localeCompare(right.day));
}

function buildLetters({ letters }: PlanContent, facts: CaseFacts, language: Language): Plan["letters"] {
  return fillEntries(letters, facts, language).map(({ entry, filled }) => ({
    ...filled,
    subject: entry.subject,
    body: entry.paragraphs.map((variants) => fillFirstVariant(variants, facts, "cs")).join("\n\n"),
  }));
}

export function buildPlan(input: NegotiationInput, content: PlanContent, language: Language): Plan {
  const { context, facts, offers, baseRatePct } = analyzeCase(input);
  const { situation, amount, months, periodMonths, fixationYears } = context;
  return {
    caseId: input.mortgageCase.id,
    situation,
    summary: fillFirstVariant([content.summaries[situation][language]], facts, language),
    isEditable: facts.isEditable,
    basis: { amount, months, periodMonths },
    fixationYears,
    baseRatePct,
    headline: buildHeadline(content, facts, language),
    missingInputs: fillEntries(content.missingInputs, facts, language).map(({ filled }) => filled),
    rates: buildRates(content, facts, language),
    factors: fillEntries(content.factors, facts, language).map(({ entry, filled }) => ({
      ...filled,
      effect: entry.effect,
    })),
    timeline: buildTimeline(content, facts, language),
    topTips: rankTips(content.tips, facts, language)
      .slice(0, TOP_TIP_COUNT)
      .map(({ summary }) => summary),
    offers,
    opening: buildPhrase(content.selectOpening(facts), facts, language),
    questions: filterApplicable(content.questions, facts).map((question) => ({
      id: question.id,
      ...buildPhrase(question, facts, language),
    })),
    closing: buildPhrase(content.selectClosing(facts), facts, language),
    letters: buildLetters(content, facts, language),
  };
}
