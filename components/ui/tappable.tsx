import type { ReactNode } from "react";
import { Pressable, type PressableProps } from "react-native";
import { classes } from "@/lib/classes";
import { getKeyHandlers } from "./key-handlers";

interface TappableProps extends Omit<PressableProps, "onPress"> {
  onPress: () => void;
}

/** The base of every pressable control: adds the pressed and disabled styles and keyboard handling. */
export function Tappable({ className, disabled, onPress, ...props }: TappableProps): ReactNode {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={() => onPress()}
      className={classes("active:opacity-60", disabled && "opacity-40", className)}
      {...(!disabled && getKeyHandlers(props.role, onPress))}
      {...props}
    />
  );
}
