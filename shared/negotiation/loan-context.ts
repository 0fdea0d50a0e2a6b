import * as z from "zod";
import { addMonths, type Day, countMonthsBetween } from "@/shared/core/days";
import { fold } from "@/shared/core/language";
import { conflict } from "@/shared/core/refusal";
import {
  calculateInstalment,
  calculateInterest,
  calculateRepaymentFee,
  findThreshold,
  getFixationMonths,
  getLoanRequest,
  type Loan,
  type LoanRequest,
  type MortgageCase,
} from "@/shared/mortgage";

/** A new mortgage, the end of a fixation, or moving to another bank during a fixation. */
export const SITUATIONS = ["new", "refix", "move"] as const;
export type Situation = (typeof SITUATIONS)[number];

/** The unit in which discounts are valued, in percentage points. */
export const RATE_STEP_POINTS = 0.1;
/** Banks agree a rate up to a year ahead, so a fixation that ends within this period is a refixing. */
const REFIX_HORIZON_MONTHS = 12;

/** A loan without its rate, and the period over which every rate and offer is compared. */
export const comparisonBasisSchema = z.object({ amount: z.int(), months: z.int(), periodMonths: z.int() });
export type ComparisonBasis = z.infer<typeof comparisonBasisSchema>;

export interface LoanContext extends LoanRequest, ComparisonBasis {
  situation: Situation;
  today: Day;
  /** The day from which a negotiated rate would apply. */
  startDay: Day;
  currentBank: string | null;
  /** Null for a new loan, and if the stored day is unknown or has passed. */
  fixationEnd: Day | null;
  /** The upper bound of the early repayment fee on `startDay`. */
  repaymentFeeCzk: number;
}

function getCompleteRequest(mortgageCase: MortgageCase, day: Day): LoanRequest {
  const request = getLoanRequest(mortgageCase, day);
  if (request) return request;
  throw conflict("case_incomplete", {
    cs: "Pro plán potřebujeme aktuální zůstatek, sazbu a splatnost, která sahá za konec fixace.",
    en: "For a plan we need the current balance, the rate, and a term that runs beyond the fixation.",
  });
}

export function buildLoanContext(mortgageCase: MortgageCase, today: Day): LoanContext {
  const { kind, status, provider, ratePct, fixationStart, fixationEnd, signedOn, loanAmount } = mortgageCase;

  function createContext(situation: Situation, startDay: Day): LoanContext {
    const request = getCompleteRequest(mortgageCase, startDay);
    const periodMonths = getFixationMonths(request);
    return {
      ...request,
      situation,
      today,
      startDay,
      periodMonths,
      currentBank: provider,
      fixationEnd: null,
      repaymentFeeCzk: 0,
    };
  }

  if (kind === "new" && status !== "signed") return createContext("new", today);
  if (fixationEnd === null || fixationEnd < today || ratePct === null) return createContext("refix", today);
  if (fixationEnd <= addMonths(today, REFIX_HORIZON_MONTHS)) {
    return { ...createContext("refix", fixationEnd), fixationEnd };
  }

  const context = createContext("move", today);
  const { feeCzk } = calculateRepaymentFee({
    loan: createLoan(context, ratePct),
    repaidOn: today,
    fixationStart,
    fixationEnd,
    signedOn,
    originalAmount: loanAmount,
  });
  // The current rate is known only until `fixationEnd`, so the comparison stops there.
  const periodMonths = Math.min(context.periodMonths, countMonthsBetween(today, fixationEnd));
  return { ...context, fixationEnd, periodMonths, repaymentFeeCzk: feeCzk };
}

export function isCurrentBank({ currentBank }: LoanContext, bank: string): boolean {
  return currentBank !== null && fold(currentBank) === fold(bank);
}

export function createLoan({ amount, months }: ComparisonBasis, ratePct: number): Loan {
  return { amount, months, ratePct };
}

interface RateSaving {
  monthlyCzk: number;
  /** Interest saved over `periodMonths`. */
  periodCzk: number;
}

export function calculateRateSaving(
  basis: ComparisonBasis,
  fromRatePct: number,
  toRatePct: number,
): RateSaving {
  const [before, after] = [createLoan(basis, fromRatePct), createLoan(basis, toRatePct)];
  return {
    monthlyCzk: calculateInstalment(before) - calculateInstalment(after),
    periodCzk: calculateInterest(before, basis.periodMonths) - calculateInterest(after, basis.periodMonths),
  };
}

/** The highest two-decimal rate whose interest over `periodMonths` is at most `maxInterestCzk`; 0 if none. */
export function findHighestRate(basis: ComparisonBasis, maxInterestCzk: number): number {
  const thresholdPct = findThreshold(
    0,
    100,
    (ratePct) => calculateInterest(createLoan(basis, ratePct), basis.periodMonths) > maxInterestCzk,
  );
  return Math.floor(thresholdPct * 100) / 100;
}
