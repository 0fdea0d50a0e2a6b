import type { ReactNode } from "react";
import { View } from "react-native";
import { SelectField, useField } from "@/components/forms";
import { Card, Hero, Notice, ProgressBar, Slider, Text, type Tone } from "@/components/ui";
import { useFormat, useLanguage } from "@/hooks/use-language";
import { roundRate } from "@/shared/mortgage/cost";
import {
  calculateLtvExcess,
  calculateLtvPct,
  findLtvProblem,
  getLtvStatus,
  type LtvStatus,
  WARNING_LTV_PCT,
} from "@/shared/mortgage/loan-to-value";
import { ENERGY_CLASSES } from "@/shared/mortgage/offers";
import { useText } from "./text";

/** The initial position of `TrialRateSlider`. */
export const INITIAL_TRIAL_RATE_PCT = 5;

const LTV_TONES: Record<LtvStatus, Tone> = { ok: "success", warning: "warning", blocked: "error" };

/** `text` reserves two lines, so the fields below do not move while the user types. */
export function InstalmentHero({ text, children }: { text: string; children: ReactNode }): ReactNode {
  const t = useText();
  return (
    <Hero className="gap-1">
      <Text variant="detail" color="on-hero">
        {t("loan.instalment")}
      </Text>
      {children}
      <Text variant="detail" color="on-hero" className="min-h-10">
        {text}
      </Text>
    </Hero>
  );
}

export function LtvMeter({ amount, propertyValue }: { amount: number; propertyValue: number }): ReactNode {
  const t = useText();
  const format = useFormat();
  const language = useLanguage();
  const amountError = useField("amount").error;
  const ltvPct = calculateLtvPct(amount, propertyValue);
  const status = getLtvStatus(amount, propertyValue);
  const problem = findLtvProblem(amount, propertyValue)?.[language];
  return (
    <>
      <View className="gap-1.5">
        <View className="flex-row justify-between gap-3">
          <Text variant="detail" color="muted" className="shrink">
            {t("fields.ltv")}
          </Text>
          <Text variant="detail" strong tabular color={LTV_TONES[status]}>
            {format.percent(ltvPct)}
          </Text>
        </View>
        <ProgressBar percent={ltvPct} label={t("fields.ltv")} tone={LTV_TONES[status]} />
        {status === "ok" && (
          <Text variant="caption" color="muted">
            {t("loan.deposit", { amount: propertyValue - amount })}
          </Text>
        )}
      </View>
      {status === "warning" && (
        <Notice
          tone="warning"
          title={t("loan.warningTitle")}
          text={t("loan.warningText", { amount: calculateLtvExcess(amount, propertyValue, WARNING_LTV_PCT) })}
        />
      )}
      {/* The amount field shows the same message once it is touched. */}
      {problem && !amountError ? <Notice tone="error" text={problem} /> : null}
    </>
  );
}

/** Lets the user calculate with a rate of their own when no rate card covers the loan. */
export function TrialRateSlider({
  value,
  onChange,
}: {
  value: number;
  onChange: (ratePct: number) => void;
}): ReactNode {
  const t = useText();
  const format = useFormat();
  return (
    <Card>
      <Text variant="detail" color="muted">
        {t("loan.trialHint")}
      </Text>
      <Slider
        label={t("loan.trialRate")}
        min={1}
        max={10}
        step={0.1}
        value={value}
        shown={format.rate(value)}
        onChange={(ratePct) => onChange(roundRate(ratePct))}
      />
    </Card>
  );
}

export function EnergyClassField(): ReactNode {
  const t = useText();
  return (
    <SelectField
      name="energyClass"
      label={t("fields.energyClass")}
      hint={t("loan.energyHint")}
      options={[
        { value: "", label: t("fields.unknown") },
        ...ENERGY_CLASSES.map((value) => ({ value, label: value })),
      ]}
    />
  );
}
