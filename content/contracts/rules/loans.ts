import { Decimal } from "decimal.js";
import type { ContractDetails } from "@/shared/contracts/details";
import { type Day, countMonthsBetween } from "@/shared/core/days";
import { percentOf } from "@/shared/core/money";
import { calculateBalance, calculateTermMonths, getRefinancePromptDay } from "@/shared/mortgage";
import { cs, en, type InspectionInput, type RuleResult } from "./rule";

const MIN_RATE_GAP_POINTS = 0.3;
/** A rule of thumb for an unsecured bank loan to a borrower with a clean record. */
const FAIR_LOAN_RATE_PCT = 8;
const EXPENSIVE_LOAN_RATE_PCT = { warn: 10, risk: 20 };
const MAX_INCOME_SHARE_PERCENT = 45;

/** Assumes regular instalments at one rate. Falls back to `loanAmount` when the schedule is unknown. */
export function estimateBalance(
  { loanAmount, interestRate, instalment, startDate }: ContractDetails,
  today: Day,
): number {
  if (!loanAmount || interestRate === null || !instalment || !startDate) return loanAmount ?? 0;
  const months = calculateTermMonths(loanAmount, interestRate, instalment);
  const paidMonths = Math.max(0, countMonthsBetween(startDate, today));
  return months
    ? calculateBalance({ amount: loanAmount, ratePct: interestRate, months }, Math.min(months, paidMonths))
    : loanAmount;
}

function calculateExtraInterest(balanceCzk: number, ratePct: number, lowerRatePct: number): number {
  return percentOf(balanceCzk, Decimal.sub(ratePct, lowerRatePct).toNumber());
}

export function checkFixationEnd({ details, today }: InspectionInput): RuleResult | undefined {
  const { fixationEnd } = details;
  if (!fixationEnd || fixationEnd < today || getRefinancePromptDay(fixationEnd) > today) return undefined;
  const halfPointCzk = percentOf(estimateBalance(details, today), 0.5);
  const stake = halfPointCzk
    ? {
        cs: ` Každého půl procentního bodu nové sazby vás bude stát asi ${cs.money(halfPointCzk)} ročně.`,
        en: ` Each half a point of the new rate will cost you about ${en.money(halfPointCzk)} a year.`,
      }
    : { cs: "", en: "" };
  return {
    severity: "warn",
    field: "fixationEnd",
    text: { cs: `Fixace končí ${cs.day(fixationEnd)}`, en: `Your fixation ends on ${en.day(fixationEnd)}` },
    reason: {
      cs: `K tomuto dni můžete bez poplatku za splacení odejít jinam.${stake.cs}`,
      en: `On that day you can move with no repayment fee.${stake.en}`,
    },
    action: {
      cs: "Získejte nabídky jiných bank a jděte s nimi za svou.",
      en: "Get offers from other banks and take them to yours.",
    },
  };
}

export function checkMortgageRate({
  details,
  today,
  marketRatePct,
}: InspectionInput): RuleResult | undefined {
  const { interestRate } = details;
  if (!interestRate || !marketRatePct || Decimal.sub(interestRate, marketRatePct).lt(MIN_RATE_GAP_POINTS))
    return undefined;
  const extraCzk = calculateExtraInterest(estimateBalance(details, today), interestRate, marketRatePct);
  return {
    severity: "warn",
    field: "interestRate",
    text: { cs: "Sazba je nad dnešním trhem", en: "Your rate is above today's market" },
    reason: {
      cs: `Platíte ${cs.rate(interestRate)}, banky dnes nabízejí od ${cs.rate(marketRatePct)}. Na úrocích je to asi ${cs.money(extraCzk)} ročně navíc.`,
      en: `You pay ${en.rate(interestRate)}, and banks now offer from ${en.rate(marketRatePct)}. That is about ${en.money(extraCzk)} more interest a year.`,
    },
    action: {
      cs: "Spočítejte si, zda se přechod vyplatí i po poplatcích.",
      en: "Work out whether moving pays after the fees.",
    },
  };
}

export function checkLoanRate({ details, today }: InspectionInput): RuleResult | undefined {
  const { type, interestRate } = details;
  const balanceCzk = estimateBalance(details, today);
  if (type !== "loan" || !balanceCzk || !interestRate || interestRate < EXPENSIVE_LOAN_RATE_PCT.warn)
    return undefined;
  const extraCzk = calculateExtraInterest(balanceCzk, interestRate, FAIR_LOAN_RATE_PCT);
  return {
    severity: interestRate >= EXPENSIVE_LOAN_RATE_PCT.risk ? "risk" : "warn",
    field: "interestRate",
    text: { cs: "Úvěr je drahý", en: "This loan is expensive" },
    reason: {
      cs: `Ze zůstatku asi ${cs.money(balanceCzk)} platíte ${cs.rate(interestRate)}. Při sazbě ${cs.percent(FAIR_LOAN_RATE_PCT)} byste ušetřili až ${cs.money(extraCzk)} ročně.`,
      en: `You pay ${en.rate(interestRate)} on a balance of about ${en.money(balanceCzk)}. At ${en.percent(FAIR_LOAN_RATE_PCT)} you would save up to ${en.money(extraCzk)} a year.`,
    },
    action: {
      cs: "Splaťte ho dříve, nebo ho převeďte k levnější bance.",
      en: "Repay it early, or move it to a cheaper bank.",
    },
  };
}

export function checkInstalment({
  details: { instalment },
  profile,
}: InspectionInput): RuleResult | undefined {
  if (
    !instalment ||
    !profile?.monthlyIncome ||
    100 * instalment <= MAX_INCOME_SHARE_PERCENT * profile.monthlyIncome
  )
    return undefined;
  const percent = Math.round((100 * instalment) / profile.monthlyIncome);
  return {
    severity: "warn",
    field: "instalment",
    text: {
      cs: `Splátka bere ${cs.percent(percent)} vašeho příjmu`,
      en: `The instalment takes ${en.percent(percent)} of your income`,
    },
    reason: {
      cs: `Splácíte ${cs.money(instalment)} z příjmu ${cs.money(profile.monthlyIncome)}. Pokud na to jste sami, i krátký výpadek příjmu bude znát.`,
      en: `You repay ${en.money(instalment)} out of ${en.money(profile.monthlyIncome)}. If you pay it alone, even a short loss of income will hurt.`,
    },
    action: {
      cs: "Mějte rezervu na šest splátek, nebo požádejte o delší splatnost.",
      en: "Keep six instalments in reserve, or ask for a longer term.",
    },
  };
}
