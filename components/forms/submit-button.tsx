import { getIn, useFormikContext } from "formik";
import type { ReactNode } from "react";
import { Button, type ButtonProps, Text } from "@/components/ui";
import { useOnline } from "@/hooks/use-connection";
import { useCommonText } from "@/hooks/use-language";
import { FieldError } from "./field-frame";
import type { SubmitFailure } from "./use-form";

/** Submits the form around it, and says above itself why the last try failed. */
export function SubmitButton({ label, ...button }: Partial<ButtonProps> & { label: string }): ReactNode {
  const t = useCommonText();
  const online = useOnline();
  const { status, values, isValid, submitCount, isSubmitting, submitForm } = useFormikContext();
  const failure = status?.values === values ? (status as SubmitFailure) : undefined;
  const isMarked = Object.keys(failure?.fields ?? {}).some((name) => getIn(values, name) !== undefined);
  return (
    <>
      <FieldError error={isMarked || (submitCount > 0 && !isValid) ? t("form.fix") : failure?.message} />
      {!online && (
        <Text variant="detail" color="muted" className="text-center">
          {t("needsConnection")}
        </Text>
      )}
      <Button
        needsNetwork
        label={failure?.canRetry ? t("retry") : label}
        busy={isSubmitting}
        onPress={() => void submitForm()}
        {...button}
      />
    </>
  );
}
