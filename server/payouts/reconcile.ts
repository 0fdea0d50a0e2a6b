import { and, isNotNull } from "drizzle-orm";
import { type PayoutRow, payouts } from "@/drizzle/schema/payouts";
import { isAnyOf } from "@/server/core/bulk";
import type { Scope } from "@/server/core/services";
import { groupBy } from "@/shared/core/group-by";
import type { CashbackSource } from "./cashback-source";
import { listRetries } from "./late-payouts";
import { markPayoutsPaid, releasePayouts } from "./payout-status";

interface Movement {
  id: string;
  variableSymbol: string | null;
  /** Negative for a debit. */
  amountHaler: number;
}

type PayoutMatch = "payout" | "returnedPayout" | "duplicatePayout";

/** Updates `payout.debitCount` and `payout.status` in place. Returns undefined if the movement is not the payout's. */
async function applyMovement(
  scope: Scope,
  cashback: CashbackSource,
  payout: PayoutRow,
  amountHaler: number,
): Promise<PayoutMatch | undefined> {
  const isSent = payout.status === "ordered" || payout.status === "paid";
  if (amountHaler === -payout.amountHaler) {
    payout.debitCount += 1;
    // Statements were imported out of order, and the return is already booked.
    if (payout.debitCount === 0) return "payout";
    if (payout.debitCount > 1) return "duplicatePayout";
    if (isSent) payout.status = "paid";
    const retries = isSent ? [] : await listRetries(scope, cashback, payout);
    return retries.some((retry) => retry.dueOn) ? "duplicatePayout" : "payout";
  }
  if (amountHaler !== payout.amountHaler || !(isSent || payout.debitCount > 0)) return undefined;
  payout.debitCount -= 1;
  // The return of a duplicate debit leaves the payout paid.
  if (isSent && payout.debitCount <= 0) payout.status = "returned";
  return "returnedPayout";
}

/** Settles the payouts that new statement rows debit or return. Returns the matches by movement id. */
export async function reconcilePayouts(
  scope: Scope,
  cashback: CashbackSource,
  movements: Movement[],
): Promise<Map<string, PayoutMatch>> {
  const symbols = movements.map((movement) => Number(movement.variableSymbol));
  const rows = await scope.db
    .select()
    .from(payouts)
    .where(and(isAnyOf(payouts.symbol, symbols), isNotNull(payouts.dueOn)));
  const payoutsBySymbol = new Map(rows.map((row) => [row.symbol, row]));
  const previousStatuses = new Map(rows.map((row) => [row.symbol, row.status]));

  const matches = new Map<string, PayoutMatch>();
  for (const { id, variableSymbol, amountHaler } of movements) {
    const payout = payoutsBySymbol.get(Number(variableSymbol));
    const match = payout && (await applyMovement(scope, cashback, payout, amountHaler));
    if (match) matches.set(id, match);
  }

  for (const [debitCount, group] of groupBy(rows, (row) => row.debitCount)) {
    const groupSymbols = group.map((row) => row.symbol);
    await scope.db.update(payouts).set({ debitCount }).where(isAnyOf(payouts.symbol, groupSymbols));
  }
  const changedRows = rows.filter((row) => row.status !== previousStatuses.get(row.symbol));
  await markPayoutsPaid(
    scope,
    cashback,
    changedRows.filter((row) => row.status === "paid"),
  );
  await releasePayouts(
    scope,
    cashback,
    changedRows.filter((row) => row.status === "returned"),
    "returned",
  );
  return matches;
}
