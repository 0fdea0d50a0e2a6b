import { addYears, type Day, countMonthsBetween } from "@/shared/core/days";
import type { Wording } from "@/shared/core/language";
import { sum } from "@/shared/core/money";
import { brokenRule } from "@/shared/core/refusal";
import { filterActiveGoals } from "./describe";
import type { Goal, GoalList, GoalTerms } from "./goal";
import { createPlanFromTerms, hasSamePlanInputs, MAX_HORIZON_YEARS } from "./plan";

export const MAX_ACTIVE_GOAL_COUNT = 10;
/** Includes reached and archived goals. It bounds `GET /goals`, which is not paged. */
const MAX_GOAL_COUNT = 100;

export const ACTIVE_LIMIT_MESSAGE: Wording = {
  cs: `Najednou můžete mít nejvýše ${MAX_ACTIVE_GOAL_COUNT} aktivních cílů. Nejdříve některý archivujte nebo smažte.`,
  en: `You can have at most ${MAX_ACTIVE_GOAL_COUNT} active goals. Archive or delete one first.`,
};

export function isAtActiveLimit({ items }: GoalList): boolean {
  return filterActiveGoals(items).length >= MAX_ACTIVE_GOAL_COUNT;
}

export function assertBelowActiveLimit(list: GoalList): void {
  if (isAtActiveLimit(list)) throw brokenRule("goal_limit", ACTIVE_LIMIT_MESSAGE);
}

export function assertBelowTotalLimit({ items }: GoalList): void {
  if (items.length < MAX_GOAL_COUNT) return;
  throw brokenRule("goal_total_limit", {
    cs: `I se splněnými a archivovanými můžete mít nejvýše ${MAX_GOAL_COUNT} cílů. Některý starší smažte.`,
    en: `You can keep at most ${MAX_GOAL_COUNT} goals, reached and archived ones included. Delete an old one.`,
  });
}

export function getAvailableSharePercent({ items }: GoalList, editedGoal?: Goal): number {
  const otherGoals = items.filter((goal) => goal.id !== editedGoal?.id);
  return 100 - sum(otherGoals.map((goal) => goal.accountSharePercent));
}

export function assertShareIsAvailable(sharePercent: number, list: GoalList, editedGoal?: Goal): void {
  if (sharePercent > 0 && !list.account) {
    const message = { cs: "Nejdříve si otevřete investiční účet.", en: "Open an investment account first." };
    throw brokenRule("account_needed", message, "accountSharePercent");
  }
  const availablePercent = getAvailableSharePercent(list, editedGoal);
  if (sharePercent > availablePercent) {
    const message = {
      cs: `Po ostatních cílech zbývá z účtu ${availablePercent}\u00a0%.`,
      en: `Your other goals leave ${availablePercent}% of the account.`,
    };
    throw brokenRule("share_exceeded", message, "accountSharePercent");
  }
}

/** A goal that keeps its plan or stays reached may keep its `targetDate`, even a past one. */
export function findTargetDateError(
  terms: GoalTerms,
  list: GoalList,
  today: Day,
  editedGoal?: Goal,
): Wording | undefined {
  if (editedGoal && hasSamePlanInputs(terms, editedGoal)) return undefined;
  const isReached = createPlanFromTerms(terms, list, today).monthlyPlanCzk === 0;
  if (isReached && terms.targetDate === editedGoal?.targetDate) return undefined;
  if (countMonthsBetween(today, terms.targetDate) < 1)
    return {
      cs: "Posuňte prosím termín, musí být nejdříve za měsíc.",
      en: "Please move the date to at least one month from today.",
    };
  if (terms.targetDate > addYears(today, MAX_HORIZON_YEARS))
    return {
      cs: `Zvolte termín nejpozději za ${MAX_HORIZON_YEARS} let.`,
      en: `Choose a date within ${MAX_HORIZON_YEARS} years.`,
    };
  return undefined;
}
