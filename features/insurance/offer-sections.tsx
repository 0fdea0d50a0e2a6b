import type { ReactNode } from "react";
import { View } from "react-native";
import { Bullet, Card, Fact, Icon, ListCard, Notice, Section, Text } from "@/components/ui";
import { useFormat, useLanguage } from "@/hooks/use-language";
import { formatLimit, LIMIT_LABELS } from "@/shared/insurance";
import { calculateNetPremium, listUnmetChecks, type OfferDetail } from "@/shared/insurance/offer";
import { useText } from "./text";

interface OfferSectionProps {
  offer: OfferDetail;
}

function NeedCheck({
  offer,
  check: { key, minLimit, isMet },
}: OfferSectionProps & { check: OfferDetail["checks"][number] }): ReactNode {
  const t = useText();
  const language = useLanguage();
  return (
    <View className="flex-row items-start gap-3 py-3">
      <Icon name={isMet ? "check-circle" : "warning-amber"} size={20} color={isMet ? "success" : "warning"} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="detail" strong>
            {LIMIT_LABELS[key][language]}
          </Text>
          <Text variant="detail" strong color={isMet ? "foreground" : "warning"}>
            {formatLimit(key, offer.limits[key], language)}
          </Text>
        </View>
        <Text variant="detail">{t("offer.need", { limit: formatLimit(key, minLimit, language) })}</Text>
        <Text variant="caption" color="muted">
          {offer.needs.find((need) => need.key === key)?.reason}
        </Text>
      </View>
    </View>
  );
}

/** Lists the unmet needs, or all needs if `offer` meets them. */
export function NeedChecks({ offer }: OfferSectionProps): ReactNode {
  const t = useText();
  if (offer.checks.length === 0) return <Notice text={t("wizard.noNeeds")} />;
  const checks = offer.fits ? offer.checks : listUnmetChecks(offer);
  return (
    <Section title={t(offer.fits ? "offer.whyFits" : "offer.whatLacks")}>
      <ListCard>
        {checks.map((check) => (
          <NeedCheck key={check.key} offer={offer} check={check} />
        ))}
      </ListCard>
    </Section>
  );
}

function ClaimExample({ title, lossCzk, paidCzk, reduction }: OfferDetail["claims"][number]): ReactNode {
  const t = useText();
  const format = useFormat();
  const isShortfall = Boolean(reduction) && reduction !== "deductible";
  const notes = [
    lossCzk && t("offer.loss", { amount: lossCzk }),
    reduction && t(`offer.reductions.${reduction}`),
  ].filter(Boolean);
  return (
    <View className="gap-2 py-3">
      <View>
        <Text variant="detail" strong>
          {title}
        </Text>
        {notes.length > 0 && (
          <Text variant="detail" color="muted">
            {notes.join(" ")}
          </Text>
        )}
      </View>
      {lossCzk !== null && (
        <View aria-hidden className="h-1.5 flex-row overflow-hidden rounded-full">
          <View className="bg-success" style={{ flexGrow: paidCzk }} />
          <View className={isShortfall ? "bg-error" : "bg-muted"} style={{ flexGrow: lossCzk - paidCzk }} />
        </View>
      )}
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <View>
          <Text variant="caption" color="muted">
            {t("offer.insurerPays")}
          </Text>
          <Text strong color={paidCzk > 0 ? "success" : "muted"}>
            {format.shortMoney(paidCzk)}
          </Text>
        </View>
        {lossCzk !== null && (
          <View className="items-end">
            <Text variant="caption" color="muted">
              {t("offer.youPay")}
            </Text>
            <Text strong color={isShortfall ? "error" : "foreground"}>
              {format.shortMoney(lossCzk - paidCzk)}
            </Text>
          </View>
        )}
      </View>
    </View>
  );
}

export function ClaimExamples({ offer }: OfferSectionProps): ReactNode {
  const t = useText();
  return (
    <Section title={t("offer.claims")}>
      <ListCard>
        {offer.claims.map((claim) => (
          <ClaimExample key={claim.title} {...claim} />
        ))}
      </ListCard>
      <Text variant="caption" color="muted">
        {t("offer.claimsNote")}
      </Text>
    </Section>
  );
}

export function Exclusions({ offer }: OfferSectionProps): ReactNode {
  const t = useText();
  return (
    <Section title={t("offer.exclusions")}>
      <Card>
        {offer.exclusions.map((exclusion) => (
          <Bullet key={exclusion} icon="block" tone="muted" text={exclusion} />
        ))}
      </Card>
    </Section>
  );
}

export function PriceBreakdown({ offer }: OfferSectionProps): ReactNode {
  const t = useText();
  const format = useFormat();
  return (
    <Section title={t("offer.price")}>
      <ListCard>
        {offer.priceSteps.map(({ label, amountCzk, isAdjustment }, index) => (
          <Fact
            key={index}
            label={label}
            value={`${isAdjustment && amountCzk > 0 ? "+" : ""}${format.money(amountCzk)}`}
            color={amountCzk < 0 ? "success" : "foreground"}
          />
        ))}
        <Fact total label={t("offer.total")} value={format.money(offer.yearlyPremium)} />
        {offer.cashbackCzk > 0 && (
          <Fact
            label={t("offer.cashbackRate", { percent: offer.cashbackPct })}
            value={format.money(-offer.cashbackCzk)}
            color="success"
          />
        )}
        {offer.cashbackCzk > 0 && (
          <Fact label={t("offers.byNetPremium")} value={format.money(calculateNetPremium(offer))} />
        )}
      </ListCard>
    </Section>
  );
}
