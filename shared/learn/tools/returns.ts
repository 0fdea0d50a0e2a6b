import { Decimal } from "decimal.js";
import { wholeCzk } from "@/shared/core/money";

/** Converts 6 (%) to 1.06. */
export function toGrowthFactor(percent: Decimal.Value): Decimal {
  return new Decimal(percent).div(100).plus(1);
}

/** Converts 1.06 to 6 (%). */
export function toReturnPercent(growthFactor: Decimal): number {
  return growthFactor.minus(1).times(100).toNumber();
}

function multiplyReturns(returnPercents: readonly number[]): Decimal {
  return returnPercents.reduce((factor, percent) => factor.times(toGrowthFactor(percent)), new Decimal(1));
}

/** The total of consecutive returns: [-50, 50] gives -25. */
export function combineReturns(returnPercents: readonly number[]): number {
  return toReturnPercent(multiplyReturns(returnPercents));
}

export function applyReturns(amountCzk: number, returnPercents: readonly number[]): number {
  return wholeCzk(multiplyReturns(returnPercents).times(amountCzk));
}

/** The constant annual return that compounds to `totalReturnPercent` over `years`. */
export function annualizeReturn(totalReturnPercent: number, years: number): number {
  return 100 * ((1 + totalReturnPercent / 100) ** (1 / years) - 1);
}

export function calculateRealReturn(returnPercent: number, inflationPercent: number): number {
  return toReturnPercent(toGrowthFactor(returnPercent).div(toGrowthFactor(inflationPercent)));
}

/** The purchasing power of `amountCzk` after `years`, in today's prices. */
export function calculateRealValue(amountCzk: number, inflationPercent: number, years: number): number {
  return wholeCzk(new Decimal(amountCzk).div(toGrowthFactor(inflationPercent).pow(years)));
}
