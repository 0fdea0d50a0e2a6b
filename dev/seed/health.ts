import type { Actor } from "@/dev/actor";
import { type AssetInput, healthEndpoints } from "@/shared/health";
import type { ProfileInput } from "@/shared/health/profile";
import type { SeedStep } from "./context";

/** Everyone is onboarded on this day, before any other seed step. */
export const FIRST_DAY_AGO = 760;

async function onboard(
  actor: Actor,
  answers: Omit<ProfileInput, "ownsHome" | "ownsCar" | "homeKind">,
  assets: AssetInput[],
): Promise<void> {
  await actor.call(healthEndpoints.saveProfile, { body: { ...answers, ownsHome: false, ownsCar: false } });
  for (const body of assets) await actor.call(healthEndpoints.addAsset, { body });
}

function createProfileUpdateStep(daysAgo: number, changes: Partial<ProfileInput>): SeedStep {
  return {
    daysAgo,
    async run({ tereza }) {
      const { profile } = await tereza.call(healthEndpoints.report);
      await tereza.call(healthEndpoints.saveProfile, { body: { ...profile, ...changes } });
    },
  };
}

export const healthSeedSteps: SeedStep[] = [
  {
    daysAgo: FIRST_DAY_AGO,
    run: ({ tereza, martin, lucie }) =>
      Promise.all([
        onboard(
          tereza,
          {
            age: 32,
            householdSize: 3,
            dependants: 1,
            monthlyIncome: 46_000,
            monthlyExpenses: 41_000,
            savings: 42_000,
            debts: 2_660_000,
            mortgageDebt: 2_600_000,
          },
          [
            { kind: "flat", label: "Byt v Brně", valueCzk: 6_000_000 },
            { kind: "car", label: "Octavia", valueCzk: 280_000 },
          ],
        ),
        onboard(
          martin,
          {
            age: 44,
            householdSize: 4,
            dependants: 2,
            monthlyIncome: 72_000,
            monthlyExpenses: 55_000,
            savings: 410_000,
            debts: 1_900_000,
            mortgageDebt: 1_750_000,
          },
          [
            { kind: "house", label: "Dům v Říčanech", valueCzk: 8_500_000 },
            { kind: "car", label: "Kodiaq", valueCzk: 640_000 },
          ],
        ),
        onboard(
          lucie,
          {
            age: 26,
            householdSize: 1,
            dependants: 0,
            monthlyIncome: 52_000,
            monthlyExpenses: 31_000,
            savings: 620_000,
            debts: 0,
            mortgageDebt: 0,
          },
          [],
        ),
      ]),
  },
  createProfileUpdateStep(290, { savings: 51_000, debts: 2_560_000, mortgageDebt: 2_520_000 }),
  createProfileUpdateStep(225, { savings: 60_000 }),
  createProfileUpdateStep(160, { savings: 54_000, debts: 2_520_000, mortgageDebt: 2_495_000 }),
  createProfileUpdateStep(100, { monthlyIncome: 50_000, savings: 76_000 }),
  createProfileUpdateStep(55, { savings: 91_000, debts: 2_475_000, mortgageDebt: 2_475_000 }),
  createProfileUpdateStep(12, { savings: 108_000, debts: 2_460_000, mortgageDebt: 2_460_000 }),
];
