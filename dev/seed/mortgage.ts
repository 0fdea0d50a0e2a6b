import type { SeedStep } from "./context";

export const mortgageSeedSteps: SeedStep[] = [];
