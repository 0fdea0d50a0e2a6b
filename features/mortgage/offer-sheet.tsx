import type { ReactNode } from "react";
import { View } from "react-native";
import { Bullet, Fact, type IconName, ListCard, Sheet, Text, type Tone } from "@/components/ui";
import { useFormat } from "@/hooks/use-language";
import { classes } from "@/lib/classes";
import {
  getFixationMonths,
  type LoanRequest,
  type MortgageOffer,
  type OfferDiscount,
} from "@/shared/mortgage";
import { buildSchedule, calculateInterest, type Loan } from "@/shared/mortgage/loan";
import { useText } from "./text";

const DISCOUNT_STYLES: Record<OfferDiscount["status"], { icon: IconName; tone: Tone }> = {
  applied: { icon: "check-circle", tone: "success" },
  notWorthIt: { icon: "error-outline", tone: "warning" },
  notMet: { icon: "remove-circle-outline", tone: "muted" },
};

function DiscountBullet({ discount }: { discount: OfferDiscount }): ReactNode {
  const t = useText();
  const format = useFormat();
  const { condition, points, status, savingCzk, costCzk } = discount;
  const textKey = status === "applied" && costCzk > 0 ? "appliedWithCost" : status;
  return (
    <Bullet
      {...DISCOUNT_STYLES[status]}
      text={t("offers.discountTitle", {
        points: format.number(points, 2),
        condition: t(`offers.condition.${condition}`),
      })}
      detail={t(`offers.discount.${textKey}`, { saving: savingCzk, cost: costCzk })}
    />
  );
}

function ScheduleLine({
  year,
  amounts,
  isHeader,
}: {
  year: string;
  amounts: string[];
  isHeader?: boolean;
}): ReactNode {
  return (
    <View accessible className="flex-row gap-1 py-2">
      <Text variant="caption" color="muted" strong={isHeader} className="min-w-7">
        {year}
      </Text>
      {amounts.map((amount, index) => (
        <Text
          key={index}
          variant="caption"
          tabular
          strong={isHeader}
          className={classes("text-right", index === amounts.length - 1 ? "flex-[5]" : "flex-[4]")}
        >
          {amount}
        </Text>
      ))}
    </View>
  );
}

function Schedule({ loan }: { loan: Loan }): ReactNode {
  const t = useText();
  const format = useFormat();
  return (
    <ListCard>
      <ScheduleLine
        isHeader
        year={t("offers.year")}
        amounts={[t("offers.interest"), t("offers.principal"), t("offers.balance")]}
      />
      {buildSchedule(loan).map(({ month, interestCzk, principalCzk, balanceCzk }, index) => (
        <ScheduleLine
          key={month}
          year={String(index + 1)}
          amounts={[interestCzk, principalCzk, balanceCzk].map((amount) => format.number(amount))}
        />
      ))}
    </ListCard>
  );
}

interface OfferSheetProps {
  offer: MortgageOffer;
  loanRequest: LoanRequest;
  onClose: () => void;
}

export function OfferSheet({ offer, loanRequest, onClose }: OfferSheetProps): ReactNode {
  const t = useText();
  const { money } = useFormat();
  const loan = { ...loanRequest, ratePct: offer.ratePct };
  const fixationMonths = getFixationMonths(loanRequest);
  return (
    <Sheet title={offer.provider} onClose={onClose}>
      <ListCard>
        <Fact label={t("offers.interest")} value={money(calculateInterest(loan, fixationMonths))} />
        <Fact label={t("offers.upfrontFees")} value={money(offer.upfrontCzk)} />
        <Fact label={t("offers.monthlyFees")} value={money(offer.monthlyCzk * fixationMonths)} />
        <Fact total label={t("offers.fixationCost")} value={money(offer.fixationCostCzk)} />
      </ListCard>
      <Text strong className="mt-1">
        {offer.discounts.length > 0
          ? t("offers.discounts", { rate: offer.listRatePct })
          : t("offers.noConditions")}
      </Text>
      {offer.discounts.map((discount) => (
        <DiscountBullet key={discount.condition} discount={discount} />
      ))}
      <View className="mt-1">
        <Text strong>{t("offers.schedule")}</Text>
        <Text variant="detail" color="muted">
          {t("offers.scheduleHint")}
        </Text>
      </View>
      <Schedule loan={loan} />
    </Sheet>
  );
}
