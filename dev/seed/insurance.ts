import { activatePolicy, createSampleRequest, orderRecommendedOffer } from "@/dev/insurance/samples";
import { addDays, yearsBetween } from "@/shared/core/days";
import { found } from "@/shared/core/refusal";
import type { Category, DraftAnswers } from "@/shared/insurance";
import type { SeedStep } from "./context";

interface SampleOrder {
  daysAgo: number;
  client: "tereza" | "martin" | "lucie";
  category: Category;
  startsInDays: number;
  answers?: DraftAnswers;
  /** With a contract number the adviser activates the policy; otherwise it waits in the queue. */
  contractNumber?: string;
}

const SAMPLE_ORDERS: SampleOrder[] = [
  { daysAgo: 260, client: "tereza", category: "liability", startsInDays: 5, contractNumber: "4410028731" },
  {
    daysAgo: 190,
    client: "tereza",
    category: "travel",
    startsInDays: 12,
    answers: { travellers: [{ age: 34 }, { age: 36 }, { age: 5 }] },
    contractNumber: "8820194455",
  },
  // Recent, because this order takes the cashback balance over the payout minimum and it is still unpaid.
  {
    daysAgo: 24,
    client: "tereza",
    category: "life",
    startsInDays: 7,
    answers: { deathCzk: 2_500_000 },
    contractNumber: "6130075902",
  },
  {
    daysAgo: 40,
    client: "martin",
    category: "property",
    startsInDays: 6,
    answers: {
      kind: "house",
      street: "Na Výsluní 8",
      postcode: "251 01",
      floorArea: 160,
      valueCzk: 8_500_000,
    },
    contractNumber: "3370451268",
  },
  {
    daysAgo: 1,
    client: "martin",
    category: "car",
    startsInDays: 4,
    answers: {
      model: "Škoda Kodiaq",
      plate: "5SK 4821",
      year: 2021,
      valueCzk: 640_000,
      powerKw: 140,
      driverAge: 46,
      postcode: "251 01",
      insuredYears: 22,
    },
  },
  {
    daysAgo: 0,
    client: "lucie",
    category: "travel",
    startsInDays: 9,
    answers: { destination: "AT", activity: "winter", travellers: [{ age: 28 }] },
  },
];

function createOrderStep({
  daysAgo,
  client,
  category,
  startsInDays,
  answers,
  contractNumber,
}: SampleOrder): SeedStep {
  return {
    daysAgo,
    async run(context) {
      const actor = context[client];
      const startDate = addDays(context.stack.clock.today(), startsInDays);
      const age = yearsBetween(found(actor.user.birthDate), startDate);
      const policy = await orderRecommendedOffer(
        actor,
        createSampleRequest(category, startDate, { age, ...answers }),
      );
      if (contractNumber) await activatePolicy(context.adviser, policy.id, contractNumber);
    },
  };
}

export const insuranceSeedSteps: SeedStep[] = SAMPLE_ORDERS.map(createOrderStep);
