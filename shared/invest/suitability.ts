import * as z from "zod";
import { sum } from "@/shared/core/money";
import { across } from "@/shared/core/problems";
import { brokenRule } from "@/shared/core/refusal";
import { type FinancialProfile, leftEachMonth, reserveTarget } from "@/shared/health";
import { getHorizonCap, getSaferModel, isRiskierThan, MODEL_IDS, type ModelId } from "./models";

// The suitability test of Regulation (EU) 2017/565, articles 54 and 55. Income, expenses and savings
// come from the financial profile.

export const riskAnswersSchema = z
  .object({
    purpose: z.enum(["reserve", "purchase", "retirement", "growth"]),
    horizon: z.enum(["under2", "from2", "from5", "from10"]),
    knowledge: z.enum(["none", "funds", "securities"]),
    experience: z.enum(["none", "occasional", "regular"]),
    background: z.enum(["none", "studied", "professional"]),
    incomeSource: z.enum(["none", "variable", "steady"]),
    otherAssets: z.enum(["none", "property", "investments"]),
    lossCapacity: z.enum(["hardship", "postponement", "unaffected"]),
    reaction: z.enum(["sell", "wait", "buy"]),
    preference: z.enum(["stability", "balance", "growth"]),
    sustainability: z.enum(["none", "preferred", "required"]),
  })
  .check(
    across(
      ["experience", "knowledge"],
      ({ experience, knowledge }) =>
        experience === "regular" &&
        knowledge === "none" && {
          cs: "Uvádíte pravidelné investování, ale žádnou investici, kterou znáte. Zkontrolujte obě odpovědi.",
          en: "You say that you invest regularly, but know no investment. Please check both answers.",
        },
    ),
  );
export type RiskAnswers = z.infer<typeof riskAnswersSchema>;
export type RiskQuestion = keyof RiskAnswers;

export const HORIZON_YEARS: Record<RiskAnswers["horizon"], number> = {
  under2: 1,
  from2: 2,
  from5: 5,
  from10: 10,
};

/** An answer scores its index among the options times this weight. The maximum total is 24. */
const SCORE_WEIGHTS: [RiskQuestion, number][] = [
  ["knowledge", 1],
  ["experience", 1],
  ["background", 1],
  ["incomeSource", 1],
  ["otherAssets", 1],
  ["lossCapacity", 2],
  ["reaction", 2],
  ["preference", 3],
];
const MIN_BALANCED_SCORE = 9;
const MIN_DYNAMIC_SCORE = 16;

const capReasonSchema = z.enum([
  "shortHorizon",
  "reservePurpose",
  "missingReserve",
  "noSurplus",
  "lowLossCapacity",
  "lowTolerance",
  "noKnowledge",
  "sustainabilityRequired",
]);

export const assessmentSchema = z.object({
  answers: riskAnswersSchema,
  /** The model that the score alone gives. */
  scoredModelId: z.enum(MODEL_IDS),
  /** `scoredModelId` after the caps. Null if no model is suitable. */
  modelId: z.enum(MODEL_IDS).nullable(),
  /** The caps that are lower than `scoredModelId`. */
  capReasons: z.array(capReasonSchema),
});
export type Assessment = z.infer<typeof assessmentSchema>;

type Budget = Pick<FinancialProfile, "monthlyIncome" | "monthlyExpenses" | "savings">;

interface RiskCap {
  reason: z.infer<typeof capReasonSchema>;
  modelId: ModelId | null;
  applies: boolean;
}

function getScoredModel(answers: RiskAnswers): ModelId {
  const score = sum(
    SCORE_WEIGHTS.map(([question, weight]) => {
      const options: string[] = riskAnswersSchema.shape[question].options;
      return weight * options.indexOf(answers[question]);
    }),
  );
  if (score >= MIN_DYNAMIC_SCORE) return "dynamic";
  return score >= MIN_BALANCED_SCORE ? "balanced" : "conservative";
}

function listRiskCaps(answers: RiskAnswers, budget: Budget): RiskCap[] {
  const hasLowTolerance = answers.reaction === "sell" || answers.preference === "stability";
  return [
    { reason: "shortHorizon", modelId: getHorizonCap(12 * HORIZON_YEARS[answers.horizon]), applies: true },
    { reason: "reservePurpose", modelId: null, applies: answers.purpose === "reserve" },
    { reason: "sustainabilityRequired", modelId: null, applies: answers.sustainability === "required" },
    { reason: "missingReserve", modelId: "conservative", applies: budget.savings < reserveTarget(budget) },
    { reason: "noSurplus", modelId: "conservative", applies: leftEachMonth(budget) <= 0 },
    { reason: "lowLossCapacity", modelId: "conservative", applies: answers.lossCapacity === "hardship" },
    { reason: "lowTolerance", modelId: "conservative", applies: hasLowTolerance },
    { reason: "noKnowledge", modelId: "balanced", applies: answers.knowledge === "none" },
  ];
}

export function assessSuitability(answers: RiskAnswers, budget: Budget): Assessment {
  const scoredModelId = getScoredModel(answers);
  const caps = listRiskCaps(answers, budget).filter(
    (cap) => cap.applies && isRiskierThan(scoredModelId, cap.modelId),
  );
  return {
    answers,
    scoredModelId,
    modelId: caps.map((cap) => cap.modelId).reduce(getSaferModel, scoredModelId),
    capReasons: caps.map((cap) => cap.reason),
  };
}

/** A client may choose the assessed model or a safer one. */
export function assertModelIsSuitable(modelId: ModelId, assessment: Assessment | null): void {
  if (!assessment) {
    throw brokenRule("assessment_needed", {
      cs: "Nejdříve prosím vyplňte investiční dotazník.",
      en: "Please answer the investment questionnaire first.",
    });
  }
  if (isRiskierThan(modelId, assessment.modelId)) {
    throw brokenRule("model_unsuitable", {
      cs: "Toto portfolio je podle vašich odpovědí příliš rizikové.",
      en: "By your answers, this portfolio is too risky for you.",
    });
  }
}
