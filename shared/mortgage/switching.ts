import { findThreshold } from "./bisection";
import { calculateCost, type LoanCosts, roundRate } from "./cost";
import { calculateInterest, type Loan } from "./loan";

/** Two filings at 2,000 CZK: the new lien and the deletion of the old one. */
export const LAND_REGISTRY_FEES_CZK = 4000;

interface SwitchInput {
  /** The loan as it would continue at the current bank. */
  loan: Loan;
  offer: LoanCosts & { ratePct: number };
  /** The period for which both rates are known. */
  months: number;
  repaymentFeeCzk: number;
}

export interface SwitchComparison {
  interestSavingCzk: number;
  /** The repayment fee, land registry fees, and the offer's fees and add-ons over `months`. */
  costsCzk: number;
  /** Negative if staying is cheaper. */
  netSavingCzk: number;
  /** The first month in which the saving covers the costs; null if that is not within `months`. */
  breakEvenMonth: number | null;
}

function calculateMovingCost({ loan, offer, repaymentFeeCzk }: SwitchInput, months: number): number {
  const newLoan = { ...loan, ratePct: offer.ratePct };
  return calculateCost(newLoan, offer, months) + repaymentFeeCzk + LAND_REGISTRY_FEES_CZK;
}

function findBreakEvenMonth(input: SwitchInput): number | null {
  for (let month = 1; month <= input.months; month++) {
    if (calculateInterest(input.loan, month) >= calculateMovingCost(input, month)) return month;
  }
  return null;
}

export function compareSwitch(input: SwitchInput): SwitchComparison {
  const { loan, offer, months } = input;
  const stayingCost = calculateInterest(loan, months);
  const interestSavingCzk = stayingCost - calculateInterest({ ...loan, ratePct: offer.ratePct }, months);
  const netSavingCzk = stayingCost - calculateMovingCost(input, months);
  return {
    interestSavingCzk,
    costsCzk: interestSavingCzk - netSavingCzk,
    netSavingCzk,
    breakEvenMonth: netSavingCzk < 0 ? null : findBreakEvenMonth(input),
  };
}

/** The current bank's rate at which staying costs as much as moving. It ignores `loan.ratePct`. */
export function calculateBreakEvenRate(input: SwitchInput): number {
  const { loan, months } = input;
  const movingCost = calculateMovingCost(input, months);
  return roundRate(
    findThreshold(0, 100, (ratePct) => calculateInterest({ ...loan, ratePct }, months) > movingCost),
  );
}
