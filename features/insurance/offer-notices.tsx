import { router } from "expo-router";
import type { ReactNode } from "react";
import { Button, Notice } from "@/components/ui";
import { useAction } from "@/hooks/use-action";
import { request } from "@/lib/api/request";
import { insuranceEndpoints } from "@/shared/insurance";
import { formatPlanName, type Offer } from "@/shared/insurance/offer";
import { cacheQuote } from "./queries";
import { useText } from "./text";

export function RecommendationShortcut({ offer }: { offer: Offer }): ReactNode {
  const t = useText();
  return (
    <Notice
      icon="check-circle"
      title={t("offers.shortcut", { premium: offer.yearlyPremium })}
      text={formatPlanName(offer)}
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

export function RepriceQuoteButton({ offerId }: { offerId: string }): ReactNode {
  const t = useText();
  const repricing = useAction(() => repriceQuote(offerId));
  return (
    <Button
      needsNetwork
      icon="refresh"
      label={t("offer.reprice")}
      busy={repricing.busy}
      onPress={repricing.run}
    />
  );
}
