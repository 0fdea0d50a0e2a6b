import { router } from "expo-router";
import { request } from "@/lib/api/request";
import { queryClient } from "@/lib/cache";
import { toast } from "@/lib/toast";
import { insuranceEndpoints } from "@/shared/insurance";
import { cacheQuote, getOfferQuery } from "./queries";
import { useText } from "./text";

/** Returns a function that prices `offerId` again and switches the current screen to the new offer. */
export function useRepricing(offerId: string): () => Promise<void> {
  const t = useText();
  return async () => {
    const repricing = await request(insuranceEndpoints.repriceOffer, { params: { id: offerId } });
    cacheQuote(repricing.quote);
    if (!repricing.offerId) {
      toast(t("offer.planGone"));
      router.dismissTo(`/quotes/${repricing.quote.id}`);
      return;
    }
    // With the new offer already cached the screen stays mounted, so a form keeps its values.
    await queryClient.fetchQuery(getOfferQuery(repricing.offerId));
    router.setParams({ id: repricing.offerId });
    toast(t("offer.repriced"));
  };
}
