import { expect, test } from "vitest";
import { type BankRow, createStatementFile } from "@/dev/invest/bank";
import { DEV_SETTINGS } from "@/dev/settings";
import { parseStatements } from "@/server/invest/parse-statement";
import { buildIban } from "@/shared/core/bank-account";

const OWN_DIGITS = "0000002700000000";
const DEPOSIT = {
  amountHaler: 40_000,
  variableSymbol: "11",
  iban: "CZ6508000000192000145399",
  name: "Dvořák, Šimon",
  bookedOn: "2014-01-05",
};
const REVERSALS = [
  { amountHaler: -40_000, isReversal: true },
  { amountHaler: 60_000, isReversal: true },
];

/** Returns one character per byte, so that tests can edit the file as text. */
function createContent(rows: BankRow[], openingHaler = 100_000) {
  const { bytes } = createStatementFile(
    { openingOn: "2014-01-01", closingOn: "2014-02-01", openingHaler },
    rows,
  );
  return Buffer.from(bytes).toString("latin1");
}

function parseContent(content: string, iban = DEV_SETTINGS.BANK_ACCOUNT_IBAN) {
  return parseStatements(Buffer.from(content, "latin1"), iban);
}

function listAmounts(content: string, iban?: string) {
  return parseContent(content, iban)[0].rows.map((row) => row.amountHaler);
}

test("reads each field from its documented position", () => {
  const header = [
    "074",
    OWN_DIGITS,
    "Opora".padEnd(20),
    "260612",
    "00000000019500+",
    "00000000019600+",
    "000000000000000",
    "000000000001000",
    "007",
    "300612",
  ];
  const row = [
    "075",
    OWN_DIGITS,
    "0000192000145399",
    "0001148734530",
    "000000000100",
    "2",
    "0000000011",
    "0008000558",
    "0000000013",
    "000000",
    "Nov\xe1k".padEnd(20),
    "0",
    "0203",
    "270612",
  ];

  expect(parseContent(`${header.join("")}\r\n${row.join("")}`)).toEqual([
    {
      openingOn: "2012-06-26",
      closingOn: "2012-06-30",
      openingHaler: 19_500,
      closingHaler: 19_600,
      rows: [
        {
          bookedOn: "2012-06-27",
          posting: "credit",
          amountHaler: 100,
          variableSymbol: "11",
          counterpartyIban: "CZ6508000000192000145399",
          counterpartyName: "Novák",
        },
      ],
    },
  ]);
});

test("reads a variable symbol of zeros as none", () => {
  expect(parseContent(createContent([{ amountHaler: 1 }]))[0].rows[0].variableSymbol).toBeNull();
});

test("reads negative balances", () => {
  expect(parseContent(createContent(REVERSALS, -100_000))[0]).toMatchObject({
    openingHaler: -100_000,
    closingHaler: -80_000,
  });
});

test("reads posting code 5 as money out and 4 as money in", () => {
  expect(listAmounts(createContent(REVERSALS))).toEqual([-40_000, 60_000]);
});

test("reads posting code 4 as money out and 3 as money in at Česká spořitelna", () => {
  const content = createContent(REVERSALS).replace(
    /^(075.{57})(\d)/gm,
    (_match, start, code) => start + (code - 1),
  );

  expect(listAmounts(content, buildIban("0800", OWN_DIGITS))).toEqual([-40_000, 60_000]);
});

test("restores account numbers from the shuffled order", () => {
  const content = createContent([DEPOSIT])
    .replaceAll(OWN_DIGITS, "0000270000000000")
    .replace("0000192000145399", "9394200015000019");

  expect(parseContent(content)[0].rows[0].counterpartyIban).toBe(DEPOSIT.iban);
});

test.each([
  ["LF line ends", (content) => content.replaceAll("\r", "")],
  ["trimmed lines", (content) => content.replace(/ +\r/g, "\r")],
  ["blank lines and an end-of-file mark", (content) => `\r\n${content}\r\n\x1a`],
  ["076 and 078 records", (content) => `${content}076 detail\r\n078 message\r\n`],
  [
    "a statement of another account",
    (content) => content.replaceAll(OWN_DIGITS, "0000000000012345") + content,
  ],
])("gives the same result with %s", (_variant, transform) => {
  const content = createContent([DEPOSIT]);

  expect(parseContent(transform(content))).toEqual(parseContent(content));
});

test("rejects rows that do not add up to the closing balance", () => {
  const [header] = createContent([DEPOSIT]).split("\r\n");

  expect(() => parseContent(header)).toThrow(/closes at 1,400\sCZK, but its rows add up to 1,000\sCZK/);
});

test("names the line of a truncated row", () => {
  expect(() => parseContent(createContent([DEPOSIT]).slice(0, -10))).toThrow("Line 2");
});

test("rejects a row whose date is shifted by a name in UTF-8", () => {
  const content = createContent([{ ...DEPOSIT, name: "Dvorak" }])
    .replace(/(?<=^074\d{16}).{20}/, "Opora".padEnd(20))
    .replace("Dvorak", Buffer.from("Dvořák").toString("latin1"));

  expect(() => parseContent(content)).toThrow(/Line 2: .* Windows-1250/);
});

test("rejects a file with no statement of the operator's account", () => {
  expect(() => parseContent(createContent([]), DEPOSIT.iban)).toThrow(
    "no statement of account 19-2000145399/0800",
  );
});

test("rejects a file of more than 100,000 lines", () => {
  expect(() => parseContent(createContent([]) + "\n".repeat(100_000))).toThrow("at most 100,000 lines");
});
