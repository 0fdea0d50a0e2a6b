import { getIn, useFormikContext } from "formik";
import type { SubmitFailure } from "./use-form";

export interface FieldState<Value> {
  value: Value;
  error: string | undefined;
  set: (value: Value) => void;
  touch: () => void;
}

export function useField<Value>(name: string): FieldState<Value> {
  const form = useFormikContext();
  const value = getIn(form.values, name) as Value;
  const failure = form.status as SubmitFailure | undefined;
  const fromServer = failure && getIn(failure.values, name) === value ? failure.fields[name] : undefined;
  const own: unknown = (form.submitCount > 0 || getIn(form.touched, name)) && getIn(form.errors, name);
  return {
    value,
    error: typeof own === "string" ? own : fromServer,
    set: (changed) => void form.setFieldValue(name, changed),
    touch: () => void form.setFieldTouched(name, true, false),
  };
}
