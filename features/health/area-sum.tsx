import { router } from "expo-router";
import type { ReactNode } from "react";
import { Fact, ListCard, Section, Text, TextButton } from "@/components/ui";
import { useFormat, useLanguage } from "@/hooks/use-language";
import {
  type Area,
  assetName,
  CAR_LIABILITY_CZK,
  COLLISION_ABOVE_CZK,
  type HealthReport,
} from "@/shared/health";
import {
  debtScores,
  leftEachMonth,
  otherDebt,
  reserveTarget,
  savingTarget,
  yearsToReplace,
} from "@/shared/health/areas";
import { useText } from "./text";

interface Working {
  lines: [label: string, value: string][];
  rule: string;
}

function useWorking(area: Area, { profile, life, assets }: HealthReport): Working {
  const t = useText();
  const language = useLanguage();
  const { money } = useFormat();
  const years = yearsToReplace(profile);
  const debt = debtScores(profile);
  switch (area) {
    case "reserve":
      return {
        lines: [
          [t("sum.expenses"), money(profile.monthlyExpenses)],
          [t("sum.reserveTarget"), money(reserveTarget(profile))],
          [t("sum.savings"), money(profile.savings)],
        ],
        rule: t("sum.reserveRule"),
      };
    case "incomeProtection":
      return {
        lines: [
          [t("sum.debts"), money(profile.debts)],
          [
            years ? t("sum.years", { count: years }) : t("sum.noYears"),
            money(12 * years * profile.monthlyIncome),
          ],
          [t("sum.lessSavings"), money(-profile.savings)],
          [t("sum.need"), money(life.needCzk)],
          [t("sum.cover"), money(life.coverCzk)],
        ],
        rule: t("sum.incomeRule"),
      };
    case "propertyProtection":
      return {
        lines: assets.map((asset) => [assetName(asset, language), String(asset.score)]),
        rule: t("sum.propertyRule", { limit: CAR_LIABILITY_CZK, value: COLLISION_ABOVE_CZK }),
      };
    case "debt":
      return {
        lines: [
          [t("sum.yearlyIncome"), money(12 * profile.monthlyIncome)],
          [t("sum.mortgage", { score: debt.mortgage }), money(profile.mortgageDebt)],
          [t("sum.otherDebt", { score: debt.other }), money(otherDebt(profile))],
        ],
        rule: t("sum.debtRule"),
      };
    case "savings":
      return {
        lines: [
          [t("sum.income"), money(profile.monthlyIncome)],
          [t("sum.expenses"), money(-profile.monthlyExpenses)],
          [t("sum.left"), money(leftEachMonth(profile))],
          [t("sum.savingTarget"), money(savingTarget(profile))],
        ],
        rule: t("sum.savingsRule"),
      };
  }
}

/** The sum behind an area's score, in the user's own figures. */
export function AreaSum({ area, report }: { area: Area; report: HealthReport }): ReactNode {
  const t = useText();
  const { lines, rule } = useWorking(area, report);
  const change = area !== "propertyProtection" && (
    <TextButton label={t("sum.change")} onPress={() => router.push("/profile/finances")} />
  );
  return (
    <Section title={t("sum.title")} aside={change}>
      <ListCard>
        {lines.map(([label, value], place) => (
          <Fact key={place} label={label} value={value} />
        ))}
        <Fact total label={t("sum.score")} value={`${report.areas[area]} ${t("outOf")}`} />
      </ListCard>
      <Text variant="detail" color="muted">
        {rule}
      </Text>
    </Section>
  );
}
