import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Bars } from "@/components/charts";
import { Card, Divider, Figure, Notice, Row, Section, Text } from "@/components/ui";
import { useFormat, useLanguage } from "@/hooks/use-language";
import { usePalette } from "@/hooks/use-palette";
import type { Strategy } from "@/shared/goals/goal";
import type { PlanAdjustment } from "@/shared/goals/plan";
import { getSaferModel, type ModelId, MODELS } from "@/shared/invest";
import { useText } from "./text";

interface StrategySectionProps {
  strategy: Strategy;
  targetCzk: number;
  /** The model of the investment account, if the goal is linked to it. */
  linkedModelId?: ModelId;
  adjustment?: PlanAdjustment | null;
}

export function StrategySection({
  strategy,
  targetCzk,
  linkedModelId,
  adjustment,
}: StrategySectionProps): ReactNode {
  const t = useText();
  const format = useFormat();
  const language = useLanguage();
  const palette = usePalette();
  const { modelId, reason } = strategy;
  const isAccountRiskier = linkedModelId && getSaferModel(linkedModelId, modelId) !== linkedModelId;
  const targetBar = {
    label: t("strategy.target"),
    size: targetCzk,
    value: format.money(targetCzk),
    color: palette.muted,
  };
  const outcomeBars = strategy.outcomes.map(({ scenario, returnPercent, valueCzk }) => ({
    label: t(`strategy.scenarios.${scenario}`, { returnPercent }),
    size: valueCzk,
    value: format.money(valueCzk),
    color: valueCzk < targetCzk ? palette.warning : palette.primary,
  }));
  return (
    <Section title={t("strategy.title")}>
      <Card>
        <View>
          <Figure value={format.money(strategy.monthlyPlanCzk)} unit={t("strategy.perMonth")} />
          <Text variant="detail" color="muted">
            {t("strategy.duration", { count: strategy.monthCount })}
          </Text>
          {adjustment && (
            <View className="mt-3">
              <Notice
                tone={adjustment.pace === "ahead" ? "success" : "warning"}
                icon="trending-up"
                text={t(`strategy.adjustments.${adjustment.pace}`, { amount: adjustment.monthlyCzk })}
              />
            </View>
          )}
          <Divider className="mt-3" />
          <Row
            icon={modelId ? "donut-large" : "account-balance"}
            title={
              modelId
                ? t("strategy.portfolio", { name: MODELS[modelId].name[language] })
                : t("strategy.saving")
            }
            detail={t(`strategy.reasons.${reason}`)}
            onPress={reason === "riskUnknown" ? () => router.push("/invest/questionnaire") : undefined}
          />
          <Divider />
        </View>
        <Text variant="detail" strong>
          {t("strategy.outcomes")}
        </Text>
        <Bars bars={[targetBar, ...outcomeBars]} />
        <Text variant="caption" color="muted">
          {t(modelId ? "strategy.portfolioNote" : "strategy.savingNote")}
        </Text>
      </Card>
      {isAccountRiskier && <Notice tone="warning" text={t("strategy.riskierAccount")} />}
    </Section>
  );
}
