interface ReservePlan {
  savingsCzk: number;
  /** Must be positive, as must `monthlySavingCzk`. */
  monthlyExpensesCzk: number;
  monthlySavingCzk: number;
  targetMonths: number;
}

interface ReserveStatus {
  targetCzk: number;
  shortfallCzk: number;
  /** Rounded down to one decimal, so a shortfall never reads as the full target. */
  coveredMonths: number;
  monthsToTarget: number;
}

export function calculateReserveStatus(plan: ReservePlan): ReserveStatus {
  const targetCzk = plan.targetMonths * plan.monthlyExpensesCzk;
  const shortfallCzk = Math.max(0, targetCzk - plan.savingsCzk);
  return {
    targetCzk,
    shortfallCzk,
    coveredMonths: Math.floor((10 * plan.savingsCzk) / plan.monthlyExpensesCzk) / 10,
    monthsToTarget: Math.ceil(shortfallCzk / plan.monthlySavingCzk),
  };
}
