import { beforeAll, beforeEach } from "vitest";
import type { Actor } from "@/dev/actor";
import { type BankRow, createStatementFile, importStatementFile } from "@/dev/invest/bank";
import { resetRateLimits } from "@/dev/invest/rate-limits";
import { runScheduledWork } from "@/server/invest/scheduled-work";
import { investEndpoints } from "@/shared/invest";
import { payoutEndpoints } from "@/shared/payouts";
import { getOperator, setPayoutAccount } from "@/tests/support/invest";
import { serverForFile } from "./server";

// The suites that one test file imports share this server, since starting one takes seconds.

export const server = serverForFile();
export let operator: Actor;

beforeAll(async () => {
  operator = await getOperator(server);
});
beforeEach(deleteMoneyRecords);

/** Prices, statements and payout runs are shared by all users, so each test starts without them. */
export async function deleteMoneyRecords() {
  const tables = [
    "work_items",
    "cashback_entries",
    "payouts",
    "payout_runs",
    "bank_movements",
    "bank_statements",
    "portfolio_valuations",
    "invest_transactions",
    "invest_instructions",
    "holdings",
    "investment_accounts",
    "fund_dividends",
    "fund_prices",
  ];
  await server.sql(tables.map((table) => `delete from ${table}`).join(";"));
  await resetRateLimits(server);
}

export function importStatement(
  openingOn: string,
  closingOn: string,
  openingHaler: number,
  rows: BankRow[] = [],
) {
  return importStatementFile(operator, createStatementFile({ openingOn, closingOn, openingHaler }, rows));
}

export async function listTransactions(client, type: string) {
  const { items } = await client.call(investEndpoints.listTransactions, { query: {} });
  return items.filter((transaction) => transaction.type === type).reverse();
}

export async function listUnits(investor) {
  return (await investor.getAccount()).holdings.map((holding) => holding.units);
}

/** Runs the scheduled work twice at once, as two instances would. */
export function runScheduledWorkOn(day: string) {
  server.clock.moveTo(day);
  return Promise.all([runScheduledWork(server.services), runScheduledWork(server.services)]);
}

export async function createPayee() {
  const client = await server.client();
  await setPayoutAccount(server, client);
  return client;
}

export async function getPayableHaler(query = {}) {
  return (await operator.call(payoutEndpoints.previewRun, { query })).total.amountHaler;
}
