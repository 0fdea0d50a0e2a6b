import { sql } from "drizzle-orm";
import type { Scope } from "@/server/core/services";

// One advisory lock serialises everything that moves money, across instances. It is held until the
// transaction ends. Acquire it before any row lock, or two transactions can deadlock.

/** For operations on many clients: imports, scheduled work and payout runs. */
export async function acquireExclusiveMoneyLock({ db }: Scope): Promise<void> {
  await db.execute(sql`select pg_advisory_xact_lock(hashtext('money'))`);
}

/** For one client's action, which may run beside those of other clients. */
export async function acquireSharedMoneyLock({ db }: Scope): Promise<void> {
  await db.execute(sql`select pg_advisory_xact_lock_shared(hashtext('money'))`);
}
