import { and, lt, sql } from "drizzle-orm";
import { DOCUMENT_TEXTS } from "@/content/insurance/documents";
import { policies, type PolicyRow } from "@/drizzle/schema/insurance";
import { loadUser, mailUser } from "@/server/accounts";
import { reverseCashback } from "@/server/cashback";
import { storeFile } from "@/server/core/files";
import { renderPdf } from "@/server/core/pdf";
import { runInTransaction, type Scope, scopeOf } from "@/server/core/services";
import type { DueWork } from "@/server/core/subject";
import { finishWork } from "@/server/queue";
import type { FileContent } from "@/shared/core/endpoint";
import { formats } from "@/shared/core/format";
import type { Language } from "@/shared/core/language";
import { assertTransition, type Policy } from "@/shared/insurance/policy";
import { buildCancellation } from "@/shared/insurance/policy-changes";
import { assertCanWithdraw } from "@/shared/insurance/termination";
import { formatRowsAsText, omitEmptyValues } from "./describe-policy";
import { lockPolicy, POLICY_WORK_KIND, presentPolicy, updatePolicy } from "./policies";
import { mailArchive, mailInsurer, notifyStatusChange } from "./policy-mail";

type Termination = Pick<PolicyRow, "status"> &
  Partial<Pick<PolicyRow, "cancellationType" | "coverEndsOn" | "statusReason" | "fileIds">>;

/** Ends `policy` early: reverses its cashback where the rules say so, and finishes its work item. */
export async function terminatePolicy(
  scope: Scope,
  policy: PolicyRow,
  termination: Termination,
): Promise<PolicyRow> {
  assertTransition(policy, termination.status);
  await reverseCashback(scope, policy.id);
  await finishWork(scope, POLICY_WORK_KIND, policy.id);
  return updatePolicy(scope, policy, termination);
}

/** The insurer knows of an application only once it has been sent. */
async function mailCancellation(scope: Scope, policy: PolicyRow): Promise<void> {
  if (!policy.sentOn) return;
  if (policy.concludedOn) {
    await mailInsurer(scope, policy, `Výpověď pojistné smlouvy č. ${policy.contractNumber}`, [
      `klient dne ${formats.cs.day(scope.today)} vypověděl níže uvedenou smlouvu k nejbližšímu možnému dni. Potvrďte mu prosím den zániku pojištění.`,
    ]);
  } else {
    await mailInsurer(scope, policy, "Zrušení žádosti o pojištění", [
      "bereme zpět níže uvedenou žádost. Smlouvu prosím neuzavírejte.",
    ]);
  }
}

export async function cancelPolicy(scope: Scope, userId: string, id: string): Promise<Policy> {
  const policy = await lockPolicy(scope, userId, id);
  if (policy.status === "cancelled") return presentPolicy(policy);
  const cancelled = await terminatePolicy(scope, policy, buildCancellation(policy, scope.today));
  await mailCancellation(scope, cancelled);
  return presentPolicy(cancelled);
}

/** Civil Code § 1830a: the receipt states the withdrawal's content, date and time. Returns it as a PDF. */
async function sendWithdrawalReceipt(
  scope: Scope,
  policy: PolicyRow,
  fullName: string,
  language: Language,
): Promise<FileContent> {
  const { receipt: texts, fields } = DOCUMENT_TEXTS[language];
  const rows = omitEmptyValues([
    [fields.fullName, fullName],
    [fields.email, (await loadUser(scope, policy.userId)).email],
    [fields.provider, policy.provider],
    [fields.contractNumber, policy.contractNumber],
    [fields.receivedAt, formats[language].instant(scope.now)],
  ]);
  const receipt = await renderPdf({
    language,
    fileName: texts.fileName,
    title: texts.title,
    blocks: [{ paragraph: texts.statement }, { rows }, { paragraph: texts.nextSteps }],
  });
  const text = [texts.statement, formatRowsAsText(rows), texts.nextSteps].join("\n\n");
  await mailUser(scope, policy.userId, () => ({ subject: texts.title, text, attachments: [receipt] }));
  return receipt;
}

export async function withdrawFromPolicy(
  scope: Scope,
  userId: string,
  id: string,
  fullName: string,
  language: Language,
): Promise<Policy> {
  const policy = await lockPolicy(scope, userId, id);
  if (policy.cancellationType === "withdrawal") return presentPolicy(policy);
  assertCanWithdraw(policy, scope.today);

  const receipt = await sendWithdrawalReceipt(scope, policy, fullName, language);
  const fileIds = { ...policy.fileIds, receipt: await storeFile(scope, userId, receipt) };
  const withdrawn = await terminatePolicy(scope, policy, {
    status: "cancelled",
    cancellationType: "withdrawal",
    fileIds,
  });
  const subject = `Odstoupení od pojistné smlouvy č. ${policy.contractNumber}`;
  await mailInsurer(scope, withdrawn, subject, [
    `klient dne ${formats.cs.instant(scope.now)} odstoupil od níže uvedené smlouvy podle § 2808 občanského zákoníku. Vraťte mu prosím zaplacené pojistné do 30 dnů.`,
  ]);
  await mailArchive(scope, withdrawn, subject, [receipt]);
  return presentPolicy(withdrawn);
}

async function expireTrip(scope: Scope, userId: string, id: string): Promise<void> {
  const policy = await lockPolicy(scope, userId, id);
  if (policy.status === "active") await updatePolicy(scope, policy, { status: "expired" });
  if (policy.status !== "pending") return;

  const expired = await terminatePolicy(scope, policy, { status: "expired" });
  await mailCancellation(scope, expired);
  await notifyStatusChange(
    scope,
    expired,
    { cs: "Pojištění nevzniklo", en: "Your policy was not issued" },
    {
      cs: "Cesta skončila dříve, než pojišťovna žádost potvrdila. Nic neplatíte.",
      en: "The trip ended before the insurer confirmed the application. You owe nothing.",
    },
  );
}

/** A trip is covered through its `endDate`. */
export const expireEndedTrips: DueWork = async (services) => {
  const { db, today } = scopeOf(services);
  const endedTrips = await db
    .select({ id: policies.id, userId: policies.userId })
    .from(policies)
    .where(and(lt(policies.endDate, today), sql`${policies.status} in ('pending', 'active')`));
  for (const { id, userId } of endedTrips)
    await runInTransaction(services, (scope) => expireTrip(scope, userId, id));
};
