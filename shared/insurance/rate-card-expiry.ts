import * as z from "zod";
import { byId, endpoint, listOf } from "@/shared/core/endpoint";

export const RATE_CARD_WORK_KIND = "rateCard";

const expiringCardSchema = z.object({
  id: z.int(),
  provider: z.string(),
  providerEmail: z.string(),
  plan: z.string(),
  categoryName: z.string(),
  validUntil: z.iso.date(),
});
export type ExpiringCard = z.infer<typeof expiringCardSchema>;

export const listExpiringCardsEndpoint = endpoint({
  summary: "The rate cards of a work item that no import has replaced yet",
  method: "GET",
  path: "/adviser/queue/:id/rate-cards",
  access: "adviser",
  params: byId,
  output: listOf(expiringCardSchema),
});
