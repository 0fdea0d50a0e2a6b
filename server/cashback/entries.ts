import { and, eq, isNull } from "drizzle-orm";
import { cashbackEntries, type CashbackRow } from "@/drizzle/schema/cashback";
import type { Scope } from "@/server/core/services";
import { notifyUser } from "@/server/notifications";
import { isReversedByCancelling } from "@/shared/cashback";
import { formats } from "@/shared/core/format";
import { inBoth } from "@/shared/core/language";

type NewCashback = Pick<CashbackRow, "sourceType" | "sourceId" | "title" | "amountCzk"> & {
  userId: string;
};

export async function addCashback({ db, now, today }: Scope, entry: NewCashback): Promise<void> {
  await db.insert(cashbackEntries).values({ ...entry, orderedOn: today, createdAt: now });
}

/** A mortgage's amount is only final at signing. */
export async function confirmCashback(scope: Scope, sourceId: string, finalCzk?: number): Promise<void> {
  const [entry] = await scope.db
    .update(cashbackEntries)
    .set({ status: "confirmed", amountCzk: finalCzk })
    .where(and(eq(cashbackEntries.sourceId, sourceId), eq(cashbackEntries.status, "pending")))
    .returning();
  if (!entry?.userId || entry.amountCzk === 0) return;
  await notifyUser(scope, {
    userId: entry.userId,
    key: `cashback-confirmed:${entry.id}`,
    topic: "cashback",
    title: { cs: "Váš cashback je potvrzený", en: "Your cashback is confirmed" },
    body: inBoth((language) => `${entry.title[language]}: ${formats[language].money(entry.amountCzk)}`),
    path: "/cashback",
  });
}

/** For a product that is rejected, cancelled or closed today. Cashback that is old enough stays. */
export async function reverseCashback({ db, today }: Scope, sourceId: string): Promise<void> {
  const isOfSource = eq(cashbackEntries.sourceId, sourceId);
  const [entry] = await db.select().from(cashbackEntries).where(isOfSource).for("update");
  if (entry && isReversedByCancelling(entry, today)) {
    await db.update(cashbackEntries).set({ status: "reversed" }).where(isOfSource);
  }
}

/** For account deletion: unpaid cashback is given up, and paid entries lose their descriptions. */
export async function anonymiseCashback({ db }: Scope, userId: string): Promise<void> {
  const isOwned = eq(cashbackEntries.userId, userId);
  await db.delete(cashbackEntries).where(and(isOwned, isNull(cashbackEntries.paidOn)));
  await db
    .update(cashbackEntries)
    .set({ title: inBoth(() => "Cashback") })
    .where(isOwned);
}
