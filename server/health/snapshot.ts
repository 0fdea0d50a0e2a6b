import { healthSnapshots } from "@/drizzle/schema/health";
import { lockUser } from "@/server/accounts";
import type { Scope } from "@/server/core/services";
import { assessHealth } from "@/shared/health";
import { findFinances } from "./finances";

/** Called after any change to the profile, assets or policies. A later change on the same day overwrites it. */
export async function saveSnapshot(scope: Scope, userId: string): Promise<void> {
  await lockUser(scope, userId);
  const finances = await findFinances(scope, userId);
  if (!finances) return;
  const { score, areas, risks } = assessHealth(finances);
  await scope.db
    .insert(healthSnapshots)
    .values({ userId, date: scope.today, score, areas, risks })
    .onConflictDoUpdate({
      target: [healthSnapshots.userId, healthSnapshots.date],
      set: { score, areas, risks },
    });
}
