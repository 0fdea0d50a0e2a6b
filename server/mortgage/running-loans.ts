import { eq } from "drizzle-orm";
import { mortgageCases } from "@/drizzle/schema/mortgage";
import { lockUser } from "@/server/accounts";
import type { Scope } from "@/server/core/services";
import type { MortgageCase } from "@/shared/mortgage";
import type { ExistingInput } from "@/shared/mortgage/inputs";
import {
  assertCaseLimit,
  buildExistingMortgage,
  changeRunningLoan,
  type ContractFigures,
  mapContractFigures,
  mapExistingInput,
} from "@/shared/mortgage/new-cases";
import { assertDeletable, type CaseChange } from "@/shared/mortgage/transitions";
import { insertCase, listMortgageCases, lockCase, updateCase } from "./cases";
import { cancelRefinancePrompt, scheduleRefinancePrompt } from "./notices";

async function insertRunningLoan(scope: Scope, userId: string, figures: CaseChange): Promise<MortgageCase> {
  const created = await insertCase(scope, userId, buildExistingMortgage(figures));
  await scheduleRefinancePrompt(scope, userId, created);
  return created;
}

async function updateRunningLoan(
  scope: Scope,
  userId: string,
  current: MortgageCase,
  change: CaseChange,
): Promise<MortgageCase> {
  const updated = await updateCase(scope, current.id, change);
  await scheduleRefinancePrompt(scope, userId, updated, current.fixationEnd);
  return updated;
}

export async function createExistingMortgage(
  scope: Scope,
  userId: string,
  input: ExistingInput,
): Promise<MortgageCase> {
  await lockUser(scope, userId);
  assertCaseLimit(await listMortgageCases(scope, userId));
  return insertRunningLoan(scope, userId, mapExistingInput(input, scope.today));
}

export async function updateExistingMortgage(
  scope: Scope,
  userId: string,
  id: string,
  input: ExistingInput,
): Promise<MortgageCase> {
  const current = await lockCase(scope, userId, id);
  return updateRunningLoan(scope, userId, current, changeRunningLoan(current, input, scope.today));
}

export async function deleteCase(scope: Scope, userId: string, id: string): Promise<void> {
  assertDeletable(await lockCase(scope, userId, id));
  await scope.db.delete(mortgageCases).where(eq(mortgageCases.id, id));
  await cancelRefinancePrompt(scope, userId, id);
}

/** The form and the signing always set `fixationStart`; a contract never does. */
function isDerivedFromContract({ kind, status, fixationStart }: MortgageCase): boolean {
  return kind === "existing" && status === "signed" && fixationStart === null;
}

/**
 * Creates or updates the case of a confirmed contract. A running case with the same `fixationEnd` is
 * reused, so that the user gets one prompt. A case that the user or an adviser filled in is not changed.
 */
export async function saveContractMortgage(
  scope: Scope,
  userId: string,
  caseId: string | null,
  figures: ContractFigures,
): Promise<MortgageCase> {
  await lockUser(scope, userId);
  const change = mapContractFigures(figures, scope.today);
  const cases = await listMortgageCases(scope, userId);
  const current =
    cases.find(({ id }) => id === caseId) ??
    cases.find(({ status, fixationEnd }) => status === "signed" && fixationEnd === change.fixationEnd);
  if (!current) return insertRunningLoan(scope, userId, change);
  return isDerivedFromContract(current) ? updateRunningLoan(scope, userId, current, change) : current;
}

/** Keeps a case that the user or an adviser filled in. */
export async function deleteContractMortgage(scope: Scope, userId: string, caseId: string): Promise<void> {
  if (isDerivedFromContract(await lockCase(scope, userId, caseId))) await deleteCase(scope, userId, caseId);
}
