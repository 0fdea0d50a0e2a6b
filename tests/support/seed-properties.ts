import { configureGlobal } from "fast-check";

// One seed, so that a failure repeats. PROPERTY_SEED tries others.
configureGlobal({ seed: Number(process.env.PROPERTY_SEED ?? 2027), numRuns: 300 });
