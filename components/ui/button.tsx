import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";
import { useOnline } from "@/hooks/use-connection";
import { usePalette } from "@/hooks/use-palette";
import { classes } from "@/lib/classes";
import type { ColorName } from "@/theme.config";
import { Icon, type IconName } from "./icon";
import { Tappable } from "./tappable";
import { Text } from "./text";
import type { TextColor } from "./tones";

const VARIANTS = {
  primary: { ground: "bg-primary", ink: "on-primary" },
  soft: { ground: "bg-primary-soft", ink: "primary" },
  danger: { ground: "bg-error-soft", ink: "error" },
  plain: { ground: "min-h-11 py-1", ink: "primary" },
} satisfies Record<string, { ground: string; ink: TextColor }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** Disabled while offline. */
  needsNetwork?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  busy,
  disabled,
  needsNetwork,
  className,
}: ButtonProps): ReactNode {
  const { ground, ink } = VARIANTS[variant];
  const palette = usePalette();
  const online = useOnline();
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy || (needsNetwork && !online)}
      onPress={onPress}
      className={classes(
        "min-h-[52px] flex-row items-center justify-center gap-2 rounded-control px-4 py-2",
        ground,
        className,
      )}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[ink]} />
      ) : (
        icon && <Icon name={icon} size={20} color={ink} />
      )}
      <Text strong color={ink} className="shrink text-center">
        {label}
      </Text>
    </Tappable>
  );
}

interface IconButtonProps extends Pick<ButtonProps, "label" | "onPress" | "disabled" | "className"> {
  icon: IconName;
  color?: ColorName;
}

export function IconButton({ icon, label, color, className, ...props }: IconButtonProps): ReactNode {
  return (
    <Tappable
      aria-label={label}
      className={classes("h-11 w-11 items-center justify-center rounded-full", className)}
      {...props}
    >
      <Icon name={icon} size={24} color={color} />
    </Tappable>
  );
}

/** A few words that act, beside a heading or under a text. It is 44 points high, but takes only a line's room. */
export function TextButton({
  label,
  className,
  ...props
}: Pick<ButtonProps, "label" | "onPress" | "disabled" | "className">): ReactNode {
  return (
    <Tappable className={classes("-my-3 min-h-11 min-w-11 justify-center", className)} {...props}>
      <Text variant="detail" color="primary" strong>
        {label}
      </Text>
    </Tappable>
  );
}
