import { Decimal } from "decimal.js";
import { sum } from "@/shared/core/money";
import { HALER_PER_CZK } from "@/shared/payouts";
import { ASSET_CLASSES, type AssetClass, type ByAssetClass, mapAssetClasses } from "./models";

const UNIT_DECIMALS = 8;
/** Up to this price, rounding units to `UNIT_DECIMALS` changes their value by at most 0.1 haléř. */
export const MAX_PRICE_CZK = 100_000;
export const MAX_DRIFT_POINTS = 5;

/** The default precision of 20 digits would round a product of units and a price. */
const ExactDecimal = Decimal.clone({ precision: 50 });

/** Decimal strings. */
export type Units = ByAssetClass<string>;
/** CZK per unit, as decimal strings. */
export type Prices = ByAssetClass<string>;

/** A buy has positive `units` and negative `cashHaler`; a sale has the opposite signs. */
export interface Trade {
  assetClass: AssetClass;
  units: string;
  price: string;
  cashHaler: number;
}

export interface PricedHoldings {
  units: Units;
  prices: Prices;
}

export const NO_UNITS: Units = mapAssetClasses(() => "0");

/** Halves round up, as PostgreSQL's `round` does for `numeric`. */
export function calculateValueHaler(units: string, price: string): number {
  return new ExactDecimal(units).times(price).times(HALER_PER_CZK).round().toNumber();
}

export function calculateValues({ units, prices }: PricedHoldings): ByAssetClass<number> {
  return mapAssetClasses((assetClass) => calculateValueHaler(units[assetClass], prices[assetClass]));
}

export function calculateTotalValueHaler(holdings: PricedHoldings): number {
  return sum(Object.values(calculateValues(holdings)));
}

export function subtractUnits(left: Units, right: Units): Units {
  return mapAssetClasses((assetClass) => ExactDecimal.sub(left[assetClass], right[assetClass]).toFixed());
}

export function capUnits(units: Units, maxUnits: Units): Units {
  return mapAssetClasses((assetClass) => ExactDecimal.min(units[assetClass], maxUnits[assetClass]).toFixed());
}

export function applyTrades(units: Units, trades: Pick<Trade, "assetClass" | "units">[]): Units {
  const result = { ...units };
  for (const trade of trades) {
    result[trade.assetClass] = ExactDecimal.add(result[trade.assetClass], trade.units).toFixed();
  }
  return result;
}

/** Splits `totalHaler` in proportion to `weights`. Rounding the running total makes the parts add up exactly. */
export function allocateAmount(totalHaler: number, weights: ByAssetClass<number>): ByAssetClass<number> {
  const totalWeight = BigInt(sum(Object.values(weights)) || 1);
  let runningWeight = 0n;
  let allocatedHaler = 0;
  return mapAssetClasses((assetClass) => {
    runningWeight += BigInt(weights[assetClass]);
    const partHaler = Number((BigInt(totalHaler) * runningWeight) / totalWeight) - allocatedHaler;
    allocatedHaler += partHaler;
    return partHaler;
  });
}

/** A positive amount in `amountsHaler` buys and a negative one sells. */
export function createTrades(holdings: PricedHoldings, amountsHaler: Partial<ByAssetClass<number>>): Trade[] {
  return ASSET_CLASSES.flatMap((assetClass) => {
    const amountHaler = amountsHaler[assetClass];
    if (!amountHaler) return [];
    const price = holdings.prices[assetClass];
    const heldUnits = holdings.units[assetClass];
    // The rounded value of a whole holding does not divide back into exactly its units.
    const units =
      -amountHaler === calculateValueHaler(heldUnits, price)
        ? new ExactDecimal(heldUnits).negated()
        : new ExactDecimal(amountHaler).div(HALER_PER_CZK).div(price);
    return {
      assetClass,
      units: units.toFixed(UNIT_DECIMALS, Decimal.ROUND_DOWN),
      price,
      cashHaler: -amountHaler,
    };
  });
}

/** How far each holding is below its target once `addedHaler` is invested. Negative if it is above. */
function calculateDeficits(
  holdings: PricedHoldings,
  targetWeights: ByAssetClass<number>,
  addedHaler: number,
): ByAssetClass<number> {
  const values = calculateValues(holdings);
  const targets = allocateAmount(sum(Object.values(values)) + addedHaler, targetWeights);
  return mapAssetClasses((assetClass) => targets[assetClass] - values[assetClass]);
}

/** Spends `amountHaler` on the holdings that are below their targets, and sells nothing. */
export function planPurchase(
  holdings: PricedHoldings,
  targetWeights: ByAssetClass<number>,
  amountHaler: number,
): Trade[] {
  const deficits = calculateDeficits(holdings, targetWeights, amountHaler);
  const weights = mapAssetClasses((assetClass) => Math.max(0, deficits[assetClass]));
  return createTrades(holdings, allocateAmount(amountHaler, weights));
}

/** Raises `amountHaler`, which must not exceed the total value, from every holding in proportion. */
export function planSale(holdings: PricedHoldings, amountHaler: number): Trade[] {
  return createTrades(holdings, allocateAmount(-amountHaler, calculateValues(holdings)));
}

/** Sells every unit, also of a holding whose value rounds to zero. */
export function planLiquidation({ units, prices }: PricedHoldings): Trade[] {
  const soldUnits = subtractUnits(NO_UNITS, units);
  return ASSET_CLASSES.filter((assetClass) => Number(units[assetClass]) > 0).map((assetClass) => ({
    assetClass,
    units: soldUnits[assetClass],
    price: prices[assetClass],
    cashHaler: calculateValueHaler(units[assetClass], prices[assetClass]),
  }));
}

/** Sales come first, so the running cash balance is never negative. */
export function planRebalance(holdings: PricedHoldings, targetWeights: ByAssetClass<number>): Trade[] {
  const trades = createTrades(holdings, calculateDeficits(holdings, targetWeights, 0));
  return trades.sort((left, right) => right.cashHaler - left.cashHaler);
}

/** Compares integers, so a drift of exactly `MAX_DRIFT_POINTS` is never rounded over the limit. */
export function hasExcessiveDrift(holdings: PricedHoldings, targetWeights: ByAssetClass<number>): boolean {
  const values = calculateValues(holdings);
  const totalHaler = sum(Object.values(values));
  return ASSET_CLASSES.some(
    (assetClass) =>
      Math.abs(100 * values[assetClass] - targetWeights[assetClass] * totalHaler) >
      MAX_DRIFT_POINTS * totalHaler,
  );
}
