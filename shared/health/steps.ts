import * as z from "zod";
import { AREAS, AT_RISK_BELOW, debtScores, totalScore, WEIGHTS } from "./areas";
import type { Assessment } from "./assess";
import { propertyScore } from "./protection";

export const stepSchema = z.object({
  kind: z.enum([
    "insureAssets",
    "raiseCover",
    "insureLife",
    "buildReserve",
    "repayDebt",
    "lowerMortgage",
    "lowerAllDebts",
    "saveMore",
    "startSaving",
  ]),
  area: z.enum(AREAS),
  /** What the whole score gains once the step is done. */
  points: z.int(),
  /** The user has done their part, and a policy is on its way. */
  waiting: z.boolean(),
});
export type Step = z.infer<typeof stepSchema>;

/** A step with the score that its area reaches once the step is done. */
type StepTarget = Omit<Step, "points" | "waiting"> & { areaScore: number; waiting?: boolean };

function getPropertyTarget({ assets }: Assessment): StepTarget {
  const area = "propertyProtection";
  const insuredAssets = assets.filter(({ state }) => state === "active");
  const areaScore = propertyScore(insuredAssets);
  // While an insured asset scores nearly 0, insuring the others gains no point by itself.
  if (insuredAssets.length === assets.length || areaScore * WEIGHTS[area] < 100)
    return { kind: "raiseCover", area, areaScore: 100 };
  return { kind: "insureAssets", area, areaScore, waiting: assets.every(({ state }) => state !== "none") };
}

function getDebtTarget({ profile }: Assessment): StepTarget {
  const { mortgage, other } = debtScores(profile);
  // The lower score counts, so reducing one debt gains little while the other is at risk too.
  if (mortgage === other || Math.max(mortgage, other) < AT_RISK_BELOW) {
    return { kind: "lowerAllDebts", area: "debt", areaScore: 100 };
  }
  return other < mortgage
    ? { kind: "repayDebt", area: "debt", areaScore: mortgage }
    : { kind: "lowerMortgage", area: "debt", areaScore: other };
}

/** Lists the steps that raise the score, by descending `points`. Among equals the quicker step comes first. */
export function listSteps(assessment: Assessment): Step[] {
  const { profile, score, areas, life } = assessment;
  const targets: StepTarget[] = [
    getPropertyTarget(assessment),
    { kind: "insureLife", area: "incomeProtection", areaScore: 100, waiting: life.pending },
    { kind: "buildReserve", area: "reserve", areaScore: 100 },
    getDebtTarget(assessment),
    { kind: profile.monthlyIncome > 0 ? "saveMore" : "startSaving", area: "savings", areaScore: 100 },
  ];
  return targets
    .map(({ kind, area, areaScore, waiting = false }) => ({
      kind,
      area,
      waiting,
      points: totalScore({ ...areas, [area]: areaScore }) - score,
    }))
    .filter(({ points }) => points > 0)
    .sort((left, right) => right.points - left.points);
}
