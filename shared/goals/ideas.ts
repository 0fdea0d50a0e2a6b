import { addMonths, type Day } from "@/shared/core/days";
import { MOST_CZK } from "@/shared/core/fields";
import { clamp, roundToStep } from "@/shared/core/money";
import { type FinancialProfile, leftEachMonth, reserveTarget, RETIREMENT_AGE } from "@/shared/health";
import type { GoalIdea, GoalInput } from "./goal";

const ROUNDING_STEP_CZK = 10_000;
const MAX_RESERVE_MONTH_COUNT = 36;

interface Estimate {
  targetCzk: number;
  monthCount: number;
  savedCzk?: number;
}

function roundTarget(amountCzk: number): number {
  return roundToStep(amountCzk, ROUNDING_STEP_CZK, MOST_CZK);
}

/** Uses the whole monthly surplus, as the health advice that links here does. */
function estimateReserve(profile: FinancialProfile): Estimate {
  const targetCzk = reserveTarget(profile) || ROUNDING_STEP_CZK;
  const savedCzk = Math.min(profile.savings, targetCzk);
  const monthCount = Math.ceil((targetCzk - savedCzk) / Math.max(1, leftEachMonth(profile)));
  return { targetCzk, savedCzk, monthCount: clamp(monthCount, 1, MAX_RESERVE_MONTH_COUNT) };
}

// The `ideas.*.hint` texts state these formulas to the user.
const ESTIMATORS: Record<GoalIdea, (profile: FinancialProfile) => Estimate> = {
  reserve: estimateReserve,
  home: ({ monthlyIncome }) => ({ targetCzk: roundTarget(18 * monthlyIncome), monthCount: 7 * 12 }),
  car: ({ monthlyIncome }) => ({ targetCzk: roundTarget(6 * monthlyIncome), monthCount: 4 * 12 }),
  children: ({ dependants }) => ({ targetCzk: 300_000 * Math.max(1, dependants), monthCount: 15 * 12 }),
  retirement: ({ age, monthlyExpenses }) => ({
    targetCzk: roundTarget((20 * 12 * monthlyExpenses) / 4),
    monthCount: 12 * Math.max(5, RETIREMENT_AGE - age),
  }),
  travel: ({ householdSize }) => ({ targetCzk: 25_000 * householdSize, monthCount: 12 }),
};

export function suggestGoal(
  idea: GoalIdea,
  profile: FinancialProfile,
  today: Day,
): Pick<GoalInput, "idea" | "targetCzk" | "targetDate" | "savedCzk"> {
  const { targetCzk, monthCount, savedCzk = 0 } = ESTIMATORS[idea](profile);
  return { idea, targetCzk, savedCzk, targetDate: addMonths(today, monthCount) };
}
