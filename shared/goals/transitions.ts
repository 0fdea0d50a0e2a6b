import type { Day } from "@/shared/core/days";
import { MOST_CZK } from "@/shared/core/fields";
import { formats } from "@/shared/core/format";
import { brokenRule, conflict } from "@/shared/core/refusal";
import type { EntryInput, Goal, GoalInput, GoalList, GoalRecord } from "./goal";
import {
  assertBelowActiveLimit,
  assertBelowTotalLimit,
  assertShareIsAvailable,
  findTargetDateError,
} from "./limits";
import { createPlan, createPlanFromTerms, hasSamePlanInputs } from "./plan";

/** `list` holds all of the user's goals before the transition, `goal` included. */
interface GoalState {
  goal: Goal;
  list: GoalList;
  today: Day;
}

type GoalChanges = Partial<GoalRecord>;
type GoalValues = Omit<GoalRecord, "id">;

/** Returns the fields to store, or throws a `Refusal`. */
export type GoalTransition = (state: GoalState) => GoalChanges;

/** Every transition to "active" goes through this function, which enforces the limit. */
function resolveStatus(isReached: boolean, list: GoalList, goal?: Goal): Goal["status"] {
  if (isReached) return "reached";
  if (goal?.status !== "active") assertBelowActiveLimit(list);
  return "active";
}

function assertNotArchived(goal: Goal): void {
  if (goal.status !== "archived") return;
  throw conflict("goal_archived", {
    cs: "Tento cíl je v archivu. Nejdříve ho obnovte.",
    en: "This goal is archived. Restore it first.",
  });
}

function buildValues(input: GoalInput, list: GoalList, today: Day, editedGoal?: Goal): GoalValues {
  const { savedCzk: recordedCzk, ...fields } = input;
  const plan = createPlanFromTerms(input, list, today);
  const status = resolveStatus(plan.planStartCzk >= input.targetCzk, list, editedGoal);
  const dateError = findTargetDateError(input, list, today, editedGoal);
  if (dateError) throw brokenRule("target_date_out_of_range", dateError, "targetDate");
  assertShareIsAvailable(input.accountSharePercent, list, editedGoal);
  const accountId = list.account && input.accountSharePercent > 0 ? list.account.id : null;
  return { ...fields, ...plan, recordedCzk, accountId, status };
}

function reevaluateGoal({ goal, list, today }: GoalState, savedCzk: number): GoalChanges {
  const status = resolveStatus(savedCzk >= goal.targetCzk, list, goal);
  // A goal that was already reached when it was saved has no plan to resume.
  const needsPlan = status === "active" && goal.monthlyPlanCzk === 0;
  return needsPlan ? { status, ...createPlan(goal, savedCzk, today) } : { status };
}

export function buildNewGoal(input: GoalInput, list: GoalList, today: Day): GoalValues {
  assertBelowTotalLimit(list);
  return buildValues(input, list, today);
}

export function applyEdit({ goal, list, today }: GoalState, input: GoalInput): GoalChanges {
  assertNotArchived(goal);
  if (hasSamePlanInputs(input, goal)) return { name: input.name, idea: input.idea };
  return buildValues(input, list, today, goal);
}

export function applyEntry(state: GoalState, { kind, amountCzk }: EntryInput): GoalChanges {
  const { goal } = state;
  assertNotArchived(goal);
  const maxAmountCzk = kind === "deposit" ? MOST_CZK - goal.recordedCzk : goal.recordedCzk;
  if (amountCzk > maxAmountCzk) {
    const message = {
      cs: `U tohoto cíle lze zadat nejvýše ${formats.cs.money(maxAmountCzk)}.`,
      en: `For this goal, enter at most ${formats.en.money(maxAmountCzk)}.`,
    };
    throw brokenRule("amount_out_of_range", message, "amountCzk");
  }
  const deltaCzk = kind === "deposit" ? amountCzk : -amountCzk;
  return { recordedCzk: goal.recordedCzk + deltaCzk, ...reevaluateGoal(state, goal.savedCzk + deltaCzk) };
}

export function applyArchive(): GoalChanges {
  return { status: "archived", accountId: null, accountSharePercent: 0 };
}

export function applyRestore(state: GoalState): GoalChanges {
  const { status, savedCzk } = state.goal;
  return status === "archived" ? reevaluateGoal(state, savedCzk) : { status };
}
