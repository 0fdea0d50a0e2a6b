import type { ReactNode } from "react";
import { View } from "react-native";
import { Badge, Card, Divider, IconButton, Monogram, Stats, Text, TextButton } from "@/components/ui";
import { openOfferForm } from "@/features/negotiation/navigation";
import { useDurationFormat, useText } from "@/features/negotiation/text";
import { useCommonText, useFormat } from "@/hooks/use-language";
import type { RankedOffer } from "@/shared/negotiation/offer-ranking";
import type { Plan } from "@/shared/negotiation/plan";
import { CounterofferHint, InsuranceVerdict, RoundHistory } from "./offer-details";

function OfferBadges({ offer }: { offer: RankedOffer }): ReactNode {
  const t = useText();
  const { isExpired, validUntil, counteroffer } = offer;
  return (
    <View className="flex-row flex-wrap gap-2">
      {offer.isBest && <Badge tone="success" icon="check" label={t("offers.best")} />}
      {counteroffer && counteroffer.gapCzk > 0 && (
        <Badge tone="warning" label={t("offers.extraCost", { amount: counteroffer.gapCzk })} />
      )}
      {!offer.isLikeForLike && (
        <Badge tone="warning" icon="warning-amber" label={t("offers.notLikeForLike")} />
      )}
      {offer.isOwnBank && <Badge label={t("offers.ownBank")} />}
      {offer.requiresAccount && <Badge tone="muted" label={t("offers.requiresAccount")} />}
      {isExpired && validUntil === null && <Badge tone="error" label={t("offers.outdated")} />}
      {validUntil !== null && (
        <Badge
          tone={isExpired ? "error" : "muted"}
          label={t(isExpired ? "offers.expired" : "offers.validUntil", { day: validUntil })}
        />
      )}
    </View>
  );
}

export function OfferCard({ offer, plan }: { offer: RankedOffer; plan: Plan }): ReactNode {
  const t = useText();
  const common = useCommonText();
  const format = useFormat();
  const formatDuration = useDurationFormat();
  const { caseId } = plan;
  return (
    <Card className={offer.isBest ? "border-primary" : undefined}>
      <View className="flex-row items-center gap-3">
        <Monogram name={offer.bank} />
        <View className="flex-1">
          <Text strong>{offer.bank}</Text>
          <Text variant="detail" color="muted">
            {t("offers.terms", { rate: offer.ratePct, fixation: formatDuration(offer.fixationYears * 12) })}
          </Text>
        </View>
        <IconButton
          icon="edit"
          color="muted"
          label={`${common("edit")}: ${offer.bank}`}
          onPress={() => openOfferForm({ caseId, offerId: offer.id })}
          className="-mr-2"
        />
      </View>
      <View>
        <Text variant="caption" color="muted">
          {t("offers.trueCost")}
        </Text>
        <Text className="font-inter-bold text-[22px] leading-[28px]">{format.money(offer.costCzk)}</Text>
        {offer.exitCostCzk > 0 && (
          <Text variant="caption" color="muted">
            {t("offers.exitCost", { amount: offer.exitCostCzk })}
          </Text>
        )}
      </View>
      <OfferBadges offer={offer} />
      <Divider />
      <Stats
        items={[
          { label: t("offers.apr"), value: format.rate(offer.aprPct) },
          { label: t("offers.instalment"), value: format.money(offer.instalmentCzk) },
          { label: t("offers.upfrontFees"), value: format.money(offer.upfrontFeesCzk) },
        ]}
      />
      {!offer.isLikeForLike && (
        <Text variant="detail" color="muted">
          {t("offers.otherFixation", { fixation: formatDuration(plan.fixationYears * 12) })}
        </Text>
      )}
      <InsuranceVerdict insurance={offer.insurance} />
      <RoundHistory offer={offer} caseId={caseId} />
      <CounterofferHint counteroffer={offer.counteroffer} />
      <TextButton
        label={t("offers.newRound")}
        onPress={() => openOfferForm({ caseId, previousId: offer.id })}
        className="self-start"
      />
    </Card>
  );
}
