import * as z from "zod";
import { type Day, daysBetween } from "@/shared/core/days";
import { sum } from "@/shared/core/money";

export const REVERSAL_DAYS = 60;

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
});
export type CashbackEntry = z.infer<typeof cashbackEntrySchema>;

/** Whether cancelling its policy today takes an entry back. A pending one always goes. */
export function isReversedByCancelling(
  { status, orderedOn }: Pick<CashbackEntry, "status" | "orderedOn">,
  today: Day,
): boolean {
  return status === "pending" || (status !== "reversed" && daysBetween(orderedOn, today) <= REVERSAL_DAYS);
}

export const cashbackTotalsSchema = z.object({
  balanceCzk: z.int(),
  pendingCzk: z.int(),
  /** Paid and then reversed, and not yet made up by later cashback. */
  owedCzk: z.int(),
});

export function cashbackTotals(
  entries: Pick<CashbackEntry, "status" | "amountCzk" | "paidOn">[],
): z.infer<typeof cashbackTotalsSchema> {
  const total = (counts: (entry: (typeof entries)[number]) => boolean): number =>
    sum(entries.filter(counts).map((entry) => entry.amountCzk));
  const net =
    total(({ status }) => status === "confirmed") -
    total(({ status, paidOn }) => status === "reversed" && paidOn !== null);
  return {
    balanceCzk: Math.max(0, net),
    owedCzk: Math.max(0, -net),
    pendingCzk: total(({ status }) => status === "pending"),
  };
}
