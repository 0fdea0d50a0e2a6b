import type { Language } from "@/shared/core/language";
import type { Course } from "@/shared/learn/endpoints";
import {
  ACTIVITY_KINDS,
  chapterSchema,
  type Lesson,
  type LessonContent,
  lessonContentSchema,
  type Term,
  termContentSchema,
} from "@/shared/learn/lesson";
import { getLessonBody } from "@/shared/learn/lesson-body";
import type { ToolId } from "@/shared/learn/tools";
import { SOURCES, TOOL_REFERENCE } from "./figures";
import { listFigureSources, localizeContent } from "./localize";
import type { ChapterSource, LessonSource, TermSource } from "./types";

const WORDS_PER_MINUTE: Record<Language, number> = { cs: 180, en: 215 };
const MINUTES_PER_INTERACTION = 0.4;
const SIMULATOR_TOOL_IDS: ToolId[] = [
  "horizon",
  "bond-price",
  "risk-return",
  "diversification",
  "crash",
  "time-machine",
  "lump-sum",
  "rebalancing",
  "missed-years",
];

export function countWords(text: string): number {
  return text.split(/\s+/).filter((token) => /\p{L}/u.test(token)).length;
}

function estimateMinutes({ cards, quiz }: LessonContent, language: Language): number {
  const readingMinutes = countWords(getLessonBody(cards)) / WORDS_PER_MINUTE[language];
  // Every lesson has one activity besides its questions.
  return Math.round(readingMinutes + (quiz.length + 1) * MINUTES_PER_INTERACTION);
}

function buildLesson(source: LessonSource, language: Language): Omit<Lesson, "order" | "chapterId"> {
  const cards = source.cards.map((card) => ({
    ...card,
    sourceIds: [...new Set([...(card.sourceIds ?? []), ...listFigureSources(card)])],
  }));
  const content = lessonContentSchema.parse(localizeContent({ ...source, cards }, language, source.values));
  const activity = ACTIVITY_KINDS.find((kind) => cards.some((card) => card.kind === kind));
  if (!activity) throw new Error(`Lesson "${source.id}" has no card of kind ${ACTIVITY_KINDS.join(", ")}`);
  const hasSimulator = cards.some((card) => card.kind === "tool" && SIMULATOR_TOOL_IDS.includes(card.toolId));
  return {
    ...content,
    activity: hasSimulator ? "simulator" : activity,
    minutes: estimateMinutes(content, language),
    stepCount: content.cards.length + content.quiz.length,
    sourceIds: [...new Set([...cards.flatMap((card) => card.sourceIds), ...listFigureSources(source)])],
  };
}

/** The term links to the first card of `lessons` that uses it. A lesson with the same id takes precedence. */
function buildTerm(source: TermSource, lessons: LessonSource[], language: Language): Term {
  const content = termContentSchema.parse(localizeContent(source, language));
  const candidates = [...lessons.filter(({ id }) => id === source.id), ...lessons];
  for (const { id: lessonId, cards } of candidates) {
    const stepIndex = cards.findIndex((card) => JSON.stringify(card).includes(`](${source.id})`));
    if (stepIndex >= 0) return { ...content, lessonId, stepIndex, sourceIds: listFigureSources(source) };
  }
  throw new Error(`No lesson links the term "${source.id}"`);
}

export function buildCourse(chapters: ChapterSource[], language: Language): Course {
  const allLessons = chapters.flatMap(({ lessons }) => lessons);
  return {
    chapters: chapters.map(({ id, title }) => chapterSchema.parse(localizeContent({ id, title }, language))),
    lessons: chapters
      .flatMap(({ id, lessons }) =>
        lessons.map((source) => ({ ...buildLesson(source, language), chapterId: id })),
      )
      .map((lesson, index) => ({ ...lesson, order: index + 1 })),
    // A term's own chapter is searched first, because an earlier one may only mention it.
    terms: chapters
      .flatMap(({ glossary, lessons }) =>
        glossary.map((term) => buildTerm(term, [...lessons, ...allLessons], language)),
      )
      .sort((left, right) => left.name.localeCompare(right.name, language)),
    sources: Object.entries(SOURCES).map(([id, { name, asOf }]) => ({ id, name: name[language], asOf })),
    toolReference: TOOL_REFERENCE,
  };
}
