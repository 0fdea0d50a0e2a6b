import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Notice, ProgressBar, Text } from "@/components/ui";
import type { HealthReport } from "@/shared/health";
import { EASY_MORTGAGE, leftEachMonth, otherDebt, reserveTarget, savingTarget } from "@/shared/health/areas";
import type { Step } from "@/shared/health/steps";
import { AREA_ICONS, ASSET_ICONS } from "./icons";
import { useText } from "./text";

function getStepAmount(kind: Step["kind"], { profile, life }: HealthReport): number | undefined {
  const mortgageTargetCzk = EASY_MORTGAGE * 12 * profile.monthlyIncome;
  const amounts: Partial<Record<Step["kind"], number>> = {
    insureLife: life.needCzk - life.coverCzk,
    buildReserve: reserveTarget(profile) - profile.savings,
    repayDebt: otherDebt(profile),
    lowerMortgage: mortgageTargetCzk,
    lowerAllDebts: mortgageTargetCzk,
    saveMore: savingTarget(profile) - leftEachMonth(profile),
  };
  return amounts[kind];
}

function StepNotice({
  step: { kind, area, points: count, waiting },
  report,
}: {
  step: Step;
  report: HealthReport;
}): ReactNode {
  const t = useText();
  const tone = report.risks.includes(area) ? "error" : "primary";
  const onPress = (): void => router.push(`/health/${area}`);
  if (waiting)
    return (
      <Notice
        tone="warning"
        icon="hourglass-top"
        title={t("steps.onItsWay")}
        text={t("steps.onceActive", { count })}
        onPress={onPress}
      />
    );
  if (kind !== "insureAssets") {
    return (
      <Notice
        tone={tone}
        icon={AREA_ICONS[area]}
        title={t(`steps.${kind}`, { amount: getStepAmount(kind, report) })}
        text={t("steps.gain", { count })}
        onPress={onPress}
      />
    );
  }

  const all = report.assets.length;
  const unknown = report.assets.filter(({ state }) => state === "none");
  const only = unknown.length === 1 ? unknown[0] : undefined;
  const progress = t("steps.progress", { done: all - unknown.length, all });
  return (
    <Notice
      tone={tone}
      icon={only ? ASSET_ICONS[only.kind] : AREA_ICONS[area]}
      title={only ? t(`steps.unknown.${only.kind}`) : t("steps.unknownSeveral", { count: unknown.length })}
      text={t("steps.insureAssets", { count })}
      onPress={onPress}
    >
      {all > 1 && (
        <View className="mt-1 flex-row items-center gap-2">
          <View className="flex-1">
            <ProgressBar tone={tone} label={progress} percent={100 - (100 * unknown.length) / all} />
          </View>
          <Text variant="caption" color="muted">
            {progress}
          </Text>
        </View>
      )}
    </Notice>
  );
}

/** The one step that would add most points, after any that only waits for an insurer. */
export function NextStep({ report }: { report: HealthReport }): ReactNode {
  const t = useText();
  if (report.steps.length === 0) {
    return (
      <Notice
        tone="success"
        title={t("steps.none.title")}
        text={t("steps.none.text")}
        onPress={() => router.push("/profile/finances")}
      />
    );
  }
  return [true, false].map((waiting) => {
    const step = report.steps.find((candidate) => candidate.waiting === waiting);
    return step && <StepNotice key={step.kind} step={step} report={report} />;
  });
}
