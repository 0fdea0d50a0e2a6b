import type { ReactNode } from "react";
import { View } from "react-native";
import { Badge, Figure, Hero, ProgressBar, Stats, Text } from "@/components/ui";
import { useFormat } from "@/hooks/use-language";
import type { Area, HealthReport } from "@/shared/health";
import { leftEachMonth, reserveTarget, savingTarget } from "@/shared/health/areas";
import { isUnderinsured } from "@/shared/health/protection";
import { useText } from "./text";

const MIN_GOOD_SCORE = 80;

const VERDICTS = {
  risk: { icon: "warning-amber", label: "atRisk" },
  fair: { icon: "trending-up", label: "verdict.fair" },
  good: { icon: "check", label: "verdict.good" },
} as const;

function getVerdict(area: Area, { areas, risks }: HealthReport): keyof typeof VERDICTS {
  if (risks.includes(area)) return "risk";
  return areas[area] < MIN_GOOD_SCORE ? "fair" : "good";
}

/** Returns the two figures that answer the question of `area`, or none for a user without assets. */
function useKeyFigures(
  area: Area,
  { profile, life, assets }: HealthReport,
): { label: string; value: string }[] {
  const t = useText();
  const { money } = useFormat();
  switch (area) {
    case "reserve":
      return [
        { label: t("figures.saved"), value: money(profile.savings) },
        { label: t("figures.needed"), value: money(reserveTarget(profile)) },
      ];
    case "incomeProtection":
      return [
        { label: t("figures.covered"), value: money(life.coverCzk) },
        { label: t("figures.needed"), value: money(life.needCzk) },
      ];
    case "propertyProtection": {
      if (assets.length === 0) return [];
      const withPolicy = assets.filter(({ state }) => state !== "none");
      const withFullCover = assets.filter((asset) => asset.state === "active" && !isUnderinsured(asset));
      const formatCount = (done: number): string => t("figures.countOf", { done, all: assets.length });
      return [
        { label: t("figures.withPolicy"), value: formatCount(withPolicy.length) },
        { label: t("figures.withFullCover"), value: formatCount(withFullCover.length) },
      ];
    }
    case "debt":
      return [
        { label: t("sum.debts"), value: money(profile.debts) },
        { label: t("sum.yearlyIncome"), value: money(12 * profile.monthlyIncome) },
      ];
    case "savings":
      return [
        { label: t("sum.left"), value: money(leftEachMonth(profile)) },
        { label: t("figures.aim"), value: money(savingTarget(profile)) },
      ];
  }
}

export function AreaHero({ area, report }: { area: Area; report: HealthReport }): ReactNode {
  const t = useText();
  const score = report.areas[area];
  const verdict = VERDICTS[getVerdict(area, report)];
  const keyFigures = useKeyFigures(area, report);
  return (
    <Hero>
      <Text strong color="on-hero">
        {t(`about.${area}`)}
      </Text>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Figure color="on-hero" value={String(score)} unit={t("outOf")} />
        <Badge tone="on-hero" icon={verdict.icon} label={t(verdict.label)} />
      </View>
      <View className="pb-2">
        <ProgressBar percent={score} tone="on-hero" label={t(`areas.${area}`)} />
      </View>
      {keyFigures.length > 0 && <Stats onHero items={keyFigures} />}
    </Hero>
  );
}
