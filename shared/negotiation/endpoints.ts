import * as z from "zod";
import { byId, endpoint, listOf } from "@/shared/core/endpoint";
import { markChangeSchema, markSchema, MAX_MARK_BATCH_SIZE } from "./marks";
import { bankOfferSchema, offerInputSchema } from "./offers";
import { planSchema } from "./plan";
import { rehearsalSchema } from "./rehearsal";
import { tipSchema } from "./tips";

const optionalCase = z.object({ caseId: z.uuid().optional() });

export const negotiationEndpoints = {
  listTips: endpoint({
    summary: "Every negotiation tip; with a case, ranked and filled with its figures",
    method: "GET",
    path: "/negotiation/tips",
    access: "user",
    query: optionalCase,
    output: listOf(tipSchema),
  }),
  listRehearsals: endpoint({
    summary: "Every rehearsal, filled with the figures of a case or of an example",
    method: "GET",
    path: "/negotiation/rehearsals",
    access: "user",
    query: optionalCase,
    output: listOf(rehearsalSchema),
  }),
  getPlan: endpoint({
    summary: "The negotiation plan of a mortgage case",
    method: "GET",
    path: "/negotiation/plans/:id",
    access: "user",
    params: byId,
    output: planSchema,
  }),
  getBrief: endpoint({
    summary: "The plan as a one-page PDF",
    method: "GET",
    path: "/negotiation/plans/:id/brief",
    access: "user",
    params: byId,
    output: "file",
  }),
  createOffer: endpoint({
    summary: "Record a bank's offer; with the bank and fixation of an earlier one, it is the next round",
    method: "POST",
    path: "/negotiation/plans/:id/offers",
    access: "user",
    params: byId,
    body: offerInputSchema,
    output: bankOfferSchema,
    creates: true,
  }),
  updateOffer: endpoint({
    summary: "Correct a bank's offer",
    method: "PUT",
    path: "/negotiation/offers/:id",
    access: "user",
    params: byId,
    body: offerInputSchema,
    output: bankOfferSchema,
  }),
  deleteOffer: endpoint({
    summary: "Delete one round of a bank's offer",
    method: "DELETE",
    path: "/negotiation/offers/:id",
    access: "user",
    params: byId,
  }),
  listMarks: endpoint({
    summary: "The saved and completed tips, and the questions ticked off",
    method: "GET",
    path: "/negotiation/marks",
    access: "user",
    output: listOf(markSchema),
  }),
  changeMarks: endpoint({
    summary: "Set or clear marks, in order; a change to an unknown tip or question is ignored",
    method: "PATCH",
    path: "/negotiation/marks",
    access: "user",
    body: z.object({ changes: z.array(markChangeSchema).max(MAX_MARK_BATCH_SIZE) }),
    output: listOf(markSchema),
  }),
};
