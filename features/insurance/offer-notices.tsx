import { router } from "expo-router";
import type { ReactNode } from "react";
import { Button, Notice } from "@/components/ui";
import { useAction } from "@/hooks/use-action";
import { useToday } from "@/hooks/use-connection";
import { useFormat } from "@/hooks/use-language";
import { request } from "@/lib/api/request";
import { insuranceEndpoints } from "@/shared/insurance";
import { formatPlanName, isOfferExpired, type Offer } from "@/shared/insurance/offer";
import { cacheQuote } from "./queries";
import { useText } from "./text";

export function RecommendationShortcut({ offer }: { offer: Offer }): ReactNode {
  const t = useText();
  const format = useFormat();
  return (
    <Notice
      icon="check-circle"
      title={t("offers.shortcut")}
      text={`${formatPlanName(offer)} · ${format.money(offer.yearlyPremium)}`}
      onPress={() => router.push(`/offers/${offer.id}`)}
    />
  );
}

/** Prices the answers behind `offerId` again and switches the current screen to the new quote. */
async function repriceQuote(offerId: string): Promise<void> {
  const { quote } = await request(insuranceEndpoints.repriceOffer, { params: { id: offerId } });
  cacheQuote(quote);
  router.setParams({ id: quote.id });
}

export function ExpiredOffersNotice({ offers }: { offers: Offer[] }): ReactNode {
  const t = useText();
  const today = useToday();
  const repricing = useAction(repriceQuote);
  const expiredOffer = offers.find((offer) => isOfferExpired(offer, today));
  if (!expiredOffer) return null;
  return (
    <Notice tone="warning" title={t("offers.expired")} text={t("offer.expiredText")}>
      <Button
        needsNetwork
        icon="refresh"
        className="mt-2 min-h-11"
        label={t("offer.reprice")}
        busy={repricing.busy}
        onPress={() => repricing.run(expiredOffer.id)}
      />
    </Notice>
  );
}
