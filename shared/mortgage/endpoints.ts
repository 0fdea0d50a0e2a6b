import * as z from "zod";
import { byId, endpoint, listOf } from "@/shared/core/endpoint";
import { text } from "@/shared/core/fields";
import { profileSchema } from "@/shared/health";
import { DOCUMENT_IDS } from "./documents";
import {
  applicationInputSchema,
  closingInputSchema,
  existingInputSchema,
  incomeInputSchema,
  loanInputSchema,
  signingInputSchema,
  submissionInputSchema,
} from "./inputs";
import { applicationSchema, mortgageCaseSchema } from "./mortgage-case";
import { mortgageOfferSchema } from "./offers";
import { mortgageCardSchema } from "./rate-card";

export const MORTGAGE_WORK_KIND = "mortgage";

const caseCreation = { method: "POST", access: "user", output: mortgageCaseSchema, creates: true } as const;
const caseUpdate = { method: "PUT", access: "user", params: byId, output: mortgageCaseSchema } as const;
const caseAction = { ...caseUpdate, method: "POST" } as const;
const adviserAction = { ...caseAction, access: "adviser" } as const;

export const mortgageEndpoints = {
  cards: endpoint({
    summary: "The mortgage rate cards in force today",
    method: "GET",
    path: "/mortgage-cards",
    access: "user",
    output: listOf(mortgageCardSchema),
  }),
  list: endpoint({
    summary: "The user's mortgages and applications, newest first and closed ones last",
    method: "GET",
    path: "/mortgages",
    access: "user",
    output: listOf(mortgageCaseSchema),
  }),
  get: endpoint({ ...caseUpdate, summary: "One mortgage case", method: "GET", path: "/mortgages/:id" }),
  create: endpoint({
    ...caseCreation,
    summary: "Start an application for a new loan or a refinancing",
    path: "/mortgages",
    body: applicationInputSchema,
  }),
  createExisting: endpoint({
    ...caseCreation,
    summary: "Add a mortgage that the user already has",
    path: "/mortgages/existing",
    body: existingInputSchema,
  }),
  updateExisting: endpoint({
    ...caseUpdate,
    summary: "Update the figures of a running mortgage",
    path: "/mortgages/:id/existing",
    body: existingInputSchema,
  }),
  saveLoan: endpoint({
    ...caseUpdate,
    summary: "Step 1: change the loan and reopen the steps that depend on it",
    path: "/mortgages/:id/loan",
    body: loanInputSchema,
  }),
  saveIncome: endpoint({
    ...caseUpdate,
    summary: "Step 2: save the income check",
    path: "/mortgages/:id/income",
    body: incomeInputSchema,
  }),
  offers: endpoint({
    summary: "Offers for a case, by ascending cost over the fixation",
    method: "GET",
    path: "/mortgages/:id/offers",
    access: "user",
    params: byId,
    output: listOf(mortgageOfferSchema),
  }),
  saveOffer: endpoint({
    ...caseUpdate,
    summary: "Step 3: choose an offer, or null to leave the choice to the adviser",
    path: "/mortgages/:id/offer",
    body: z.object({ offer: z.object({ provider: text(200), plan: text(200) }).nullable() }),
  }),
  saveDocuments: endpoint({
    ...caseUpdate,
    summary: "Step 4: save the documents checklist",
    path: "/mortgages/:id/documents",
    body: z.object({
      documents: z.array(z.enum(DOCUMENT_IDS)).max(DOCUMENT_IDS.length),
      isDone: z.boolean().optional(),
    }),
  }),
  submit: endpoint({
    ...caseAction,
    summary: "Step 5: submit the application to an adviser",
    path: "/mortgages/:id/submit",
    body: submissionInputSchema,
    creates: true,
  }),
  withdraw: endpoint({
    ...caseAction,
    summary: "Withdraw an unsigned application",
    path: "/mortgages/:id/withdraw",
  }),
  remove: endpoint({
    summary: "Delete a draft or a mortgage that the user added",
    method: "DELETE",
    path: "/mortgages/:id",
    access: "user",
    params: byId,
  }),
  review: endpoint({
    summary: "A work item's application, with the client's profile",
    method: "GET",
    path: "/adviser/queue/:id/mortgage",
    access: "adviser",
    params: byId,
    output: z.object({ application: applicationSchema, profile: profileSchema.nullable() }),
  }),
  approve: endpoint({
    ...adviserAction,
    summary: "Approve a submitted application",
    path: "/adviser/queue/:id/mortgage/approve",
  }),
  sign: endpoint({
    ...adviserAction,
    summary: "Mark an approved application as signed and confirm its cashback",
    path: "/adviser/queue/:id/mortgage/sign",
    body: signingInputSchema,
  }),
  close: endpoint({
    ...adviserAction,
    summary: "Close an unsigned application and reverse its cashback",
    path: "/adviser/queue/:id/mortgage/close",
    body: closingInputSchema,
  }),
};
