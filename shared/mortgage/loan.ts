import { clamp } from "@/shared/core/money";

// Annuity formulas in closed form: the monthly rate is ratePct / 1200 and payments are in arrears.
// Intermediate values are not rounded; each exported result is rounded once to a whole unit of `amount`.

export interface Loan {
  amount: number;
  ratePct: number;
  months: number;
}

interface ScheduleRow {
  /** The last month of the period, counted from 1. */
  month: number;
  interestCzk: number;
  principalCzk: number;
  balanceCzk: number;
}

/** The present value of a payment of 1 in each of `months` months. */
function calculateAnnuityFactor(ratePct: number, months: number): number {
  const monthlyRate = ratePct / 1200;
  return monthlyRate === 0 ? months : -Math.expm1(-months * Math.log1p(monthlyRate)) / monthlyRate;
}

function calculateExactInstalment({ amount, ratePct, months }: Loan): number {
  return amount / calculateAnnuityFactor(ratePct, months);
}

function calculateExactBalance(loan: Loan, paidMonths: number): number {
  return calculateExactInstalment(loan) * calculateAnnuityFactor(loan.ratePct, loan.months - paidMonths);
}

function calculateExactInterest(loan: Loan, startMonth: number, endMonth: number): number {
  const principal = calculateExactBalance(loan, startMonth) - calculateExactBalance(loan, endMonth);
  return Math.max(0, calculateExactInstalment(loan) * (endMonth - startMonth) - principal);
}

export function calculateInstalment(loan: Loan): number {
  return Math.round(calculateExactInstalment(loan));
}

export function calculateBalance(loan: Loan, afterMonths: number): number {
  return Math.round(calculateExactBalance(loan, clamp(afterMonths, 0, loan.months)));
}

/** The interest paid in the first `months` months. */
export function calculateInterest(loan: Loan, months: number): number {
  return Math.round(calculateExactInterest(loan, 0, clamp(months, 0, loan.months)));
}

/** One row per `periodMonths`. The principal is a difference of rounded balances, so it sums to `amount`. */
export function buildSchedule(loan: Loan, periodMonths = 12): ScheduleRow[] {
  return Array.from({ length: Math.ceil(loan.months / periodMonths) }, (_, index) => {
    const startMonth = index * periodMonths;
    const month = Math.min(startMonth + periodMonths, loan.months);
    const balanceCzk = calculateBalance(loan, month);
    return {
      month,
      interestCzk: Math.round(calculateExactInterest(loan, startMonth, month)),
      principalCzk: calculateBalance(loan, startMonth) - balanceCzk,
      balanceCzk,
    };
  });
}

/** The largest amount that `instalmentCzk` repays in `months`. */
export function calculatePrincipal(instalmentCzk: number, ratePct: number, months: number): number {
  return Math.floor(instalmentCzk * calculateAnnuityFactor(ratePct, months));
}

/** The months that `instalmentCzk` needs to repay `amount`, or null if it does not cover the interest. */
export function calculateTermMonths(amount: number, ratePct: number, instalmentCzk: number): number | null {
  const monthlyRate = ratePct / 1200;
  if (instalmentCzk <= amount * monthlyRate) return null;
  if (monthlyRate === 0) return Math.round(amount / instalmentCzk);
  return Math.round(-Math.log1p((-amount * monthlyRate) / instalmentCzk) / Math.log1p(monthlyRate));
}
