import { eq, or } from "drizzle-orm";
import { payouts } from "@/drizzle/schema/payouts";
import { isAnyOf } from "@/server/core/bulk";
import type { Scope } from "@/server/core/services";

/** Clears the account numbers of the user's payouts, and of the refunds of `refundSourceIds`. */
export async function anonymisePayouts(
  { db }: Scope,
  userId: string,
  refundSourceIds: string[],
): Promise<void> {
  await db
    .update(payouts)
    .set({ iban: null })
    .where(or(eq(payouts.userId, userId), isAnyOf(payouts.sourceId, refundSourceIds)));
}
