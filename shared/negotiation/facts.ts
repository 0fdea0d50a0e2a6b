import {
  addDays,
  addMonths,
  addYears,
  type Day,
  daysBetween,
  countMonthsBetween,
  yearsBetween,
} from "@/shared/core/days";
import type { FinancialProfile } from "@/shared/health";
import {
  assessAffordability,
  calculateLtvExcess,
  calculateLtvPct,
  evaluateMove,
  getFeeRegime,
  isEnergyEfficient,
  LTV_BANDS,
  type MortgageCard,
  type MortgageCase,
  WARNING_LTV_PCT,
  YOUNG_APPLICANT_AGE,
} from "@/shared/mortgage";
import {
  buildLoanContext,
  calculateRateSaving,
  type LoanContext,
  RATE_STEP_POINTS,
  type Situation,
} from "./loan-context";
import { getOfferFacts, type OfferFacts } from "./offer-facts";
import { type RankedOffer, rankOffers } from "./offer-ranking";
import type { BankOffer } from "./offers";
import { listCardQuotes, listOfferQuotes, type Quote } from "./quotes";
import { getRateFacts, type RateFacts } from "./rate-facts";
import type { Figures } from "./templates";

/** The average new mortgage in January 2026 (ČBA Hypomonitor). */
const LARGE_LOAN_CZK = 4_500_000;
/** The next lower band is a near miss if at most this percentage of the loan separates it. */
const NEAR_MISS_PCT = 10;
/** Act 257/2016, § 102(3). */
const RATE_NOTICE_MONTHS = 3;
/** Roughly the time that another bank needs to value the property and approve the loan. */
const MIN_LEAD_DAYS = 60;

type Borrower = Pick<
  FinancialProfile,
  "age" | "monthlyIncome" | "householdSize" | "dependants" | "debts" | "mortgageDebt"
>;

export interface NegotiationInput {
  mortgageCase: MortgageCase;
  /** Oldest first. */
  offers: readonly BankOffer[];
  cards: readonly MortgageCard[];
  /** Null before onboarding. */
  borrower: Borrower | null;
  fullName: string;
  today: Day;
}

/** Everything that content may test in `isApplicable` or use as a placeholder. */
export interface CaseFacts extends RateFacts, OfferFacts {
  situation: Situation;
  /** False while an adviser has the application, and after it is closed. */
  isEditable: boolean;
  isUnder36: boolean;
  isHighLtv: boolean;
  isLargeLoan: boolean;
  isEnergyEfficient: boolean;
  isIncomeTight: boolean;
  isTimeShort: boolean;
  /** The last day for the bank to announce the next rate has passed. */
  hasNoticeDayPassed: boolean;
}

export interface CaseAnalysis {
  context: LoanContext;
  facts: CaseFacts;
  offers: RankedOffer[];
  /** The rate from which the worth of a discount is measured. */
  baseRatePct: number | null;
}

function getNearMissFigures(
  context: LoanContext,
  cards: readonly MortgageCard[],
  bestQuote?: Quote,
): Figures {
  const { amount, propertyValue } = context;
  if (propertyValue === null) return {};
  const bandLtv = LTV_BANDS.filter((band) => calculateLtvExcess(amount, propertyValue, band) > 0).at(-1);
  if (bandLtv === undefined) return {};
  const bandGapCzk = calculateLtvExcess(amount, propertyValue, bandLtv);
  if (bandGapCzk * 100 > amount * NEAR_MISS_PCT) return {};

  const reducedLoan = { ...context, amount: amount - bandGapCzk };
  const [reducedQuote] = listCardQuotes(cards, reducedLoan);
  // Without prices, only the 80 % limit is known to matter at most banks.
  if (!bestQuote || !reducedQuote) return bandLtv === WARNING_LTV_PCT ? { bandLtv, bandGapCzk } : {};
  // Both rates are applied to the reduced loan, so interest on money that is not borrowed is not counted.
  const bandSavingCzk = calculateRateSaving(reducedLoan, bestQuote.ratePct, reducedQuote.ratePct).periodCzk;
  return bandSavingCzk > 0 ? { bandLtv, bandGapCzk, bandSavingCzk } : {};
}

/** What leaving before the fixation ends costs or saves. */
function getEarlyExitFigures({ mortgageCase, cards }: NegotiationInput, context: LoanContext): Figures {
  const { situation, today, fixationEnd, repaymentFeeCzk } = context;
  if (situation === "move") {
    // The old regime has no statutory cap, so its figure must not be quoted to a bank as one.
    const hasCap = getFeeRegime(mortgageCase.fixationStart) === "new";
    return hasCap ? { feeCapCzk: repaymentFeeCzk } : { usualFeeCzk: repaymentFeeCzk };
  }
  const earlyMove = fixationEnd === null ? null : evaluateMove(mortgageCase, cards, today);
  if (!earlyMove) return {};
  const { netSavingCzk } = earlyMove;
  return netSavingCzk >= 0 ? { earlyMoveSavingCzk: netSavingCzk } : { earlyMoveLossCzk: -netSavingCzk };
}

function getDateFacts(
  mortgageCase: MortgageCase,
  context: LoanContext,
): Figures & Pick<CaseFacts, "isTimeShort" | "hasNoticeDayPassed"> {
  const { purchaseDate, signedOn } = mortgageCase;
  const { situation, today } = context;
  const fixationEnd = context.fixationEnd ?? undefined;
  const purchaseDay =
    situation === "new" && purchaseDate !== null && purchaseDate >= today ? purchaseDate : undefined;
  const deadline = fixationEnd ?? purchaseDay;
  const noticeDay = fixationEnd && addMonths(fixationEnd, -RATE_NOTICE_MONTHS);
  return {
    fixationEnd,
    purchaseDay,
    noticeDay,
    hasNoticeDayPassed: noticeDay !== undefined && noticeDay < today,
    payoffDay: situation === "move" ? addDays(today, MIN_LEAD_DAYS) : fixationEnd,
    anniversaryDay: signedOn ? addYears(signedOn, yearsBetween(signedOn, today) + 1) : undefined,
    timeLeft: deadline ? countMonthsBetween(today, deadline) : undefined,
    isTimeShort: deadline !== undefined && daysBetween(today, deadline) < MIN_LEAD_DAYS,
  };
}

function getIncomeFacts(
  { mortgageCase, borrower }: NegotiationInput,
  context: LoanContext,
  ratePct: number | null,
): Pick<CaseFacts, "incomeShare" | "isIncomeTight"> {
  if (borrower === null || ratePct === null) return { isIncomeTight: false };
  const budget = mortgageCase.income ?? {
    monthlyIncome: borrower.monthlyIncome,
    coApplicantIncome: 0,
    otherInstalments: 0,
  };
  const { verdict, incomeSharePct } = assessAffordability({ ...context, ratePct }, budget, borrower);
  return { incomeShare: incomeSharePct ?? undefined, isIncomeTight: verdict !== "comfortable" };
}

function getTenthFigures(context: LoanContext, ratePct: number): Figures {
  const { monthlyCzk, periodCzk } = calculateRateSaving(context, ratePct, ratePct - RATE_STEP_POINTS);
  return { tenthMonthlyCzk: monthlyCzk, tenthCzk: periodCzk };
}

export function analyzeCase(input: NegotiationInput): CaseAnalysis {
  const { mortgageCase, cards, borrower } = input;
  const context = buildLoanContext(mortgageCase, input.today);
  const offers = rankOffers(input.offers, context);
  const cardQuotes = listCardQuotes(cards, context);
  const currentRate = mortgageCase.ratePct ?? undefined;
  const rateInput = { context, currentRate, offerQuotes: listOfferQuotes(offers), cardQuotes };
  const rateFacts = getRateFacts(rateInput);
  const baseRatePct = rateFacts.startRate ?? currentRate ?? null;
  const ltv =
    context.propertyValue === null ? undefined : calculateLtvPct(context.amount, context.propertyValue);

  const facts: CaseFacts = {
    situation: context.situation,
    fullName: input.fullName || undefined,
    amountCzk: context.amount,
    term: context.months,
    fixation: context.fixationYears * 12,
    period: context.periodMonths,
    currentRate,
    ltv,
    energyClass: context.energyClass ?? undefined,
    isEditable: mortgageCase.status === "draft" || mortgageCase.status === "signed",
    isUnder36: borrower !== null && borrower.age < YOUNG_APPLICANT_AGE,
    isHighLtv: ltv !== undefined && ltv > WARNING_LTV_PCT,
    isLargeLoan: context.amount >= LARGE_LOAN_CZK,
    isEnergyEfficient: isEnergyEfficient(context.energyClass),
    ...rateFacts,
    ...getOfferFacts(offers, rateInput),
    ...getEarlyExitFigures(input, context),
    ...getNearMissFigures(context, cards, cardQuotes[0]),
    ...getDateFacts(mortgageCase, context),
    ...getIncomeFacts(input, context, baseRatePct),
    ...(baseRatePct !== null && getTenthFigures(context, baseRatePct)),
  };
  return { context, facts, offers, baseRatePct };
}
