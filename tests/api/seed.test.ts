import { beforeAll, expect, test } from "vitest";
import { loadSamples } from "@/dev/seed";
import type { SeedContext } from "@/dev/seed/context";
import { healthEndpoints } from "@/shared/health";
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
