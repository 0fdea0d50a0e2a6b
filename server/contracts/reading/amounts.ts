import {
  AMOUNT_TERMS,
  type AmountRole,
  COVER_TERMS,
  type CoverRole,
  NEW_VALUE_HEADER,
  NORMAL,
  PAYMENT_ADJECTIVE,
  PAYMENT_ADVERB,
  SCHEDULE_PHRASE,
} from "@/content/contracts/labels";
import type { DocumentLayout } from "./blocks";
import { type Candidate, createCandidate } from "./candidates";
import { findOwnCover } from "./cover-context";
import { getCellsToRight } from "./layout";
import { findLabel, matchTerms, type Token } from "./tokens";
import { findAmounts, parseFrequency } from "./values";

/** An amount with what its label says about it. */
export interface Amount extends Token<number> {
  role?: AmountRole;
  label: string;
  /** The cover that its own label or table row names. */
  cover?: CoverRole;
  /** The months that it pays for, where its label or unit says so. */
  periodMonths?: number;
}

function findPeriodMonths(
  { prefix, suffix, leftLabel, cell }: Token<number>,
  label: string,
): number | undefined {
  const unit = /^\(?(\/ ?\w+\.?|(za|kazd\w) \w+|\w+e\b)/.exec(suffix)?.[0];
  const adjectives = label.match(PAYMENT_ADJECTIVE)?.reverse() ?? [];
  const unitCell = leftLabel && !suffix ? getCellsToRight(cell)[0] : undefined;
  return [
    unit,
    PAYMENT_ADVERB.exec(prefix)?.[0],
    ...adjectives,
    label.replace(SCHEDULE_PHRASE, ""),
    unitCell?.words.length === 1 ? unitCell.key : "",
  ]
    .map((text = "") => parseFrequency(text))
    .find((months) => months !== undefined);
}

function describeAmount(token: Token<number>): Amount {
  const { prefix, sentence, leftLabel, columnLabel, rowLabels } = token;
  const columnTerm = matchTerms([columnLabel], AMOUNT_TERMS);
  // Where the columns name the covers or the new values, the row says what its amounts are.
  const transposedLabels =
    matchTerms([columnLabel], COVER_TERMS) || NEW_VALUE_HEADER.test(columnLabel) ? rowLabels : [];
  const nearestTerm =
    findLabel(token, AMOUNT_TERMS) ??
    (prefix.includes(":") ? undefined : matchTerms([sentence, leftLabel, ...transposedLabels], AMOUNT_TERMS));
  // A row that only says "total" takes its meaning from the column.
  const term = nearestTerm?.role === "total" && columnTerm?.role === "premium" ? columnTerm : nearestTerm;
  const label = term?.text === columnLabel ? `${rowLabels[0] ?? ""} ${columnLabel}` : (term?.text ?? "");
  return {
    ...token,
    role: term?.role,
    label,
    cover: findOwnCover(token),
    periodMonths: findPeriodMonths(token, term?.text ?? ""),
  };
}

export function findLabelledAmounts(layout: DocumentLayout): Amount[] {
  return findAmounts(layout).map(describeAmount);
}

/** Amounts of one `role`, without those outside the plausible range from `min` to `max`. */
export function getAmountCandidates(
  amounts: Amount[],
  role: AmountRole,
  min: number,
  max: number,
): Candidate<number>[] {
  return amounts
    .filter((amount) => amount.role === role && amount.value >= min && amount.value <= max)
    .map((token) => createCandidate(token, NORMAL));
}
