import { and, eq, gt, inArray, isNotNull, isNull, sql } from "drizzle-orm";
import { type PayoutRow, payouts } from "@/drizzle/schema/payouts";
import { isAnyOf } from "@/server/core/bulk";
import type { Scope } from "@/server/core/services";
import { groupBy } from "@/shared/core/group-by";
import { ACTIVE_PAYOUT_STATUSES } from "@/shared/payouts/payout-run";
import type { CashbackSource } from "./cashback-source";
import { markPayoutsPaid, releasePayouts } from "./payout-status";

interface Movement {
  id: string;
  variableSymbol: string | null;
  /** Negative for a debit. */
  amountHaler: number;
}

type PayoutMatch = "payout" | "returnedPayout" | "duplicatePayout";

/** Cancels the payout of `sourceId` unless its file has been downloaded. */
export async function cancelUnsentPayout({ db }: Scope, sourceId: string): Promise<void> {
  await db
    .update(payouts)
    .set({ status: "cancelled" })
    .where(
      and(
        eq(payouts.sourceId, sourceId),
        inArray(payouts.status, ACTIVE_PAYOUT_STATUSES),
        isNull(payouts.dueOn),
      ),
    );
}

/** For a payout that the bank executed after it was released as unpaid. Returns false if the retry is already sent. */
async function cancelRetry(scope: Scope, { symbol, sourceId, userId }: PayoutRow): Promise<boolean> {
  if (sourceId) await cancelUnsentPayout(scope, sourceId);
  // Any later cashback payout has taken over the entries, whatever its status.
  const isRetry = sourceId
    ? and(eq(payouts.sourceId, sourceId), inArray(payouts.status, ACTIVE_PAYOUT_STATUSES))
    : and(eq(payouts.kind, "cashback"), sql`${payouts.userId} = ${userId}`, gt(payouts.symbol, symbol));
  return (await scope.db.$count(payouts, isRetry)) === 0;
}

/** Updates `payout.debitCount` and `payout.status` in place. Returns undefined if the movement is not the payout's. */
async function applyMovement(
  scope: Scope,
  payout: PayoutRow,
  amountHaler: number,
): Promise<PayoutMatch | undefined> {
  const isSent = payout.status === "ordered" || payout.status === "paid";
  if (amountHaler === -payout.amountHaler) {
    payout.debitCount += 1;
    // Statements were imported out of order, and the return is already booked.
    if (payout.debitCount === 0) return "payout";
    if (payout.debitCount > 1 || !(isSent || (await cancelRetry(scope, payout)))) return "duplicatePayout";
    payout.status = "paid";
    return "payout";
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
    const match = payout && (await applyMovement(scope, payout, amountHaler));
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
