import { addMonths, type Day, countMonthsBetween } from "@/shared/core/days";
import { fold } from "@/shared/core/language";
import { getLoanRequest, getRunningLoan, type MortgageCase } from "./mortgage-case";
import { getFixationMonths, type MortgageOffer, priceCards } from "./offers";
import type { MortgageCard } from "./rate-card";
import { calculateRepaymentFee, type RepaymentFee } from "./repayment-fee";
import { compareSwitch, type SwitchComparison } from "./switching";

const PROMPT_LEAD_MONTHS = 6;

interface RefinancingScenario extends SwitchComparison {
  /** Another bank's cheapest offer for the balance on the day of the move. */
  offer: MortgageOffer;
  fee: RepaymentFee;
  /** The period over which the offer is compared with the current rate. */
  months: number;
}

export interface RefinancingAssessment {
  verdict: "moveNow" | "moveAtFixationEnd" | "stay";
  /** Moving today, compared until the current fixation ends. */
  now: RefinancingScenario;
  /** Moving at the fixation's end at today's prices, compared over the new fixation. */
  atFixationEnd: RefinancingScenario | null;
}

export function getRefinancePromptDay(fixationEnd: Day): Day {
  return addMonths(fixationEnd, -PROMPT_LEAD_MONTHS);
}

export function isInPromptPeriod(fixationEnd: Day, today: Day): boolean {
  return today >= getRefinancePromptDay(fixationEnd) && today <= fixationEnd;
}

/** Moving to the cheapest other bank on `repaidOn`. Null if a figure is missing or no card covers the loan. */
export function evaluateMove(
  mortgageCase: MortgageCase,
  cards: readonly MortgageCard[],
  repaidOn: Day,
): RefinancingScenario | null {
  const { fixationStart, fixationEnd, signedOn, loanAmount: originalAmount } = mortgageCase;
  const loan = getRunningLoan(mortgageCase, repaidOn);
  const request = getLoanRequest(mortgageCase, repaidOn);
  const rivalCards = cards.filter(({ provider }) => fold(provider) !== fold(mortgageCase.provider ?? ""));
  const [offer] = request ? priceCards(rivalCards, request) : [];
  if (!loan || !request || !offer || !fixationEnd) return null;

  const fee = calculateRepaymentFee({ loan, repaidOn, fixationStart, fixationEnd, signedOn, originalAmount });
  const newFixationMonths = getFixationMonths(request);
  const months =
    repaidOn < fixationEnd
      ? Math.min(newFixationMonths, countMonthsBetween(repaidOn, fixationEnd))
      : newFixationMonths;
  return { ...compareSwitch({ loan, offer, months, repaymentFeeCzk: fee.feeCzk }), offer, fee, months };
}

/** Returns null if a figure is missing, the fixation has ended, or no card covers the loan. */
export function assessRefinancing(
  mortgageCase: MortgageCase,
  cards: readonly MortgageCard[],
  today: Day,
): RefinancingAssessment | null {
  const { fixationEnd } = mortgageCase;
  if (!fixationEnd || fixationEnd < today) return null;
  const now = evaluateMove(mortgageCase, cards, today);
  if (!now) return null;

  // Today's prices say little about a fixation that ends after the prompt period.
  const isEndNear = isInPromptPeriod(fixationEnd, today);
  const atFixationEnd = isEndNear ? evaluateMove(mortgageCase, cards, fixationEnd) : null;
  if (now.netSavingCzk > 0) return { verdict: "moveNow", now, atFixationEnd };
  const isWorthWaiting = atFixationEnd !== null && atFixationEnd.netSavingCzk > 0;
  return { verdict: isWorthWaiting ? "moveAtFixationEnd" : "stay", now, atFixationEnd };
}
