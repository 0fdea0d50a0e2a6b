import * as z from "zod";
import { sum } from "@/shared/core/money";

/** The lowest limit among Czech banks. */
export const MAX_ITEMS_PER_FILE = 200;

/** Cancelling a policy within this many days of the order reverses its cashback. */
export const REVERSAL_DAYS = 60;

export const PAYOUT_KINDS = ["cashback", "withdrawal", "refund"] as const;
export type PayoutKind = (typeof PAYOUT_KINDS)[number];

/** A payout in one of these states counts as owed or paid. */
export const ACTIVE_PAYOUT_STATUSES = ["waiting", "ordered", "paid"] as const;
export type FailedPayoutStatus = "cancelled" | "unpaid" | "returned";
export type PayoutStatus = (typeof ACTIVE_PAYOUT_STATUSES)[number] | FailedPayoutStatus;

export const totalSchema = z.object({ count: z.int(), amountHaler: z.int() });
type Total = z.infer<typeof totalSchema>;

export function calculateTotal(items: readonly { amountHaler: number }[]): Total {
  return { count: items.length, amountHaler: sum(items.map((item) => item.amountHaler)) };
}

export const runPreviewSchema = z.object({
  total: totalSchema,
  kinds: z.array(totalSchema.extend({ kind: z.enum(PAYOUT_KINDS) })),
  /** Payouts whose client has no payout account, or a held one. */
  blocked: totalSchema,
  /** The cashback in `total` on policies that can still be cancelled with a reversal. */
  recentHaler: z.int(),
  /** The first page of items, ordered by `recentHaler` and then by `amountHaler`, descending. */
  items: z.array(
    z.object({
      kind: z.enum(PAYOUT_KINDS),
      maskedNumber: z.string(),
      amountHaler: z.int(),
      recentHaler: z.int(),
    }),
  ),
});
export type RunPreview = z.infer<typeof runPreviewSchema>;

export const payoutRunSchema = z.object({
  id: z.uuid(),
  createdOn: z.iso.date(),
  files: z.array(totalSchema.extend({ number: z.int(), isDownloaded: z.boolean() })),
});
export type PayoutRun = z.infer<typeof payoutRunSchema>;
