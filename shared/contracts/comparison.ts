import type { Day } from "@/shared/core/days";
import { getDefinition, LIMIT_KEYS, type Limits, type Offer } from "@/shared/insurance";
import { getReplacementStart } from "./deadlines";
import { type ContractDetails, DEDUCTIBLE_COVERS, type FieldName, getLimits } from "./details";

export type RatingAnswers = Record<string, unknown>;

function getCoverAnswers({
  category,
  collision,
  building,
  contents,
  death,
  disability,
}: ContractDetails): RatingAnswers {
  switch (category) {
    case "car":
      return collision ? { collision: "include", valueCzk: collision } : { collision: "exclude" };
    case "property": {
      const sums = { valueCzk: building || null, contentsCzk: contents || null };
      return building
        ? { ...sums, isOwner: true, scope: contents ? "both" : "building" }
        : { ...sums, scope: "contents" };
    }
    case "life":
      return { deathCzk: death, disabilityCzk: disability ?? 0 };
    default:
      return {};
  }
}

/** The rating answers that reproduce the contract's cover, starting the day after it can end. */
export function getSameCoverAnswers(details: ContractDetails, today: Day): RatingAnswers {
  return { ...getCoverAnswers(details), startDate: getReplacementStart(details, today) };
}

/**
 * The fields without which no offer can be called cheaper or as good. Null for a contract that is not
 * compared: one that is not renewing insurance, or whose sums the rating engine does not accept.
 */
export function listFieldsMissingForComparison(details: ContractDetails): FieldName[] | null {
  const { category } = details;
  if (!category || category === "travel") return null;
  const { shape } = getDefinition(category).schema;
  if (Object.entries(getCoverAnswers(details)).some(([name, value]) => shape[name]?.safeParse(value).error))
    return null;

  const mainLimits = {
    car: "liability",
    liability: "liability",
    life: "death",
    property: details.contents ? "contents" : "building",
  } as const;
  const requiredFields: FieldName[] = [
    "premium",
    mainLimits[category],
    details.renewalDate ? "renewalDate" : "startDate",
  ];
  return requiredFields.filter((name) => !details[name]);
}

/** True when no limit of `offer` is lower than the contract's and no deductible is higher. */
export function hasEqualOrBetterCover(
  offer: Pick<Offer, "category" | "limits" | "deductibles">,
  details: ContractDetails,
): boolean {
  // Most property contracts include flood cover, so an offer needs some unless the contract is known to lack it.
  const limits: Limits = { flood: 1, ...getLimits(details) };
  const hasLimits = LIMIT_KEYS[offer.category].every((key) => (offer.limits[key] ?? 0) >= (limits[key] ?? 0));
  if (details.deductible === null && details.deductiblePercent === null) return hasLimits;
  const deductibles = DEDUCTIBLE_COVERS[offer.category].flatMap((key) =>
    limits[key] ? (offer.deductibles[key] ?? []) : [],
  );
  return (
    hasLimits &&
    deductibles.every(
      ({ minCzk, percent }) =>
        minCzk <= (details.deductible ?? 0) && percent <= (details.deductiblePercent ?? 0),
    )
  );
}
