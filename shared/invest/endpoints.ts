import * as z from "zod";
import { fullName } from "@/shared/accounts";
import { addressSchema, phone } from "@/shared/core/contact-fields";
import { endpoint, listOf } from "@/shared/core/endpoint";
import { czk, day, ticked, wholeNumber } from "@/shared/core/fields";
import {
  DEFAULT_RECURRING_DAY,
  depositAmountSchema,
  investmentAccountSchema,
  MAX_RECURRING_DAY,
  transactionSchema,
} from "./account";
import { ASSET_CLASSES, MODEL_IDS } from "./models";
import { assessmentSchema, riskAnswersSchema } from "./suitability";

const fundSchema = z.object({
  assetClass: z.enum(ASSET_CLASSES),
  symbol: z.string(),
  isin: z.string(),
  name: z.string(),
  yearlyCostPercent: z.number(),
});
export type Fund = z.infer<typeof fundSchema>;

const proposalSchema = z.object({
  assessment: assessmentSchema.nullable(),
  funds: z.array(fundSchema),
  /** What the operator has yet to set up before an account can be opened. */
  unavailableReason: z.enum(["noBankAccount", "noFunds"]).nullable(),
});
export type Proposal = z.infer<typeof proposalSchema>;

const modelChoiceSchema = z.object({ modelId: z.enum(MODEL_IDS) });
const accountAction = { access: "user", output: investmentAccountSchema } as const;

export const investEndpoints = {
  getProposal: endpoint({
    summary: "The result of the risk questionnaire, and the funds",
    method: "GET",
    path: "/invest/proposal",
    access: "user",
    output: proposalSchema,
  }),
  saveAnswers: endpoint({
    summary: "Answer the risk questionnaire",
    method: "PUT",
    path: "/invest/questionnaire",
    access: "user",
    body: riskAnswersSchema,
    output: proposalSchema,
  }),
  getAccount: endpoint({
    summary: "The latest investment account with its portfolio",
    method: "GET",
    path: "/invest/account",
    access: "user",
    output: investmentAccountSchema.nullable(),
  }),
  openAccount: endpoint({
    ...accountAction,
    summary: "Confirm identity data and open an investment account",
    method: "POST",
    path: "/invest/account",
    body: modelChoiceSchema.extend({
      holder: z.object({ fullName, birthDate: day, phone, address: addressSchema }),
      acceptsRisk: ticked,
    }),
    creates: true,
  }),
  setRecurring: endpoint({
    ...accountAction,
    summary: "Set the monthly deposit, or stop it with null",
    method: "PUT",
    path: "/invest/account/recurring",
    body: z.object({
      recurringCzk: depositAmountSchema.nullable(),
      recurringDay: wholeNumber({ min: 1, max: MAX_RECURRING_DAY }).default(DEFAULT_RECURRING_DAY),
    }),
  }),
  changeModel: endpoint({
    ...accountAction,
    summary: "Change the model portfolio",
    method: "PUT",
    path: "/invest/account/model",
    body: modelChoiceSchema,
  }),
  withdraw: endpoint({
    ...accountAction,
    summary: "Reserve units for a withdrawal",
    method: "POST",
    path: "/invest/account/withdrawals",
    body: z.object({ amountCzk: czk({ min: 1 }) }),
    creates: true,
  }),
  closeAccount: endpoint({
    ...accountAction,
    summary: "Sell everything and close the account",
    method: "POST",
    path: "/invest/account/close",
  }),
  listTransactions: endpoint({
    summary: "Transactions, newest first",
    method: "GET",
    path: "/invest/transactions",
    access: "user",
    query: z.object({
      cursor: z
        .string()
        .regex(/^\d{1,15}$/)
        .optional(),
    }),
    output: listOf(transactionSchema),
  }),
};
