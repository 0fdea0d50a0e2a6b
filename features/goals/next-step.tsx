import type { ReactNode } from "react";
import { Notice } from "@/components/ui";
import { useToday } from "@/hooks/use-connection";
import type { Goal } from "@/shared/goals";
import { getNextPayment, getPace } from "@/shared/goals/plan";
import { useText } from "./text";

/** `goal` must be active. */
export function NextStep({ goal, onPress }: { goal: Goal; onPress?: () => void }): ReactNode {
  const t = useText();
  const today = useToday();
  const { name, monthlyPlanCzk } = goal;
  if (goal.needsNewDate)
    return (
      <Notice
        tone="error"
        icon="event-busy"
        title={t("nextStep.overdue", { name })}
        text={t("nextStep.overdueText", { amount: goal.targetCzk - goal.savedCzk })}
        onPress={onPress}
      />
    );
  const pace = getPace(goal);
  const reason = pace === "ahead" || pace === "behind" ? pace : "onPlan";
  return (
    <Notice
      icon="event-available"
      title={t("nextStep.payment", getNextPayment(goal, today))}
      text={t(`nextStep.${reason}`, { name, monthlyPlanCzk })}
      onPress={onPress}
    />
  );
}
