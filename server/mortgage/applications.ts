import { lockUser, updateUser } from "@/server/accounts";
import { addCashback, reverseCashback } from "@/server/cashback";
import type { Scope } from "@/server/core/services";
import { addWork, finishWork, mailAdviserOfRecord } from "@/server/queue";
import { found } from "@/shared/core/refusal";
import { nextWorkingDay } from "@/shared/core/working-days";
import { getCaseTitle, type MortgageCase } from "@/shared/mortgage";
import { MORTGAGE_WORK_KIND } from "@/shared/mortgage/endpoints";
import type { ApplicationInput, SubmissionInput } from "@/shared/mortgage/inputs";
import { assertCaseLimit, buildApplication, buildRefinancing } from "@/shared/mortgage/new-cases";
import { submitCase } from "@/shared/mortgage/steps";
import { closeCase, type Closure } from "@/shared/mortgage/transitions";
import { insertCase, listMortgageCases, lockCase, updateCase } from "./cases";
import { WITHDRAWAL_MESSAGE } from "./notices";

export async function createApplication(
  scope: Scope,
  userId: string,
  { refinancesId, ...input }: ApplicationInput,
): Promise<MortgageCase> {
  await lockUser(scope, userId);
  const cases = await listMortgageCases(scope, userId);
  assertCaseLimit(cases);
  if (!refinancesId) return insertCase(scope, userId, buildApplication(input));
  const source = found(cases.find(({ id }) => id === refinancesId));
  return insertCase(scope, userId, buildRefinancing(input, source, cases));
}

export async function submitApplication(
  scope: Scope,
  userId: string,
  id: string,
  { phone, note }: SubmissionInput,
): Promise<MortgageCase> {
  const draft = await lockCase(scope, userId, id);
  const submitted = await updateCase(scope, id, submitCase(draft, note, scope.today));
  const title = getCaseTitle(submitted);
  await updateUser(scope, userId, { phone });
  await addCashback(scope, {
    userId,
    title,
    sourceType: "mortgage",
    sourceId: id,
    amountCzk: submitted.cashbackCzk,
  });
  await addWork(scope, {
    kind: MORTGAGE_WORK_KIND,
    recordId: id,
    clientId: userId,
    title,
    dueOn: nextWorkingDay(scope.today),
  });
  return submitted;
}

export async function closeUnsigned(
  scope: Scope,
  current: MortgageCase,
  closure: Closure,
): Promise<MortgageCase> {
  const closed = await updateCase(scope, current.id, closeCase(current, closure));
  await reverseCashback(scope, closed.id);
  await finishWork(scope, MORTGAGE_WORK_KIND, closed.id);
  return closed;
}

export async function withdrawApplication(scope: Scope, userId: string, id: string): Promise<MortgageCase> {
  const current = await lockCase(scope, userId, id);
  await mailAdviserOfRecord(scope, MORTGAGE_WORK_KIND, id, WITHDRAWAL_MESSAGE);
  return closeUnsigned(scope, current, { cause: "withdrawn", reason: null, closedOn: scope.today });
}
