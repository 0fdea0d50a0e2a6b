import { beforeAll, expect, test } from "vitest";
import { loadSamples } from "@/dev/seed";
import type { SeedContext } from "@/dev/seed/context";
import { yearsBetween } from "@/shared/core/days";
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
