import { describe, expect, test } from "vitest";
import { MARKET_HISTORY } from "@/content/learn/market-history";
import {
  calculateRollingReturns,
  combineReturns,
  runBacktest,
  selectYears,
  simulateCrash,
  skipExtremeYears,
  summarizeMix,
} from "@/shared/learn/tools";

const HISTORY = [
  { year: 2001, inflationPercent: 0, equityReturnPercent: 20, bondReturnPercent: 0 },
  { year: 2002, inflationPercent: 25, equityReturnPercent: -50, bondReturnPercent: 10 },
  { year: 2003, inflationPercent: 0, equityReturnPercent: 10, bondReturnPercent: 10 },
  { year: 2004, inflationPercent: 0, equityReturnPercent: -20, bondReturnPercent: 0 },
];

describe("MARKET_HISTORY", () => {
  test("has every year from 2001 to 2024 in order", () => {
    expect(MARKET_HISTORY.map(({ year }) => year)).toEqual(
      Array.from({ length: 24 }, (_, index) => 2001 + index),
    );
  });

  test("gives the bond model 4.0 % a year", () => {
    expect(summarizeMix(MARKET_HISTORY, 0).annualReturnPercent).toBeCloseTo(4, 1);
  });

  test("gives 32 % inflation over 2021-2023", () => {
    const rates = selectYears(MARKET_HISTORY, 2021, 2023).map(({ inflationPercent }) => inflationPercent);
    expect(combineReturns(rates)).toBeCloseTo(32, 0);
  });
});

describe("runBacktest", () => {
  test("rebalances a lump sum every year", () => {
    const { points } = runBacktest(HISTORY, { equityPercent: 50, initialCzk: 100_000 });
    expect(points.map(({ valueCzk }) => valueCzk)).toEqual([100_000, 110_000, 88_000, 96_800, 87_120]);
  });

  test("invests regular deposits at the start of each year", () => {
    const { final } = runBacktest(selectYears(HISTORY, 2001, 2002), {
      equityPercent: 100,
      yearlyCzk: 10_000,
    });
    expect(final).toMatchObject({ paidInCzk: 20_000, valueCzk: 11_000 });
  });

  test("deflates the value to the prices of the start", () => {
    expect(runBacktest(HISTORY, { equityPercent: 0, initialCzk: 100_000 }).final.realValueCzk).toBe(96_800);
  });

  test("ignores inflation before the start year", () => {
    const { final } = runBacktest(selectYears(HISTORY, 2004), { equityPercent: 100, initialCzk: 100_000 });
    expect(final.realValueCzk).toBe(80_000);
  });
});

describe("summarizeMix", () => {
  test("measures the drawdown from the peak, across a partial recovery", () => {
    expect(summarizeMix(HISTORY, 100).maxDrawdownPercent).toBe(56);
  });

  test("reports no drawdown when no year loses", () => {
    expect(summarizeMix(HISTORY, 0).maxDrawdownPercent).toBe(0);
  });

  test("finds the extreme years of the mix", () => {
    expect(summarizeMix(HISTORY, 50)).toMatchObject({ worstYearPercent: -20, bestYearPercent: 10 });
  });

  test("does not count a flat year as a loss", () => {
    expect(summarizeMix(HISTORY, 0).lossYearCount).toBe(0);
  });
});

describe("calculateRollingReturns", () => {
  test("returns every overlapping period", () => {
    expect(calculateRollingReturns(HISTORY, 100, 3)).toEqual([
      { startYear: 2001, returnPercent: -34 },
      { startYear: 2002, returnPercent: -56 },
    ]);
  });

  test("returns nothing for a period longer than the history", () => {
    expect(calculateRollingReturns(HISTORY, 100, 6)).toEqual([]);
  });
});

describe("skipExtremeYears", () => {
  test.each([
    ["best", [0, -50, 10, -20]],
    ["worst", [20, 0, 10, -20]],
  ] as const)("zeroes the return of the %s year", (extreme, expected) => {
    const { history } = skipExtremeYears(HISTORY, extreme, 1);
    expect(history.map(({ equityReturnPercent }) => equityReturnPercent)).toEqual(expected);
  });

  test("lists the skipped years chronologically", () => {
    expect(skipExtremeYears(MARKET_HISTORY, "best", 3).skippedYears).toEqual([2013, 2019, 2024]);
  });
});

describe("simulateCrash", () => {
  const period = selectYears(HISTORY, 2002);
  const start = { equityCzk: 80_000, cashCzk: 20_000 };

  test.each([
    [[], { equityCzk: 40_000, cashCzk: 20_000 }],
    [["hold"], { equityCzk: 44_000, cashCzk: 20_000 }],
    [["sell"], { equityCzk: 0, cashCzk: 60_000 }],
    [["buy"], { equityCzk: 66_000, cashCzk: 0 }],
    [["sell", "buy"], { equityCzk: 48_000, cashCzk: 0 }],
  ] as const)("applies the choices %j before the following year's return", (choices, expected) => {
    expect(simulateCrash(period, start, choices).final).toEqual(expected);
  });

  test("reports the gain or loss that followed each choice", () => {
    const { outcomes } = simulateCrash(period, start, ["sell", "buy"]);
    expect(outcomes.map(({ changeCzk }) => changeCzk)).toEqual([-40_000, 0, -12_000]);
  });
});
