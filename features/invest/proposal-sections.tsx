import { router } from "expo-router";
import type { ReactNode } from "react";
import { Bullet, Card, Fact, ListCard, Row, Section, Text, TextButton } from "@/components/ui";
import { useFormat, useLanguage } from "@/hooks/use-language";
import { percentOf } from "@/shared/core/money";
import type { Fund } from "@/shared/invest/endpoints";
import {
  ASSET_CLASS_NAMES,
  ASSET_CLASSES,
  calculateYearlyCostPercent,
  type ModelId,
  MODELS,
} from "@/shared/invest/models";
import type { Assessment } from "@/shared/invest/suitability";
import { AllocationDonut } from "./allocation-donut";
import { useText } from "./text";

const COST_EXAMPLE_CZK = 100_000;

export function ReasonsCard({ answers, scoredModelId, modelId, capReasons }: Assessment): ReactNode {
  const t = useText();
  return (
    <Card>
      {modelId && <Bullet text={t(`proposal.scored.${scoredModelId}`)} />}
      {modelId && !capReasons.includes("shortHorizon") && <Bullet text={t("proposal.horizonFits")} />}
      {capReasons.map((reason) => (
        <Bullet
          key={reason}
          icon="error-outline"
          tone="warning"
          text={t(`proposal.caps.${reason}.title`)}
          detail={t(`proposal.caps.${reason}.text`)}
        />
      ))}
      {answers.sustainability === "preferred" && (
        <Bullet icon="info-outline" tone="muted" text={t("proposal.caps.sustainabilityRequired.text")} />
      )}
      <TextButton
        label={t("proposal.retake")}
        className="self-start"
        onPress={() => router.push("/invest/questionnaire")}
      />
    </Card>
  );
}

export function FundsSection({ modelId, funds }: { modelId: ModelId; funds: Fund[] }): ReactNode {
  const t = useText();
  const format = useFormat();
  const language = useLanguage();
  const { targetWeights } = MODELS[modelId];
  const costPercent = calculateYearlyCostPercent(modelId, funds);
  const sortedFunds = ASSET_CLASSES.flatMap((assetClass) =>
    funds.filter((fund) => fund.assetClass === assetClass),
  );
  return (
    <Section title={t("proposal.funds")}>
      <Card>
        <AllocationDonut
          parts={ASSET_CLASSES.map((assetClass) => ({ assetClass, weight: targetWeights[assetClass] }))}
        />
      </Card>
      <ListCard>
        {sortedFunds.map(({ assetClass, name, isin, yearlyCostPercent }) => (
          <Row
            key={assetClass}
            title={name}
            detail={t("proposal.fundCost", {
              name: ASSET_CLASS_NAMES[assetClass][language],
              percent: yearlyCostPercent,
            })}
          >
            <Text variant="caption" color="muted">{`ISIN ${isin}`}</Text>
          </Row>
        ))}
      </ListCard>
      <ListCard>
        <Fact label={t("entryFee")} value={format.money(0)} />
        <Fact label={t("proposal.yearlyCost")} value={format.percent(costPercent, 3)} />
        <Fact
          total
          label={t("proposal.yearlyCostOn", { value: COST_EXAMPLE_CZK })}
          value={format.money(percentOf(COST_EXAMPLE_CZK, costPercent))}
        />
      </ListCard>
      <Text variant="caption" color="muted">
        {t("proposal.costNote")}
      </Text>
    </Section>
  );
}

type LessonId = "asset-mix" | "crashes" | "fees" | "reserve-first" | "time-horizon";

export function LessonsSection({ lessonIds }: { lessonIds: LessonId[] }): ReactNode {
  const t = useText();
  return (
    <Section title={t("lessons.title")}>
      <ListCard>
        {lessonIds.map((id) => (
          <Row
            key={id}
            icon="school"
            title={t(`lessons.${id}`)}
            onPress={() => router.push(`/learn/lesson/${id}`)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
