import { Decimal } from "decimal.js";
import * as z from "zod";
import { percentOf, wholeCzk } from "@/shared/core/money";
import type { Deductibles, Limits } from "./cover";
import type { ClaimScenario } from "./definition";

export const payoutSchema = z.object({
  lossCzk: z.int().nullable(),
  paidCzk: z.int(),
  /** The main reason why `paidCzk` is less than `lossCzk`. */
  reduction: z.enum(["notCovered", "underinsured", "limit", "deductible"]).nullable(),
});
type Payout = z.infer<typeof payoutSchema>;

/** Applies underinsurance (Civil Code § 2854), then the deductible, then the limit. */
export function calculatePayout(
  { key, lossCzk, valueCzk = 0 }: Omit<ClaimScenario, "title">,
  { limits, deductibles }: { limits: Limits; deductibles: Deductibles },
): Payout {
  const limit = limits[key] ?? 0;
  if (limit === 0) return { lossCzk, paidCzk: 0, reduction: "notCovered" };
  if (lossCzk === null) return { lossCzk, paidCzk: limit, reduction: null };

  const isUnderinsured = limit < valueCzk;
  const coveredCzk = isUnderinsured ? wholeCzk(new Decimal(lossCzk).times(limit).div(valueCzk)) : lossCzk;
  const { percent = 0, minCzk = 0 } = deductibles[key] ?? {};
  const paidCzk = Math.max(0, coveredCzk - Math.max(minCzk, percentOf(coveredCzk, percent)));
  if (paidCzk > limit) return { lossCzk, paidCzk: limit, reduction: "limit" };
  if (isUnderinsured) return { lossCzk, paidCzk, reduction: "underinsured" };
  return { lossCzk, paidCzk, reduction: paidCzk < lossCzk ? "deductible" : null };
}
