import { useIsFocused } from "expo-router";
import { getIn, setIn, setNestedObjectValues } from "formik";
import { type ReactNode, useEffect, useRef, useState } from "react";
import { BackHandler, Platform, type ScrollView } from "react-native";
import { Button, Intro, Screen, type ScreenProps, StepDashes } from "@/components/ui";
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
  fields: FieldList;
  /** Stands under the fields, such as what the answers come to. */
  after?: ReactNode;
}

interface WizardProps<Values> extends Pick<ScreenProps, "title" | "kind" | "actions"> {
  form: Form<Values>;
  steps: WizardStep[];
  submitLabel: string;
}

function namesIn(step: WizardStep | undefined): string[] {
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

/** One form asked a few fields at a time. Going back keeps the answers. */
export function Wizard<Values>({
  form,
  steps,
  submitLabel,
  kind,
  ...screen
}: WizardProps<Values>): ReactNode {
  const t = useCommonText();
  const scrollRef = useRef<ScrollView>(null);
  const [place, setPlace] = useState(0);
  const step = steps[place];
  const isLast = place === steps.length - 1;
  const onBack = place > 0 ? () => setPlace(place - 1) : undefined;

  useLeaveGuard(form.dirty && !form.isSubmitting);
  useHardwareBack(onBack);
  useEffect(() => void scrollRef.current?.scrollTo({ y: 0, animated: false }), [place]);

  // A field that the server refuses may stand on an earlier step.
  const failure = form.status as SubmitFailure | undefined;
  const [seenFailure, setSeenFailure] = useState(failure);
  if (failure !== seenFailure) {
    setSeenFailure(failure);
    const refused = Object.keys(failure?.fields ?? {});
    const faulty = steps.findIndex((asked) =>
      namesIn(asked).some((name) => refused.some((path) => `${path}.`.startsWith(`${name}.`))),
    );
    if (faulty >= 0) setPlace(faulty);
  }

  async function goOn(): Promise<void> {
    const errors = await form.validateForm();
    const faulty = namesIn(step).filter((name) => getIn(errors, name));
    if (faulty.length === 0) return setPlace(place + 1);
    const marks: unknown = setNestedObjectValues(errors, true);
    void form.setTouched(
      faulty.reduce((touched, name) => setIn(touched, name, getIn(marks, name)), form.touched),
      false,
    );
  }

  async function finish(): Promise<void> {
    const errors = await form.validateForm();
    const faulty = steps.findIndex((asked) => namesIn(asked).some((name) => getIn(errors, name)));
    if (faulty >= 0) setPlace(faulty);
    await form.submitForm();
  }

  const isMarked = namesIn(step).some((name) => getIn(form.errors, name) && getIn(form.touched, name));
  const footer = isLast ? (
    <SubmitButton label={submitLabel} onPress={() => void finish()} />
  ) : (
    <>
      <FieldError error={isMarked ? t("form.fix") : undefined} />
      <Button label={t("continue")} onPress={() => void goOn()} />
    </>
  );

  return (
    <FormScope form={form} onEnter={isLast ? undefined : () => void goOn()}>
      <Screen
        {...screen}
        kind={onBack ? "back" : kind}
        onBack={onBack}
        actions={kind === "root" && onBack ? undefined : screen.actions}
        refreshable={false}
        scrollRef={scrollRef}
        footer={footer}
      >
        <StepDashes step={place + 1} steps={steps.length} />
        {step && (
          <>
            <Intro title={step.title} text={step.text} />
            <Fields fields={step.fields} />
            {step.after}
          </>
        )}
      </Screen>
    </FormScope>
  );
}
