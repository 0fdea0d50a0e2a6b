import { randomUUID } from "node:crypto";
import { and, eq, ne, sql } from "drizzle-orm";
import { holdings, type InvestmentAccountRow, investmentAccounts } from "@/drizzle/schema/invest";
import { lockUser, updateUser } from "@/server/accounts";
import type { Call } from "@/server/core/route";
import type { Scope } from "@/server/core/services";
import { acquireSharedMoneyLock, findPayoutAccount } from "@/server/payouts";
import { requireAdult } from "@/shared/accounts";
import { conflict, found } from "@/shared/core/refusal";
import type { investEndpoints as endpoints } from "@/shared/invest";
import {
  createNoOpenAccountError,
  createNoPayoutAccountError,
  createVariableSymbol,
  getNextPaymentDay,
  type InvestmentAccount,
  isAccountOpen,
  UNAVAILABLE_MESSAGES,
} from "@/shared/invest/account";
import { createWithdrawal } from "@/shared/invest/instructions";
import { ASSET_CLASSES } from "@/shared/invest/models";
import { assertModelIsSuitable } from "@/shared/invest/suitability";
import { addInstructions } from "./ledger";
import { findPortfolio, findPortfolioState } from "./portfolio";
import { findAssessment, getProposal } from "./proposal";

export const NO_RECURRING_DEPOSIT = { recurringCzk: null, recurringDueOn: null };

/** Returns the user's account that is not closed yet. */
async function lockAccount(scope: Scope, userId: string): Promise<InvestmentAccountRow | undefined> {
  await acquireSharedMoneyLock(scope);
  await lockUser(scope, userId);
  const [account] = await scope.db
    .select()
    .from(investmentAccounts)
    .where(and(eq(investmentAccounts.userId, userId), ne(investmentAccounts.status, "closed")));
  return account;
}

async function lockOpenAccount(scope: Scope, userId: string): Promise<InvestmentAccountRow> {
  const account = await lockAccount(scope, userId);
  if (!account || !isAccountOpen(account)) throw createNoOpenAccountError();
  return account;
}

async function updateAccount(
  { db }: Scope,
  id: string,
  changes: Partial<InvestmentAccountRow>,
): Promise<void> {
  await db.update(investmentAccounts).set(changes).where(eq(investmentAccounts.id, id));
}

async function assertHasPayoutAccount(scope: Scope, userId: string): Promise<void> {
  if (!(await findPayoutAccount(scope, userId))) throw createNoPayoutAccountError();
}

export async function openAccount(call: Call<typeof endpoints.openAccount>): Promise<InvestmentAccount> {
  const { db, user, body } = call;
  if (await lockAccount(call, user.id)) {
    throw conflict("account_exists", {
      cs: "Investiční účet už máte.",
      en: "You already have an investment account.",
    });
  }
  const { assessment, unavailableReason } = await getProposal(call, user.id);
  if (unavailableReason) throw conflict("invest_unavailable", UNAVAILABLE_MESSAGES[unavailableReason]);
  assertModelIsSuitable(body.modelId, assessment);
  requireAdult(body.holder.birthDate, call.today, "holder.birthDate");
  await updateUser(call, user.id, body.holder);

  const id = randomUUID();
  const { rows } = await db.execute(sql`select nextval('variable_symbol_sequence')`);
  await db.insert(investmentAccounts).values({
    id,
    userId: user.id,
    modelId: body.modelId,
    variableSymbol: createVariableSymbol(Number(rows[0]?.nextval)),
    driftCheckedOn: call.today,
    createdAt: call.now,
  });
  await db.insert(holdings).values(ASSET_CLASSES.map((assetClass) => ({ accountId: id, assetClass })));
  return found(await findPortfolio(call, user.id));
}

export async function setRecurring(call: Call<typeof endpoints.setRecurring>): Promise<InvestmentAccount> {
  const { recurringCzk, recurringDay } = call.body;
  const { id } = await lockOpenAccount(call, call.user.id);
  const recurringDueOn = recurringCzk ? getNextPaymentDay(call.today, recurringDay) : null;
  await updateAccount(call, id, { recurringCzk, recurringDueOn });
  return found(await findPortfolio(call, call.user.id));
}

export async function changeModel(call: Call<typeof endpoints.changeModel>): Promise<InvestmentAccount> {
  const { modelId } = call.body;
  const account = await lockOpenAccount(call, call.user.id);
  assertModelIsSuitable(modelId, await findAssessment(call, call.user.id));
  await updateAccount(call, account.id, { modelId });
  if (account.status === "active" && account.modelId !== modelId) {
    await addInstructions(call, [{ accountId: account.id, instruction: { kind: "rebalance", modelId } }]);
  }
  return found(await findPortfolio(call, call.user.id));
}

export async function requestWithdrawal(call: Call<typeof endpoints.withdraw>): Promise<InvestmentAccount> {
  const { id } = await lockOpenAccount(call, call.user.id);
  await assertHasPayoutAccount(call, call.user.id);
  const state = found(await findPortfolioState(call, call.user.id));
  const instruction = createWithdrawal(state, call.body.amountCzk);
  await addInstructions(call, [{ accountId: id, instruction }]);
  return found(await findPortfolio(call, call.user.id));
}

/** An account that never had a deposit closes at once. Any other closes when its units are sold. */
export async function closeAccount(call: Call<typeof endpoints.closeAccount>): Promise<InvestmentAccount> {
  const { id, status } = await lockOpenAccount(call, call.user.id);
  if (status === "opening") {
    await updateAccount(call, id, { ...NO_RECURRING_DEPOSIT, status: "closed" });
  } else {
    await assertHasPayoutAccount(call, call.user.id);
    await updateAccount(call, id, { ...NO_RECURRING_DEPOSIT, isClosing: true });
    await addInstructions(call, [{ accountId: id, instruction: { kind: "close" } }]);
  }
  return found(await findPortfolio(call, call.user.id));
}
