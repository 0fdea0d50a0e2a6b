import { defineRoute } from "@/server/core/route";
import type { Scope } from "@/server/core/services";
import type { Subject } from "@/server/core/subject";
import { wholeList } from "@/shared/core/endpoint";
import { insuranceEndpoints, type ListedMortgageOffer } from "@/shared/insurance";
import { listLatestOffers } from "./offers";

/** `listMortgageOffers` comes from the mortgage subject, which this subject may not import. */
export function createOfferListSubject(
  listMortgageOffers: (scope: Scope, userId: string) => Promise<ListedMortgageOffer[]>,
): Subject {
  return {
    routes: [
      defineRoute(insuranceEndpoints.listOffers, async (call) => {
        const { category } = call.query;
        if (category === "mortgage") return wholeList(await listMortgageOffers(call, call.user.id));
        return wholeList(await listLatestOffers(call, call.user.id, category));
      }),
    ],
  };
}
