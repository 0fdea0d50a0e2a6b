import * as z from "zod";
import { addMonths } from "@/shared/core/days";
import { fold } from "@/shared/core/language";
import {
  calculateApr,
  calculateCost,
  calculateInstalment,
  LAND_REGISTRY_FEES_CZK,
  type LoanCosts,
} from "@/shared/mortgage";
import {
  calculateRateSaving,
  createLoan,
  findHighestRate,
  isCurrentBank,
  type LoanContext,
} from "./loan-context";
import { type BankOffer, bankOfferSchema, MIN_RATE_PCT } from "./offers";

/** An offer without `validUntil` expires this long after it is entered. */
const DEFAULT_VALIDITY_MONTHS = 6;

const insuranceSchema = z.object({
  costCzk: z.int(),
  /** Null if the rate without the insurance is unknown. */
  savingCzk: z.int().nullable(),
  /** By how much the premiums exceed the saving; 0 if they do not, or if the saving is unknown. */
  lossCzk: z.int(),
});

/** Alternative changes, each of which alone makes an offer cheaper than the best one. */
const counterofferSchema = z.object({
  /** The cost above that of the best offer. */
  gapCzk: z.int(),
  ratePct: z.number().nullable(),
  canWinWithoutFees: z.boolean(),
  canWinWithoutInsurance: z.boolean(),
});

/** The latest round of one bank for one fixation. */
export const rankedOfferSchema = bankOfferSchema.extend({
  aprPct: z.number(),
  instalmentCzk: z.int(),
  /** Interest, fees, premiums and `exitCostCzk` over the comparison period. */
  costCzk: z.int(),
  /** The land registry fees and the early repayment fee, if the offer means leaving the current bank. */
  exitCostCzk: z.int(),
  isLikeForLike: z.boolean(),
  isExpired: z.boolean(),
  insurance: insuranceSchema.nullable(),
  /** Oldest first, including the latest. */
  rounds: z.array(bankOfferSchema),
  /** The cost of the first round less that of the latest. */
  negotiatedSavingCzk: z.int(),
  isBest: z.boolean(),
  counteroffer: counterofferSchema.nullable(),
});
export type RankedOffer = z.infer<typeof rankedOfferSchema>;
type PricedOffer = Omit<RankedOffer, "isBest" | "counteroffer">;

interface RoundGroup {
  first: BankOffer;
  latest: BankOffer;
  rounds: BankOffer[];
}

function groupRounds(offers: readonly BankOffer[]): RoundGroup[] {
  const groups = new Map<string, RoundGroup>();
  for (const offer of offers) {
    const key = `${offer.fixationYears}:${fold(offer.bank)}`;
    const group = groups.get(key);
    groups.set(key, {
      first: group?.first ?? offer,
      latest: offer,
      rounds: [...(group?.rounds ?? []), offer],
    });
  }
  return [...groups.values()];
}

function getOfferCosts({ upfrontFeesCzk, monthlyFeesCzk, insuranceMonthlyCzk }: BankOffer): LoanCosts {
  return { upfrontCzk: upfrontFeesCzk, monthlyCzk: monthlyFeesCzk + insuranceMonthlyCzk };
}

function calculateOfferCost(offer: BankOffer, context: LoanContext): number {
  return calculateCost(createLoan(context, offer.ratePct), getOfferCosts(offer), context.periodMonths);
}

function evaluateInsurance(offer: BankOffer, context: LoanContext): RankedOffer["insurance"] {
  if (offer.insuranceMonthlyCzk === 0) return null;
  const costCzk = offer.insuranceMonthlyCzk * context.periodMonths;
  if (offer.uninsuredRatePct === null) return { costCzk, savingCzk: null, lossCzk: 0 };
  const savingCzk = calculateRateSaving(context, offer.uninsuredRatePct, offer.ratePct).periodCzk;
  return { costCzk, savingCzk, lossCzk: Math.max(0, costCzk - savingCzk) };
}

export function calculateExitCost({ situation, repaymentFeeCzk }: LoanContext): number {
  return situation === "new" ? 0 : LAND_REGISTRY_FEES_CZK + repaymentFeeCzk;
}

function priceOffer({ first, latest, rounds }: RoundGroup, context: LoanContext): PricedOffer {
  const loan = createLoan(context, latest.ratePct);
  const isOwnBank =
    context.situation !== "new" &&
    (rounds.some((round) => round.isOwnBank) || isCurrentBank(context, latest.bank));
  const exitCostCzk = isOwnBank ? 0 : calculateExitCost(context);
  const offerCostCzk = calculateOfferCost(latest, context);
  return {
    ...latest,
    isOwnBank,
    aprPct: calculateApr(loan, getOfferCosts(latest)),
    instalmentCzk: calculateInstalment(loan),
    costCzk: offerCostCzk + exitCostCzk,
    exitCostCzk,
    isLikeForLike: latest.fixationYears === context.fixationYears,
    isExpired: (latest.validUntil ?? addMonths(latest.enteredOn, DEFAULT_VALIDITY_MONTHS)) < context.today,
    insurance: evaluateInsurance(latest, context),
    rounds,
    negotiatedSavingCzk: calculateOfferCost(first, context) - offerCostCzk,
  };
}

function buildCounteroffer(
  offer: PricedOffer,
  best: PricedOffer,
  context: LoanContext,
): RankedOffer["counteroffer"] {
  const gapCzk = offer.costCzk - best.costCzk;
  if (offer === best || offer.isExpired || gapCzk < 0) return null;
  const feesCzk = offer.upfrontFeesCzk + offer.monthlyFeesCzk * context.periodMonths;
  const nonInterestCzk = feesCzk + (offer.insurance?.costCzk ?? 0) + offer.exitCostCzk;
  const ratePct = findHighestRate(context, best.costCzk - nonInterestCzk - 1);
  return {
    gapCzk,
    ratePct: ratePct >= MIN_RATE_PCT ? ratePct : null,
    canWinWithoutFees: feesCzk > gapCzk,
    canWinWithoutInsurance: (offer.insurance?.lossCzk ?? 0) > gapCzk,
  };
}

/**
 * Sorts by cost, with expired offers last. `offers` must be oldest first. An offer with another fixation is
 * priced as if its rate held for the whole period, so it is the best only if no like-for-like offer is valid.
 */
export function rankOffers(offers: readonly BankOffer[], context: LoanContext): RankedOffer[] {
  const sorted = groupRounds(offers)
    .map((group) => priceOffer(group, context))
    .sort((left, right) => Number(left.isExpired) - Number(right.isExpired) || left.costCzk - right.costCzk);
  const validOffers = sorted.filter((offer) => !offer.isExpired);
  const best = validOffers.find((offer) => offer.isLikeForLike) ?? validOffers[0];
  return sorted.map((offer) => ({
    ...offer,
    isBest: offer === best,
    counteroffer: best ? buildCounteroffer(offer, best, context) : null,
  }));
}
