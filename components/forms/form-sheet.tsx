import type { ReactNode } from "react";
import { type ButtonProps, Sheet } from "@/components/ui";
import { FormScope } from "./form-screen";
import { SubmitButton } from "./submit-button";
import type { Form } from "./use-form";

interface FormSheetProps<Values> {
  form: Form<Values>;
  title: string;
  submitLabel: string;
  submitVariant?: ButtonProps["variant"];
  onClose: () => void;
  children: ReactNode;
}

/** A sheet that is one form. It asks before typed input is discarded. */
export function FormSheet<Values>({
  form,
  submitLabel,
  submitVariant,
  ...sheetProps
}: FormSheetProps<Values>): ReactNode {
  return (
    <FormScope form={form}>
      <Sheet
        {...sheetProps}
        hasUnsavedInput={form.dirty}
        footer={<SubmitButton label={submitLabel} variant={submitVariant} />}
      />
    </FormScope>
  );
}
