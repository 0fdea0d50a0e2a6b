import { legacyHookDecode } from "@exodus/bytes/encoding-lite.js";
import {
  BANK_CODES,
  buildIban,
  formatAccountNumber,
  getAccountDigits,
  splitIban,
} from "@/shared/core/bank-account";
import { type Day, isDay } from "@/shared/core/days";
import { formats } from "@/shared/core/format";
import type { StatementPeriod } from "@/shared/invest/operations";
import { calculateTotal } from "@/shared/payouts";
import { createFileError, createLineError } from "./file-error";

// Parses the ABO/GPC format, which docs/bank-and-prices.md describes.

const MAX_LINE_COUNT = 100_000;
const MAX_STATEMENT_COUNT = 400;

const HEADER_PATTERN = /^074\d{16}.{20}\d{20}[-+]\d{14}[-+].{33}\d{6}/;
/** Digits past the last field mean that a multi-byte encoding has shifted the date. */
const ROW_PATTERN = /^075\d{32}.{13}\d{49}.{25}\d{6}(?!\d+$)/;
/** Blank lines, the DOS end-of-file mark, and the records that only add text to a row. */
const IGNORED_PATTERN = /^(07[689]|[\s\x1a]*$)/;

/** For each digit of the standard order, its index in the shuffled order that some banks write. */
const SHUFFLED_INDEXES = [10, 11, 12, 13, 14, 15, 4, 5, 6, 7, 8, 3, 9, 1, 2, 0];

type Posting = "debit" | "credit" | "debitReversal" | "creditReversal";
const POSTING_CODES: Record<string, Posting> = {
  1: "debit",
  2: "credit",
  4: "debitReversal",
  5: "creditReversal",
};
const SPORITELNA_POSTING_CODES: Record<string, Posting> = {
  1: "debit",
  2: "credit",
  3: "debitReversal",
  4: "creditReversal",
};

export interface StatementRow {
  bookedOn: Day;
  posting: Posting;
  /** Negative for money that left the account. */
  amountHaler: number;
  variableSymbol: string | null;
  counterpartyIban: string | null;
  counterpartyName: string | null;
}

export interface Statement extends StatementPeriod {
  rows: StatementRow[];
}

interface Line {
  number: number;
  text: string;
}

/** `start` and `end` are inclusive and count from 1, as the banks' manuals do. */
function readField({ text }: Line, start: number, end: number): string {
  return text.slice(start - 1, end);
}

function readDate(line: Line, start: number): Day {
  const digits = readField(line, start, start + 5);
  const date = digits.replace(/(..)(..)(..)/, "20$3-$2-$1");
  if (isDay(date)) return date;
  throw createLineError(line.number, {
    cs: `„${digits}“ není platné datum.`,
    en: `“${digits}” is not a valid date.`,
  });
}

function readBalance(line: Line, start: number): number {
  const amountHaler = Number(readField(line, start, start + 13));
  return readField(line, start + 14, start + 14) === "-" ? -amountHaler : amountHaler;
}

function unshuffleDigits(digits: string): string {
  return SHUFFLED_INDEXES.map((index) => digits[index]).join("");
}

function parseRow(line: Line, ownIban: string): StatementRow {
  const isSporitelna = splitIban(ownIban).bankCode === BANK_CODES.ceskaSporitelna;
  const postingCode = readField(line, 61, 61);
  const posting = (isSporitelna ? SPORITELNA_POSTING_CODES : POSTING_CODES)[postingCode];
  if (!posting) {
    throw createLineError(line.number, {
      cs: `kód účtování ${postingCode} u této banky neznáme.`,
      en: `posting code ${postingCode} is unknown for this bank.`,
    });
  }
  const isShuffled = readField(line, 4, 19) !== getAccountDigits(ownIban);
  const accountDigits = isShuffled ? unshuffleDigits(readField(line, 20, 35)) : readField(line, 20, 35);
  const sign = posting === "credit" || posting === "debitReversal" ? 1 : -1;
  return {
    bookedOn: readDate(line, 123),
    posting,
    amountHaler: sign * Number(readField(line, 49, 60)),
    variableSymbol: readField(line, 62, 71).replace(/^0+/, "") || null,
    counterpartyIban: Number(accountDigits) ? buildIban(readField(line, 74, 77), accountDigits) : null,
    counterpartyName:
      readField(line, 98, 117)
        .replace(/\p{Cc}/gu, " ")
        .trim() || null,
  };
}

function assertIsBalanced(header: Line, { openingHaler, closingHaler, rows }: Statement): void {
  const expectedHaler = openingHaler + calculateTotal(rows).amountHaler;
  if (expectedHaler === closingHaler) return;
  throw createLineError(header.number, {
    cs: `výpis končí zůstatkem ${formats.cs.haler(closingHaler)}, ale jeho položky dávají ${formats.cs.haler(expectedHaler)}. Stáhněte ho z banky znovu.`,
    en: `the statement closes at ${formats.en.haler(closingHaler)}, but its rows add up to ${formats.en.haler(expectedHaler)}. Download it from the bank again.`,
  });
}

function splitIntoBlocks(bytes: Uint8Array): { header: Line; rowLines: Line[] }[] {
  const texts = legacyHookDecode(bytes, "windows-1250").split(/\r\n|\r|\n/, MAX_LINE_COUNT + 1);
  const blocks: { header: Line; rowLines: Line[] }[] = [];
  for (const [index, text] of texts.entries()) {
    const line = { number: index + 1, text };
    const block = blocks.at(-1);
    if (HEADER_PATTERN.test(text)) blocks.push({ header: line, rowLines: [] });
    else if (block && ROW_PATTERN.test(text)) block.rowLines.push(line);
    else if (!IGNORED_PATTERN.test(text)) {
      throw createLineError(line.number, {
        cs: "toto není záznam výpisu ABO/GPC v kódování Windows-1250. Nahrajte soubor tak, jak ho vydala banka.",
        en: "this is not an ABO/GPC statement record in Windows-1250. Upload the file as the bank issued it.",
      });
    }
  }
  if (texts.length <= MAX_LINE_COUNT && blocks.length <= MAX_STATEMENT_COUNT) return blocks;
  throw createFileError({
    cs: `Soubor smí mít nejvýše ${formats.cs.number(MAX_LINE_COUNT)} řádků a ${MAX_STATEMENT_COUNT} výpisů.`,
    en: `A file can hold at most ${formats.en.number(MAX_LINE_COUNT)} lines and ${MAX_STATEMENT_COUNT} statements.`,
  });
}

/** Returns the statements of `ownIban`, each checked against its balances. Those of other accounts are skipped. */
export function parseStatements(bytes: Uint8Array, ownIban: string): Statement[] {
  const blocks = splitIntoBlocks(bytes).filter(({ header }) => {
    const digits = readField(header, 4, 19);
    return [digits, unshuffleDigits(digits)].includes(getAccountDigits(ownIban));
  });
  if (blocks.length === 0) {
    throw createFileError({
      cs: `V souboru není výpis z účtu ${formatAccountNumber(ownIban)}.`,
      en: `The file holds no statement of account ${formatAccountNumber(ownIban)}.`,
    });
  }
  return blocks.map(({ header, rowLines }) => {
    const statement = {
      openingOn: readDate(header, 40),
      closingOn: readDate(header, 109),
      openingHaler: readBalance(header, 46),
      closingHaler: readBalance(header, 61),
      rows: rowLines.map((line) => parseRow(line, ownIban)),
    };
    assertIsBalanced(header, statement);
    return statement;
  });
}
