import * as z from "zod";
import { czk, day, optional, percent, text, wholeNumber } from "@/shared/core/fields";
import { across } from "@/shared/core/problems";
import { conflict } from "@/shared/core/refusal";
import { MAX_RATE_PCT, roundRate } from "@/shared/mortgage";

export const MAX_OFFER_COUNT = 30;
export const MAX_FIXATION_YEARS = 30;
export const MIN_RATE_PCT = 0.1;

const ratePct = percent({ min: MIN_RATE_PCT, max: MAX_RATE_PCT }).transform(roundRate);
const feeCzk = optional(czk({ max: 200_000 })).transform((value) => value ?? 0);

export const offerInputSchema = z
  .object({
    bank: text(60),
    isOwnBank: z.boolean().default(false),
    /** The rate as quoted, with every discount. */
    ratePct,
    fixationYears: wholeNumber({ min: 1, max: MAX_FIXATION_YEARS }),
    upfrontFeesCzk: feeCzk,
    monthlyFeesCzk: feeCzk,
    requiresAccount: z.boolean().default(false),
    /** The premium of the insurance on which `ratePct` depends. */
    insuranceMonthlyCzk: feeCzk,
    uninsuredRatePct: optional(ratePct),
    validUntil: optional(day),
  })
  .check(
    across(
      ["uninsuredRatePct", "ratePct"],
      (offer) =>
        offer.uninsuredRatePct !== null &&
        offer.uninsuredRatePct < offer.ratePct && {
          cs: "Zadejte celou sazbu bez pojištění. Nemůže být nižší než sazba s ním.",
          en: "Enter the whole rate without the insurance. It cannot be lower than the rate with it.",
        },
    ),
    across(
      ["insuranceMonthlyCzk", "uninsuredRatePct"],
      (offer) =>
        offer.uninsuredRatePct !== null &&
        offer.insuranceMonthlyCzk === 0 && {
          cs: "Doplňte, kolik pojištění měsíčně stojí.",
          en: "Add what the insurance costs each month.",
        },
    ),
  );
export type OfferInput = z.infer<typeof offerInputSchema>;

export const bankOfferSchema = z.object({
  id: z.uuid(),
  bank: z.string(),
  isOwnBank: z.boolean(),
  ratePct: z.number(),
  fixationYears: z.int(),
  upfrontFeesCzk: z.int(),
  monthlyFeesCzk: z.int(),
  requiresAccount: z.boolean(),
  insuranceMonthlyCzk: z.int(),
  uninsuredRatePct: z.number().nullable(),
  validUntil: z.iso.date().nullable(),
  enteredOn: z.iso.date(),
});
export type BankOffer = z.infer<typeof bankOfferSchema>;

export function assertOfferLimit(offerCount: number): void {
  if (offerCount < MAX_OFFER_COUNT) return;
  throw conflict("too_many_offers", {
    cs: `K jedné hypotéce lze uložit nejvýše ${MAX_OFFER_COUNT} nabídek. Nejdříve některou smažte.`,
    en: `A mortgage can have at most ${MAX_OFFER_COUNT} offers. Delete one first.`,
  });
}
