import { randomUUID } from "expo-crypto";
import { type FormikContextType, type FormikErrors, type FormikValues, setIn, useFormik } from "formik";
import { useState } from "react";
import type * as z from "zod";
import { useFailureText } from "@/hooks/use-failure-text";
import { useLanguage } from "@/hooks/use-language";
import { isRefusal, isUnreachable } from "@/lib/api/failure";
import { refreshQueries } from "@/lib/cache";
import { toastFailure } from "@/lib/toast";
import type { Language } from "@/shared/core/language";
import { check } from "@/shared/core/problems";

export type Form<Values = FormikValues> = FormikContextType<Values>;

/** `onSubmit` returns this when it saved nothing, so that the input still counts as unsaved. */
export const NOT_SAVED = Symbol("NOT_SAVED");

/** The form's `status` after a failed submit. */
export interface SubmitFailure {
  message: string;
  canRetry: boolean;
  fields: Record<string, string>;
  /** What was sent. The server's word on a field stands only until that field changes. */
  values: unknown;
}

interface FormOptions<Schema extends z.ZodType, Values> {
  /** The same schema that the server checks. */
  schema: Schema;
  /** Fields hold what was typed; the schema turns it into numbers and days. An empty field is "". */
  initialValues: Values;
  /** The key stays the same until a submit succeeds, so a retry creates nothing twice. */
  onSubmit: (clean: z.output<Schema>, idempotencyKey: string) => Promise<unknown>;
  /** False for a form that saves nothing that other screens show. */
  changesData?: boolean;
}

function getErrors<Values>(schema: z.ZodType, values: Values, language: Language): FormikErrors<Values> {
  return Object.entries(check(schema, values).problems ?? {}).reduce(
    (errors, [name, problem]) => setIn(errors, name || "form", problem[language]),
    {},
  );
}

/** A form that stays filled in whatever goes wrong. */
export function useForm<Schema extends z.ZodType, Values extends FormikValues>({
  schema,
  initialValues,
  onSubmit,
  changesData = true,
}: FormOptions<Schema, Values>): Form<Values> {
  const language = useLanguage();
  const describe = useFailureText();
  const [idempotencyKey, setIdempotencyKey] = useState(() => randomUUID());

  const form = useFormik<Values>({
    initialValues,
    validate: (values) => getErrors(schema, values, language),
    // Formik validates asynchronously, which renders the form twice per keystroke. `errors` is derived below instead.
    validateOnChange: false,
    async onSubmit(values, { setStatus, resetForm }) {
      setStatus(undefined);
      try {
        const result = await onSubmit(schema.parse(values), idempotencyKey);
        if (result === NOT_SAVED) return;
      } catch (error) {
        const refused = isRefusal(error);
        const failure: SubmitFailure = {
          message: describe(error),
          canRetry: !refused,
          fields: refused ? error.fields : {},
          values,
        };
        return isUnreachable(error) ? toastFailure(failure.message) : setStatus(failure);
      }
      resetForm({ values });
      setIdempotencyKey(randomUUID());
      if (changesData) void refreshQueries();
    },
  });
  const errors = getErrors(schema, form.values, language);
  return { ...form, errors, isValid: Object.keys(errors).length === 0 };
}
