import { hash } from "node:crypto";
import { lt } from "drizzle-orm";
import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";
import { rateLimits } from "@/drizzle/schema/core";
import { Refusal } from "@/shared/core/refusal";
import type { Services } from "./services";
import type { DueWork } from "./subject";

export interface Limit {
  name: string;
  attempts: number;
  minutes: number;
}

export function tooManyAttempts(waitMs: number): Refusal {
  const minutes = Math.max(1, Math.ceil(waitMs / 60_000));
  return new Refusal(429, "too_many_attempts", {
    cs: `Příliš mnoho pokusů. Zkuste to znovu za ${minutes} min.`,
    en: `Too many attempts. Try again in ${minutes} min.`,
  });
}

/**
 * Counts an attempt before it is made, so that parallel guesses cannot slip through, and refuses one
 * over the limit. Returns the function that takes the attempt back.
 */
export async function countAttempt(
  services: Services,
  limit: Limit,
  who: string,
): Promise<() => Promise<unknown>> {
  const limiter = new RateLimiterPostgres({
    storeClient: services.database.sidePool,
    storeType: "pool",
    tableName: "rate_limits",
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.attempts,
    duration: limit.minutes * 60,
  });
  const key = hash("sha256", services.settings.AUTH_SECRET + who, "base64url");
  await limiter.consume(key).catch((outcome: unknown) => {
    throw outcome instanceof RateLimiterRes ? tooManyAttempts(outcome.msBeforeNext) : outcome;
  });
  return () => limiter.reward(key);
}

export const forgetOldAttempts: DueWork = async ({ database }) => {
  await database.db.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
};
