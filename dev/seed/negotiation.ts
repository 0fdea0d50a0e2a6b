import { addDays } from "@/shared/core/days";
import type { Sent } from "@/shared/core/endpoint";
import { found } from "@/shared/core/refusal";
import { mortgageEndpoints } from "@/shared/mortgage";
import { negotiationEndpoints } from "@/shared/negotiation";
import type { SeedStep } from "./context";

const OFFER_VALIDITY_DAYS = 30;

type SampleOffer = Omit<Sent<typeof negotiationEndpoints.createOffer>["body"], "validUntil">;

/** Records `offer` on Tereza's existing mortgage. */
function createOfferStep(daysAgo: number, offer: SampleOffer): SeedStep {
  return {
    daysAgo,
    async run({ stack, tereza }) {
      const { items } = await tereza.call(mortgageEndpoints.list);
      const { id } = found(items.findLast(({ kind }) => kind === "existing"));
      const body = { ...offer, validUntil: addDays(stack.clock.today(), OFFER_VALIDITY_DAYS) };
      await tereza.call(negotiationEndpoints.createOffer, { params: { id }, body });
    },
  };
}

export const negotiationSeedSteps: SeedStep[] = [
  createOfferStep(14, { bank: "Opuka Spořitelna", ratePct: 5.19, fixationYears: 3 }),
  createOfferStep(14, {
    bank: "Jantar Banka",
    ratePct: 4.49,
    fixationYears: 3,
    insuranceMonthlyCzk: 1450,
    uninsuredRatePct: 4.69,
  }),
  createOfferStep(14, { bank: "Granát Banka", ratePct: 4.89, fixationYears: 5 }),
  createOfferStep(3, {
    bank: "Křemen Bank",
    ratePct: 4.49,
    fixationYears: 3,
    upfrontFeesCzk: 3900,
    requiresAccount: true,
  }),
  createOfferStep(3, { bank: "Opuka Spořitelna", ratePct: 4.94, fixationYears: 3 }),
  {
    daysAgo: 3,
    run: ({ tereza }) =>
      tereza.call(negotiationEndpoints.changeMarks, {
        body: {
          changes: [
            { kind: "done", itemId: "bring-documents", isSet: true },
            { kind: "saved", itemId: "ask-who-approves", isSet: true },
          ],
        },
      }),
  },
];
