import { type ReactNode, useDeferredValue, useMemo } from "react";
import type * as z from "zod";
import { DayField, FormScreen, MoneyField, TextField, useForm } from "@/components/forms";
import { Notice, Text } from "@/components/ui";
import { useToday } from "@/hooks/use-connection";
import { addMonths, addYears } from "@/shared/core/days";
import { across } from "@/shared/core/problems";
import {
  type Goal,
  type GoalInput,
  goalInputSchema,
  type GoalList,
  goalTermsSchema,
} from "@/shared/goals/goal";
import { findTargetDateError } from "@/shared/goals/limits";
import { createPlanFromTerms, hasSamePlanInputs, MAX_HORIZON_YEARS } from "@/shared/goals/plan";
import { PlanPreview } from "./plan-preview";
import { ShareField } from "./share-field";
import { useText } from "./text";

export type GoalFormValues = Required<z.input<typeof goalInputSchema>>;

interface GoalFormProps {
  title: string;
  list: GoalList;
  editedGoal?: Goal;
  initialValues: GoalFormValues;
  onSubmit: (input: GoalInput, idempotencyKey: string) => Promise<void>;
  /** Rendered above the fields, inside the form's context. */
  children: ReactNode;
}

export function GoalForm({
  title,
  list,
  editedGoal,
  initialValues,
  onSubmit,
  children,
}: GoalFormProps): ReactNode {
  const t = useText();
  const today = useToday();
  const schema = goalInputSchema.check(
    across(["targetDate", "targetCzk", "savedCzk"], (input) =>
      findTargetDateError(input, list, today, editedGoal),
    ),
  );
  const form = useForm({ schema, initialValues, onSubmit });
  const { idea } = form.values;
  // The preview renders after the keystroke has painted.
  const deferredValues = useDeferredValue(form.values);
  const terms = useMemo(() => goalTermsSchema.safeParse(deferredValues).data, [deferredValues]);
  const keepsPlan = terms && editedGoal && hasSamePlanInputs(terms, editedGoal);
  const hasNewPlan = terms && !keepsPlan && !findTargetDateError(terms, list, today, editedGoal);
  const monthlyPlanCzk = hasNewPlan ? createPlanFromTerms(terms, list, today).monthlyPlanCzk : 0;

  return (
    <FormScreen
      form={form}
      title={title}
      submitLabel={t("form.submit")}
      footer={
        monthlyPlanCzk > 0 && (
          <Text variant="detail" strong aria-live="polite" className="text-center">
            {t("form.summary", { amount: monthlyPlanCzk })}
          </Text>
        )
      }
    >
      {children}
      <TextField name="name" label={t("form.name")} />
      <MoneyField
        name="targetCzk"
        label={t("form.target")}
        hint={idea && !editedGoal ? t(`ideas.${idea}.hint`) : undefined}
      />
      <DayField
        name="targetDate"
        label={t("form.date")}
        min={addMonths(today, 1)}
        max={addYears(today, MAX_HORIZON_YEARS)}
      />
      <MoneyField
        optional
        name="savedCzk"
        label={t("form.saved")}
        hint={list.account ? t("form.savedHint") : undefined}
      />
      <ShareField list={list} editedGoal={editedGoal} />
      {hasNewPlan && monthlyPlanCzk > 0 && <PlanPreview terms={terms} list={list} editedGoal={editedGoal} />}
      {hasNewPlan && monthlyPlanCzk === 0 && <Notice tone="success" text={t("form.reached")} />}
      {!hasNewPlan && !keepsPlan && <Notice tone="muted" icon="insights" text={t("form.incomplete")} />}
    </FormScreen>
  );
}
