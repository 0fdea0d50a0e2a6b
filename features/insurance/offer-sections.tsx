import type { ReactNode } from "react";
import { View } from "react-native";
import { Bullet, Card, Fact, ListCard, ProgressBar, Section, Text } from "@/components/ui";
import { useFormat, useLanguage } from "@/hooks/use-language";
import { formatLimit, LIMIT_LABELS } from "@/shared/insurance";
import { calculateNetPremium, type OfferDetail } from "@/shared/insurance/offer";
import { useText } from "./text";

interface OfferSectionProps {
  offer: OfferDetail;
}

export function NeedChecks({ offer }: OfferSectionProps): ReactNode {
  const t = useText();
  const language = useLanguage();
  return (
    <Section title={t(offer.fits ? "offer.whyFits" : "offer.whatLacks")}>
      <Card>
        {offer.checks.length === 0 && <Bullet text={t("wizard.noNeeds")} />}
        {offer.checks.map(({ key, minLimit, isMet }) => (
          <Bullet
            key={key}
            icon={isMet ? "check-circle" : "warning-amber"}
            tone={isMet ? "success" : "warning"}
            text={t("offer.check", {
              cover: LIMIT_LABELS[key][language],
              limit: formatLimit(key, offer.limits[key], language),
            })}
            detail={t("offer.need", {
              limit: formatLimit(key, minLimit, language),
              reason: offer.needs.find((need) => need.key === key)?.reason,
            })}
          />
        ))}
      </Card>
    </Section>
  );
}

function ClaimExample({ title, lossCzk, paidCzk, reduction }: OfferDetail["claims"][number]): ReactNode {
  const t = useText();
  const format = useFormat();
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
        <ProgressBar
          percent={(100 * paidCzk) / lossCzk}
          tone={paidCzk > 0 ? "success" : "error"}
          label={t("offer.insurerPays")}
        />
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
            <Text strong color={reduction && reduction !== "deductible" ? "error" : "foreground"}>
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
        <Fact
          label={t("offers.byNetPremium")}
          value={format.money(calculateNetPremium(offer))}
          color="success"
        />
      </ListCard>
    </Section>
  );
}
