import type { ReactNode } from "react";
import { View } from "react-native";
import { useCommonText } from "@/hooks/use-language";
import { classes } from "@/lib/classes";
import { clamp } from "@/shared/core/money";
import type { Tone } from "./tones";

const FILLS: Record<Tone | "on-hero", string> = {
  primary: "bg-primary",
  success: "bg-success",
  warning: "bg-warning",
  error: "bg-error",
  muted: "bg-muted",
  "on-hero": "bg-on-hero",
};

export function ProgressBar({
  percent,
  label,
  tone = "primary",
}: {
  percent: number;
  label: string;
  tone?: keyof typeof FILLS;
}): ReactNode {
  const filled = Math.round(clamp(percent, 0, 100));
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={filled}
      className={classes(
        "h-1.5 overflow-hidden rounded-full",
        tone === "on-hero" ? "bg-white/25" : "bg-border",
      )}
    >
      <View
        className={classes("h-full min-w-1.5 rounded-full", FILLS[tone])}
        style={{ width: `${filled}%` }}
      />
    </View>
  );
}

/** A dash for each step, counted from 1. */
export function StepDashes({ step, steps }: { step: number; steps: number }): ReactNode {
  const t = useCommonText();
  return (
    <View
      role="progressbar"
      aria-label={t("form.step", { step, steps })}
      aria-valuemin={0}
      aria-valuemax={steps}
      aria-valuenow={step}
      className="flex-row gap-1"
    >
      {Array.from({ length: steps }, (_, place) => (
        <View
          key={place}
          className={classes("h-[5px] flex-1 rounded-full", place < step ? "bg-primary" : "bg-border")}
        />
      ))}
    </View>
  );
}
