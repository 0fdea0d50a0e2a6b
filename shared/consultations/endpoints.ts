import * as z from "zod";
import { byId, endpoint, listOf } from "@/shared/core/endpoint";
import { longText, wholeNumber } from "@/shared/core/fields";
import { AREAS, profileSchema } from "@/shared/health";
import {
  consultationInputSchema,
  consultationSchema,
  consultationSummarySchema,
  MAX_MESSAGE_LENGTH,
} from "./consultation";

const readsMessages = {
  method: "GET",
  params: byId,
  /** `before` selects the page that precedes this sequence number. The default is the newest page. */
  query: z.object({ before: wholeNumber({ min: 1 }).optional() }),
  output: consultationSchema,
} as const;

const clientFinancesSchema = z.object({
  profile: profileSchema,
  score: z.int(),
  risks: z.array(z.enum(AREAS)),
});
export type ClientFinances = z.infer<typeof clientFinancesSchema>;

export const consultationEndpoints = {
  list: endpoint({
    summary: "The user's consultations, the most recently active first",
    method: "GET",
    path: "/consultations",
    access: "user",
    query: z.object({ cursor: z.uuid().optional() }),
    output: listOf(consultationSummarySchema),
  }),
  create: endpoint({
    summary: "Ask an adviser a question or request a call",
    method: "POST",
    path: "/consultations",
    access: "user",
    body: consultationInputSchema,
    output: consultationSchema,
    creates: true,
  }),
  get: endpoint({
    ...readsMessages,
    summary: "A consultation with one page of messages",
    path: "/consultations/:id",
    access: "user",
  }),
  sendMessage: endpoint({
    summary: "Send a message, which returns the consultation to the queue",
    method: "POST",
    path: "/consultations/:id/messages",
    access: "user",
    params: byId,
    body: z.object({ text: longText(MAX_MESSAGE_LENGTH) }),
    output: consultationSchema,
    creates: true,
  }),
  markRead: endpoint({
    summary: "Mark the messages up to a sequence number as read",
    method: "POST",
    path: "/consultations/:id/read",
    access: "user",
    params: byId,
    body: z.object({ sequence: wholeNumber() }),
  }),
  getForAdviser: endpoint({
    ...readsMessages,
    summary: "The consultation of a work item, with one page of messages",
    path: "/adviser/queue/:id/consultation",
    access: "adviser",
  }),
  getClientFinances: endpoint({
    summary: "The profile and score of a work item's client, or null before onboarding",
    method: "GET",
    path: "/adviser/queue/:id/finances",
    access: "adviser",
    params: byId,
    output: clientFinancesSchema.nullable(),
  }),
};
