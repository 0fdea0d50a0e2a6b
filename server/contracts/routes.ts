import { INSTITUTIONS } from "@/content/contracts/institutions";
import { loadFile } from "@/server/core/files";
import { route } from "@/server/core/route";
import type { Subject } from "@/server/core/subject";
import { contractEndpoints, retrievalEndpoints, reviewEndpoints } from "@/shared/contracts";
import { presentContract } from "@/shared/contracts/contract";
import { wholeList } from "@/shared/core/endpoint";
import { downloadFile, getPageImage, uploadFiles } from "./documents";
import { confirmContract, deleteContract, saveRatingAnswers } from "./edit-contract";
import { recheckDueContracts } from "./inspect";
import { renderNoticeLetter } from "./letters";
import { readContractJob } from "./read-contract";
import { createContract, listContracts, loadOwnContract } from "./records";
import { correctDetails, editFindings, getPublishedReport, getReview } from "./reports";
import {
  createRequest,
  deleteRequest,
  listRequests,
  loadOwnRequest,
  presentRequest,
} from "./retrieval-requests";
import { failRequest, readRequest, receiveContract, sendRequest } from "./retrieval-work";

const INSURERS = INSTITUTIONS.filter(({ kind }) => kind === "insurer").map(({ name, aliases, email }) => ({
  name,
  aliases,
  email,
}));

export const contracts: Subject = {
  routes: [
    route(contractEndpoints.list, async (call) =>
      wholeList((await listContracts(call, call.user.id)).map((row) => presentContract(row, call.today))),
    ),
    route(contractEndpoints.create, async (call) =>
      presentContract(await createContract(call, call.user.id, call.body), call.today),
    ),
    route(contractEndpoints.get, async (call) => presentContract(await loadOwnContract(call), call.today)),
    route(contractEndpoints.confirm, async (call) =>
      presentContract(await confirmContract(call, call.body), call.today),
    ),
    route(contractEndpoints.remove, deleteContract),
    route(contractEndpoints.upload, async (call) => presentContract(await uploadFiles(call), call.today), {
      transaction: false,
    }),
    route(contractEndpoints.download, downloadFile),
    route(contractEndpoints.getPage, getPageImage),
    route(contractEndpoints.saveRatingAnswers, async (call) =>
      presentContract(await saveRatingAnswers(call, call.body.answers), call.today),
    ),
    route(contractEndpoints.getReport, (call) => getPublishedReport(call, call.language)),
    route(contractEndpoints.getNoticeLetter, renderNoticeLetter),

    route(reviewEndpoints.get, getReview),
    route(reviewEndpoints.saveDetails, (call) => correctDetails(call, call.body)),
    route(reviewEndpoints.saveFindings, (call) => editFindings(call, call.body.findings)),

    route(retrievalEndpoints.listInsurers, () => wholeList(INSURERS)),
    route(retrievalEndpoints.list, async (call) => wholeList(await listRequests(call, call.user.id))),
    route(retrievalEndpoints.create, (call) => createRequest(call, call.user.id, call.body)),
    route(retrievalEndpoints.getConsent, async (call) =>
      loadFile(call, (await loadOwnRequest(call)).consentFileId),
    ),
    route(retrievalEndpoints.remove, deleteRequest),
    route(retrievalEndpoints.getForAdviser, async (call) => presentRequest(await readRequest(call))),
    route(retrievalEndpoints.getConsentForAdviser, async (call) =>
      loadFile(call, (await readRequest(call)).consentFileId),
    ),
    route(retrievalEndpoints.send, (call) => sendRequest(call, call.body.email)),
    route(retrievalEndpoints.receive, (call) => receiveContract(call, call.files), { transaction: false }),
    route(retrievalEndpoints.fail, (call) => failRequest(call, call.body.reason)),
  ],
  jobs: [readContractJob],
  dueWork: [recheckDueContracts],
};
