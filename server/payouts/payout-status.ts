import { and, isNull } from "drizzle-orm";
import { type PayoutRow, payouts } from "@/drizzle/schema/payouts";
import { insertRows, isAnyOf } from "@/server/core/bulk";
import type { Scope } from "@/server/core/services";
import { type Notice, notifyAll } from "@/server/notifications";
import { formats } from "@/shared/core/format";
import type { FailedPayoutStatus, PayoutStatus } from "@/shared/payouts/payout-run";
import type { CashbackSource } from "./cashback-source";

type NewPayout = Pick<typeof payouts.$inferInsert, "kind" | "sourceId" | "userId" | "amountHaler" | "iban">;

/** The payouts wait for the next run. */
export function addPayouts({ db }: Scope, newPayouts: NewPayout[]): Promise<void> {
  return insertRows(db, payouts, newPayouts);
}

/** Cancels the payouts of `sourceIds` for good, except those whose file has been downloaded. */
export async function cancelUnsentPayouts({ db }: Scope, sourceIds: string[]): Promise<void> {
  if (sourceIds.length === 0) return;
  await db
    .update(payouts)
    .set({ status: "cancelled" })
    .where(and(isAnyOf(payouts.sourceId, sourceIds), isNull(payouts.dueOn)));
}

export async function setPayoutStatus(
  scope: Scope,
  cashback: CashbackSource,
  rows: PayoutRow[],
  status: PayoutStatus,
): Promise<void> {
  if (rows.length === 0) return;
  const symbols = rows.map((row) => row.symbol);
  await scope.db.update(payouts).set({ status }).where(isAnyOf(payouts.symbol, symbols));
  await cashback.setEntriesPaid(scope, symbols, status === "paid");
}

function createPaidNotice({ symbol, kind, amountHaler }: PayoutRow, userId: string): Notice {
  const isCashback = kind === "cashback";
  return {
    userId,
    key: `payout-paid:${symbol}`,
    topic: "payout",
    title: isCashback
      ? { cs: "Odeslali jsme vám cashback", en: "We have sent your cashback" }
      : { cs: "Odeslali jsme váš výběr", en: "We have sent your withdrawal" },
    body: {
      cs: `Částka ${formats.cs.haler(amountHaler)} dorazí na váš účet do dvou pracovních dnů.`,
      en: `${formats.en.haler(amountHaler)} will reach your account within two working days.`,
    },
    path: isCashback ? "/cashback" : "/invest",
  };
}

function createFailureNotice({ symbol, amountHaler }: PayoutRow, userId: string): Notice {
  return {
    userId,
    key: `payout-failed:${symbol}`,
    topic: "payout",
    title: { cs: "Platba na váš účet neprošla", en: "A payment to your account did not go through" },
    body: {
      cs: `Částku ${formats.cs.haler(amountHaler)} pošleme znovu. Zkontrolujte prosím číslo účtu.`,
      en: `We will send ${formats.en.haler(amountHaler)} again. Please check your account number.`,
    },
    path: "/profile/payout-account",
  };
}

async function notifyPayees(
  scope: Scope,
  rows: PayoutRow[],
  createNotice: (row: PayoutRow, userId: string) => Notice,
): Promise<void> {
  await notifyAll(
    scope,
    rows.flatMap((row) => (row.userId ? createNotice(row, row.userId) : [])),
  );
}

export async function markPayoutsPaid(
  scope: Scope,
  cashback: CashbackSource,
  rows: PayoutRow[],
): Promise<void> {
  await setPayoutStatus(scope, cashback, rows, "paid");
  await notifyPayees(scope, rows, createPaidNotice);
}

/**
 * Cashback waits as entries, so it needs no new row. A returned refund has no client who could correct its
 * account, so it goes back to the advisers' queue instead.
 */
function needsRetry({ kind }: PayoutRow, status: FailedPayoutStatus): boolean {
  return kind === "withdrawal" || (kind === "refund" && status !== "returned");
}

/** Ends these attempts and returns their amounts to waiting. */
export async function releasePayouts(
  scope: Scope,
  cashback: CashbackSource,
  rows: PayoutRow[],
  status: FailedPayoutStatus,
): Promise<void> {
  await setPayoutStatus(scope, cashback, rows, status);
  const retries = rows
    .filter((row) => needsRetry(row, status))
    .map(({ kind, sourceId, userId, amountHaler, iban }) => ({
      kind,
      sourceId,
      userId,
      amountHaler,
      iban: kind === "refund" ? iban : null,
    }));
  await addPayouts(scope, retries);
  if (status !== "cancelled") await notifyPayees(scope, rows, createFailureNotice);
}
