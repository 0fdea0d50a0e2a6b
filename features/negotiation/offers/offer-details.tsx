import type { ReactNode } from "react";
import { View } from "react-native";
import { Bullet, Icon, Stats, Tappable, Text } from "@/components/ui";
import { openOfferForm } from "@/features/negotiation/navigation";
import { useDurationFormat, useText } from "@/features/negotiation/text";
import { useFormat } from "@/hooks/use-language";
import type { RankedOffer } from "@/shared/negotiation/offer-ranking";

export function OfferTerms({
  offer,
  planFixationYears,
}: {
  offer: RankedOffer;
  planFixationYears: number;
}): ReactNode {
  const t = useText();
  const format = useFormat();
  const formatDuration = useDurationFormat();
  const { validUntil, isExpired, exitCostCzk } = offer;
  return (
    <>
      <Stats
        items={[
          { label: t("offers.apr"), value: format.rate(offer.aprPct) },
          { label: t("offers.instalment"), value: format.money(offer.instalmentCzk) },
          { label: t("offers.upfrontFees"), value: format.money(offer.upfrontFeesCzk) },
        ]}
      />
      {validUntil !== null && !isExpired && (
        <Bullet icon="event" tone="muted" text={t("offers.validUntil", { day: validUntil })} />
      )}
      {offer.requiresAccount && (
        <Bullet icon="account-balance-wallet" tone="muted" text={t("offers.requiresAccount")} />
      )}
      {exitCostCzk > 0 && (
        <Bullet icon="logout" tone="muted" text={t("offers.exitCost", { amount: exitCostCzk })} />
      )}
      {!offer.isLikeForLike && (
        <Bullet
          icon="warning-amber"
          tone="warning"
          text={t("offers.otherFixation", { fixation: formatDuration(planFixationYears * 12) })}
        />
      )}
    </>
  );
}

export function InsuranceVerdict({ insurance }: Pick<RankedOffer, "insurance">): ReactNode {
  const t = useText();
  if (!insurance) return null;
  const { costCzk: cost, savingCzk: saving, lossCzk } = insurance;
  if (saving === null) {
    return (
      <Bullet
        icon="help-outline"
        tone="warning"
        text={t("offers.insurance.unknown")}
        detail={t("offers.insurance.unknownDetail", { cost })}
      />
    );
  }
  const detail = t("offers.insurance.detail", { cost, saving });
  if (lossCzk === 0) return <Bullet text={t("offers.insurance.gain")} detail={detail} />;
  return (
    <Bullet
      icon="error-outline"
      tone="warning"
      text={t("offers.insurance.loss", { amount: lossCzk })}
      detail={detail}
    />
  );
}

export function CounterofferHint({ counteroffer }: Pick<RankedOffer, "counteroffer">): ReactNode {
  const t = useText();
  if (!counteroffer) return null;
  const alternatives = [
    counteroffer.ratePct !== null && t("offers.ask.rate", { rate: counteroffer.ratePct }),
    counteroffer.canWinWithoutFees && t("offers.ask.fees"),
    counteroffer.canWinWithoutInsurance && t("offers.ask.insurance"),
  ].filter(Boolean);
  if (alternatives.length === 0) return null;
  return (
    <View className="gap-0.5 rounded-control bg-primary-soft px-3.5 py-3">
      <Text variant="eyebrow" color="primary">
        {t("offers.ask.title")}
      </Text>
      <Text strong>{alternatives.join(t("offers.ask.separator"))}</Text>
    </View>
  );
}

export function RoundHistory({ offer, caseId }: { offer: RankedOffer; caseId: string }): ReactNode {
  const t = useText();
  const format = useFormat();
  const { rounds, negotiatedSavingCzk } = offer;
  if (rounds.length === 1) return null;
  return (
    <View className="rounded-control bg-background px-3.5 pt-3">
      {negotiatedSavingCzk > 0 ? (
        <Text variant="detail" color="success" strong>
          {t("offers.rounds.won", { amount: negotiatedSavingCzk })}
        </Text>
      ) : (
        <Text variant="detail" strong>
          {t("offers.rounds.notBetter")}
        </Text>
      )}
      {rounds.map(({ id, ratePct, enteredOn }, index) => (
        <Tappable
          key={id}
          onPress={() => openOfferForm({ caseId, offerId: id })}
          className="min-h-11 flex-row items-center gap-2"
        >
          <Text variant="detail" color="muted" className="flex-1">
            {t("offers.rounds.row", { number: index + 1, day: enteredOn })}
          </Text>
          <Text variant="detail" strong tabular>
            {format.rate(ratePct)}
          </Text>
          <Icon name="chevron-right" size={18} color="muted" />
        </Tappable>
      ))}
    </View>
  );
}
