import { getHorizonCap, getSaferModel, MODELS, type Scenario, SCENARIOS } from "@/shared/invest";
import { calculateFutureValue } from "@/shared/learn";
import type { Goal, GoalContext, Strategy } from "./goal";

/** Assumed yearly interest after tax, from a current account to a good savings account. */
const SAVING_RETURN_PERCENTS: Record<Scenario, number> = { poor: 0, middle: 1.5, good: 3 };

type StrategyInput = Pick<Goal, "idea" | "savedCzk" | "monthlyPlanCzk"> & { monthCount: number };

function selectModel(
  { idea, monthCount }: StrategyInput,
  assessment: GoalContext["assessment"],
): Pick<Strategy, "modelId" | "reason"> {
  if (idea === "reserve") return { modelId: null, reason: "reserve" };
  const horizonCap = getHorizonCap(monthCount);
  if (!horizonCap) return { modelId: null, reason: "shortHorizon" };
  if (!assessment) return { modelId: "conservative", reason: "riskUnknown" };
  const modelId = getSaferModel(horizonCap, assessment.modelId);
  return { modelId, reason: modelId === horizonCap ? "horizon" : "risk" };
}

export function createStrategy(input: StrategyInput, assessment: GoalContext["assessment"]): Strategy {
  const { savedCzk, monthlyPlanCzk, monthCount } = input;
  const { modelId, reason } = selectModel(input, assessment);
  const returnPercents = modelId ? MODELS[modelId].returnPercents : SAVING_RETURN_PERCENTS;
  const outcomes = SCENARIOS.map((scenario) => ({
    scenario,
    returnPercent: returnPercents[scenario],
    valueCzk: calculateFutureValue({
      initialCzk: savedCzk,
      monthlyCzk: monthlyPlanCzk,
      annualReturnPercent: returnPercents[scenario],
      months: monthCount,
    }),
  }));
  return { monthlyPlanCzk, monthCount, modelId, reason, outcomes };
}
