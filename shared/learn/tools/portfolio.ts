import { Decimal } from "decimal.js";
import { percentOf, wholeCzk } from "@/shared/core/money";
import { toGrowthFactor } from "./returns";

interface Bond {
  faceValueCzk: number;
  couponPercent: number;
  marketRatePercent: number;
  /** Whole years to maturity, with one coupon at the end of each. */
  years: number;
}

export function calculateBondPrice({ faceValueCzk, couponPercent, marketRatePercent, years }: Bond): number {
  const coupon = Decimal.mul(faceValueCzk, couponPercent).div(100);
  const discountFactor = toGrowthFactor(marketRatePercent).pow(-years);
  const annuityFactor =
    marketRatePercent === 0 ? years : Decimal.sub(1, discountFactor).times(100).div(marketRatePercent);
  return wholeCzk(coupon.times(annuityFactor).plus(discountFactor.times(faceValueCzk)));
}

/** One of `companyCount` equal holdings becomes worthless, and the others fall with the market. */
export function calculateConcentrationLoss(
  amountCzk: number,
  companyCount: number,
  marketFallPercent: number,
): { companyLossCzk: number; marketLossCzk: number } {
  const companyLossCzk = wholeCzk(Decimal.div(amountCzk, companyCount));
  return { companyLossCzk, marketLossCzk: percentOf(amountCzk - companyLossCzk, marketFallPercent) };
}

/** The amount to move from shares to bonds; a negative result moves from bonds to shares. */
export function calculateRebalancingTransfer(
  equityCzk: number,
  bondCzk: number,
  targetEquityPercent: number,
): number {
  return equityCzk - percentOf(equityCzk + bondCzk, targetEquityPercent);
}

/**
 * Buys equal parts of `amountCzk` at the first `instalmentCount` of `prices`.
 * Returns the value at each price, including the cash not yet invested.
 */
export function simulateInstalments(amountCzk: number, prices: number[], instalmentCount: number): number[] {
  const instalment = Decimal.div(amountCzk, instalmentCount);
  let units = new Decimal(0);
  let cash = new Decimal(amountCzk);
  return prices.map((price, index) => {
    if (index < instalmentCount) {
      units = units.plus(instalment.div(price));
      cash = cash.minus(instalment);
    }
    return wholeCzk(units.times(price).plus(cash));
  });
}

interface Rental {
  priceCzk: number;
  monthlyRentCzk: number;
  /** The owner pays these in vacant months too. */
  monthlyCostsCzk: number;
  vacantMonths: number;
}

interface RentalYield {
  grossIncomeCzk: number;
  /** Per year, before income tax and mortgage interest. */
  netIncomeCzk: number;
  grossYieldPercent: number;
  netYieldPercent: number;
}

export function calculateRentalYield(rental: Rental): RentalYield {
  const grossIncomeCzk = 12 * rental.monthlyRentCzk;
  const netIncomeCzk = (12 - rental.vacantMonths) * rental.monthlyRentCzk - 12 * rental.monthlyCostsCzk;
  return {
    grossIncomeCzk,
    netIncomeCzk,
    grossYieldPercent: (100 * grossIncomeCzk) / rental.priceCzk,
    netYieldPercent: (100 * netIncomeCzk) / rental.priceCzk,
  };
}
