import * as z from "zod";
import { bankAccountSchema } from "@/shared/core/bank-account";
import { byId, endpoint } from "@/shared/core/endpoint";
import { day, longText, text } from "@/shared/core/fields";
import { totalSchema } from "@/shared/payouts";

export const PAYMENT_WORK_KIND = "payment";

/** How a statement row is booked. An adviser resolves "unmatched" to "deposit", "refunded" or "operator". */
export const MOVEMENT_KINDS = [
  "deposit",
  "unmatched",
  "refunded",
  "operator",
  "reversal",
  "payout",
  "returnedPayout",
  "duplicatePayout",
  "custodian",
  "otherDebit",
] as const;
export type MovementKind = (typeof MOVEMENT_KINDS)[number];

/** No statement covers the time between these two days. */
const statementGapSchema = z.object({ after: z.iso.date(), before: z.iso.date(), differenceHaler: z.int() });
export type StatementGap = z.infer<typeof statementGapSchema>;

const statementPeriodSchema = z.object({
  openingOn: z.iso.date(),
  closingOn: z.iso.date(),
  openingHaler: z.int(),
  closingHaler: z.int(),
});
export type StatementPeriod = z.infer<typeof statementPeriodSchema>;

const statementReportSchema = statementPeriodSchema.extend({
  /** Rows that an earlier import has already booked. */
  knownRowCount: z.int(),
  /** The new rows, by kind. Debits are negative. */
  kinds: z.array(totalSchema.extend({ kind: z.enum(MOVEMENT_KINDS) })),
  /** Payouts that the bank did not execute, and that go back to waiting. */
  unpaid: totalSchema,
  gaps: z.array(statementGapSchema),
});
export type StatementReport = z.infer<typeof statementReportSchema>;

const marketDataReportSchema = z.object({
  kind: z.enum(["funds", "prices", "dividends"]),
  rowCount: z.int(),
  /** Rows that are new or differ from the stored ones. */
  changedRowCount: z.int(),
  /** The last page of changed rows. `value` is the yearly cost, the price or the dividend per unit. */
  rows: z.array(
    z.object({ symbol: z.string(), name: z.string(), date: z.iso.date().nullable(), value: z.number() }),
  ),
  /** The first page of implausible rows. `percent` is relative to the previous price. */
  outliers: z.array(z.object({ symbol: z.string(), date: z.iso.date(), percent: z.number() })),
});
export type MarketDataReport = z.infer<typeof marketDataReportSchema>;

/** What staff must take up with the bank: a second debit, a missing one, and a reversal of no known credit. */
export const DISCREPANCY_KINDS = ["duplicatePayout", "undebitedPayout", "unpairedReversal"] as const;

const operationsOverviewSchema = z.object({
  hasBankAccount: z.boolean(),
  lastStatement: statementPeriodSchema.nullable(),
  gaps: z.array(statementGapSchema),
  unmatchedCount: z.int(),
  fundCount: z.int(),
  pricesOn: z.iso.date().nullable(),
  pendingInstructionCount: z.int(),
  /** The total that the operator has covered for reversed deposits. */
  shortfallHaler: z.int(),
  discrepanciesHaler: z.record(z.enum(DISCREPANCY_KINDS), z.int()),
  /** The latest days with trades. A positive `netHaler` is owed to the custodian. */
  tradeDays: z.array(z.object({ date: z.iso.date(), netHaler: z.int() })),
});
export type OperationsOverview = z.infer<typeof operationsOverviewSchema>;

const unmatchedPaymentSchema = z.object({
  kind: z.enum(MOVEMENT_KINDS),
  isReversed: z.boolean(),
  reason: z.enum(["unknownSymbol", "belowMinimum", "closedAccount"]),
  /** A refund of this payment came back from the bank. */
  isRefundReturned: z.boolean(),
  /** It may be booked as the operator's own money. */
  canKeep: z.boolean(),
  bookedOn: z.iso.date(),
  amountHaler: z.int(),
  variableSymbol: z.string().nullable(),
  counterpartyIban: z.string().nullable(),
  counterpartyName: z.string().nullable(),
  /** The symbol of the open account that the payment most likely belongs to. */
  suggestedSymbol: z.string().nullable(),
});
export type UnmatchedPayment = z.infer<typeof unmatchedPaymentSchema>;

const fileImport = {
  method: "POST",
  access: "adviser",
  files: { least: 1, most: 1, format: "raw" },
} as const;
const paymentAction = { method: "POST", access: "adviser", params: byId } as const;

export const operationsEndpoints = {
  getOverview: endpoint({
    summary: "The state of statements, prices and orders",
    method: "GET",
    path: "/adviser/operations",
    access: "adviser",
    output: operationsOverviewSchema,
  }),
  importStatement: endpoint({
    ...fileImport,
    summary: "Preview or import an ABO/GPC bank statement",
    path: "/adviser/statements",
    body: z.object({ mode: z.enum(["preview", "import"]) }),
    output: statementReportSchema,
  }),
  importMarketData: endpoint({
    ...fileImport,
    summary: "Preview or import a CSV file of funds, prices or dividends",
    path: "/adviser/market-data",
    body: z.object({ mode: z.enum(["preview", "import", "importWithOutliers"]) }),
    output: marketDataReportSchema,
  }),
  downloadOrders: endpoint({
    summary: "One day's net orders for the custodian, as CSV",
    method: "GET",
    path: "/adviser/orders/:date",
    access: "adviser",
    params: z.object({ date: day }),
    output: "file",
  }),
  getPayment: endpoint({
    ...paymentAction,
    summary: "The unmatched payment of a work item",
    method: "GET",
    path: "/adviser/queue/:id/payment",
    output: unmatchedPaymentSchema,
  }),
  assignPayment: endpoint({
    ...paymentAction,
    summary: "Book an unmatched payment as a deposit",
    path: "/adviser/queue/:id/payment/assign",
    body: z.object({
      variableSymbol: text(20).transform((input) => input.replace(/\s/g, "").replace(/^0+(?=.)/, "")),
    }),
  }),
  refundPayment: endpoint({
    ...paymentAction,
    summary: "Return an unmatched payment with the next payout run",
    path: "/adviser/queue/:id/payment/refund",
  }),
  redirectRefund: endpoint({
    ...paymentAction,
    summary: "Send a refund that came back to another account of the payer",
    path: "/adviser/queue/:id/payment/redirect",
    body: z.object({ iban: bankAccountSchema, note: longText(500) }),
  }),
  keepPayment: endpoint({
    ...paymentAction,
    summary: "Book an unmatched payment as the operator's own money, such as interest",
    path: "/adviser/queue/:id/payment/keep",
  }),
};
