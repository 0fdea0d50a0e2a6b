import * as z from "zod";
import { sum } from "@/shared/core/money";
import { rateCardBaseSchema } from "@/shared/insurance";
import { roundRate } from "./cost";
import { LTV_BANDS } from "./loan-to-value";

export const MIN_LOAN_CZK = 100_000;
export const MAX_LOAN_CZK = 100_000_000;
export const MAX_TERM_YEARS = 40;

export const FIXATION_YEARS = [1, 2, 3, 5, 7, 10] as const;
export type FixationYears = (typeof FIXATION_YEARS)[number];
export const DEFAULT_FIXATION_YEARS: FixationYears = 5;

export const DISCOUNT_CONDITIONS = [
  "activeAccount",
  "repaymentInsurance",
  "propertyInsurance",
  "energyClass",
  "largeLoan",
  "refinancing",
] as const;

const amountLimit = z.int().min(MIN_LOAN_CZK).max(MAX_LOAN_CZK);
const upfrontFee = z.int().min(0).max(40_000).default(0);
const monthlyFee = z.int().min(0).max(10_000).default(0);

const bandSchema = z.strictObject({
  maxLtvPct: z.literal(LTV_BANDS),
  ratePctByFixation: z
    .partialRecord(z.enum(FIXATION_YEARS.map((years) => `${years}` as const)), z.number().min(0.1).max(20))
    .refine((rates) => Object.keys(rates).length > 0, "needs at least one rate"),
});

const discountSchema = z.strictObject({
  condition: z.enum(DISCOUNT_CONDITIONS),
  /** Percentage points off the rate. */
  points: z.number().min(0.01).max(2),
  minAmountCzk: z.int().min(0).max(MAX_LOAN_CZK).default(0),
  /** The tied product costs `monthlyCzk` plus `instalmentPct` of the instalment each month. */
  monthlyCzk: monthlyFee,
  instalmentPct: z.number().min(0).max(30).default(0),
});
export type CardDiscount = z.infer<typeof discountSchema>;

function hasNoDuplicates(values: unknown[]): boolean {
  return new Set(values).size === values.length;
}

/** The card's lowest list rate less all of its discounts. */
function getLowestRate(card: { bands: z.infer<typeof bandSchema>[]; discounts: CardDiscount[] }): number {
  const listRates = card.bands.flatMap((band) => Object.values(band.ratePctByFixation));
  return roundRate(Math.min(...listRates) - sum(card.discounts.map(({ points }) => points)));
}

export const mortgageCardSchema = rateCardBaseSchema
  .safeExtend({
    category: z.literal("mortgage"),
    minAmountCzk: amountLimit,
    maxAmountCzk: amountLimit,
    maxTermYears: z.int().min(1).max(MAX_TERM_YEARS),
    bands: z
      .array(bandSchema)
      .min(1)
      .refine((bands) => hasNoDuplicates(bands.map((band) => band.maxLtvPct)), "maxLtvPct must be unique")
      // Pricing takes the first band that covers the loan.
      .overwrite((bands) => [...bands].sort((left, right) => left.maxLtvPct - right.maxLtvPct)),
    fees: z.strictObject({ arrangementCzk: upfrontFee, valuationCzk: upfrontFee, monthlyCzk: monthlyFee }),
    discounts: z
      .array(discountSchema)
      .refine(
        (discounts) => hasNoDuplicates(discounts.map((discount) => discount.condition)),
        "condition must be unique",
      )
      .default([]),
  })
  .refine(({ minAmountCzk, maxAmountCzk }) => minAmountCzk <= maxAmountCzk, {
    path: ["maxAmountCzk"],
    error: "must not be less than minAmountCzk",
  })
  .refine((card) => getLowestRate(card) > 0, {
    path: ["discounts"],
    error: "the sum of points must be less than every rate",
  });
export type MortgageCard = z.infer<typeof mortgageCardSchema>;
