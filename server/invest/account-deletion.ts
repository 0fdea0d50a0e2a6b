import { and, eq, type SQL, sql } from "drizzle-orm";
import { bankMovements, investmentAccounts } from "@/drizzle/schema/invest";
import { anonymiseCashback } from "@/server/cashback";
import { isAnyOf } from "@/server/core/bulk";
import type { Scope } from "@/server/core/services";
import { acquireSharedMoneyLock, anonymisePayouts } from "@/server/payouts";
import { NO_RECURRING_DEPOSIT } from "./account-actions";

/**
 * Matches the bank movements that carry one of the user's symbols, those from a bank account that the user has
 * used, and the refunds of both. A bank account can be shared, so another user's symbol excludes a movement.
 */
function isMovementOfUser(userId: string): SQL {
  const hasAccountSymbol = sql`account_id in (select id from investment_accounts where user_id = ${userId})`;
  const hasPayoutSymbol = sql`variable_symbol in (select symbol::text from payouts where user_id = ${userId})`;
  const hasOtherUsersSymbol = sql`(
    account_id in (select id from investment_accounts where user_id <> ${userId})
    or variable_symbol in (select symbol::text from payouts where user_id <> ${userId}))`;
  const hasUsedBankAccount = sql`counterparty_iban in (
    select iban from payout_accounts where user_id = ${userId}
    union select iban from payouts where user_id = ${userId}
    union select counterparty_iban from bank_movements where ${hasAccountSymbol})`;
  const isOwn = sql`(${hasAccountSymbol} or ${hasPayoutSymbol}
    or (${hasUsedBankAccount} and kind <> 'custodian' and ${hasOtherUsersSymbol} is not true))`;
  return sql`(${isOwn} or variable_symbol in (
    select symbol::text from payouts where source_id in (select id from bank_movements where ${isOwn})))`;
}

const NO_COUNTERPARTY = { counterpartyIban: null, counterpartyName: null };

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
    .set(NO_COUNTERPARTY)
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

/**
 * A payout's debit or return can be imported after its payee's account is deleted. A sent payout has no `iban`
 * only if it was anonymised.
 */
export async function anonymiseLateMovements({ db }: Scope, movementIds: string[]): Promise<void> {
  const isOfAnonymisedPayout = sql`variable_symbol in (
    select symbol::text from payouts where iban is null and due_on is not null)`;
  await db
    .update(bankMovements)
    .set(NO_COUNTERPARTY)
    .where(and(isAnyOf(bankMovements.id, movementIds), isOfAnonymisedPayout));
}
