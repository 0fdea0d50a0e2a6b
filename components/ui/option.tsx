import type { ReactNode } from "react";
import { View } from "react-native";
import { classes } from "@/lib/classes";
import { Icon, type IconName } from "./icon";
import { Tappable } from "./tappable";
import { Text } from "./text";

const MARKS = {
  radio: ["radio-button-unchecked", "radio-button-checked"],
  checkbox: ["check-box-outline-blank", "check-box"],
} as const;

interface OptionProps {
  role: keyof typeof MARKS;
  label: string;
  detail?: string;
  icon?: IconName;
  checked: boolean;
  disabled?: boolean;
  onPress: () => void;
}

/** A full-width radio button or checkbox. */
export function Option({ role, label, detail, icon, checked, ...props }: OptionProps): ReactNode {
  return (
    <Tappable
      role={role}
      aria-checked={checked}
      className={classes(
        "min-h-[52px] flex-row items-center gap-3 rounded-control border px-4 py-3",
        checked ? "border-primary bg-primary-soft" : "border-border bg-surface",
      )}
      {...props}
    >
      <Icon name={MARKS[role][checked ? 1 : 0]} color={checked ? "primary" : "muted"} />
      <View className="flex-1 gap-0.5">
        <Text strong={Boolean(detail)} className="text-[15px] leading-[21px]">
          {label}
        </Text>
        {detail ? (
          <Text variant="detail" color="muted">
            {detail}
          </Text>
        ) : null}
      </View>
      {icon && <Icon name={icon} color={checked ? "primary" : "muted"} />}
    </Tappable>
  );
}
