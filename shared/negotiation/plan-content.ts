import type { Day } from "@/shared/core/days";
import type { Language, Wording } from "@/shared/core/language";
import type { CaseFacts } from "./facts";
import type { Situation } from "./loan-context";
import { type FigureName, fillTemplate } from "./templates";
import type { PhraseVariants, TipCatalog } from "./tips";

interface Conditional {
  id: string;
  /** Defaults to true. */
  isApplicable?: (facts: CaseFacts) => boolean;
}

interface EntryText {
  title: string;
  text: string;
}

/** A text of the plan. Entries with the same `id` are alternatives, the most specific first. */
export type PlanEntry = Conditional & Record<Language, EntryText>;

export type HeadlineEntry = PlanEntry & { amount?: FigureName<"money"> };
export type RateEntry = PlanEntry & { rate: FigureName<"rate"> };
export type FactorEntry = PlanEntry & { effect: "strong" | "weak" | "opportunity" };

export type TimelineEntry = PlanEntry & {
  anchor: FigureName<"day">;
  getDay: (anchorDay: Day) => Day;
  /** Set for a period in which repayment is free. */
  getEndDay?: (anchorDay: Day) => Day;
};

export type QuestionEntry = Conditional & PhraseVariants;

/** `title` and `text` describe the letter in the user's language. The letter itself is Czech. */
export type LetterEntry = PlanEntry & {
  subject: string;
  /** Each paragraph is a list of variants. */
  paragraphs: string[][];
};

export interface PlanContent {
  tips: TipCatalog;
  summaries: Record<Situation, Wording>;
  headlines: HeadlineEntry[];
  missingInputs: PlanEntry[];
  rates: RateEntry[];
  factors: FactorEntry[];
  timeline: TimelineEntry[];
  selectOpening: (facts: CaseFacts) => PhraseVariants;
  questions: QuestionEntry[];
  selectClosing: (facts: CaseFacts) => PhraseVariants;
  letters: LetterEntry[];
}

export function filterApplicable<Entry extends Conditional>(
  entries: readonly Entry[],
  facts: CaseFacts,
): Entry[] {
  return entries.filter((entry) => entry.isApplicable?.(facts) ?? true);
}

interface FilledEntry<Entry> {
  entry: Entry;
  filled: EntryText & { id: string };
}

/** For each id, fills the first entry that is applicable and has a value for every placeholder. */
export function fillEntries<Entry extends PlanEntry>(
  entries: readonly Entry[],
  facts: CaseFacts,
  language: Language,
): FilledEntry<Entry>[] {
  const filledById = new Map<string, FilledEntry<Entry>>();
  for (const entry of filterApplicable(entries, facts)) {
    if (filledById.has(entry.id)) continue;
    const title = fillTemplate(entry[language].title, facts, language);
    const text = fillTemplate(entry[language].text, facts, language);
    if (title !== null && text !== null)
      filledById.set(entry.id, { entry, filled: { id: entry.id, title, text } });
  }
  return [...filledById.values()];
}
