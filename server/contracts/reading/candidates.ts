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
/** A value in a sentence with qualifiers loses to one in a plain sentence. With more than the maximum it never wins. */
const QUALIFIER_PENALTY = 1;
const MAX_QUALIFIER_COUNT = 2;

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

/** A value with the evidence of all its mentions. */
interface RankedValue<Value> extends Candidate<Value> {
  isRepeated: boolean;
  qualifierCount: number;
}

function compareScores(left: Candidate<unknown>, right: Candidate<unknown>): number {
  return right.score - left.score;
}

/** One entry for each distinct value, with its best mention, ordered by score. */
function rankValues<Value>(candidates: Candidate<Value>[]): RankedValue<Value>[] {
  const mentionsByValue = new Map<Value, [Candidate<Value>, ...Candidate<Value>[]]>();
  const mentions = candidates
    .filter(({ score }) => score > 0)
    .map((mention) => ({
      ...mention,
      score: mention.score - (mention.token.qualifierCount > 0 ? QUALIFIER_PENALTY : 0),
    }))
    .sort(compareScores);
  for (const mention of mentions) {
    const group = mentionsByValue.get(mention.value);
    if (group) group.push(mention);
    else mentionsByValue.set(mention.value, [mention]);
  }
  return [...mentionsByValue.values()]
    .map(([best, ...repeats]) => ({
      ...best,
      score: best.score + REPEAT_BONUS * Math.min(repeats.length, MAX_COUNTED_REPEATS),
      isRepeated: repeats.length > 0,
      qualifierCount: Math.min(...[best, ...repeats].map(({ token }) => token.qualifierCount)),
    }))
    .sort(compareScores);
}

/**
 * A contract has many amounts and rates under the same labels, so a single mention of one needs a plain sentence.
 * Dates and contract numbers have more specific labels.
 */
function isPossibleSpecialCase({ value, isRepeated, qualifierCount }: RankedValue<unknown>): boolean {
  return qualifierCount > (typeof value === "number" && !isRepeated ? 0 : MAX_QUALIFIER_COUNT);
}

/** Picks the best-supported value. Returns nothing if it is illegible, may be a special case, or has a close rival. */
export function selectValue<Value>(candidates: Candidate<Value>[]): Selection<Value> | undefined {
  const [best, rival] = rankValues(candidates);
  if (!best || isPossibleSpecialCase(best)) return undefined;
  const isQualified = best.qualifierCount > 0;
  const margin = best.score - (rival?.score ?? -Infinity);
  // OCR rarely makes the same mistake twice, so a repeated value counts as legible.
  const confidence = best.isRepeated ? 100 : getConfidence(best);
  if (margin < (isQualified ? CERTAIN_MARGIN : MIN_MARGIN) || confidence < MIN_CONFIDENCE) return undefined;
  const isUncertain =
    isQualified || confidence < CERTAIN_CONFIDENCE || best.score < CERTAIN_SCORE || margin < CERTAIN_MARGIN;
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
