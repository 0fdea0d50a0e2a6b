import * as z from "zod";
import { reauthenticationSchema } from "@/shared/accounts";
import { byId, endpoint, listOf } from "@/shared/core/endpoint";
import { consentSchema } from "./consents";
import { dataSummarySchema } from "./deletion";

const brokerSchema = z.object({
  name: z.string(),
  companyId: z.string().optional(),
  address: z.string().optional(),
  email: z.string().optional(),
  phone: z.string().optional(),
});
export type Broker = z.infer<typeof brokerSchema>;

export const privacyEndpoints = {
  getBroker: endpoint({
    summary: "The broker that operates this service",
    method: "GET",
    path: "/broker",
    access: "public",
    output: brokerSchema,
  }),
  listConsents: endpoint({
    summary: "The user's consents, the newest first",
    method: "GET",
    path: "/me/consents",
    access: "user",
    output: listOf(consentSchema),
  }),
  withdrawElectronicDelivery: endpoint({
    summary: "Withdraw the consent to electronic delivery of a policy's documents",
    method: "DELETE",
    path: "/policies/:id/electronic-delivery",
    access: "user",
    params: byId,
  }),
  getDataSummary: endpoint({
    summary: "What an export would contain and a deletion would affect",
    method: "GET",
    path: "/me/data",
    access: "user",
    output: dataSummarySchema,
  }),
  exportData: endpoint({
    summary: "Stream a ZIP of the user's records and files",
    method: "POST",
    path: "/me/export",
    access: "user",
    body: reauthenticationSchema,
    output: "file",
  }),
  deleteAccount: endpoint({
    summary: "Delete the account and anonymise its finalised transactions",
    method: "DELETE",
    path: "/me",
    access: "user",
    body: reauthenticationSchema,
  }),
};
