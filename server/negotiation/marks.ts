import { eq } from "drizzle-orm";
import { planContent } from "@/content/negotiation";
import { negotiationMarks } from "@/drizzle/schema/negotiation";
import { lockUser } from "@/server/accounts";
import type { Scope } from "@/server/core/services";
import { applyMarkChanges, filterKnownMarks, type Mark, type MarkChange } from "@/shared/negotiation/marks";

export async function listMarks({ db }: Scope, userId: string): Promise<Mark[]> {
  const [row] = await db.select().from(negotiationMarks).where(eq(negotiationMarks.userId, userId));
  return row?.marks ?? [];
}

export async function changeMarks(scope: Scope, userId: string, changes: MarkChange[]): Promise<Mark[]> {
  // The lock prevents a lost update when two devices send changes at once.
  await lockUser(scope, userId);
  const marks = filterKnownMarks(applyMarkChanges(await listMarks(scope, userId), changes), planContent);
  await scope.db
    .insert(negotiationMarks)
    .values({ userId, marks })
    .onConflictDoUpdate({ target: negotiationMarks.userId, set: { marks } });
  return marks;
}
