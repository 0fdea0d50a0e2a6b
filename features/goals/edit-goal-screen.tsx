import type { ReactNode } from "react";
import { Notice } from "@/components/ui";
import { request } from "@/lib/api/request";
import { goBack } from "@/lib/go-back";
import { goalEndpoints } from "@/shared/goals";
import { type GoalInput, goalInputSchema } from "@/shared/goals/goal";
import { GoalForm } from "./goal-form";
import { NextStep } from "./next-step";
import { cacheGoal } from "./queries";
import { useText } from "./text";
import { WithGoal } from "./with-goal";

async function updateGoal(id: string, body: GoalInput): Promise<void> {
  cacheGoal(await request(goalEndpoints.update, { params: { id }, body }));
  goBack();
}

export function EditGoalScreen(): ReactNode {
  const t = useText();
  return (
    <WithGoal>
      {(goal, list) => (
        <GoalForm
          title={t("form.editTitle")}
          list={list}
          editedGoal={goal}
          initialValues={goalInputSchema.parse({ ...goal, savedCzk: goal.recordedCzk })}
          onSubmit={(body) => updateGoal(goal.id, body)}
        >
          {goal.needsNewDate ? <NextStep goal={goal} /> : <Notice text={t("form.replan")} />}
        </GoalForm>
      )}
    </WithGoal>
  );
}
