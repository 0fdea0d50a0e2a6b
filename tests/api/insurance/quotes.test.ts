import { beforeEach, describe, expect, test } from "vitest";
import { createSampleRequest, orderOffer } from "@/dev/insurance/samples";
import { contractEndpoints } from "@/shared/contracts";
import { CATEGORIES, insuranceEndpoints as endpoints } from "@/shared/insurance";
import { serverForFile } from "@/tests/api/server";
import { LIABILITY_CARD, START_DATE } from "@/tests/support/insurance";
import { importCardFiles } from "@/tests/support/rate-card-files";

const server = serverForFile();
let client;

beforeEach(async () => {
  await server.sql("update rate_cards set valid_until = valid_from - 1");
  client = await server.client();
});

const importCard = (overrides = {}) =>
  importCardFiles(server, { "card.json": { ...LIABILITY_CARD, ...overrides } });
const importDearerCard = () => importCard({ covers: { liability: { limit: 5_000_000, price: 3000 } } });

function createQuote(category = "liability", startDate = START_DATE) {
  return client.call(endpoints.createQuote, { body: createSampleRequest(category, startDate) });
}

async function createOffer(startDate = START_DATE) {
  await importCard();
  return (await createQuote("liability", startDate)).offers[0];
}

describe("rate card import", () => {
  test("names the file and field of an invalid card", async () => {
    await expect(importCard({ cashbackPct: 11 })).rejects.toThrow(/card\.json: cashbackPct: /);
  });

  test("names a file that is not JSON", async () => {
    await expect(importCardFiles(server, { "broken.json": "{" })).rejects.toThrow(/broken\.json: /);
  });

  test("rejects a plan that two files define", async () => {
    await expect(
      importCardFiles(server, { "a.json": LIABILITY_CARD, "b.json": LIABILITY_CARD }),
    ).rejects.toThrow(/b\.json: .*a\.json/);
  });

  test("imports nothing when one card is invalid", async () => {
    await expect(importCardFiles(server, { "a.json": LIABILITY_CARD, "b.json": {} })).rejects.toThrow();

    expect((await client.call(endpoints.listPlans)).items).toEqual([]);
  });

  test("accepts a byte order mark", async () => {
    expect(await importCardFiles(server, { "card.json": `\ufeff${JSON.stringify(LIABILITY_CARD)}` })).toBe(1);
  });

  test("replaces the card with the same category, provider and plan", async () => {
    await createOffer();
    await importDearerCard();

    expect((await createQuote()).offers).toMatchObject([{ yearlyPremium: 3000 }]);
  });

  test.each([
    ["2027-01-19", 2400],
    ["2027-01-20", 3000],
  ])("with a successor valid from 20 January, a quote on %s costs %i", async (day, yearlyPremium) => {
    await importCard();
    await importCard({ validFrom: "2027-01-20", covers: { liability: { limit: 5_000_000, price: 3000 } } });
    server.clock.moveTo(day);

    expect((await createQuote()).offers).toMatchObject([{ yearlyPremium }]);
  });

  test("names the field that contains a NUL character", async () => {
    await expect(importCard({ plan: "Standard\0" })).rejects.toThrow(/card\.json: plan: .*NUL/);
  });

  test("leaves the terms of a stored offer unchanged", async () => {
    const offer = await createOffer();
    await importDearerCard();

    expect(await orderOffer(client, offer.id)).toMatchObject({
      premium: 2400,
      limits: { liability: 20_000_000 },
    });
  });
});

describe("quotes", () => {
  test.each(CATEGORIES)("a stored %s quote equals the created one", async (category) => {
    await server.loadRateCards();
    const quote = await createQuote(category);

    expect(quote.offers.length).toBeGreaterThanOrEqual(8);
    expect(await client.call(endpoints.getQuote, { params: { id: quote.id } })).toEqual(quote);
  });

  test("GET /offers returns the latest quote of the category", async () => {
    await createOffer();
    const latest = await createQuote();

    expect((await client.call(endpoints.listOffers, { query: { category: "liability" } })).items).toEqual(
      latest.offers,
    );
  });

  test.each([{ validUntil: "2027-01-06" }, { validFrom: "2027-01-08" }])(
    "a card with %o gives no offer",
    async (validity) => {
      await importCard(validity);

      expect((await createQuote()).offers).toEqual([]);
    },
  );

  test("a start in the past is rejected", async () => {
    await expect(createQuote("liability", "2027-01-06")).rejects.toMatchObject({
      status: 422,
      code: "start_in_past",
    });
  });

  test.each([
    ["2027-01-11", true],
    ["2027-01-12", false],
  ])("on Friday 8 January, a start on %s has startsSoon %s", async (startDate, expected) => {
    server.clock.moveTo("2027-01-08");
    const { id } = await createOffer(startDate);

    expect((await client.call(endpoints.getOffer, { params: { id } })).startsSoon).toBe(expected);
  });
});

describe("an expired offer", () => {
  let offer;

  beforeEach(async () => {
    offer = await createOffer();
    server.clock.moveTo("2027-02-02");
  });

  test("cannot be ordered", async () => {
    await expect(orderOffer(client, offer.id)).rejects.toMatchObject({ status: 409, code: "offer_expired" });
  });

  test("is repriced with the current card, the same answers and a future start", async () => {
    await importDearerCard();
    const { quote, offerId } = await client.call(endpoints.repriceOffer, { params: { id: offer.id } });

    expect(quote).toMatchObject({
      answers: { householdSize: 3, startDate: "2027-02-03" },
      offers: [{ id: offerId, yearlyPremium: 3000 }],
    });
  });

  test("has no successor once its plan is retired", async () => {
    await importCard({ validUntil: "2027-01-31" });

    expect((await client.call(endpoints.repriceOffer, { params: { id: offer.id } })).offerId).toBeNull();
  });
});

describe("retention of a quote from 7 January 2027", () => {
  beforeEach(() => server.loadRateCards());

  async function isQuoteStored({ id }) {
    return (await server.sql("select from quotes where id = $1", [id])).length === 1;
  }

  test.each([
    ["life", "2027-04-07", true],
    ["life", "2027-04-08", false],
    ["car", "2029-12-31", true],
    ["car", "2030-01-01", false],
  ])("an unordered %s quote is stored on %s: %s", async (category, day, expected) => {
    const quote = await createQuote(category);
    await server.moveTo(day);

    expect(await isQuoteStored(quote)).toBe(expected);
  });

  test("an ordered quote is kept", async () => {
    const quote = await createQuote("life");
    await orderOffer(client, quote.offers[0].id);
    await server.moveTo("2030-01-01");

    expect(await isQuoteStored(quote)).toBe(true);
  });

  test("a quote that an inspection report references is kept", async () => {
    const quote = await createQuote("life");
    const contract = await client.call(contractEndpoints.create, { body: {} });
    await server.sql(
      `insert into inspection_reports (contract_id, findings, offers, savings_per_year, result_hash)
       values ($1, '[]', $2, 0, '')`,
      [contract.id, JSON.stringify([{ id: quote.offers[0].id, role: "cheaper" }])],
    );
    await server.moveTo("2030-01-01");

    expect(await isQuoteStored(quote)).toBe(true);
  });
});
