import { fold } from "@/shared/core/language";
import type { Lesson, Term } from "./lesson";
import { getLessonBody } from "./lesson-body";

interface IndexEntry<Item> {
  item: Item;
  foldedTitle: string;
  foldedText: string;
}

export interface SearchIndex {
  lessons: IndexEntry<Lesson>[];
  terms: IndexEntry<Term>[];
}

function createEntry<Item>(item: Item, title: string, text: string): IndexEntry<Item> {
  return { item, foldedTitle: fold(title), foldedText: fold(`${title} ${text}`) };
}

export function buildSearchIndex(lessons: Lesson[], terms: Term[]): SearchIndex {
  return {
    lessons: lessons.map((lesson) =>
      createEntry(lesson, lesson.title, `${lesson.summary} ${getLessonBody(lesson.cards)}`),
    ),
    terms: terms.map((term) => createEntry(term, term.name, term.definition)),
  };
}

/** Returns the items that contain all `words`: title matches first, then by the number of occurrences. */
function findMatches<Item>(entries: IndexEntry<Item>[], words: string[]): Item[] {
  return entries
    .filter(({ foldedText }) => words.every((word) => foldedText.includes(word)))
    .map(({ item, foldedTitle, foldedText }) => ({
      item,
      titleMatchCount: words.filter((word) => foldedTitle.includes(word)).length,
      occurrenceCount: Math.min(...words.map((word) => foldedText.split(word).length - 1)),
    }))
    .sort(
      (left, right) =>
        right.titleMatchCount - left.titleMatchCount || right.occurrenceCount - left.occurrenceCount,
    )
    .map(({ item }) => item);
}

/** Ignores accents, case and word order. A blank `query` matches nothing. */
export function searchCourse(index: SearchIndex, query: string): { lessons: Lesson[]; terms: Term[] } {
  const words = fold(query).match(/[a-z0-9]+/g);
  if (!words) return { lessons: [], terms: [] };
  return { lessons: findMatches(index.lessons, words), terms: findMatches(index.terms, words) };
}
