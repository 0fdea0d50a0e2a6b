import { hash } from "node:crypto";
import { and, eq, inArray, lte } from "drizzle-orm";
import { type InspectionInput, listFindings } from "@/content/contracts/rules";
import { type ContractRow, contracts, inspectionReports } from "@/drizzle/schema/contracts";
import { runInTransaction, type Scope, scopeOf } from "@/server/core/services";
import type { DueWork } from "@/server/core/subject";
import { findFinances } from "@/server/health";
import { dropReminders, notifyUser } from "@/server/notifications";
import { addWork, finishWork } from "@/server/queue";
import { isBeingRead } from "@/shared/contracts/contract";
import {
  getNoticeTerms,
  getRecheckDay,
  getReminderDay,
  getReplacementStart,
} from "@/shared/contracts/deadlines";
import { getContractTitle } from "@/shared/contracts/details";
import { renumberPage } from "@/shared/contracts/page-removal";
import { GOOD_CONTRACT_RULE, type StoredFinding } from "@/shared/contracts/report";
import { formats } from "@/shared/core/format";
import { nextWorkingDay } from "@/shared/core/working-days";
import type { Finances } from "@/shared/health";
import { findInsuredAsset } from "@/shared/insurance";
import { findHeldPolicy } from "./links";
import { compareWithMarket, findMarketRate } from "./market";
import { lockContract, REPORT_WORK_KIND, updateContract } from "./records";

type ReportDraft = Omit<typeof inspectionReports.$inferInsert, "id">;

/** Equals no draft's `resultHash`, so the next inspection is always reviewed. */
const WITHDRAWN_RESULT_HASH = "";

function filterAdviserFindings(findings: StoredFinding[]): StoredFinding[] {
  return findings.filter(({ rule }) => rule === null);
}

async function buildInput(
  scope: Scope,
  contract: ContractRow,
  finances: Finances | undefined,
): Promise<InspectionInput> {
  const { details, ratingAnswers } = contract;
  const policy = await findHeldPolicy(scope, contract);
  return {
    details,
    today: scope.today,
    profile: finances?.profile,
    asset:
      finances && details.category
        ? findInsuredAsset(finances, details.category, policy?.assetId ?? null)
        : undefined,
    otherCovers: finances?.covers.filter(({ id, status }) => status === "active" && id !== policy?.id) ?? [],
    floorArea: Number(ratingAnswers?.floorArea) || undefined,
    marketRatePct: await findMarketRate(scope, details),
  };
}

async function draftReport(scope: Scope, contract: ContractRow): Promise<ReportDraft> {
  const finances = await findFinances(scope, contract.userId);
  const input = await buildInput(scope, contract, finances);
  const { marketPrice, offers } = await compareWithMarket(scope, contract, input, finances?.profile);
  const findings = listFindings({ ...input, marketPrice }, contract.sources);
  // A client who is told to keep a contract is not sold a marginally cheaper one.
  const shownOffers = findings.some(({ rule }) => rule === GOOD_CONTRACT_RULE) ? [] : offers;
  const savingCzk =
    marketPrice && shownOffers.length > 0 ? (contract.details.premium ?? 0) - marketPrice.premiumCzk : 0;
  const prices = shownOffers.map(({ provider, plan, yearlyPremium }) => [provider, plan, yearlyPremium]);
  const offerStartDate = shownOffers.length > 0 ? getReplacementStart(contract.details, scope.today) : null;
  return {
    contractId: contract.id,
    findings,
    offers: shownOffers.map(({ id, role }) => ({ id, role })),
    offerStartDate,
    savingsPerYear: Math.max(0, savingCzk),
    resultHash: hash("sha256", JSON.stringify([findings, prices, offerStartDate]), "base64url"),
    publishedAt: null,
  };
}

async function scheduleReminder(scope: Scope, { id, userId, details }: ContractRow): Promise<void> {
  const path = `/contracts/${id}`;
  const terms = getNoticeTerms(details, scope.today);
  await dropReminders(scope, userId, path);
  if (!terms) return;
  const title = getContractTitle(details);
  await notifyUser(scope, {
    userId,
    path,
    key: `contract-deadline:${id}:${terms.deadline}`,
    topic: "contract",
    showOn: getReminderDay(terms),
    title: { cs: `${title.cs}: blíží se lhůta pro výpověď`, en: `${title.en}: the notice deadline is near` },
    body: {
      cs: `Chcete-li smlouvu ukončit, musí výpověď dojít pojišťovně do ${formats.cs.day(terms.deadline)}.`,
      en: `To end the contract, your notice must reach the insurer by ${formats.en.day(terms.deadline)}.`,
    },
  });
}

/**
 * Drafts the report and queues it for an adviser. If the result equals the previous one, the adviser's edits and
 * the publication stand. With `keepsClaim` false, a changed result has to be claimed again, so that no adviser
 * publishes findings that they have not seen. The caller holds the owner's lock.
 */
export async function inspectContract(
  scope: Scope,
  contract: ContractRow,
  { keepsClaim = false } = {},
): Promise<void> {
  const { db, today } = scope;
  const { id, userId, details } = contract;
  const draft = await draftReport(scope, contract);
  const [previous] = await db.select().from(inspectionReports).where(eq(inspectionReports.contractId, id));
  const isUnchanged = previous?.resultHash === draft.resultHash;

  if (!isUnchanged) {
    const adviserFindings = filterAdviserFindings(previous?.findings ?? []);
    const report = { ...draft, findings: [...draft.findings, ...adviserFindings] };
    await db
      .insert(inspectionReports)
      .values(report)
      .onConflictDoUpdate({ target: inspectionReports.contractId, set: report });
    if (!keepsClaim) await finishWork(scope, REPORT_WORK_KIND, id);
    const name = getContractTitle(details);
    const title = { cs: `Kontrola smlouvy: ${name.cs}`, en: `Contract check: ${name.en}` };
    await addWork(scope, {
      kind: REPORT_WORK_KIND,
      recordId: id,
      clientId: userId,
      title,
      dueOn: nextWorkingDay(today),
    });
  }
  const inspectorStatus = isUnchanged && previous.publishedAt ? "ready" : "review";
  await updateContract(scope, id, {
    inspectorStatus,
    failureCause: null,
    recheckOn: getRecheckDay(details, today),
  });
  await scheduleReminder(scope, contract);
}

/**
 * Withdraws the report, its work item and the reminder after `removedPages` were deleted. The findings that an
 * adviser added are kept for the next draft.
 */
export async function withdrawInspection(
  scope: Scope,
  { id, userId }: ContractRow,
  removedPages: number[],
): Promise<void> {
  const isContractReport = eq(inspectionReports.contractId, id);
  const [report] = await scope.db.select().from(inspectionReports).where(isContractReport);
  if (!report) return;
  const findings = filterAdviserFindings(report.findings).map((finding) => ({
    ...finding,
    page: finding.page === null ? null : renumberPage(finding.page, removedPages),
  }));
  await scope.db
    .update(inspectionReports)
    .set({ findings, offers: [], savingsPerYear: 0, resultHash: WITHDRAWN_RESULT_HASH, publishedAt: null })
    .where(isContractReport);
  await finishWork(scope, REPORT_WORK_KIND, id);
  await dropReminders(scope, userId, `/contracts/${id}`);
}

/** A contract that is still being read is inspected when its job finishes. */
export async function inspectUnlessReading(scope: Scope, contract: ContractRow): Promise<void> {
  if (!isBeingRead(contract)) await inspectContract(scope, contract);
}

async function recheckContract(scope: Scope, contractId: string): Promise<void> {
  const contract = await lockContract(scope, contractId);
  if (!contract?.recheckOn || contract.recheckOn > scope.today) return;
  const policy = await findHeldPolicy(scope, contract);
  if (policy && policy.status !== "active")
    return void (await updateContract(scope, contractId, { recheckOn: null }));
  // Without its old report, the contract is reviewed again even if the findings are the same.
  await scope.db.delete(inspectionReports).where(eq(inspectionReports.contractId, contractId));
  await inspectContract(scope, contract);
}

export const recheckDueContracts: DueWork = async (services) => {
  const { db, today } = scopeOf(services);
  const dueContracts = await db
    .select({ id: contracts.id })
    .from(contracts)
    .where(and(lte(contracts.recheckOn, today), inArray(contracts.inspectorStatus, ["review", "ready"])));
  for (const { id } of dueContracts) await runInTransaction(services, (scope) => recheckContract(scope, id));
};
