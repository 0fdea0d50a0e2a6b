import {
  FREQUENCY_TERMS,
  PERCENT_TERMS,
  PREMIUM_QUALIFIERS as QUALIFIERS,
  WEAK,
} from "@/content/contracts/labels";
import { percentOf, sum } from "@/shared/core/money";
import type { Amount } from "./amounts";
import type { DocumentLayout } from "./blocks";
import { type Candidate, findCandidates, type Selection, selectValue } from "./candidates";
import { findFrequencies, findPercentages } from "./values";

const MIN_PREMIUM_CZK = 30;
const MAX_PREMIUM_CZK = 500_000;
/** Twelve rounded instalments differ from the yearly premium by at most this much. */
const ROUNDING_TOLERANCE_CZK = 12;

/** In months, with 0 for a single payment. */
export interface Schedule {
  payment?: Selection<number>;
  period?: Selection<number>;
}

interface PremiumCandidate extends Candidate<number> {
  /** Calculated from an instalment. */
  isDerived: boolean;
  isTotal: boolean;
}

export function findSchedule(layout: DocumentLayout): Schedule {
  const tokens = findFrequencies(layout);
  const periods = findCandidates(tokens, FREQUENCY_TERMS, "period");
  const adjectives = tokens.flatMap((token) => {
    const { value, suffix } = token;
    if (/^(splat|platb|placeni)/.test(suffix)) return { value, token, score: value === 12 ? 1.6 : 2.5 };
    // Every contract states a yearly premium, so only another period says how it is paid.
    return value !== 12 && /^pojistne\b(?! obdobi)/.test(suffix) ? { value, token, score: 2 } : [];
  });
  const payment = selectValue([
    ...findCandidates(tokens, FREQUENCY_TERMS, "payment").filter(
      ({ token }) => !/^pojistne\b/.test(token.suffix),
    ),
    ...adjectives,
    ...periods.map((candidate) => ({ ...candidate, score: WEAK })),
  ]);
  return { payment, period: selectValue(periods.filter(({ value }) => value > 0)) };
}

function isClose(left: number, right: number): boolean {
  return Math.abs(left - right) <= ROUNDING_TOLERANCE_CZK;
}

/** Undefined for an instalment of unknown frequency. */
function getPaidMonths({ periodMonths, label }: Amount, { payment, period }: Schedule): number | undefined {
  if (periodMonths !== undefined) return periodMonths;
  if (QUALIFIERS.perInsurancePeriod.test(label)) return (period ?? payment)?.value;
  if (QUALIFIERS.instalment.test(label))
    return payment?.value ?? (QUALIFIERS.payable.test(label) ? 12 : undefined);
  return QUALIFIERS.total.test(label) || QUALIFIERS.afterDiscount.test(label) ? 12 : (payment?.value ?? 12);
}

function toCandidate(amount: Amount, schedule: Schedule): PremiumCandidate[] {
  const { label, role, cover, periodMonths } = amount;
  const months = getPaidMonths(amount, schedule);
  if (months === undefined || amount.value < MIN_PREMIUM_CZK || QUALIFIERS.beforeDiscount.test(label))
    return [];
  const value = amount.value * (12 / (months || 12));
  const isTotal = QUALIFIERS.total.test(label) || QUALIFIERS.afterDiscount.test(label);
  const score =
    (role === "total" ? 1 : 2) +
    (periodMonths === 12 ? 2 : 0) +
    (QUALIFIERS.total.test(label) ? 2 : 0) +
    (QUALIFIERS.afterDiscount.test(label) ? 4 : 0) -
    (cover ? 1.7 : 0);
  return value > MAX_PREMIUM_CZK
    ? []
    : [{ value, score, token: amount, isTotal, isDerived: value !== amount.value }];
}

/** Removes each candidate that a stated discount reduces to another candidate. */
function removeUndiscounted(
  candidates: PremiumCandidate[],
  amounts: Amount[],
  layout: DocumentLayout,
): PremiumCandidate[] {
  const fixedDiscounts = amounts.filter(({ role }) => role === "discount").map(({ value }) => value);
  const rates = findCandidates(findPercentages(layout), PERCENT_TERMS, "discount").map(({ value }) => value);
  const findDiscounted = ({ value }: PremiumCandidate): PremiumCandidate | undefined => {
    const discounts = [
      ...fixedDiscounts,
      sum(fixedDiscounts),
      ...[...rates, sum(rates)].map((rate) => percentOf(value, rate)),
    ];
    return candidates.find(
      (other) =>
        !isClose(other.value, value) && discounts.some((discount) => isClose(value - discount, other.value)),
    );
  };
  return candidates.map((candidate) => {
    const discounted = findDiscounted(candidate);
    return discounted
      ? { ...discounted, isTotal: true, score: Math.max(candidate.score, discounted.score) + 1 }
      : candidate;
  });
}

/** The yearly premium after discounts, or the price of a single trip. */
export function findPremium(
  layout: DocumentLayout,
  amounts: Amount[],
  schedule: Schedule,
): Selection<number> | undefined {
  const premiumAmounts = amounts.filter(
    ({ role }) => role === "premium" || role === "payment" || role === "total",
  );
  const candidates = removeUndiscounted(
    premiumAmounts.slice(0, 100).flatMap((amount) => toCandidate(amount, schedule)),
    amounts,
    layout,
  );
  const stated = candidates.filter(({ isDerived }) => !isDerived);
  const parts = stated.filter(({ isTotal, token }) => !isTotal && (token as Amount).role === "premium");
  const hasSeveralParts = new Set(parts.map(({ value }) => value)).size > 1;

  return selectValue(
    candidates.map((candidate) => {
      const otherParts = parts.filter((part) => !isClose(part.value, candidate.value));
      const isSumOfParts =
        otherParts.length > 1 && isClose(sum(otherParts.map(({ value }) => value)), candidate.value);
      // Where the label repeats for each cover, none of those amounts is the premium of the whole contract.
      const isPart = hasSeveralParts && parts.includes(candidate) && !isSumOfParts;
      // An instalment supports the stated yearly premium that it rounds to.
      const value = candidate.isDerived
        ? stated.find((other) => isClose(other.value, candidate.value))?.value
        : undefined;
      return {
        ...candidate,
        value: value ?? candidate.value,
        score: isPart ? 0 : candidate.score + Number(isSumOfParts),
      };
    }),
  );
}
