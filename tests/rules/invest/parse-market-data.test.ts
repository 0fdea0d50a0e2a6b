import iconv from "iconv-lite";
import { expect, test } from "vitest";
import { parseMarketData } from "@/server/invest/parse-market-data";

function parseRows(content: string, encoding = "windows-1250") {
  return parseMarketData(iconv.encode(content, encoding)).rows.map(({ lineNumber, ...row }) => row);
}

test.each([
  ["commas and ISO dates", "symbol,date,price\nSVET,2027-01-07,2480.5"],
  ["semicolons, decimal commas and Czech dates", "Symbol;Datum;Cena\r\nSVET;7. 1. 2027;2480,50\r\n"],
  ["commas and quoted decimal commas", '"Symbol","Datum","Cena"\n"SVET","07.01.2027","2480,5"'],
  ["tabs", "Symbol\tDatum\tCena\nSVET\t7.1.2027\t2480,5"],
  [
    "a title row and empty rows",
    "Ceny fondů, leden;;\n;;\n\nSymbol;Datum;Cena\n;;\nSVET;7.1.2027;2480,5\n\n;;",
  ],
  ["grouped digits and a currency", "Symbol;Datum;Cena (Kč)\nSVET;7.1.2027;2\u00a0480,50 Kč"],
  ["both number marks", 'Symbol,Date,Price\nSVET,7 Jan 2027,"2,480.50"'],
  ["reordered and extra columns", "Cena;Poznámka;Datum;Symbol\n2480,5;ok;7.1.2027 0:00; svet "],
])("reads prices with %s", (_variant, content) => {
  expect(parseRows(content)).toEqual([{ symbol: "SVET", date: "2027-01-07", price: "2480.5" }]);
});

test.each([
  ["windows-1250", ""],
  ["utf-8", "\uFEFF"],
  ["utf-16le", "\uFEFF"],
])("reads funds in %s", (encoding, byteOrderMark) => {
  const content =
    "Symbol;ISIN;Název;Třída aktiv;Roční náklady\nSVET;XX0000000011;Vltavín Svět;Světové akcie;0,20 %";

  expect(parseRows(byteOrderMark + content, encoding)).toEqual([
    {
      symbol: "SVET",
      isin: "XX0000000011",
      name: "Vltavín Svět",
      assetClass: "worldShares",
      yearlyCostPercent: 0.2,
    },
  ]);
});

test.each([
  ["a header", "Symbol;Rozhodný den;Den výplaty;Dividenda\nSVET;7.1.2027;20.1.2027;1"],
  ["a price", "Symbol;Datum;Cena\nSVET;7.1.2027;2\u00a0480,50 Kč"],
  ["an asset class", "Symbol;ISIN;Name;Asset class;TER\nSVET;XX0000000011;World;Světové akcie;0,2"],
])("names the encoding for accents in %s in UTF-8 without a BOM", (_variant, content) => {
  expect(() => parseRows(content, "utf-8")).toThrow("UTF-8 without a BOM");
});

test("rejects every accent in a fund's name in UTF-8 without a BOM", () => {
  for (const character of "áčďéěíňóřšťúůýžÁČĎÉĚÍŇÓŘŠŤÚŮÝŽäöüß–®€") {
    const content = `Symbol;ISIN;Name;Asset class;TER\nSVET;XX0000000011;A${character};World shares;0,2`;

    expect(() => parseRows(content, "utf-8"), character).toThrow("UTF-8 without a BOM");
  }
});

test("reads UTF-8 without a BOM whose accents are only in the title and in unused columns", () => {
  const content = "Ceny fondů\nSymbol,Datum,Cena (Kč),Poznámka\nSVET,7.1.2027,2480.5,závěr";

  expect(parseRows(content, "utf-8")).toEqual([{ symbol: "SVET", date: "2027-01-07", price: "2480.5" }]);
});

test("drops a NUL from a fund's name", () => {
  const [fund] = parseRows("Symbol;ISIN;Name;Asset class;TER\nSVET;XX0000000011;World\0;World shares;0,2");

  expect(fund.name).toBe("World");
});

test("reads dividends", () => {
  expect(parseRows("Symbol;Rozhodný den;Den výplaty;Dividenda\nSVET;7.1.2027;20.1.2027;1,125")).toEqual([
    { symbol: "SVET", recordOn: "2027-01-07", payOn: "2027-01-20", amountPerUnit: "1.125" },
  ]);
});

test.each([
  [
    "an ambiguous date",
    "Symbol;Datum;Cena\nSVET;01/02/2027;100",
    /Line 2: Datum “01\/02\/2027”. It is unclear/,
  ],
  [
    "an ambiguous number",
    "Symbol;Datum;Cena\nSVET;7.1.2027;2.480\nSTAT;7.1.2027;104,5",
    /Line 2: Cena “2.480”. This could be thousands/,
  ],
  [
    "an unquoted decimal comma between commas",
    "Symbol,Datum,Cena\nSVET,7.1.2027,2480,5",
    /Line 2: it has more columns/,
  ],
  ["a zero price", "Symbol;Datum;Cena\n\nSVET;7.1.2027;0", /Line 3: Cena “0”. Enter a positive number/],
  ["a missing value", "Symbol;Datum;Cena\nSVET;7.1.2027", /Line 2: the column Cena is empty/],
  [
    "an unclosed quotation mark",
    'Symbol;Datum;Cena\nSVET;7.1.2027;1\n"STAT;7.1.2027;1',
    /Line 3: a quotation mark/,
  ],
  [
    "a formula as the symbol",
    "Symbol;Datum;Cena\n=A1;7.1.2027;100",
    /Line 2: Symbol “=A1”. A symbol has only/,
  ],
  [
    "a pay date before the record date",
    "Symbol;Record date;Pay date;Dividend\nSVET;7.1.2027;6.1.2027;1",
    /cannot precede/,
  ],
  ["a thousands comma and no decimals", 'Symbol,Date,Price\nSVET,2027-01-07,"2,480"', /could be thousands/],
  ["no rows", "Symbol;Datum;Cena\n", /no rows under the header/],
  ["no header", "SVET;7.1.2027;100", /We found no header/],
  ["more than 500 kB", " ".repeat(500_001), /at most 500 kB/],
])("rejects a file with %s", (_variant, content, expected) => {
  expect(() => parseRows(content)).toThrow(expected);
});
