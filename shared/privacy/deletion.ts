import * as z from "zod";
import { conflict, type Refusal } from "@/shared/core/refusal";

/** An item that was unfinished when its client deleted their account. */
export const DELETION_WORK_KIND = "accountDeletion";

export const dataSummarySchema = z.object({
  fileCount: z.int(),
  fileByteCount: z.int(),
  activePolicyCount: z.int(),
  /** Policy and mortgage applications that await a decision. */
  openApplicationCount: z.int(),
  /** True while the user's money is invested or in transfer, which blocks the deletion. */
  hasMoneyWithOperator: z.boolean(),
});
export type DataSummary = z.infer<typeof dataSummarySchema>;

export function createDeletionBlockedError(): Refusal {
  return conflict("money_with_operator", {
    cs: "Ještě u nás máte peníze. Nejdříve zrušte investiční účet a počkejte, až vám je vyplatíme.",
    en: "We still hold your money. Close your investment account first and wait for the payout.",
  });
}
