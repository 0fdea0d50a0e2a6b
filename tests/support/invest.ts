import type { Actor } from "@/dev/actor";
import { type BankRow, createNextStatement, importStatementFile } from "@/dev/invest/bank";
import { openInvestmentAccount, savePayoutAccount } from "@/dev/invest/clients";
import { createFundsFile, createPricesFile, importMarketFile } from "@/dev/invest/market";
import { accountEndpoints } from "@/shared/accounts";
import { addDays } from "@/shared/core/days";
import { nextWorkingDay } from "@/shared/core/working-days";
import { investEndpoints, type ModelId } from "@/shared/invest";
import type { ByAssetClass } from "@/shared/invest/models";
import { convertToHaler } from "@/shared/payouts";
import type { TestServer } from "./test-server";

export const CLIENT_IBAN = "CZ5908000000001230000000";

const operators = new WeakMap<TestServer, Promise<Actor>>();

async function createOperator(server: TestServer) {
  const adviser = await server.adviser();
  await importMarketFile(adviser, createFundsFile());
  return adviser;
}

/** The adviser who imports files on `server`. The first call also imports the sample funds. */
export function getOperator(server: TestServer) {
  if (!operators.has(server)) operators.set(server, createOperator(server));
  return operators.get(server);
}

/** Prices and statements only move forward, so this moves a reset clock past those of earlier tests. */
export async function syncClock(server: TestServer) {
  const [{ day }] = await server.sql(
    "select greatest($1, (select max(date) from fund_prices), (select max(closing_on) from bank_statements))::text as day",
    [server.clock.today()],
  );
  server.clock.moveTo(day);
}

export function advanceDays(server: TestServer, dayCount: number) {
  server.clock.moveTo(addDays(server.clock.today(), dayCount));
}

/** Moves the clock to the next working day and imports its prices. A fund that `prices` omits costs 100 CZK. */
export async function tradeNextDay(server: TestServer, prices: Partial<ByAssetClass<number>> = {}) {
  await syncClock(server);
  const date = nextWorkingDay(server.clock.today());
  server.clock.moveTo(date);
  await importMarketFile(
    await getOperator(server),
    createPricesFile([date], (assetClass) => prices[assetClass] ?? 100),
  );
  return date;
}

export async function importBankRows(server: TestServer, rows: BankRow[]) {
  await syncClock(server);
  const operator = await getOperator(server);
  return importStatementFile(operator, await createNextStatement(operator, server.clock.today(), rows));
}

export async function setPayoutAccount(server: TestServer, client: Actor, iban = CLIENT_IBAN) {
  const { emailConfirmed } = await client.call(accountEndpoints.me);
  if (!emailConfirmed) await server.confirmEmail(client);
  return savePayoutAccount(client, iban);
}

/** Opens an account if `client` has none, books the deposit and invests it on the next working day. */
export async function investDeposit(server: TestServer, client: Actor, amountCzk: number) {
  await syncClock(server);
  await getOperator(server);
  const { variableSymbol } =
    (await client.call(investEndpoints.getAccount)) ?? (await openInvestmentAccount(client, "conservative"));
  await importBankRows(server, [
    { variableSymbol, amountHaler: convertToHaler(amountCzk), iban: CLIENT_IBAN, name: client.user.fullName },
  ]);
  await tradeNextDay(server);
}

export async function createInvestor(
  server: TestServer,
  { depositCzk = 0, modelId = "balanced" as ModelId, hasPayoutAccount = false } = {},
) {
  await syncClock(server);
  await getOperator(server);
  const client = await server.client();
  const { id: accountId, variableSymbol } = await openInvestmentAccount(client, modelId);
  if (hasPayoutAccount) await setPayoutAccount(server, client);
  if (depositCzk > 0) await investDeposit(server, client, depositCzk);
  return { ...client, accountId, variableSymbol, getAccount: () => client.call(investEndpoints.getAccount) };
}
