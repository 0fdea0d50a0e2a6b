import type { Term } from "@/content/contracts/labels";
import { findLabel, type Token } from "./tokens";

/** OCR confidence under which a value is discarded, and under which it is marked for checking. */
const MIN_CONFIDENCE = 50;
const CERTAIN_CONFIDENCE = 85;

/** The lead over a rival value under which the field stays empty, and under which it is marked. */
const MIN_MARGIN = 0.25;
const CERTAIN_MARGIN = 1.5;
const CERTAIN_SCORE = 2;
const REPEAT_BONUS = 0.3;
const MAX_COUNTED_REPEATS = 3;
const PROSE_PENALTY = 0.5;

export interface Candidate<Value> {
  value: Value;
  score: number;
  token: Token<unknown>;
}

export interface Selection<Value> {
  value: Value;
  token: Token<unknown>;
  isUncertain: boolean;
}

/** Every digit of a number has to be legible, whereas a name or keyword is recognisable from its best word. */
function getConfidence({ token }: Candidate<unknown>): number {
  const digitWords = token.words.filter(({ text }) => /\d/.test(text));
  return digitWords.length > 0
    ? Math.min(...digitWords.map(({ confidence }) => confidence))
    : Math.max(...token.words.map(({ confidence }) => confidence));
}

/** Picks the best-supported value. Returns nothing if it is illegible or another value is equally well supported. */
export function selectValue<Value>(candidates: Candidate<Value>[]): Selection<Value> | undefined {
  const ranked = candidates.filter(({ score }) => score > 0).sort((left, right) => right.score - left.score);
  const [best, rival] = ranked
    .filter((candidate) => ranked.find(({ value }) => value === candidate.value) === candidate)
    .map((candidate) => {
      const repeatCount = ranked.filter(({ value }) => value === candidate.value).length - 1;
      const score = candidate.score + REPEAT_BONUS * Math.min(repeatCount, MAX_COUNTED_REPEATS);
      // OCR rarely makes the same mistake twice, so a repeated value counts as legible.
      return { ...candidate, score, confidence: repeatCount > 0 ? 100 : getConfidence(candidate) };
    })
    .sort((left, right) => right.score - left.score);
  const margin = best && rival ? best.score - rival.score : Infinity;
  if (!best || margin < MIN_MARGIN || best.confidence < MIN_CONFIDENCE) return undefined;
  const isUncertain =
    best.confidence < CERTAIN_CONFIDENCE || best.score < CERTAIN_SCORE || margin < CERTAIN_MARGIN;
  return { value: best.value, token: best.token, isUncertain };
}

/** Under equal labels, a value in a form or table wins over one in a paragraph, and is marked for checking. */
export function createCandidate<Value>(token: Token<Value>, weight: number): Candidate<Value> {
  return { value: token.value, score: weight - (token.isInProse ? PROSE_PENALTY : 0), token };
}

/** The tokens whose label has `role`, scored by the weight of that label. */
export function findCandidates<Value, Role extends string>(
  tokens: Token<Value>[],
  terms: Term<Role>[],
  role: NoInfer<Role>,
): Candidate<Value>[] {
  return tokens.flatMap((token) => {
    const label = findLabel(token, terms);
    return label?.role === role ? createCandidate(token, label.weight) : [];
  });
}
