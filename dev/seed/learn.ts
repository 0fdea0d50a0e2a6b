import type { SeedStep } from "./context";

export const learnSeedSteps: SeedStep[] = [];
