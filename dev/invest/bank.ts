import iconv from "iconv-lite";
import type { Actor } from "@/dev/actor";
import { DEV_SETTINGS } from "@/dev/settings";
import type { Stack } from "@/dev/stack";
import { formatAboDate } from "@/server/payouts/payment-file";
import { getAccountDigits, splitIban } from "@/shared/core/bank-account";
import { addDays, type Day } from "@/shared/core/days";
import type { FileContent } from "@/shared/core/endpoint";
import { operationsEndpoints, type StatementPeriod, type StatementReport } from "@/shared/invest/operations";
import { calculateTotal, payoutEndpoints } from "@/shared/payouts";

// A simulated bank. It writes the ABO/GPC statements that staff would import.

export const SAMPLE_PAYER_IBAN = "CZ0430300000007890000003";
/** The operator's own money, from which cashback is paid. */
const INITIAL_BALANCE_HALER = 10_000_000;

export interface BankRow {
  /** Negative for a debit. */
  amountHaler: number;
  variableSymbol?: string;
  iban?: string;
  name?: string;
  /** Defaults to the statement's closing day. */
  bookedOn?: Day;
  isReversal?: boolean;
}

function padNumber(value: number | string, width: number): string {
  return String(value).replace("-", "").padStart(width, "0");
}

function formatBalance(amountHaler: number): string {
  return padNumber(amountHaler, 14) + (amountHaler < 0 ? "-" : "+");
}

function formatRow(row: BankRow, closingOn: Day): string {
  const { amountHaler, variableSymbol = "", iban = SAMPLE_PAYER_IBAN, name = "", bookedOn = closingOn } = row;
  const [debitCode, creditCode] = row.isReversal ? ["5", "4"] : ["1", "2"];
  return [
    `075${getAccountDigits(DEV_SETTINGS.BANK_ACCOUNT_IBAN)}`,
    getAccountDigits(iban),
    padNumber(0, 13),
    padNumber(amountHaler, 12),
    amountHaler < 0 ? debitCode : creditCode,
    padNumber(variableSymbol, 10),
    `00${splitIban(iban).bankCode}0000`,
    padNumber(0, 10),
    formatAboDate(bookedOn),
    name.slice(0, 20).padEnd(20),
    "00203",
    formatAboDate(bookedOn),
  ].join("");
}

export function createStatementFile(
  { openingOn, closingOn, openingHaler }: Omit<StatementPeriod, "closingHaler">,
  rows: BankRow[],
): FileContent {
  const debitsHaler = calculateTotal(rows.filter((row) => row.amountHaler < 0)).amountHaler;
  const creditsHaler = calculateTotal(rows.filter((row) => row.amountHaler > 0)).amountHaler;
  const header = [
    `074${getAccountDigits(DEV_SETTINGS.BANK_ACCOUNT_IBAN)}`,
    "Opora makléřská".padEnd(20),
    formatAboDate(openingOn),
    formatBalance(openingHaler),
    formatBalance(openingHaler + debitsHaler + creditsHaler),
    `${padNumber(debitsHaler, 14)}0${padNumber(creditsHaler, 14)}0`,
    "001",
    formatAboDate(closingOn).padEnd(20),
  ].join("");
  const content = [header, ...rows.map((row) => formatRow(row, closingOn)), ""].join("\r\n");
  return {
    name: "vypis.gpc",
    mediaType: "application/octet-stream",
    bytes: iconv.encode(content, "windows-1250"),
  };
}

/** The statement from the last imported one to `today`. */
export async function createNextStatement(adviser: Actor, today: Day, rows: BankRow[]): Promise<FileContent> {
  const { lastStatement } = await adviser.call(operationsEndpoints.getOverview);
  const openingOn = lastStatement?.closingOn ?? addDays(today, -1);
  const openingHaler = lastStatement?.closingHaler ?? INITIAL_BALANCE_HALER;
  return createStatementFile({ openingOn, openingHaler, closingOn: today }, rows);
}

export function importStatementFile(adviser: Actor, file: FileContent): Promise<StatementReport> {
  return adviser.call(operationsEndpoints.importStatement, { files: [file], body: { mode: "import" } });
}

/** The debits of confirmed payouts, and one transfer that settles trades and dividends with the custodian. */
export async function listOutstandingTransfers({ services }: Stack): Promise<BankRow[]> {
  const { rows } = await services.database.pool.query<BankRow>(
    `select -amount_haler::float8 as "amountHaler", symbol::text as "variableSymbol", coalesce(iban, $2) as iban
     from payouts where status = 'paid' and debit_count = 0
     union all
     select (select coalesce(sum(cash_haler), 0) from invest_transactions where asset_class is not null)
       - (select coalesce(sum(amount_haler), 0) from bank_movements where kind = 'custodian'), '', $1`,
    [DEV_SETTINGS.CUSTODIAN_IBAN, SAMPLE_PAYER_IBAN],
  );
  return rows.filter((row) => row.amountHaler !== 0);
}

/** Imports the next statement, with `rows` and the outstanding transfers. */
export async function simulateBankDay(
  stack: Stack,
  adviser: Actor,
  rows: BankRow[] = [],
): Promise<StatementReport> {
  const allRows = [...rows, ...(await listOutstandingTransfers(stack))];
  return importStatementFile(adviser, await createNextStatement(adviser, stack.clock.today(), allRows));
}

/** Starts a payout run, downloads its files and confirms it. Returns the files. */
export async function runPayouts(adviser: Actor): Promise<FileContent[]> {
  const { id, files } = await adviser.call(payoutEndpoints.startRun, { body: {} });
  const contents: FileContent[] = [];
  for (const { number } of files)
    contents.push(await adviser.call(payoutEndpoints.downloadFile, { params: { id, number }, body: {} }));
  await adviser.call(payoutEndpoints.confirmRun, { params: { id } });
  return contents;
}
