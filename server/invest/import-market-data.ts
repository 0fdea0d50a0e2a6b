import { and, eq, or, sql } from "drizzle-orm";
import { fundDividends, fundPrices, funds } from "@/drizzle/schema/invest";
import { buildInsert, insertRows } from "@/server/core/bulk";
import type { Call } from "@/server/core/route";
import type { Scope } from "@/server/core/services";
import { acquireExclusiveMoneyLock } from "@/server/payouts";
import { PAGE_SIZE } from "@/shared/core/endpoint";
import { conflict, found } from "@/shared/core/refusal";
import type { MarketDataReport, operationsEndpoints } from "@/shared/invest/operations";
import { bookDueDividends } from "./dividends";
import { applyPrices } from "./execute-trades";
import { createLineError } from "./file-error";
import { listDividendChanges, listFundChanges, listPriceChanges } from "./market-data-changes";
import {
  type DividendRow,
  type FundRow,
  type MarketData,
  parseMarketData,
  type PriceRow,
} from "./parse-market-data";

interface ImportPlan extends Pick<MarketDataReport, "rows" | "outliers"> {
  /** Must not be called when `rows` is empty. */
  saveChanges: () => Promise<void>;
}

async function planFundImport(scope: Scope, fileRows: FundRow[]): Promise<ImportPlan> {
  const changes = await listFundChanges(scope, fileRows);
  return {
    rows: changes.map(({ symbol, name, yearlyCostPercent }) => ({
      symbol,
      name,
      date: null,
      value: yearlyCostPercent,
    })),
    outliers: [],
    async saveChanges() {
      await scope.db.execute(sql`${buildInsert(funds, changes)} on conflict (asset_class) do update
        set symbol = excluded.symbol, isin = excluded.isin, name = excluded.name,
          yearly_cost_percent = excluded.yearly_cost_percent`);
    },
  };
}

async function planPriceImport(scope: Scope, fileRows: PriceRow[]): Promise<ImportPlan> {
  const futureRow = fileRows.find((row) => row.date > scope.today);
  if (futureRow)
    throw createLineError(futureRow.lineNumber, {
      cs: "datum je v budoucnosti.",
      en: "the date is in the future.",
    });
  const { changes, outliers } = await listPriceChanges(scope, fileRows);
  return {
    rows: changes.map(({ symbol, name, date, price }) => ({ symbol, name, date, value: Number(price) })),
    outliers,
    async saveChanges() {
      await scope.db.execute(sql`${buildInsert(fundPrices, changes)}
        on conflict (date, asset_class) do update set price = excluded.price`);
      await applyPrices(scope, [...new Set(changes.map((row) => row.date))]);
      await bookDueDividends(scope);
    },
  };
}

async function planDividendImport(scope: Scope, fileRows: DividendRow[]): Promise<ImportPlan> {
  const { changes, outliers } = await listDividendChanges(scope, fileRows);
  return {
    rows: changes.map(({ symbol, name, recordOn, amountPerUnit }) => ({
      symbol,
      name,
      date: recordOn,
      value: Number(amountPerUnit),
    })),
    outliers,
    async saveChanges() {
      const { assetClass, recordOn, payOn } = fundDividends;
      for (const row of changes) {
        await scope.db
          .delete(fundDividends)
          .where(and(eq(assetClass, row.assetClass), or(eq(recordOn, row.recordOn), eq(payOn, row.payOn))));
      }
      await insertRows(scope.db, fundDividends, changes);
      await bookDueDividends(scope);
    },
  };
}

function planImport(scope: Scope, data: MarketData): Promise<ImportPlan> {
  switch (data.kind) {
    case "funds":
      return planFundImport(scope, data.rows);
    case "prices":
      return planPriceImport(scope, data.rows);
    case "dividends":
      return planDividendImport(scope, data.rows);
  }
}

export async function importMarketData(
  call: Call<typeof operationsEndpoints.importMarketData>,
): Promise<MarketDataReport> {
  const { mode } = call.body;
  const data = parseMarketData(found(call.files[0]).bytes);
  await acquireExclusiveMoneyLock(call);
  const { rows, outliers, saveChanges } = await planImport(call, data);
  if (mode === "import" && outliers.length > 0) {
    throw conflict("outliers_unconfirmed", {
      cs: "Soubor obsahuje nepravděpodobné hodnoty. Zkontrolujte je a potvrďte.",
      en: "The file holds implausible values. Check and confirm them.",
    });
  }
  if (mode !== "preview" && rows.length > 0) await saveChanges();
  return {
    kind: data.kind,
    rowCount: data.rows.length,
    changedRowCount: rows.length,
    rows: rows.slice(-PAGE_SIZE),
    outliers: outliers.slice(0, PAGE_SIZE),
  };
}
