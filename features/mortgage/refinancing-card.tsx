import type { ReactNode } from "react";
import { View } from "react-native";
import { Badge, Fact, Figure, ListCard, Notice, Row, Text } from "@/components/ui";
import { useFormat } from "@/hooks/use-language";
import { LAND_REGISTRY_FEES_CZK } from "@/shared/mortgage";
import type { RefinancingAssessment } from "@/shared/mortgage/refinancing";
import { useText } from "./text";

interface RefinancingCardProps {
  assessment: RefinancingAssessment;
  currentRatePct: number;
}

/** The verdict on refinancing, followed by the calculation behind it. */
export function RefinancingCard({ assessment, currentRatePct }: RefinancingCardProps): ReactNode {
  const t = useText();
  const { money } = useFormat();
  const { verdict, now, atFixationEnd } = assessment;
  const scenario = verdict === "moveAtFixationEnd" && atFixationEnd ? atFixationEnd : now;
  const { offer, fee, months, interestSavingCzk, costsCzk, netSavingCzk, breakEvenMonth } = scenario;
  const offerValues = { provider: offer.provider, rate: offer.ratePct };
  return (
    <>
      <ListCard>
        {verdict === "stay" ? (
          <Row
            icon="verified"
            tone="success"
            title={t("running.verdict.stay")}
            detail={t("running.loss", { ...offerValues, amount: -netSavingCzk })}
          />
        ) : (
          <View className="gap-1 py-3">
            <Text variant="detail" strong>
              {t(`running.verdict.${verdict}`)}
            </Text>
            <Figure color="success" value={money(netSavingCzk)} />
            <Text variant="detail" color="muted">
              {t(`running.saving.${verdict}`, { ...offerValues, current: currentRatePct })}
            </Text>
            <Badge
              icon="schedule"
              label={t("running.breakEven", { month: breakEvenMonth })}
              className="mt-1"
            />
          </View>
        )}
        {months > 0 && (
          <Fact
            label={t(interestSavingCzk < 0 ? "running.extraInterest" : "running.interestSaving", {
              count: months,
            })}
            value={money(interestSavingCzk)}
          />
        )}
        <Fact label={t(fee.isUpperBound ? "running.feeAtMost" : "running.fee")} value={money(-fee.feeCzk)} />
        <Fact label={t("running.landRegistry")} value={money(-LAND_REGISTRY_FEES_CZK)} />
        <Fact
          label={t("running.newBankCosts")}
          value={money(fee.feeCzk + LAND_REGISTRY_FEES_CZK - costsCzk)}
        />
        <Fact
          total
          label={t("running.result")}
          value={money(netSavingCzk)}
          color={netSavingCzk > 0 ? "success" : "error"}
        />
      </ListCard>
      {fee.isUpperBound && <Notice tone="muted" text={t(`running.feeNote.${fee.regime}`)} />}
      {atFixationEnd && fee.feeCzk > 0 && <Notice tone="success" text={t("running.feeFreePeriod")} />}
      {atFixationEnd && (
        <Notice
          icon="event"
          title={t("running.outlook", { amount: atFixationEnd.offer.instalmentCzk })}
          text={t("running.outlookText", { rate: atFixationEnd.offer.ratePct })}
        />
      )}
    </>
  );
}
