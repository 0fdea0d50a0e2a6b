import { beforeAll, expect, test } from "vitest";
import type { Actor } from "@/dev/actor";
import { submitApplication } from "@/dev/mortgage/applications";
import { insuranceEndpoints } from "@/shared/insurance";
import { mortgageEndpoints as endpoints } from "@/shared/mortgage";
import { serverForFile } from "@/tests/api/server";
import { EXISTING_LOAN, LOAN } from "@/tests/support/mortgage";

const server = serverForFile();

beforeAll(() => server.loadRateCards());

async function listOffers(client: Actor) {
  return (await client.call(insuranceEndpoints.listOffers, { query: { category: "mortgage" } })).items;
}

test("the mortgage category has the prices and the order of the application's own offers", async () => {
  const client = await server.client();
  const { id } = await client.call(endpoints.create, { body: LOAN });
  const { items } = await client.call(endpoints.offers, { params: { id } });

  expect(items.length).toBeGreaterThan(1);
  expect(await listOffers(client)).toMatchObject(
    items.map(({ provider, ratePct, aprPct, instalmentCzk }) => ({
      provider,
      rate: ratePct,
      apr: aprPct,
      monthlyPayment: instalmentCzk,
    })),
  );
});

test("a loan of 2,500,000 CZK lists 6,000 CZK of cashback as 0.24 %", async () => {
  const client = await server.client();
  await submitApplication(client, LOAN);

  expect((await listOffers(client))[0]).toMatchObject({ cashbackCzk: 6000, cashbackPct: 0.24 });
});

test("the newest of two applications is priced", async () => {
  const client = await server.client();
  await client.call(endpoints.create, { body: LOAN });
  server.clock.moveTo("2027-01-08");
  const { id } = await client.call(endpoints.create, { body: LOAN });

  expect((await listOffers(client))[0]).toMatchObject({ mortgageId: id });
});

test("a running mortgage and a withdrawn application have no offers", async () => {
  const client = await server.client();
  await client.call(endpoints.createExisting, { body: EXISTING_LOAN });
  await client.call(endpoints.withdraw, { params: await submitApplication(client, LOAN) });

  expect(await listOffers(client)).toEqual([]);
});

test("another user's application is not priced", async () => {
  await (await server.client()).call(endpoints.create, { body: LOAN });

  expect(await listOffers(await server.client())).toEqual([]);
});
