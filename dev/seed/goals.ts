import type { SeedStep } from "./context";

export const goalSeedSteps: SeedStep[] = [];
