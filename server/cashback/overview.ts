import { and, desc, eq, sql } from "drizzle-orm";
import { cashbackEntries } from "@/drizzle/schema/cashback";
import { prepared } from "@/server/core/database";
import type { Call } from "@/server/core/route";
import type { cashbackEndpoints, CashbackOverview } from "@/shared/cashback";
import { cashbackTotals } from "@/shared/cashback/entries";
import { wholeList } from "@/shared/core/endpoint";

const entriesQuery = prepared((db) => {
  const { id, sourceType, sourceId, amountCzk, status, orderedOn, paidOn } = cashbackEntries;
  const title = sql<string>`${cashbackEntries.title} ->> ${sql.placeholder("language")}`;
  return db
    .select({ id, sourceType, sourceId, title, amountCzk, status, orderedOn, paidOn })
    .from(cashbackEntries)
    .where(and(eq(cashbackEntries.userId, sql.placeholder("userId")), sql`${amountCzk} > 0`))
    .orderBy(desc(cashbackEntries.createdAt))
    .prepare("cashback_entries");
});

export async function readCashback({
  db,
  user,
  language,
}: Call<typeof cashbackEndpoints.overview>): Promise<CashbackOverview> {
  const entries = await entriesQuery(db).execute({ userId: user.id, language });
  return { ...cashbackTotals(entries), ...wholeList(entries) };
}
