import { addMonths } from "@/shared/core/days";
import { found } from "@/shared/core/refusal";
import { goalEndpoints } from "@/shared/goals";
import type { GoalInput } from "@/shared/goals/goal";
import type { SeedStep } from "./context";

const DEPOSIT_INTERVAL_DAYS = 30;

interface SampleGoal extends Omit<GoalInput, "targetDate"> {
  daysAgo: number;
  monthCount: number;
  depositsCzk: number[];
}

/** In order: ahead through the investment account, behind, and reached. */
const SAMPLE_GOALS: SampleGoal[] = [
  {
    name: "Studia pro Aničku",
    idea: "children",
    targetCzk: 300_000,
    savedCzk: 20_000,
    accountSharePercent: 80,
    daysAgo: 345,
    monthCount: 180,
    depositsCzk: [],
  },
  {
    name: "Nové auto",
    idea: "car",
    targetCzk: 200_000,
    savedCzk: 56_000,
    accountSharePercent: 0,
    daysAgo: 195,
    monthCount: 36,
    depositsCzk: [4000, 4000, 5000, 1500, 2000],
  },
  {
    name: "Léto v Chorvatsku",
    idea: "travel",
    targetCzk: 45_000,
    savedCzk: 27_000,
    accountSharePercent: 0,
    daysAgo: 135,
    monthCount: 9,
    depositsCzk: [3000, 4000, 5000, 6000],
  },
];

function createSeedSteps({ daysAgo, monthCount, depositsCzk, ...input }: SampleGoal): SeedStep[] {
  const createStep: SeedStep = {
    daysAgo,
    run: ({ stack, tereza }) =>
      tereza.call(goalEndpoints.create, {
        body: { ...input, targetDate: addMonths(stack.clock.today(), monthCount) },
      }),
  };
  const depositSteps = depositsCzk.map((amountCzk, index): SeedStep => ({
    daysAgo: daysAgo - (index + 1) * DEPOSIT_INTERVAL_DAYS,
    async run({ tereza }) {
      const { items } = await tereza.call(goalEndpoints.list);
      const { id } = found(items.find((goal) => goal.name === input.name));
      await tereza.call(goalEndpoints.addEntry, { params: { id }, body: { amountCzk } });
    },
  }));
  return [createStep, ...depositSteps];
}

export const goalSeedSteps: SeedStep[] = SAMPLE_GOALS.flatMap(createSeedSteps);
