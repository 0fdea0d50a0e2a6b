import { router } from "expo-router";
import type { ReactNode } from "react";
import { Bullet, Card, Fact, ListCard, Section, TextButton } from "@/components/ui";
import { useFormat } from "@/hooks/use-language";
import { type Area, CAR_LIABILITY_CZK, COLLISION_ABOVE_CZK, type HealthReport } from "@/shared/health";
import {
  debtScores,
  leftEachMonth,
  otherDebt,
  reserveTarget,
  savingTarget,
  WEIGHTS,
  yearsToReplace,
} from "@/shared/health/areas";
import { useText } from "./text";

interface Calculation {
  lines: { label: string; value: string; total?: boolean }[];
  rules: string[];
}

function useCalculation(area: Area, { profile, life }: HealthReport): Calculation {
  const t = useText();
  const { money } = useFormat();
  const years = yearsToReplace(profile);
  const debt = debtScores(profile);
  switch (area) {
    case "reserve":
      return {
        lines: [
          { label: t("sum.expenses"), value: money(profile.monthlyExpenses) },
          { label: t("sum.reserveTarget"), value: money(reserveTarget(profile)), total: true },
          { label: t("sum.savings"), value: money(profile.savings) },
        ],
        rules: [t("rules.reserve")],
      };
    case "incomeProtection":
      return {
        lines: [
          { label: t("sum.debts"), value: money(profile.debts) },
          {
            label: years ? t("sum.years", { count: years }) : t("sum.noYears"),
            value: money(12 * years * profile.monthlyIncome),
          },
          { label: t("sum.lessSavings"), value: money(-profile.savings) },
          { label: t("sum.need"), value: money(life.needCzk), total: true },
          { label: t("sum.cover"), value: money(life.coverCzk) },
        ],
        rules: [t("rules.lifeShare"), t(years ? "rules.lifeYears" : "rules.lifeNoYears")],
      };
    case "propertyProtection":
      return {
        // `AssetList` already shows each asset's figures and score.
        lines: [],
        rules: [
          t("rules.weakestAsset"),
          t("rules.home"),
          t("rules.car", { limit: CAR_LIABILITY_CZK, value: COLLISION_ABOVE_CZK }),
        ],
      };
    case "debt":
      return {
        lines: [
          { label: t("sum.yearlyIncome"), value: money(12 * profile.monthlyIncome) },
          { label: t("sum.mortgage", { score: debt.mortgage }), value: money(profile.mortgageDebt) },
          { label: t("sum.otherDebt", { score: debt.other }), value: money(otherDebt(profile)) },
        ],
        rules: [t("rules.lowerDebtScore"), t("rules.mortgage"), t("rules.otherDebt")],
      };
    case "savings":
      return {
        lines: [
          { label: t("sum.income"), value: money(profile.monthlyIncome) },
          { label: t("sum.expenses"), value: money(-profile.monthlyExpenses) },
          { label: t("sum.left"), value: money(leftEachMonth(profile)), total: true },
          { label: t("sum.savingTarget"), value: money(savingTarget(profile)) },
        ],
        rules: [t("rules.savings")],
      };
  }
}

/** The calculation behind an area's score, in the user's own figures. */
export function AreaSum({ area, report }: { area: Area; report: HealthReport }): ReactNode {
  const t = useText();
  const { lines, rules } = useCalculation(area, report);
  const hasLines = lines.length > 0;
  return (
    <Section
      title={t("sum.title")}
      aside={
        hasLines && <TextButton label={t("sum.change")} onPress={() => router.push("/profile/finances")} />
      }
    >
      {hasLines && (
        <ListCard>
          {lines.map((line) => (
            <Fact key={line.label} {...line} />
          ))}
        </ListCard>
      )}
      <Card>
        {rules.map((rule) => (
          <Bullet key={rule} icon="info-outline" tone="muted" text={rule} />
        ))}
        <Bullet icon="pie-chart-outline" tone="muted" text={t("weight", { weight: WEIGHTS[area] })} />
      </Card>
    </Section>
  );
}
