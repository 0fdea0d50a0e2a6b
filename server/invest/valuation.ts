import { type SQL, sql } from "drizzle-orm";
import type { Scope } from "@/server/core/services";
import { type Day, daysBetween } from "@/shared/core/days";

const FIRST_MONDAY = "1970-01-05";

export const latestPriceDate = sql<Day | null>`(select max(date) from fund_prices)`;

/** The value of the current `investment_accounts` row at the prices of `date`. */
function selectValueHaler(date: Day | SQL): SQL {
  return sql`(investment_accounts.cash_haler + coalesce((
    select sum(round(100 * units * (select price from fund_prices where date = ${date} and asset_class = holdings.asset_class)))
    from holdings where account_id = investment_accounts.id), 0))`;
}

/** The current value of the `investment_accounts` row in scope, in whole koruna. */
export const accountValueCzk = sql<number>`round(${selectValueHaler(latestPriceDate)} / 100)::float8`;

export function getWeekIndex(date: Day): number {
  return Math.floor(daysBetween(FIRST_MONDAY, date) / 7);
}

/** Call it after the trades of `date`. Cash that was booked with a later date is left out. */
export async function saveValuations({ db }: Scope, date: Day): Promise<void> {
  await db.execute(sql`
    insert into portfolio_valuations (account_id, week_index, date, value_haler, net_contributions_haler)
    select id, ${getWeekIndex(date)}, ${date},
      ${selectValueHaler(date)} - later.cash_haler,
      deposited_haler - withdrawn_haler - later.contributions_haler
    from investment_accounts, lateral (
      select coalesce(sum(cash_haler), 0) as cash_haler,
        coalesce(sum(cash_haler) filter (where type in ('deposit', 'reversal')), 0) as contributions_haler
      from invest_transactions where account_id = investment_accounts.id and date > ${date}) as later
    where status = 'active' and deposited_haler > later.contributions_haler
    on conflict (account_id, week_index) do update
    set date = excluded.date,
      value_haler = excluded.value_haler,
      net_contributions_haler = excluded.net_contributions_haler`);
}
