import { addMonths, addYears, type Day, daysBetween, countMonthsBetween } from "@/shared/core/days";
import { findThreshold } from "./bisection";
import { calculateInstalment, calculateInterest, type Loan } from "./loan";

const MAX_APR_PCT = 10_000;

/** Fees and required add-ons, on top of interest. */
export interface LoanCosts {
  upfrontCzk: number;
  monthlyCzk: number;
}

interface PaymentPlan {
  /** The drawdown less the costs paid at the start. */
  netAmount: number;
  payment: number;
  paymentCount: number;
  periodMonths: number;
  /** Paid together with the last payment. */
  balloonPayment?: number;
  /** If omitted, the first payment is one period after the drawdown. */
  dates?: { drawdown: Day; firstPayment: Day };
}

/** Rounds a percentage to the two decimals in which rates are quoted. */
export function roundRate(ratePct: number): number {
  return Math.round(ratePct * 100) / 100;
}

/** Act 257/2016, annex 1: whole periods are counted back from the payment, then the leftover days. */
function calculateYearsToFirstPayment({ dates, periodMonths }: PaymentPlan): number {
  if (!dates) return periodMonths / 12;
  const { drawdown, firstPayment } = dates;
  const wholeMonths = Math.floor(countMonthsBetween(drawdown, firstPayment) / periodMonths) * periodMonths;
  const leftoverEnd = addMonths(firstPayment, -wholeMonths);
  const daysInYear = daysBetween(addYears(leftoverEnd, -1), leftoverEnd);
  return wholeMonths / 12 + daysBetween(drawdown, leftoverEnd) / daysInYear;
}

/** The unrounded percentage that solves the statutory APR equation (Act 257/2016, annex 1). */
export function solveApr(plan: PaymentPlan): number {
  const { netAmount, payment, paymentCount, periodMonths, balloonPayment = 0 } = plan;
  const yearsToFirstPayment = calculateYearsToFirstPayment(plan);
  return findThreshold(0, MAX_APR_PCT, (aprPct) => {
    const growth = 1 + aprPct / 100;
    const discount = growth ** (-periodMonths / 12);
    const valueAtFirstPayment =
      (payment * (1 - discount ** paymentCount)) / (1 - discount) +
      balloonPayment * discount ** (paymentCount - 1);
    return valueAtFirstPayment * growth ** -yearsToFirstPayment < netAmount;
  });
}

/** The statutory APR, which assumes that the first rate holds for the whole term. */
export function calculateApr(loan: Loan, { upfrontCzk, monthlyCzk }: LoanCosts): number {
  return roundRate(
    solveApr({
      netAmount: loan.amount - upfrontCzk,
      payment: calculateInstalment(loan) + monthlyCzk,
      paymentCount: loan.months,
      periodMonths: 1,
    }),
  );
}

/** Interest, fees and add-ons over the first `months` months. Repaid principal is not a cost. */
export function calculateCost(loan: Loan, { upfrontCzk, monthlyCzk }: LoanCosts, months: number): number {
  return calculateInterest(loan, months) + upfrontCzk + monthlyCzk * Math.min(months, loan.months);
}
