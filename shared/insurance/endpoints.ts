import * as z from "zod";
import { fullName } from "@/shared/accounts";
import { bankAccountSchema, formatAccountNumber } from "@/shared/core/bank-account";
import { byId, endpoint, listOf } from "@/shared/core/endpoint";
import { day, longText, text } from "@/shared/core/fields";
import { says } from "@/shared/core/problems";
import { quoteRequestSchema } from "./answers";
import { CATEGORIES } from "./cover";
import { listedMortgageOfferSchema, offerDetailSchema, offerSchema, planSchema, quoteSchema } from "./offer";
import { orderSchema } from "./order";
import { DOCUMENT_KINDS, policySchema } from "./policy";
import { uploadedPolicySchema } from "./uploaded-policy";

const activationSchema = z.object({
  contractNumber: text(40),
  account: bankAccountSchema.transform(formatAccountNumber),
  variableSymbol: text(30)
    .transform((input) => input.replace(/\s/g, ""))
    .refine(
      (digits) => /^\d{1,10}$/.test(digits),
      says({ cs: "Zadejte nejvýše 10 číslic.", en: "Enter up to 10 digits." }),
    ),
  dueOn: day,
});
export type Activation = z.infer<typeof activationSchema>;

const labelledValuesSchema = z.array(z.tuple([z.string(), z.string()]));
const applicationSchema = z.object({
  policy: policySchema,
  holder: labelledValuesSchema,
  answers: labelledValuesSchema,
  wantsPaper: z.boolean(),
});
export type Application = z.infer<typeof applicationSchema>;

const repricingSchema = z.object({
  quote: quoteSchema,
  /** The same plan's new offer, or null when the plan is no longer available. */
  offerId: z.uuid().nullable(),
});
export type Repricing = z.infer<typeof repricingSchema>;

const reasonSchema = z.object({ reason: longText(500) });
const documentParams = byId.extend({ kind: z.enum(DOCUMENT_KINDS) });

const clientRead = { method: "GET", access: "user" } as const;
const clientCreate = { method: "POST", access: "user", creates: true } as const;
const clientAction = { method: "POST", access: "user", params: byId, output: policySchema } as const;
const adviserRead = { method: "GET", access: "adviser", params: byId } as const;
const adviserAction = { ...clientAction, access: "adviser" } as const;

export const insuranceEndpoints = {
  listPlans: endpoint({
    ...clientRead,
    summary: "The insurance plans on sale today",
    path: "/plans",
    output: listOf(planSchema),
  }),
  createQuote: endpoint({
    ...clientCreate,
    summary: "Price the answers with every plan of a category",
    path: "/quotes",
    body: quoteRequestSchema,
    output: quoteSchema,
  }),
  getQuote: endpoint({
    ...clientRead,
    summary: "A quote with its offers in ascending premium",
    path: "/quotes/:id",
    params: byId,
    output: quoteSchema,
  }),
  listOffers: endpoint({
    ...clientRead,
    summary: "The offers of the latest quote in a category, or of the newest unsigned mortgage application",
    path: "/offers",
    query: z.object({ category: z.enum([...CATEGORIES, "mortgage"]) }),
    output: listOf(z.discriminatedUnion("category", [offerSchema, listedMortgageOfferSchema])),
  }),
  getOffer: endpoint({
    ...clientRead,
    summary: "An offer with its exclusions, price steps and sample claims",
    path: "/offers/:id",
    params: byId,
    output: offerDetailSchema,
  }),
  getOfferRecord: endpoint({
    ...clientRead,
    summary: "The advice record for an offer, as a PDF",
    path: "/offers/:id/record",
    params: byId,
    output: "file",
  }),
  repriceOffer: endpoint({
    ...clientCreate,
    summary: "Price an offer's answers again with today's rate cards",
    path: "/offers/:id/reprice",
    params: byId,
    output: repricingSchema,
  }),
  listPolicies: endpoint({
    ...clientRead,
    summary: "All policies, newest first",
    path: "/policies",
    output: listOf(policySchema),
  }),
  orderPolicy: endpoint({
    ...clientCreate,
    summary: "Order an offer; a repeated order returns the same policy",
    path: "/policies",
    body: orderSchema,
    output: policySchema,
  }),
  getDocument: endpoint({
    ...clientRead,
    summary: "A document of a policy",
    path: "/policies/:id/documents/:kind",
    params: documentParams,
    output: "file",
  }),
  cancelPolicy: endpoint({
    ...clientAction,
    summary: "Cancel an application, or give notice on a policy",
    path: "/policies/:id/cancel",
  }),
  withdrawFromPolicy: endpoint({
    ...clientAction,
    summary: "Withdraw from a contract within the statutory period",
    path: "/policies/:id/withdraw",
    body: z.object({ fullName }),
  }),
  addUploadedPolicy: endpoint({
    ...clientCreate,
    summary: "Record a policy taken out elsewhere",
    path: "/policies/uploaded",
    body: uploadedPolicySchema,
    output: policySchema,
  }),
  updateUploadedPolicy: endpoint({
    ...clientAction,
    summary: "Edit a policy taken out elsewhere",
    method: "PUT",
    path: "/policies/:id",
    body: uploadedPolicySchema,
  }),
  deleteUploadedPolicy: endpoint({
    summary: "Delete a policy taken out elsewhere",
    method: "DELETE",
    path: "/policies/:id",
    access: "user",
    params: byId,
  }),
  getApplication: endpoint({
    ...adviserRead,
    summary: "The application behind a policy item",
    path: "/adviser/queue/:id/policy",
    output: applicationSchema,
  }),
  getApplicationDocument: endpoint({
    ...adviserRead,
    summary: "A document of an item's policy",
    path: "/adviser/queue/:id/policy/documents/:kind",
    params: documentParams,
    output: "file",
  }),
  sendApplication: endpoint({
    ...adviserAction,
    summary: "Mail the application to the insurer",
    path: "/adviser/queue/:id/policy/send",
  }),
  activatePolicy: endpoint({
    ...adviserAction,
    summary: "Activate the policy with the insurer's document",
    path: "/adviser/queue/:id/policy/activate",
    body: activationSchema,
    files: { least: 1, most: 1 },
  }),
  rejectPolicy: endpoint({
    ...adviserAction,
    summary: "Reject the application",
    path: "/adviser/queue/:id/policy/reject",
    body: reasonSchema,
  }),
  recordLapse: endpoint({
    ...adviserAction,
    summary: "Record an active policy as lapsed",
    path: "/adviser/queue/:id/policy/lapse",
    body: reasonSchema,
  }),
};
