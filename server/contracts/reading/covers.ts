import {
  COVER_TERMS,
  NO_DEDUCTIBLE,
  NOT_COVERED,
  PERCENT_TERMS,
  WHOLE_CONTRACT,
} from "@/content/contracts/labels";
import { CONTRACT_LIMITS, DEDUCTIBLE_COVERS, type LimitField } from "@/shared/contracts/details";
import type { Category } from "@/shared/insurance";
import { type Amount, getAmountCandidates } from "./amounts";
import type { DocumentLayout } from "./blocks";
import { type Candidate, findCandidates, type Selection, selectValue } from "./candidates";
import { findOwnCover, findSectionCover } from "./cover-context";
import { findAgreedTokens, matchTerms, type Token } from "./tokens";
import { findPercentages } from "./values";

type CoverFields = Partial<Record<LimitField | "deductible" | "deductiblePercent", Selection<number>>>;

/** A smaller amount beside the name of a cover is its premium or a sub-limit. */
const MIN_LIMITS_CZK: Record<LimitField, number> = {
  liability: 100_000,
  collision: 40_000,
  building: 200_000,
  contents: 40_000,
  medical: 200_000,
  luggage: 3000,
  death: 10_000,
  disability: 50_000,
  illness: 50_000,
  injury: 50_000,
  glass: 4000,
  flood: 20_000,
};
/** No car is worth this much, so the size alone identifies a motor liability limit. */
const MIN_MOTOR_LIMIT_CZK = 18_000_000;
const SUBLIMIT_RATIO = 4;
const MAX_DEDUCTIBLE_CZK = 200_000;

/** The cover that a sum belongs to when neither its label nor its section names one. */
function findDefaultCover({ blocks }: DocumentLayout, category: Category): LimitField | undefined {
  if (category === "liability") return "liability";
  if (category === "life") return "death";
  const namedCovers = DEDUCTIBLE_COVERS[category].filter((cover) =>
    COVER_TERMS.some(([role, pattern]) => role === cover && blocks.some(({ key }) => pattern.test(key))),
  );
  return namedCovers.length === 1 ? namedCovers[0] : undefined;
}

function scoreLimit(
  amount: Amount,
  field: LimitField,
  category: Category,
  defaultCover?: LimitField,
): number {
  if (amount.value < MIN_LIMITS_CZK[field]) return 0;
  if (amount.role !== "sum") return !amount.role && amount.cover === field ? 2.5 : 0;
  if (amount.cover) return amount.cover === field ? 5 : 0;
  if (category === "car" && amount.value >= MIN_MOTOR_LIMIT_CZK) return field === "liability" ? 3 : 0;
  const sectionCover = findSectionCover(amount);
  if (sectionCover && ["other", ...CONTRACT_LIMITS[category]].includes(sectionCover))
    return sectionCover === field ? 3 : 0;
  return defaultCover === field ? 1.9 : 0;
}

/** A motor contract states one limit for injury and one for property, and the lower one is what matters. */
function keepLowestMotorLimit(candidates: Candidate<number>[]): Candidate<number>[] {
  const limits = candidates.filter(({ value, score }) => score > 0 && value >= MIN_MOTOR_LIMIT_CZK);
  const topScore = Math.max(...limits.map(({ score }) => score));
  const lowestCzk = Math.min(
    ...limits
      .filter(({ score }) => score === topScore)
      .slice(0, 2)
      .map(({ value }) => value),
  );
  return limits.filter(({ value }) => value === lowestCzk);
}

/** Among equally well labelled amounts, a small fraction of another one is its sub-limit. */
function omitSublimits(candidates: Candidate<number>[]): Candidate<number>[] {
  const limits = candidates.filter(({ score }) => score > 0);
  return limits.filter(
    ({ value, score }) =>
      !limits.some((otherLimit) => otherLimit.score === score && otherLimit.value >= SUBLIMIT_RATIO * value),
  );
}

function scoreDeductible(token: Token<unknown>, category: Category): number {
  const ownCover = findOwnCover(token);
  const cover = ownCover ?? findSectionCover(token);
  const rank = DEDUCTIBLE_COVERS[category].findIndex((name) => name === cover);
  // Each add-on has a deductible of its own, which must not even rival that of the main cover.
  if (!ownCover && token.qualifierCount > 0) return 0;
  if (rank >= 0) return 6 - 2 * rank;
  // A sentence continues the subject of the text before it, whereas the rows of a form are independent.
  const continuesOtherCover = token.isInProse && cover !== undefined;
  // A car contract has no deductible that its covers share.
  const isShared = category !== "car" && WHOLE_CONTRACT.test(token.sentence);
  return ownCover || (continuesOtherCover && !isShared) ? 0 : 2;
}

function selectDeductible(
  candidates: Candidate<number>[],
  category: Category,
): Selection<number> | undefined {
  return selectValue(
    candidates.map((candidate) => ({ ...candidate, score: scoreDeductible(candidate.token, category) })),
  );
}

/** The limits, sums insured and deductible. A cover that is listed as not taken out has a limit of 0. */
export function findCovers(layout: DocumentLayout, amounts: Amount[], category: Category): CoverFields {
  const exclusions = findAgreedTokens(layout, NOT_COVERED, () => 0).map((token) => ({
    token,
    cover: matchTerms([token.prefix, ...token.rowLabels.slice(0, 2)], COVER_TERMS)?.role,
  }));
  const isExcluded = ({ cell, ...token }: Candidate<number>["token"]): boolean =>
    exclusions.some(
      (exclusion) =>
        exclusion.token.cell.pageLines[exclusion.token.cell.lineIndex]?.includes(cell) &&
        exclusion.cover === findOwnCover({ cell, ...token }),
    );
  const coveredAmounts = amounts.filter((amount) => !isExcluded(amount));
  const percentages = findPercentages(layout).filter((token) => !isExcluded(token));

  const defaultCover = findDefaultCover(layout, category);
  const waivers = findAgreedTokens(layout, NO_DEDUCTIBLE, () => 0).map((token) => ({
    value: 0,
    score: 1,
    token,
  }));

  const fields: CoverFields = {
    deductible: selectDeductible(
      [...getAmountCandidates(coveredAmounts, "deductible", 0, MAX_DEDUCTIBLE_CZK), ...waivers],
      category,
    ),
    deductiblePercent: selectDeductible(findCandidates(percentages, PERCENT_TERMS, "deductible"), category),
  };
  for (const field of CONTRACT_LIMITS[category]) {
    const candidates = coveredAmounts.map((token) => ({
      value: token.value,
      score: scoreLimit(token, field, category, defaultCover),
      token,
    }));
    const exclusion = exclusions.find(({ cover }) => cover === field);
    fields[field] = selectValue([
      ...(category === "car" && field === "liability"
        ? keepLowestMotorLimit(candidates)
        : omitSublimits(candidates)),
      ...(exclusion ? [{ value: 0, score: 2, token: exclusion.token }] : []),
    ]);
  }
  return fields;
}
