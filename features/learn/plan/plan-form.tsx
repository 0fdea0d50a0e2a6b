import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactNode } from "react";
import {
  ChoiceField,
  type Form,
  FormScope,
  MoneyField,
  SliderField,
  TextField,
  useForm,
  useLeaveGuard,
} from "@/components/forms";
import { Button, type ButtonProps, Notice, Screen } from "@/components/ui";
import { profileQuery } from "@/features/health";
import { CourseLoader } from "@/features/learn/course-loader";
import { recordEvent, useProgress } from "@/features/learn/progress-sync";
import { type StepFrame, StepScreen } from "@/features/learn/step-screen";
import { useText } from "@/features/learn/text";
import { useFormat, useLanguage } from "@/hooks/use-language";
import { toast } from "@/lib/toast";
import { listPlanWarnings } from "@/shared/learn/plan";
import {
  CRASH_RULE_LABELS,
  CRASH_RULES,
  MAX_HORIZON_YEARS,
  MAX_RESERVE_MONTHS,
  PLAN_GOAL_LABELS,
  PLAN_GOALS,
  type PlanAnswers,
  planAnswersSchema,
  suggestPlanAnswers,
} from "@/shared/learn/plan-answers";

/** Saving queues an event, so unlike `SubmitButton` the returned `saveAction` also works offline. */
function usePlanForm(onSaved: () => void): { form: Form<PlanAnswers>; saveAction: ButtonProps } {
  const t = useText();
  const profile = useQuery(profileQuery).data ?? null;
  const initialAnswers = useProgress().plan?.answers ?? suggestPlanAnswers(profile);
  const initialValues: PlanAnswers = { ...initialAnswers, note: initialAnswers.note ?? "" };
  const form = useForm({
    schema: planAnswersSchema,
    initialValues,
    changesData: false,
    async onSubmit(answers) {
      recordEvent({ type: "plan", answers });
      toast(t("plan.saved"));
      onSaved();
    },
  });
  useLeaveGuard(form.dirty && !form.isSubmitting);
  return { form, saveAction: { label: t("plan.save"), onPress: () => void form.submitForm() } };
}

function PlanFields({ form }: { form: Form<PlanAnswers> }): ReactNode {
  const t = useText();
  const format = useFormat();
  const language = useLanguage();
  const profile = useQuery(profileQuery).data ?? null;
  const answers = planAnswersSchema.safeParse(form.values).data;
  const warnings = answers ? listPlanWarnings(answers, profile, format) : [];
  return (
    <FormScope form={form}>
      <ChoiceField
        name="goal"
        label={t("plan.fields.goal")}
        options={PLAN_GOALS.map((value) => ({ value, label: PLAN_GOAL_LABELS[value][language] }))}
      />
      <MoneyField name="monthlyCzk" label={t("plan.fields.monthlyCzk")} />
      <SliderField
        name="horizonYears"
        label={t("plan.fields.horizonYears")}
        min={1}
        max={MAX_HORIZON_YEARS}
        show={(count) => t("years", { count })}
      />
      <SliderField
        name="equityPercent"
        label={t("plan.fields.equityPercent")}
        min={0}
        max={100}
        step={5}
        show={(value) => format.percent(value)}
      />
      <SliderField
        name="reserveMonths"
        label={t("plan.fields.reserveMonths")}
        min={1}
        max={MAX_RESERVE_MONTHS}
        show={(count) => t("months", { count })}
      />
      {warnings.map((warning) => (
        <Notice key={warning.en} tone="warning" text={warning[language]} />
      ))}
      <ChoiceField
        name="crashRule"
        label={t("plan.fields.crashRule")}
        options={CRASH_RULES.map((value) => ({ value, label: CRASH_RULE_LABELS[value][language] }))}
      />
      <TextField name="note" label={t("plan.fields.note")} optional />
    </FormScope>
  );
}

/** The plan card of a lesson. `children` is the card's text. */
export function PlanStep({ frame, children }: { frame: StepFrame; children: ReactNode }): ReactNode {
  const t = useText();
  const { form, saveAction } = usePlanForm(frame.onNext);
  // Leaving the step discards the form, so only saving is offered once it has changed.
  return (
    <StepScreen frame={form.dirty ? { ...frame, onPrevious: undefined } : frame} action={saveAction}>
      {children}
      <PlanFields form={form} />
      {!form.dirty && <Button variant="plain" label={t("plan.skip")} onPress={frame.onNext} />}
    </StepScreen>
  );
}

function PlanEditor(): ReactNode {
  const t = useText();
  const { form, saveAction } = usePlanForm(() => router.dismissTo("/learn/plan"));
  return (
    <Screen kind="close" title={t("plan.title")} refreshable={false} footer={<Button {...saveAction} />}>
      <PlanFields form={form} />
    </Screen>
  );
}

export function EditPlanScreen(): ReactNode {
  const t = useText();
  return <CourseLoader title={t("plan.title")}>{() => <PlanEditor />}</CourseLoader>;
}
