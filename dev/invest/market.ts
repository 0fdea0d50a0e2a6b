import iconv from "iconv-lite";
import type { Actor } from "@/dev/actor";
import { addDays, type Day, daysBetween } from "@/shared/core/days";
import type { FileContent } from "@/shared/core/endpoint";
import { isWorkingDay } from "@/shared/core/working-days";
import { ASSET_CLASS_NAMES, type AssetClass, type ByAssetClass } from "@/shared/invest/models";
import { type MarketDataReport, operationsEndpoints } from "@/shared/invest/operations";
import { SAMPLE_FUNDS } from "./sample-funds";

// A simulated market. It writes the CSV files that staff would import.

const REFERENCE_DAY = "2027-01-01";
const PRICE_MODELS: ByAssetClass<{ basePrice: number; yearlyGrowth: number; amplitude: number }> = {
  worldShares: { basePrice: 2480, yearlyGrowth: 0.1, amplitude: 0.05 },
  emergingShares: { basePrice: 812, yearlyGrowth: 0.07, amplitude: 0.06 },
  governmentBonds: { basePrice: 104, yearlyGrowth: 0.035, amplitude: -0.008 },
  companyBonds: { basePrice: 126, yearlyGrowth: 0.04, amplitude: 0.012 },
};

/** A trend with three overlaid waves, so a date always has the same price. */
function simulatePrice(assetClass: AssetClass, date: Day): number {
  const { basePrice, yearlyGrowth, amplitude } = PRICE_MODELS[assetClass];
  const dayIndex = daysBetween(REFERENCE_DAY, date);
  const wave = Math.cos(dayIndex / 70) + 0.5 * Math.sin(dayIndex / 17) + 0.15 * Math.sin(dayIndex / 2.3);
  return Number((basePrice * Math.exp((yearlyGrowth * dayIndex) / 365 + amplitude * wave)).toFixed(2));
}

/** Writes `rows` as Czech Excel does: Windows-1250, semicolons, decimal commas and dotted dates. */
export function createCsvFile(rows: (string | number)[][]): FileContent {
  const formatCell = (cell: string | number): string =>
    typeof cell === "number"
      ? String(cell).replace(".", ",")
      : cell.replace(/^(\d{4})-(\d\d)-(\d\d)$/, "$3.$2.$1");
  const content = rows.map((row) => `${row.map(formatCell).join(";")}\r\n`).join("");
  return { name: "trh.csv", mediaType: "text/csv", bytes: iconv.encode(content, "windows-1250") };
}

export function createFundsFile(): FileContent {
  return createCsvFile([
    ["Symbol", "ISIN", "Název", "Třída aktiv", "Roční náklady (%)"],
    ...SAMPLE_FUNDS.map((fund) => [
      fund.symbol,
      fund.isin,
      fund.name,
      ASSET_CLASS_NAMES[fund.assetClass].cs,
      fund.yearlyCostPercent,
    ]),
  ]);
}

export function createPricesFile(dates: Day[], getPrice = simulatePrice): FileContent {
  return createCsvFile([
    ["Symbol", "Datum", "Cena"],
    ...dates.flatMap((date) =>
      SAMPLE_FUNDS.map((fund) => [fund.symbol, date, getPrice(fund.assetClass, date)]),
    ),
  ]);
}

export function createDividendFile(
  symbol: string,
  recordOn: Day,
  payOn: Day,
  amountPerUnit: number,
): FileContent {
  return createCsvFile([
    ["Symbol", "Rozhodný den", "Den výplaty", "Dividenda"],
    [symbol, recordOn, payOn, amountPerUnit],
  ]);
}

export function importMarketFile(adviser: Actor, file: FileContent): Promise<MarketDataReport> {
  return adviser.call(operationsEndpoints.importMarketData, {
    files: [file],
    body: { mode: "importWithOutliers" },
  });
}

/** Imports the funds if they are missing, and the prices of each working day since the last prices. */
export async function publishPrices(adviser: Actor, today: Day): Promise<void> {
  const { pricesOn, fundCount } = await adviser.call(operationsEndpoints.getOverview);
  if (fundCount === 0) await importMarketFile(adviser, createFundsFile());
  const lastDay = pricesOn ?? addDays(today, -7);
  const dates = Array.from({ length: daysBetween(lastDay, today) }, (_, index) =>
    addDays(lastDay, index + 1),
  );
  const workingDays = dates.filter(isWorkingDay);
  if (workingDays.length > 0) await importMarketFile(adviser, createPricesFile(workingDays));
}

/** Pays a dividend of the world shares fund today, on the units held at the last prices. */
export async function publishDividend(adviser: Actor, today: Day): Promise<void> {
  const { pricesOn } = await adviser.call(operationsEndpoints.getOverview);
  await importMarketFile(adviser, createDividendFile("SVET", pricesOn ?? today, today, 11.4));
}
