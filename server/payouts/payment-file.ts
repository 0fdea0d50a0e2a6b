import iconv from "iconv-lite";
import { BANK_CODES, formatAccountWithoutBank, splitIban } from "@/shared/core/bank-account";
import type { Day } from "@/shared/core/days";
import { fold } from "@/shared/core/language";
import { calculateTotal, type PayoutKind } from "@/shared/payouts";

const MESSAGES: Record<PayoutKind, string> = {
  cashback: "Opora cashback",
  withdrawal: "Opora výběr z investic",
  refund: "Opora vrácení platby",
};

interface PaymentFile {
  payerIban: string;
  payerName: string;
  fileNumber: number;
  createdOn: Day;
  dueOn: Day;
  items: { symbol: number; kind: PayoutKind; iban: string; amountHaler: number }[];
}

/** `DDMMYY` */
export function formatAboDate(date: Day): string {
  return date.slice(2).split("-").reverse().join("");
}

function formatLabel({ payerIban, payerName, createdOn }: PaymentFile): string {
  const { bankCode, number } = splitIban(payerIban);
  const name = fold(payerName).toUpperCase().slice(0, 20).padEnd(20);
  const clientFields =
    bankCode === BANK_CODES.fio ? "0000000000001999" : `${number.padStart(10, "0")}001999000000000000`;
  return `UHL1${formatAboDate(createdOn)}${name}${clientFields}`;
}

/**
 * An ABO/KPC payment order. Every item names the payer's account, which asks the bank for one debit per item.
 * Statements are reconciled by the symbols of those debits.
 */
export function encodePaymentFile(file: PaymentFile): Uint8Array {
  const { bankCode } = splitIban(file.payerIban);
  const messagePrefix = bankCode === BANK_CODES.ceskaSporitelna ? "" : "AV:";
  const specificSymbol = "";
  const itemLines = file.items.map(({ symbol, kind, iban, amountHaler }) =>
    [
      formatAccountWithoutBank(file.payerIban),
      formatAccountWithoutBank(iban),
      amountHaler,
      symbol,
      `${splitIban(iban).bankCode}0000`,
      specificSymbol,
      messagePrefix + MESSAGES[kind],
    ].join(" "),
  );
  const lines = [
    formatLabel(file),
    `1 1501 ${String(file.fileNumber).padStart(3, "0")}000 ${bankCode}`,
    `2 ${calculateTotal(file.items).amountHaler} ${formatAboDate(file.dueOn)}`,
    ...itemLines,
    "3 +",
    "5 +",
  ];
  return iconv.encode(`${lines.join("\r\n")}\r\n`, "windows-1250");
}
