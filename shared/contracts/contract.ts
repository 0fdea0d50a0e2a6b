import * as z from "zod";
import type { Day } from "@/shared/core/days";
import { id, instant, optional } from "@/shared/core/fields";
import { across, REQUIRED } from "@/shared/core/problems";
import { conflict } from "@/shared/core/refusal";
import { assetChoiceSchema, CATEGORIES } from "@/shared/insurance";
import type { RatingAnswers } from "./comparison";
import type { FieldState } from "./corrections";
import { getNoticeTerms, getRenewalDate, noticeSchema } from "./deadlines";
import { calculateYearlyCost, CONTRACT_TYPES, type ContractDetails, contractDetailsSchema } from "./details";
import { fieldSourcesSchema } from "./field-source";

export const contractSchema = z.object({
  id: z.uuid(),
  type: z.enum(CONTRACT_TYPES),
  category: z.enum(CATEGORIES).nullable(),
  provider: z.string().nullable(),
  contractNumber: z.string().nullable(),
  premium: z.int().nullable(),
  yearlyCostCzk: z.int(),
  /** The first day of the next insurance period. */
  renewalDate: z.iso.date().nullable(),
  notice: noticeSchema.nullable(),
  /** Every known field of `contractDetailsSchema`, as text. */
  fields: z.record(z.string(), z.string()),
  sources: fieldSourcesSchema,
  isConfirmed: z.boolean(),
  inspectorStatus: z.enum(["none", "queued", "analysing", "review", "ready", "failed"]),
  failureCause: z.enum(["locked", "broken", "unreadable"]).nullable(),
  fileUrl: z.string().nullable(),
  fileNames: z.array(z.string()),
  pageCount: z.int(),
  policyId: z.uuid().nullable(),
  mortgageCaseId: z.uuid().nullable(),
  ratingAnswers: z.record(z.string(), z.unknown()).nullable(),
  createdAt: instant,
});
export type Contract = z.infer<typeof contractSchema>;
export type InspectorStatus = Contract["inspectorStatus"];
export type FailureCause = NonNullable<Contract["failureCause"]>;

/** The fields as a person confirms them. `policyId` names a policy that the contract is the document of. */
export const confirmationSchema = contractDetailsSchema
  .extend({ type: z.enum(CONTRACT_TYPES), policyId: optional(id), assetId: assetChoiceSchema })
  .check(
    across(["provider"], ({ provider }) => !provider && REQUIRED),
    across(["category", "type"], ({ type, category }) => type === "insurance" && !category && REQUIRED),
    across(
      ["endDate", "startDate"],
      ({ startDate, endDate }) =>
        startDate !== null &&
        endDate !== null &&
        endDate < startDate && {
          cs: "Konec nemůže být dříve než počátek.",
          en: "The end cannot be before the start.",
        },
    ),
  );
export type Confirmation = z.infer<typeof confirmationSchema>;

export interface StoredContract
  extends
    FieldState,
    Pick<
      Contract,
      | "id"
      | "isConfirmed"
      | "inspectorStatus"
      | "failureCause"
      | "fileNames"
      | "pageCount"
      | "policyId"
      | "mortgageCaseId"
    > {
  ratingAnswers: RatingAnswers | null;
  createdAt: Date;
}

export function presentContract(stored: StoredContract, today: Day): Contract {
  const { details, fileNames } = stored;
  const knownFields = Object.entries(details).filter(([, value]) => value !== null);
  return {
    id: stored.id,
    type: details.type,
    category: details.category,
    provider: details.provider,
    contractNumber: details.contractNumber,
    premium: details.premium,
    yearlyCostCzk: calculateYearlyCost(details),
    renewalDate: getRenewalDate(details, today),
    notice: getNoticeTerms(details, today),
    fields: Object.fromEntries(knownFields.map(([name, value]) => [name, String(value)])),
    sources: stored.sources,
    isConfirmed: stored.isConfirmed,
    inspectorStatus: stored.inspectorStatus,
    failureCause: stored.failureCause,
    fileUrl: fileNames.length > 0 ? `/api/contracts/${stored.id}/file` : null,
    fileNames,
    pageCount: stored.pageCount,
    policyId: stored.policyId,
    mortgageCaseId: stored.mortgageCaseId,
    ratingAnswers: stored.ratingAnswers,
    createdAt: stored.createdAt.toISOString(),
  };
}

export function parseDetails({ fields }: Pick<Contract, "fields">): ContractDetails {
  return contractDetailsSchema.parse(fields);
}

export function isBeingRead({ inspectorStatus }: Pick<Contract, "inspectorStatus">): boolean {
  return inspectorStatus === "queued" || inspectorStatus === "analysing";
}

/** The reader addresses pages by number, so they must not be renumbered while it runs. */
export function assertIsNotBeingRead(contract: Pick<Contract, "inspectorStatus">): void {
  if (!isBeingRead(contract)) return;
  throw conflict("contract_being_read", {
    cs: "Smlouvu právě čteme. Zkuste to prosím za chvíli.",
    en: "We are reading the contract right now. Please try again in a moment.",
  });
}

export function assertIsInReview({ inspectorStatus }: Pick<Contract, "inspectorStatus">): void {
  if (inspectorStatus === "review") return;
  throw conflict("not_in_review", {
    cs: "Klient přidal další strany. Počkejte, než je přečteme.",
    en: "The client has added pages. Wait until we have read them.",
  });
}
