import type { ReactNode } from "react";
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from "react-native";
import { classes } from "@/lib/classes";
import { TEXT_COLORS, type TextColor } from "./tones";

const VARIANTS = {
  figure: "font-inter-bold text-[40px] leading-[46px] tracking-[-1px]",
  title: "font-inter-bold text-[26px] leading-[32px] tracking-[-0.5px]",
  section: "font-inter-semibold text-[19px] leading-[26px] tracking-[-0.2px]",
  reading: "font-inter text-[17px] leading-[26px]",
  body: "font-inter text-[16px] leading-[22px]",
  detail: "font-inter text-[14px] leading-[20px]",
  caption: "font-inter text-[12px] leading-[16px]",
  eyebrow: "font-inter-semibold text-[12px] leading-[16px] uppercase tracking-[0.6px]",
};
type TextVariant = keyof typeof VARIANTS;

const TABULAR: TextStyle = { fontVariant: ["tabular-nums"] };

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: TextColor;
  strong?: boolean;
  /** Digits of equal width, for columns and moving figures. */
  tabular?: boolean;
}

export function Text({
  variant = "body",
  color = "foreground",
  strong,
  tabular,
  className,
  style,
  ...props
}: TextProps): ReactNode {
  return (
    <NativeText
      role={variant === "title" || variant === "section" ? "heading" : undefined}
      maxFontSizeMultiplier={variant === "figure" || variant === "title" ? 1.3 : 2}
      className={classes(VARIANTS[variant], TEXT_COLORS[color], strong && "font-inter-semibold", className)}
      style={tabular ? [TABULAR, style] : style}
      {...props}
    />
  );
}
