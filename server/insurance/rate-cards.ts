import { and, gte, inArray, lte, sql } from "drizzle-orm";
import { rateCards } from "@/drizzle/schema/insurance";
import { type Database, prepared } from "@/server/core/database";
import type { Scope } from "@/server/core/services";
import { found } from "@/shared/core/refusal";
import type { RateCard, RateCardBase } from "@/shared/insurance/rate-card";

export type StoredCard<Card = RateCard> = Card & { id: number };

// A row's `card` is immutable and a new version gets a new id, so cached entries never go stale.
const cardCaches = new WeakMap<Database, Map<number, StoredCard<RateCardBase>>>();

const getCurrentIdsQuery = prepared((db) =>
  db
    .select({ id: rateCards.id })
    .from(rateCards)
    .where(
      and(
        sql`${rateCards.category} = any(${sql.placeholder("categories")})`,
        lte(rateCards.validFrom, sql.placeholder("today")),
        gte(rateCards.validUntil, sql.placeholder("today")),
      ),
    )
    .orderBy(rateCards.id)
    .prepare("current_rate_card_ids"),
);

/** Returns the cards in the order of `ids`, and queries only those that are not cached. */
export async function loadRateCards<Card extends RateCardBase = RateCard>(
  { db, services }: Scope,
  ids: number[],
): Promise<StoredCard<Card>[]> {
  const cache = cardCaches.get(services.database) ?? new Map<number, StoredCard<RateCardBase>>();
  cardCaches.set(services.database, cache);
  const missingIds = ids.filter((id) => !cache.has(id));
  if (missingIds.length > 0) {
    const rows = await db.select().from(rateCards).where(inArray(rateCards.id, missingIds));
    for (const { id, card } of rows) cache.set(id, { ...card, id });
  }
  return ids.map((id) => found(cache.get(id)) as StoredCard<Card>);
}

/** Returns the cards of `categories` that are in force today. */
export async function listRateCards<Card extends RateCardBase = RateCard>(
  scope: Scope,
  ...categories: string[]
): Promise<StoredCard<Card>[]> {
  const rows = await getCurrentIdsQuery(scope.db).execute({ categories, today: scope.today });
  return loadRateCards<Card>(
    scope,
    rows.map(({ id }) => id),
  );
}
