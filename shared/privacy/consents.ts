import * as z from "zod";
import type { Wording } from "@/shared/core/language";
import { CONSENT_TEXTS } from "@/shared/insurance";

export const consentSchema = z.object({
  kind: z.enum(["terms", "dataSharing", "electronicDelivery", "bankSharing", "retrieval", "investmentRisk"]),
  /** The policy, mortgage case, retrieval request or investment account that the consent was given for. */
  recordId: z.uuid(),
  recordTitle: z.string(),
  /** Distinguishes records that have the same `recordTitle`. */
  recordDetail: z.string().nullable(),
  givenOn: z.iso.date(),
  withdrawnOn: z.iso.date().nullable(),
  canWithdraw: z.boolean(),
});
export type Consent = z.infer<typeof consentSchema>;

export const CONSENT_TITLES: Record<Consent["kind"], Wording> = {
  terms: CONSENT_TEXTS.terms.title,
  dataSharing: CONSENT_TEXTS.dataSharing.title,
  electronicDelivery: CONSENT_TEXTS.electronicDelivery.title,
  bankSharing: { cs: "Souhlasím s předáním údajů bankám", en: "I agree to share my data with banks" },
  retrieval: { cs: "Zmocňuji vás k vyžádání smlouvy", en: "I authorise you to request my contract" },
  investmentRisk: {
    cs: "Vím, že investice může ztratit na hodnotě",
    en: "I know that my investment can lose value",
  },
};
