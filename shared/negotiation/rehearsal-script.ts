import type { Language, Wording } from "@/shared/core/language";
import { percentOf } from "@/shared/core/money";
import { calculateInstalment, LAND_REGISTRY_FEES_CZK, roundRate } from "@/shared/mortgage";
import type { CaseAnalysis, CaseFacts } from "./facts";
import { calculateRateSaving, type ComparisonBasis, createLoan, type Situation } from "./loan-context";
import { calculateOpeningRate } from "./rate-facts";
import { INSURANCE_DISCOUNT_POINTS, type Rehearsal, type Reply, type Step } from "./rehearsal";
import { type Figures, fillFirstVariant } from "./templates";

const EXAMPLE_BASIS: ComparisonBasis = { amount: 3_500_000, months: 300, periodMonths: 60 };
const EXAMPLE_RATE_PCT = 4.79;
/** The premium as a percentage of the instalment. Two price lists of August 2026 had 8.7 and 10.99. */
const INSURANCE_PREMIUM_PCT = 9;
/** With a smaller gap, single concessions would vanish when the rate is rounded. */
const MIN_MARGIN_POINTS = 0.2;

type ReplyText = Pick<Reply, "text" | "reaction" | "feedback">;
type ReplyDefinition = Omit<Reply, keyof ReplyText> & Record<Language, ReplyText>;

interface StepDefinition {
  id: string;
  prompt: Wording;
  replies: ReplyDefinition[];
}

export interface RehearsalScript extends Record<Language, Pick<Rehearsal, "title" | "summary" | "setting">> {
  id: string;
  /** In this situation the banker opens with the case's own start rate. */
  situation?: Situation;
  isRecommended: (facts: CaseFacts) => boolean;
  /** How far above the best market rate the banker opens otherwise. */
  marginPoints: number;
  feeCzk: number;
  startsWithInsurance?: boolean;
  steps: StepDefinition[];
}

type Terms = Pick<Rehearsal, "basis" | "startRatePct" | "floorRatePct" | "feeCzk" | "insuranceMonthlyCzk">;

function getBasis(analysis: CaseAnalysis | null): ComparisonBasis {
  if (!analysis) return EXAMPLE_BASIS;
  const { amount, months, periodMonths } = analysis.context;
  return { amount, months, periodMonths };
}

function buildTerms(script: RehearsalScript, analysis: CaseAnalysis | null): Terms {
  const basis = getBasis(analysis);
  const floorRatePct = analysis?.facts.marketRate ?? EXAMPLE_RATE_PCT;
  const caseRatePct = analysis?.facts.situation === script.situation ? analysis?.facts.startRate : undefined;
  const canUseCaseRate =
    caseRatePct !== undefined && roundRate(caseRatePct - floorRatePct) >= MIN_MARGIN_POINTS;
  const startRatePct = canUseCaseRate ? caseRatePct : roundRate(floorRatePct + script.marginPoints);
  const insuranceMonthlyCzk = percentOf(
    calculateInstalment(createLoan(basis, startRatePct)),
    INSURANCE_PREMIUM_PCT,
  );
  return { basis, startRatePct, floorRatePct, feeCzk: script.feeCzk, insuranceMonthlyCzk };
}

/** The only placeholders that a script may use. Each always has a value. */
function getScriptFigures({
  basis,
  startRatePct,
  floorRatePct,
  feeCzk,
  insuranceMonthlyCzk,
}: Terms): Figures {
  const insuredRate = roundRate(startRatePct - INSURANCE_DISCOUNT_POINTS);
  return {
    amountCzk: basis.amount,
    period: basis.periodMonths,
    startRate: startRatePct,
    insuredRate,
    aimRate: floorRatePct,
    openRate: calculateOpeningRate(floorRatePct),
    paymentCzk: calculateInstalment(createLoan(basis, startRatePct)),
    rateGapCzk: calculateRateSaving(basis, startRatePct, floorRatePct).periodCzk,
    upfrontFeesCzk: feeCzk,
    switchCostCzk: LAND_REGISTRY_FEES_CZK,
    insuranceCostCzk: insuranceMonthlyCzk * basis.periodMonths,
    insuranceSavingCzk: calculateRateSaving(basis, startRatePct, insuredRate).periodCzk,
  };
}

function fillStep(
  { id, prompt, replies }: StepDefinition,
  language: Language,
  fillText: (template: string) => string,
): Step {
  return {
    id,
    prompt: fillText(prompt[language]),
    replies: replies.map(({ cs, en, ...effects }) => {
      const { text, reaction, feedback } = { cs, en }[language];
      return { ...effects, text: fillText(text), reaction: fillText(reaction), feedback: fillText(feedback) };
    }),
  };
}

export function buildRehearsal(
  script: RehearsalScript,
  analysis: CaseAnalysis | null,
  language: Language,
): Rehearsal {
  const terms = buildTerms(script, analysis);
  const figures = getScriptFigures(terms);
  const fillText = (template: string): string => fillFirstVariant([template], figures, language);
  const { title, summary, setting } = script[language];
  return {
    id: script.id,
    title,
    summary,
    setting: fillText(setting),
    isRecommended: analysis !== null && script.isRecommended(analysis.facts),
    isExample: analysis?.facts.marketRate === undefined,
    ...terms,
    startsWithInsurance: script.startsWithInsurance ?? false,
    steps: script.steps.map((step) => fillStep(step, language, fillText)),
  };
}
