import type { ReactNode } from "react";
import { View } from "react-native";
import { Badge, Card, Divider, IconButton, Monogram, Text, TextButton } from "@/components/ui";
import { ExpandableRow } from "@/components/ui/expandable-row";
import { openOfferForm } from "@/features/negotiation/navigation";
import { useDurationFormat, useText } from "@/features/negotiation/text";
import { useCommonText, useFormat } from "@/hooks/use-language";
import type { RankedOffer } from "@/shared/negotiation/offer-ranking";
import type { Plan } from "@/shared/negotiation/plan";
import { CounterofferHint, InsuranceVerdict, OfferTerms, RoundHistory } from "./offer-details";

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
      {isExpired && (
        <Badge
          tone="error"
          label={validUntil === null ? t("offers.outdated") : t("offers.expired", { day: validUntil })}
        />
      )}
      {offer.isOwnBank && <Badge label={t("offers.ownBank")} />}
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
        <Text variant="detail" color="muted">
          {t("offers.trueCost", { period: formatDuration(plan.basis.periodMonths) })}
        </Text>
        <Text variant="title" role={undefined}>
          {format.money(offer.costCzk)}
        </Text>
      </View>
      <OfferBadges offer={offer} />
      <InsuranceVerdict insurance={offer.insurance} />
      <CounterofferHint counteroffer={offer.counteroffer} />
      <View>
        <Divider />
        <ExpandableRow title={t("offers.details")} isInitiallyExpanded={offer.isBest}>
          <View className="gap-3 pb-3">
            <OfferTerms offer={offer} planFixationYears={plan.fixationYears} />
            <RoundHistory offer={offer} caseId={caseId} />
          </View>
        </ExpandableRow>
        <Divider />
      </View>
      <TextButton
        label={t("offers.newRound")}
        onPress={() => openOfferForm({ caseId, previousId: offer.id })}
        className="self-start"
      />
    </Card>
  );
}
