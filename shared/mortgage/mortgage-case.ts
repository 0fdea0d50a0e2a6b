import * as z from "zod";
import { type Day, countMonthsBetween } from "@/shared/core/days";
import { DOCUMENT_IDS } from "./documents";
import { EMPLOYMENTS, type PricedLoan, PURPOSES } from "./inputs";
import { calculateBalance, type Loan } from "./loan";
import { ENERGY_CLASSES, type LoanRequest, mortgageOfferSchema } from "./offers";
import { FIXATION_YEARS } from "./rate-card";

export const STEPS = ["loan", "income", "offer", "documents", "submission"] as const;
export type Step = (typeof STEPS)[number];

const optionalDay = z.iso.date().nullable();

const caseFields = {
  id: z.uuid(),
  /** A mortgage that the user already has is "signed". */
  status: z.enum(["draft", "submitted", "approved", "signed", "closed"]),
  /** The 1-based number of the first step that is not done; 5 once all are. */
  step: z.int(),
  doneSteps: z.array(z.enum(STEPS)),
  fixationYears: z.literal(FIXATION_YEARS),
  purpose: z.enum(PURPOSES),
  energyClass: z.enum(ENERGY_CLASSES).nullable(),
  purchaseDate: optionalDay,
  income: z
    .object({
      employment: z.enum(EMPLOYMENTS),
      monthlyIncome: z.int(),
      coApplicantIncome: z.int(),
      otherInstalments: z.int(),
    })
    .nullable(),
  offer: mortgageOfferSchema.extend({ validUntil: z.iso.date() }).nullable(),
  /** The documents that the user has ticked off. */
  documents: z.array(z.enum(DOCUMENT_IDS)),
  note: z.string().nullable(),
  submittedOn: optionalDay,
  approvedOn: optionalDay,
  closure: z
    .object({
      cause: z.enum(["adviser", "withdrawn", "refinanced"]),
      reason: z.string().nullable(),
      closedOn: z.iso.date(),
    })
    .nullable(),
  cashbackCzk: z.int(),
  refinancesId: z.uuid().nullable(),

  // The fields below describe the loan that is running. In an unsigned refinancing that is the old loan.
  provider: z.string().nullable(),
  ratePct: z.number().nullable(),
  fixationStart: optionalDay,
  fixationEnd: optionalDay,
  /** The amount originally borrowed. */
  loanAmount: z.int().nullable(),
  signedOn: optionalDay,
  /** The day on which `amount` was the balance and `termYears` the remaining term. Null until signed. */
  balanceOn: optionalDay,
};

export const applicationSchema = z.object({
  ...caseFields,
  kind: z.enum(["new", "refinancing"]),
  amount: z.int(),
  propertyValue: z.int(),
  termYears: z.int(),
});
export type Application = z.infer<typeof applicationSchema>;

/** A case created from a stored contract may lack any figure. */
const existingMortgageSchema = z.object({
  ...caseFields,
  kind: z.literal("existing"),
  amount: z.int().nullable(),
  propertyValue: z.int().nullable(),
  termYears: z.int().nullable(),
});

export const mortgageCaseSchema = z.discriminatedUnion("kind", [applicationSchema, existingMortgageSchema]);
export type MortgageCase = z.infer<typeof mortgageCaseSchema>;

/** What is stored; `presentCase` derives the rest. */
export type StoredCase = Omit<MortgageCase, "step">;

/** The first step that is not done, or the last step. */
export function getCurrentStep({ doneSteps }: Pick<StoredCase, "doneSteps">): Step {
  return STEPS.find((step) => !doneSteps.includes(step)) ?? "submission";
}

/** Reopens the offer step of a draft whose chosen offer has expired, and derives `step`. */
export function presentCase(stored: StoredCase, today: Day): MortgageCase {
  const isOfferExpired =
    stored.status === "draft" && stored.offer !== null && stored.offer.validUntil < today;
  const doneSteps = stored.doneSteps.filter((step) => step !== "offer" || !isOfferExpired);
  const step = STEPS.indexOf(getCurrentStep({ doneSteps })) + 1;
  return { ...stored, offer: isOfferExpired ? null : stored.offer, doneSteps, step } as MortgageCase;
}

/** The running loan's balance and remaining term on `day`. Null if a figure is unknown or it is repaid. */
export function getRunningLoan(mortgageCase: MortgageCase, day: Day): Loan | null {
  const { amount, ratePct, termYears, balanceOn } = mortgageCase;
  if (amount === null || ratePct === null || termYears === null) return null;
  const loan = { amount, ratePct, months: termYears * 12 };
  const paidMonths = balanceOn ? Math.max(0, countMonthsBetween(balanceOn, day)) : 0;
  if (paidMonths >= loan.months) return null;
  return { amount: calculateBalance(loan, paidMonths), ratePct, months: loan.months - paidMonths };
}

/** Today's balance and remaining term, as forms show them. Falls back to the stored values if a figure is missing. */
export function getRemainingLoan(
  mortgageCase: MortgageCase,
  today: Day,
): Pick<MortgageCase, "amount" | "termYears"> {
  const loan = getRunningLoan(mortgageCase, today);
  return loan ? { amount: loan.amount, termYears: Math.max(1, Math.round(loan.months / 12)) } : mortgageCase;
}

export function getApplicationRequest(application: PricedLoan & Pick<Application, "kind">): LoanRequest {
  const { kind, amount, propertyValue, termYears, fixationYears, energyClass } = application;
  const isRefinancing = kind === "refinancing";
  return { amount, propertyValue, months: termYears * 12, fixationYears, energyClass, isRefinancing };
}

/** What to price on `day`: the loan applied for, or the refinancing of a running loan. */
export function getLoanRequest(mortgageCase: MortgageCase, day: Day): LoanRequest | null {
  if (mortgageCase.kind !== "existing" && mortgageCase.status !== "signed") {
    return getApplicationRequest(mortgageCase);
  }
  const loan = getRunningLoan(mortgageCase, day);
  if (!loan) return null;
  const { propertyValue, fixationYears, energyClass } = mortgageCase;
  return {
    amount: loan.amount,
    propertyValue,
    months: loan.months,
    fixationYears,
    energyClass,
    isRefinancing: true,
  };
}
