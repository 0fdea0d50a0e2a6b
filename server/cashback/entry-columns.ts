import { sql } from "drizzle-orm";
import { cashbackEntries } from "@/drizzle/schema/cashback";

const { id, sourceType, amountCzk, status, orderedOn, paidOn } = cashbackEntries;

/** What the cashback rules need to know about an entry. */
export const ENTRY_COLUMNS = {
  id,
  sourceType,
  amountCzk,
  status,
  orderedOn,
  paidOn,
  isSending: sql<boolean>`coalesce(
    (select status = 'ordered' from payouts where symbol = cashback_entries.payout_symbol), false)`,
  isDeducted: sql<boolean>`coalesce(
    (select status in ('ordered', 'paid') from payouts where symbol = cashback_entries.deduction_symbol), false)`,
};
