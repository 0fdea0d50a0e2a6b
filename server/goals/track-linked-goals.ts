import { sql } from "drizzle-orm";
import { runInTransaction, scopeOf } from "@/server/core/services";
import type { DueWork } from "@/server/core/subject";
import { accountValueCzk } from "@/server/invest";
import { lockAndSyncGoals } from "./change-goals";

/** `calculateSavedCzk` for every linked goal at once. The row lock blocks a concurrent deletion. */
const linkedGoals = sql`(
  select goals.id, goals.user_id, goals.status, target_czk,
    recorded_czk + round((${accountValueCzk})::numeric * account_share_percent / 100) as saved_czk
  from goals join investment_accounts on investment_accounts.id = goals.account_id
  for key share of goals) as linked`;

export const snapshotLinkedGoals: DueWork = async (services) => {
  const { db, today } = scopeOf(services);
  await db.execute(sql`
    insert into goal_snapshots (goal_id, date, saved_czk)
    select id, ${today}, saved_czk from ${linkedGoals}
    where saved_czk is distinct from (
      select saved_czk from goal_snapshots where goal_id = linked.id order by date desc limit 1)
    order by id
    on conflict (goal_id, date) do update set saved_czk = excluded.saved_czk`);
};

export const markLinkedGoalsReached: DueWork = async (services) => {
  const { rows } = await services.database.db.execute<{ userId: string }>(sql`
    select distinct user_id as "userId" from ${linkedGoals} where status = 'active' and saved_czk >= target_czk`);
  for (const { userId } of rows) await runInTransaction(services, (scope) => lockAndSyncGoals(scope, userId));
};
