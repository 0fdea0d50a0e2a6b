import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { IconButton, Slider, Text } from "@/components/ui";
import { useCommonText, useLanguage } from "@/hooks/use-language";
import { FieldError, type FieldProps } from "./field-frame";
import { TextField } from "./text-field";
import { useField } from "./use-field";

type NumberFieldProps = FieldProps & { placeholder?: string };

/** Only plain digits are regrouped, and only with spaces. Anything else stays as typed, so 499,90 never becomes 49 990. */
function grouped(text: string): string {
  return /^[\d\s]*\d$/.test(text) ? text.replace(/\s/g, "").replace(/\B(?=(\d{3})+$)/g, " ") : text;
}

export function MoneyField(field: NumberFieldProps): ReactNode {
  const t = useCommonText();
  const { value, set, touch } = useField<string | number | null>(field.name);
  // Regrouping throws the caret to the end, so an edit in the middle waits until the field is left.
  const [isMending, setMending] = useState(false);
  const show = isMending ? String : grouped;
  const shown = show(String(value ?? ""));
  return (
    <TextField
      {...field}
      inputMode="numeric"
      unit={t("form.czk")}
      show={show}
      onChangeText={(typed) => {
        setMending(
          Math.abs(typed.length - shown.length) === 1 && !typed.startsWith(shown) && !shown.startsWith(typed),
        );
        set(typed);
      }}
      onBlur={() => {
        setMending(false);
        if (shown) touch();
      }}
    />
  );
}

export function NumberField(field: NumberFieldProps & { unit?: string }): ReactNode {
  return <TextField {...field} inputMode="numeric" />;
}

export function PercentField(field: NumberFieldProps): ReactNode {
  const isCzech = useLanguage() === "cs";
  return (
    <TextField
      {...field}
      inputMode="decimal"
      unit="%"
      show={(text) => (isCzech ? text.replace(".", ",") : text)}
    />
  );
}

/** A small whole number, set with two buttons. */
export function CountField({
  name,
  label,
  hint,
  min = 0,
  max,
}: FieldProps & { min?: number; max: number }): ReactNode {
  const t = useCommonText();
  const { value, error, set } = useField<number>(name);
  return (
    <View className="gap-1.5">
      <View className="flex-row items-center gap-1 rounded-control border border-border bg-surface py-2.5 pl-4 pr-2.5">
        <View className="flex-1 gap-0.5 pr-1">
          <Text variant="detail" strong>
            {label}
          </Text>
          {hint ? (
            <Text color="muted" className="text-[13px] leading-[18px]">
              {hint}
            </Text>
          ) : null}
        </View>
        <IconButton
          icon="remove"
          color="primary"
          className="bg-primary-soft"
          label={t("form.fewer", { label })}
          disabled={value <= min}
          onPress={() => set(value - 1)}
        />
        <Text strong tabular aria-live="polite" className="min-w-7 text-center">
          {value}
        </Text>
        <IconButton
          icon="add"
          color="primary"
          className="bg-primary-soft"
          label={t("form.more", { label })}
          disabled={value >= max}
          onPress={() => set(value + 1)}
        />
      </View>
      <FieldError error={error} />
    </View>
  );
}

interface SliderFieldProps extends Pick<FieldProps, "name" | "label"> {
  min: number;
  max: number;
  step?: number;
  show: (value: number) => string;
}

export function SliderField({ name, show, step = 1, ...slider }: SliderFieldProps): ReactNode {
  const { value, error, set } = useField<number>(name);
  return (
    <View className="gap-1.5">
      <Slider {...slider} step={step} value={value} shown={show(value)} onChange={set} />
      <FieldError error={error} />
    </View>
  );
}
