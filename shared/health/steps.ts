import * as z from "zod";
import { AREAS, debtScores, totalScore } from "./areas";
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
    "saveMore",
  ]),
  area: z.enum(AREAS),
  /** What the whole score gains once the step is done. */
  points: z.int(),
  /** The user has done their part, and a policy is on its way. */
  waiting: z.boolean(),
});
export type Step = z.infer<typeof stepSchema>;

/** What would raise the score, the largest gain first. Among equals the quicker step leads. */
export function stepsFor({ profile, score, areas, assets, life }: Assessment): Step[] {
  const step = (kind: Step["kind"], area: Step["area"], reached: number, waiting = false): Step => ({
    kind,
    area,
    points: totalScore({ ...areas, [area]: reached }) - score,
    waiting,
  });
  const insured = assets.filter(({ state }) => state === "active");
  const debt = debtScores(profile);
  return [
    insured.length < assets.length
      ? step(
          "insureAssets",
          "propertyProtection",
          propertyScore(insured),
          assets.every(({ state }) => state !== "none"),
        )
      : step("raiseCover", "propertyProtection", 100),
    step("insureLife", "incomeProtection", 100, life.pending),
    step("buildReserve", "reserve", 100),
    debt.other < debt.mortgage
      ? step("repayDebt", "debt", debt.mortgage)
      : step("lowerMortgage", "debt", debt.other),
    step("saveMore", "savings", 100),
  ]
    .filter(({ points }) => points > 0)
    .sort((one, other) => other.points - one.points);
}
