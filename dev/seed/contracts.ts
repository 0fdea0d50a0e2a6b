import type { SeedStep } from "./context";

export const contractSeedSteps: SeedStep[] = [];
