import { and, isNull, lt } from "drizzle-orm";
import { investInstructions, investmentAccounts } from "@/drizzle/schema/invest";
import { isAnyOf } from "@/server/core/bulk";
import type { Scope } from "@/server/core/services";
import { addPayouts } from "@/server/payouts";
import type { Day } from "@/shared/core/days";
import { executeInstruction, isRedemption } from "@/shared/invest/instructions";
import { appendTransactions, type NewTransaction } from "./ledger";
import { heldUnits, loadPrices, pendingInstructions } from "./positions";
import { getWeekIndex, saveValuations } from "./valuation";

/** Bounds the memory of a day with instructions for every account. */
const ACCOUNT_BATCH_SIZE = 5000;

async function executeBatch(scope: Scope, accountIds: string[], date: Day): Promise<void> {
  const prices = await loadPrices(scope, date);
  const { id, userId, cashHaler } = investmentAccounts;
  const accounts = await scope.db
    .select({ id, userId, cashHaler, units: heldUnits, pending: pendingInstructions })
    .from(investmentAccounts)
    .where(isAnyOf(id, accountIds));

  const transactions: NewTransaction[] = [];
  const closedAccountIds: string[] = [];
  for (const account of accounts) {
    let position = {
      cashHaler: account.cashHaler,
      units: account.units,
      pendingInstructions: account.pending.map((row) => row.instruction),
    };
    // Redemptions run last, so they never pay out a deposit that the bank has reversed.
    const dueRows = account.pending
      .filter(({ instructedOn }) => instructedOn < date)
      .sort(
        (left, right) => Number(isRedemption(left.instruction)) - Number(isRedemption(right.instruction)),
      );
    for (const row of dueRows) {
      const result = executeInstruction(position, row.instruction, prices);
      position = result.position;
      transactions.push(
        ...result.entries.map((entry) => ({ ...entry, accountId: account.id, instructionId: row.id, date })),
      );
      if (row.instruction.kind === "close") closedAccountIds.push(account.id);
    }
  }

  await appendTransactions(scope, transactions);
  await scope.db
    .update(investmentAccounts)
    .set({ status: "closed", isClosing: false })
    .where(isAnyOf(id, closedAccountIds));

  const userIdsByAccount = new Map(accounts.map((account) => [account.id, account.userId]));
  const withdrawals = transactions.filter((transaction) => transaction.type === "withdrawal");
  await addPayouts(
    scope,
    withdrawals.map((withdrawal) => ({
      kind: "withdrawal",
      sourceId: withdrawal.instructionId,
      userId: userIdsByAccount.get(withdrawal.accountId),
      amountHaler: -withdrawal.cashHaler,
    })),
  );
}

async function executeInstructions(scope: Scope, date: Day): Promise<void> {
  const isDue = and(isNull(investInstructions.executedOn), lt(investInstructions.instructedOn, date));
  const rows = await scope.db
    .selectDistinct({ id: investInstructions.accountId })
    .from(investInstructions)
    .where(isDue);
  if (rows.length === 0) return;
  const accountIds = rows.map((row) => row.id);
  for (let offset = 0; offset < accountIds.length; offset += ACCOUNT_BATCH_SIZE) {
    await executeBatch(scope, accountIds.slice(offset, offset + ACCOUNT_BATCH_SIZE), date);
  }
  await scope.db.update(investInstructions).set({ executedOn: date }).where(isDue);
}

/** Trades and values the accounts at the prices of `dates`, which must be in ascending order. */
export async function applyPrices(scope: Scope, dates: Day[]): Promise<void> {
  const lastDatesByWeek = new Map(dates.map((date) => [getWeekIndex(date), date]));
  for (const date of dates) {
    await executeInstructions(scope, date);
    if (lastDatesByWeek.get(getWeekIndex(date)) === date) await saveValuations(scope, date);
  }
}
