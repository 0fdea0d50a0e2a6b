import type { ReactNode } from "react";
import { View } from "react-native";
import { type IconName, Option, Segments } from "@/components/ui";
import { useCommonText } from "@/hooks/use-language";
import { FieldError, FieldFrame, type FieldProps } from "./field-frame";
import { useField } from "./use-field";

export interface Choice {
  value: string | number | boolean;
  label: string;
  detail?: string;
  icon?: IconName;
}

export interface ChoiceFieldProps extends FieldProps {
  options: readonly Choice[];
  /** Called after the value is set, to fill in what follows from it. */
  onChoose?: (value: Choice["value"]) => void;
}

/** Short options stand side by side, and long or explained ones under each other. */
export function ChoiceField({ name, options, onChoose, ...frame }: ChoiceFieldProps): ReactNode {
  const { value, error, set } = useField<Choice["value"]>(name);

  function choose(chosen: Choice["value"]): void {
    set(chosen);
    onChoose?.(chosen);
  }

  return (
    <FieldFrame {...frame} error={error}>
      {options.some(({ label, detail }) => detail || label.length > 16) ? (
        <View role="radiogroup" aria-label={frame.label} className="gap-2">
          {options.map(({ value: offered, ...option }) => (
            <Option
              key={String(offered)}
              role="radio"
              {...option}
              checked={offered === value}
              onPress={() => choose(offered)}
            />
          ))}
        </View>
      ) : (
        <Segments label={frame.label} options={options} value={value} onChange={choose} />
      )}
    </FieldFrame>
  );
}

export function YesNoField(field: FieldProps): ReactNode {
  const t = useCommonText();
  return (
    <ChoiceField
      {...field}
      options={[
        { value: true, label: t("yes") },
        { value: false, label: t("no") },
      ]}
    />
  );
}

export function CheckField({ name, label, hint }: FieldProps): ReactNode {
  const { value, error, set } = useField<boolean>(name);
  return (
    <View className="gap-1.5">
      <Option role="checkbox" label={label} detail={hint} checked={value} onPress={() => set(!value)} />
      <FieldError error={error} />
    </View>
  );
}
