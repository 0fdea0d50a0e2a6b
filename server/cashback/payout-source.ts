import { and, eq, inArray, isNotNull, sql } from "drizzle-orm";
import { cashbackEntries, cashbackPayoutItems } from "@/drizzle/schema/cashback";
import { payouts } from "@/drizzle/schema/payouts";
import { insertRows, isAnyOf } from "@/server/core/bulk";
import type { CashbackSource } from "@/server/payouts";
import { planCashbackPayout } from "@/shared/cashback/entries";
import { groupBy } from "@/shared/core/group-by";
import { found } from "@/shared/core/refusal";
import { ENTRY_COLUMNS } from "./entry-columns";

export const cashbackSource: CashbackSource = {
  async listClaims({ db, today }, options) {
    const entries = await db
      .select({ ...ENTRY_COLUMNS, userId: sql<string>`${cashbackEntries.userId}` })
      .from(cashbackEntries)
      .where(
        and(isNotNull(cashbackEntries.userId), inArray(cashbackEntries.status, ["confirmed", "reversed"])),
      );
    return [...groupBy(entries, (entry) => entry.userId)].flatMap(([userId, userEntries]) => {
      const plan = planCashbackPayout(userEntries, today, options);
      return plan ? { ...plan, userId } : [];
    });
  },

  async linkClaims({ db }, runId, claims) {
    const rows = await db
      .select({ userId: payouts.userId, symbol: payouts.symbol })
      .from(payouts)
      .where(and(eq(payouts.runId, runId), eq(payouts.kind, "cashback")));
    const symbolsByUser = new Map(rows.map(({ userId, symbol }) => [userId, symbol]));
    const items = claims.flatMap(({ userId, paidEntryIds, deductedEntryIds }) =>
      [...paidEntryIds, ...deductedEntryIds].map((entryId) => ({
        entryId,
        payoutSymbol: found(symbolsByUser.get(userId)),
        isDeduction: deductedEntryIds.includes(entryId),
      })),
    );
    await insertRows(db, cashbackPayoutItems, items);
  },

  selectRelatedSymbols(payoutSymbol) {
    return sql`(
      select payout_symbol from cashback_payout_items
      where entry_id in (select entry_id from cashback_payout_items where payout_symbol = ${payoutSymbol}))`;
  },

  async setEntriesPaid({ db, today }, payoutSymbols, isPaid) {
    const { entryId, payoutSymbol, isDeduction } = cashbackPayoutItems;
    const items = await db
      .select({ entryId })
      .from(cashbackPayoutItems)
      .where(and(isAnyOf(payoutSymbol, payoutSymbols), eq(isDeduction, false)));
    const entryIds = items.map((item) => item.entryId);
    await db
      .update(cashbackEntries)
      .set({
        paidOn: isPaid ? today : null,
        status: sql`case when status = 'reversed' then status else ${isPaid ? "paid" : "confirmed"} end`,
      })
      .where(isAnyOf(cashbackEntries.id, entryIds));
  },
};
