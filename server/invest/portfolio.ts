import { desc, eq, type SQL, sql } from "drizzle-orm";
import { investmentAccounts } from "@/drizzle/schema/invest";
import { batchByUser, isInBatch } from "@/server/core/batch";
import type { Call } from "@/server/core/route";
import type { Scope } from "@/server/core/services";
import { type List, PAGE_SIZE, pageOf } from "@/shared/core/endpoint";
import type { investEndpoints, InvestmentAccount } from "@/shared/invest";
import type { Transaction } from "@/shared/invest/account";
import { type PortfolioState, summarizePortfolio } from "@/shared/invest/portfolio";
import { heldUnits, pendingInstructions } from "./positions";
import { latestPriceDate } from "./valuation";

const MAX_HISTORY_POINTS = 40;
const RECENT_TRANSACTION_COUNT = 4;

/** A JSON array of the newest `limit` transactions that match `condition`. */
function selectTransactions(condition: SQL, limit: number): SQL<Transaction[]> {
  return sql`(
    select coalesce(json_agg(page), '[]') from (
      select id, account_id as "accountId", type, round(abs(cash_haler) / 100.0) as amount, cash_haler as "cashHaler",
        date, asset_class as "assetClass", units, price,
        (select symbol from funds where asset_class = invest_transactions.asset_class)
      from invest_transactions where ${condition} order by date desc, id desc limit ${sql.raw(String(limit))}) as page)`;
}

const valuations = sql<PortfolioState["valuations"]>`(
  select coalesce(json_agg(point), '[]') from (
    select date, value_haler as "valueHaler", net_contributions_haler as "netContributionsHaler"
    from portfolio_valuations, (
      select min(week_index) as first_week, (max(week_index) - min(week_index)) / ${MAX_HISTORY_POINTS} + 1 as step
      from portfolio_valuations where account_id = investment_accounts.id) as sampling
    where account_id = investment_accounts.id and (week_index - first_week) % step = 0 order by week_index) as point)`;

const loadPortfolioRows = batchByUser((db) => {
  const {
    userId,
    id,
    modelId,
    status,
    isClosing,
    variableSymbol,
    recurringCzk,
    cashHaler,
    depositedHaler,
    withdrawnHaler,
  } = investmentAccounts;
  return db
    .selectDistinctOn([userId], {
      userId,
      id,
      modelId,
      status,
      isClosing,
      variableSymbol,
      recurringCzk,
      cashHaler,
      depositedHaler,
      withdrawnHaler,
      valuations,
      units: heldUnits,
      pending: pendingInstructions,
      pricesOn: latestPriceDate,
      recurringDay: sql<number | null>`extract(day from recurring_due_on)::integer`,
      symbols: sql<PortfolioState["symbols"]>`(select json_object_agg(asset_class, symbol) from funds)`,
      // No account holds units before the first prices.
      prices: sql<PortfolioState["prices"]>`(
        select json_object_agg(funds.asset_class, coalesce(price, 0)::text)
        from funds left join fund_prices on fund_prices.asset_class = funds.asset_class and date = ${latestPriceDate})`,
      cashFlows: sql<PortfolioState["cashFlows"]>`(
        select coalesce(json_agg(json_build_array(date, cash_haler) order by date), '[]') from invest_transactions
        where account_id = investment_accounts.id and type in ('deposit', 'withdrawal', 'reversal'))`,
      payingHaler: sql<number>`(
        select coalesce(sum(amount_haler), 0)::float8 from payouts
        where user_id = investment_accounts.user_id and kind = 'withdrawal' and status in ('waiting', 'ordered'))`,
      recentTransactions: selectTransactions(
        sql`account_id = investment_accounts.id and type not in ('buy', 'sell')`,
        RECENT_TRANSACTION_COUNT,
      ),
    })
    .from(investmentAccounts)
    .where(isInBatch(userId))
    .orderBy(userId, eq(status, "closed"), desc(investmentAccounts.createdAt))
    .prepare("portfolio");
});

/** The user's open account, or else the one that was opened last. */
export async function findPortfolioState(
  { db, services }: Scope,
  userId: string,
): Promise<PortfolioState | null> {
  const [row] = await loadPortfolioRows(db, userId);
  if (!row) return null;
  const { pending, userId: _userId, ...state } = row;
  return {
    pendingInstructions: pending.map(({ instruction }) => instruction),
    depositIban: services.settings.BANK_ACCOUNT_IBAN ?? null,
    ...state,
  };
}

export async function findPortfolio(scope: Scope, userId: string): Promise<InvestmentAccount | null> {
  const state = await findPortfolioState(scope, userId);
  return state && summarizePortfolio(state, scope.today);
}

/** Includes closed accounts, since their sales still matter for tax. */
export async function listTransactions({
  db,
  user,
  query,
}: Call<typeof investEndpoints.listTransactions>): Promise<List<Transaction>> {
  const isOwned = sql`account_id in (select id from investment_accounts where user_id = ${user.id})`;
  const condition = query.cursor
    ? sql`${isOwned} and (date, id) < (select date, id from invest_transactions where id = ${query.cursor} and ${isOwned})`
    : isOwned;
  const { rows } = await db.execute<{ items: Transaction[] }>(
    sql`select ${selectTransactions(condition, PAGE_SIZE + 1)} as items`,
  );
  return pageOf(rows[0]?.items ?? [], (transaction) => String(transaction.id));
}
