import { Decimal } from "decimal.js";
import * as z from "zod";
import type { Day } from "@/shared/core/days";
import { day, percent, text } from "@/shared/core/fields";
import { formats } from "@/shared/core/format";
import type { Language } from "@/shared/core/language";
import { across, reject, says } from "@/shared/core/problems";
import { readAmount, readDecimal } from "@/shared/core/typed-text";
import type { Fund } from "@/shared/invest/endpoints";
import { ASSET_CLASS_NAMES, ASSET_CLASSES } from "@/shared/invest/models";
import { MAX_PRICE_CZK } from "@/shared/invest/trading";
import { createFileError } from "./file-error";
import {
  type CsvTable,
  decodeLines,
  ENCODING_ADVICE,
  normalizeLabel,
  readTable,
  validateRows,
} from "./read-csv";

const MIN_PRICE_CZK = 0.0001;
const PRICE_DECIMALS = 8;
const MAX_YEARLY_COST_PERCENT = 5;
/** A unit price can have three decimals, so the mark in "1,234" could be a decimal or a thousands separator. */
const AMBIGUOUS_NUMBER_PATTERN = /^\D*[1-9]\d{0,2}[.,]\d{3}[^\d.,]*$/;

const SYMBOL_HEADERS = ["symbol", "ticker"];
const FUND_HEADERS = {
  symbol: SYMBOL_HEADERS,
  isin: ["isin"],
  name: ["nazev", "name"],
  assetClass: ["tridaaktiv", "assetclass"],
  yearlyCostPercent: ["rocninaklady", "yearlycost", "ter"],
};
const PRICE_HEADERS = {
  symbol: SYMBOL_HEADERS,
  date: ["datum", "date"],
  price: ["cena", "price", "kurz", "nav"],
};
const DIVIDEND_HEADERS = {
  symbol: SYMBOL_HEADERS,
  recordOn: ["rozhodnyden", "recorddate"],
  payOn: ["denvyplaty", "paydate"],
  amountPerUnit: ["dividenda", "dividend"],
};

const symbolCell = text(20)
  .transform((value) => value.toUpperCase())
  .refine(
    (value) => /^[A-Z\d][A-Z\d.-]*$/.test(value),
    says({
      cs: "Symbol smí mít jen písmena, číslice, tečku a pomlčku.",
      en: "A symbol has only letters, digits, dots and hyphens.",
    }),
  );

const isinCell = text(20)
  .transform((value) => value.toUpperCase())
  .refine(
    (value) => /^[A-Z]{2}[A-Z\d]{9}\d$/.test(value),
    says({
      cs: "ISIN má 12 znaků a začíná kódem země.",
      en: "An ISIN has 12 characters and starts with a country code.",
    }),
  );

function listAssetClassNames(language: Language): string {
  return formats[language].list(ASSET_CLASSES.map((assetClass) => ASSET_CLASS_NAMES[assetClass][language]));
}

const assetClassCell = text().transform((value, context) => {
  const assetClass = ASSET_CLASSES.find((candidate) =>
    Object.values(ASSET_CLASS_NAMES[candidate]).map(normalizeLabel).includes(normalizeLabel(value)),
  );
  return (
    assetClass ??
    reject(context, {
      cs: `Třídy aktiv jsou ${listAssetClassNames("cs")}.`,
      en: `The asset classes are ${listAssetClassNames("en")}.`,
    })
  );
});

/** A spreadsheet appends midnight to a cell that is formatted as date and time. */
const dateCell = z
  .string()
  .transform((value) => value.replace(/[ T]0?0:00(:00)?$/, ""))
  .pipe(day);

/** The decimal marks that the unambiguous cells of `column` use, or else the one that goes with the delimiter. */
function listDecimalMarks({ rows, delimiter }: CsvTable, column: string): string[] {
  const marks = rows
    .map(({ cells }) => cells[column] ?? "")
    .filter((value) => !AMBIGUOUS_NUMBER_PATTERN.test(value))
    .flatMap((value) => /([.,])[^.,]*$/.exec(value)?.[1] ?? []);
  if (marks.length > 0) return [...new Set(marks)];
  return [delimiter === "," ? "." : ","];
}

/** Outputs a decimal string. */
function createAmountCell(table: CsvTable, column: string): z.ZodType<string, string> {
  const decimalMarks = listDecimalMarks(table, column);
  return text(40).transform((value, context) => {
    if (AMBIGUOUS_NUMBER_PATTERN.test(value) && !decimalMarks.every((mark) => value.includes(mark))) {
      return reject(context, {
        cs: "Není jasné, zda jde o tisíce, nebo o desetinná místa. Pište čísla bez oddělovače tisíců.",
        en: "This could be thousands or decimals. Write numbers without a thousands separator.",
      });
    }
    const amount = readDecimal(value) ?? readAmount(value);
    if (amount && amount >= MIN_PRICE_CZK && amount <= MAX_PRICE_CZK) {
      return new Decimal(amount).toDecimalPlaces(PRICE_DECIMALS).toFixed();
    }
    return reject(context, {
      cs: `Zadejte kladné číslo do ${formats.cs.money(MAX_PRICE_CZK)}, jen číslicemi.`,
      en: `Enter a positive number up to ${formats.en.money(MAX_PRICE_CZK)}, in plain digits.`,
    });
  });
}

interface Row {
  lineNumber: number;
  symbol: string;
}
export type FundRow = Row & Fund;
export type PriceRow = Row & { date: Day; price: string };
export type DividendRow = Row & { recordOn: Day; payOn: Day; amountPerUnit: string };

export type MarketData =
  | { kind: "funds"; rows: FundRow[] }
  | { kind: "prices"; rows: PriceRow[] }
  | { kind: "dividends"; rows: DividendRow[] };

function validateFunds(table: CsvTable): FundRow[] {
  const yearlyCostPercent = percent({ max: MAX_YEARLY_COST_PERCENT });
  return validateRows(
    table,
    z.object({
      symbol: symbolCell,
      isin: isinCell,
      name: text(),
      assetClass: assetClassCell,
      yearlyCostPercent,
    }),
  );
}

function validatePrices(table: CsvTable): PriceRow[] {
  return validateRows(
    table,
    z.object({ symbol: symbolCell, date: dateCell, price: createAmountCell(table, "price") }),
  );
}

function validateDividends(table: CsvTable): DividendRow[] {
  const schema = z
    .object({
      symbol: symbolCell,
      recordOn: dateCell,
      payOn: dateCell,
      amountPerUnit: createAmountCell(table, "amountPerUnit"),
    })
    .check(
      across(
        ["payOn", "recordOn"],
        ({ payOn, recordOn }) =>
          payOn < recordOn && {
            cs: "Den výplaty nemůže předcházet rozhodnému dni.",
            en: "The pay date cannot precede the record date.",
          },
      ),
    );
  return validateRows(table, schema);
}

/** The header decides which kind of data the file holds. */
export function parseMarketData(bytes: Uint8Array): MarketData {
  const lines = decodeLines(bytes);
  const fundTable = readTable(lines, FUND_HEADERS);
  if (fundTable) return { kind: "funds", rows: validateFunds(fundTable) };
  const dividendTable = readTable(lines, DIVIDEND_HEADERS);
  if (dividendTable) return { kind: "dividends", rows: validateDividends(dividendTable) };
  const priceTable = readTable(lines, PRICE_HEADERS);
  if (priceTable) return { kind: "prices", rows: validatePrices(priceTable) };
  throw createFileError({
    cs: `Nenašli jsme záhlaví. ${ENCODING_ADVICE.cs} Ceny mají sloupce Symbol, Datum a Cena; dividendy Symbol, Rozhodný den, Den výplaty a Dividenda; fondy Symbol, ISIN, Název, Třída aktiv a Roční náklady.`,
    en: `We found no header. ${ENCODING_ADVICE.en} Prices have the columns Symbol, Date and Price; dividends Symbol, Record date, Pay date and Dividend; funds Symbol, ISIN, Name, Asset class and Yearly cost.`,
  });
}
