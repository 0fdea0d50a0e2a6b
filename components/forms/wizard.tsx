import { useIsFocused } from "expo-router";
import { getIn, setIn, setNestedObjectValues } from "formik";
import { type ReactNode, useEffect, useRef, useState } from "react";
import { BackHandler, Platform, type ScrollView } from "react-native";
import { Button, type IconName, Intro, Screen, type ScreenProps, StepDashes } from "@/components/ui";
import { useCommonText } from "@/hooks/use-language";
import { FieldError } from "./field-frame";
import { type FieldList, Fields } from "./fields";
import { FormScope } from "./form-screen";
import { SubmitButton } from "./submit-button";
import type { Form, SubmitFailure } from "./use-form";
import { useLeaveGuard } from "./use-leave-guard";

export interface WizardStep {
  title: string;
  text?: string;
  icon?: IconName;
  fields: FieldList;
  /** Rendered below `fields`, for example a value derived from them. */
  after?: ReactNode;
}

interface WizardProps<Values> extends Pick<ScreenProps, "title" | "kind" | "actions"> {
  form: Form<Values>;
  steps: WizardStep[];
  submitLabel: string;
}

function getFieldNames(step: WizardStep | undefined): string[] {
  return step?.fields.flatMap((field) => (field ? field.name : [])) ?? [];
}

/** Android's Back goes a step back before it leaves the screen. */
function useHardwareBack(onBack: (() => void) | undefined): void {
  const isActive = useIsFocused() && Platform.OS === "android";
  useEffect(() => {
    if (!isActive || !onBack) return undefined;
    const listener = BackHandler.addEventListener("hardwareBackPress", () => {
      onBack();
      return true;
    });
    return () => listener.remove();
  }, [isActive, onBack]);
}

/** One form split into `steps`. Navigating back keeps the values. */
export function Wizard<Values>({
  form,
  steps,
  submitLabel,
  kind,
  ...screen
}: WizardProps<Values>): ReactNode {
  const t = useCommonText();
  const scrollRef = useRef<ScrollView>(null);
  const [stepIndex, setStepIndex] = useState(0);
  const step = steps[stepIndex];
  const isLast = stepIndex === steps.length - 1;
  const onBack = stepIndex > 0 ? () => setStepIndex(stepIndex - 1) : undefined;

  useLeaveGuard(form.dirty && !form.isSubmitting);
  useHardwareBack(onBack);
  useEffect(() => void scrollRef.current?.scrollTo({ y: 0, animated: false }), [stepIndex]);

  // A field that the server rejects may belong to an earlier step.
  const failure = form.status as SubmitFailure | undefined;
  const [seenFailure, setSeenFailure] = useState(failure);
  if (failure !== seenFailure) {
    setSeenFailure(failure);
    const rejectedPaths = Object.keys(failure?.fields ?? {});
    const invalidStepIndex = steps.findIndex((candidate) =>
      getFieldNames(candidate).some((name) =>
        rejectedPaths.some((path) => `${path}.`.startsWith(`${name}.`)),
      ),
    );
    if (invalidStepIndex >= 0) setStepIndex(invalidStepIndex);
  }

  async function advanceStep(): Promise<void> {
    const errors = await form.validateForm();
    const invalidNames = getFieldNames(step).filter((name) => getIn(errors, name));
    if (invalidNames.length === 0) return setStepIndex(stepIndex + 1);
    const touchedFlags: unknown = setNestedObjectValues(errors, true);
    void form.setTouched(
      invalidNames.reduce((touched, name) => setIn(touched, name, getIn(touchedFlags, name)), form.touched),
      false,
    );
  }

  async function submitWizard(): Promise<void> {
    const errors = await form.validateForm();
    const invalidStepIndex = steps.findIndex((candidate) =>
      getFieldNames(candidate).some((name) => getIn(errors, name)),
    );
    if (invalidStepIndex >= 0) setStepIndex(invalidStepIndex);
    await form.submitForm();
  }

  const hasVisibleError = getFieldNames(step).some(
    (name) => getIn(form.errors, name) && getIn(form.touched, name),
  );
  const footer = isLast ? (
    <SubmitButton label={submitLabel} onPress={() => void submitWizard()} />
  ) : (
    <>
      <FieldError error={hasVisibleError ? t("form.fix") : undefined} />
      <Button label={t("continue")} onPress={() => void advanceStep()} />
    </>
  );

  return (
    <FormScope form={form} onEnter={isLast ? undefined : () => void advanceStep()}>
      <Screen
        {...screen}
        kind={onBack ? "back" : kind}
        onBack={onBack}
        actions={kind === "root" && onBack ? undefined : screen.actions}
        refreshable={false}
        scrollRef={scrollRef}
        footer={footer}
      >
        <StepDashes step={stepIndex + 1} steps={steps.length} />
        {step && (
          <>
            <Intro title={step.title} text={step.text} icon={step.icon} />
            <Fields fields={step.fields} />
            {step.after}
          </>
        )}
      </Screen>
    </FormScope>
  );
}
