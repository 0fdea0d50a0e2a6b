import * as z from "zod";
import { email } from "@/shared/core/contact-fields";
import { byId, endpoint, listOf } from "@/shared/core/endpoint";
import { longText, wholeNumber } from "@/shared/core/fields";
import { LANGUAGES } from "@/shared/core/language";
import { confirmationSchema, contractSchema } from "./contract";
import { contractDetailsSchema } from "./details";
import { MAX_PAGE_COUNT } from "./limits";
import { findingInputSchema, reportSchema } from "./report";
import { retrievalInputSchema, retrievalRequestSchema } from "./retrieval";

const MAX_FINDING_COUNT = 30;

const pageImageSchema = z.object({ dataUri: z.string(), aspectRatio: z.number() });
export type PageImage = z.infer<typeof pageImageSchema>;

const contractFileSchema = z.object({
  id: z.uuid(),
  name: z.string(),
  /** Empty until the file is read, and for one that does not open. */
  pageNumbers: z.array(z.int()),
});
export type ContractFile = z.infer<typeof contractFileSchema>;

/** The findings are in `clientLanguage`, so that the adviser edits the text that the client will read. */
const reviewSchema = z.object({
  contract: contractSchema,
  report: reportSchema,
  clientLanguage: z.enum(LANGUAGES),
});
export type Review = z.infer<typeof reviewSchema>;

const contractFiles = { least: 1, most: MAX_PAGE_COUNT };
const clientRecord = { method: "GET", access: "user", params: byId } as const;
const workItem = { method: "GET", access: "adviser", params: byId } as const;

export const contractEndpoints = {
  list: endpoint({
    summary: "The stored contracts, newest first",
    method: "GET",
    path: "/contracts",
    access: "user",
    output: listOf(contractSchema),
  }),
  create: endpoint({
    summary: "Create a contract, to which files are then uploaded",
    method: "POST",
    path: "/contracts",
    access: "user",
    body: contractDetailsSchema,
    output: contractSchema,
    creates: true,
  }),
  get: endpoint({ ...clientRecord, summary: "One contract", path: "/contracts/:id", output: contractSchema }),
  confirm: endpoint({
    ...clientRecord,
    summary: "Confirm or correct the fields",
    method: "PUT",
    path: "/contracts/:id",
    body: confirmationSchema,
    output: contractSchema,
  }),
  remove: endpoint({
    ...clientRecord,
    summary: "Delete a contract with its files and its uploaded policy",
    method: "DELETE",
    path: "/contracts/:id",
  }),
  upload: endpoint({
    ...clientRecord,
    summary: "Append files to a contract; a repeated file is ignored",
    method: "POST",
    path: "/contracts/:id/file",
    files: contractFiles,
    output: contractSchema,
  }),
  download: endpoint({
    ...clientRecord,
    summary: "An original file, for its owner or the adviser on the case",
    path: "/contracts/:id/file",
    query: z.object({ index: wholeNumber({ max: MAX_PAGE_COUNT }).default(0) }),
    output: "file",
  }),
  listFiles: endpoint({
    ...clientRecord,
    summary: "A contract's files with their pages, in the order of `fileNames`",
    path: "/contracts/:id/files",
    output: listOf(contractFileSchema),
  }),
  removeFile: endpoint({
    ...clientRecord,
    summary: "Delete one file with its pages, withdraw the report and read the remaining files again",
    method: "DELETE",
    path: "/contracts/:id/files/:fileId",
    params: byId.extend({ fileId: z.uuid() }),
    output: contractSchema,
  }),
  getPage: endpoint({
    ...clientRecord,
    summary: "The image of one page",
    path: "/contracts/:id/pages/:page",
    params: byId.extend({ page: wholeNumber({ min: 1, max: MAX_PAGE_COUNT }) }),
    query: z.object({ size: z.enum(["preview", "thumbnail"]).default("preview") }),
    output: pageImageSchema,
  }),
  saveRatingAnswers: endpoint({
    ...clientRecord,
    summary: "Supply the rating inputs that the contract does not state",
    method: "PUT",
    path: "/contracts/:id/rating-answers",
    body: z.object({ answers: z.record(z.string(), z.unknown()) }),
    output: contractSchema,
  }),
  getReport: endpoint({
    ...clientRecord,
    summary: "The inspector's report; 404 until it is published",
    path: "/contracts/:id/report",
    output: reportSchema,
  }),
  getNoticeLetter: endpoint({
    ...clientRecord,
    summary: "The notice letter as a PDF",
    path: "/contracts/:id/notice-letter",
    output: "file",
  }),
};

export const reviewEndpoints = {
  get: endpoint({
    ...workItem,
    summary: "A contract with its draft report",
    path: "/adviser/queue/:id/report",
    output: reviewSchema,
  }),
  saveDetails: endpoint({
    ...workItem,
    summary: "Correct the fields, which inspects the contract again",
    method: "PUT",
    path: "/adviser/queue/:id/report/details",
    body: confirmationSchema,
  }),
  saveFindings: endpoint({
    ...workItem,
    summary: "Replace the findings of a draft report",
    method: "PUT",
    path: "/adviser/queue/:id/report/findings",
    body: z.object({ findings: z.array(findingInputSchema).min(1).max(MAX_FINDING_COUNT) }),
  }),
};

export const retrievalEndpoints = {
  listInsurers: endpoint({
    summary: "Czech insurers with their former names",
    method: "GET",
    path: "/insurers",
    access: "user",
    output: listOf(
      z.object({ name: z.string(), aliases: z.array(z.string()), email: z.string().nullable() }),
    ),
  }),
  list: endpoint({
    summary: "The requests to obtain a contract, newest first",
    method: "GET",
    path: "/retrieval-requests",
    access: "user",
    output: listOf(retrievalRequestSchema),
  }),
  create: endpoint({
    summary: "Ask us to obtain a contract, with a signed consent",
    method: "POST",
    path: "/retrieval-requests",
    access: "user",
    body: retrievalInputSchema,
    output: retrievalRequestSchema,
    creates: true,
  }),
  getConsent: endpoint({
    ...clientRecord,
    summary: "The signed consent as a PDF",
    path: "/retrieval-requests/:id/consent",
    output: "file",
  }),
  remove: endpoint({
    ...clientRecord,
    summary: "Delete a request, which revokes its consent",
    method: "DELETE",
    path: "/retrieval-requests/:id",
  }),
  getForAdviser: endpoint({
    ...workItem,
    summary: "The request of a work item",
    path: "/adviser/queue/:id/retrieval",
    output: retrievalRequestSchema,
  }),
  getConsentForAdviser: endpoint({
    ...workItem,
    summary: "The signed consent of a work item",
    path: "/adviser/queue/:id/retrieval/consent",
    output: "file",
  }),
  send: endpoint({
    ...workItem,
    summary: "Mail the consent to the insurer",
    method: "POST",
    path: "/adviser/queue/:id/retrieval/send",
    body: z.object({ email }),
    output: retrievalRequestSchema,
    creates: true,
  }),
  receive: endpoint({
    ...workItem,
    summary: "Upload the insurer's reply as the client's contract",
    method: "POST",
    path: "/adviser/queue/:id/retrieval/receive",
    files: contractFiles,
    output: retrievalRequestSchema,
  }),
  fail: endpoint({
    ...workItem,
    summary: "Mark a request as failed, which notifies the client",
    method: "POST",
    path: "/adviser/queue/:id/retrieval/fail",
    body: z.object({ reason: longText(500) }),
    output: retrievalRequestSchema,
  }),
};
