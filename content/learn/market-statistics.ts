import { calculateRollingReturns, type MarketYear, runBacktest, selectYears } from "@/shared/learn/tools";
import { MARKET_HISTORY } from "./market-history";

export function getMarketYear(year: number): MarketYear {
  const [marketYear] = selectYears(MARKET_HISTORY, year, year);
  if (!marketYear) throw new Error(`MARKET_HISTORY has no year ${year}`);
  return marketYear;
}

/** Summarises every overlapping period of `years` spent fully in shares. */
export function summarizeEquityPeriods(years: number): {
  periodCount: number;
  lossCount: number;
  worstPercent: number;
} {
  const returns = calculateRollingReturns(MARKET_HISTORY, 100, years).map(
    ({ returnPercent }) => returnPercent,
  );
  return {
    periodCount: returns.length,
    lossCount: returns.filter((percent) => percent < 0).length,
    worstPercent: Math.round(Math.min(...returns)),
  };
}

/** Returns `initialCzk` followed by its value at the end of each year of `history`. */
export function listYearEndValues(
  history: MarketYear[],
  equityPercent: number,
  initialCzk: number,
): number[] {
  return runBacktest(history, { equityPercent, initialCzk }).points.map(({ valueCzk }) => valueCzk);
}
