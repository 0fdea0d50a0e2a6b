import * as z from "zod";
import { ADULT_AGE, OLDEST_AGE } from "@/shared/accounts";
import { czk, instant, wholeNumber } from "@/shared/core/fields";
import { across } from "@/shared/core/problems";
import { conflict, type Refusal } from "@/shared/core/refusal";

const MOST_MONTHLY_CZK = 10_000_000;

export const profileInputSchema = z
  .object({
    age: wholeNumber({
      min: ADULT_AGE,
      max: OLDEST_AGE,
      tooSmall: { cs: "Opora je pro dospělé od 18 let.", en: "Opora is for adults aged 18 or over." },
    }),
    householdSize: wholeNumber({ min: 1, max: 20 }),
    dependants: wholeNumber({ max: 20 }),
    monthlyIncome: czk({ max: MOST_MONTHLY_CZK }),
    monthlyExpenses: czk({ max: MOST_MONTHLY_CZK }),
    savings: czk(),
    debts: czk(),
    /** The part of `debts` that is a mortgage. */
    mortgageDebt: czk().default(0),
    ownsHome: z.boolean(),
    /** The kind of the first home, when this answer makes one. */
    homeKind: z.enum(["flat", "house"]).default("flat"),
    ownsCar: z.boolean(),
  })
  .check(
    across(
      ["mortgageDebt", "debts"],
      ({ mortgageDebt, debts }) =>
        mortgageDebt > debts && {
          cs: "Hypotéka je částí dluhů, nemůže tedy být vyšší než dluhy celkem.",
          en: "The mortgage is part of your debts, so it cannot exceed their total.",
        },
    ),
  );
export type ProfileInput = z.infer<typeof profileInputSchema>;

export const profileSchema = z.object({
  age: z.int(),
  householdSize: z.int(),
  dependants: z.int(),
  monthlyIncome: z.int(),
  monthlyExpenses: z.int(),
  savings: z.int(),
  debts: z.int(),
  mortgageDebt: z.int(),
  ownsHome: z.boolean(),
  ownsCar: z.boolean(),
  updatedAt: instant,
});
export type FinancialProfile = z.infer<typeof profileSchema>;

/** The answers that the rules compute with. */
export type Figures = Omit<FinancialProfile, "ownsHome" | "ownsCar" | "updatedAt">;

export function profileNeeded(): Refusal {
  return conflict("profile_needed", {
    cs: "Nejdříve prosím vyplňte úvodní dotazník.",
    en: "Please answer the opening questions first.",
  });
}
