import { beforeAll, describe, expect, test } from "vitest";
import type { Actor } from "@/dev/actor";
import { claimRecord, confirmContract, FLAT_ANSWERS } from "@/dev/contracts/actions";
import { activatePolicy, createSampleRequest, orderRecommendedOffer } from "@/dev/insurance/samples";
import { contractEndpoints, reviewEndpoints } from "@/shared/contracts";
import { healthEndpoints } from "@/shared/health";
import { insuranceEndpoints } from "@/shared/insurance";
import { queueEndpoints } from "@/shared/queue";
import { serverForFile } from "@/tests/api/server";
import { getInbox } from "@/tests/support/notifications";
import { readPdfText } from "@/tests/support/pdf";

const FLAT = {
  type: "insurance",
  category: "property",
  provider: "Generali Česká pojišťovna",
  contractNumber: "6354123987",
  premium: 5880,
  startDate: "2024-05-01",
  building: 3_000_000,
  contents: 600_000,
  deductible: 5000,
} as const;

const server = serverForFile();
let adviser: Actor;

beforeAll(async () => {
  await server.loadRateCards();
  adviser = await server.adviser();
});

async function createFlatOwner() {
  const client = await server.client();
  await client.call(healthEndpoints.addAsset, { body: { kind: "flat", valueCzk: 6_000_000 } });
  return client;
}

async function enterContract(client: Actor, details: object = FLAT) {
  return confirmContract(client, await client.call(contractEndpoints.create, { body: {} }), details);
}

async function createCase(details: object = FLAT) {
  const client = await createFlatOwner();
  const contract = await enterContract(client, details);
  return { client, contract, params: { id: contract.id } };
}

async function publishReport({ client, params }) {
  await adviser.call(queueEndpoints.publish, await claimRecord(server, adviser, params.id));
  return client.call(contractEndpoints.getReport, { params });
}

async function createComparedCase(details: object = FLAT) {
  const { client, params } = await createCase(details);
  await client.call(contractEndpoints.saveRatingAnswers, { params, body: { answers: FLAT_ANSWERS } });
  return { client, report: await publishReport({ client, params }) };
}

async function listPolicies(client: Actor) {
  return (await client.call(insuranceEndpoints.listPolicies)).items;
}

async function listReminderDays(client: Actor) {
  return (await getInbox(client)).upcoming.map(({ showOn }) => showOn);
}

describe("a confirmed insurance contract", () => {
  test("counts in the health score", async () => {
    const { client } = await createCase();
    expect((await client.call(healthEndpoints.report)).areas.propertyProtection).toBe(50);
  });

  test("passes an edit on to its policy", async () => {
    const { client, contract } = await createCase();
    await confirmContract(client, contract, { premium: "6 100 Kč" });
    expect(await listPolicies(client)).toMatchObject([{ source: "uploaded", premium: 6100 }]);
  });

  test("deletes its policy when it is deleted", async () => {
    const { client, params } = await createCase();
    await client.call(contractEndpoints.remove, { params });
    expect(await listPolicies(client)).toEqual([]);
  });

  test("keeps a policy that another document shares when it is deleted", async () => {
    const { client, params } = await createCase();
    await enterContract(client);
    await client.call(contractEndpoints.remove, { params });
    expect(await listPolicies(client)).toHaveLength(1);
  });

  test("joins the policy with the same number under the insurer's former name", async () => {
    const { client, contract } = await createCase();
    const second = await enterContract(client, {
      ...FLAT,
      provider: "Česká pojišťovna",
      contractNumber: "6354 1239 87",
    });
    expect(second.policyId).toBe(contract.policyId);
  });

  test("creates one policy when two copies are confirmed in parallel", async () => {
    const client = await createFlatOwner();
    await Promise.all([enterContract(client), enterContract(client)]);
    expect(await listPolicies(client)).toHaveLength(1);
  });

  test("joins a chosen app policy without changing it", async () => {
    const client = await server.client();
    const { id } = await orderRecommendedOffer(client, createSampleRequest("liability", "2027-02-01"));
    const policy = await activatePolicy(adviser, id);
    await enterContract(client, {
      type: "insurance",
      category: "liability",
      provider: "Jiná",
      premium: 99,
      policyId: id,
    });
    expect(await listPolicies(client)).toMatchObject([{ id, premium: policy.premium }]);
  });

  test("cannot join another user's policy", async () => {
    const { contract } = await createCase();
    await expect(createCase({ ...FLAT, policyId: contract.policyId })).rejects.toMatchObject({ status: 404 });
  });
});

describe("the policy of a confirmed contract", () => {
  async function editPolicy(client: Actor, changes: object) {
    const [policy] = await listPolicies(client);
    await client.call(insuranceEndpoints.updateUploadedPolicy, {
      params: { id: policy.id },
      body: { ...policy, ...changes },
    });
  }

  test("passes an edit on to the contract", async () => {
    const { client, params } = await createCase();
    await editPolicy(client, { premium: 7200, limits: { building: 6_000_000 } });
    expect(await client.call(contractEndpoints.get, { params })).toMatchObject({
      premium: 7200,
      fields: { building: "6000000", deductible: "5000" },
    });
  });

  test("does not pass its default limits on to the contract", async () => {
    const { client, params } = await createCase({ ...FLAT, building: null });
    await editPolicy(client, { premium: 7200 });
    expect((await client.call(contractEndpoints.get, { params })).fields.building).toBeUndefined();
  });

  test("withdraws the report when an edit changes the findings", async () => {
    const { client, params } = await createCase();
    await publishReport({ client, params });
    await editPolicy(client, { limits: { building: 6_000_000 } });
    await expect(client.call(contractEndpoints.getReport, { params })).rejects.toMatchObject({ status: 404 });
  });

  test("leaves the contract unconfirmed when it is deleted", async () => {
    const { client, contract, params } = await createCase();
    await client.call(insuranceEndpoints.deleteUploadedPolicy, { params: { id: contract.policyId } });
    expect(await client.call(contractEndpoints.get, { params })).toMatchObject({
      isConfirmed: false,
      policyId: null,
    });
  });
});

test("a confirmed mortgage gets the refinance prompt", async () => {
  const { client } = await createCase({
    type: "mortgage",
    provider: "Polabská banka",
    fixationEnd: "2028-03-15",
  });
  expect(await listReminderDays(client)).toContain("2027-09-15");
});

test.each([
  {
    type: "mortgage",
    loanAmount: 100_000_000,
    interestRate: 100,
    instalment: 1,
    startDate: "1900-01-01",
    fixationEnd: "2199-12-31",
  },
  {
    type: "mortgage",
    loanAmount: 100_000_000,
    interestRate: 0,
    instalment: 1,
    startDate: "2199-12-31",
    fixationEnd: "1900-01-01",
  },
  { type: "loan", loanAmount: 1000, interestRate: 30, instalment: 10_000_000, startDate: "2020-01-01" },
  {
    ...FLAT,
    building: 1_000_000_000,
    premium: 10_000_000,
    startDate: "2199-12-31",
    renewalDate: "1900-01-01",
  },
])("extreme figures of a $type are inspected without an error", async (details) => {
  expect((await createCase({ provider: "Vltavín", ...details })).contract.inspectorStatus).toBe("review");
});

describe("review", () => {
  test("an unpublished report is a 404", async () => {
    const { client, params } = await createCase();
    await expect(client.call(contractEndpoints.getReport, { params })).rejects.toMatchObject({ status: 404 });
  });

  test("the client sees the findings as the adviser edited them", async () => {
    const testCase = await createCase();
    const findings = [
      { severity: "warn", text: "Call us", reason: "The flood zone changed", action: "Book a call" },
    ];
    await adviser.call(reviewEndpoints.saveFindings, {
      ...(await claimRecord(server, adviser, testCase.params.id)),
      body: { findings },
    });
    expect((await publishReport(testCase)).findings).toMatchObject(findings);
  });

  test("the adviser's correction of a field changes the findings", async () => {
    const { params } = await createCase();
    const item = await claimRecord(server, adviser, params.id);
    await adviser.call(reviewEndpoints.saveDetails, { ...item, body: { ...FLAT, building: 6_000_000 } });
    expect((await adviser.call(reviewEndpoints.get, item)).report.findings).toMatchObject([
      { rule: "goodContract" },
    ]);
  });

  test("a report that changed after the claim cannot be published", async () => {
    const { client, contract } = await createCase();
    const item = await claimRecord(server, adviser, contract.id);
    await confirmContract(client, contract, { building: 2_000_000 });
    await expect(adviser.call(queueEndpoints.publish, item)).rejects.toMatchObject({ status: 409 });
  });

  test.each([
    ["changes a finding returns the contract to review", { building: 2_000_000 }, "review"],
    ["changes no finding keeps the report published", { contractNumber: "1112223334" }, "ready"],
  ])("an edit that %s", async (_title, changes, expected) => {
    const testCase = await createCase();
    await publishReport(testCase);
    expect((await confirmContract(testCase.client, testCase.contract, changes)).inspectorStatus).toBe(
      expected,
    );
  });
});

describe("better offers", () => {
  test("none are given without the rating answers", async () => {
    expect(await publishReport(await createCase())).toMatchObject({ betterOfferIds: [], savingsPerYear: 0 });
  });

  test("a missing rating answer is refused by name", async () => {
    const { client, params } = await createCase();
    const body = { answers: { ...FLAT_ANSWERS, postcode: undefined } };
    await expect(client.call(contractEndpoints.saveRatingAnswers, { params, body })).rejects.toMatchObject({
      fields: { "answers.postcode": expect.any(String) },
    });
  });

  test("the saving is against the cheapest offer with the same sums", async () => {
    const { report } = await createComparedCase();
    const cheapest = report.offers.find(({ role }) => role === "cheaper");
    expect(cheapest).toMatchObject({
      limits: { building: 3_000_000, contents: 600_000 },
      yearlyPremium: FLAT.premium - report.savingsPerYear,
    });
  });

  test("bundled liability cover lowers the saving", async () => {
    const [plain, bundled] = await Promise.all([
      createComparedCase(),
      createComparedCase({ ...FLAT, liability: 10_000_000 }),
    ]);
    expect(bundled.report.savingsPerYear).toBeLessThan(plain.report.savingsPerYear);
  });

  test("an underinsured flat gets an offer for its full value", async () => {
    expect((await createComparedCase()).report.offers[0]).toMatchObject({
      role: "upgrade",
      limits: { building: 6_000_000 },
    });
  });

  test("none remain after the old contract has renewed", async () => {
    const { client, report } = await createComparedCase();
    server.clock.moveTo("2027-05-02");
    const { offers } = await client.call(contractEndpoints.getReport, { params: { id: report.contractId } });
    expect(offers).toEqual([]);
  });

  test("an expired offer is priced again from the day after the old cover ends", async () => {
    const { client, report } = await createComparedCase();
    server.clock.moveTo("2027-03-01");
    const { quote } = await client.call(insuranceEndpoints.repriceOffer, {
      params: { id: report.betterOfferIds[0] },
    });
    expect(quote.startDate).toBe("2027-05-01");
  });
});

describe("the notice deadline", () => {
  test("has a reminder 14 days before it", async () => {
    expect(await listReminderDays((await createCase()).client)).toEqual(["2027-03-05"]);
  });

  test("has a Czech letter with the number and the last covered day", async () => {
    const { client, params } = await createCase();
    const { bytes } = await client.call(contractEndpoints.getNoticeLetter, { params });
    expect(await readPdfText(bytes)).toMatch(/Vypovídám pojistnou smlouvu č\. 6354123987.*30\. dubna 2027/);
  });

  test("is preceded by one new review", async () => {
    const testCase = await createCase();
    const getStatus = async () =>
      (await testCase.client.call(contractEndpoints.get, { params: testCase.params })).inspectorStatus;
    await publishReport(testCase);
    await server.moveTo("2027-02-17");
    expect(await getStatus()).toBe("review");

    await publishReport(testCase);
    await server.moveTo("2027-02-18");
    expect(await getStatus()).toBe("ready");
  });
});
