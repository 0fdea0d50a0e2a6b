import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon, StepDashes, Text } from "@/components/ui";
import { AdviserActions } from "@/features/consultations";
import { classes } from "@/lib/classes";
import { type Step, STEPS } from "@/shared/mortgage/mortgage-case";
import { useText } from "./text";

export function StepProgress({ step }: { step: Step }): ReactNode {
  return <StepDashes step={STEPS.indexOf(step) + 1} steps={STEPS.length} />;
}

const MARKER_STYLES = { done: "bg-success-soft", current: "bg-primary", upcoming: "border border-border" };

export function StepMarker({
  index,
  state,
}: {
  index: number;
  state: keyof typeof MARKER_STYLES;
}): ReactNode {
  return (
    <View
      aria-hidden
      className={classes("h-8 w-8 items-center justify-center rounded-full", MARKER_STYLES[state])}
    >
      {state === "done" ? (
        <Icon name="check" size={18} color="success" />
      ) : (
        <Text
          variant="detail"
          strong
          allowFontScaling={false}
          color={state === "current" ? "on-primary" : "muted"}
        >
          {index + 1}
        </Text>
      )}
    </View>
  );
}

/** `title` and `amount` tell the adviser what the user was looking at. */
export function MortgageAdviserActions({
  title,
  amount,
}: {
  title: string;
  amount?: number | null;
}): ReactNode {
  const t = useText();
  return <AdviserActions topic="mortgage" context={amount ? t("context", { title, amount }) : title} />;
}
