import { createContext, type ReactNode, use, useState } from "react";
import { IconButton, Input, Text } from "@/components/ui";
import type { InputProps } from "@/components/ui/input";
import { useCommonText } from "@/hooks/use-language";
import { FieldFrame, type FieldProps } from "./field-frame";
import { useField } from "./use-field";

/** What Enter in a field does: the form's main action. */
export const EnterContext = createContext<(() => void) | undefined>(undefined);

const LITERAL = { autoCapitalize: "none", autoCorrect: false } as const;

const KEYBOARDS = {
  text: {},
  name: { autoComplete: "name", autoCapitalize: "words", autoCorrect: false },
  email: { ...LITERAL, inputMode: "email", autoComplete: "email" },
  phone: { inputMode: "tel", autoComplete: "tel" },
  postcode: { inputMode: "numeric", autoComplete: "postal-code" },
  code: { inputMode: "numeric", autoComplete: "one-time-code" },
  digits: { inputMode: "numeric" },
  capitals: { autoCapitalize: "characters", autoCorrect: false },
  long: { multiline: true, style: { minHeight: 110 } },
} satisfies Record<string, InputProps>;

interface TextFieldProps extends FieldProps, Omit<InputProps, "value"> {
  keyboard?: keyof typeof KEYBOARDS;
  unit?: string;
  /** How a stored value reads in the box. */
  show?: (value: string) => string;
}

export function TextField({
  name,
  label,
  hint,
  optional,
  keyboard = "text",
  unit,
  show = String,
  ...input
}: TextFieldProps): ReactNode {
  const { value, error, set, touch } = useField<string | number | null>(name);
  const onEnter = use(EnterContext);
  const text = String(value ?? "");
  return (
    <FieldFrame label={label} hint={hint} optional={optional} error={error}>
      <Input
        aria-label={label}
        value={show(text)}
        onChangeText={set}
        // Passing through an empty field is not yet a mistake.
        onBlur={() => text && touch()}
        onSubmitEditing={keyboard === "long" ? undefined : onEnter}
        invalid={Boolean(error)}
        after={unit ? <Text color="muted">{unit}</Text> : null}
        {...KEYBOARDS[keyboard]}
        {...input}
      />
    </FieldFrame>
  );
}

export function PasswordField({ isNew, ...field }: FieldProps & { isNew?: boolean }): ReactNode {
  const t = useCommonText();
  const [shown, setShown] = useState(false);
  return (
    <TextField
      {...field}
      {...LITERAL}
      secureTextEntry={!shown}
      autoComplete={isNew ? "new-password" : "current-password"}
      after={
        <IconButton
          icon={shown ? "visibility-off" : "visibility"}
          color="muted"
          label={t(shown ? "form.hidePassword" : "form.showPassword")}
          onPress={() => setShown(!shown)}
          className="-mr-3"
        />
      }
    />
  );
}
