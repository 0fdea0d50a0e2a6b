import { hash } from "node:crypto";
import { lt } from "drizzle-orm";
import type { RequestHandler } from "express";
import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";
import { rateLimits } from "@/drizzle/schema/core";
import { Refusal } from "@/shared/core/refusal";
import type { Services } from "./services";
import type { DueWork } from "./subject";

export interface Limit {
  name: string;
  attempts: number;
  minutes: number;
}

function createRateLimitError(retryAfterMs: number): Refusal {
  const minutes = Math.max(1, Math.ceil(retryAfterMs / 60_000));
  return new Refusal(429, "too_many_attempts", {
    cs: `Příliš mnoho pokusů. Zkuste to znovu za ${minutes} min.`,
    en: `Too many attempts. Try again in ${minutes} min.`,
  });
}

/**
 * Counts an attempt by `identifier` before it runs, so that concurrent attempts cannot exceed `limit`, and
 * throws a 429 above it. Returns the function that refunds the attempt.
 */
export async function countAttempt(
  services: Services,
  limit: Limit,
  identifier: string,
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
  const key = hash("sha256", services.settings.AUTH_SECRET + identifier, "base64url");
  await limiter.consume(key).catch((error: unknown) => {
    throw error instanceof RateLimiterRes ? createRateLimitError(error.msBeforeNext) : error;
  });
  return () => limiter.reward(key);
}

/** Limits the requests per client address. The counters are in memory, so a request costs no query. */
export function createRequestLimiter(requestsPerMinute: number): RequestHandler {
  const limiter = new RateLimiterMemory({ points: requestsPerMinute, duration: 60 });
  return (request, response, next) =>
    limiter.consume(request.ip ?? "").then(
      () => next(),
      ({ msBeforeNext }: RateLimiterRes) => {
        response.setHeader("retry-after", Math.ceil(msBeforeNext / 1000));
        next(createRateLimitError(msBeforeNext));
      },
    );
}

export const forgetOldAttempts: DueWork = async ({ database }) => {
  await database.db.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
};
