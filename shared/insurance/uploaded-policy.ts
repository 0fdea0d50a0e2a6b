import * as z from "zod";
import { email } from "@/shared/core/contact-fields";
import type { Day } from "@/shared/core/days";
import { czk, day, optional, text } from "@/shared/core/fields";
import type { Wording } from "@/shared/core/language";
import { across, reject } from "@/shared/core/problems";
import { conflict } from "@/shared/core/refusal";
import { type Asset, categoryFor, type Cover } from "@/shared/health";
import { assetChoiceSchema, NEW_ASSET } from "./categories/common";
import { CATEGORIES, type Category, LIMIT_KEYS, limitKeySchema, type Limits } from "./cover";
import type { Policy, PolicyStatus } from "./policy";

const MIN_LIABILITY_CZK = 10_000;
const WHOLE_LIMIT_EXPECTED: Wording = {
  cs: "Zadejte limit v korunách: 100 milionů je 100 000 000.",
  en: "Enter the limit in koruna: 100 million is 100 000 000.",
};

/** A policy taken out elsewhere. Empty limits and those of other categories are dropped. */
export const uploadedPolicySchema = z
  .object({
    category: z.enum(CATEGORIES),
    provider: text(100),
    providerEmail: optional(email),
    contractNumber: optional(text(40)),
    premium: optional(czk({ min: 1, max: 10_000_000 })),
    /** The start, or any past anniversary. */
    startDate: optional(day),
    endDate: optional(day),
    limits: z.partialRecord(limitKeySchema, optional(czk())).default({}),
    assetId: assetChoiceSchema,
  })
  .check(
    across(
      ["endDate", "startDate"],
      ({ startDate, endDate }) =>
        startDate !== null &&
        endDate !== null &&
        endDate < startDate && {
          cs: "Pojištění nemůže skončit dříve, než začne.",
          en: "Cover cannot end before it starts.",
        },
    ),
  )
  .transform((input, context) => {
    // Limits are quoted in millions ("100/100"), so a small `liability` was probably typed without its zeros.
    const { liability } = input.limits;
    if (liability && liability < MIN_LIABILITY_CZK)
      return reject(context, WHOLE_LIMIT_EXPECTED, ["limits", "liability"]);
    const knownKeys = LIMIT_KEYS[input.category].filter((key) => input.limits[key] != null);
    const limits: Limits = Object.fromEntries(knownKeys.map((key) => [key, input.limits[key]]));
    return { ...input, limits, endDate: input.category === "travel" ? input.endDate : null };
  });
export type UploadedPolicyInput = z.infer<typeof uploadedPolicySchema>;

export function getUploadedStatus({ endDate }: Pick<Policy, "endDate">, today: Day): PolicyStatus {
  return endDate && endDate < today ? "expired" : "active";
}

export function assertPolicyIsUploaded({ source }: Pick<Policy, "source">): void {
  if (source === "uploaded") return;
  throw conflict("policy_not_uploaded", {
    cs: "Pojistku sjednanou u nás nelze upravit ani smazat. Můžete ji zrušit.",
    en: "A policy taken out with us cannot be edited or deleted. You can cancel it.",
  });
}

/** Finds the asset with the id `assetChoice`, or for null the category's first asset without a policy. */
export function findInsuredAsset(
  { assets, covers }: { assets: Asset[]; covers: Cover[] },
  category: Category,
  assetChoice: string | null,
): Asset | undefined {
  return assets
    .filter(({ kind }) => categoryFor(kind) === category)
    .find(({ id }) => (assetChoice ? id === assetChoice : covers.every(({ assetId }) => assetId !== id)));
}

/** Contents cover without a named asset is a tenant's, so it must not create a home. */
export function coversAsset({ category, limits, assetId }: UploadedPolicyInput): boolean {
  const namesAsset = assetId !== null && assetId !== NEW_ASSET;
  const isContentsOnly = limits.building === 0 || (!limits.building && Boolean(limits.contents));
  return category === "car" || (category === "property" && (namesAsset || !isContentsOnly));
}
