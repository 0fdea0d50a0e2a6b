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

/** Bounds the search for the amounts that a total adds up. */
const MAX_ADDEND_COUNT = 10;
const MAX_CANDIDATE_COUNT = 100;

/** In months, with 0 for a single payment. */
interface Schedule {
  payment?: Selection<number>;
  period?: Selection<number>;
}

interface PremiumCandidate extends Candidate<number> {
  token: Amount;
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
    if (value === 12) return [];
    if (/^pojistne\b(?! obdobi)/.test(suffix)) return { value, token, score: 2 };
    return token.prefix.endsWith("kc") ? { value, token, score: 1.3 } : [];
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

/** Replaces each candidate with the one that a stated discount reduces it to, if there is one. */
function applyDiscounts(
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
      (otherCandidate) =>
        !isClose(otherCandidate.value, value) &&
        discounts.some((discount) => isClose(value - discount, otherCandidate.value)),
    );
  };
  return candidates.map((candidate) => {
    const discounted = findDiscounted(candidate);
    return discounted
      ? { ...discounted, isTotal: true, score: Math.max(candidate.score, discounted.score) + 1 }
      : candidate;
  });
}

/** Finds candidates whose values add up to `totalCzk`, within 1 CZK of rounding. */
function findAddends(totalCzk: number, candidates: PremiumCandidate[]): PremiumCandidate[] | undefined {
  if (Math.abs(totalCzk) <= 1) return [];
  const [first, ...rest] = candidates;
  if (!first || totalCzk < 0) return undefined;
  const addends = findAddends(totalCzk - first.value, rest);
  return addends ? [first, ...addends] : findAddends(totalCzk, rest);
}

/** The amounts that price a single cover and not the whole contract. */
function findPartialAmounts(candidates: PremiumCandidate[]): Set<Amount> {
  const stated = candidates.filter(
    (candidate) => candidates.find(({ token }) => token === candidate.token) === candidate,
  );
  const additions = stated.flatMap((total, index) => {
    const smaller = stated
      .slice(0, index)
      .filter(
        ({ value, isDerived }) =>
          value < total.value - ROUNDING_TOLERANCE_CZK && isDerived === total.isDerived,
      );
    const addends = findAddends(total.value, smaller.slice(-MAX_ADDEND_COUNT));
    return addends ? { total, addends } : [];
  });
  // A label that repeats with different amounts belongs to single covers, even if the document never adds them up.
  const repeated = stated.filter(
    (candidate) =>
      !additions.some(({ total }) => total === candidate) &&
      stated.some(
        ({ token, value, isTotal }) =>
          value !== candidate.value &&
          (token.label === candidate.token.label ||
            (!isTotal && !candidate.isTotal && token.cover && candidate.token.cover)),
      ),
  );
  return new Set([...additions.flatMap(({ addends }) => addends), ...repeated].map(({ token }) => token));
}

/** The yearly premium after discounts, or the price of a single trip. */
export function findPremium(
  layout: DocumentLayout,
  amounts: Amount[],
  schedule: Schedule,
): Selection<number> | undefined {
  const premiumAmounts = amounts
    .filter(({ role }) => role === "premium" || role === "payment" || role === "total")
    .slice(0, MAX_CANDIDATE_COUNT);
  const candidates = applyDiscounts(
    premiumAmounts.flatMap((amount) => toCandidate(amount, schedule)),
    amounts,
    layout,
  );
  const partialAmounts = findPartialAmounts(candidates);
  const hasSeveralCovers = new Set(amounts.flatMap(({ cover }) => cover ?? [])).size > 1;
  // A sentence that names one of several covers prices only that cover.
  const totals = candidates.filter(
    ({ token, isTotal }) =>
      !partialAmounts.has(token) && !(hasSeveralCovers && token.isInProse && token.cover && !isTotal),
  );
  return selectValue(
    totals.map((candidate) => {
      // An instalment supports the stated yearly premium that it rounds to.
      const stated = candidate.isDerived
        ? totals.find(({ value, isDerived }) => !isDerived && isClose(value, candidate.value))
        : undefined;
      return { ...candidate, value: (stated ?? candidate).value };
    }),
  );
}
