import { legacyHookDecode } from "@exodus/bytes/encoding-lite.js";
import { CsvError, type Options, parse } from "csv-parse/sync";
import type * as z from "zod";
import { formats } from "@/shared/core/format";
import { fold } from "@/shared/core/language";
import { check } from "@/shared/core/problems";
import { createFileError, createLineError } from "./file-error";

const DELIMITERS = [";", ",", "\t"];
const MAX_FILE_BYTES = 2_000_000;
/** Title rows may precede the header. */
const MAX_HEADER_LINE = 20;

/** The accepted headers of each column, in the form that `normalizeLabel` returns. */
export type ColumnHeaders = Record<string, string[]>;

export interface CsvRow {
  lineNumber: number;
  cells: Record<string, string>;
}

/** Drops case, accents, punctuation and a unit in brackets: "Roční náklady (%)" becomes "rocninaklady". */
export function normalizeLabel(label: string): string {
  return fold(label).replace(/\(.{0,10}\)|\[.{0,10}\]|[^a-z]/g, "");
}

/** Czech Excel writes Windows-1250, or Unicode with a byte order mark. */
export function decodeLines(bytes: Uint8Array): string[] {
  if (bytes.length <= MAX_FILE_BYTES) return legacyHookDecode(bytes, "windows-1250").split(/\r\n|\r|\n/);
  throw createFileError({
    cs: `Soubor CSV smí mít nejvýše ${formats.cs.number(MAX_FILE_BYTES / 1e6)} MB.`,
    en: `A CSV file can be at most ${formats.en.number(MAX_FILE_BYTES / 1e6)} MB.`,
  });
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
        records.push({ lineNumber, values: values.map((value) => value.trim()) });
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

function findColumnIndexes(
  values: string[],
  columns: ColumnHeaders,
): [column: string, index: number][] | undefined {
  const labels = values.map(normalizeLabel);
  const indexes = Object.entries(columns).map(([column, headers]): [string, number] => [
    column,
    labels.findIndex((label) => headers.includes(label)),
  ]);
  return indexes.every(([, index]) => index >= 0) ? indexes : undefined;
}

/** Returns the rows under the first header that has all of `columns`, or undefined if there is no such header. */
export function readTable(lines: string[], columns: ColumnHeaders): CsvRow[] | undefined {
  for (const delimiter of DELIMITERS) {
    const candidates = parseRecords(lines.slice(0, MAX_HEADER_LINE), { delimiter, quote: false });
    const header = candidates.find(({ values }) => findColumnIndexes(values, columns));
    const indexes = header && findColumnIndexes(header.values, columns);
    if (!header || !indexes) continue;

    const columnCount = header.values.findLastIndex(Boolean) + 1;
    // Blanking the lines up to the header keeps the line numbers.
    const bodyLines = lines.map((line, index) => (index < header.lineNumber ? "" : line));
    return parseRecords(bodyLines, { delimiter })
      .filter(({ values }) => values.some(Boolean))
      .map(({ lineNumber, values }) => {
        if (values.slice(columnCount).some(Boolean)) {
          throw createLineError(lineNumber, {
            cs: "má více sloupců než záhlaví. Hodnotu, která obsahuje oddělovač, dejte do uvozovek.",
            en: "it has more columns than the header. Put a value that contains the separator in quotation marks.",
          });
        }
        return {
          lineNumber,
          cells: Object.fromEntries(indexes.map(([column, index]) => [column, values[index] ?? ""])),
        };
      });
  }
  return undefined;
}

export function validateRows<Schema extends z.ZodType<object>>(
  rows: CsvRow[],
  schema: Schema,
): (z.output<Schema> & { lineNumber: number })[] {
  return rows.map(({ lineNumber, cells }) => {
    const result = check(schema, cells);
    if (!result.problems) return { ...result.value, lineNumber };
    const problems = Object.entries(result.problems).map(([column, problem]) => ({
      ...problem,
      value: cells[column]?.slice(0, 40),
    }));
    throw createLineError(lineNumber, {
      cs: problems.map(({ value, cs }) => (value ? `„${value}“: ${cs}` : "Chybí hodnota.")).join(" "),
      en: problems.map(({ value, en }) => (value ? `“${value}”: ${en}` : "A value is missing.")).join(" "),
    });
  });
}
