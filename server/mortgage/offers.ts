import type { Scope } from "@/server/core/services";
import { listRateCards } from "@/server/insurance";
import { getLoanRequest, type MortgageCard, type MortgageOffer, priceCards } from "@/shared/mortgage";
import { loadMortgageCase } from "./cases";

export async function loadMortgageCards(scope: Scope): Promise<MortgageCard[]> {
  const storedCards = await listRateCards<MortgageCard>(scope, "mortgage");
  return storedCards.map(({ id: _id, ...card }) => card);
}

export async function listOffers(scope: Scope, userId: string, caseId: string): Promise<MortgageOffer[]> {
  const request = getLoanRequest(await loadMortgageCase(scope, userId, caseId), scope.today);
  return request ? priceCards(await loadMortgageCards(scope), request) : [];
}
