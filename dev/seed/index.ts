import type { Stack } from "@/dev/stack";
import { addDays } from "@/shared/core/days";
import { consultationSeedSteps } from "./consultations";
import { createSeedContext, type SeedContext, type SeedStep } from "./context";
import { contractSeedSteps } from "./contracts";
import { goalSeedSteps } from "./goals";
import { FIRST_DAY_AGO, healthSeedSteps } from "./health";
import { insuranceSeedSteps } from "./insurance";
import { investSeedSteps } from "./invest";
import { learnSeedSteps } from "./learn";
import { mortgageSeedSteps } from "./mortgage";
import { negotiationSeedSteps } from "./negotiation";

const SEED_STEPS: SeedStep[] = [
  ...healthSeedSteps,
  ...consultationSeedSteps,
  ...learnSeedSteps,
  ...insuranceSeedSteps,
  ...mortgageSeedSteps,
  ...negotiationSeedSteps,
  ...contractSeedSteps,
  ...investSeedSteps,
  ...goalSeedSteps,
];

/** Runs the seed steps in chronological order, then restores the clock. */
export async function loadSamples(stack: Stack): Promise<SeedContext> {
  const today = stack.clock.today();
  stack.clock.moveTo(addDays(today, -FIRST_DAY_AGO));
  await stack.loadRateCards();
  const context = await createSeedContext(stack);
  for (const { daysAgo, run } of SEED_STEPS.toSorted((left, right) => right.daysAgo - left.daysAgo)) {
    const day = addDays(today, -daysAgo);
    if (day !== stack.clock.today()) await stack.moveTo(day);
    await run(context);
  }
  await stack.moveTo(today);
  return context;
}
