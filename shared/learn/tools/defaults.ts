import { clamp, roundToStep } from "@/shared/core/money";
import {
  type FinancialProfile,
  leftEachMonth,
  otherDebt,
  reserveTarget,
  RETIREMENT_AGE,
} from "@/shared/health";

export const MAX_HORIZON_YEARS = 50;
export const LUMP_SUM_STEP_CZK = 5_000;
export const MONTHLY_STEP_CZK = 500;
const MAX_LUMP_SUM_CZK = 10_000_000;
const MAX_MONTHLY_CZK = 200_000;

type ToolProfile = Pick<
  FinancialProfile,
  "age" | "monthlyIncome" | "monthlyExpenses" | "savings" | "debts" | "mortgageDebt"
>;

/** Used until the user has a profile. */
const EXAMPLE_PROFILE: ToolProfile = {
  age: 40,
  monthlyIncome: 36_000,
  monthlyExpenses: 32_000,
  savings: 200_000,
  debts: 0,
  mortgageDebt: 0,
};

/**
 * Initial slider values. Derived amounts are rounded to the slider step. `savingsCzk` and `monthlyExpensesCzk`
 * are exact, so that the reserve tool agrees with the health score.
 */
export interface ToolDefaults {
  age: number;
  /** Years to retirement, at least 5. */
  horizonYears: number;
  hasIncome: boolean;
  monthlyExpensesCzk: number;
  /** Half of the monthly surplus, at least one step. */
  monthlyCzk: number;
  /** The only amount that may be zero. */
  savingsCzk: number;
  /** Savings above the reserve, or a year of `monthlyCzk` if that is more. */
  lumpSumCzk: number;
  /** The non-mortgage debt, or `lumpSumCzk` if there is none. */
  repaymentCzk: number;
  hasOnlyMortgage: boolean;
}

export function getToolDefaults(profile: ToolProfile = EXAMPLE_PROFILE): ToolDefaults {
  const monthlyCzk = roundToStep(leftEachMonth(profile) / 2, MONTHLY_STEP_CZK, MAX_MONTHLY_CZK);
  const investableCzk = Math.max(profile.savings - reserveTarget(profile), 12 * monthlyCzk);
  return {
    age: profile.age,
    horizonYears: clamp(RETIREMENT_AGE - profile.age, 5, MAX_HORIZON_YEARS),
    hasIncome: profile.monthlyIncome > 0,
    monthlyExpensesCzk: clamp(profile.monthlyExpenses, MONTHLY_STEP_CZK, MAX_MONTHLY_CZK),
    monthlyCzk,
    savingsCzk: clamp(profile.savings, 0, MAX_LUMP_SUM_CZK),
    lumpSumCzk: roundToStep(investableCzk, LUMP_SUM_STEP_CZK, MAX_LUMP_SUM_CZK),
    repaymentCzk: roundToStep(otherDebt(profile) || investableCzk, LUMP_SUM_STEP_CZK, MAX_LUMP_SUM_CZK),
    hasOnlyMortgage: profile.mortgageDebt > 0 && otherDebt(profile) === 0,
  };
}
