import { FormikProvider } from "formik";
import type { ReactNode } from "react";
import { Screen, type ScreenProps } from "@/components/ui";
import { SubmitButton } from "./submit-button";
import { EnterContext } from "./text-field";
import type { Form } from "./use-form";
import { useLeaveGuard } from "./use-leave-guard";

interface FormScopeProps<Values> {
  form: Form<Values>;
  /** What Enter in a field does. By default nothing, so that nothing is ordered by accident. */
  onEnter?: () => void;
  children: ReactNode;
}

/** Gives fields and a `SubmitButton` their form, where it is only a part of a screen or a sheet. */
export function FormScope<Values>({ form, onEnter, children }: FormScopeProps<Values>): ReactNode {
  return (
    <FormikProvider value={form}>
      <EnterContext value={form.isSubmitting ? undefined : onEnter}>{children}</EnterContext>
    </FormikProvider>
  );
}

interface FormScreenProps<Values> extends ScreenProps {
  form: Form<Values>;
  submitLabel: string;
  /** For a form of a field or two, such as sign-in: Enter submits it, and leaving asks nothing. */
  brief?: boolean;
}

/** A screen that is one form. `footer` stands under its submit button. */
export function FormScreen<Values>({
  form,
  submitLabel,
  brief,
  footer,
  ...screen
}: FormScreenProps<Values>): ReactNode {
  useLeaveGuard(!brief && form.dirty && !form.isSubmitting);
  return (
    <FormScope form={form} onEnter={brief ? () => void form.submitForm() : undefined}>
      <Screen
        refreshable={false}
        footer={
          <>
            <SubmitButton label={submitLabel} />
            {footer}
          </>
        }
        {...screen}
      />
    </FormScope>
  );
}
