import { addDays, addMonths, addYears, type Day, countMonthsBetween, yearsBetween } from "@/shared/core/days";
import { calculateInstalment, calculateInterest, type Loan } from "./loan";

// The early-repayment fee of a housing loan under Act 257/2016, §§ 117 and 117a.

/** A fixation that began before this day keeps the old regime (Act 462/2023, art. XV). */
const NEW_REGIME_START: Day = "2024-09-01";
/** The statutory cap on administrative costs, and the top of the range charged under the old regime. */
const MAX_ADMIN_COST_CZK = 1000;
const OLD_REGIME_SALE_CAP_CZK = 50_000;
const SALE_WAITING_MONTHS = 24;
const REFIXING_WINDOW_MONTHS = 3;

interface Repayment {
  /** The balance and remaining term on `repaidOn`. */
  loan: Loan;
  repaidOn: Day;
  /** If null, the new regime is assumed, because its upper bound is higher. */
  fixationStart: Day | null;
  fixationEnd: Day;
  /** Defaults to the whole balance. */
  repaidCzk?: number;
  /** "hardship" includes a payout from loan insurance. */
  reason?: "sale" | "maritalSettlement" | "hardship";
  /** The contract date. The anniversary allowance applies only if it is known. */
  signedOn?: Day | null;
  /** The amount originally borrowed. Defaults to the balance, which is its lower bound. */
  originalAmount?: number | null;
  rateAnnouncedOn?: Day | null;
  /** The Czech National Bank's average rate for comparable loans. */
  referenceRatePct?: number;
  /** The administrative cost that the bank claims. */
  adminCostCzk?: number;
}

type FeeExemption = "fixationEnd" | "refixingWindow" | "anniversary" | NonNullable<Repayment["reason"]>;

export interface RepaymentFee {
  regime: "old" | "new";
  feeCzk: number;
  /** True if the exact fee depends on a figure missing from the input. */
  isUpperBound: boolean;
  exemption: FeeExemption | null;
}

export function getFeeRegime(fixationStart: Day | null): RepaymentFee["regime"] {
  return fixationStart !== null && fixationStart < NEW_REGIME_START ? "old" : "new";
}

/** The amount that is free to repay in the month before each contract anniversary: 25 % of the original loan. */
function calculateYearlyAllowance(originalAmount: number): number {
  return Math.floor(originalAmount / 4);
}

function countStartedMonthsLeft({ repaidOn, fixationEnd }: Repayment): number {
  return countMonthsBetween(repaidOn, addDays(fixationEnd, -1)) + 1;
}

function hasSaleWaitingPeriodPassed({ signedOn, fixationStart, repaidOn }: Repayment): boolean {
  // The contract is at least as old as its current fixation.
  const latestSigningDay = signedOn ?? fixationStart;
  return latestSigningDay !== null && countMonthsBetween(latestSigningDay, repaidOn) >= SALE_WAITING_MONTHS;
}

function calculateChargeableAmount(repayment: Repayment): number {
  const { loan, repaidOn, repaidCzk = loan.amount, signedOn, originalAmount } = repayment;
  if (!signedOn) return repaidCzk;
  const nextAnniversary = addYears(signedOn, yearsBetween(signedOn, repaidOn) + 1);
  if (repaidOn < addMonths(nextAnniversary, -1)) return repaidCzk;
  return Math.max(0, repaidCzk - calculateYearlyAllowance(originalAmount ?? loan.amount));
}

function findExemption(repayment: Repayment): FeeExemption | null {
  const { repaidOn, fixationStart, fixationEnd, rateAnnouncedOn, reason } = repayment;
  if (repaidOn >= fixationEnd) return "fixationEnd";
  if (
    rateAnnouncedOn &&
    repaidOn >= rateAnnouncedOn &&
    repaidOn <= addMonths(rateAnnouncedOn, REFIXING_WINDOW_MONTHS)
  ) {
    return "refixingWindow";
  }
  if (reason === "hardship") return reason;
  if (reason && getFeeRegime(fixationStart) === "new" && hasSaleWaitingPeriodPassed(repayment)) return reason;
  return calculateChargeableAmount(repayment) === 0 ? "anniversary" : null;
}

/** § 117a: the interest over `months` if the same instalment were paid at `referenceRatePct`. */
function calculateReferenceInterest(loan: Loan, referenceRatePct: number, months: number): number {
  const monthlyRate = referenceRatePct / 1200;
  if (monthlyRate === 0) return 0;
  const instalment = calculateInstalment(loan);
  const growth = (1 + monthlyRate) ** months;
  const balance = loan.amount * growth - (instalment * (growth - 1)) / monthlyRate;
  return instalment * months - (loan.amount - balance);
}

function calculateNewRegimeFee(repayment: Repayment, chargeableCzk: number): number {
  const { loan, referenceRatePct, adminCostCzk = MAX_ADMIN_COST_CZK } = repayment;
  const monthsLeft = countStartedMonthsLeft(repayment);
  const share = chargeableCzk / loan.amount;
  // 0.25 % per started year, at most 1 %.
  const percentageCap = (chargeableCzk * Math.min(Math.ceil(monthsLeft / 12), 4)) / 400;
  const interestLeft = calculateInterest(loan, monthsLeft) * share;
  if (referenceRatePct === undefined) return Math.min(percentageCap, interestLeft);
  const interestDifference =
    interestLeft - calculateReferenceInterest(loan, referenceRatePct, monthsLeft) * share;
  const bankLoss = Math.max(0, Math.min(adminCostCzk, MAX_ADMIN_COST_CZK) + interestDifference);
  return Math.min(percentageCap, interestLeft, bankLoss);
}

function calculateOldRegimeFee(repayment: Repayment, chargeableCzk: number): number {
  const { reason, adminCostCzk = MAX_ADMIN_COST_CZK } = repayment;
  const isCapped = reason === "sale" && hasSaleWaitingPeriodPassed(repayment);
  return isCapped ? Math.min(adminCostCzk, chargeableCzk / 100, OLD_REGIME_SALE_CAP_CZK) : adminCostCzk;
}

export function calculateRepaymentFee(repayment: Repayment): RepaymentFee {
  const regime = getFeeRegime(repayment.fixationStart);
  const exemption = findExemption(repayment);
  if (exemption) return { regime, feeCzk: 0, isUpperBound: false, exemption };

  const calculateFee = regime === "new" ? calculateNewRegimeFee : calculateOldRegimeFee;
  const feeCzk = Math.round(calculateFee(repayment, calculateChargeableAmount(repayment)));
  const isFigureMissing =
    repayment.adminCostCzk === undefined || (regime === "new" && repayment.referenceRatePct === undefined);
  return { regime, feeCzk, isUpperBound: feeCzk > 0 && isFigureMissing, exemption: null };
}
