import { Decimal } from "decimal.js";
import { percentOf, wholeCzk } from "@/shared/core/money";
import { calculateFutureValue } from "./growth";
import type { LegalLimits } from "./reference";
import { toGrowthFactor } from "./returns";

interface Sale {
  proceedsCzk: number;
  costCzk: number;
  heldMonths: number;
  /** Proceeds of all other securities sold in the same calendar year. */
  otherProceedsCzk?: number;
}

interface SaleTax {
  outcome: "timeTest" | "valueTest" | "noGain" | "taxed";
  passesTimeTest: boolean;
  passesValueTest: boolean;
  gainCzk: number;
  taxCzk: number;
}

/** Uses the basic tax rate and does not offset losses from other sales. */
export function calculateSaleTax(sale: Sale, limits: LegalLimits): SaleTax {
  const gainCzk = sale.proceedsCzk - sale.costCzk;
  const passesTimeTest = sale.heldMonths > 12 * limits.timeTestYears;
  const passesValueTest = sale.proceedsCzk + (sale.otherProceedsCzk ?? 0) <= limits.valueTestCzk;
  const untaxed = { passesTimeTest, passesValueTest, gainCzk, taxCzk: 0 };
  if (passesTimeTest) return { ...untaxed, outcome: "timeTest" };
  if (passesValueTest) return { ...untaxed, outcome: "valueTest" };
  if (gainCzk <= 0) return { ...untaxed, outcome: "noGain" };
  return { ...untaxed, outcome: "taxed", taxCzk: percentOf(gainCzk, limits.incomeTaxPercent) };
}

/** The state's monthly contribution to pension savings. */
export function calculatePensionTopUp(monthlyCzk: number, limits: LegalLimits): number {
  if (monthlyCzk < limits.topUpMinDepositCzk) return 0;
  return percentOf(Math.min(monthlyCzk, limits.topUpMaxDepositCzk), limits.topUpPercent);
}

interface RetirementDeposits {
  pensionMonthlyCzk?: number;
  dipMonthlyCzk?: number;
  /** Without income tax to reduce, the deduction is worth nothing. */
  paysIncomeTax?: boolean;
}

/** Annual amounts. Pension deposits are deductible only above `topUpMaxDepositCzk`; both products share one cap. */
export function calculateStateSupport(
  { pensionMonthlyCzk = 0, dipMonthlyCzk = 0, paysIncomeTax = true }: RetirementDeposits,
  limits: LegalLimits,
): { topUpCzk: number; taxSavingCzk: number; totalCzk: number } {
  const deductibleMonthlyCzk = Math.max(0, pensionMonthlyCzk - limits.topUpMaxDepositCzk) + dipMonthlyCzk;
  const deductionCzk = Math.min(12 * deductibleMonthlyCzk, limits.retirementDeductionCzk);
  const taxSavingCzk = paysIncomeTax ? percentOf(deductionCzk, limits.incomeTaxPercent) : 0;
  const topUpCzk = 12 * calculatePensionTopUp(pensionMonthlyCzk, limits);
  return { topUpCzk, taxSavingCzk, totalCzk: topUpCzk + taxSavingCzk };
}

/** Years until a product opened at `age` can pay out without returning its tax relief; both conditions must hold. */
export function getRetirementLockYears(age: number, limits: LegalLimits): number {
  return Math.max(limits.retirementLockMonths / 12, limits.retirementLockAge - age);
}

interface RetirementPlan extends RetirementDeposits {
  /** Before fees, the same for both products. */
  annualReturnPercent: number;
  dipFeePercent: number;
  years: number;
}

/** The pension fund charges its statutory maximum. The tax saving is invested too, in the DIP if there is one. */
export function calculateRetirementValue(plan: RetirementPlan, limits: LegalLimits): number {
  const { pensionMonthlyCzk = 0, dipMonthlyCzk = 0, annualReturnPercent } = plan;
  const months = 12 * plan.years;
  const monthlyTaxSavingCzk = wholeCzk(Decimal.div(calculateStateSupport(plan, limits).taxSavingCzk, 12));
  const hasDip = dipMonthlyCzk > 0;

  const gain = toGrowthFactor(annualReturnPercent).times(toGrowthFactor(-limits.pensionFeePercent)).minus(1);
  const performanceFee = Decimal.max(0, gain).times(limits.pensionPerformanceFeePercent).div(100);
  const pensionCzk = calculateFutureValue({
    monthlyCzk:
      pensionMonthlyCzk +
      calculatePensionTopUp(pensionMonthlyCzk, limits) +
      (hasDip ? 0 : monthlyTaxSavingCzk),
    annualReturnPercent: gain.minus(performanceFee).times(100).toNumber(),
    months,
  });
  const dipCzk = calculateFutureValue({
    monthlyCzk: hasDip ? dipMonthlyCzk + monthlyTaxSavingCzk : 0,
    annualReturnPercent,
    annualFeePercent: plan.dipFeePercent,
    months,
  });
  return pensionCzk + dipCzk;
}

/** A round rate for illustrations. The schemes convert their limits at the rate on the day of the failure. */
export const ASSUMED_CZK_PER_EUR = 25;

export const CUSTODY_KINDS = ["bank", "broker", "companyBond"] as const;
type CustodyKind = (typeof CUSTODY_KINDS)[number];

/** What a statutory scheme pays when one institution fails and `amountCzk` cannot be returned. */
export function calculateCompensation(kind: CustodyKind, amountCzk: number, limits: LegalLimits): number {
  switch (kind) {
    case "bank":
      return Math.min(amountCzk, limits.depositInsuranceEur * ASSUMED_CZK_PER_EUR);
    case "broker":
      return Math.min(
        percentOf(amountCzk, limits.investorGuaranteePercent),
        limits.investorGuaranteeEur * ASSUMED_CZK_PER_EUR,
      );
    case "companyBond":
      return 0;
  }
}
