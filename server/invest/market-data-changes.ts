import { isDeepStrictEqual } from "node:util";
import { Decimal } from "decimal.js";
import { desc, isNotNull } from "drizzle-orm";
import { fundDividends, fundPrices, funds, investTransactions } from "@/drizzle/schema/invest";
import type { Scope } from "@/server/core/services";
import type { Day } from "@/shared/core/days";
import { formats } from "@/shared/core/format";
import { groupBy } from "@/shared/core/group-by";
import type { Fund } from "@/shared/invest/endpoints";
import { ASSET_CLASSES } from "@/shared/invest/models";
import type { MarketDataReport } from "@/shared/invest/operations";
import { createFileError, createLineError } from "./file-error";
import type { DividendRow, FundRow, PriceRow } from "./parse-market-data";
import { loadPrices } from "./positions";
import { latestPriceDate } from "./valuation";

// Compares a file's rows with the stored data, and refuses what would contradict booked transactions.

/** A price that moves by more than this, or a dividend above this share of the price, needs confirmation. */
const MAX_PLAUSIBLE_PERCENT = 15;

type Outliers = MarketDataReport["outliers"];

/** Drops rows that repeat an earlier one exactly, and refuses rows that share a key but differ. */
function deduplicateRows<Row extends { lineNumber: number }>(
  rows: Row[],
  getKey: (row: Row) => string,
): Row[] {
  const rowsByKey = new Map<string, Row>();
  for (const row of rows) {
    const earlierRow = rowsByKey.get(getKey(row));
    if (earlierRow && !isDeepStrictEqual(earlierRow, { ...row, lineNumber: earlierRow.lineNumber })) {
      throw createLineError(row.lineNumber, {
        cs: `odporuje řádku ${earlierRow.lineNumber}.`,
        en: `it contradicts line ${earlierRow.lineNumber}.`,
      });
    }
    rowsByKey.set(getKey(row), row);
  }
  return [...rowsByKey.values()];
}

async function loadAllFunds({ db }: Scope): Promise<Fund[]> {
  const allFunds = await db.select().from(funds).orderBy(funds.symbol);
  if (allFunds.length === ASSET_CLASSES.length) return allFunds;
  throw createFileError({
    cs: "Nejdříve nahrajte fond pro každou třídu aktiv.",
    en: "First import a fund for every asset class.",
  });
}

function joinFunds<Row extends PriceRow | DividendRow>(rows: Row[], allFunds: Fund[]): (Row & Fund)[] {
  return rows.map((row) => {
    const fund = allFunds.find(({ symbol }) => symbol === row.symbol);
    if (fund) return { ...row, ...fund };
    throw createLineError(row.lineNumber, {
      cs: `fond ${row.symbol} neznáme.`,
      en: `there is no fund ${row.symbol}.`,
    });
  });
}

async function findLastTradeDate({ db }: Scope): Promise<Day | undefined> {
  const { date, price } = investTransactions;
  const [trade] = await db
    .select({ date })
    .from(investTransactions)
    .where(isNotNull(price))
    .orderBy(desc(date))
    .limit(1);
  return trade?.date;
}

export async function listFundChanges(scope: Scope, fileRows: FundRow[]): Promise<FundRow[]> {
  const fundsByClass = new Map((await scope.db.select().from(funds)).map((fund) => [fund.assetClass, fund]));
  const hasTrades = Boolean(await findLastTradeDate(scope));
  const changes = deduplicateRows(fileRows, (row) => row.assetClass).filter(
    ({ lineNumber, ...fund }) => !isDeepStrictEqual(fund, fundsByClass.get(fund.assetClass)),
  );
  for (const row of changes) {
    if (hasTrades && row.isin !== fundsByClass.get(row.assetClass)?.isin) {
      throw createLineError(row.lineNumber, {
        cs: "s fondy se už obchodovalo, proto nelze změnit ISIN.",
        en: "the funds have been traded, so an ISIN cannot change.",
      });
    }
    fundsByClass.set(row.assetClass, row);
  }
  if (groupBy([...fundsByClass.values()], (fund) => fund.symbol).size === fundsByClass.size) return changes;
  throw createFileError({
    cs: "Každý fond musí mít vlastní symbol.",
    en: "Each fund needs a symbol of its own.",
  });
}

function assertDatesAreComplete(prices: { date: Day; assetClass: string }[], allFunds: Fund[]): void {
  for (const [date, dayPrices] of groupBy(prices, (row) => row.date)) {
    const missingFund = allFunds.find((fund) => !dayPrices.some((row) => row.assetClass === fund.assetClass));
    if (!missingFund) continue;
    throw createFileError({
      cs: `K ${formats.cs.shortDay(date)} chybí cena fondu ${missingFund.symbol}. Pokud se ten den neobchodoval, zopakujte jeho poslední cenu.`,
      en: `${missingFund.symbol} has no price for ${formats.en.day(date)}. If it did not trade that day, repeat its last price.`,
    });
  }
}

function getPriceKey({ date, assetClass }: { date: Day; assetClass: string }): string {
  return `${date} ${assetClass}`;
}

export async function listPriceChanges(
  scope: Scope,
  fileRows: PriceRow[],
): Promise<{ changes: (PriceRow & Fund)[]; outliers: Outliers }> {
  const allFunds = await loadAllFunds(scope);
  const pricesByKey = new Map(
    (await scope.db.select().from(fundPrices)).map((row) => [getPriceKey(row), row]),
  );
  const changes = deduplicateRows(joinFunds(fileRows, allFunds), getPriceKey)
    .filter((row) => row.price !== pricesByKey.get(getPriceKey(row))?.price)
    .sort((left, right) => getPriceKey(left).localeCompare(getPriceKey(right)));

  const lastTradeDate = await findLastTradeDate(scope);
  if (changes[0] && lastTradeDate && changes[0].date <= lastTradeDate) {
    throw createLineError(changes[0].lineNumber, {
      cs: `ceny do ${formats.cs.shortDay(lastTradeDate)} už nelze měnit ani doplnit, protože se za ně obchodovalo.`,
      en: `prices up to ${formats.en.day(lastTradeDate)} are final, because trades have used them.`,
    });
  }

  for (const row of changes) pricesByKey.set(getPriceKey(row), row);
  const allPrices = [...pricesByKey.values()].sort((left, right) => left.date.localeCompare(right.date));
  assertDatesAreComplete(allPrices, allFunds);

  const dates = [...new Set(allPrices.map((row) => row.date))];
  const previousDates = new Map(dates.map((date, index) => [date, dates[index - 1] ?? date]));
  const moves = changes.map(({ symbol, assetClass, date, price }) => {
    const previous = pricesByKey.get(getPriceKey({ assetClass, date: previousDates.get(date) ?? date }));
    return {
      symbol,
      date,
      percent: Decimal.div(price, previous?.price ?? price)
        .minus(1)
        .times(100)
        .toNumber(),
    };
  });
  return { changes, outliers: moves.filter(({ percent }) => Math.abs(percent) > MAX_PLAUSIBLE_PERCENT) };
}

/** Either of its dates identifies a fund's dividend, so correcting the other one does not add a second dividend. */
export async function listDividendChanges(
  scope: Scope,
  fileRows: DividendRow[],
): Promise<{ changes: (DividendRow & Fund)[]; outliers: Outliers }> {
  const storedRows = await scope.db.select().from(fundDividends);
  const joinedRows = joinFunds(fileRows, await loadAllFunds(scope));
  const rows = deduplicateRows(
    deduplicateRows(joinedRows, (row) => `${row.recordOn} ${row.assetClass}`),
    (row) => `${row.payOn} ${row.assetClass}`,
  );
  const changes = rows.filter((row) => {
    const matches = storedRows.filter(
      ({ assetClass, recordOn, payOn }) =>
        assetClass === row.assetClass && (recordOn === row.recordOn || payOn === row.payOn),
    );
    const isChanged = !matches.some(
      ({ recordOn, payOn, amountPerUnit }) =>
        recordOn === row.recordOn && payOn === row.payOn && amountPerUnit === row.amountPerUnit,
    );
    if (isChanged && matches.some((match) => match.isBooked)) {
      throw createLineError(row.lineNumber, {
        cs: "tato dividenda už je připsaná klientům a nelze ji změnit.",
        en: "this dividend has been credited to clients and cannot change.",
      });
    }
    return isChanged;
  });

  const prices = await loadPrices(scope, latestPriceDate);
  const yields = changes
    .filter((row) => Number(prices[row.assetClass]) > 0)
    .map(({ symbol, assetClass, recordOn, amountPerUnit }) => ({
      symbol,
      date: recordOn,
      percent: Decimal.div(amountPerUnit, prices[assetClass]).times(100).toNumber(),
    }));
  return { changes, outliers: yields.filter(({ percent }) => percent > MAX_PLAUSIBLE_PERCENT) };
}
