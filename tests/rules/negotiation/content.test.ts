import { describe, expect, test } from "vitest";
import { planContent, rehearsalScripts } from "@/content/negotiation";
import { LANGUAGES } from "@/shared/core/language";
import { analyzeCase } from "@/shared/negotiation/facts";
import {
  calculateSaving,
  getCurrentOffer,
  getCurrentStep,
  getRehearsalResult,
  playBestReplies,
} from "@/shared/negotiation/rehearsal";
import { buildRehearsal } from "@/shared/negotiation/rehearsal-script";
import { FIGURE_FORMATS, formatDuration, PLACEHOLDER_PATTERN } from "@/shared/negotiation/templates";
import { listTips, searchTips } from "@/shared/negotiation/tips";
import { createPlan, normalizeSpaces, STORIES } from "@/tests/support/negotiation";

const UNFILLED_PATTERN = /[{}]|undefined|NaN|\bnull\b/;
const MAX_SHARED_WORD_RATIO = 0.3;

const INPUTS = {
  ...STORIES,
  newLoanWithoutRates: { ...STORIES.firstFlat, cards: [], borrower: null, fullName: "" },
  runningLoanWithoutRates: { ...STORIES.cheapLoan, cards: [] },
  endedFixation: { ...STORIES.refixing, today: "2027-09-01" },
};
const ANALYSES = [
  ["no case", null],
  ...Object.entries(INPUTS).map(([name, input]) => [name, analyzeCase(input)]),
];
const TIP_IDS = Object.values(planContent.tips)
  .flat()
  .map(({ id }) => id);

function collectStrings(value: unknown): string[] {
  if (typeof value === "string") return [value];
  return typeof value === "object" && value !== null ? Object.values(value).flatMap(collectStrings) : [];
}

function findUnfilledStrings(value: unknown) {
  return collectStrings(value).filter((text) => UNFILLED_PATTERN.test(text));
}

function listWords({ action, why, say, objection, reply, basis, when }) {
  return [action, why, say.text, objection, reply.text, basis, when]
    .join(" ")
    .toLowerCase()
    .match(/\p{L}+/gu);
}

function calculateSharedWordRatio(left: Set<string>, right: Set<string>) {
  return [...left].filter((word) => right.has(word)).length / new Set([...left, ...right]).size;
}

/** Throws on a cycle, and on a reply that leads to a step that does not exist. */
function listPaths(rehearsal, turns = []) {
  if (turns.at(-1)?.reply.nextStepId === null) return [turns];
  const step = getCurrentStep(rehearsal, turns);
  if (!step || turns.some((turn) => turn.step === step)) {
    throw new Error(`nextStepId "${turns.at(-1).reply.nextStepId}" is unknown or already visited`);
  }
  return step.replies.flatMap((reply) => listPaths(rehearsal, [...turns, { step, reply }]));
}

test("content uses only known placeholders", () => {
  const names = collectStrings(planContent).flatMap((text) =>
    [...text.matchAll(PLACEHOLDER_PATTERN)].map((match) => match[1]),
  );
  expect(names.filter((name) => !(name in FIGURE_FORMATS))).toEqual([]);
});

test("there are at least 40 tips with distinct ids", () => {
  expect(new Set(TIP_IDS).size).toBe(TIP_IDS.length);
  expect(TIP_IDS.length).toBeGreaterThanOrEqual(40);
});

describe.each(LANGUAGES)("texts in %s", (language) => {
  const generalTips = listTips(planContent.tips, null, language);

  test("every tip has at least 90 words", () => {
    expect(generalTips.filter((tip) => listWords(tip).length < 90).map(({ id }) => id)).toEqual([]);
  });

  test("no two tips have a similar vocabulary", () => {
    const vocabularies = generalTips.map((tip) => new Set(listWords(tip)));
    const ratios = vocabularies.flatMap((left, index) =>
      vocabularies.slice(index + 1).map((right) => calculateSharedWordRatio(left, right)),
    );
    expect(Math.max(...ratios)).toBeLessThan(MAX_SHARED_WORD_RATIO);
  });

  test.each(ANALYSES)("tips have no unfilled placeholder: %s", (_name, analysis) => {
    expect(findUnfilledStrings(listTips(planContent.tips, analysis?.facts ?? null, language))).toEqual([]);
  });

  test.each(ANALYSES)("rehearsals have no unfilled placeholder: %s", (_name, analysis) => {
    expect(
      findUnfilledStrings(rehearsalScripts.map((script) => buildRehearsal(script, analysis, language))),
    ).toEqual([]);
  });

  test.each(Object.entries(INPUTS))("the plan has no unfilled placeholder: %s", (_name, input) => {
    expect(findUnfilledStrings(createPlan(input, language))).toEqual([]);
  });
});

describe("tips for a case", () => {
  const tips = listTips(planContent.tips, analyzeCase(STORIES.firstFlat).facts, "en");

  test("applicable tips come before all others", () => {
    const flags = tips.map(({ isApplicable }) => isApplicable);
    expect(flags.lastIndexOf(true)).toBe(flags.indexOf(false) - 1);
  });

  test("the words to say contain the user's figures in both languages", () => {
    const { say } = tips.find(({ id }) => id === "under-36");
    expect(say).toEqual({
      text: expect.stringContaining("88%"),
      czech: expect.stringContaining("88\u00a0%"),
    });
  });

  test("a tenth of a point is valued for the user's loan", () => {
    const { inYourCase } = tips.find(({ id }) => id === "know-your-tenth");
    expect(normalizeSpaces(inYourCase)).toContain("your interest by 17,570 CZK over 5 years");
  });

  test("figures written in a tip contain no breakable space", () => {
    const { basis } = listTips(planContent.tips, null, "cs").find(({ id }) => id === "free-valuation");
    expect(basis).toContain("6\u00a0500\u00a0Kč");
  });

  test("search ignores case, diacritics and word order", () => {
    const czechTips = listTips(planContent.tips, null, "cs");
    expect(searchTips(czechTips, " PRUKAZ  energeticke").map(({ id }) => id)).toEqual(["energy-discount"]);
  });
});

describe.each(rehearsalScripts)("rehearsal $id", (script) => {
  const rehearsal = buildRehearsal(script, null, "en");

  test("every path ends after at least five decisions", () => {
    expect(Math.min(...listPaths(rehearsal).map((turns) => turns.length))).toBeGreaterThanOrEqual(5);
  });

  test("every step is reachable", () => {
    const visitedSteps = new Set(
      listPaths(rehearsal)
        .flat()
        .map(({ step }) => step),
    );
    expect(visitedSteps.size).toBe(rehearsal.steps.length);
  });

  test("at least one step branches", () => {
    expect(
      rehearsal.steps.some(({ replies }) => new Set(replies.map(({ nextStepId }) => nextStepId)).size > 1),
    ).toBe(true);
  });

  test("every step has exactly one best reply", () => {
    const counts = rehearsal.steps.map(
      ({ replies }) => replies.filter(({ quality }) => quality === "best").length,
    );
    expect(new Set(counts)).toEqual(new Set([1]));
  });

  test("no path saves more than the best replies", () => {
    const savings = listPaths(rehearsal).map((turns) => calculateSaving(rehearsal, turns));
    expect(calculateSaving(rehearsal, playBestReplies(rehearsal))).toBe(Math.max(...savings));
  });

  test("every reply refers to an existing tip", () => {
    const tipIds = rehearsal.steps.flatMap(({ replies }) => replies.map(({ tipId }) => tipId));
    expect(TIP_IDS).toEqual(expect.arrayContaining(tipIds));
  });
});

describe("the first-offer rehearsal for a first flat", () => {
  const rehearsal = buildRehearsal(rehearsalScripts[0], analyzeCase(STORIES.firstFlat), "en");
  const bestTurns = playBestReplies(rehearsal);

  test("the best replies move the rate from the case's start rate to its aim", () => {
    expect([getCurrentOffer(rehearsal, []).ratePct, getCurrentOffer(rehearsal, bestTurns).ratePct]).toEqual([
      5.6, 5.4,
    ]);
  });

  test("the result is 35,128 CZK of interest and the 4,900 CZK fee", () => {
    expect(getRehearsalResult(rehearsal, bestTurns).savingCzk).toBe(40_028);
  });

  test("the result lists only the tips behind weaker replies", () => {
    const [step] = rehearsal.steps;
    const turns = playBestReplies(rehearsal, [{ step, reply: step.replies[0] }]);
    expect(getRehearsalResult(rehearsal, turns).tipIds).toEqual(["keep-the-term"]);
  });
});

test.each([
  [1, "1 měsíc"],
  [4, "4 měsíce"],
  [12, "1 rok"],
  [31, "31 měsíců"],
  [36, "3 roky"],
  [60, "5 let"],
])("formatDuration writes %i months in Czech as %s", (months, expected) => {
  expect(normalizeSpaces(formatDuration(months, "cs"))).toBe(expected);
});
