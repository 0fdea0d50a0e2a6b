import { readdirSync } from "node:fs";
import glyphMap from "@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialIcons.json";
import { describe, expect, test } from "vitest";
import { adviceRules } from "@/content/health";
import { CHAPTERS, getCourse, recommendationRules } from "@/content/learn";
import { countWords } from "@/content/learn/build-course";
import { LANGUAGES } from "@/shared/core/language";
import { getLessonBody } from "@/shared/learn/lesson-body";
import { parseSpans } from "@/shared/learn/lesson-text";

const MARKUP_FIELD_PATTERN = /^cards\.\d+\.(text|keyPoint|conclusion|points\.\d)$/;
const course = getCourse("cs");
const lessonIds = course.lessons.map(({ id }) => id);
const lessonSources = CHAPTERS.flatMap(({ lessons }) => lessons);

/** Returns `[dottedPath, text]` for every string in `node`. */
function listStrings(node, path = []) {
  if (typeof node === "string") return [[path.join("."), node]];
  if (typeof node !== "object") return [];
  return Object.entries(node).flatMap(([key, child]) => listStrings(child, [...path, key]));
}

function listTermIds(content) {
  return listStrings(content).flatMap(([, text]) => parseSpans(text).flatMap(({ termId }) => termId ?? []));
}

function listPlaceholders(lessonSource, language) {
  return listStrings(lessonSource)
    .filter(([path]) => path.endsWith(`.${language}`))
    .map(([, text]) => new Set(text.match(/\{@?\w+\}/g)));
}

function findDuplicates(values) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

function listChoices(lessons) {
  return lessons.flatMap(({ cards, quiz }) => [...cards, ...quiz].filter((step) => "options" in step));
}

function getOptionLengths({ options }) {
  return {
    correct: options.find(({ isCorrect }) => isCorrect).text.length,
    incorrect: options.filter(({ isCorrect }) => !isCorrect).map(({ text }) => text.length),
  };
}

function calculateShare(items, predicate) {
  return items.filter(predicate).length / items.length;
}

const routePatterns = readdirSync("app", { recursive: true, encoding: "utf8" })
  .filter((file) => file.endsWith(".tsx"))
  .map((file) => file.replace(/\(\w+\)\/|\/?index\.tsx$|\.tsx$/g, "").replace(/\[\w+\]/g, "[^/]+"))
  .map((route) => new RegExp(`^/${route}(\\?.*)?$`));

describe("the course", () => {
  test("has six chapters of at least five lessons", () => {
    expect(CHAPTERS.filter(({ lessons }) => lessons.length >= 5)).toHaveLength(6);
  });

  test("has unique lesson ids", () => {
    expect(findDuplicates(lessonIds)).toEqual([]);
  });

  test("uses at least twelve different tools", () => {
    const toolIds = course.lessons.flatMap(({ cards }) => cards.flatMap((card) => card.toolId ?? []));
    expect(new Set(toolIds).size).toBeGreaterThanOrEqual(12);
  });

  test("repeats no sequence of card kinds within a chapter", () => {
    const sequences = course.lessons.map(
      ({ chapterId, cards }) => `${chapterId}: ${cards.map(({ kind }) => kind)}`,
    );
    expect(findDuplicates(sequences)).toEqual([]);
  });

  test("defines at least 80 terms", () => {
    expect(course.terms.length).toBeGreaterThanOrEqual(80);
  });

  test("defines exactly the terms that its lessons link", () => {
    const linkedIds = [...new Set(listTermIds(course.lessons))];
    expect(course.terms.map(({ id }) => id).sort()).toEqual(linkedIds.sort());
  });

  test("links a term to its own chapter rather than to an earlier mention", () => {
    expect(course.terms.find(({ id }) => id === "time-test")).toMatchObject({
      lessonId: "tax",
      stepIndex: 1,
    });
  });

  test("cites the source of a figure in a definition", () => {
    expect(course.terms.find(({ id }) => id === "deposit-insurance").sourceIds).toEqual(["bankingAct"]);
  });

  test("serves only sources that a lesson cites", () => {
    const citedIds = new Set(course.lessons.flatMap(({ sourceIds }) => sourceIds));
    expect(course.sources.filter(({ id }) => !citedIds.has(id))).toEqual([]);
  });

  test("contains every recommended lesson", () => {
    expect(lessonIds).toEqual(expect.arrayContaining(recommendationRules.map(({ lessonId }) => lessonId)));
  });

  test("contains every lesson that health advice links", () => {
    const linkedIds = Object.values(adviceRules)
      .flat()
      .flatMap(({ target }) => (target?.[0] === "lesson" ? target[1] : []));
    expect(linkedIds).not.toHaveLength(0);
    expect(lessonIds).toEqual(expect.arrayContaining(linkedIds));
  });

  test.each([0, 1, 2, 3])("has the correct option at index %i in at most 42 percent of choices", (index) => {
    const share = calculateShare(listChoices(course.lessons), ({ options }) => options[index]?.isCorrect);
    expect(share).toBeLessThanOrEqual(0.42);
  });

  test("accepts the slider's midpoint in at most a quarter of estimates", () => {
    const estimates = course.lessons.flatMap(({ quiz }) => quiz.filter(({ kind }) => kind === "estimate"));
    const share = calculateShare(
      estimates,
      ({ min, max, answer, tolerance }) => Math.abs((min + max) / 2 - answer) <= tolerance,
    );
    expect(share).toBeLessThanOrEqual(0.25);
  });
});

/** Asserts that `predicate` holds for every lesson. A failure lists the ids of the lessons that break it. */
function expectEveryLesson(lessons, predicate) {
  expect(lessons.filter((lesson) => !predicate(lesson)).map(({ id }) => id)).toEqual([]);
}

describe("every lesson", () => {
  const { lessons } = course;

  test.each(["situation", "idea", "example", "mistake"])("has a card of kind %s", (kind) => {
    expectEveryLesson(lessons, ({ cards }) => cards.some((card) => card.kind === kind));
  });

  test("has a visual", () => {
    expectEveryLesson(lessons, ({ cards }) => cards.some((card) => card.visual));
  });

  test("ends with its takeaways", () => {
    expectEveryLesson(lessons, ({ cards }) => cards.at(-1).kind === "takeaways");
  });

  test("has at least four questions of at least three kinds", () => {
    expectEveryLesson(
      lessons,
      ({ quiz }) => quiz.length >= 4 && new Set(quiz.map(({ kind }) => kind)).size >= 3,
    );
  });

  test("has unique question ids", () => {
    expectEveryLesson(lessons, ({ quiz }) => findDuplicates(quiz.map(({ id }) => id)).length === 0);
  });

  test("has exactly one correct option in each choice", () => {
    expectEveryLesson(lessons, (lesson) =>
      listChoices([lesson]).every(({ options }) => options.filter(({ isCorrect }) => isCorrect).length === 1),
    );
  });

  test("has estimates whose answer is reachable and away from the slider's start", () => {
    const isValidEstimate = ({ min, max, step, answer, tolerance }) => {
      const nearestValue = min + Math.round((answer - min) / step) * step;
      return answer - tolerance > min && answer <= max && Math.abs(nearestValue - answer) <= tolerance;
    };
    expectEveryLesson(lessons, ({ quiz }) =>
      quiz.filter(({ kind }) => kind === "estimate").every(isValidEstimate),
    );
  });

  test("uses exactly the declared groups in each sort", () => {
    const isValidSort = ({ groups, items }) =>
      items.every(({ groupIndex }) => groups[groupIndex]) &&
      new Set(items.map(({ groupIndex }) => groupIndex)).size === groups.length;
    expectEveryLesson(lessons, ({ cards, quiz }) =>
      [...cards, ...quiz].filter(({ kind }) => kind === "sort").every(isValidSort),
    );
  });

  test("links its next step to an existing route", () => {
    expectEveryLesson(lessons, ({ nextStep }) =>
      routePatterns.some((pattern) => pattern.test(nextStep.href)),
    );
  });

  test("cites only sources that the course serves", () => {
    const sourceIds = course.sources.map(({ id }) => id);
    expectEveryLesson(lessons, (lesson) => lesson.sourceIds.every((id) => sourceIds.includes(id)));
  });

  test("names only existing icons", () => {
    const icons = listStrings(lessons).filter(([path]) => path.endsWith(".icon"));
    expect(icons.filter(([, name]) => !(name in glyphMap))).toEqual([]);
  });

  test("uses the same placeholders in both languages", () => {
    for (const source of lessonSources) {
      expect(listPlaceholders(source, "en"), source.id).toEqual(listPlaceholders(source, "cs"));
    }
  });

  test("links the same terms in both languages", () => {
    for (const [index, english] of getCourse("en").lessons.entries()) {
      expect(new Set(listTermIds(english)), english.id).toEqual(new Set(listTermIds(lessons[index])));
    }
  });
});

describe.each(LANGUAGES)("the text in %s", (language) => {
  const { lessons, terms } = getCourse(language);

  test("has at least 450 words before each quiz", () => {
    const wordCounts = lessons.map(({ id, cards }) => ({ id, wordCount: countWords(getLessonBody(cards)) }));
    expect(wordCounts.filter(({ wordCount }) => wordCount < 450)).toEqual([]);
  });

  test("takes four to six minutes a lesson", () => {
    expectEveryLesson(lessons, ({ minutes }) => minutes >= 4 && minutes <= 6);
  });

  test("has markup only in fields that render it", () => {
    const plainFields = [...lessons, ...terms]
      .flatMap((content) => listStrings(content))
      .filter(([path]) => !MARKUP_FIELD_PATTERN.test(path));
    expect(plainFields.filter(([, text]) => /\*\*|\]\(|[{}]/.test(text))).toEqual([]);
  });

  test("has no unparsed markup or placeholder", () => {
    expectEveryLesson(lessons, ({ cards }) => !/[*[\]{}]|NaN/.test(getLessonBody(cards)));
  });

  test("has no correct option that is 30 percent longer than every incorrect one", () => {
    expectEveryLesson(lessons, (lesson) =>
      listChoices([lesson])
        .map(getOptionLengths)
        .every(({ correct, incorrect }) => correct <= 1.3 * Math.max(...incorrect)),
    );
  });

  test.each([
    ["longest", ({ correct, incorrect }) => correct > Math.max(...incorrect)],
    ["shortest", ({ correct, incorrect }) => correct < Math.min(...incorrect)],
  ])("has the correct option as the %s in at most 40 percent of choices", (_name, predicate) => {
    expect(calculateShare(listChoices(lessons).map(getOptionLengths), predicate)).toBeLessThanOrEqual(0.4);
  });
});
