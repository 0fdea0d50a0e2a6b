import * as z from "zod";
import { addMonths, type Day } from "@/shared/core/days";
import { czk } from "@/shared/core/fields";
import { sum } from "@/shared/core/money";
import { conflict, type Refusal } from "@/shared/core/refusal";
import { ASSET_CLASSES, MODEL_IDS } from "./models";

export const MIN_DEPOSIT_CZK = 500;
export const SUGGESTED_DEPOSIT_CZK = 2000;
/** The amount in a payment code has at most 10 characters, two decimals included. */
const MAX_DEPOSIT_CZK = 9_999_999;
/** Every month has this day. */
export const MAX_RECURRING_DAY = 28;
export const DEFAULT_RECURRING_DAY = 15;

export const depositAmountSchema = czk({
  min: MIN_DEPOSIT_CZK,
  max: MAX_DEPOSIT_CZK,
  tooSmall: {
    cs: `Částka je příliš nízká: minimum ${MIN_DEPOSIT_CZK} Kč.`,
    en: `The amount is too low: minimum ${MIN_DEPOSIT_CZK} CZK.`,
  },
});

export const UNAVAILABLE_MESSAGES = {
  noBankAccount: {
    cs: "Investiční účty zatím neotevíráme, protože provozovatel nenastavil bankovní účet pro vklady.",
    en: "We cannot open investment accounts yet, because the operator has not set a bank account for deposits.",
  },
  noFunds: {
    cs: "Investiční účty zatím neotevíráme, protože provozovatel nenahrál fondy.",
    en: "We cannot open investment accounts yet, because the operator has not loaded the funds.",
  },
};

export const transactionSchema = z.object({
  id: z.int(),
  accountId: z.uuid(),
  /** "shortfall" is the part of a reversed deposit that the operator covers. */
  type: z.enum(["deposit", "withdrawal", "reversal", "buy", "sell", "dividend", "rebalance", "shortfall"]),
  /** Whole koruna, without a sign. */
  amount: z.int(),
  /** The exact change in the account's cash balance. */
  cashHaler: z.int(),
  date: z.iso.date(),
  symbol: z.string().nullable(),
  assetClass: z.enum(ASSET_CLASSES).nullable(),
  units: z.number().nullable(),
  price: z.number().nullable(),
});
export type Transaction = z.infer<typeof transactionSchema>;
export type TransactionType = Transaction["type"];

const holdingSchema = z.object({
  assetClass: z.enum(ASSET_CLASSES),
  symbol: z.string(),
  units: z.number(),
  valueCzk: z.int(),
  /** In per cent, as `targetWeight` is. */
  weight: z.number(),
  targetWeight: z.number(),
});

export const investmentAccountSchema = z.object({
  id: z.uuid(),
  modelId: z.enum(MODEL_IDS),
  status: z.enum(["opening", "active", "closed"]),
  /** The client has asked to close the account, and the sale waits for prices. */
  isClosing: z.boolean(),
  variableSymbol: z.string(),
  /** The operator's account that receives deposits. */
  depositIban: z.string().nullable(),
  recurringCzk: z.int().nullable(),
  /** The day of the month of the standing order. */
  recurringDay: z.int().nullable(),
  valueCzk: z.int(),
  /** The part of `valueCzk` that waits for the next prices. */
  cashCzk: z.int(),
  /** Deposits, less reversed ones. */
  contributionsCzk: z.int(),
  withdrawnCzk: z.int(),
  gainCzk: z.int(),
  gainPercent: z.number(),
  /** The money-weighted return. Null during the first year. */
  yearlyReturnPercent: z.number().nullable(),
  withdrawableCzk: z.int(),
  /** Withdrawals that wait for prices, at their requested amounts. */
  sellingCzk: z.int(),
  /** Proceeds that wait for a payout run. */
  payingHaler: z.int(),
  pricesOn: z.iso.date().nullable(),
  holdings: z.array(holdingSchema),
  history: z.array(z.object({ date: z.iso.date(), valueCzk: z.int(), netContributionsCzk: z.int() })),
  recentTransactions: z.array(transactionSchema),
});
export type InvestmentAccount = z.infer<typeof investmentAccountSchema>;

/** Appends a Luhn check digit, so a mistyped digit never matches another client's account. */
export function createVariableSymbol(serialNumber: number): string {
  const checksum = sum(
    [...String(serialNumber)].reverse().map((digit, index) => {
      const product = Number(digit) * (index % 2 === 0 ? 2 : 1);
      return product > 9 ? product - 9 : product;
    }),
  );
  return `${serialNumber}${(10 - (checksum % 10)) % 10}`;
}

/** The first date after `today` that falls on `dayOfMonth`. */
export function getNextPaymentDay(today: Day, dayOfMonth: number): Day {
  const dayInThisMonth = `${today.slice(0, 8)}${String(dayOfMonth).padStart(2, "0")}`;
  return dayInThisMonth > today ? dayInThisMonth : addMonths(dayInThisMonth, 1);
}

export function isAccountOpen({
  status,
  isClosing,
}: Pick<InvestmentAccount, "status" | "isClosing">): boolean {
  return status !== "closed" && !isClosing;
}

export function createNoOpenAccountError(): Refusal {
  return conflict("no_open_account", {
    cs: "Nemáte otevřený investiční účet.",
    en: "You have no open investment account.",
  });
}

export function createNoPayoutAccountError(): Refusal {
  return conflict("payout_account_needed", {
    cs: "Nejdříve zadejte účet, na který máme peníze poslat.",
    en: "First add the bank account that we should pay to.",
  });
}
