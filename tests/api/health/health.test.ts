import { expect, test } from "vitest";
import { addDays, addYears } from "@/shared/core/days";
import { healthEndpoints as endpoints } from "@/shared/health";
import { serverForFile } from "@/tests/api/server";
import { PROFILE } from "@/tests/support/profile";
import { FIRST_DAY } from "@/tests/support/test-server";

const server = serverForFile();

function saveProfile(client, overrides) {
  return client.call(endpoints.saveProfile, { body: { ...PROFILE, ...overrides } });
}

test("a car without a policy puts property protection at risk", async () => {
  const client = await server.client({ ownsCar: true });

  const report = await client.call(endpoints.report);

  expect(report).toMatchObject({
    score: 80,
    areas: { propertyProtection: 0 },
    risks: ["propertyProtection"],
  });
});

test("the history keeps the last score of each day", async () => {
  const client = await server.client({ savings: 0 });
  await saveProfile(client, { savings: 36_000 });
  server.clock.moveTo(addDays(FIRST_DAY, 1));
  await saveProfile(client, { savings: 90_000 });

  const { history } = await client.call(endpoints.report);

  expect(history).toEqual([
    { date: "2027-01-07", score: 85 },
    { date: "2027-01-08", score: 100 },
  ]);
});

test("the profile's age increases with the clock", async () => {
  const client = await server.client({ age: 34 });

  server.clock.moveTo(addYears(FIRST_DAY, 2));

  expect((await client.call(endpoints.profile)).age).toBe(36);
});

test("switching ownsCar off and on restores the same car", async () => {
  const client = await server.client();
  const car = await client.call(endpoints.addAsset, {
    body: { kind: "car", label: "Fabia", valueCzk: "150 000 Kč" },
  });

  await saveProfile(client, { ownsCar: false });
  await saveProfile(client, { ownsCar: true });

  expect((await client.call(endpoints.report)).assets).toMatchObject([{ id: car.id, valueCzk: 150_000 }]);
});

test("parallel profile saves create one car", async () => {
  const client = await server.client();

  await Promise.all(Array.from({ length: 5 }, () => saveProfile(client, { ownsCar: true })));

  expect((await client.call(endpoints.report)).assets).toHaveLength(1);
});

test("mortgageDebt above debts is rejected", async () => {
  const client = await server.client();

  await expect(saveProfile(client, { debts: 100, mortgageDebt: 101 })).rejects.toMatchObject({
    status: 422,
    fields: { mortgageDebt: expect.stringContaining("cannot exceed") },
  });
});
