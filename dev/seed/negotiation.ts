import type { SeedStep } from "./context";

export const negotiationSeedSteps: SeedStep[] = [];
