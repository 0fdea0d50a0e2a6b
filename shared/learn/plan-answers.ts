import * as z from "zod";
import { czk, optional, text, wholeNumber } from "@/shared/core/fields";
import type { Wording } from "@/shared/core/language";
import { clamp } from "@/shared/core/money";
import { type FinancialProfile, leftEachMonth, RESERVE_MONTHS, RETIREMENT_AGE } from "@/shared/health";

export const PLAN_GOALS = ["retirement", "home", "children", "other"] as const;
export const CRASH_RULES = ["keepBuying", "wait", "askFirst"] as const;
export const MAX_HORIZON_YEARS = 40;
export const MAX_RESERVE_MONTHS = 12;
const MAX_MONTHLY_CZK = 1_000_000;
const SUGGESTION_STEP_CZK = 500;

export const PLAN_GOAL_LABELS: Record<(typeof PLAN_GOALS)[number], Wording> = {
  retirement: { cs: "Penze", en: "Retirement" },
  home: { cs: "Bydlení", en: "Home" },
  children: { cs: "Děti", en: "Children" },
  other: { cs: "Jiné", en: "Other" },
};

export const CRASH_RULE_LABELS: Record<(typeof CRASH_RULES)[number], Wording> = {
  keepBuying: {
    cs: "Neprodám a trvalý příkaz nechám běžet.",
    en: "I will not sell, and my standing order keeps running.",
  },
  wait: {
    cs: "Měsíc nic nezměním a pak si znovu přečtu tento plán.",
    en: "I will change nothing for a month, then reread this plan.",
  },
  askFirst: {
    cs: "Než cokoli prodám, proberu to s někým, komu věřím.",
    en: "Before selling anything, I will talk to someone I trust.",
  },
};

export const planAnswersSchema = z.object({
  goal: z.enum(PLAN_GOALS),
  horizonYears: wholeNumber({ min: 1, max: MAX_HORIZON_YEARS }),
  monthlyCzk: czk({ max: MAX_MONTHLY_CZK }),
  equityPercent: wholeNumber({ max: 100 }),
  reserveMonths: wholeNumber({ min: 1, max: MAX_RESERVE_MONTHS }),
  crashRule: z.enum(CRASH_RULES),
  note: optional(text(200)),
});
export type PlanAnswers = z.infer<typeof planAnswersSchema>;

/** The course's rule of thumb: no shares up to 3 years, then 10 points for each further year. */
export function getMaxEquityPercent(horizonYears: number): number {
  return clamp(10 * (horizonYears - 3), 0, 100);
}

/** The form's initial values. `monthlyCzk` is half of the monthly surplus, so the budget keeps some slack. */
export function suggestPlanAnswers(profile: FinancialProfile | null): PlanAnswers {
  const horizonYears = profile ? clamp(RETIREMENT_AGE - profile.age, 5, MAX_HORIZON_YEARS) : 15;
  const halfSurplusCzk = profile ? clamp(leftEachMonth(profile) / 2, 0, MAX_MONTHLY_CZK) : 0;
  const hasCommitments = profile !== null && (profile.dependants > 0 || profile.mortgageDebt > 0);
  return {
    goal: "retirement",
    horizonYears,
    monthlyCzk: Math.floor(halfSurplusCzk / SUGGESTION_STEP_CZK) * SUGGESTION_STEP_CZK,
    equityPercent: Math.min(60, getMaxEquityPercent(horizonYears)),
    reserveMonths: hasCommitments ? 2 * RESERVE_MONTHS : RESERVE_MONTHS,
    crashRule: "keepBuying",
    note: null,
  };
}
