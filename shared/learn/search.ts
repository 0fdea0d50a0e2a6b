import { fold } from "@/shared/core/language";
import type { Lesson, Term } from "./lesson";
import { getLessonBody } from "./lesson-body";

const MIN_STEMMED_LENGTH = 5;

interface IndexEntry<Item> {
  item: Item;
  titleWords: string[];
  allWords: string[];
}

export interface SearchIndex {
  lessons: IndexEntry<Lesson>[];
  terms: IndexEntry<Term>[];
}

function splitWords(text: string): string[] {
  return fold(text).match(/[a-z0-9]+/g) ?? [];
}

/** Drops a final vowel or "s", so that "dluhopisy" and "bonds" also match the singular. */
function stemWord(word: string): string {
  return word.length >= MIN_STEMMED_LENGTH ? word.replace(/[aeiouys]$/, "") : word;
}

function countMatches(words: string[], prefix: string): number {
  return words.filter((word) => word.startsWith(prefix)).length;
}

function createEntry<Item>(item: Item, title: string, text: string): IndexEntry<Item> {
  return { item, titleWords: splitWords(title), allWords: splitWords(`${title} ${text}`) };
}

export function buildSearchIndex(lessons: Lesson[], terms: Term[]): SearchIndex {
  return {
    lessons: lessons.map((lesson) =>
      createEntry(lesson, lesson.title, `${lesson.summary} ${getLessonBody(lesson.cards)}`),
    ),
    terms: terms.map((term) => createEntry(term, term.name, term.definition)),
  };
}

/** Returns the items that match all `prefixes`: title matches first, then by the number of occurrences. */
function findMatches<Item>(entries: IndexEntry<Item>[], prefixes: string[]): Item[] {
  return entries
    .map(({ item, titleWords, allWords }) => ({
      item,
      titleCoverage:
        prefixes.filter((prefix) => countMatches(titleWords, prefix) > 0).length / titleWords.length,
      occurrenceCount: Math.min(...prefixes.map((prefix) => countMatches(allWords, prefix))),
    }))
    .filter(({ occurrenceCount }) => occurrenceCount > 0)
    .sort(
      (left, right) =>
        right.titleCoverage - left.titleCoverage || right.occurrenceCount - left.occurrenceCount,
    )
    .map(({ item }) => item);
}

/** Matches word prefixes and ignores accents, case and word order. A blank `query` matches nothing. */
export function searchCourse(index: SearchIndex, query: string): { lessons: Lesson[]; terms: Term[] } {
  const prefixes = splitWords(query).map(stemWord);
  if (prefixes.length === 0) return { lessons: [], terms: [] };
  return { lessons: findMatches(index.lessons, prefixes), terms: findMatches(index.terms, prefixes) };
}
