import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import { classes } from "@/lib/classes";
import { Tappable } from "./tappable";
import { Text } from "./text";

interface ChipProps {
  label: string;
  selected: boolean;
  onPress: () => void;
  /** A checkbox is switched on its own; a radio is one of a set. */
  role?: "radio" | "checkbox";
}

export function Chip({ label, selected, onPress, role = "radio" }: ChipProps): ReactNode {
  return (
    <Tappable
      role={role}
      aria-checked={selected}
      onPress={onPress}
      className={classes(
        "min-h-11 min-w-11 max-w-full items-center justify-center rounded-[22px] border px-4 py-1",
        selected ? "border-foreground bg-foreground" : "border-border bg-background",
      )}
    >
      <Text variant="detail" strong color={selected ? "background" : "foreground"}>
        {label}
      </Text>
    </Tappable>
  );
}

/** One line of chips that scrolls to the screen's edges. */
export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 shrink-0 grow-0"
      contentContainerClassName="gap-2 px-4"
    >
      {children}
    </ScrollView>
  );
}

interface ChipsProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A filter or a switch between views. */
export function Chips<Value>({ options, value, onChange }: ChipsProps<Value>): ReactNode {
  return (
    <ChipRow>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}
