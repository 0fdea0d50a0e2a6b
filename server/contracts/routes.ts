import { INSTITUTIONS } from "@/content/contracts/institutions";
import { loadFile } from "@/server/core/files";
import { defineRoute } from "@/server/core/route";
import type { Subject } from "@/server/core/subject";
import { contractEndpoints, retrievalEndpoints, reviewEndpoints } from "@/shared/contracts";
import { presentContract } from "@/shared/contracts/contract";
import { wholeList } from "@/shared/core/endpoint";
import { downloadFile, getPageImage, listFiles, uploadFiles } from "./documents";
import { confirmContract, deleteContract, saveRatingAnswers } from "./edit-contract";
import { recheckDueContracts } from "./inspect";
import { renderNoticeLetter } from "./letters";
import { readContractJob } from "./read-contract";
import { createContract, listContracts, loadOwnContract } from "./records";
import { removeFile } from "./remove-file";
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
    defineRoute(contractEndpoints.list, async (call) =>
      wholeList((await listContracts(call, call.user.id)).map((row) => presentContract(row, call.today))),
    ),
    defineRoute(contractEndpoints.create, async (call) =>
      presentContract(await createContract(call, call.user.id, call.body), call.today),
    ),
    defineRoute(contractEndpoints.get, async (call) =>
      presentContract(await loadOwnContract(call), call.today),
    ),
    defineRoute(contractEndpoints.confirm, async (call) =>
      presentContract(await confirmContract(call, call.body), call.today),
    ),
    defineRoute(contractEndpoints.remove, deleteContract),
    defineRoute(
      contractEndpoints.upload,
      async (call) => presentContract(await uploadFiles(call), call.today),
      {
        transaction: false,
      },
    ),
    defineRoute(contractEndpoints.download, downloadFile),
    defineRoute(contractEndpoints.listFiles, async (call) =>
      wholeList(await listFiles(call, await loadOwnContract(call))),
    ),
    defineRoute(contractEndpoints.removeFile, async (call) =>
      presentContract(await removeFile(call, call.params.fileId), call.today),
    ),
    defineRoute(contractEndpoints.getPage, getPageImage),
    defineRoute(contractEndpoints.saveRatingAnswers, async (call) =>
      presentContract(await saveRatingAnswers(call, call.body.answers), call.today),
    ),
    defineRoute(contractEndpoints.getReport, (call) => getPublishedReport(call, call.language)),
    defineRoute(contractEndpoints.getNoticeLetter, renderNoticeLetter),

    defineRoute(reviewEndpoints.get, getReview),
    defineRoute(reviewEndpoints.saveDetails, (call) => correctDetails(call, call.body)),
    defineRoute(reviewEndpoints.saveFindings, (call) => editFindings(call, call.body.findings)),

    defineRoute(retrievalEndpoints.listInsurers, () => wholeList(INSURERS)),
    defineRoute(retrievalEndpoints.list, async (call) => wholeList(await listRequests(call, call.user.id))),
    defineRoute(retrievalEndpoints.create, (call) => createRequest(call, call.user.id, call.body)),
    defineRoute(retrievalEndpoints.getConsent, async (call) =>
      loadFile(call, (await loadOwnRequest(call)).consentFileId),
    ),
    defineRoute(retrievalEndpoints.remove, deleteRequest),
    defineRoute(retrievalEndpoints.getForAdviser, async (call) => presentRequest(await readRequest(call))),
    defineRoute(retrievalEndpoints.getConsentForAdviser, async (call) =>
      loadFile(call, (await readRequest(call)).consentFileId),
    ),
    defineRoute(retrievalEndpoints.send, (call) => sendRequest(call, call.body.email)),
    defineRoute(retrievalEndpoints.receive, (call) => receiveContract(call, call.files), {
      transaction: false,
    }),
    defineRoute(retrievalEndpoints.fail, (call) => failRequest(call, call.body.reason)),
  ],
  jobs: [readContractJob],
  dueWork: [recheckDueContracts],
};
