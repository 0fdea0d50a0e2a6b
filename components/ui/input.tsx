import { type ReactNode, type Ref, useState } from "react";
import { TextInput, type TextInputProps, View } from "react-native";
import { usePalette } from "@/hooks/use-palette";
import { classes } from "@/lib/classes";

export const CONTROL_BOX =
  "min-h-[52px] flex-row items-center gap-2 rounded-control border border-border bg-surface px-4";

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  invalid?: boolean;
  before?: ReactNode;
  after?: ReactNode;
}

/** The bare box to type in. Forms use the fields that are built on it. */
export function Input({ invalid, before, after, className, onBlur, ...props }: InputProps): ReactNode {
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  return (
    <View
      className={classes(
        CONTROL_BOX,
        focused && "border-primary bg-background",
        invalid && "border-error",
        className,
      )}
    >
      {before}
      <TextInput
        selectionColor={palette.primary}
        maxFontSizeMultiplier={2}
        textAlignVertical={props.multiline ? "top" : "center"}
        className="min-h-[50px] min-w-0 flex-1 py-3.5 font-inter text-[16px] text-foreground placeholder:text-muted web:outline-none web:placeholder-shown:text-foreground"
        onFocus={() => setFocused(true)}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {after}
    </View>
  );
}
