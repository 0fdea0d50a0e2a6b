import * as z from "zod";
import type { Day } from "@/shared/core/days";
import type { Language } from "@/shared/core/language";
import { adviceFor, type AdviceRule, adviceSchema } from "./advice";
import { type Area, AREAS } from "./areas";
import { assessHealth, type Finances } from "./assess";
import { profileSchema } from "./profile";
import { protectedAssetSchema } from "./protection";
import { listSteps, stepSchema } from "./steps";

export const healthReportSchema = z.object({
  score: z.int(),
  areas: z.record(z.enum(AREAS), z.int()),
  risks: z.array(z.enum(AREAS)),
  /** Oldest first, ending today. */
  history: z.array(z.object({ date: z.iso.date(), score: z.int() })),
  advice: z.array(adviceSchema),
  steps: z.array(stepSchema),
  profile: profileSchema,
  assets: z.array(protectedAssetSchema),
  life: z.object({
    needCzk: z.int(),
    coverCzk: z.int(),
    hasDisabilityCover: z.boolean(),
    pending: z.boolean(),
  }),
});
export type HealthReport = z.infer<typeof healthReportSchema>;

export function buildHealthReport(
  finances: Finances & Pick<HealthReport, "history">,
  rules: Record<Area, AdviceRule[]>,
  { today, language }: { today: Day; language: Language },
): HealthReport {
  const assessment = assessHealth(finances);
  const { score, areas, risks, profile, assets, life } = assessment;
  const history = [...finances.history.filter(({ date }) => date < today), { date: today, score }];
  return {
    score,
    areas,
    risks,
    history,
    advice: adviceFor(assessment, rules, language),
    steps: listSteps(assessment),
    profile,
    assets,
    life,
  };
}
