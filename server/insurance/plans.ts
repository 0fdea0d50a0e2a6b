import type { Scope } from "@/server/core/services";
import { CATEGORIES } from "@/shared/insurance";
import type { Plan } from "@/shared/insurance/offer";
import { presentPlan } from "@/shared/insurance/present-offer";
import { listRateCards, type StoredCard } from "./rate-cards";

// Stored cards are immutable and cached, so each one's plan is derived once.
const planCache = new WeakMap<StoredCard, Plan>();

export async function listPlans(scope: Scope): Promise<Plan[]> {
  const cards = await listRateCards(scope, ...CATEGORIES);
  return cards.map((card) => {
    const plan = planCache.get(card) ?? presentPlan(card);
    planCache.set(card, plan);
    return plan;
  });
}
