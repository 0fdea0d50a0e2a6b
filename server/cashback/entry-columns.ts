import { sql } from "drizzle-orm";
import { cashbackEntries } from "@/drizzle/schema/cashback";

const { id, sourceType, amountCzk, status, orderedOn, paidOn } = cashbackEntries;

const payoutStatus = sql`(select status from payouts where symbol = payout_symbol)`;

/** What the cashback rules need to know about an entry. */
export const ENTRY_COLUMNS = {
  id,
  sourceType,
  amountCzk,
  status,
  orderedOn,
  paidOn,
  isSending: sql<boolean>`(
    select coalesce(bool_or(not is_deduction and ${payoutStatus} = 'ordered'), false)
    from cashback_payout_items where entry_id = cashback_entries.id)`,
  isDeducted: sql<boolean>`(
    select coalesce(bool_or(is_deduction and ${payoutStatus} in ('ordered', 'paid')), false)
    from cashback_payout_items where entry_id = cashback_entries.id)`,
};
