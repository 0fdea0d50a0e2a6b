import * as z from "zod";
import { reauthenticationSchema } from "@/shared/accounts";
import { byId, endpoint } from "@/shared/core/endpoint";
import { wholeNumber } from "@/shared/core/fields";
import { bankAccountSchema } from "@/shared/core/bank-account";
import { payoutAccountSchema } from "./payout-account";
import { payoutRunSchema, runPreviewSchema } from "./payout-run";

const runOptionsSchema = z.object({
  /** "defer" leaves cashback on recently ordered policies for a later run. */
  recentCashback: z.enum(["include", "defer"]).default("include"),
});
export type RunOptions = z.infer<typeof runOptionsSchema>;

export const payoutEndpoints = {
  getAccount: endpoint({
    summary: "The payout account, masked",
    method: "GET",
    path: "/me/payout-account",
    access: "user",
    output: payoutAccountSchema.nullable(),
  }),
  setAccount: endpoint({
    summary: "Set the payout account from an IBAN or a Czech account number",
    method: "PUT",
    path: "/me/payout-account",
    access: "user",
    body: reauthenticationSchema.safeExtend({ iban: bankAccountSchema }),
    output: payoutAccountSchema,
  }),
  previewRun: endpoint({
    summary: "What a payout run would pay now",
    method: "GET",
    path: "/adviser/payout-runs/preview",
    access: "adviser",
    query: runOptionsSchema,
    output: runPreviewSchema,
  }),
  getOpenRun: endpoint({
    summary: "The payout run that waits for confirmation",
    method: "GET",
    path: "/adviser/payout-runs/open",
    access: "adviser",
    output: payoutRunSchema.nullable(),
  }),
  startRun: endpoint({
    summary: "Gather what is payable into bank files",
    method: "POST",
    path: "/adviser/payout-runs",
    access: "adviser",
    body: runOptionsSchema,
    output: payoutRunSchema,
    creates: true,
  }),
  downloadFile: endpoint({
    summary: "One ABO/KPC file of a run. After this the run cannot be cancelled",
    method: "POST",
    path: "/adviser/payout-runs/:id/files/:number",
    access: "adviser",
    params: byId.extend({ number: wholeNumber({ min: 1 }) }),
    body: z.object({
      /** The adviser knows that the file has been downloaded before. */
      isRepeat: z.boolean().default(false),
    }),
    output: "file",
  }),
  confirmRun: endpoint({
    summary: "Mark a run's items as paid and notify the clients",
    method: "POST",
    path: "/adviser/payout-runs/:id/confirm",
    access: "adviser",
    params: byId,
  }),
  cancelRun: endpoint({
    summary: "Return the items of a run with no downloaded file to waiting",
    method: "POST",
    path: "/adviser/payout-runs/:id/cancel",
    access: "adviser",
    params: byId,
  }),
};
