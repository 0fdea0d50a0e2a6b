import { eq, type SQL, sql } from "drizzle-orm";
import { bankMovements, investmentAccounts } from "@/drizzle/schema/invest";
import { anonymiseCashback } from "@/server/cashback";
import type { Scope } from "@/server/core/services";
import { acquireSharedMoneyLock, anonymisePayouts } from "@/server/payouts";
import { NO_RECURRING_DEPOSIT } from "./account-actions";

/** Matches the bank movements that carry one of the user's symbols, or a bank account that the user has used. */
function isMovementOfUser(userId: string): SQL {
  const hasOwnSymbol = sql`account_id in (select id from investment_accounts where user_id = ${userId})`;
  return sql`(${hasOwnSymbol}
    or variable_symbol in (select symbol::text from payouts where user_id = ${userId})
    or counterparty_iban in (
      select iban from payout_accounts where user_id = ${userId}
      union select iban from payouts where user_id = ${userId}
      union select counterparty_iban from bank_movements where ${hasOwnSymbol}))`;
}

/**
 * Whether the user's money is invested, waits for a trade or an adviser, is owed as a dividend, or is in an
 * unconfirmed payout.
 * The answer holds until the transaction ends. Call it before locking any row.
 */
export async function hasMoneyWithOperator(scope: Scope, userId: string): Promise<boolean> {
  await acquireSharedMoneyLock(scope);
  const { rowCount } = await scope.db.execute(sql`
    select from investment_accounts where user_id = ${userId} and (
      cash_haler > 0 or exists (select from holdings where account_id = investment_accounts.id and units > 0))
    union all
    select from fund_dividends where not is_booked and 0 < (
      select sum(units) from invest_transactions
      where asset_class = fund_dividends.asset_class and date <= record_on
        and account_id in (select id from investment_accounts where user_id = ${userId}))
    union all
    select from payouts where user_id = ${userId} and status in ('waiting', 'ordered')
    union all
    select from bank_movements where ${isMovementOfUser(userId)} and (
      (kind = 'unmatched' and not is_reversed)
      or id in (select source_id from payouts where status in ('waiting', 'ordered')))`);
  return Boolean(rowCount);
}

/** Call it before deleting the user. Amounts stay, so the totals of the ledger and of payouts do not change. */
export async function anonymiseMoneyRecords(scope: Scope, userId: string): Promise<void> {
  const movements = await scope.db
    .update(bankMovements)
    .set({ counterpartyIban: null, counterpartyName: null })
    .where(isMovementOfUser(userId))
    .returning({ id: bankMovements.id });
  await anonymisePayouts(
    scope,
    userId,
    movements.map((movement) => movement.id),
  );
  await anonymiseCashback(scope, userId);
  await scope.db
    .update(investmentAccounts)
    .set({ ...NO_RECURRING_DEPOSIT, status: "closed", isClosing: false })
    .where(eq(investmentAccounts.userId, userId));
}
