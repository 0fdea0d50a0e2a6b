import { eq } from "drizzle-orm";
import { mortgageCases } from "@/drizzle/schema/mortgage";
import { lockUser } from "@/server/accounts";
import type { Scope } from "@/server/core/services";
import type { MortgageCase } from "@/shared/mortgage";
import {
  type ContractFigures,
  mapContractEdit,
  mapContractFigures,
} from "@/shared/mortgage/contract-figures";
import type { ExistingInput } from "@/shared/mortgage/inputs";
import {
  assertCaseLimit,
  buildExistingMortgage,
  changeRunningLoan,
  mapExistingInput,
} from "@/shared/mortgage/new-cases";
import { assertDeletable, type CaseChange } from "@/shared/mortgage/transitions";
import { insertCase, listMortgageCases, lockCase, updateCase } from "./cases";
import { cancelRefinancePrompt, scheduleRefinancePrompt } from "./notices";

/** Runs in the request's transaction, under the owner's lock, when the client changes a mortgage. */
export interface MortgageListener {
  afterUpdate: (scope: Scope, previous: MortgageCase, updated: MortgageCase) => Promise<void>;
  beforeDelete: (scope: Scope, caseId: string) => Promise<void>;
}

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
  listener: MortgageListener,
): Promise<MortgageCase> {
  const current = await lockCase(scope, userId, id);
  const updated = await updateRunningLoan(
    scope,
    userId,
    current,
    changeRunningLoan(current, input, scope.today),
  );
  await listener.afterUpdate(scope, current, updated);
  return updated;
}

async function deleteCaseRow(scope: Scope, userId: string, id: string): Promise<void> {
  await scope.db.delete(mortgageCases).where(eq(mortgageCases.id, id));
  await cancelRefinancePrompt(scope, userId, id);
}

export async function deleteCase(
  scope: Scope,
  userId: string,
  id: string,
  listener: MortgageListener,
): Promise<void> {
  assertDeletable(await lockCase(scope, userId, id));
  await listener.beforeDelete(scope, id);
  await deleteCaseRow(scope, userId, id);
}

/** The form and the signing always set `fixationStart`; a contract never does. */
function isDerivedFromContract({ kind, status, fixationStart }: MortgageCase): boolean {
  return kind === "existing" && status === "signed" && fixationStart === null;
}

/**
 * Creates or updates the case of a confirmed contract. A running case with the same `fixationEnd` is
 * reused, so that the user gets one prompt. A case that the user or an adviser filled in is not changed
 * when a contract joins it. After that it takes the figures that differ from `previousFigures`.
 */
export async function saveContractMortgage(
  scope: Scope,
  userId: string,
  caseId: string | null,
  figures: ContractFigures,
  previousFigures = figures,
): Promise<MortgageCase> {
  await lockUser(scope, userId);
  const change = mapContractFigures(figures, scope.today);
  const cases = await listMortgageCases(scope, userId);
  const current =
    cases.find(({ id }) => id === caseId) ??
    cases.find(({ status, fixationEnd }) => status === "signed" && fixationEnd === change.fixationEnd);
  if (!current) return insertRunningLoan(scope, userId, change);
  if (isDerivedFromContract(current)) return updateRunningLoan(scope, userId, current, change);
  if (current.id !== caseId || current.status !== "signed") return current;
  return updateRunningLoan(
    scope,
    userId,
    current,
    mapContractEdit(current, previousFigures, figures, scope.today),
  );
}

/** Keeps a case that the user or an adviser filled in. */
export async function deleteContractMortgage(scope: Scope, userId: string, caseId: string): Promise<void> {
  if (isDerivedFromContract(await lockCase(scope, userId, caseId)))
    await deleteCaseRow(scope, userId, caseId);
}
