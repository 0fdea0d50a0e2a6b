import type { Scope } from "@/server/core/services";
import { listRateCards } from "@/server/insurance";
import { getEndOfPragueDay, type ListedMortgageOffer } from "@/shared/insurance";
import {
  getLoanRequest,
  isAwaitingDecision,
  type MortgageCard,
  type MortgageCase,
  type MortgageOffer,
  priceCards,
  roundRate,
} from "@/shared/mortgage";
import type { Application } from "@/shared/mortgage/mortgage-case";
import { getOfferLastDay } from "@/shared/mortgage/steps";
import { listMortgageCases, loadMortgageCase } from "./cases";

export async function loadMortgageCards(scope: Scope): Promise<MortgageCard[]> {
  const storedCards = await listRateCards<MortgageCard>(scope, "mortgage");
  return storedCards.map(({ id: _id, ...card }) => card);
}

async function priceCase(scope: Scope, mortgageCase: MortgageCase): Promise<MortgageOffer[]> {
  const request = getLoanRequest(mortgageCase, scope.today);
  return request ? priceCards(await loadMortgageCards(scope), request) : [];
}

export async function listOffers(scope: Scope, userId: string, caseId: string): Promise<MortgageOffer[]> {
  return priceCase(scope, await loadMortgageCase(scope, userId, caseId));
}

function isUnsignedApplication(mortgageCase: MortgageCase): mortgageCase is Application {
  return mortgageCase.status === "draft" || isAwaitingDecision(mortgageCase);
}

/** The offers for the user's newest unsigned application, or none if there is no such application. */
export async function listApplicationOffers(scope: Scope, userId: string): Promise<ListedMortgageOffer[]> {
  const application = (await listMortgageCases(scope, userId)).find(isUnsignedApplication);
  if (!application) return [];
  const validUntil = getEndOfPragueDay(getOfferLastDay(scope.today)).toISOString();
  const offers = await priceCase(scope, application);
  return offers.map(({ provider, plan, ratePct, aprPct, instalmentCzk, cashbackCzk }) => ({
    id: [application.id, provider, plan].join(":"),
    category: "mortgage",
    mortgageId: application.id,
    provider,
    plan,
    rate: ratePct,
    apr: aprPct,
    monthlyPayment: instalmentCzk,
    limits: {},
    cashbackPct: roundRate((100 * cashbackCzk) / application.amount),
    cashbackCzk,
    validUntil,
  }));
}
