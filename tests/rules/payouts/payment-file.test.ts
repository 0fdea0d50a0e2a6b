import { expect, test } from "vitest";
import { encodePaymentFile } from "@/server/payouts/payment-file";

function encodeLines(payerIban: string) {
  const bytes = encodePaymentFile({
    payerIban,
    payerName: "Opora makléřská s.r.o.",
    fileNumber: 2,
    createdOn: "2027-01-09",
    dueOn: "2027-01-11",
    items: [
      { symbol: 9_000_000_001, kind: "cashback", iban: "CZ6508000000192000145399", amountHaler: 24_000 },
      { symbol: 9_000_000_002, kind: "withdrawal", iban: "CZ6907101781240000004159", amountHaler: 100_055 },
    ],
  });
  return new TextDecoder("windows-1250").decode(bytes).split("\r\n");
}

test("writes an ABO order for Fio banka in Windows-1250 with CRLF", () => {
  expect(encodeLines("CZ0220100000002700000000")).toEqual([
    "UHL1090127OPORA MAKLERSKA S.R.0000000000001999",
    "1 1501 002000 2010",
    "2 124055 110127",
    "2700000000 19-2000145399 24000 9000000001 08000000  AV:Opora cashback",
    "2700000000 178124-4159 100055 9000000002 07100000  AV:Opora výběr z investic",
    "3 +",
    "5 +",
    "",
  ]);
});

test("writes the 58-character label with the client number for other banks", () => {
  expect(encodeLines("CZ0708000000001234567987")[0]).toBe(
    "UHL1090127OPORA MAKLERSKA S.R.1234567987001999000000000000",
  );
});

test("omits the message prefix for Česká spořitelna", () => {
  expect(encodeLines("CZ0708000000001234567987")[3]).toMatch(/08000000 {2}Opora cashback$/);
});
