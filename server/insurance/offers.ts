import { and, desc, eq, inArray, type SQL } from "drizzle-orm";
import { offers, policies, quotes } from "@/drizzle/schema/insurance";
import type { Scope } from "@/server/core/services";
import type { Language } from "@/shared/core/language";
import { found } from "@/shared/core/refusal";
import { nextWorkingDay } from "@/shared/core/working-days";
import type { Category } from "@/shared/insurance";
import type { Offer, OfferDetail, Quote } from "@/shared/insurance/offer";
import {
  presentOffer,
  presentOfferDetail,
  presentQuote,
  type StoredOffer,
} from "@/shared/insurance/present-offer";
import { compareByPremium } from "@/shared/insurance/rating";
import { loadRateCards } from "./rate-cards";

export interface OfferWithQuote {
  quote: typeof quotes.$inferSelect;
  offer: StoredOffer;
  policyId: string | null;
}

async function selectOffers(scope: Scope, userId: string, condition: SQL): Promise<OfferWithQuote[]> {
  const rows = await scope.db
    .select({ quote: quotes, offer: offers, policyId: policies.id })
    .from(offers)
    .innerJoin(quotes, eq(quotes.id, offers.quoteId))
    .leftJoin(policies, eq(policies.offerId, offers.id))
    .where(and(eq(quotes.userId, userId), condition));
  const cards = await loadRateCards(
    scope,
    rows.map(({ offer }) => offer.cardId),
  );
  return rows
    .map((row, index) => ({ ...row, offer: { ...row.offer, card: found(cards[index]) } }))
    .sort((left, right) => compareByPremium(left.offer, right.offer));
}

export async function loadOffer(scope: Scope, userId: string, offerId: string): Promise<OfferWithQuote> {
  return found((await selectOffers(scope, userId, eq(offers.id, offerId)))[0]);
}

/** Returns the user's offers among `offerIds`, in ascending premium. */
export async function loadOffers(scope: Scope, userId: string, offerIds: string[]): Promise<Offer[]> {
  const rows = await selectOffers(scope, userId, inArray(offers.id, offerIds));
  return rows.map(({ quote, offer }) => presentOffer(quote, offer));
}

export async function listLatestOffers(scope: Scope, userId: string, category: Category): Promise<Offer[]> {
  const latestQuoteId = scope.db
    .select({ id: quotes.id })
    .from(quotes)
    .where(and(eq(quotes.userId, userId), eq(quotes.category, category), eq(quotes.isListed, true)))
    .orderBy(desc(quotes.position))
    .limit(1);
  const rows = await selectOffers(scope, userId, inArray(quotes.id, latestQuoteId));
  return rows.map(({ quote, offer }) => presentOffer(quote, offer));
}

export async function getQuote(
  scope: Scope,
  userId: string,
  quoteId: string,
  language: Language,
): Promise<Quote> {
  const rows = await selectOffers(scope, userId, eq(quotes.id, quoteId));
  const [quote] = await scope.db
    .select()
    .from(quotes)
    .where(and(eq(quotes.id, quoteId), eq(quotes.userId, userId)));
  return presentQuote(
    found(quote),
    rows.map(({ offer }) => offer),
    language,
  );
}

export function getOfferDetail(
  { today }: Scope,
  { quote, offer, policyId }: OfferWithQuote,
  language: Language,
): OfferDetail {
  return presentOfferDetail(quote, offer, { language, policyId, nextWorkingDay: nextWorkingDay(today) });
}
