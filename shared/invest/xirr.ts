import type { Day } from "@/shared/core/days";

const YEAR_MS = 365 * 86_400_000;
const MIN_RATE = -0.9999;
const MAX_RATE = 100;
const TOLERANCE = 1e-10;

export type CashFlow = [date: Day, amount: number];

/**
 * The yearly rate, as a fraction, at which `cashFlows` have a present value of zero.
 * Null if no rate between `MIN_RATE` and `MAX_RATE` does. Bisection converges where Newton's method fails.
 */
export function calculateXirr(cashFlows: CashFlow[]): number | null {
  const startTime = Date.parse(cashFlows[0]?.[0] ?? "");
  const flows = cashFlows.map(([date, amount]) => ({
    years: (Date.parse(date) - startTime) / YEAR_MS,
    amount,
  }));

  function getPresentValueSign(rate: number): number {
    const continuousRate = Math.log1p(rate);
    return Math.sign(
      flows.reduce((total, { years, amount }) => total + amount * Math.exp(-continuousRate * years), 0),
    );
  }

  let [low, high] = [MIN_RATE, MAX_RATE];
  const highSign = getPresentValueSign(high);
  if (getPresentValueSign(low) === highSign) return null;
  while (high - low > TOLERANCE) {
    const middle = (low + high) / 2;
    if (getPresentValueSign(middle) === highSign) high = middle;
    else low = middle;
  }
  return (low + high) / 2;
}
