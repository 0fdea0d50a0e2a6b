import { sql } from "drizzle-orm";
import {
  bigint,
  boolean,
  check,
  date,
  index,
  integer,
  jsonb,
  numeric,
  pgSequence,
  pgTable,
  primaryKey,
  text,
  unique,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { moment, primaryId } from "@/drizzle/columns";
import type { InvestmentAccount, TransactionType } from "@/shared/invest/account";
import type { Instruction } from "@/shared/invest/instructions";
import type { AssetClass, ModelId } from "@/shared/invest/models";
import type { MovementKind } from "@/shared/invest/operations";
import type { Assessment } from "@/shared/invest/suitability";
import { owner, users } from "./accounts";

export const riskAssessments = pgTable("risk_assessments", {
  userId: owner().primaryKey(),
  answers: jsonb().$type<Assessment["answers"]>().notNull(),
  scoredModelId: text().$type<ModelId>().notNull(),
  /** Null if no model is suitable. */
  modelId: text().$type<ModelId>(),
  capReasons: text().array().$type<Assessment["capReasons"]>().notNull(),
  assessedAt: moment().notNull(),
});

export const funds = pgTable("funds", {
  assetClass: text().$type<AssetClass>().primaryKey(),
  symbol: text().notNull(),
  isin: text().notNull(),
  name: text().notNull(),
  yearlyCostPercent: numeric({ mode: "number" }).notNull(),
});

/** A date has either no price or one for every fund. */
export const fundPrices = pgTable(
  "fund_prices",
  {
    date: date().notNull(),
    assetClass: text()
      .$type<AssetClass>()
      .notNull()
      .references(() => funds.assetClass),
    price: numeric().notNull(),
  },
  (table) => [primaryKey({ columns: [table.date, table.assetClass] })],
);

export const fundDividends = pgTable(
  "fund_dividends",
  {
    assetClass: text()
      .$type<AssetClass>()
      .notNull()
      .references(() => funds.assetClass),
    recordOn: date().notNull(),
    payOn: date().notNull(),
    amountPerUnit: numeric().notNull(),
    isBooked: boolean().notNull().default(false),
  },
  (table) => [primaryKey({ columns: [table.assetClass, table.recordOn] })],
);

export const variableSymbolSequence = pgSequence("variable_symbol_sequence", { startWith: 1_000_001 });

/** The balances equal the sums of `investTransactions`. The row outlives its user, as the ledger does. */
export const investmentAccounts = pgTable(
  "investment_accounts",
  {
    id: primaryId(),
    userId: uuid().references(() => users.id, { onDelete: "set null" }),
    modelId: text().$type<ModelId>().notNull(),
    variableSymbol: text().notNull().unique(),
    status: text().$type<InvestmentAccount["status"]>().notNull().default("opening"),
    isClosing: boolean().notNull().default(false),
    cashHaler: bigint({ mode: "number" }).notNull().default(0),
    depositedHaler: bigint({ mode: "number" }).notNull().default(0),
    withdrawnHaler: bigint({ mode: "number" }).notNull().default(0),
    recurringCzk: integer(),
    /** The earliest monthly payment that has not been checked yet. */
    recurringDueOn: date(),
    driftCheckedOn: date().notNull(),
    /** Also the time at which the client accepted the risk. */
    createdAt: moment().notNull(),
  },
  (table) => [
    index().on(table.userId),
    uniqueIndex("investment_accounts_one_open_per_user")
      .on(table.userId)
      .where(sql`status <> 'closed'`),
    check("investment_accounts_cash_not_negative", sql`cash_haler >= 0`),
  ],
);
export type InvestmentAccountRow = typeof investmentAccounts.$inferSelect;

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Drizzle infers the column's type.
const referenceAccount = () => uuid().references(() => investmentAccounts.id);

/** Every account has one row for each asset class. */
export const holdings = pgTable(
  "holdings",
  {
    accountId: referenceAccount().notNull(),
    assetClass: text().$type<AssetClass>().notNull(),
    units: numeric().notNull().default("0"),
  },
  (table) => [
    primaryKey({ columns: [table.accountId, table.assetClass] }),
    check("holdings_units_not_negative", sql`units >= 0`),
  ],
);

export const investInstructions = pgTable(
  "invest_instructions",
  {
    /** The buy instruction of a deposit has the id of its bank movement. */
    id: primaryId(),
    position: bigint({ mode: "number" }).generatedAlwaysAsIdentity(),
    accountId: referenceAccount().notNull(),
    instruction: jsonb().$type<Instruction>().notNull(),
    instructedOn: date().notNull(),
    /** The date of the prices that were used. */
    executedOn: date(),
  },
  (table) => [
    index()
      .on(table.accountId)
      .where(sql`executed_on is null`),
  ],
);

/** The ledger. It is append-only. */
export const investTransactions = pgTable(
  "invest_transactions",
  {
    id: bigint({ mode: "number" }).primaryKey().generatedAlwaysAsIdentity(),
    accountId: referenceAccount().notNull(),
    instructionId: uuid(),
    type: text().$type<TransactionType>().notNull(),
    date: date().notNull(),
    cashHaler: bigint({ mode: "number" }).notNull(),
    assetClass: text().$type<AssetClass>(),
    units: numeric(),
    price: numeric(),
  },
  (table) => [
    index().on(table.accountId, table.date, table.id),
    index()
      .on(table.accountId, table.date)
      .where(sql`type in ('deposit', 'withdrawal', 'reversal')`),
    index().on(table.date),
    index()
      .on(table.type)
      .where(sql`type = 'shortfall'`),
  ],
);

/** An account's value on the last price date of each week, so the chart never replays the ledger. */
export const portfolioValuations = pgTable(
  "portfolio_valuations",
  {
    accountId: referenceAccount().notNull(),
    weekIndex: integer().notNull(),
    date: date().notNull(),
    valueHaler: bigint({ mode: "number" }).notNull(),
    netContributionsHaler: bigint({ mode: "number" }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.accountId, table.weekIndex] })],
);

/** The statement rows of one day. `rowCounts` is keyed by fingerprint. */
export interface DayTally {
  netHaler: number;
  totalRowCount: number;
  rowCounts: Record<string, number>;
}

export const bankStatements = pgTable(
  "bank_statements",
  {
    id: integer().primaryKey().generatedAlwaysAsIdentity(),
    openingOn: date().notNull(),
    closingOn: date().notNull(),
    openingHaler: bigint({ mode: "number" }).notNull(),
    closingHaler: bigint({ mode: "number" }).notNull(),
    /** A statement that continues on `closingOn` numbers its rows from here. */
    closingDayTally: jsonb().$type<DayTally>(),
  },
  (table) => [
    unique("bank_statements_period_unique").on(
      table.closingOn,
      table.closingHaler,
      table.openingOn,
      table.openingHaler,
    ),
  ],
);

export const bankMovements = pgTable(
  "bank_movements",
  {
    id: primaryId(),
    /** The first statement that held the row. */
    statementId: integer()
      .notNull()
      .references(() => bankStatements.id),
    bookedOn: date().notNull(),
    /** A hash of the row's content. It still identifies the row after anonymisation. */
    fingerprint: text().notNull(),
    /** Numbers the rows with the same `bookedOn` and `fingerprint`, from 1. */
    occurrence: integer().notNull(),
    kind: text().$type<MovementKind>().notNull(),
    /** Negative for money that left the account. */
    amountHaler: bigint({ mode: "number" }).notNull(),
    variableSymbol: text(),
    counterpartyIban: text(),
    counterpartyName: text(),
    /** The account that received the deposit, or whose symbol an unmatched payment carries. */
    accountId: referenceAccount(),
    /** Set on a credit and on its reversal once the two are paired. */
    isReversed: boolean().notNull().default(false),
  },
  (table) => [
    unique().on(table.bookedOn, table.fingerprint, table.occurrence),
    index().on(table.variableSymbol),
    index().on(table.kind, table.bookedOn),
  ],
);
export type BankMovementRow = typeof bankMovements.$inferSelect;
