import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { classes } from "@/lib/classes";
import { Icon, type IconName } from "./icon";
import { Tappable } from "./tappable";
import { Text } from "./text";

interface SegmentsProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

const MIN_FOUR_COLUMN_WIDTH = 360;

/** Four options form a 2 × 2 grid in a narrow window, so that none is alone on its row. */
function getWidthClass(optionCount: number, windowWidth: number): string {
  if (optionCount === 4 && windowWidth >= MIN_FOUR_COLUMN_WIDTH) return "min-w-[21%]";
  return optionCount === 2 || optionCount === 4 ? "min-w-[45%]" : "min-w-[30%]";
}

/** A few short options side by side. They wrap when there is no room. */
export function Segments<Value>({ label, options, value, onChange }: SegmentsProps<Value>): ReactNode {
  const widthClass = getWidthClass(options.length, useWindowDimensions().width);
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Tappable
            key={String(option.value)}
            role="radio"
            aria-checked={selected}
            aria-label={option.label}
            onPress={() => onChange(option.value)}
            className={classes(
              "min-h-12 max-w-full grow items-center justify-center gap-1 rounded-control border px-3 py-2.5",
              widthClass,
              selected ? "border-primary bg-primary-soft" : "border-border bg-surface",
            )}
          >
            {option.icon && <Icon name={option.icon} color={selected ? "primary" : "muted"} />}
            <Text variant="detail" strong color={selected ? "primary" : "foreground"} className="text-center">
              {option.label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}
