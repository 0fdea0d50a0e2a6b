import { confirmCashback } from "@/server/cashback";
import type { Scope } from "@/server/core/services";
import { findFinances } from "@/server/health";
import { finishWork, holdWork, readWork, type WorkCall } from "@/server/queue";
import type { Answer } from "@/shared/core/endpoint";
import { found } from "@/shared/core/refusal";
import { MORTGAGE_WORK_KIND, type mortgageEndpoints } from "@/shared/mortgage/endpoints";
import type { SigningInput } from "@/shared/mortgage/inputs";
import type { Application, MortgageCase } from "@/shared/mortgage/mortgage-case";
import { approveCase, markRefinanced, signCase } from "@/shared/mortgage/transitions";
import { closeUnsigned } from "./applications";
import { loadMortgageCase, updateCase } from "./cases";
import {
  APPROVAL_MESSAGE,
  buildClosingMessage,
  cancelRefinancePrompt,
  notifyDecision,
  scheduleRefinancePrompt,
  SIGNING_MESSAGE,
} from "./notices";

export async function reviewApplication(call: WorkCall): Promise<Answer<typeof mortgageEndpoints.review>> {
  const { clientId, recordId } = await readWork(call, MORTGAGE_WORK_KIND);
  const userId = found(clientId);
  const finances = await findFinances(call, userId);
  // Only submitting an application creates a work item.
  const application = (await loadMortgageCase(call, userId, recordId)) as Application;
  return { application, profile: finances?.profile ?? null };
}

async function lockClaimedCase(call: WorkCall): Promise<{ userId: string; current: MortgageCase }> {
  const { clientId, recordId } = await holdWork(call, MORTGAGE_WORK_KIND);
  const userId = found(clientId);
  return { userId, current: await loadMortgageCase(call, userId, recordId) };
}

export async function approveApplication(call: WorkCall): Promise<MortgageCase> {
  const { userId, current } = await lockClaimedCase(call);
  const approved = await updateCase(call, current.id, approveCase(current, call.today));
  await notifyDecision(call, userId, approved, APPROVAL_MESSAGE);
  return approved;
}

async function closeRefinancedLoan(scope: Scope, userId: string, id: string): Promise<void> {
  await updateCase(scope, id, markRefinanced(scope.today));
  await cancelRefinancePrompt(scope, userId, id);
}

export async function signApplication(call: WorkCall, input: SigningInput): Promise<MortgageCase> {
  const { userId, current } = await lockClaimedCase(call);
  const signed = await updateCase(call, current.id, signCase(current, input, call.today));
  if (signed.refinancesId) await closeRefinancedLoan(call, userId, signed.refinancesId);
  await notifyDecision(call, userId, signed, SIGNING_MESSAGE);
  await confirmCashback(call, signed.id, signed.cashbackCzk);
  await scheduleRefinancePrompt(call, userId, signed);
  await finishWork(call, MORTGAGE_WORK_KIND, signed.id);
  return signed;
}

export async function closeApplication(call: WorkCall, reason: string): Promise<MortgageCase> {
  const { userId, current } = await lockClaimedCase(call);
  const closed = await closeUnsigned(call, current, { cause: "adviser", reason, closedOn: call.today });
  await notifyDecision(call, userId, closed, buildClosingMessage(reason));
  return closed;
}
