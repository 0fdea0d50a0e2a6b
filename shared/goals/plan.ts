import { Decimal } from "decimal.js";
import { addMonths, type Day, countMonthsBetween } from "@/shared/core/days";
import { percentOf } from "@/shared/core/money";
import type { Goal, GoalContext, GoalDetail, GoalRecord, GoalTerms } from "./goal";

export const MAX_HORIZON_YEARS = 60;
/** A deviation up to this share of `monthlyPlanCzk` is on plan, so small price moves do not flip the pace. */
const PACE_TOLERANCE_PERCENT = 5;

type Plan = Pick<GoalRecord, "monthlyPlanCzk" | "planStartDate" | "planStartCzk">;
type Target = Pick<GoalRecord, "targetCzk" | "targetDate">;

export function calculateSavedCzk(
  recordedCzk: number,
  accountSharePercent: number,
  account: GoalContext["account"],
): number {
  return recordedCzk + (account ? percentOf(account.valueCzk, accountSharePercent) : 0);
}

function calculateMonthlyCzk(targetCzk: number, savedCzk: number, monthCount: number): number {
  const remainingCzk = Math.max(0, targetCzk - savedCzk);
  return Decimal.div(remainingCzk, monthCount).ceil().toNumber();
}

/** The plan assumes no return. With less than a month left, the whole remainder is one payment. */
export function createPlan({ targetCzk, targetDate }: Target, savedCzk: number, today: Day): Plan {
  const monthCount = Math.max(1, countMonthsBetween(today, targetDate));
  return {
    monthlyPlanCzk: calculateMonthlyCzk(targetCzk, savedCzk, monthCount),
    planStartDate: today,
    planStartCzk: savedCzk,
  };
}

export function createPlanFromTerms(terms: GoalTerms, { account }: GoalContext, today: Day): Plan {
  return createPlan(terms, calculateSavedCzk(terms.savedCzk, terms.accountSharePercent, account), today);
}

/** True if `terms` have the amounts, share and date of `goal`, so that an edit must not restart its plan. */
export function hasSamePlanInputs(terms: GoalTerms, goal: Goal): boolean {
  return (
    terms.targetCzk === goal.targetCzk &&
    terms.targetDate === goal.targetDate &&
    terms.savedCzk === goal.recordedCzk &&
    terms.accountSharePercent === goal.accountSharePercent
  );
}

export function countElapsedMonths({ planStartDate }: Plan, date: Day): number {
  return Math.max(0, countMonthsBetween(planStartDate, date));
}

/** A payment falls due at the end of each whole month after `planStartDate`. */
export function calculatePlannedCzk(goal: Plan & Target, date: Day): number {
  return Math.min(goal.targetCzk, goal.planStartCzk + goal.monthlyPlanCzk * countElapsedMonths(goal, date));
}

/** The first future due date that `savedCzk` does not cover, with the missing amount. `goal` must be active. */
export function getNextPayment(goal: Goal, today: Day): { dueDate: Day; amountCzk: number } {
  const coveredMonthCount = Math.floor((goal.savedCzk - goal.planStartCzk) / goal.monthlyPlanCzk);
  const monthNumber = Math.max(countElapsedMonths(goal, today), coveredMonthCount) + 1;
  const scheduledDate = addMonths(goal.planStartDate, monthNumber);
  const dueDate = scheduledDate < goal.targetDate ? scheduledDate : goal.targetDate;
  return { dueDate, amountCzk: calculatePlannedCzk(goal, scheduledDate) - goal.savedCzk };
}

export type Pace = "ahead" | "onPlan" | "behind" | "overdue" | "reached" | "archived";

export function getPace(goal: Goal): Pace {
  if (goal.status !== "active") return goal.status;
  if (goal.needsNewDate) return "overdue";
  const deviationCzk = goal.savedCzk - goal.plannedCzk;
  if (Math.abs(deviationCzk) <= percentOf(goal.monthlyPlanCzk, PACE_TOLERANCE_PERCENT)) return "onPlan";
  return deviationCzk > 0 ? "ahead" : "behind";
}

export interface PlanAdjustment {
  pace: "ahead" | "behind";
  /** The monthly amount that reaches `targetCzk` on `targetDate`. */
  monthlyCzk: number;
}

/** Null unless the goal is ahead or behind with payments left. */
export function calculatePlanAdjustment(goal: GoalDetail): PlanAdjustment | null {
  const pace = getPace(goal);
  if (!goal.strategy || (pace !== "ahead" && pace !== "behind")) return null;
  return { pace, monthlyCzk: calculateMonthlyCzk(goal.targetCzk, goal.savedCzk, goal.strategy.monthCount) };
}

/** Rounds down, so that 100 always means reached. */
export function calculateProgressPercent(goal: Pick<Goal, "status" | "savedCzk" | "targetCzk">): number {
  return goal.status === "reached" ? 100 : Math.min(100, Math.floor((100 * goal.savedCzk) / goal.targetCzk));
}

/** The goal with the earliest next payment. An overdue goal's is in the past, so it comes first. */
export function findMostUrgentGoal(activeGoals: Goal[], today: Day): Goal | undefined {
  const getDueDate = (goal: Goal): Day => getNextPayment(goal, today).dueDate;
  return [...activeGoals].sort((left, right) => getDueDate(left).localeCompare(getDueDate(right)))[0];
}
