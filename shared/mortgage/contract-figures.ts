import type { Day } from "@/shared/core/days";
import { clamp } from "@/shared/core/money";
import { MAX_RATE_PCT } from "./inputs";
import { calculateInstalment, calculateTermMonths } from "./loan";
import { getRemainingLoan, getRunningLoan, type MortgageCase } from "./mortgage-case";
import { MAX_LOAN_CZK, MAX_TERM_YEARS } from "./rate-card";
import type { CaseChange } from "./transitions";

// A running mortgage and its stored contracts state the same figures. These functions map between the two.

/** What a stored contract states about a mortgage. */
export interface ContractFigures {
  provider?: string | null;
  /** The amount borrowed on `startDate`; without `startDate` it is taken as today's balance. */
  amount?: number | null;
  ratePct?: number | null;
  instalmentCzk?: number | null;
  startDate?: Day | null;
  fixationEnd?: Day | null;
}

function pickChangedFigures(previous: ContractFigures, updated: ContractFigures): ContractFigures {
  return Object.fromEntries(
    Object.entries(updated).filter(([name, value]) => value !== previous[name as keyof ContractFigures]),
  );
}

/** Omits unknown and out-of-range figures, so an update keeps what the user entered. */
function mapStatedFigures({
  provider,
  amount,
  ratePct,
  startDate,
  fixationEnd,
}: ContractFigures): CaseChange {
  const change: CaseChange = {};
  if (provider) change.provider = provider;
  if (fixationEnd) change.fixationEnd = fixationEnd;
  if (startDate) change.signedOn = startDate;
  if (ratePct && ratePct > 0 && ratePct <= MAX_RATE_PCT) change.ratePct = ratePct;
  if (amount && amount > 0 && amount <= MAX_LOAN_CZK) change.loanAmount = Math.round(amount);
  return change;
}

/** `amount`, `termYears` and `balanceOn` are only meaningful together, so this returns all or none. */
function deriveTerm(amount: number, ratePct: number, instalmentCzk: number, balanceOn: Day): CaseChange {
  const months = calculateTermMonths(amount, ratePct, instalmentCzk);
  if (months === null) return {};
  return { amount, termYears: clamp(Math.round(months / 12), 1, MAX_TERM_YEARS), balanceOn };
}

/** For a case that has no source other than its contract. */
export function mapContractFigures(figures: ContractFigures, today: Day): CaseChange {
  const { instalmentCzk, startDate } = figures;
  const change = mapStatedFigures(figures);
  if (!change.loanAmount || !change.ratePct || !instalmentCzk) return change;
  return { ...change, ...deriveTerm(change.loanAmount, change.ratePct, instalmentCzk, startDate ?? today) };
}

/** For a case that a person filled in. It takes only the edited figures and keeps its balance. */
export function mapContractEdit(
  current: MortgageCase,
  previous: ContractFigures,
  updated: ContractFigures,
  today: Day,
): CaseChange {
  const edited = pickChangedFigures(previous, updated);
  const change = mapStatedFigures(edited);
  if (current.kind !== "existing") {
    // These two were recorded at signing, and the cashback depends on them.
    delete change.loanAmount;
    delete change.signedOn;
  }
  if (change.fixationEnd && current.fixationStart && change.fixationEnd <= current.fixationStart)
    delete change.fixationEnd;

  const loan = getRunningLoan(current, today);
  const isPaymentEdited = Boolean(change.ratePct ?? edited.instalmentCzk);
  if (!loan || !isPaymentEdited || !updated.instalmentCzk) return change;
  return {
    ...change,
    ...deriveTerm(loan.amount, change.ratePct ?? loan.ratePct, updated.instalmentCzk, today),
  };
}

function getStatedFigures({
  provider,
  loanAmount,
  ratePct,
  signedOn,
  fixationEnd,
}: MortgageCase): ContractFigures {
  return { provider, amount: loanAmount, ratePct, startDate: signedOn, fixationEnd };
}

/** The figures that the user's edit of a running mortgage changed. */
export function getEditedFigures(previous: MortgageCase, updated: MortgageCase, today: Day): ContractFigures {
  const edited = pickChangedFigures(getStatedFigures(previous), getStatedFigures(updated));
  // The form rounds the term to whole years. That alone must not replace the contract's exact instalment.
  const { amount, termYears } = getRemainingLoan(previous, today);
  const isLoanEdited = "ratePct" in edited || amount !== updated.amount || termYears !== updated.termYears;
  const loan = getRunningLoan(updated, today);
  return loan && isLoanEdited ? { ...edited, instalmentCzk: calculateInstalment(loan) } : edited;
}
