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
  // These are stable while `form` changes, so a keystroke does not render the other fields' controls.
  const { setFieldValue, setFieldTouched } = form;
  const value = getIn(form.values, name) as Value;
  const failure = form.status as SubmitFailure | undefined;
  const fromServer = failure && getIn(failure.values, name) === value ? failure.fields[name] : undefined;
  const own: unknown = (form.submitCount > 0 || getIn(form.touched, name)) && getIn(form.errors, name);
  const set = (changed: Value): void => void setFieldValue(name, changed);
  const touch = (): void => void setFieldTouched(name, true, false);
  return { value, error: typeof own === "string" ? own : fromServer, set, touch };
}
