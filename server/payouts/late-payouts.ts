import { and, eq, gt, inArray, ne } from "drizzle-orm";
import { type PayoutRow, payouts } from "@/drizzle/schema/payouts";
import type { Scope } from "@/server/core/services";
import { ACTIVE_PAYOUT_STATUSES } from "@/shared/payouts/payout-run";
import type { CashbackSource } from "./cashback-source";
import { markPayoutsPaid, setPayoutStatus } from "./payout-status";

// A late payout is one that the bank executed after it was released as unpaid or returned.

/** The active payouts that have taken over the amount of a released payout. */
export function listRetries(
  { db }: Scope,
  cashback: CashbackSource,
  { symbol, sourceId }: PayoutRow,
): Promise<PayoutRow[]> {
  const isRelated = sourceId
    ? eq(payouts.sourceId, sourceId)
    : inArray(payouts.symbol, cashback.selectRelatedSymbols(symbol));
  return db
    .select()
    .from(payouts)
    .where(and(isRelated, ne(payouts.symbol, symbol), inArray(payouts.status, ACTIVE_PAYOUT_STATUSES)));
}

/** Marks each late payout as paid and cancels its retry. If the retry is downloaded, this waits until it fails. */
export async function settleLatePayouts(scope: Scope, cashback: CashbackSource): Promise<void> {
  const latePayouts = await scope.db
    .select()
    .from(payouts)
    .where(and(inArray(payouts.status, ["unpaid", "returned"]), gt(payouts.debitCount, 0)));
  for (const payout of latePayouts) {
    const retries = await listRetries(scope, cashback, payout);
    if (retries.some((retry) => retry.dueOn)) continue;
    await setPayoutStatus(scope, cashback, retries, "cancelled");
    await markPayoutsPaid(scope, cashback, [payout]);
  }
}
