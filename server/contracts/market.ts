import {
  checkContentsSum,
  estimateBalance,
  hasCoverGap,
  type InspectionInput,
  type MarketPrice,
} from "@/content/contracts/rules";
import type { ContractRow } from "@/drizzle/schema/contracts";
import type { Scope } from "@/server/core/services";
import { createQuote, priceAnswers } from "@/server/insurance";
import { loadMortgageCards } from "@/server/mortgage";
import {
  getSameCoverAnswers,
  hasEqualOrBetterCover,
  listFieldsMissingForComparison,
  type RatingAnswers,
} from "@/shared/contracts/comparison";
import type { ContractDetails } from "@/shared/contracts/details";
import type { OfferRole } from "@/shared/contracts/report";
import type { FinancialProfile } from "@/shared/health";
import { type Offer, prefillAnswers, quoteRequestSchema } from "@/shared/insurance";
import { priceCards } from "@/shared/mortgage";

const MAX_CHEAPER_OFFERS = 3;

/** The term and fixation at which mortgage rates are compared. */
const REFERENCE_MORTGAGE = {
  months: 240,
  fixationYears: 5,
  propertyValue: null,
  energyClass: null,
  isRefinancing: true,
} as const;

interface MarketComparison {
  marketPrice?: MarketPrice;
  offers: (Offer & { role: OfferRole })[];
}

/** Stores a quote for `answers` and returns its offers that cover at least as much as the contract, cheapest first. */
async function quoteEqualCover(
  scope: Scope,
  { userId, details }: ContractRow,
  answers: RatingAnswers,
): Promise<Offer[]> {
  const request = quoteRequestSchema.safeParse({ category: details.category, answers }).data;
  if (!request) return [];
  const { offers } = await createQuote(scope, userId, request, "cs", { isListed: false });
  return offers.filter((offer) => hasEqualOrBetterCover(offer, details));
}

/**
 * The price of replacing the liability cover that a property contract bundles, or Infinity if no plan can.
 * It assumes the dearer answer to each question that the client was not asked, so a saving is never overstated.
 */
async function priceBundledLiability(
  scope: Scope,
  details: ContractDetails,
  answers: RatingAnswers,
  profile: FinancialProfile,
): Promise<number> {
  const { category, liability } = details;
  if (category !== "property" || !liability) return 0;
  const liabilityAnswers = {
    ...answers,
    ...prefillAnswers("liability", { profile }),
    hasPets: true,
    doesSports: true,
  };
  const prices = await priceAnswers(
    scope,
    quoteRequestSchema.parse({ category: "liability", answers: liabilityAnswers }),
  );
  return prices.find(({ limits }) => (limits.liability ?? 0) >= liability)?.premium ?? Infinity;
}

/** The answers that ask for the cover which the client needs, and never for less than the contract has. A null sum is calculated by the rating engine. */
function getUpgradeAnswers(input: InspectionInput): RatingAnswers {
  const { details, asset, profile } = input;
  switch (details.category) {
    case "car":
      return details.collision ? {} : { collision: "recommended" };
    case "property":
      return {
        valueCzk: Math.max(details.building ?? 0, asset?.valueCzk ?? 0) || null,
        ...(checkContentsSum(input) && { contentsCzk: null }),
      };
    case "life":
      return {
        deathCzk: (details.death ?? 0) < (profile?.debts ?? 0) ? null : details.death,
        disabilityCzk: null,
      };
    default:
      return {};
  }
}

/** Prices the contract's risk. Without the client's rating answers it compares nothing. */
export async function compareWithMarket(
  scope: Scope,
  contract: ContractRow,
  input: InspectionInput,
  profile: FinancialProfile | undefined,
): Promise<MarketComparison> {
  const { details, ratingAnswers } = contract;
  if (!ratingAnswers || !profile || listFieldsMissingForComparison(details)?.length !== 0)
    return { offers: [] };

  const answers = {
    ...ratingAnswers,
    ...getSameCoverAnswers(details, scope.today),
    assetId: input.asset?.id,
  };
  const sameCoverOffers = await quoteEqualCover(scope, contract, answers);
  const [cheapest] = sameCoverOffers;
  if (!cheapest) return { offers: [] };

  const liabilityPremiumCzk = await priceBundledLiability(scope, details, answers, profile);
  const cheaperOffers = sameCoverOffers.filter(
    ({ yearlyPremium }) => yearlyPremium + liabilityPremiumCzk < (details.premium ?? 0),
  );
  const upgrades = hasCoverGap(input)
    ? await quoteEqualCover(scope, contract, { ...answers, ...getUpgradeAnswers(input) })
    : [];
  const upgrade = upgrades.find(({ fits }) => fits);
  const isUpgrade = (offer: Offer): boolean =>
    offer.provider === upgrade?.provider &&
    offer.plan === upgrade.plan &&
    offer.yearlyPremium === upgrade.yearlyPremium;

  return {
    marketPrice: Number.isFinite(liabilityPremiumCzk)
      ? {
          provider: cheapest.provider,
          premiumCzk: cheapest.yearlyPremium + liabilityPremiumCzk,
          liabilityPremiumCzk,
        }
      : undefined,
    offers: [
      ...(upgrade ? [{ ...upgrade, role: "upgrade" as const }] : []),
      ...cheaperOffers
        .slice(0, upgrade ? 1 : MAX_CHEAPER_OFFERS)
        .filter((offer) => !isUpgrade(offer))
        .map((offer) => ({ ...offer, role: "cheaper" as const })),
    ],
  };
}

/** The lowest rate on today's rate cards for refinancing the balance of a mortgage. */
export async function findMarketRate(scope: Scope, details: ContractDetails): Promise<number | undefined> {
  const amount = details.type === "mortgage" ? estimateBalance(details, scope.today) : 0;
  if (!amount) return undefined;
  const rates = priceCards(await loadMortgageCards(scope), { ...REFERENCE_MORTGAGE, amount }).map(
    ({ ratePct }) => ratePct,
  );
  return rates.length > 0 ? Math.min(...rates) : undefined;
}
