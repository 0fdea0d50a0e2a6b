import type { SeedStep } from "./context";

export const investSeedSteps: SeedStep[] = [];
