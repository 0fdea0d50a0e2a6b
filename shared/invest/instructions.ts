import { formats } from "@/shared/core/format";
import { sum } from "@/shared/core/money";
import { brokenRule } from "@/shared/core/refusal";
import { convertToHaler, HALER_PER_CZK } from "@/shared/payouts";
import type { TransactionType } from "./account";
import { type AssetClass, type ModelId, MODELS } from "./models";
import {
  applyTrades,
  calculateTotalValueHaler,
  createTrades,
  NO_UNITS,
  planLiquidation,
  planPurchase,
  planRebalance,
  planSale,
  type PricedHoldings,
  type Prices,
  subtractUnits,
  type Trade,
  type Units,
} from "./trading";

/** An order that waits for the first prices dated after the day on which it was given. */
export type Instruction =
  | { kind: "buy"; amountHaler: number; modelId: ModelId }
  | { kind: "reinvest"; amountHaler: number; assetClass: AssetClass }
  | { kind: "rebalance"; modelId: ModelId }
  | { kind: "withdraw"; amountHaler: number; reservedUnits: Units }
  | { kind: "reverse"; amountHaler: number; boughtUnits: Units }
  | { kind: "close" };

interface LedgerEntry {
  type: TransactionType;
  /** The change in the account's cash balance. */
  cashHaler: number;
  assetClass?: AssetClass;
  units?: string;
  price?: string;
}

interface Position {
  cashHaler: number;
  /** The units that no withdrawal has reserved. */
  freeUnits: Units;
}

export function getFreeUnits(heldUnits: Units, pendingInstructions: Instruction[]): Units {
  return pendingInstructions
    .flatMap((instruction) => (instruction.kind === "withdraw" ? instruction.reservedUnits : []))
    .reduce(subtractUnits, heldUnits);
}

export function calculateWithdrawableCzk(freeHoldings: PricedHoldings): number {
  return Math.floor(calculateTotalValueHaler(freeHoldings) / HALER_PER_CZK);
}

/** Reserves units that are worth `amountCzk` at the latest prices. The proceeds depend on the next prices. */
export function createWithdrawal(freeHoldings: PricedHoldings, amountCzk: number): Instruction {
  const maxCzk = calculateWithdrawableCzk(freeHoldings);
  if (amountCzk > maxCzk) {
    const wording = {
      cs: `Vybrat teď můžete nejvýše ${formats.cs.money(maxCzk)}.`,
      en: `You can withdraw at most ${formats.en.money(maxCzk)} now.`,
    };
    throw brokenRule("insufficient_value", wording, "amountCzk");
  }
  const amountHaler = convertToHaler(amountCzk);
  const unitChanges = applyTrades(NO_UNITS, planSale(freeHoldings, amountHaler));
  return { kind: "withdraw", amountHaler, reservedUnits: subtractUnits(NO_UNITS, unitChanges) };
}

function sumCash(entries: Pick<LedgerEntry, "cashHaler">[]): number {
  return sum(entries.map((entry) => entry.cashHaler));
}

function createEntries(type: TransactionType, trades: Trade[]): LedgerEntry[] {
  return trades.map((trade) => ({ type, ...trade }));
}

/** Returns no entry for a zero `cashHaler`. */
function createCashEntries(type: TransactionType, cashHaler: number): LedgerEntry[] {
  return cashHaler === 0 ? [] : [{ type, cashHaler }];
}

function sellAndWithdraw(holdings: PricedHoldings, cashHaler: number): LedgerEntry[] {
  const sales = createEntries("sell", planLiquidation(holdings));
  return [...sales, ...createCashEntries("withdrawal", -(cashHaler + sumCash(sales)))];
}

/** Sells at most what `boughtUnits` are worth now, so a market loss never falls on the client's other money. */
function reverseDeposit(holdings: PricedHoldings, amountHaler: number, boughtUnits: Units): LedgerEntry[] {
  const recoveredHaler = Math.min(
    amountHaler,
    calculateTotalValueHaler({ units: boughtUnits, prices: holdings.prices }),
    calculateTotalValueHaler(holdings),
  );
  return [
    ...createEntries("sell", planSale(holdings, recoveredHaler)),
    ...createCashEntries("shortfall", amountHaler - recoveredHaler),
    ...createCashEntries("reversal", -amountHaler),
  ];
}

function planEntries(position: Position, instruction: Instruction, prices: Prices): LedgerEntry[] {
  const holdings = { units: position.freeUnits, prices };
  switch (instruction.kind) {
    case "buy": {
      const { targetWeights } = MODELS[instruction.modelId];
      return createEntries("buy", planPurchase(holdings, targetWeights, instruction.amountHaler));
    }
    case "reinvest":
      return createEntries(
        "buy",
        createTrades(holdings, { [instruction.assetClass]: instruction.amountHaler }),
      );
    case "rebalance":
      return createEntries("rebalance", planRebalance(holdings, MODELS[instruction.modelId].targetWeights));
    case "withdraw":
      return sellAndWithdraw({ units: instruction.reservedUnits, prices }, 0);
    case "reverse":
      return reverseDeposit(holdings, instruction.amountHaler, instruction.boughtUnits);
    case "close":
      return sellAndWithdraw(holdings, position.cashHaler);
  }
}

export function executeInstruction(
  position: Position,
  instruction: Instruction,
  prices: Prices,
): { entries: LedgerEntry[]; position: Position } {
  const entries = planEntries(position, instruction, prices);
  const trades = entries.flatMap(({ assetClass, units }) =>
    assetClass && units ? { assetClass, units } : [],
  );
  return {
    entries,
    position: {
      cashHaler: position.cashHaler + sumCash(entries),
      // A withdrawal sells reserved units, which `freeUnits` already excludes.
      freeUnits:
        instruction.kind === "withdraw" ? position.freeUnits : applyTrades(position.freeUnits, trades),
    },
  };
}
