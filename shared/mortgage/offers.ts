import * as z from "zod";
import { mortgageCashback } from "@/shared/cashback";
import { percentOf, sum } from "@/shared/core/money";
import { calculateApr, calculateCost, type LoanCosts, roundRate } from "./cost";
import { calculateInstalment, calculateInterest, type Loan } from "./loan";
import { calculateLtvExcess, WARNING_LTV_PCT } from "./loan-to-value";
import { type CardDiscount, DISCOUNT_CONDITIONS, type FixationYears, type MortgageCard } from "./rate-card";

export const ENERGY_CLASSES = ["A", "B", "C", "D", "E", "F", "G"] as const;
type EnergyClass = (typeof ENERGY_CLASSES)[number];

/** The figures by which a rate card prices a loan. */
export interface LoanRequest {
  amount: number;
  /** If null, the loan is priced in the `WARNING_LTV_PCT` band. */
  propertyValue: number | null;
  months: number;
  fixationYears: FixationYears;
  energyClass: EnergyClass | null;
  isRefinancing: boolean;
}

const offerDiscountSchema = z.object({
  condition: z.enum(DISCOUNT_CONDITIONS),
  points: z.number(),
  /** "notWorthIt" means that its product costs at least as much as it saves. */
  status: z.enum(["applied", "notWorthIt", "notMet"]),
  /** Interest saved over the fixation. */
  savingCzk: z.int(),
  /** The tied product's price over the fixation. */
  costCzk: z.int(),
});
export type OfferDiscount = z.infer<typeof offerDiscountSchema>;

export const mortgageOfferSchema = z.object({
  provider: z.string(),
  plan: z.string(),
  /** The rate before discounts. */
  listRatePct: z.number(),
  ratePct: z.number(),
  aprPct: z.number(),
  instalmentCzk: z.int(),
  upfrontCzk: z.int(),
  /** Monthly fees and the products of applied discounts. */
  monthlyCzk: z.int(),
  fixationCostCzk: z.int(),
  cashbackCzk: z.int(),
  discounts: z.array(offerDiscountSchema),
});
export type MortgageOffer = z.infer<typeof mortgageOfferSchema>;

export function isEnergyEfficient(energyClass: EnergyClass | null): boolean {
  return energyClass === "A" || energyClass === "B";
}

export function getFixationMonths({ fixationYears, months }: LoanRequest): number {
  return Math.min(fixationYears * 12, months);
}

function findListRate(card: MortgageCard, request: LoanRequest): number | undefined {
  const { amount, propertyValue, months, fixationYears } = request;
  if (amount < card.minAmountCzk || amount > card.maxAmountCzk || months > card.maxTermYears * 12) {
    return undefined;
  }
  const band = card.bands.find(({ maxLtvPct }) =>
    propertyValue === null
      ? maxLtvPct >= WARNING_LTV_PCT
      : calculateLtvExcess(amount, propertyValue, maxLtvPct) === 0,
  );
  return band?.ratePctByFixation[`${fixationYears}`];
}

function isConditionMet({ condition, minAmountCzk }: CardDiscount, request: LoanRequest): boolean {
  if (request.amount < minAmountCzk) return false;
  if (condition === "energyClass") return isEnergyEfficient(request.energyClass);
  return condition !== "refinancing" || request.isRefinancing;
}

function calculateMonthlyPrice({ monthlyCzk, instalmentPct }: CardDiscount, loan: Loan): number {
  return monthlyCzk + (instalmentPct > 0 ? percentOf(calculateInstalment(loan), instalmentPct) : 0);
}

function applyDiscount(loan: Loan, points: number): Loan {
  return { ...loan, ratePct: roundRate(loan.ratePct - points) };
}

function evaluateDiscount(discount: CardDiscount, listLoan: Loan, request: LoanRequest): OfferDiscount {
  const { condition, points } = discount;
  const months = getFixationMonths(request);
  const loan = applyDiscount(listLoan, points);
  const savingCzk = calculateInterest(listLoan, months) - calculateInterest(loan, months);
  const costCzk = calculateMonthlyPrice(discount, loan) * months;
  const statusIfMet = savingCzk > costCzk ? "applied" : "notWorthIt";
  const status = isConditionMet(discount, request) ? statusIfMet : "notMet";
  return { condition, points, status, savingCzk, costCzk };
}

/** Applies every discount that saves more than it costs. Returns null if the card does not cover `request`. */
export function priceCard(card: MortgageCard, request: LoanRequest): MortgageOffer | null {
  const listRatePct = findListRate(card, request);
  if (listRatePct === undefined) return null;

  const listLoan = { amount: request.amount, months: request.months, ratePct: listRatePct };
  const discounts = card.discounts.map((discount) => evaluateDiscount(discount, listLoan, request));
  const applied = card.discounts.filter((_, index) => discounts[index]?.status === "applied");
  const loan = applyDiscount(listLoan, sum(applied.map(({ points }) => points)));
  const costs: LoanCosts = {
    upfrontCzk: card.fees.arrangementCzk + card.fees.valuationCzk,
    monthlyCzk: card.fees.monthlyCzk + sum(applied.map((discount) => calculateMonthlyPrice(discount, loan))),
  };
  return {
    provider: card.provider,
    plan: card.plan,
    listRatePct,
    ratePct: loan.ratePct,
    aprPct: calculateApr(loan, costs),
    instalmentCzk: calculateInstalment(loan),
    ...costs,
    fixationCostCzk: calculateCost(loan, costs, getFixationMonths(request)),
    cashbackCzk: mortgageCashback(request.amount),
    discounts,
  };
}

/** Sorted by cost over the fixation, the cheapest first. */
export function priceCards(cards: readonly MortgageCard[], request: LoanRequest): MortgageOffer[] {
  return cards
    .flatMap((card) => priceCard(card, request) ?? [])
    .sort((left, right) => left.fixationCostCzk - right.fixationCostCzk);
}
