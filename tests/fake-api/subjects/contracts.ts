import { randomUUID } from "node:crypto";
import { listFindings } from "@/content/contracts/rules";
import { contractEndpoints, retrievalEndpoints, reviewEndpoints } from "@/shared/contracts";
import { assertIsInReview, presentContract, type StoredContract } from "@/shared/contracts/contract";
import { applyCorrections, EMPTY_FIELD_STATE, mergeExtraction } from "@/shared/contracts/corrections";
import { getNoticeTerms } from "@/shared/contracts/deadlines";
import type { Extraction } from "@/shared/contracts/field-source";
import { removePagesFromFields } from "@/shared/contracts/page-removal";
import { localizeFinding } from "@/shared/contracts/report";
import type { RetrievalRequest } from "@/shared/contracts/retrieval";
import { wholeList } from "@/shared/core/endpoint";
import { found } from "@/shared/core/refusal";
import { queueEndpoints } from "@/shared/queue";
import { type FakeApi, fakeRoute, getOwnRow } from "@/tests/fake-api/fake-api";
import { addWork, finishWork, holdWork, readWork } from "./queue";

type FakeContract = StoredContract & { userId: string; fileIds: string[] };

/** What the stub inspector reads from any file. */
const STUB_EXTRACTION: Extraction = {
  details: {
    type: "insurance",
    category: "liability",
    provider: "Pojišťovna Vltavín",
    contractNumber: "7700123456",
    premium: 1800,
    startDate: "2024-05-01",
    liability: 2_000_000,
  },
  sources: {
    premium: {
      page: 1,
      quote: "Roční pojistné 1 800 Kč",
      box: { left: 0.6, top: 0.4, width: 0.1, height: 0.02 },
      isUncertain: true,
    },
  },
};

function updateOwnContract(call, changes: Partial<FakeContract>) {
  return presentContract(Object.assign(getOwnRow(call, "contracts"), changes), call.today);
}

function queueReview(call, changes: Partial<FakeContract>) {
  addWork(call.api, {
    kind: "report",
    recordId: call.params.id,
    clientId: call.user.id,
    title: "Contract check",
    dueOn: call.today,
  });
  return updateOwnContract(call, { ...changes, inspectorStatus: "review" });
}

function buildReport(
  { today, now }: FakeApi,
  { id, details, sources, inspectorStatus }: FakeContract,
  language,
) {
  return {
    id,
    contractId: id,
    findings: listFindings({ details, today, otherCovers: [] }, sources).map((finding) =>
      localizeFinding(finding, language),
    ),
    betterOfferIds: [],
    offers: [],
    offerStartDate: null,
    savingsPerYear: 0,
    notice: getNoticeTerms(details, today),
    publishedAt: inspectorStatus === "ready" ? now : null,
  };
}

export const routes = [
  fakeRoute(contractEndpoints.list, ({ api, user, today }) =>
    wholeList(
      api
        .rowsOf<FakeContract>("contracts", user.id)
        .reverse()
        .map((contract) => presentContract(contract, today)),
    ),
  ),
  fakeRoute(contractEndpoints.create, ({ api, user, body, today }) => {
    const contract: FakeContract = {
      ...applyCorrections(EMPTY_FIELD_STATE, body),
      id: randomUUID(),
      userId: user.id,
      isConfirmed: false,
      inspectorStatus: "none",
      failureCause: null,
      fileNames: [],
      fileIds: [],
      pageCount: 0,
      policyId: null,
      mortgageCaseId: null,
      ratingAnswers: null,
      createdAt: new Date(api.now),
    };
    api.table("contracts").set(contract.id, contract);
    return presentContract(contract, today);
  }),
  fakeRoute(contractEndpoints.get, (call) => presentContract(getOwnRow(call, "contracts"), call.today)),
  fakeRoute(contractEndpoints.upload, (call) => {
    const contract = getOwnRow(call, "contracts");
    const pageCount = contract.pageCount + 1;
    return queueReview(call, {
      ...mergeExtraction(contract, STUB_EXTRACTION),
      pageCount,
      fileNames: [...contract.fileNames, `File ${pageCount}`],
      fileIds: [...contract.fileIds, randomUUID()],
    });
  }),
  fakeRoute(contractEndpoints.listFiles, (call) => {
    const { fileIds, fileNames } = getOwnRow(call, "contracts");
    return wholeList(fileIds.map((id, index) => ({ id, name: fileNames[index], pageNumbers: [index + 1] })));
  }),
  fakeRoute(contractEndpoints.removeFile, (call) => {
    const contract = getOwnRow(call, "contracts");
    const fileId = found(contract.fileIds.find((id) => id === call.params.fileId));
    const position = contract.fileIds.indexOf(fileId);
    return queueReview(call, {
      ...mergeExtraction(removePagesFromFields(contract, [position + 1]), STUB_EXTRACTION),
      pageCount: contract.pageCount - 1,
      fileNames: contract.fileNames.toSpliced(position, 1),
      fileIds: contract.fileIds.toSpliced(position, 1),
    });
  }),
  fakeRoute(contractEndpoints.confirm, (call) =>
    queueReview(call, { ...applyCorrections(getOwnRow(call, "contracts"), call.body), isConfirmed: true }),
  ),
  fakeRoute(contractEndpoints.saveRatingAnswers, (call) =>
    queueReview(call, { ratingAnswers: call.body.answers }),
  ),
  fakeRoute(
    contractEndpoints.remove,
    (call) => void call.api.table("contracts").delete(getOwnRow(call, "contracts").id),
  ),
  fakeRoute(contractEndpoints.getPage, () => ({ dataUri: "data:image/jpeg;base64,", aspectRatio: 0.7 })),
  fakeRoute(contractEndpoints.getReport, (call) => {
    const report = buildReport(call.api, getOwnRow(call, "contracts"), call.language);
    return found(report.publishedAt ? report : undefined);
  }),

  fakeRoute(reviewEndpoints.get, (call) => {
    const contract = call.api.table<FakeContract>("contracts").get(readWork(call).recordId);
    return {
      contract: presentContract(contract, call.today),
      report: buildReport(call.api, contract, call.language),
      clientLanguage: call.language,
    };
  }),
  fakeRoute(queueEndpoints.publish, (call) => {
    const contract = call.api.table<FakeContract>("contracts").get(holdWork(call).recordId);
    assertIsInReview(contract);
    contract.inspectorStatus = "ready";
    finishWork(call.api, "report", contract.id);
    return readWork(call);
  }),

  fakeRoute(retrievalEndpoints.listInsurers, () =>
    wholeList([{ name: "Pojišťovna Vltavín", aliases: [], email: null }]),
  ),
  fakeRoute(retrievalEndpoints.list, ({ api, user }) =>
    wholeList(api.rowsOf<RetrievalRequest>("retrievalRequests", user.id).reverse()),
  ),
  fakeRoute(retrievalEndpoints.create, ({ api, user, body }) => {
    const request = {
      ...body,
      id: randomUUID(),
      userId: user.id,
      consentSignedAt: api.now,
      status: "requested" as const,
      sentOn: null,
      failureReason: null,
      contractId: null,
    };
    api.table("retrievalRequests").set(request.id, request);
    return request;
  }),
];
