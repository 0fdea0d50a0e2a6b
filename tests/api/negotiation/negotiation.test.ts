import { randomUUID } from "node:crypto";
import { extractText } from "unpdf";
import { beforeAll, describe, expect, test } from "vitest";
import { LANGUAGES } from "@/shared/core/language";
import { mortgageEndpoints } from "@/shared/mortgage";
import { negotiationEndpoints as endpoints } from "@/shared/negotiation";
import { MAX_OFFER_COUNT } from "@/shared/negotiation/offers";
import { serverForFile } from "@/tests/api/server";
import { LOAN } from "@/tests/support/mortgage";
import { FIRST_FLAT, INSURED_OFFER, REFIXING_LOAN, RIVAL_OFFER } from "@/tests/support/negotiation";
import { readPdfText } from "@/tests/support/pdf";
import { newEmail } from "@/tests/support/test-server";

const server = serverForFile();

beforeAll(() => server.loadRateCards());

async function createRefixingCase(overrides = {}) {
  const client = await server.client();
  const { id } = await client.call(mortgageEndpoints.createExisting, {
    body: { ...REFIXING_LOAN, ...overrides },
  });
  const params = { id };
  return {
    client,
    params,
    getPlan: () => client.call(endpoints.getPlan, { params }),
    createOffer: (body, options = {}) => client.call(endpoints.createOffer, { params, body, ...options }),
  };
}

describe("tips and rehearsals", () => {
  test("without a case every tip is returned unranked in the requested language", async () => {
    const client = await server.client();
    const { items } = await client.call(endpoints.listTips, { query: {}, language: "cs" });
    expect(items.length).toBeGreaterThanOrEqual(40);
    expect(items[0]).toMatchObject({
      title: "Nejdřív sežeňte tři nabídky",
      isApplicable: null,
      worthCzk: null,
    });
  });

  test("with a case the tips start with the plan's top tips", async () => {
    const { client, params, getPlan } = await createRefixingCase();
    const { items } = await client.call(endpoints.listTips, { query: { caseId: params.id } });
    expect(items.slice(0, 3)).toMatchObject((await getPlan()).topTips);
  });

  test("the rehearsal for the case's situation is recommended", async () => {
    const { client, params } = await createRefixingCase();
    const { items } = await client.call(endpoints.listRehearsals, { query: { caseId: params.id } });
    expect(items.filter(({ isRecommended }) => isRecommended)).toMatchObject([{ id: "refixing-letter" }]);
  });
});

describe("plan", () => {
  test("letters are signed with the user's name", async () => {
    const { getPlan } = await createRefixingCase();
    expect((await getPlan()).letters[0].body).toMatch(/Jana Nováková$/);
  });

  test("the income factor comes from the profile", async () => {
    const client = await server.client({ monthlyIncome: 25_000 });
    const { id } = await client.call(mortgageEndpoints.create, { body: FIRST_FLAT });
    const { factors } = await client.call(endpoints.getPlan, { params: { id } });
    expect(factors).toContainEqual(expect.objectContaining({ id: "income", effect: "weak" }));
  });

  test("a user without a profile gets a plan without the income factor", async () => {
    const client = await server.signUp(newEmail(), "Petr Malý");
    const { id } = await client.call(mortgageEndpoints.create, { body: FIRST_FLAT });
    const { factors } = await client.call(endpoints.getPlan, { params: { id } });
    expect(factors.map((factor) => factor.id)).not.toContain("income");
  });

  test("the highest fees on the smallest loan still give a valid plan", async () => {
    const { getPlan, createOffer } = await createRefixingCase({ amount: 1000, termYears: 1 });
    const fees = { upfrontFeesCzk: 200_000, monthlyFeesCzk: 200_000, insuranceMonthlyCzk: 200_000 };
    await createOffer({ ...RIVAL_OFFER, ...fees, ratePct: 0.1, uninsuredRatePct: 30 });
    expect((await getPlan()).offers).toHaveLength(1);
  });
});

describe("offers", () => {
  test("a stored offer is returned unchanged in the plan", async () => {
    const { getPlan, createOffer } = await createRefixingCase();
    const offer = await createOffer({ ...INSURED_OFFER, validUntil: "28. 1. 2027" });
    expect((await getPlan()).offers[0].rounds).toEqual([offer]);
  });

  test("correcting the first round keeps the order of rounds", async () => {
    const { client, getPlan, createOffer } = await createRefixingCase();
    const { id } = await createOffer({ ...RIVAL_OFFER, ratePct: 5.9 });
    await createOffer(RIVAL_OFFER);
    await client.call(endpoints.updateOffer, { params: { id }, body: { ...RIVAL_OFFER, ratePct: 5.09 } });
    expect((await getPlan()).offers[0].rounds.map(({ ratePct }) => ratePct)).toEqual([5.09, 4.79]);
  });

  test("deleting the latest round restores the previous one", async () => {
    const { client, getPlan, createOffer } = await createRefixingCase();
    await createOffer({ ...RIVAL_OFFER, ratePct: 5.09 });
    const { id } = await createOffer(RIVAL_OFFER);
    await client.call(endpoints.deleteOffer, { params: { id } });
    expect((await getPlan()).offers).toMatchObject([{ ratePct: 5.09 }]);
  });

  test("a retry with the same idempotency key creates no second round", async () => {
    const { getPlan, createOffer } = await createRefixingCase();
    const options = { idempotencyKey: randomUUID() };
    await Promise.all([createOffer(RIVAL_OFFER, options), createOffer(RIVAL_OFFER, options)]);
    expect((await getPlan()).offers[0].rounds).toHaveLength(1);
  });

  test("concurrent requests cannot exceed the offer limit", async () => {
    const { createOffer } = await createRefixingCase();
    const results = await Promise.allSettled(
      Array.from({ length: MAX_OFFER_COUNT + 2 }, () => createOffer(RIVAL_OFFER)),
    );
    const errorCodes = results.filter(({ status }) => status === "rejected").map(({ reason }) => reason.code);
    expect(errorCodes).toEqual(["too_many_offers", "too_many_offers"]);
  });

  test("an unreadable rate is reported under its field", async () => {
    const { createOffer } = await createRefixingCase();
    await expect(createOffer({ ...RIVAL_OFFER, ratePct: "low" })).rejects.toMatchObject({
      status: 422,
      fields: { ratePct: "Enter a number." },
    });
  });

  test("a refinancing's plan includes the offers collected for the loan that it replaces", async () => {
    const { client, params, createOffer } = await createRefixingCase();
    await createOffer(RIVAL_OFFER);
    const { id } = await client.call(mortgageEndpoints.create, {
      body: { ...LOAN, refinancesId: params.id },
    });
    expect((await client.call(endpoints.getPlan, { params: { id } })).offers).toMatchObject([RIVAL_OFFER]);
  });

  test("deleting a case deletes its offers", async () => {
    const { client, params, createOffer } = await createRefixingCase();
    await createOffer(RIVAL_OFFER);
    await client.call(mortgageEndpoints.remove, { params });
    expect(await server.sql("select id from negotiation_offers where case_id = $1", [params.id])).toEqual([]);
  });
});

describe("marks", () => {
  const SAVED_TIP = { kind: "saved", itemId: "never-bluff" } as const;
  const ASKED_QUESTION = { kind: "asked", itemId: "fees" } as const;

  function sendChanges(client, ...changes) {
    return client.call(endpoints.changeMarks, { body: { changes } });
  }

  test("changes are applied in order", async () => {
    const client = await server.client();
    await sendChanges(
      client,
      { ...SAVED_TIP, isSet: true },
      { ...ASKED_QUESTION, isSet: true },
      { ...SAVED_TIP, isSet: false },
    );
    expect((await client.call(endpoints.listMarks)).items).toEqual([ASKED_QUESTION]);
  });

  test("concurrent changes from two devices are both kept", async () => {
    const client = await server.client();
    await Promise.all(
      [SAVED_TIP, ASKED_QUESTION].map((mark) => sendChanges(client, { ...mark, isSet: true })),
    );
    expect((await client.call(endpoints.listMarks)).items).toHaveLength(2);
  });

  test("a change to an unknown tip is ignored", async () => {
    const response = await sendChanges(await server.client(), {
      kind: "done",
      itemId: "removed-tip",
      isSet: true,
    });
    expect(response.items).toEqual([]);
  });
});

describe("PDF brief", () => {
  test("contains the Czech opening line with the user's rates", async () => {
    const { client, params, createOffer } = await createRefixingCase();
    await createOffer({ ...RIVAL_OFFER, ratePct: 4.19 });
    const { bytes } = await client.call(endpoints.getBrief, { params, language: "cs" });
    expect(await readPdfText(bytes)).toMatch(
      /písemně 4,19\s%\. Raději ale zůstanu u vás\. Dáte mi 3,99\s%\?/,
    );
  });

  test.each(LANGUAGES)(
    "a plan with many offers and the longest bank names fits one page in %s",
    async (language) => {
      const { client, params, createOffer } = await createRefixingCase({
        propertyValue: 3_600_000,
        energyClass: "A",
      });
      for (let index = 0; index < 5; index++) {
        await createOffer({
          ...INSURED_OFFER,
          bank: `${index}`.padEnd(60, " Moravská"),
          ratePct: 3.9,
          uninsuredRatePct: 4,
        });
      }
      const { bytes } = await client.call(endpoints.getBrief, { params, language });
      expect((await extractText(bytes)).totalPages).toBe(1);
    },
  );
});
