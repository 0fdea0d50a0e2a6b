import { eq } from "drizzle-orm";
import { type ContractRow, inspectionReports, type ReportRow } from "@/drizzle/schema/contracts";
import type { WorkRow } from "@/drizzle/schema/queue";
import { loadUser } from "@/server/accounts";
import type { Scope } from "@/server/core/services";
import { loadOffers } from "@/server/insurance";
import { notifyUser } from "@/server/notifications";
import { finishWork, holdWork, readWork, type WorkCall } from "@/server/queue";
import { assertIsInReview, type Confirmation, presentContract } from "@/shared/contracts/contract";
import { getNoticeTerms } from "@/shared/contracts/deadlines";
import { getContractTitle } from "@/shared/contracts/details";
import type { Review } from "@/shared/contracts/endpoints";
import {
  applyFindingEdits,
  type Finding,
  type InspectionReport,
  localizeFinding,
} from "@/shared/contracts/report";
import type { Language } from "@/shared/core/language";
import { found } from "@/shared/core/refusal";
import { saveDetails } from "./edit-contract";
import { inspectContract } from "./inspect";
import { findContract, loadOwnContract, type RecordCall, REPORT_WORK_KIND, updateContract } from "./records";

async function loadReport({ db }: Scope, contractId: string): Promise<ReportRow> {
  const [report] = await db
    .select()
    .from(inspectionReports)
    .where(eq(inspectionReports.contractId, contractId));
  return found(report);
}

async function presentReport(
  scope: Scope,
  contract: ContractRow,
  report: ReportRow,
  language: Language,
): Promise<InspectionReport> {
  // After `offerStartDate` the old contract has renewed, and an offer would duplicate its cover.
  const hasOffers = report.offerStartDate !== null && report.offerStartDate >= scope.today;
  const storedOffers = hasOffers
    ? await loadOffers(
        scope,
        contract.userId,
        report.offers.map(({ id }) => id),
      )
    : [];
  const offers = report.offers.flatMap(({ id, role }) =>
    storedOffers.filter((offer) => offer.id === id).map((offer) => ({ ...offer, role })),
  );
  return {
    id: report.id,
    contractId: contract.id,
    findings: report.findings.map((finding) => localizeFinding(finding, language)),
    betterOfferIds: offers.map(({ id }) => id),
    offers,
    offerStartDate: report.offerStartDate,
    savingsPerYear: report.savingsPerYear,
    notice: getNoticeTerms(contract.details, scope.today),
    publishedAt: report.publishedAt?.toISOString() ?? null,
  };
}

export async function getPublishedReport(call: RecordCall, language: Language): Promise<InspectionReport> {
  const contract = await loadOwnContract(call);
  const report = await loadReport(call, contract.id);
  return presentReport(call, contract, found(report.publishedAt && report), language);
}

export async function getReview(call: WorkCall): Promise<Review> {
  const { recordId } = await readWork(call, REPORT_WORK_KIND);
  const contract = found(await findContract(call, recordId));
  const { language } = await loadUser(call, contract.userId);
  return {
    contract: presentContract(contract, call.today),
    report: await presentReport(call, contract, await loadReport(call, recordId), language),
    clientLanguage: language,
  };
}

async function loadContractInReview(scope: Scope, { recordId }: WorkRow): Promise<ContractRow> {
  const contract = found(await findContract(scope, recordId));
  assertIsInReview(contract);
  return contract;
}

export async function correctDetails(call: WorkCall, confirmation: Confirmation): Promise<void> {
  const contract = await loadContractInReview(call, await holdWork(call, REPORT_WORK_KIND));
  await inspectContract(call, await saveDetails(call, contract, confirmation), { keepsClaim: true });
}

export async function editFindings(call: WorkCall, edited: Finding[]): Promise<void> {
  const contract = await loadContractInReview(call, await holdWork(call, REPORT_WORK_KIND));
  const report = await loadReport(call, contract.id);
  const { language } = await loadUser(call, contract.userId);
  await call.db
    .update(inspectionReports)
    .set({ findings: applyFindingEdits(report.findings, edited, language) })
    .where(eq(inspectionReports.id, report.id));
}

export async function publishReport(call: WorkCall, item: WorkRow): Promise<void> {
  const { id, userId, details } = await loadContractInReview(call, item);
  const title = getContractTitle(details);
  await call.db
    .update(inspectionReports)
    .set({ publishedAt: call.now })
    .where(eq(inspectionReports.contractId, id));
  await updateContract(call, id, { inspectorStatus: "ready" });
  await finishWork(call, REPORT_WORK_KIND, id);
  await notifyUser(
    call,
    {
      userId,
      key: `contract-report:${id}:${call.now.toISOString()}`,
      topic: "contract",
      path: `/contracts/${id}/report`,
      title: { cs: "Kontrola smlouvy je hotová", en: "Your inspector report is ready" },
      body: {
        cs: `${title.cs}: poradce smlouvu prošel. Podívejte se, co doporučuje.`,
        en: `${title.en}: an adviser has been through it. See what they recommend.`,
      },
    },
    { mail: true },
  );
}
