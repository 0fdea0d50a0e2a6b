export const LANGUAGES = ["cs", "en"] as const;
export type Language = (typeof LANGUAGES)[number];

/** One piece of text in both languages. */
export type Wording = Record<Language, string>;

export const LANGUAGE_NAMES: Wording = { cs: "Čeština", en: "English" };

/** Slovak readers are better served by Czech than by English. */
export function languageOf(tag: string | null | undefined): Language {
  return /^\s*(cs|sk)\b/i.test(tag ?? "") ? "cs" : "en";
}

export function inBoth(word: (language: Language) => string): Wording {
  return { cs: word("cs"), en: word("en") };
}

/** The Czech form for a whole count: 1 rok, 2 roky, 5 let. */
export function czechPlural(count: number, one: string, few: string, many: string): string {
  if (count === 1) return one;
  return count >= 2 && count <= 4 ? few : many;
}

/** Text as searches compare it: without accents or capitals. */
export function fold(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase();
}

/** Ignores accents, case and word order. A blank `query` matches every `text`. */
export function containsAllWords(text: string, query: string): boolean {
  const foldedText = fold(text);
  return fold(query)
    .split(/\s+/)
    .every((word) => foldedText.includes(word));
}
