import { Decimal } from "decimal.js";
import { wholeCzk } from "@/shared/core/money";
import { toGrowthFactor } from "./returns";

interface GrowthPlan {
  initialCzk?: number;
  /** Paid at the end of each month. */
  monthlyCzk?: number;
  /** The effective annual rate; it may be zero or negative. */
  annualReturnPercent: number;
  /** Charged on the whole value. */
  annualFeePercent?: number;
}

interface GrowthPoint {
  year: number;
  paidInCzk: number;
  valueCzk: number;
}

/** Returns the plan's value as a function of months, so that a series computes the 12th root only once. */
function createValueFunction(plan: GrowthPlan): (months: number) => number {
  const { initialCzk = 0, monthlyCzk = 0, annualReturnPercent, annualFeePercent = 0 } = plan;
  const annualFactor = toGrowthFactor(annualReturnPercent).times(toGrowthFactor(-annualFeePercent));
  const monthlyFactor = annualFactor.pow(new Decimal(1).div(12));
  return (months) => {
    const growth = monthlyFactor.pow(months);
    const annuityFactor = monthlyFactor.eq(1) ? months : growth.minus(1).div(monthlyFactor.minus(1));
    return wholeCzk(growth.times(initialCzk).plus(Decimal.mul(annuityFactor, monthlyCzk)));
  };
}

export function calculateFutureValue(plan: GrowthPlan & { months: number }): number {
  return createValueFunction(plan)(plan.months);
}

/** One point per year end, from year 0 to `years`. */
export function projectGrowth(plan: GrowthPlan & { years: number }): GrowthPoint[] {
  const { initialCzk = 0, monthlyCzk = 0, years } = plan;
  const getValue = createValueFunction(plan);
  return Array.from({ length: years + 1 }, (_, year) => ({
    year,
    paidInCzk: initialCzk + 12 * monthlyCzk * year,
    valueCzk: getValue(12 * year),
  }));
}

interface DividendPlan {
  initialCzk: number;
  priceGrowthPercent: number;
  /** Paid at each year end, as a percentage of the value at the start of that year. */
  dividendYieldPercent: number;
  dividendTaxPercent: number;
  years: number;
}

interface DividendOutcome {
  reinvestedCzk: number;
  /** The shares' value when dividends are paid out instead. */
  sharesOnlyCzk: number;
  /** The sum of those payouts after tax. */
  paidOutCzk: number;
}

export function compareDividendUse(plan: DividendPlan): DividendOutcome {
  const { initialCzk, years } = plan;
  const netYield = toGrowthFactor(-plan.dividendTaxPercent).times(plan.dividendYieldPercent).div(100);
  const priceFactor = toGrowthFactor(plan.priceGrowthPercent);
  const priceGrowth = priceFactor.pow(years);
  const annuityFactor = priceFactor.eq(1) ? years : priceGrowth.minus(1).div(priceFactor.minus(1));
  return {
    reinvestedCzk: wholeCzk(priceFactor.plus(netYield).pow(years).times(initialCzk)),
    sharesOnlyCzk: wholeCzk(priceGrowth.times(initialCzk)),
    paidOutCzk: wholeCzk(netYield.times(annuityFactor).times(initialCzk)),
  };
}
