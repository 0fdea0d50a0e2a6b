import { beforeAll, expect, test } from "vitest";
import { loadSamples } from "@/dev/seed";
import type { SeedContext } from "@/dev/seed/context";
import { yearsBetween } from "@/shared/core/days";
import { goalEndpoints } from "@/shared/goals";
import { getPace } from "@/shared/goals/plan";
import { healthEndpoints } from "@/shared/health";
import { investEndpoints } from "@/shared/invest";
import { serverForFile } from "./server";

const server = serverForFile();
let seed: SeedContext;

beforeAll(async () => {
  seed = await loadSamples(server);
});

test("the sample client has a score history", async () => {
  const { history } = await seed.tereza.call(healthEndpoints.report);

  expect(history.length).toBeGreaterThan(5);
});

test("the sample client has two years of investment history", async () => {
  const { history } = await seed.tereza.call(investEndpoints.getAccount);

  expect(yearsBetween(history[0].date, history.at(-1).date)).toBe(2);
});

test("the sample client has goals that are ahead, behind and reached", async () => {
  const { items } = await seed.tereza.call(goalEndpoints.list);

  expect(items.map(getPace).sort()).toEqual(["ahead", "behind", "reached"]);
});
