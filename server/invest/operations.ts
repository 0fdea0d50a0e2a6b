import { and, eq, isNotNull, sql } from "drizzle-orm";
import { funds, investTransactions } from "@/drizzle/schema/invest";
import type { Call } from "@/server/core/route";
import type { Scope } from "@/server/core/services";
import type { FileContent } from "@/shared/core/endpoint";
import { found } from "@/shared/core/refusal";
import type { operationsEndpoints, OperationsOverview } from "@/shared/invest/operations";
import { listCoveredPeriods, listGaps, UNPAID_AFTER_DAYS } from "./statement-coverage";
import { latestPriceDate } from "./valuation";

/** Trade days are listed this far back from the last one. */
const TRADE_HISTORY_DAYS = 14;

type Counters = Omit<OperationsOverview, "hasBankAccount" | "lastStatement" | "gaps">;

/** A refund that the bank executes after its payment was assigned or kept was not owed either. */
const isPayoutOwed = sql`status = 'paid' and not (kind = 'refund' and exists (
  select from bank_movements where id = source_id and kind in ('deposit', 'operator')))`;

const discrepanciesHaler = sql`json_build_object(
  'duplicatePayout', (
    select coalesce(sum(amount_haler * (debit_count - (${isPayoutOwed})::integer)), 0)
    from payouts where debit_count > 0),
  'undebitedPayout', (
    select coalesce(sum(amount_haler), 0) from payouts
    where status = 'paid' and debit_count = 0
      and due_on + ${UNPAID_AFTER_DAYS}::integer <= (select max(closing_on) from bank_statements)),
  'unpairedReversal', (
    select coalesce(-sum(amount_haler), 0) from bank_movements where kind = 'reversal' and not is_reversed))`;

export async function getOperationsOverview(scope: Scope): Promise<OperationsOverview> {
  const periods = await listCoveredPeriods(scope);
  const { rows } = await scope.db.execute<Counters>(sql`
    select ${latestPriceDate} as "pricesOn",
      (select count(*)::integer from funds) as "fundCount",
      (select count(*)::integer from bank_movements where kind = 'unmatched' and not is_reversed) as "unmatchedCount",
      (select count(*)::integer from invest_instructions where executed_on is null) as "pendingInstructionCount",
      (select coalesce(sum(cash_haler), 0)::float8 from invest_transactions where type = 'shortfall') as "shortfallHaler",
      ${discrepanciesHaler} as "discrepanciesHaler",
      (select coalesce(json_agg(trade_day order by date desc), '[]') from (
        select date, -sum(cash_haler) as "netHaler" from invest_transactions
        where price is not null
          and date > (select max(date) from invest_transactions where price is not null) - ${TRADE_HISTORY_DAYS}::integer
        group by date) as trade_day) as "tradeDays"`);
  return {
    ...found(rows[0]),
    hasBankAccount: Boolean(scope.services.settings.BANK_ACCOUNT_IBAN),
    lastStatement: periods.at(-1) ?? null,
    gaps: listGaps(periods),
  };
}

/** A decimal comma and no sign, since the direction has its own column. */
function formatCsvNumber(value: string): string {
  return value.replace("-", "").replace(".", ",");
}

/** No cell needs escaping: symbols and ISINs are validated on import. */
export async function downloadOrders({
  db,
  params,
}: Call<typeof operationsEndpoints.downloadOrders>): Promise<FileContent> {
  const orders = await db
    .select({
      symbol: funds.symbol,
      isin: funds.isin,
      price: sql<string>`max(${investTransactions.price})`,
      units: sql<string>`trim_scale(sum(${investTransactions.units}))`,
      amountCzk: sql<string>`round(sum(${investTransactions.cashHaler}) / 100, 2)`,
    })
    .from(investTransactions)
    .innerJoin(funds, eq(funds.assetClass, investTransactions.assetClass))
    .where(and(eq(investTransactions.date, params.date), isNotNull(investTransactions.price)))
    .groupBy(funds.assetClass)
    .having(({ units }) => sql`${units} <> 0`)
    .orderBy(funds.symbol);
  const rows = [
    ["Datum", "Symbol", "ISIN", "Směr", "Počet kusů", "Cena", "Částka"],
    ...orders.map(({ symbol, isin, price, units, amountCzk }) => [
      params.date,
      symbol,
      isin,
      units.startsWith("-") ? "prodej" : "nákup",
      ...[units, price, amountCzk].map(formatCsvNumber),
    ]),
  ];
  // Excel needs the byte order mark to read UTF-8.
  const content = `\uFEFF${rows.map((row) => `${row.join(";")}\r\n`).join("")}`;
  return { name: `opora-pokyny-${params.date}.csv`, mediaType: "text/csv", bytes: Buffer.from(content) };
}
