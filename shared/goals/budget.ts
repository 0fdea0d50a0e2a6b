import { addMonths, type Day, countMonthsBetween } from "@/shared/core/days";
import { sum } from "@/shared/core/money";
import { filterActiveGoals } from "./describe";
import type { Goal, GoalList, GoalTerms } from "./goal";
import { createPlanFromTerms, MAX_HORIZON_YEARS } from "./plan";

export interface BudgetOverrun {
  totalPlanCzk: number;
  surplusCzk: number;
}

/** Each alternative fits the budget on its own. It is null if no value of that field does. */
interface BudgetAlternatives {
  laterDate: Day | null;
  smallerTargetCzk: number | null;
}

export function sumMonthlyPlans(goals: Goal[]): number {
  return sum(filterActiveGoals(goals).map((goal) => goal.monthlyPlanCzk));
}

export function findBudgetOverrun(
  totalPlanCzk: number,
  { monthlySurplusCzk }: GoalList,
): BudgetOverrun | null {
  if (monthlySurplusCzk === null) return null;
  const surplusCzk = Math.max(0, monthlySurplusCzk);
  return totalPlanCzk > surplusCzk ? { totalPlanCzk, surplusCzk } : null;
}

/** Checks `terms` together with the other goals in `list`. Returns null if they fit. */
export function checkBudget(
  terms: GoalTerms,
  list: GoalList,
  today: Day,
  editedGoal?: Goal,
): (BudgetOverrun & BudgetAlternatives) | null {
  const { monthlyPlanCzk, planStartCzk } = createPlanFromTerms(terms, list, today);
  const otherPlansCzk = sumMonthlyPlans(list.items.filter((goal) => goal.id !== editedGoal?.id));
  const overrun = findBudgetOverrun(otherPlansCzk + monthlyPlanCzk, list);
  if (!overrun) return null;

  const availableCzk = overrun.surplusCzk - otherPlansCzk;
  if (availableCzk <= 0) return { ...overrun, laterDate: null, smallerTargetCzk: null };
  const requiredMonthCount = Math.ceil((terms.targetCzk - planStartCzk) / availableCzk);
  return {
    ...overrun,
    laterDate: requiredMonthCount <= 12 * MAX_HORIZON_YEARS ? addMonths(today, requiredMonthCount) : null,
    smallerTargetCzk: planStartCzk + availableCzk * countMonthsBetween(today, terms.targetDate),
  };
}
