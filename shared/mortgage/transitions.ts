import { mortgageCashback } from "@/shared/cashback";
import type { Day } from "@/shared/core/days";
import type { Wording } from "@/shared/core/language";
import { brokenRule, conflict } from "@/shared/core/refusal";
import { assertFixationIsRunning, type SigningInput } from "./inputs";
import { findLtvProblem } from "./loan-to-value";
import type { Application, MortgageCase, StoredCase } from "./mortgage-case";

// Each transition validates the case's status and returns the fields to store.

export type CaseStatus = MortgageCase["status"];
export type CaseChange = Partial<Omit<StoredCase, "id" | "kind">>;
export type Closure = NonNullable<MortgageCase["closure"]>;

const STATUS_CONFLICTS: Record<CaseStatus, Wording> = {
  draft: { cs: "Tato žádost ještě není odeslaná.", en: "This application has not been sent yet." },
  submitted: {
    cs: "Tato žádost je odeslaná a čeká na schválení.",
    en: "This application has been sent and is awaiting approval.",
  },
  approved: { cs: "Tato žádost už je schválená.", en: "This application is already approved." },
  signed: { cs: "Tato hypotéka už je podepsaná.", en: "This mortgage is already signed." },
  closed: { cs: "Tento případ už je uzavřený.", en: "This case is already closed." },
};

export function assertStatus({ status }: MortgageCase, ...allowed: CaseStatus[]): void {
  if (!allowed.includes(status)) throw conflict(`mortgage_${status}`, STATUS_CONFLICTS[status]);
}

/** Only applications have these statuses, so the check also narrows the type. */
export function assertApplicationStatus(
  mortgageCase: MortgageCase,
  ...allowed: ("draft" | "submitted" | "approved")[]
): asserts mortgageCase is Application {
  assertStatus(mortgageCase, ...allowed);
}

export function isAwaitingDecision({ status }: MortgageCase): boolean {
  return status === "submitted" || status === "approved";
}

export function approveCase(mortgageCase: MortgageCase, today: Day): CaseChange {
  assertStatus(mortgageCase, "submitted");
  return { status: "approved", approvedOn: today };
}

export function signCase(mortgageCase: MortgageCase, input: SigningInput, today: Day): CaseChange {
  assertApplicationStatus(mortgageCase, "approved");
  const { loanAmount, fixationEnd } = input;
  assertFixationIsRunning(today, fixationEnd, today);
  const ltvProblem = findLtvProblem(loanAmount, mortgageCase.propertyValue);
  if (ltvProblem) throw brokenRule("ltv_exceeded", ltvProblem, "loanAmount");
  return {
    status: "signed",
    amount: loanAmount,
    loanAmount,
    cashbackCzk: mortgageCashback(loanAmount),
    provider: input.provider ?? mortgageCase.offer?.provider ?? null,
    ratePct: input.ratePct ?? mortgageCase.offer?.ratePct ?? null,
    signedOn: today,
    balanceOn: today,
    fixationStart: today,
    fixationEnd,
  };
}

export function closeCase(mortgageCase: MortgageCase, closure: Closure): CaseChange {
  assertStatus(mortgageCase, "submitted", "approved");
  return { status: "closed", closure, cashbackCzk: 0 };
}

/** Closes the loan that a signed refinancing repays. */
export function markRefinanced(today: Day): CaseChange {
  return { status: "closed", closure: { cause: "refinanced", reason: null, closedOn: today } };
}

/** A submitted case has a cashback entry and a work item that refer to it. */
export function canDeleteCase({ submittedOn }: MortgageCase): boolean {
  return submittedOn === null;
}

export function assertDeletable(mortgageCase: MortgageCase): void {
  if (canDeleteCase(mortgageCase)) return;
  throw conflict("mortgage_not_deletable", {
    cs: "Odeslanou žádost už nelze smazat.",
    en: "An application that has been sent cannot be deleted.",
  });
}
