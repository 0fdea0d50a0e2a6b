import { and, eq, sql } from "drizzle-orm";
import { bankMovements, investmentAccounts } from "@/drizzle/schema/invest";
import type { Scope } from "@/server/core/services";
import { addWork } from "@/server/queue";
import { buildPaymentWork, resolvePayment } from "./unmatched-payments";

const hasActiveRefund = sql`exists (
  select from payouts where source_id = ${bankMovements.id} and status in ('waiting', 'ordered', 'paid'))`;

/** A payment whose refund came back is unmatched again, and its work item is reopened. */
async function reopenPayments(scope: Scope): Promise<void> {
  const { id, amountHaler, kind, isReversed, accountId } = bankMovements;
  const payments = await scope.db
    .select({ id, amountHaler, clientId: investmentAccounts.userId })
    .from(bankMovements)
    .leftJoin(investmentAccounts, eq(investmentAccounts.id, accountId))
    .where(and(eq(kind, "refunded"), eq(isReversed, false), sql`not ${hasActiveRefund}`));
  for (const payment of payments) {
    await scope.db.update(bankMovements).set({ kind: "unmatched" }).where(eq(id, payment.id));
    await addWork(scope, buildPaymentWork(scope, payment));
  }
}

/** The bank can execute a returned refund after all, and then nothing is left to resolve. */
async function resolveRefundedPayments(scope: Scope): Promise<void> {
  const payments = await scope.db
    .select({ id: bankMovements.id })
    .from(bankMovements)
    .where(and(eq(bankMovements.kind, "unmatched"), hasActiveRefund));
  for (const { id } of payments) await resolvePayment(scope, id, { kind: "refunded" });
}

/** Call it once an import has settled its payouts and reversals. */
export async function syncReturnedRefunds(scope: Scope): Promise<void> {
  await reopenPayments(scope);
  await resolveRefundedPayments(scope);
}
