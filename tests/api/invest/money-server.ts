import { beforeEach } from "vitest";
import { resetRateLimits } from "@/dev/invest/rate-limits";
import { serverForFile } from "@/tests/api/server";

/** Prices, statements and payout runs are shared by all users, so each test starts without them. */
export function createMoneyServer() {
  const server = serverForFile();
  beforeEach(() => deleteMoneyRecords(server));
  return server;
}

export async function deleteMoneyRecords(server) {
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
