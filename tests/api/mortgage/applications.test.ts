import { beforeAll, describe, expect, test } from "vitest";
import type { Actor } from "@/dev/actor";
import { prepareApplication, submitApplication } from "@/dev/mortgage/applications";
import { findWorkItemId } from "@/dev/work-items";
import { cashbackEndpoints } from "@/shared/cashback";
import { mortgageEndpoints as endpoints } from "@/shared/mortgage";
import { queueEndpoints } from "@/shared/queue";
import { serverForFile } from "@/tests/api/server";
import { EXISTING_LOAN, LOAN } from "@/tests/support/mortgage";
import { getInbox } from "@/tests/support/notifications";
import { countFulfilled } from "@/tests/support/races";

const SUBMISSION = { phone: "601 123 456", consent: true };
const SIGNING = { loanAmount: 2_500_000, fixationEnd: "2032-01-07" };

const server = serverForFile();
let adviser: Actor;

beforeAll(async () => {
  await server.loadRateCards();
  adviser = await server.adviser();
});

async function createClaimedApplication(client: Actor, overrides = {}) {
  const { id } = await submitApplication(client, { ...LOAN, ...overrides });
  const itemParams = { id: await findWorkItemId(server, id) };
  await adviser.call(queueEndpoints.claim, { params: itemParams });
  return { caseParams: { id }, itemParams };
}

async function approveAndSign(params: { id: string }) {
  await adviser.call(endpoints.approve, { params });
  return adviser.call(endpoints.sign, { params, body: SIGNING });
}

async function listCashback(client: Actor) {
  return (await client.call(cashbackEndpoints.overview)).items;
}

describe("step 1", () => {
  let client: Actor;
  beforeAll(async () => {
    client = await server.client();
  });

  function createCase(overrides) {
    return client.call(endpoints.create, { body: { ...LOAN, ...overrides } });
  }

  test("4,000,000 against 4,200,000 is rejected with the missing deposit", async () => {
    await expect(createCase({ amount: 4_000_000, propertyValue: 4_200_000 })).rejects.toMatchObject({
      status: 422,
      fields: { amount: expect.stringMatching(/90%.*220,000\sCZK more deposit/) },
    });
  });

  test("a fixation longer than the term is rejected on fixationYears", async () => {
    await expect(createCase({ termYears: 4, fixationYears: 5 })).rejects.toMatchObject({
      status: 422,
      fields: { fixationYears: expect.stringContaining("cannot be longer than the term") },
    });
  });

  test("a fixation as long as the term is accepted", async () => {
    expect(await createCase({ termYears: 5, fixationYears: 5 })).toMatchObject({ status: "draft" });
  });

  test("a stored case with a fixation longer than its term still loads", async () => {
    const { id } = await createCase({ fixationYears: 10 });
    await server.sql("update mortgage_cases set term_years = 8 where id = $1", [id]);
    const storedCase = await client.call(endpoints.get, { params: { id } });
    expect(storedCase).toMatchObject({ termYears: 8, fixationYears: 10 });
  });

  test("exactly 90 percent is accepted", async () => {
    expect(await createCase({ amount: 3_600_000 })).toMatchObject({ status: "draft", step: 2 });
  });

  test("amounts are parsed as people type them", async () => {
    expect(await createCase({ amount: "2 500 000 Kč", propertyValue: "4.000.000,-" })).toMatchObject(LOAN);
  });

  test.each([
    ["amount", 1e12],
    ["amount", "2500000,50"],
    ["propertyValue", 0],
    ["termYears", 0],
    ["termYears", 41],
    ["fixationYears", 4],
    ["purchaseDate", "31. 2. 2027"],
  ])("%s of %s is rejected on that field", async (field, value) => {
    await expect(createCase({ [field]: value })).rejects.toMatchObject({
      status: 422,
      fields: { [field]: expect.any(String) },
    });
  });

  test("the sample cards give offers from at least six banks", async () => {
    const { id } = await createCase({});
    const { items } = await client.call(endpoints.offers, { params: { id } });
    expect(new Set(items.map(({ provider }) => provider)).size).toBeGreaterThanOrEqual(6);
  });
});

test("parallel requests cannot exceed 20 open cases", async () => {
  const client = await server.client();
  const requests = Array.from({ length: 22 }, () => client.call(endpoints.create, { body: LOAN }));
  expect(await countFulfilled(requests)).toBe(20);
});

test("changing the amount discards the chosen offer", async () => {
  const client = await server.client();
  const { id } = await prepareApplication(client, LOAN);
  const changed = await client.call(endpoints.saveLoan, {
    params: { id },
    body: { ...LOAN, amount: 2_000_000 },
  });
  expect(changed).toMatchObject({ step: 2, offer: null });
});

test("an offer chosen 31 days ago reopens step 3", async () => {
  const client = await server.client();
  const { id } = await prepareApplication(client, LOAN);
  server.clock.moveTo("2027-02-07");
  expect(await client.call(endpoints.get, { params: { id } })).toMatchObject({ step: 3, offer: null });
});

test("an offer that is on no rate card cannot be chosen", async () => {
  const client = await server.client();
  const { id } = await prepareApplication(client, LOAN);
  const body = { offer: { provider: "Unknown", plan: "Unknown" } };
  await expect(client.call(endpoints.saveOffer, { params: { id }, body })).rejects.toMatchObject({
    code: "offer_unavailable",
  });
});

test("parallel submissions create one pending cashback entry", async () => {
  const client = await server.client();
  const { id } = await prepareApplication(client, LOAN);
  await Promise.allSettled(
    [1, 2, 3].map(() => client.call(endpoints.submit, { params: { id }, body: SUBMISSION })),
  );
  expect(await listCashback(client)).toMatchObject([{ status: "pending", amountCzk: 6000 }]);
});

test.each([
  ["changed", endpoints.saveLoan, LOAN],
  ["deleted", endpoints.remove, undefined],
])("a submitted application cannot be %s", async (_name, endpoint, body) => {
  const client = await server.client();
  const { id } = await submitApplication(client, LOAN);
  await expect(client.call(endpoint, { params: { id }, body })).rejects.toMatchObject({ status: 409 });
});

test("withdrawing reverses the cashback", async () => {
  const client = await server.client();
  const { id } = await submitApplication(client, LOAN);
  await client.call(endpoints.withdraw, { params: { id } });
  expect(await listCashback(client)).toMatchObject([{ status: "reversed" }]);
});

describe("the adviser's decisions", () => {
  test("signing 2,500,000 confirms 6,000 whatever was applied for", async () => {
    const client = await server.client();
    const { itemParams } = await createClaimedApplication(client, { amount: 3_100_000 });
    await approveAndSign(itemParams);
    expect(await listCashback(client)).toMatchObject([{ status: "confirmed", amountCzk: 6000 }]);
  });

  test("signing finishes the work item", async () => {
    const { itemParams } = await createClaimedApplication(await server.client());
    await approveAndSign(itemParams);
    expect(await adviser.call(queueEndpoints.open, { params: itemParams })).toMatchObject({ status: "done" });
  });

  test("signing requires approval", async () => {
    const { itemParams: params } = await createClaimedApplication(await server.client());
    await expect(adviser.call(endpoints.sign, { params, body: SIGNING })).rejects.toMatchObject({
      code: "mortgage_submitted",
    });
  });

  test.each([
    ["loanAmount", 3_600_001],
    ["fixationEnd", "2027-01-06"],
  ])("signing rejects a %s of %s", async (field, value) => {
    const { itemParams: params } = await createClaimedApplication(await server.client());
    await adviser.call(endpoints.approve, { params });
    await expect(
      adviser.call(endpoints.sign, { params, body: { ...SIGNING, [field]: value } }),
    ).rejects.toMatchObject({
      fields: { [field]: expect.any(String) },
    });
  });

  test("an unclaimed application cannot be approved", async () => {
    const { id } = await submitApplication(await server.client(), LOAN);
    const params = { id: await findWorkItemId(server, id) };
    await expect(adviser.call(endpoints.approve, { params })).rejects.toMatchObject({ status: 409 });
  });

  test("closing reverses the cashback", async () => {
    const client = await server.client();
    const { itemParams: params } = await createClaimedApplication(client);
    await adviser.call(endpoints.close, { params, body: { reason: "The valuation was too low." } });
    expect(await listCashback(client)).toMatchObject([{ status: "reversed" }]);
  });

  test("closing mails the reason to the client", async () => {
    const client = await server.client();
    await server.confirmEmail(client);
    const { itemParams: params } = await createClaimedApplication(client);
    await adviser.call(endpoints.close, { params, body: { reason: "The valuation was too low." } });
    expect((await server.mailbox.take(client.user.email, /closed/)).text).toContain(
      "The valuation was too low.",
    );
  });

  test("only one of a concurrent signing and withdrawal succeeds", async () => {
    const client = await server.client();
    const { caseParams, itemParams } = await createClaimedApplication(client);
    await adviser.call(endpoints.approve, { params: itemParams });
    const requests = [
      adviser.call(endpoints.sign, { params: itemParams, body: SIGNING }),
      client.call(endpoints.withdraw, { params: caseParams }),
    ];
    expect(await countFulfilled(requests)).toBe(1);
  });
});

describe("refinancing", () => {
  async function createBorrower() {
    const client = await server.client();
    const { id } = await client.call(endpoints.createExisting, { body: EXISTING_LOAN });
    return { client, refinancesId: id };
  }

  test("a mortgage has at most one open refinancing", async () => {
    const { client, refinancesId } = await createBorrower();
    const requests = [1, 2].map(() => client.call(endpoints.create, { body: { ...LOAN, refinancesId } }));
    expect(await countFulfilled(requests)).toBe(1);
  });

  test("signing closes the old mortgage", async () => {
    const { client, refinancesId } = await createBorrower();
    await approveAndSign((await createClaimedApplication(client, { refinancesId })).itemParams);
    expect(await client.call(endpoints.get, { params: { id: refinancesId } })).toMatchObject({
      closure: { cause: "refinanced" },
    });
  });

  test("signing replaces the old mortgage's prompt with the new one's", async () => {
    const { client, refinancesId } = await createBorrower();
    await approveAndSign((await createClaimedApplication(client, { refinancesId })).itemParams);
    const { upcoming } = await getInbox(client);
    expect(upcoming).toMatchObject([{ showOn: "2031-07-07" }]);
  });
});
