import { legacyHookDecode } from "@exodus/bytes/encoding-lite.js";
import { CsvError, type Options, parse } from "csv-parse/sync";
import type * as z from "zod";
import { fold, type Wording } from "@/shared/core/language";
import { check } from "@/shared/core/problems";
import { found, type Refusal } from "@/shared/core/refusal";
import { createFileError, createLineError } from "./file-error";

const DELIMITERS = [";", ",", "\t"];
/** About twenty years of daily prices. */
const MAX_FILE_KILOBYTES = 500;
/** Title rows may precede the header. */
const MAX_HEADER_LINE = 20;
const MAX_QUOTED_LENGTH = 40;
/** Printable ASCII, Czech and German letters, and common signs. A garbled accent falls outside these. */
const CELL_PATTERN = /^[\s!-~áčďéěíňóřšťúůýžÁČĎÉĚÍŇÓŘŠŤÚŮÝŽäöüÖÜß–—„“”’€®™]*$/;

export const ENCODING_ADVICE: Wording = {
  cs: "Diakritiku nepřečteme ze souboru v UTF-8 bez BOM, jak ho ukládají Tabulky Google nebo LibreOffice. Uložte ho v kódování Windows-1250, nebo v Excelu jako CSV UTF-8.",
  en: "We cannot read accents in UTF-8 without a BOM, which Google Sheets and LibreOffice save. Save the file in Windows-1250, or as CSV UTF-8 in Excel.",
};

/** The accepted headers of each column, in the form that `normalizeLabel` returns. */
type ColumnHeaders = Record<string, string[]>;

type ColumnIndexes = [column: string, index: number][];

interface CsvRow {
  lineNumber: number;
  cells: Record<string, string>;
}

export interface CsvTable {
  delimiter: string;
  /** Each column's header as the file spells it. */
  headers: Record<string, string>;
  rows: CsvRow[];
}

/** Drops case, accents, punctuation and a unit in brackets: "Roční náklady (%)" becomes "rocninaklady". */
export function normalizeLabel(label: string): string {
  return fold(label).replace(/\(.{0,10}\)|\[.{0,10}\]|[^a-z]/g, "");
}

/** Czech Excel writes Windows-1250, or Unicode with a byte order mark. */
export function decodeLines(bytes: Uint8Array): string[] {
  if (bytes.length <= 1000 * MAX_FILE_KILOBYTES)
    return legacyHookDecode(bytes, "windows-1250").split(/\r\n|\r|\n/);
  throw createFileError({
    cs: `Soubor CSV smí mít nejvýše ${MAX_FILE_KILOBYTES} kB.`,
    en: `A CSV file can be at most ${MAX_FILE_KILOBYTES} kB.`,
  });
}

/** PostgreSQL cannot store a NUL, so ASCII control characters become spaces. */
function cleanCell(value: string): string {
  return value.replace(/[\x00-\x1f]/g, " ").trim();
}

function parseRecords(lines: string[], options: Options): { lineNumber: number; values: string[] }[] {
  const records: { lineNumber: number; values: string[] }[] = [];
  try {
    parse(lines.join("\n"), {
      ...options,
      relax_column_count: true,
      relax_quotes: true,
      skip_empty_lines: true,
      ltrim: true,
      on_record(values, { lines: lineNumber }) {
        records.push({ lineNumber, values: values.map(cleanCell) });
        return null;
      },
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw createLineError((records.at(-1)?.lineNumber ?? 0) + 1, {
      cs: "uvozovky nejsou uzavřené.",
      en: "a quotation mark is not closed.",
    });
  }
  return records;
}

function findColumnIndexes(values: string[], columns: ColumnHeaders): ColumnIndexes | undefined {
  const labels = values.map(normalizeLabel);
  const indexes = Object.entries(columns).map(([column, headers]): [string, number] => [
    column,
    labels.findIndex((label) => headers.includes(label)),
  ]);
  return indexes.every(([, index]) => index >= 0) ? indexes : undefined;
}

function selectCells(values: string[], indexes: ColumnIndexes): Record<string, string> {
  return Object.fromEntries(indexes.map(([column, index]) => [column, values[index] ?? ""]));
}

/** Returns the table under the first header that has all of `columns`, or undefined if there is no such header. */
export function readTable(lines: string[], columns: ColumnHeaders): CsvTable | undefined {
  for (const delimiter of DELIMITERS) {
    const candidates = parseRecords(lines.slice(0, MAX_HEADER_LINE), { delimiter, quote: false });
    const header = candidates.find(({ values }) => findColumnIndexes(values, columns));
    const indexes = header && findColumnIndexes(header.values, columns);
    if (!header || !indexes) continue;

    // Blanking the lines up to the header keeps the line numbers.
    const bodyLines = lines.map((line, index) => (index < header.lineNumber ? "" : line));
    const records = parseRecords(bodyLines, { delimiter }).filter(({ values }) => values.some(Boolean));
    const columnCount = header.values.findLastIndex(Boolean) + 1;
    const overlongRecord = records.find(({ values }) => values.slice(columnCount).some(Boolean));
    if (overlongRecord) {
      throw createLineError(overlongRecord.lineNumber, {
        cs: "má více sloupců než záhlaví. Hodnotu, která obsahuje oddělovač, dejte do uvozovek.",
        en: "it has more columns than the header. Put a value that contains the separator in quotation marks.",
      });
    }
    if (records.length === 0) {
      throw createFileError({
        cs: "Pod záhlavím nejsou žádné řádky.",
        en: "There are no rows under the header.",
      });
    }
    return {
      delimiter,
      headers: selectCells(header.values, indexes),
      rows: records.map(({ lineNumber, values }) => ({ lineNumber, cells: selectCells(values, indexes) })),
    };
  }
  return undefined;
}

function createCellError(
  { headers }: CsvTable,
  { lineNumber, cells }: CsvRow,
  column: string,
  problem: Wording,
): Refusal {
  const value = cells[column]?.slice(0, MAX_QUOTED_LENGTH);
  return createLineError(lineNumber, {
    cs: value ? `${headers[column]} „${value}“. ${problem.cs}` : `sloupec ${headers[column]} je prázdný.`,
    en: value ? `${headers[column]} “${value}”. ${problem.en}` : `the column ${headers[column]} is empty.`,
  });
}

function assertHasSupportedCharacters(table: CsvTable, row: CsvRow): void {
  for (const [column, value] of Object.entries(row.cells)) {
    if (CELL_PATTERN.test(value)) continue;
    throw createCellError(table, row, column, {
      cs: `Obsahuje nepodporovaný znak. ${ENCODING_ADVICE.cs}`,
      en: `It has an unsupported character. ${ENCODING_ADVICE.en}`,
    });
  }
}

/** Throws for the first invalid cell, naming its line, column and value. */
export function validateRows<Schema extends z.ZodType<object>>(
  table: CsvTable,
  schema: Schema,
): (z.output<Schema> & { lineNumber: number })[] {
  return table.rows.map((row) => {
    assertHasSupportedCharacters(table, row);
    const result = check(schema, row.cells);
    if (!result.problems) return { ...result.value, lineNumber: row.lineNumber };
    const [column, problem] = found(Object.entries(result.problems)[0]);
    throw createCellError(table, row, column, problem);
  });
}
