import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { Card, Divider, Slider, Stats, Text } from "@/components/ui";
import { useDurationFormat, useText } from "@/features/negotiation/text";
import { useFormat } from "@/hooks/use-language";
import { calculateInstalment, roundRate } from "@/shared/mortgage";
import {
  calculateRateSaving,
  type ComparisonBasis,
  createLoan,
  RATE_STEP_POINTS,
} from "@/shared/negotiation/loan-context";

const MAX_DISCOUNT_POINTS = 1;

export function DiscountSlider({
  basis,
  baseRatePct,
}: {
  basis: ComparisonBasis;
  baseRatePct: number;
}): ReactNode {
  const t = useText();
  const format = useFormat();
  const formatDuration = useDurationFormat();
  const [discountPoints, setDiscountPoints] = useState(RATE_STEP_POINTS);
  const ratePct = Math.max(0, roundRate(baseRatePct - discountPoints));
  const { monthlyCzk, periodCzk } = calculateRateSaving(basis, baseRatePct, ratePct);
  return (
    <Card>
      <View>
        <Text variant="detail" color="muted">
          {t("slider.outcome", { rate: ratePct })}
        </Text>
        <Text variant="title" role={undefined} tabular>
          {format.money(periodCzk)}
        </Text>
        <Text variant="detail" color="muted">
          {t("slider.period", { period: formatDuration(basis.periodMonths) })}
        </Text>
      </View>
      <Stats
        items={[
          { label: t("slider.monthly"), value: format.money(monthlyCzk) },
          {
            label: t("slider.instalment"),
            value: format.money(calculateInstalment(createLoan(basis, ratePct))),
          },
        ]}
      />
      <Divider />
      <Slider
        label={t("slider.label", { rate: baseRatePct })}
        shown={t("slider.points", { points: format.number(discountPoints, 1) })}
        value={discountPoints}
        min={0}
        max={MAX_DISCOUNT_POINTS}
        step={RATE_STEP_POINTS}
        onChange={setDiscountPoints}
      />
    </Card>
  );
}
