import type { ColorName } from "@/theme.config";

export type Tone = "primary" | "success" | "warning" | "error" | "muted";

/** The soft ground on which a tone's own colour is readable. */
export const TONE_GROUNDS: Record<Tone, string> = {
  primary: "bg-primary-soft",
  success: "bg-success-soft",
  warning: "bg-warning-soft",
  error: "bg-error-soft",
  muted: "bg-border",
};

export const TEXT_COLORS = {
  foreground: "text-foreground",
  background: "text-background",
  muted: "text-muted",
  primary: "text-primary",
  success: "text-success",
  warning: "text-warning",
  error: "text-error",
  "on-primary": "text-on-primary",
  "on-hero": "text-on-hero",
} satisfies Partial<Record<ColorName, string>>;
export type TextColor = keyof typeof TEXT_COLORS;
