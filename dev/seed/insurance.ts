import type { SeedStep } from "./context";

export const insuranceSeedSteps: SeedStep[] = [];
