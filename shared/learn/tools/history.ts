import { Decimal } from "decimal.js";
import { wholeCzk } from "@/shared/core/money";
import type { MarketYear } from "./reference";
import { annualizeReturn, combineReturns, toGrowthFactor, toReturnPercent } from "./returns";

/** Both bounds are inclusive. */
export function selectYears(history: MarketYear[], startYear: number, endYear = Infinity): MarketYear[] {
  return history.filter(({ year }) => year >= startYear && year <= endYear);
}

/** The return of a portfolio that starts the year with `equityPercent` in shares and the rest in bonds. */
export function calculateMixReturn(marketYear: MarketYear, equityPercent: number): number {
  return Decimal.mul(marketYear.equityReturnPercent, equityPercent)
    .plus(Decimal.mul(marketYear.bondReturnPercent, 100 - equityPercent))
    .div(100)
    .toNumber();
}

/** The largest peak-to-trough decline between year ends, as a positive percentage. */
function calculateMaxDrawdown(returnPercents: number[]): number {
  let ratioToPeak = new Decimal(1);
  let lowestRatio = ratioToPeak;
  for (const percent of returnPercents) {
    ratioToPeak = Decimal.min(1, ratioToPeak.times(toGrowthFactor(percent)));
    lowestRatio = Decimal.min(lowestRatio, ratioToPeak);
  }
  return Math.abs(toReturnPercent(lowestRatio));
}

interface MixSummary {
  annualReturnPercent: number;
  worstYearPercent: number;
  bestYearPercent: number;
  lossYearCount: number;
  maxDrawdownPercent: number;
}

/** Assumes annual rebalancing. `history` must not be empty. */
export function summarizeMix(history: MarketYear[], equityPercent: number): MixSummary {
  const returns = history.map((marketYear) => calculateMixReturn(marketYear, equityPercent));
  return {
    annualReturnPercent: annualizeReturn(combineReturns(returns), returns.length),
    worstYearPercent: Math.min(...returns),
    bestYearPercent: Math.max(...returns),
    lossYearCount: returns.filter((percent) => percent < 0).length,
    maxDrawdownPercent: calculateMaxDrawdown(returns),
  };
}

/** The total return of every overlapping period of `years` in `history`. */
export function calculateRollingReturns(
  history: MarketYear[],
  equityPercent: number,
  years: number,
): { startYear: number; returnPercent: number }[] {
  const returns = history.map((marketYear) => calculateMixReturn(marketYear, equityPercent));
  return history.slice(0, Math.max(0, history.length - years + 1)).map(({ year }, index) => ({
    startYear: year,
    returnPercent: combineReturns(returns.slice(index, index + years)),
  }));
}

interface BacktestPlan {
  equityPercent: number;
  initialCzk?: number;
  /** Paid at the start of each year. */
  yearlyCzk?: number;
}

interface BacktestPoint {
  paidInCzk: number;
  valueCzk: number;
  /** In the prices of the first year's start. */
  realValueCzk: number;
}

/** Replays `history` with annual rebalancing. `points` holds the start and each year end; `final` is the last one. */
export function runBacktest(
  history: MarketYear[],
  { equityPercent, initialCzk = 0, yearlyCzk = 0 }: BacktestPlan,
): { points: BacktestPoint[]; final: BacktestPoint } {
  const startCzk = initialCzk + yearlyCzk;
  let point = { paidInCzk: startCzk, valueCzk: startCzk, realValueCzk: startCzk };
  const points = [point];
  let value = new Decimal(initialCzk);
  let priceLevel = new Decimal(1);
  for (const [index, marketYear] of history.entries()) {
    value = value.plus(yearlyCzk).times(toGrowthFactor(calculateMixReturn(marketYear, equityPercent)));
    priceLevel = priceLevel.times(toGrowthFactor(marketYear.inflationPercent));
    point = {
      paidInCzk: initialCzk + yearlyCzk * (index + 1),
      valueCzk: wholeCzk(value),
      realValueCzk: wholeCzk(value.div(priceLevel)),
    };
    points.push(point);
  }
  return { points, final: point };
}

/** Sets the equity return of the `count` best or worst years to zero, as if they were spent in cash. */
export function skipExtremeYears(
  history: MarketYear[],
  extreme: "best" | "worst",
  count: number,
): { history: MarketYear[]; skippedYears: number[] } {
  const direction = extreme === "best" ? -1 : 1;
  const skipped = [...history]
    .sort((left, right) => direction * (left.equityReturnPercent - right.equityReturnPercent))
    .slice(0, count);
  return {
    history: history.map((entry) => (skipped.includes(entry) ? { ...entry, equityReturnPercent: 0 } : entry)),
    skippedYears: skipped.map(({ year }) => year).sort((left, right) => left - right),
  };
}
