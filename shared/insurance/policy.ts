import * as z from "zod";
import { wordingSchema } from "@/shared/core/fields";
import { sum } from "@/shared/core/money";
import { conflict } from "@/shared/core/refusal";
import { CATEGORIES, deductiblesSchema, limitsSchema } from "./cover";

/** The advice record, the insurer's contract and the receipt of a withdrawal. */
export const DOCUMENT_KINDS = ["record", "contract", "receipt"] as const;
export type DocumentKind = (typeof DOCUMENT_KINDS)[number];

export const policySchema = z.object({
  id: z.uuid(),
  category: z.enum(CATEGORIES),
  source: z.enum(["app", "uploaded"]),
  status: z.enum(["pending", "active", "rejected", "cancelled", "expired"]),
  provider: z.string(),
  providerEmail: z.string().nullable(),
  plan: z.string().nullable(),
  /** Identifies the insured object or person. */
  summary: wordingSchema.nullable(),
  contractNumber: z.string().nullable(),
  /** Yearly, or the price of a trip. Like `startDate`, it can be null only for an uploaded policy. */
  premium: z.int().nullable(),
  startDate: z.iso.date().nullable(),
  /** The last covered day of a trip. */
  endDate: z.iso.date().nullable(),
  limits: limitsSchema,
  deductibles: deductiblesSchema,
  assetId: z.uuid().nullable(),
  offerId: z.uuid().nullable(),
  cashbackCzk: z.int(),
  assistancePhone: z.string().nullable(),
  payment: z.object({ account: z.string(), variableSymbol: z.string(), dueOn: z.iso.date() }).nullable(),
  documents: z.array(z.enum(DOCUMENT_KINDS)),
  createdOn: z.iso.date(),
  /** When the application was mailed to the insurer. */
  sentOn: z.iso.date().nullable(),
  concludedOn: z.iso.date().nullable(),
  withdrawalDeadline: z.iso.date().nullable(),
  /** The last covered day after the client gave notice, by the statutory periods. */
  coverEndsOn: z.iso.date().nullable(),
  /** How a cancelled policy ended. */
  cancellationType: z.enum(["notice", "withdrawal", "lapse"]).nullable(),
  /** The adviser's reason for a rejection or a lapse. */
  statusReason: z.string().nullable(),
});
export type Policy = z.infer<typeof policySchema>;
export type PolicyStatus = Policy["status"];

const NEXT_STATUSES: Record<PolicyStatus, PolicyStatus[]> = {
  pending: ["active", "rejected", "cancelled", "expired"],
  active: ["cancelled", "expired"],
  rejected: [],
  cancelled: [],
  expired: [],
};

export function isPolicyOpen({ status }: Pick<Policy, "status">): boolean {
  return NEXT_STATUSES[status].length > 0;
}

export function assertTransition({ status }: Pick<Policy, "status">, nextStatus: PolicyStatus): void {
  if (NEXT_STATUSES[status].includes(nextStatus)) return;
  throw conflict("policy_status", {
    cs: "Stav pojistky se mezitím změnil, takže to už není možné.",
    en: "The policy’s status has changed, so this is no longer possible.",
  });
}

export function assertCanActivate(policy: Pick<Policy, "status" | "sentOn">): void {
  assertTransition(policy, "active");
  if (policy.sentOn) return;
  throw conflict("application_not_sent", {
    cs: "Nejdříve žádost odešlete pojišťovně.",
    en: "Send the application to the insurer first.",
  });
}

export function assertCanLapse({ status }: Pick<Policy, "status">): void {
  if (status === "active") return;
  throw conflict("policy_status", {
    cs: "Zaniknout může jen platná pojistka.",
    en: "Only an active policy can lapse.",
  });
}

/** Sums the active policies. A trip is paid once, so it is excluded. */
export function calculateYearlyTotal(policies: Pick<Policy, "status" | "premium" | "endDate">[]): number {
  return sum(
    policies.map(({ status, endDate, premium }) => (status === "active" && !endDate ? (premium ?? 0) : 0)),
  );
}
