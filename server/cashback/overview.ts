import { and, desc, eq, gt, sql } from "drizzle-orm";
import { cashbackEntries } from "@/drizzle/schema/cashback";
import { prepared } from "@/server/core/database";
import type { Call } from "@/server/core/route";
import type { cashbackEndpoints, CashbackOverview } from "@/shared/cashback";
import { calculateCashbackTotals } from "@/shared/cashback/entries";
import { wholeList } from "@/shared/core/endpoint";
import { ENTRY_COLUMNS } from "./entry-columns";

const getEntriesQuery = prepared((db) =>
  db
    .select({
      ...ENTRY_COLUMNS,
      sourceId: cashbackEntries.sourceId,
      title: sql<string>`${cashbackEntries.title} ->> ${sql.placeholder("language")}`,
    })
    .from(cashbackEntries)
    .where(and(eq(cashbackEntries.userId, sql.placeholder("userId")), gt(cashbackEntries.amountCzk, 0)))
    .orderBy(desc(cashbackEntries.createdAt))
    .prepare("cashback_entries"),
);

export async function readCashback({
  db,
  user,
  language,
}: Call<typeof cashbackEndpoints.overview>): Promise<CashbackOverview> {
  const entries = await getEntriesQuery(db).execute({ userId: user.id, language });
  return { ...calculateCashbackTotals(entries), ...wholeList(entries) };
}
