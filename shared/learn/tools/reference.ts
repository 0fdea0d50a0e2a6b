import * as z from "zod";
import { wordingSchema } from "@/shared/core/fields";

export const TOOL_IDS = [
  "inflation",
  "reserve",
  "repay-or-invest",
  "horizon",
  "compounding",
  "bond-price",
  "fees",
  "risk-return",
  "diversification",
  "crash",
  "currency",
  "risk-tolerance",
  "time-machine",
  "lump-sum",
  "rebalancing",
  "dividends",
  "real-return",
  "sale-tax",
  "dip-or-pension",
  "pension-top-up",
  "protection",
  "rental-yield",
  "missed-years",
  "speculation",
] as const;
export type ToolId = (typeof TOOL_IDS)[number];

const marketYearSchema = z.object({
  year: z.int(),
  inflationPercent: z.number(),
  /** Total return in CZK, before fees and tax. */
  equityReturnPercent: z.number(),
  bondReturnPercent: z.number(),
});
export type MarketYear = z.infer<typeof marketYearSchema>;

const legalLimitsSchema = z.object({
  incomeTaxPercent: z.number(),
  dividendTaxPercent: z.number(),
  timeTestYears: z.int(),
  valueTestCzk: z.int(),
  retirementDeductionCzk: z.int(),
  retirementLockMonths: z.int(),
  retirementLockAge: z.int(),
  topUpPercent: z.number(),
  topUpMinDepositCzk: z.int(),
  topUpMaxDepositCzk: z.int(),
  pensionFeePercent: z.number(),
  pensionPerformanceFeePercent: z.number(),
  depositInsuranceEur: z.int(),
  investorGuaranteePercent: z.number(),
  investorGuaranteeEur: z.int(),
});
export type LegalLimits = z.infer<typeof legalLimitsSchema>;

/** The data that the tools compute with. The API serves it with the course, so it is cached for offline use. */
export const toolReferenceSchema = z.object({
  /** Consecutive calendar years in ascending order. */
  history: z.array(marketYearSchema),
  historyCredit: wordingSchema,
  limits: legalLimitsSchema,
});
export type ToolReference = z.infer<typeof toolReferenceSchema>;
