import { addDays, type Day } from "@/shared/core/days";
import { LIMIT_KEYS, type Limits, type Offer } from "@/shared/insurance";
import { getNoticeTerms } from "./deadlines";
import { type ContractDetails, DEDUCTIBLE_COVERS, type FieldName, getLimits } from "./details";

export type RatingAnswers = Record<string, unknown>;

/** The fields without which no offer can be called cheaper or as good. Null for a contract that is not compared. */
export function listFieldsMissingForComparison(details: ContractDetails): FieldName[] | null {
  const { category } = details;
  if (!category || category === "travel") return null;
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

/** The rating answers that reproduce the contract's cover, starting the day after it can end. */
export function getSameCoverAnswers(details: ContractDetails, today: Day): RatingAnswers {
  const { category, collision, building, contents, death, disability } = details;
  const terms = getNoticeTerms(details, today);
  const startDate = terms && addDays(terms.coverEndsOn, 1);
  switch (category) {
    case "car":
      return collision
        ? { startDate, collision: "include", valueCzk: collision }
        : { startDate, collision: "exclude" };
    case "property": {
      const sums = { startDate, valueCzk: building || null, contentsCzk: contents || null };
      return building
        ? { ...sums, isOwner: true, scope: contents ? "both" : "building" }
        : { ...sums, scope: "contents" };
    }
    case "life":
      return { startDate, deathCzk: death, disabilityCzk: disability ?? 0 };
    default:
      return { startDate };
  }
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
