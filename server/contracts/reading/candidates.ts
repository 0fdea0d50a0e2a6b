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

function getConfidence({ token }: Candidate<unknown>): number {
  const digitWords = token.words.filter(({ text }) => /\d/.test(text));
  return Math.min(...(digitWords.length > 0 ? digitWords : token.words).map(({ confidence }) => confidence));
}

/** Picks the best-supported value. Returns nothing when two different values are equally well supported. */
export function selectValue<Value>(candidates: Candidate<Value>[]): Selection<Value> | undefined {
  const groups = new Map<Value, Candidate<Value> & { count: number }>();
  const readable = candidates.filter(
    (candidate) => candidate.score > 0 && getConfidence(candidate) >= MIN_CONFIDENCE,
  );
  for (const candidate of readable.sort((left, right) => right.score - left.score)) {
    const group = groups.get(candidate.value) ?? { ...candidate, count: 0 };
    const bonus = group.count > 0 && group.count < 4 ? REPEAT_BONUS : 0;
    groups.set(candidate.value, { ...group, count: group.count + 1, score: group.score + bonus });
  }
  const [best, rival] = [...groups.values()].sort((left, right) => right.score - left.score);
  const margin = best && rival ? best.score - rival.score : Infinity;
  if (!best || margin < MIN_MARGIN) return undefined;
  const isLegible = best.count > 1 || getConfidence(best) >= CERTAIN_CONFIDENCE;
  return {
    value: best.value,
    token: best.token,
    isUncertain: !isLegible || best.score < CERTAIN_SCORE || margin < CERTAIN_MARGIN,
  };
}

/** The tokens whose label has `role`, scored by the weight of that label. */
export function findCandidates<Value, Role extends string>(
  tokens: Token<Value>[],
  terms: Term<Role>[],
  role: NoInfer<Role>,
): Candidate<Value>[] {
  return tokens.flatMap((token) => {
    const label = findLabel(token, terms);
    return label?.role === role ? { value: token.value, score: label.weight, token } : [];
  });
}
