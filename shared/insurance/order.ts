import * as z from "zod";
import { fullName } from "@/shared/accounts";
import { addressSchema, phone } from "@/shared/core/contact-fields";
import { yearsBetween } from "@/shared/core/days";
import { day, ticked } from "@/shared/core/fields";
import type { Wording } from "@/shared/core/language";
import { brokenRule, conflict } from "@/shared/core/refusal";
import { type Answers, countTravellers } from "./answers";
import { MAX_TRAVELLER_COUNT } from "./categories/travel";
import { isPolicyOpen, type Policy } from "./policy";

export const CONSENT_KINDS = ["terms", "dataSharing", "electronicDelivery"] as const;
export type ConsentKind = (typeof CONSENT_KINDS)[number];

/** Increment `version` with every change to `title` or `text`; stored consents reference it. */
export const CONSENT_TEXTS: Record<ConsentKind, { version: number; title: Wording; text: Wording }> = {
  terms: {
    version: 1,
    title: { cs: "Souhlasím s podmínkami", en: "I accept the terms" },
    text: {
      cs: "Znám záznam z jednání, informační dokument a pojistné podmínky, moje odpovědi jsou pravdivé a pověřuji vás sjednáním.",
      en: "I have read the advice record, product sheet and policy terms, my answers are true, and I ask you to arrange this policy.",
    },
  },
  dataSharing: {
    version: 1,
    title: { cs: "Souhlasím s předáním údajů", en: "I agree to share my data" },
    text: {
      cs: "Tato pojišťovna dostane moje osobní údaje a odpovědi, včetně případných údajů o zdraví.",
      en: "This insurer will get my personal data and answers, including any about my health.",
    },
  },
  electronicDelivery: {
    version: 1,
    title: { cs: "Dokumenty chci elektronicky", en: "Send my documents electronically" },
    text: {
      cs: "Nepovinné. Jinak vám je zdarma pošleme i poštou.",
      en: "Optional. Otherwise we also post them to you, free of charge.",
    },
  },
};

const holderSchema = z.object({ fullName, birthDate: day, phone, address: addressSchema });
export type Holder = z.infer<typeof holderSchema>;

export const orderSchema = z.object({
  offerId: z.uuid(),
  holder: holderSchema,
  /** In the order of the quote's `travellers`. */
  travellerNames: z.array(fullName).max(MAX_TRAVELLER_COUNT).default([]),
  // Electronic delivery must be a free choice (Act 170/2018 § 82), so it may be declined.
  consents: z.object({ terms: ticked, dataSharing: ticked, electronicDelivery: z.boolean() }),
});
export type Order = z.infer<typeof orderSchema>;

/** Life cover is priced by `answers.age`. A birthday may fall between the quote and the start. */
export function assertHolderMatchesAnswers({ birthDate }: Holder, answers: Answers): void {
  if (!("age" in answers) || Math.abs(yearsBetween(birthDate, answers.startDate) - answers.age) <= 1) return;
  const wording = {
    cs: `Cena platí pro věk ${answers.age} let. Opravte datum narození, nebo věk ve svých odpovědích.`,
    en: `The price is for age ${answers.age}. Correct the date of birth, or the age in your answers.`,
  };
  throw brokenRule("age_mismatch", wording, "holder.birthDate");
}

/** `travellerNames` may be omitted. Otherwise it must name exactly the travellers that were priced. */
export function assertTravellersAreNamed({ travellerNames }: Order, answers: Answers): void {
  if (travellerNames.length === 0 || travellerNames.length === countTravellers(answers)) return;
  const wording = {
    cs: "Počet jmen neodpovídá počtu cestujících v nabídce.",
    en: "The number of names does not match the number of travellers in the offer.",
  };
  throw brokenRule("traveller_mismatch", wording, "travellerNames");
}

/** A repeated order returns the first order's policy, unless that policy has ended. */
export function assertOrderIsRepeatable(policy: Pick<Policy, "status">): void {
  if (isPolicyOpen(policy)) return;
  throw conflict("offer_ordered", {
    cs: "Tuto nabídku jste už jednou objednali. Nechte si spočítat novou.",
    en: "You have already ordered this offer once. Please get a new one.",
  });
}
