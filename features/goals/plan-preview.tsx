import type { ReactNode } from "react";
import { useField } from "@/components/forms";
import { Button } from "@/components/ui";
import { useToday } from "@/hooks/use-connection";
import { type Day, countMonthsBetween } from "@/shared/core/days";
import { checkBudget } from "@/shared/goals/budget";
import type { Goal, GoalList, GoalTerms } from "@/shared/goals/goal";
import { createPlanFromTerms } from "@/shared/goals/plan";
import { createStrategy } from "@/shared/goals/strategy";
import { BudgetNotice } from "./budget-notice";
import { StrategySection } from "./strategy-section";
import { useText } from "./text";

interface PlanPreviewProps {
  terms: GoalTerms;
  list: GoalList;
  editedGoal?: Goal;
}

function BudgetCheck({ terms, list, editedGoal }: PlanPreviewProps): ReactNode {
  const t = useText();
  const dateField = useField<Day>("targetDate");
  const targetField = useField<number>("targetCzk");
  const overrun = checkBudget(terms, list, useToday(), editedGoal);
  if (!overrun) return null;
  const { laterDate, smallerTargetCzk, surplusCzk } = overrun;
  if (smallerTargetCzk === null)
    return (
      <BudgetNotice overrun={overrun} advice={t(surplusCzk > 0 ? "budget.exhausted" : "budget.noSurplus")} />
    );
  return (
    <>
      <BudgetNotice overrun={overrun} />
      {laterDate !== null && (
        <Button
          variant="soft"
          icon="event"
          label={t("budget.laterDate", { date: laterDate })}
          onPress={() => dateField.set(laterDate)}
        />
      )}
      <Button
        variant="soft"
        icon="south"
        label={t("budget.smallerTarget", { amount: smallerTargetCzk })}
        onPress={() => targetField.set(smallerTargetCzk)}
      />
    </>
  );
}

/** The budget check and strategy for the unsaved values of the goal form. */
export function PlanPreview(props: PlanPreviewProps): ReactNode {
  const { terms, list } = props;
  const today = useToday();
  const { monthlyPlanCzk, planStartCzk } = createPlanFromTerms(terms, list, today);
  const monthCount = countMonthsBetween(today, terms.targetDate);
  const strategy = createStrategy(
    { idea: terms.idea, savedCzk: planStartCzk, monthlyPlanCzk, monthCount },
    list.assessment,
  );
  return (
    <>
      <BudgetCheck {...props} />
      <StrategySection
        strategy={strategy}
        targetCzk={terms.targetCzk}
        linkedModelId={terms.accountSharePercent > 0 ? list.account?.modelId : undefined}
      />
    </>
  );
}
