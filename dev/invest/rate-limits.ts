import type { Stack } from "@/dev/stack";

/** The upload limit counts real time, in which simulated years of imports take seconds. */
export async function resetRateLimits({ services }: Stack): Promise<void> {
  await services.database.pool.query("delete from rate_limits");
}
