import { and, isNotNull, type SQL, sql } from "drizzle-orm";
import { cashbackEntries } from "@/drizzle/schema/cashback";
import { isAnyOf } from "@/server/core/bulk";
import type { CashbackSource } from "@/server/payouts";
import { planCashbackPayout } from "@/shared/cashback/entries";
import { groupBy } from "@/shared/core/group-by";
import { ENTRY_COLUMNS } from "./entry-columns";

/** Pending entries, paid ones and those reversed before any payout have nothing outstanding. */
const MAY_BE_OUTSTANDING = sql`(status = 'confirmed' or (status = 'reversed' and payout_symbol is not null))`;

function selectPayoutSymbol(runId: string): SQL {
  return sql`(
    select max(symbol) filter (where run_id = ${runId} and kind = 'cashback')
    from payouts where user_id = cashback_entries.user_id)`;
}

export const cashbackSource: CashbackSource = {
  async listClaims({ db, today }, options) {
    const entries = await db
      .select({ ...ENTRY_COLUMNS, userId: sql<string>`${cashbackEntries.userId}` })
      .from(cashbackEntries)
      .where(and(isNotNull(cashbackEntries.userId), MAY_BE_OUTSTANDING));
    return [...groupBy(entries, (entry) => entry.userId)].flatMap(([userId, userEntries]) => {
      const plan = planCashbackPayout(userEntries, today, options);
      return plan ? { ...plan, userId } : [];
    });
  },

  async linkClaims({ db }, runId, claims) {
    const paidEntryIds = claims.flatMap((claim) => claim.paidEntryIds);
    const deductedEntryIds = claims.flatMap((claim) => claim.deductedEntryIds);
    await db
      .update(cashbackEntries)
      .set({ payoutSymbol: selectPayoutSymbol(runId) })
      .where(isAnyOf(cashbackEntries.id, paidEntryIds));
    await db
      .update(cashbackEntries)
      .set({ deductionSymbol: selectPayoutSymbol(runId) })
      .where(isAnyOf(cashbackEntries.id, deductedEntryIds));
  },

  async setEntriesPaid({ db, today }, payoutSymbols, isPaid) {
    await db
      .update(cashbackEntries)
      .set({
        paidOn: isPaid ? today : null,
        status: sql`case when status = 'reversed' then status else ${isPaid ? "paid" : "confirmed"} end`,
      })
      .where(isAnyOf(cashbackEntries.payoutSymbol, payoutSymbols));
  },
};
