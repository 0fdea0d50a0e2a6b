import type { ReactNode } from "react";
import { EmptyState, Text } from "@/components/ui";
import { useText } from "@/features/negotiation/text";
import type { Plan } from "@/shared/negotiation/plan";
import { OfferCard } from "./offer-card";

export function OffersTab({ plan }: { plan: Plan }): ReactNode {
  const t = useText();
  if (plan.offers.length === 0) {
    return (
      <EmptyState icon="account-balance" title={t("offers.empty.title")} text={t("offers.empty.text")} />
    );
  }
  return (
    <>
      <Text variant="detail" color="muted">
        {t("offers.explanation")}
      </Text>
      {plan.offers.map((offer) => (
        <OfferCard key={offer.id} offer={offer} plan={plan} />
      ))}
    </>
  );
}
