import * as z from "zod";
import { type Day, daysBetween } from "@/shared/core/days";
import { sum } from "@/shared/core/money";
import { REVERSAL_DAYS, type RunOptions } from "@/shared/payouts";

export const MIN_PAYOUT_CZK = 200;

export const cashbackEntrySchema = z.object({
  id: z.uuid(),
  sourceType: z.enum(["policy", "mortgage"]),
  sourceId: z.uuid(),
  title: z.string(),
  amountCzk: z.int(),
  status: z.enum(["pending", "confirmed", "paid", "reversed"]),
  orderedOn: z.iso.date(),
  /** Stays set when a paid entry is reversed. */
  paidOn: z.iso.date().nullable(),
  /** The entry is in a payout run that is not confirmed yet. */
  isSending: z.boolean(),
  /** The entry was paid and reversed, and a later payout was reduced by it. */
  isDeducted: z.boolean(),
});
export type CashbackEntry = z.infer<typeof cashbackEntrySchema>;

type EntryState = Omit<CashbackEntry, "title" | "sourceId">;

/** Whether cancelling its policy today takes an entry back. A pending one always goes. */
export function isReversedByCancelling(
  { status, orderedOn }: Pick<CashbackEntry, "status" | "orderedOn">,
  today: Day,
): boolean {
  return status === "pending" || (status !== "reversed" && daysBetween(orderedOn, today) <= REVERSAL_DAYS);
}

/** What the client has earned by an entry, less what they got for it. Negative if they owe it back. */
function getOutstandingCzk({ status, amountCzk, paidOn, isSending, isDeducted }: EntryState): number {
  const earnedCzk = status === "confirmed" || status === "paid" ? amountCzk : 0;
  const sentCzk = isSending || paidOn ? amountCzk : 0;
  return earnedCzk - sentCzk + (isDeducted ? amountCzk : 0);
}

function sumAmounts(entries: EntryState[]): number {
  return sum(entries.map((entry) => entry.amountCzk));
}

export const cashbackTotalsSchema = z.object({
  balanceCzk: z.int(),
  pendingCzk: z.int(),
  paidCzk: z.int(),
  /** Paid and then reversed, and not yet made up by later cashback. */
  owedCzk: z.int(),
});

export function calculateCashbackTotals(entries: EntryState[]): z.infer<typeof cashbackTotalsSchema> {
  const outstandingCzk = sum(entries.map(getOutstandingCzk));
  return {
    balanceCzk: Math.max(0, outstandingCzk),
    owedCzk: Math.max(0, -outstandingCzk),
    pendingCzk: sumAmounts(entries.filter((entry) => entry.status === "pending")),
    paidCzk: sumAmounts(entries.filter((entry) => entry.paidOn && !entry.isDeducted)),
  };
}

interface CashbackPayoutPlan {
  amountCzk: number;
  /** The part of `amountCzk` that cancelling a policy today would reverse. */
  recentCzk: number;
  paidEntryIds: string[];
  deductedEntryIds: string[];
}

/** The payout for one user's `entries`, or null if it would be under `MIN_PAYOUT_CZK`. */
export function planCashbackPayout(
  entries: EntryState[],
  today: Day,
  { recentCashback }: RunOptions,
): CashbackPayoutPlan | null {
  const isRecent = (entry: EntryState): boolean =>
    entry.sourceType === "policy" && isReversedByCancelling(entry, today);
  const paidEntries = entries.filter(
    (entry) => getOutstandingCzk(entry) > 0 && (recentCashback === "include" || !isRecent(entry)),
  );
  const deductedEntries = entries.filter((entry) => getOutstandingCzk(entry) < 0);
  const amountCzk = sumAmounts(paidEntries) - sumAmounts(deductedEntries);
  if (amountCzk < MIN_PAYOUT_CZK) return null;
  return {
    amountCzk,
    recentCzk: Math.min(amountCzk, sumAmounts(paidEntries.filter(isRecent))),
    paidEntryIds: paidEntries.map((entry) => entry.id),
    deductedEntryIds: deductedEntries.map((entry) => entry.id),
  };
}
