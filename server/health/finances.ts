import { getTableColumns, sql } from "drizzle-orm";
import { assets, financialProfiles, healthSnapshots } from "@/drizzle/schema/health";
import { policies } from "@/drizzle/schema/insurance";
import { batchByUser, isInBatch } from "@/server/core/batch";
import type { Scope } from "@/server/core/services";
import { yearsBetween } from "@/shared/core/days";
import { type Asset, type Cover, type Finances, type HealthReport, profileNeeded } from "@/shared/health";
import { ownership } from "@/shared/health/assets";

type StoredFinances = Finances & Pick<HealthReport, "history">;

// One query, since Home asks for all of it at every start. The chart has room for about a hundred points.
const loadFinanceRows = batchByUser((db) => {
  const { userId, ...answers } = getTableColumns(financialProfiles);
  return db
    .select({
      userId,
      answers,
      assets: sql<Asset[]>`(
        select coalesce(json_agg(found), '[]') from (
          select id, kind, label, value_czk as "valueCzk" from ${assets}
          where user_id = financial_profiles.user_id and owned order by created_at, kind desc) found)`,
      covers: sql<Cover[]>`(
        select coalesce(json_agg(found), '[]') from (
          select id, category, provider, status, asset_id as "assetId", limits from ${policies}
          where user_id = financial_profiles.user_id and status in ('pending', 'active') and category <> 'travel') found)`,
      history: sql<HealthReport["history"]>`(
        select coalesce(json_agg(found order by date), '[]') from (
          select date, score from ${healthSnapshots} where user_id = financial_profiles.user_id order by date desc limit 100) found)`,
    })
    .from(financialProfiles)
    .where(isInBatch(userId))
    .prepare("finances");
});

/** Nothing before onboarding. */
export async function findFinances(
  { db, today }: Scope,
  userId: string,
): Promise<StoredFinances | undefined> {
  const [row] = await loadFinanceRows(db, userId);
  if (!row) return undefined;
  const { age, ageOn, updatedAt, ...figures } = row.answers;
  const yearsOlder = Math.max(0, yearsBetween(ageOn, today));
  const profile = {
    age: age + yearsOlder,
    updatedAt: updatedAt.toISOString(),
    ...figures,
    ...ownership(row.assets),
  };
  return { profile, assets: row.assets, covers: row.covers, history: row.history };
}

export async function loadFinances(scope: Scope, userId: string): Promise<StoredFinances> {
  const finances = await findFinances(scope, userId);
  if (!finances) throw profileNeeded();
  return finances;
}
