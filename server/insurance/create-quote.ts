import { randomUUID } from "node:crypto";
import { sql } from "drizzle-orm";
import { offers, quotes } from "@/drizzle/schema/insurance";
import { prepared } from "@/server/core/database";
import type { Scope } from "@/server/core/services";
import type { Language } from "@/shared/core/language";
import {
  assertStartDateIsValid,
  getAssetChoice,
  getDefinition,
  type QuoteRequest,
  renewAnswers,
} from "@/shared/insurance/answers";
import type { Repricing } from "@/shared/insurance/endpoints";
import { calculateValidUntil, type Quote } from "@/shared/insurance/offer";
import { presentQuote } from "@/shared/insurance/present-offer";
import { rankCards, type RatedCard } from "@/shared/insurance/rating";
import { assertAssetExists } from "./insured-asset";
import { loadOffer } from "./offers";
import { listRateCards, type StoredCard } from "./rate-cards";

// One statement inserts the quote and its offers atomically, so the route needs no transaction.
const getInsertQuery = prepared((db) => {
  const insertedQuote = db.$with("inserted_quote").as(
    db
      .insert(quotes)
      .values({
        id: sql.placeholder("id"),
        userId: sql.placeholder("userId"),
        category: sql.placeholder("category"),
        answers: sql.placeholder("answers"),
        needs: sql.placeholder("needs"),
        risk: sql.placeholder("risk"),
        isListed: sql.placeholder("isListed"),
        createdAt: sql.placeholder("createdAt"),
      })
      .returning({ id: quotes.id }),
  );
  return db
    .with(insertedQuote)
    .insert(offers)
    .select(
      sql`select offer.id, inserted_quote.id, offer."cardId", offer.premium, offer."validUntil"
        from inserted_quote, json_to_recordset(${sql.placeholder("offers")})
          as offer(id uuid, "cardId" integer, premium integer, "validUntil" timestamptz)`,
    )
    .prepare("insert_quote");
});

/** Prices `request` with the cards in force, in ascending premium. Stores nothing. */
export async function priceAnswers(
  scope: Scope,
  { category, answers }: QuoteRequest,
): Promise<RatedCard<StoredCard>[]> {
  return rankCards(await listRateCards(scope, category), getDefinition(category).buildRisk(answers));
}

export async function createQuote(
  scope: Scope,
  userId: string,
  request: QuoteRequest,
  language: Language,
  { isListed = true } = {},
): Promise<Quote> {
  const { category, answers } = request;
  assertStartDateIsValid(answers, scope.today);

  const { calculateNeeds, buildRisk } = getDefinition(category);
  const quote = {
    id: randomUUID(),
    category,
    answers,
    needs: calculateNeeds(answers),
    risk: buildRisk(answers),
  };
  const storedOffers = rankCards(await listRateCards(scope, category), quote.risk).map(
    ({ card, premium }) => ({
      id: randomUUID(),
      card,
      premium,
      validUntil: calculateValidUntil(scope.today, answers.startDate, card.validUntil),
    }),
  );
  await getInsertQuery(scope.db).execute({
    ...quote,
    userId,
    isListed,
    createdAt: scope.now,
    offers: JSON.stringify(storedOffers.map(({ card, ...offer }) => ({ ...offer, cardId: card.id }))),
  });
  return presentQuote(quote, storedOffers, language);
}

/** Also validates `answers.assetId`. Repricing skips that, because the asset may have been removed. */
export async function requestQuote(
  scope: Scope,
  userId: string,
  request: QuoteRequest,
  language: Language,
): Promise<Quote> {
  await assertAssetExists(scope, userId, {
    category: request.category,
    assetChoice: getAssetChoice(request.answers),
  });
  return createQuote(scope, userId, request, language);
}

export async function repriceOffer(
  scope: Scope,
  userId: string,
  offerId: string,
  language: Language,
): Promise<Repricing> {
  const { quote: previous, offer } = await loadOffer(scope, userId, offerId);
  const request = { category: previous.category, answers: renewAnswers(previous.answers, scope.today) };
  const quote = await createQuote(scope, userId, request, language, { isListed: previous.isListed });
  const samePlan = quote.offers.find(
    ({ provider, plan }) => provider === offer.card.provider && plan === offer.card.plan,
  );
  return { quote, offerId: samePlan?.id ?? null };
}
