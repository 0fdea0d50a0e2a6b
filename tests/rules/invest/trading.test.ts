import { Decimal } from "decimal.js";
import * as fc from "fast-check";
import { describe, expect, test } from "vitest";
import { sum } from "@/shared/core/money";
import { calculateWithdrawableCzk, createWithdrawal, executeInstruction } from "@/shared/invest/instructions";
import { ASSET_CLASSES, mapAssetClasses, MODEL_IDS, MODELS } from "@/shared/invest/models";
import {
  allocateAmount,
  hasExcessiveDrift,
  NO_UNITS,
  planPurchase,
  planRebalance,
} from "@/shared/invest/trading";

const BALANCED_WEIGHTS = MODELS.balanced.targetWeights;

/** `values` are in the order of `ASSET_CLASSES`. */
function createRecord<Value>(values: Value[]) {
  return mapAssetClasses((assetClass) => values[ASSET_CLASSES.indexOf(assetClass)]);
}

function createHoldings(units: number[], price = 100) {
  return { units: createRecord(units.map(String)), prices: mapAssetClasses(() => String(price)) };
}

function summarizeEntries(entries) {
  return entries.map(({ type, cashHaler }) => [type, cashHaler]);
}

test("allocateAmount returns parts that add up to the total", () => {
  const weights = fc.array(fc.integer({ min: 1, max: 2_000_000_000 }), { minLength: 4, maxLength: 4 });
  fc.assert(
    fc.property(fc.integer(), weights, (totalHaler, values) => {
      expect(sum(Object.values(allocateAmount(totalHaler, createRecord(values))))).toBe(totalHaler);
    }),
  );
});

describe("planPurchase", () => {
  test("splits a first deposit by the target weights", () => {
    const trades = planPurchase(createHoldings([0, 0, 0, 0]), BALANCED_WEIGHTS, 100_000);

    expect(trades.map((trade) => Number(trade.units))).toEqual([4, 1, 3.5, 1.5]);
  });

  test("buys nothing of a holding that is above its target", () => {
    const trades = planPurchase(createHoldings([60, 10, 15, 15]), BALANCED_WEIGHTS, 100_000);

    // The deficits are 100, 2,350 and 150 CZK.
    expect(trades.map(({ assetClass, cashHaler }) => [assetClass, cashHaler])).toEqual([
      ["emergingShares", -3846],
      ["governmentBonds", -90_384],
      ["companyBonds", -5770],
    ]);
  });
});

test.each([
  [[45, 10, 30, 15], false],
  [[45.0001, 10, 29.9999, 15], true],
  [[42, 4.9999, 37, 16.0001], true],
  [[0, 0, 0, 0], false],
])("hasExcessiveDrift for %j against 40/10/35/15 is %s", (units, expected) => {
  expect(hasExcessiveDrift(createHoldings(units), BALANCED_WEIGHTS)).toBe(expected);
});

test("planRebalance sells before it buys", () => {
  const trades = planRebalance(createHoldings([30, 10, 45, 15]), BALANCED_WEIGHTS);

  expect(trades.map(({ assetClass, units }) => [assetClass, Number(units)])).toEqual([
    ["governmentBonds", -10],
    ["worldShares", 10],
  ]);
});

describe("reversing a deposit of 1,000 CZK that bought 10 units", () => {
  function executeReversal(heldUnits: number, price: number) {
    const { units, prices } = createHoldings([heldUnits, 0, 0, 0], price);
    const instruction = {
      kind: "reverse",
      amountHaler: 100_000,
      boughtUnits: createHoldings([10, 0, 0, 0]).units,
    } as const;
    return summarizeEntries(
      executeInstruction({ cashHaler: 0, units, pendingInstructions: [] }, instruction, prices).entries,
    );
  }

  test("charges a fall in price to the operator", () => {
    expect(executeReversal(50, 90)).toEqual([
      ["sell", 90_000],
      ["shortfall", 10_000],
      ["reversal", -100_000],
    ]);
  });

  test("sells no more than the deposit after a rise in price", () => {
    expect(executeReversal(50, 110)).toEqual([
      ["sell", 100_000],
      ["reversal", -100_000],
    ]);
  });

  test("charges units that were already withdrawn to the operator", () => {
    expect(executeReversal(4, 100)).toEqual([
      ["sell", 40_000],
      ["shortfall", 60_000],
      ["reversal", -100_000],
    ]);
  });
});

describe("any sequence of instructions at any prices", () => {
  const ExactDecimal = Decimal.clone({ precision: 60 });
  const price = fc.integer({ min: 20_000_000, max: 60_000_000 });
  const step = fc.record({
    kind: fc.constantFrom("buy", "reinvest", "rebalance", "withdraw", "close"),
    amountHaler: fc.integer({ min: 1, max: 100_000_000 }),
    modelId: fc.constantFrom(...MODEL_IDS),
    assetClass: fc.constantFrom(...ASSET_CLASSES),
    // The funds cost about 0.4, 40, 4,000 and 40,000 CZK.
    prices: fc
      .tuple(price, price, price, price)
      .map((values) => createRecord(values.map((value, index) => `${value}e-${[8, 6, 4, 3][index]}`))),
  });
  const steps = fc.array(step, { maxLength: 12, size: "max" });

  function calculateExactHaler({ cashHaler, units }, prices) {
    return ExactDecimal.sum(
      cashHaler,
      ...ASSET_CLASSES.map((key) => ExactDecimal.mul(units[key], prices[key]).times(100)),
    );
  }

  function* executeSteps(sequence) {
    let position = { cashHaler: 0, units: NO_UNITS, pendingInstructions: [] };
    for (const { prices, ...order } of sequence) {
      const addedHaler = order.kind === "buy" || order.kind === "reinvest" ? order.amountHaler : 0;
      const before = { ...position, cashHaler: position.cashHaler + addedHaler };
      const holdings = { ...before, prices };
      const instruction =
        order.kind === "withdraw"
          ? createWithdrawal(holdings, order.amountHaler % (calculateWithdrawableCzk(holdings) + 1))
          : order;
      const result = executeInstruction(
        { ...before, pendingInstructions: [instruction] },
        instruction,
        prices,
      );
      position = result.position;
      yield { before, after: position, entries: result.entries, prices };
    }
  }

  test("leaves no cash over", () => {
    fc.assert(
      fc.property(steps, (sequence) =>
        [...executeSteps(sequence)].every(({ after }) => after.cashHaler === 0),
      ),
    );
  });

  test("never makes a holding negative", () => {
    fc.assert(
      fc.property(steps, (sequence) =>
        [...executeSteps(sequence)].every(({ after }) =>
          Object.values(after.units).every((units) => Number(units) >= 0),
        ),
      ),
    );
  });

  test("changes the value only by withdrawals, to within the rounding of each trade to a haléř", () => {
    fc.assert(
      fc.property(steps, (sequence) =>
        [...executeSteps(sequence)].every(({ before, after, entries, prices }) => {
          const withdrawnHaler = -(entries.find((entry) => entry.type === "withdrawal")?.cashHaler ?? 0);
          const difference = calculateExactHaler(after, prices)
            .plus(withdrawnHaler)
            .minus(calculateExactHaler(before, prices));
          return difference.abs().lte(0.5 * entries.filter((entry) => entry.units).length);
        }),
      ),
    );
  });
});
