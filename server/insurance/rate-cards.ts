import { and, gte, inArray, lte, sql } from "drizzle-orm";
import { rateCards } from "@/drizzle/schema/insurance";
import { batchLookups } from "@/server/core/batch";
import { type Database, prepared } from "@/server/core/database";
import type { Scope } from "@/server/core/services";
import type { Day } from "@/shared/core/days";
import { found } from "@/shared/core/refusal";
import type { RateCard, RateCardBase } from "@/shared/insurance/rate-card";

export type StoredCard<Card = RateCard> = Card & { id: number };

// A row's `card` is immutable and a new version gets a new id, so cached entries never go stale.
const cardCaches = new WeakMap<Database, Map<number, StoredCard<RateCardBase>>>();

// Concurrent requests share one query, which returns the ids by category.
const getCurrentIdsLoader = prepared((db) => {
  const query = db
    .select({ category: rateCards.category, ids: sql<number[]>`json_agg(${rateCards.id})` })
    .from(rateCards)
    .where(
      and(
        lte(rateCards.validFrom, sql.placeholder("today")),
        gte(rateCards.validUntil, sql.placeholder("today")),
      ),
    )
    .groupBy(rateCards.category)
    .prepare("current_rate_card_ids");
  return batchLookups(async (days: Day[]) => {
    const rowsByDay = new Map<Day, { category: string; ids: number[] }[]>();
    for (const today of new Set(days)) rowsByDay.set(today, await query.execute({ today }));
    return rowsByDay;
  });
});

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
  const rows = (await getCurrentIdsLoader(scope.db)(scope.today)) ?? [];
  const ids = rows.flatMap((row) => (categories.includes(row.category) ? row.ids : []));
  return loadRateCards<Card>(
    scope,
    ids.sort((left, right) => left - right),
  );
}
