import { clamp, sum } from "@/shared/core/money";
import type { Figures } from "./profile";

export const AREAS = ["reserve", "incomeProtection", "propertyProtection", "debt", "savings"] as const;
export type Area = (typeof AREAS)[number];
export type AreaScores = Record<Area, number>;

export const WEIGHTS: AreaScores = {
  reserve: 25,
  incomeProtection: 20,
  propertyProtection: 20,
  debt: 20,
  savings: 15,
};
export const AT_RISK_BELOW = 50;
export const RESERVE_MONTHS = 3;
const SAVING_RATE_PCT = 20;
export const RETIREMENT_AGE = 65;
/** In yearly incomes: a mortgage scores 100 up to the first, and 0 at the second. */
export const [EASY_MORTGAGE, HEAVY_MORTGAGE] = [3, 9];

/** `part` of `whole` as a score. Nothing to reach scores 100. */
export function share(part: number, whole: number): number {
  return whole <= 0 ? 100 : Math.round(clamp((100 * part) / whole, 0, 100));
}

export function totalScore(areas: AreaScores): number {
  return Math.round(sum(AREAS.map((area) => areas[area] * WEIGHTS[area])) / 100);
}

export function reserveTarget({ monthlyExpenses }: Pick<Figures, "monthlyExpenses">): number {
  return RESERVE_MONTHS * monthlyExpenses;
}

/** For how many years the family would need the income replaced. */
export function yearsToReplace({ age, dependants }: Pick<Figures, "age" | "dependants">): number {
  return dependants === 0 || age >= RETIREMENT_AGE ? 0 : Math.min(5, 2 + dependants);
}

export function lifeCoverNeed(
  figures: Pick<Figures, "age" | "dependants" | "debts" | "monthlyIncome" | "savings">,
): number {
  return Math.max(0, figures.debts + 12 * figures.monthlyIncome * yearsToReplace(figures) - figures.savings);
}

export function otherDebt({ debts, mortgageDebt }: Pick<Figures, "debts" | "mortgageDebt">): number {
  return debts - mortgageDebt;
}

export function debtScores(figures: Figures): { mortgage: number; other: number } {
  const yearly = 12 * figures.monthlyIncome;
  const falling = (debt: number, full: number, none: number): number => {
    if (yearly === 0) return debt > 0 ? 0 : 100;
    return share(none * yearly - debt, (none - full) * yearly);
  };
  return {
    mortgage: falling(figures.mortgageDebt, EASY_MORTGAGE, HEAVY_MORTGAGE),
    other: falling(otherDebt(figures), 0, 1),
  };
}

export function leftEachMonth({
  monthlyIncome,
  monthlyExpenses,
}: Pick<Figures, "monthlyIncome" | "monthlyExpenses">): number {
  return monthlyIncome - monthlyExpenses;
}

export function savingTarget({ monthlyIncome }: Figures): number {
  return Math.ceil((monthlyIncome * SAVING_RATE_PCT) / 100);
}

export function savingsScore(figures: Figures): number {
  return figures.monthlyIncome === 0
    ? 0
    : share(100 * leftEachMonth(figures), SAVING_RATE_PCT * figures.monthlyIncome);
}
