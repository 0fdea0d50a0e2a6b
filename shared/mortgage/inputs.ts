import * as z from "zod";
import { phone } from "@/shared/core/contact-fields";
import type { Day } from "@/shared/core/days";
import { czk, day, longText, optional, percent, text, ticked, wholeNumber } from "@/shared/core/fields";
import { across } from "@/shared/core/problems";
import { brokenRule } from "@/shared/core/refusal";
import { findLtvProblem } from "./loan-to-value";
import { ENERGY_CLASSES } from "./offers";
import {
  DEFAULT_FIXATION_YEARS,
  FIXATION_YEARS,
  MAX_LOAN_CZK,
  MAX_TERM_YEARS,
  MIN_LOAN_CZK,
} from "./rate-card";

export const PURPOSES = ["buy", "build"] as const;
export const EMPLOYMENTS = ["employee", "selfEmployed"] as const;
export const MAX_RATE_PCT = 30;

const loanAmount = czk({ min: MIN_LOAN_CZK, max: MAX_LOAN_CZK });
const propertyValue = czk({ min: MIN_LOAN_CZK });
const monthlyAmount = czk({ max: 10_000_000 });
const termYears = wholeNumber({ min: 1, max: MAX_TERM_YEARS });
const ratePct = percent({ min: 0.1, max: MAX_RATE_PCT });
const energyClass = optional(z.enum(ENERGY_CLASSES));

/** The fields of step 1 from which the income check and the offers are calculated. */
export const pricedLoanSchema = z.object({
  amount: loanAmount,
  propertyValue,
  termYears,
  fixationYears: z.literal(FIXATION_YEARS).default(DEFAULT_FIXATION_YEARS),
  energyClass,
});
export type PricedLoan = z.infer<typeof pricedLoanSchema>;

/** Step 1 of an application. */
export const loanInputSchema = pricedLoanSchema
  .extend({ purpose: z.enum(PURPOSES).default("buy"), purchaseDate: optional(day) })
  .check(
    across(["amount", "propertyValue"], (loan) => findLtvProblem(loan.amount, loan.propertyValue)),
    across(
      ["fixationYears", "termYears"],
      (loan) =>
        loan.fixationYears > loan.termYears && {
          cs: "Fixace nemůže být delší než doba splácení. Zkraťte fixaci, nebo prodlužte splácení.",
          en: "The fixation cannot be longer than the term. Choose a shorter fixation or a longer term.",
        },
    ),
  );
export type LoanInput = z.infer<typeof loanInputSchema>;

export const applicationInputSchema = loanInputSchema.safeExtend({
  /** The running mortgage that this application replaces. */
  refinancesId: optional(z.uuid()),
});
export type ApplicationInput = z.infer<typeof applicationInputSchema>;

/** `amount` is today's balance and `termYears` the remaining term. */
export const runningLoanSchema = z.object({
  amount: czk({ min: 1000, max: MAX_LOAN_CZK }),
  ratePct,
  termYears,
});

export const existingInputSchema = runningLoanSchema
  .extend({
    fixationStart: day,
    fixationEnd: day,
    /** The next fixation, for which offers are priced. If null, it is as long as the running one. */
    fixationYears: optional(z.literal(FIXATION_YEARS)),
    provider: optional(text()),
    propertyValue: optional(propertyValue),
    energyClass,
    loanAmount: optional(loanAmount),
    signedOn: optional(day),
  })
  .check(
    across(
      ["fixationEnd", "fixationStart"],
      ({ fixationEnd, fixationStart }) =>
        fixationEnd <= fixationStart && {
          cs: "Fixace musí končit později, než začala.",
          en: "The fixation must end after it began.",
        },
    ),
    across(
      ["signedOn", "fixationStart"],
      ({ signedOn, fixationStart }) =>
        signedOn !== null &&
        signedOn > fixationStart && {
          cs: "Smlouva nemohla být podepsána až po začátku fixace.",
          en: "The contract cannot have been signed after the fixation began.",
        },
    ),
  );
export type ExistingInput = z.infer<typeof existingInputSchema>;

/** Step 2 of an application. */
export const incomeInputSchema = z.object({
  employment: z.enum(EMPLOYMENTS),
  monthlyIncome: monthlyAmount,
  coApplicantIncome: optional(monthlyAmount).transform((value) => value ?? 0),
  otherInstalments: optional(monthlyAmount).transform((value) => value ?? 0),
});
export type IncomeInput = z.infer<typeof incomeInputSchema>;

/** Step 5 of an application. */
export const submissionInputSchema = z.object({ phone, note: optional(longText(1000)), consent: ticked });
export type SubmissionInput = z.infer<typeof submissionInputSchema>;

export const signingInputSchema = z.object({
  loanAmount,
  fixationEnd: day,
  /** `provider` and `ratePct` default to those of the chosen offer. */
  provider: optional(text()),
  ratePct: optional(ratePct),
});
export type SigningInput = z.infer<typeof signingInputSchema>;

export const closingInputSchema = z.object({ reason: longText(500) });

export function assertFixationIsRunning(fixationStart: Day, fixationEnd: Day, today: Day): void {
  if (fixationStart > today) {
    const wording = {
      cs: "Zadejte začátek fixace, která už běží.",
      en: "Enter the start of the fixation that is running now.",
    };
    throw brokenRule("fixation_not_started", wording, "fixationStart");
  }
  if (fixationEnd < today) {
    const wording = {
      cs: "Tento den už uplynul. Zadejte konec současné fixace.",
      en: "That day has passed. Enter the end of the current fixation.",
    };
    throw brokenRule("fixation_ended", wording, "fixationEnd");
  }
}
