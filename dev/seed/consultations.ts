import type { SeedStep } from "./context";

export const consultationSeedSteps: SeedStep[] = [];
