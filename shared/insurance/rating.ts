import { Decimal } from "decimal.js";
import { MOST_CZK } from "@/shared/core/fields";
import { wholeCzk } from "@/shared/core/money";
import { type Deductibles, LIMIT_KEYS, type LimitKey, type Limits } from "./cover";
import type { Risk } from "./definition";
import type { Condition, Factor, RateCard } from "./rate-card";

/** The default precision of 20 digits would round a long product of factors. */
const ExactDecimal = Decimal.clone({ precision: 120 });

/** One step of the calculation. The steps' amounts add up to the premium. */
export type PriceStep = { amountCzk: number } & (
  { type: "cover"; key: LimitKey } | { type: "factor"; input: string } | { type: "minimum" }
);

interface Rating {
  premium: number;
  limits: Limits;
  steps: PriceStep[];
}

/** The price of one cover for one unit of the risk. */
interface PriceComponent {
  key: LimitKey;
  unit: Risk["units"][number];
  amount: Decimal;
}

function isConditionMet({ min = -Infinity, max = Infinity, oneOf }: Condition, value: unknown): boolean {
  return oneOf ? oneOf.includes(String(value)) : Number(value) >= min && Number(value) <= max;
}

/** A value below the first band, or absent from `values`, has the multiplier 1. */
function getMultiplier({ bands, values }: Factor, value: unknown): number {
  const band = bands?.filter(({ from }) => from <= Number(value)).at(-1);
  return band?.factor ?? values?.[String(value)] ?? 1;
}

/** Returns every limit of the category: the card's limit capped by `sums`, or 0. */
export function calculateLimits(card: RateCard, sums: Limits): Limits {
  const entries = LIMIT_KEYS[card.category].map((key) => [
    key,
    Math.min(card.covers[key]?.limit ?? 0, sums[key] ?? Infinity),
  ]);
  return Object.fromEntries(entries);
}

export function getDeductibles(card: RateCard, limits: Limits): Deductibles {
  const keys = LIMIT_KEYS[card.category].filter((key) => limits[key] && card.covers[key]?.deductible);
  return Object.fromEntries(keys.map((key) => [key, card.covers[key]?.deductible]));
}

/** Returns undefined when the plan does not accept the risk or covers none of it. */
export function rateRisk(card: RateCard, { units, sums, periodCount }: Risk): Rating | undefined {
  const isEligible = card.eligibility.every((condition) =>
    units.every((unit) => isConditionMet(condition, unit[condition.input])),
  );
  if (!isEligible) return undefined;

  const limits = calculateLimits(card, sums);
  const components: PriceComponent[] = [];
  const steps: PriceStep[] = [];
  let premium = 0;

  /** Rounds the exact total and returns its change, so rounding errors never accumulate. */
  function updatePremium(): number {
    const previous = premium;
    premium = wholeCzk(ExactDecimal.sum(...components.map(({ amount }) => amount)));
    return premium - previous;
  }

  for (const key of LIMIT_KEYS[card.category]) {
    const [cover, limit] = [card.covers[key], limits[key]];
    if (!cover || !limit) continue;
    // The sum insured is shared by all units, whereas `price` is per unit and period.
    const sumPrice = new ExactDecimal(cover.perMille).times(limit).div(1000 * units.length);
    const amount = new ExactDecimal(cover.price).times(periodCount).plus(sumPrice);
    components.push(...units.map((unit) => ({ key, unit, amount })));
    steps.push({ type: "cover", key, amountCzk: updatePremium() });
  }

  for (const factor of card.factors) {
    let isApplied = false;
    for (const component of components) {
      const multiplier = getMultiplier(factor, component.unit[factor.input]);
      if (multiplier === 1 || (factor.covers && !factor.covers.includes(component.key))) continue;
      component.amount = component.amount.times(multiplier);
      isApplied = true;
    }
    if (isApplied) steps.push({ type: "factor", input: factor.input, amountCzk: updatePremium() });
  }

  if (components.length === 0 || premium > MOST_CZK) return undefined;
  if (premium < card.minPremium) steps.push({ type: "minimum", amountCzk: card.minPremium - premium });
  return { premium: Math.max(premium, card.minPremium), limits, steps };
}

export type RatedCard<Card extends RateCard> = Rating & { card: Card };

/** Sorts by premium, then by name, so that cashback never affects the order. */
export function rankCards<Card extends RateCard>(cards: Card[], risk: Risk): RatedCard<Card>[] {
  const ratedCards = cards.flatMap((card) => {
    const rating = rateRisk(card, risk);
    return rating ? { ...rating, card } : [];
  });
  return ratedCards.sort(compareByPremium);
}

export function compareByPremium(
  left: { premium: number; card: RateCard },
  right: { premium: number; card: RateCard },
): number {
  return (
    left.premium - right.premium ||
    left.card.provider.localeCompare(right.card.provider) ||
    left.card.plan.localeCompare(right.card.plan)
  );
}
