import * as z from "zod";
import { addDays, type Day, pragueDay } from "@/shared/core/days";
import { instant } from "@/shared/core/fields";
import { conflict } from "@/shared/core/refusal";
import { payoutSchema } from "./claims";
import { CATEGORIES, deductiblesSchema, limitKeySchema, limitsSchema } from "./cover";

const OFFER_VALIDITY_DAYS = 30;

export const planSchema = z.object({
  category: z.enum(CATEGORIES),
  provider: z.string(),
  plan: z.string(),
  limits: limitsSchema,
  deductibles: deductiblesSchema,
  cashbackPct: z.number(),
});
export type Plan = z.infer<typeof planSchema>;

export const offerSchema = planSchema.extend({
  id: z.uuid(),
  quoteId: z.uuid(),
  /** For travel, the price of the trip. */
  yearlyPremium: z.int(),
  cashbackCzk: z.int(),
  validUntil: instant,
  /** True when every check is met. */
  fits: z.boolean(),
  checks: z.array(z.object({ key: limitKeySchema, minLimit: z.int(), isMet: z.boolean() })),
});
export type Offer = z.infer<typeof offerSchema>;

/** A mortgage offer in the list of offers by category. It is priced on request and is not stored. */
export const listedMortgageOfferSchema = z.object({
  /** Stable for one application and plan. No endpoint takes it. */
  id: z.string(),
  category: z.literal("mortgage"),
  /** The application that was priced. `PUT /mortgages/:id/offer` chooses an offer by `provider` and `plan`. */
  mortgageId: z.uuid(),
  provider: z.string(),
  plan: z.string(),
  /** Per cent a year, like `apr`. */
  rate: z.number(),
  apr: z.number(),
  monthlyPayment: z.int(),
  /** Always empty, since a loan has no cover. */
  limits: limitsSchema,
  /** `cashbackCzk` as a percentage of the loan. */
  cashbackPct: z.number(),
  cashbackCzk: z.int(),
  /** The end of the last day for which the offer holds if it is chosen today. */
  validUntil: instant,
});
export type ListedMortgageOffer = z.infer<typeof listedMortgageOfferSchema>;

const needSchema = z.object({ key: limitKeySchema, minLimit: z.int(), reason: z.string() });
export type LocalizedNeed = z.infer<typeof needSchema>;

const quoteContextSchema = z.object({
  summary: z.string(),
  startDate: z.iso.date(),
  endDate: z.iso.date().nullable(),
  needs: z.array(needSchema),
});
export type QuoteContext = z.infer<typeof quoteContextSchema>;

export const quoteSchema = quoteContextSchema.extend({
  id: z.uuid(),
  category: z.enum(CATEGORIES),
  answers: z.record(z.string(), z.unknown()),
  offers: z.array(offerSchema),
});
export type Quote = z.infer<typeof quoteSchema>;

export const offerDetailSchema = offerSchema.extend({
  ...quoteContextSchema.shape,
  assetId: z.string().nullable(),
  travellerCount: z.int(),
  exclusions: z.array(z.string()),
  priceSteps: z.array(z.object({ label: z.string(), amountCzk: z.int(), isAdjustment: z.boolean() })),
  claims: z.array(payoutSchema.extend({ title: z.string() })),
  termsUrl: z.string(),
  productSheetUrl: z.string(),
  /** The cover starts by the next working day, so the insurer may not confirm it in time. */
  startsSoon: z.boolean(),
  /** Set once the offer has been ordered. */
  policyId: z.uuid().nullable(),
});
export type OfferDetail = z.infer<typeof offerDetailSchema>;

export function getEndOfPragueDay(day: Day): Date {
  const winterEnd = new Date(`${day}T23:59:59.999+01:00`);
  return pragueDay(winterEnd) === day ? winterEnd : new Date(`${day}T23:59:59.999+02:00`);
}

/** An offer holds for `OFFER_VALIDITY_DAYS`, but not beyond `startDate` or `cardValidUntil`. */
export function calculateValidUntil(today: Day, startDate: Day, cardValidUntil: Day): Date {
  const [lastDay = today] = [addDays(today, OFFER_VALIDITY_DAYS), startDate, cardValidUntil].sort();
  return getEndOfPragueDay(lastDay);
}

export function getLastValidDay({ validUntil }: { validUntil: Date | string }): Day {
  return pragueDay(new Date(validUntil));
}

export function isOfferExpired(offer: { validUntil: Date | string }, today: Day): boolean {
  return getLastValidDay(offer) < today;
}

export function assertOfferIsValid(offer: { validUntil: Date | string }, today: Day): void {
  if (!isOfferExpired(offer, today)) return;
  throw conflict("offer_expired", {
    cs: "Platnost nabídky skončila. Nechte si ji přepočítat, vaše odpovědi máme uložené.",
    en: "This offer has expired. Have it priced again; we kept your answers.",
  });
}

export function calculateNetPremium({ yearlyPremium, cashbackCzk }: Offer): number {
  return yearlyPremium - cashbackCzk;
}

export function listUnmetChecks({ checks }: Offer): Offer["checks"] {
  return checks.filter(({ isMet }) => !isMet);
}

/** Returns the cheapest of the offers with the fewest unmet needs. `offers` are in ascending premium. */
export function findRecommendedOffer(offers: Offer[]): Offer | undefined {
  const unmetCounts = offers.map((offer) => listUnmetChecks(offer).length);
  return offers[unmetCounts.indexOf(Math.min(...unmetCounts))];
}

export function formatPlanName({ provider, plan }: { provider: string; plan: string | null }): string {
  return plan ? `${provider} ${plan}` : provider;
}
