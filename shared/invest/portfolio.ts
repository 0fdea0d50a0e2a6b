import { addYears, type Day } from "@/shared/core/days";
import { sum } from "@/shared/core/money";
import { roundToCzk } from "@/shared/payouts";
import type { InvestmentAccount } from "./account";
import { calculateWithdrawableCzk, type Instruction } from "./instructions";
import { ASSET_CLASSES, type ByAssetClass, MODELS } from "./models";
import { calculateValues, type PricedHoldings } from "./trading";
import { calculateXirr, type CashFlow } from "./xirr";

type StoredFields =
  | "id"
  | "modelId"
  | "status"
  | "isClosing"
  | "variableSymbol"
  | "depositIban"
  | "recurringCzk"
  | "recurringDay"
  | "payingHaler"
  | "pricesOn"
  | "recentTransactions";

export interface PortfolioState extends Pick<InvestmentAccount, StoredFields>, PricedHoldings {
  symbols: ByAssetClass<string>;
  cashHaler: number;
  depositedHaler: number;
  withdrawnHaler: number;
  pendingInstructions: Instruction[];
  /** In haléře, oldest first. Deposits are positive. */
  cashFlows: CashFlow[];
  /** Oldest first. */
  valuations: { date: Day; valueHaler: number; netContributionsHaler: number }[];
}

function calculatePercent(part: number, whole: number): number {
  return whole > 0 ? (100 * part) / whole : 0;
}

/** Annualising less than a year would exaggerate the result, so it is null until then. */
function calculateYearlyReturnPercent(cashFlows: CashFlow[], valueHaler: number, today: Day): number | null {
  const firstDay = cashFlows[0]?.[0];
  if (!firstDay || addYears(firstDay, 1) > today) return null;
  const rate = calculateXirr([...cashFlows, [today, -valueHaler]]);
  return rate === null ? null : 100 * rate;
}

export function summarizePortfolio(state: PortfolioState, today: Day): InvestmentAccount {
  const {
    units,
    prices,
    symbols,
    cashHaler,
    depositedHaler,
    withdrawnHaler,
    pendingInstructions,
    cashFlows,
    valuations,
    ...account
  } = state;
  const valuesHaler = calculateValues({ units, prices });
  const investedHaler = sum(Object.values(valuesHaler));
  const valueHaler = investedHaler + cashHaler;
  const valueCzk = roundToCzk(valueHaler);
  const contributionsCzk = roundToCzk(depositedHaler);
  const withdrawnCzk = roundToCzk(withdrawnHaler);
  const withdrawals = pendingInstructions.filter((instruction) => instruction.kind === "withdraw");
  const pastPoints = valuations
    .filter(({ date }) => date < today)
    .map((valuation) => ({
      date: valuation.date,
      valueCzk: roundToCzk(valuation.valueHaler),
      netContributionsCzk: roundToCzk(valuation.netContributionsHaler),
    }));
  return {
    valueCzk,
    cashCzk: roundToCzk(cashHaler),
    contributionsCzk,
    withdrawnCzk,
    // Derived from the rounded amounts, so that the figures on the screen add up.
    gainCzk: valueCzk + withdrawnCzk - contributionsCzk,
    gainPercent: calculatePercent(valueHaler + withdrawnHaler - depositedHaler, depositedHaler),
    yearlyReturnPercent: calculateYearlyReturnPercent(cashFlows, valueHaler, today),
    withdrawableCzk: calculateWithdrawableCzk(state),
    sellingCzk: roundToCzk(sum(withdrawals.map((withdrawal) => withdrawal.amountHaler))),
    history: [...pastPoints, { date: today, valueCzk, netContributionsCzk: contributionsCzk - withdrawnCzk }],
    holdings: ASSET_CLASSES.map((assetClass) => {
      const holdingHaler = valuesHaler[assetClass];
      return {
        assetClass,
        symbol: symbols[assetClass],
        units: Number(units[assetClass]),
        valueCzk: roundToCzk(holdingHaler),
        weight: calculatePercent(holdingHaler, investedHaler),
        targetWeight: MODELS[account.modelId].targetWeights[assetClass],
      };
    }),
    ...account,
  };
}
