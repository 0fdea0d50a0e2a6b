import type { ReactNode } from "react";
import { Sheet } from "@/components/ui";
import { FormScope } from "./form-screen";
import { SubmitButton } from "./submit-button";
import type { Form } from "./use-form";

interface FormSheetProps<Values> {
  form: Form<Values>;
  title: string;
  submitLabel: string;
  onClose: () => void;
  children: ReactNode;
}

export function FormSheet<Values>({ form, submitLabel, ...sheetProps }: FormSheetProps<Values>): ReactNode {
  return (
    <FormScope form={form}>
      <Sheet {...sheetProps} footer={<SubmitButton label={submitLabel} />} />
    </FormScope>
  );
}
