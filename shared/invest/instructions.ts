import { formats } from "@/shared/core/format";
import { sum } from "@/shared/core/money";
import { brokenRule } from "@/shared/core/refusal";
import { convertToHaler, HALER_PER_CZK } from "@/shared/payouts";
import type { TransactionType } from "./account";
import { type AssetClass, type ModelId, MODELS } from "./models";
import {
  applyTrades,
  calculateTotalValueHaler,
  capUnits,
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
  units: Units;
  pendingInstructions: Instruction[];
}

type PricedPosition = PricedHoldings & Pick<Position, "pendingInstructions">;
type Reversal = Extract<Instruction, { kind: "reverse" }>;

/** Whether the proceeds of `instruction` are paid to the client. */
export function isRedemption({ kind }: Instruction): boolean {
  return kind === "withdraw" || kind === "close";
}

/** The holdings without the units that pending withdrawals have reserved. */
export function getFreeHoldings({ units, prices, pendingInstructions }: PricedPosition): PricedHoldings {
  const freeUnits = pendingInstructions
    .filter((instruction) => instruction.kind === "withdraw")
    .reduce((rest, { reservedUnits }) => subtractUnits(rest, capUnits(reservedUnits, rest)), units);
  return { units: freeUnits, prices };
}

/** At most what `boughtUnits` are worth now, so a market loss never falls on the client's other money. */
function calculateClaimHaler({ amountHaler, boughtUnits }: Reversal, prices: Prices): number {
  return Math.min(amountHaler, calculateTotalValueHaler({ units: boughtUnits, prices }));
}

/** Excludes reserved units, and reversed deposits that are not sold back yet. */
export function calculateWithdrawableCzk(position: PricedPosition): number {
  const claimsHaler = position.pendingInstructions
    .filter((instruction) => instruction.kind === "reverse")
    .map((reversal) => calculateClaimHaler(reversal, position.prices));
  const availableHaler = calculateTotalValueHaler(getFreeHoldings(position)) - sum(claimsHaler);
  return Math.max(0, Math.floor(availableHaler / HALER_PER_CZK));
}

/** Reserves units that are worth `amountCzk` at the latest prices. The proceeds depend on the next prices. */
export function createWithdrawal(position: PricedPosition, amountCzk: number): Instruction {
  const maxCzk = calculateWithdrawableCzk(position);
  if (amountCzk > maxCzk) {
    const wording = {
      cs: `Vybrat teď můžete nejvýše ${formats.cs.money(maxCzk)}.`,
      en: `You can withdraw at most ${formats.en.money(maxCzk)} now.`,
    };
    throw brokenRule("insufficient_value", wording, "amountCzk");
  }
  const amountHaler = convertToHaler(amountCzk);
  const unitChanges = applyTrades(NO_UNITS, planSale(getFreeHoldings(position), amountHaler));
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

function reverseDeposit(holdings: PricedHoldings, reversal: Reversal): LedgerEntry[] {
  const recoveredHaler = Math.min(
    calculateClaimHaler(reversal, holdings.prices),
    calculateTotalValueHaler(holdings),
  );
  return [
    ...createEntries("sell", planSale(holdings, recoveredHaler)),
    ...createCashEntries("shortfall", reversal.amountHaler - recoveredHaler),
    ...createCashEntries("reversal", -reversal.amountHaler),
  ];
}

function planEntries(position: Position, instruction: Instruction, prices: Prices): LedgerEntry[] {
  const { units, cashHaler } = position;
  const freeHoldings = getFreeHoldings({ ...position, prices });
  switch (instruction.kind) {
    case "buy": {
      const { targetWeights } = MODELS[instruction.modelId];
      return createEntries("buy", planPurchase(freeHoldings, targetWeights, instruction.amountHaler));
    }
    case "reinvest":
      return createEntries(
        "buy",
        createTrades(freeHoldings, { [instruction.assetClass]: instruction.amountHaler }),
      );
    case "rebalance":
      return createEntries(
        "rebalance",
        planRebalance(freeHoldings, MODELS[instruction.modelId].targetWeights),
      );
    case "reverse":
      return reverseDeposit({ units, prices }, instruction);
    case "withdraw":
      // A reversal may have sold some of the reserved units.
      return sellAndWithdraw({ units: capUnits(instruction.reservedUnits, units), prices }, 0);
    case "close":
      return sellAndWithdraw({ units, prices }, cashHaler);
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
      units: applyTrades(position.units, trades),
      pendingInstructions: position.pendingInstructions.filter((pending) => pending !== instruction),
    },
  };
}
