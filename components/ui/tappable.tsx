import type { ReactNode } from "react";
import { Pressable, type PressableProps } from "react-native";
import { classes } from "@/lib/classes";

export interface TappableProps extends Omit<PressableProps, "onPress"> {
  onPress: () => void;
}

/** The base of everything that can be tapped. It shows the press. */
export function Tappable({ className, disabled, onPress, ...props }: TappableProps): ReactNode {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={() => onPress()}
      className={classes("active:opacity-60", disabled && "opacity-40", className)}
      {...props}
    />
  );
}
