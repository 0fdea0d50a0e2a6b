import { Decimal } from "decimal.js";

/** Halves round up. */
export function wholeCzk(amount: Decimal.Value): number {
  // Adding 0 turns -0 into 0.
  return new Decimal(amount).toDecimalPlaces(0, Decimal.ROUND_HALF_UP).toNumber() + 0;
}

/** 1,375 CZK at 2.8 % is 39; floats would give 38. */
export function percentOf(amountCzk: number, percent: number): number {
  return wholeCzk(new Decimal(amountCzk).times(percent).div(100));
}

export function sum(amounts: readonly number[]): number {
  return amounts.reduce((total, amount) => total + amount, 0);
}

export function clamp(value: number, least: number, most: number): number {
  return Math.min(most, Math.max(least, value));
}

/** The nearest multiple of `stepCzk`, at least one step and at most `maxCzk`. */
export function roundToStep(amountCzk: number, stepCzk: number, maxCzk: number): number {
  return clamp(Math.round(amountCzk / stepCzk) * stepCzk, stepCzk, maxCzk);
}
