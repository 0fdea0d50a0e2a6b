import { text, type TextField } from "./fields";
import type { Wording } from "./language";
import { sum } from "./money";
import { reject } from "./problems";

// Czech account numbers and IBANs, as Decree 169/2011 defines them.

/** The banks whose file formats differ from the others. */
export const BANK_CODES = { ceskaSporitelna: "0800", fio: "2010" };

/** The weights of the modulo 11 check, from the rightmost digit. */
const CHECKSUM_WEIGHTS = [1, 2, 4, 8, 5, 10, 9, 7, 3, 6];
const ACCOUNT_NUMBER_PATTERN = /^(?:(\d{1,6})-)?(\d{2,10})\/(\d{4})$/;
const CZECH_IBAN_PATTERN = /^CZ\d{22}$/;
const FOREIGN_IBAN_PATTERN = /^(?!CZ)[A-Z]{2}\d\d[A-Z\d]{11,30}$/;

const ERRORS = {
  format: {
    cs: "Zadejte číslo účtu i s kódem banky, například 19-2000145399/0800, nebo český IBAN.",
    en: "Enter an account number with its bank code, such as 19-2000145399/0800, or a Czech IBAN.",
  },
  foreign: {
    cs: "Peníze posíláme jen na účty u českých bank.",
    en: "We only pay to accounts at Czech banks.",
  },
  checksum: {
    cs: "Takový účet neexistuje. Zkontrolujte, zda v čísle není překlep.",
    en: "There is no such account. Check the number for a typo.",
  },
} satisfies Record<string, Wording>;

/** `prefix` and `number` have no leading zeros, so `prefix` may be empty. */
export function splitIban(iban: string): { bankCode: string; prefix: string; number: string } {
  return {
    bankCode: iban.slice(4, 8),
    prefix: iban.slice(8, 14).replace(/^0+/, ""),
    number: iban.slice(14).replace(/^0+/, ""),
  };
}

/** `accountDigits` is the prefix padded to 6 digits, followed by the number padded to 10. */
export function buildIban(bankCode: string, accountDigits: string): string {
  // 123500 is "CZ00" with each letter replaced by its number.
  const remainder = BigInt(`${bankCode}${accountDigits}123500`) % 97n;
  return `CZ${String(98n - remainder).padStart(2, "0")}${bankCode}${accountDigits}`;
}

/** The 16 digits that `buildIban` takes as `accountDigits`. */
export function getAccountDigits(iban: string): string {
  return iban.slice(8);
}

function hasValidMod11(digits: string): boolean {
  const products = CHECKSUM_WEIGHTS.map((weight, index) => weight * Number(digits.at(-1 - index) ?? 0));
  return sum(products) % 11 === 0;
}

/** An IBAN can pass modulo 97 while its account fails modulo 11, so both are checked. */
function hasValidChecksums(iban: string): boolean {
  const { bankCode, prefix, number } = splitIban(iban);
  const hasValidMod97 = buildIban(bankCode, getAccountDigits(iban)) === iban;
  return hasValidMod97 && number !== "" && hasValidMod11(prefix) && hasValidMod11(number);
}

function convertToIban(account: string): string {
  const [, prefix = "", number, bankCode] = ACCOUNT_NUMBER_PATTERN.exec(account) ?? [];
  if (!number || !bankCode) return account;
  return buildIban(bankCode, prefix.padStart(6, "0") + number.padStart(10, "0"));
}

/** Accepts a Czech IBAN or account number and outputs the IBAN. */
export const bankAccountSchema: TextField = text(60).transform((input, context) => {
  const iban = convertToIban(input.replace(/\s/g, "").replace(/[−–—]/g, "-").toUpperCase());
  if (FOREIGN_IBAN_PATTERN.test(iban)) return reject(context, ERRORS.foreign);
  if (!CZECH_IBAN_PATTERN.test(iban)) return reject(context, ERRORS.format);
  return hasValidChecksums(iban) ? iban : reject(context, ERRORS.checksum);
});

/** `19-2000145399` */
export function formatAccountWithoutBank(iban: string): string {
  const { prefix, number } = splitIban(iban);
  return prefix ? `${prefix}-${number}` : number;
}

/** `19-2000145399/0800` */
export function formatAccountNumber(iban: string): string {
  return `${formatAccountWithoutBank(iban)}/${splitIban(iban).bankCode}`;
}

/** `••••5399/0800` */
export function maskAccountNumber(iban: string): string {
  return `••••${iban.slice(-4)}/${splitIban(iban).bankCode}`;
}
