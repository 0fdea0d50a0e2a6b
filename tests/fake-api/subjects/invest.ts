import { randomUUID } from "node:crypto";
import { DYNAMIC_ANSWERS } from "@/dev/invest/sample-answers";
import { SAMPLE_FUNDS } from "@/dev/invest/sample-funds";
import { DEV_SETTINGS } from "@/dev/settings";
import type { User } from "@/shared/accounts";
import { wholeList } from "@/shared/core/endpoint";
import {
  investEndpoints as endpoints,
  isAccountOpen,
  type ModelId,
  MODELS,
  operationsEndpoints,
} from "@/shared/invest";
import {
  createNoOpenAccountError,
  createNoPayoutAccountError,
  createVariableSymbol,
} from "@/shared/invest/account";
import { createWithdrawal } from "@/shared/invest/instructions";
import { mapAssetClasses } from "@/shared/invest/models";
import { type PortfolioState, summarizePortfolio } from "@/shared/invest/portfolio";
import { assertModelIsSuitable, type Assessment, assessSuitability } from "@/shared/invest/suitability";
import { applyTrades, NO_UNITS, planPurchase } from "@/shared/invest/trading";
import { convertToHaler } from "@/shared/payouts";
import { type FakeApi, fakeRoute } from "@/tests/fake-api/fake-api";
import { financesOf } from "./health";
import { findPayoutAccount } from "./payouts";

export function findAssessment(api: FakeApi, userId: string) {
  return api.table<Assessment>("assessments").get(userId) ?? null;
}

export function findInvestmentAccount(api: FakeApi, userId: string) {
  const state = api.table<PortfolioState>("portfolios").get(userId);
  return state ? summarizePortfolio(state, api.today) : null;
}

function getProposal({ api, user }) {
  return { assessment: findAssessment(api, user.id), funds: SAMPLE_FUNDS, unavailableReason: null };
}

function openAccount(api: FakeApi, userId: string, modelId: ModelId) {
  assertModelIsSuitable(modelId, findAssessment(api, userId));
  const portfolios = api.table<PortfolioState>("portfolios");
  portfolios.set(userId, {
    id: randomUUID(),
    modelId,
    status: "opening",
    isClosing: false,
    variableSymbol: createVariableSymbol(1_000_001 + portfolios.size),
    depositIban: DEV_SETTINGS.BANK_ACCOUNT_IBAN,
    recurringCzk: null,
    recurringDay: null,
    cashHaler: 0,
    depositedHaler: 0,
    withdrawnHaler: 0,
    payingHaler: 0,
    units: NO_UNITS,
    prices: mapAssetClasses(() => "100"),
    pricesOn: api.today,
    symbols: mapAssetClasses(
      (assetClass) => SAMPLE_FUNDS.find((fund) => fund.assetClass === assetClass).symbol,
    ),
    pendingInstructions: [],
    cashFlows: [],
    valuations: [],
    recentTransactions: [],
  });
  return findInvestmentAccount(api, userId);
}

function updateAccount({ api, user }, getChanges: (state: PortfolioState) => Partial<PortfolioState>) {
  const state = api.table("portfolios").get(user.id);
  if (!state || !isAccountOpen(state)) throw createNoOpenAccountError();
  Object.assign(state, getChanges(state));
  return findInvestmentAccount(api, user.id);
}

/** Opens a balanced account with `depositCzk` already invested. */
export function addInvestmentAccount(api: FakeApi, user: User, depositCzk: number) {
  api.call(user, endpoints.saveAnswers, { body: DYNAMIC_ANSWERS });
  const { id: accountId } = openAccount(api, user.id, "balanced");
  const cashHaler = convertToHaler(depositCzk);
  const noFund = { symbol: null, assetClass: null, units: null, price: null };
  return updateAccount({ api, user }, (state) => ({
    status: "active",
    depositedHaler: cashHaler,
    units: applyTrades(state.units, planPurchase(state, MODELS.balanced.targetWeights, cashHaler)),
    cashFlows: [[api.today, cashHaler]],
    recentTransactions: [
      { id: 1, accountId, type: "deposit", amount: depositCzk, cashHaler, date: api.today, ...noFund },
    ],
  }));
}

export const routes = [
  fakeRoute(endpoints.getProposal, getProposal),
  fakeRoute(endpoints.saveAnswers, ({ api, user, body }) => {
    api.table("assessments").set(user.id, assessSuitability(body, financesOf(api, user.id).profile));
    return getProposal({ api, user });
  }),
  fakeRoute(endpoints.getAccount, ({ api, user }) => findInvestmentAccount(api, user.id)),
  fakeRoute(endpoints.openAccount, ({ api, user, body }) => openAccount(api, user.id, body.modelId)),
  fakeRoute(endpoints.setRecurring, (call) => updateAccount(call, () => call.body)),
  fakeRoute(endpoints.changeModel, (call) => {
    assertModelIsSuitable(call.body.modelId, findAssessment(call.api, call.user.id));
    return updateAccount(call, () => call.body);
  }),
  fakeRoute(endpoints.withdraw, (call) =>
    updateAccount(call, (state) => {
      if (!findPayoutAccount(call.api, call.user.id)) throw createNoPayoutAccountError();
      return {
        pendingInstructions: [...state.pendingInstructions, createWithdrawal(state, call.body.amountCzk)],
      };
    }),
  ),
  fakeRoute(endpoints.closeAccount, (call) => updateAccount(call, () => ({ isClosing: true }))),
  fakeRoute(endpoints.listTransactions, ({ api, user }) =>
    wholeList(findInvestmentAccount(api, user.id)?.recentTransactions ?? []),
  ),
  fakeRoute(operationsEndpoints.getOverview, ({ today }) => ({
    hasBankAccount: true,
    lastStatement: null,
    gaps: [],
    unmatchedCount: 0,
    fundCount: SAMPLE_FUNDS.length,
    pricesOn: today,
    pendingInstructionCount: 0,
    shortfallHaler: 0,
    discrepanciesHaler: { duplicatePayout: 0, undebitedPayout: 0, unpairedReversal: 0 },
    tradeDays: [],
  })),
];
