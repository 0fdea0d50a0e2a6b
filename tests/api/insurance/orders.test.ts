import { describe, expect, test } from "vitest";
import {
  ALL_CONSENTS,
  createSampleHolder,
  createSampleRequest,
  orderOffer,
  renderSampleContract,
  SAMPLE_ACCOUNT,
} from "@/dev/insurance/samples";
import { insuranceEndpoints as endpoints } from "@/shared/insurance";
import { queueEndpoints } from "@/shared/queue";
import { START_DATE } from "@/tests/support/insurance";
import { readPdfText } from "@/tests/support/pdf";
import { ARCHIVE_EMAIL, createInsuranceContext } from "./context";

const {
  server,
  actors,
  orderPolicy,
  createActivePolicy,
  claimItem,
  listPolicies,
  listCashback,
  getHealth,
  waitForMail,
} = createInsuranceContext();

/** Builds an order of the cheapest offer. */
async function buildOrder(category = "liability", overrides = {}) {
  const { offers } = await actors.client.call(endpoints.createQuote, {
    body: createSampleRequest(category, START_DATE),
  });
  return {
    offerId: offers[0].id,
    holder: createSampleHolder(actors.client, START_DATE),
    consents: ALL_CONSENTS,
    ...overrides,
  };
}

const submitOrder = (body) => actors.client.call(endpoints.orderPolicy, { body });

describe("an order", () => {
  test("sent five times in parallel creates one policy and one cashback entry", async () => {
    const order = await buildOrder();
    const responses = await Promise.all(Array.from({ length: 5 }, () => submitOrder(order)));

    expect(new Set(responses.map(({ id }) => id)).size).toBe(1);
    expect(await listPolicies()).toMatchObject([{ status: "pending" }]);
    expect(await listCashback()).toMatchObject([{ status: "pending" }]);
  });

  test("cannot be repeated after cancellation", async () => {
    const order = await buildOrder();
    await actors.client.call(endpoints.cancelPolicy, { params: { id: (await submitOrder(order)).id } });

    await expect(submitOrder(order)).rejects.toMatchObject({ status: 409, code: "offer_ordered" });
  });

  test.each(["terms", "dataSharing"])("requires the %s consent", async (kind) => {
    const order = await buildOrder("liability", { consents: { ...ALL_CONSENTS, [kind]: false } });

    await expect(submitOrder(order)).rejects.toMatchObject({
      status: 422,
      fields: { [`consents.${kind}`]: expect.any(String) },
    });
  });

  test("stores each consent with its version and time", async () => {
    const policy = await submitOrder(
      await buildOrder("liability", { consents: { ...ALL_CONSENTS, electronicDelivery: false } }),
    );
    const metadata = { version: 1, created_at: expect.any(Date) };

    expect(
      await server.sql("select * from policy_consents where policy_id = $1 order by kind", [policy.id]),
    ).toMatchObject([
      { kind: "dataSharing", is_granted: true, ...metadata },
      { kind: "electronicDelivery", is_granted: false, ...metadata },
      { kind: "terms", is_granted: true, ...metadata },
    ]);
  });

  test.each([
    ["liability", "2015-01-01", "not_adult"],
    ["life", "1970-01-01", "age_mismatch"],
  ])("of %s cover by a holder born on %s fails with %s", async (category, birthDate, code) => {
    const order = await buildOrder(category);

    await expect(submitOrder({ ...order, holder: { ...order.holder, birthDate } })).rejects.toMatchObject({
      status: 422,
      code,
    });
  });

  test("without an assetId covers the uninsured car", async () => {
    await orderPolicy("car");

    expect((await getHealth()).assets).toMatchObject([
      { label: "Škoda Octavia", valueCzk: 280_000, state: "pending" },
    ]);
  });

  test("for another car adds an asset", async () => {
    await orderPolicy("car", { assetId: "new" });

    expect((await getHealth()).assets.map(({ state }) => state).sort()).toEqual(["none", "pending"]);
  });

  test("of a second offer for the same new car reuses its asset", async () => {
    const { offers } = await actors.client.call(endpoints.createQuote, {
      body: createSampleRequest("car", START_DATE, { assetId: "new" }),
    });
    const firstPolicy = await orderOffer(actors.client, offers[0].id);

    expect((await orderOffer(actors.client, offers[1].id)).assetId).toBe(firstPolicy.assetId);
  });

  test("cannot name more travellers than were priced", async () => {
    const order = await buildOrder("travel", { travellerNames: ["Jana Nováková", "Petr Novák"] });

    await expect(submitOrder(order)).rejects.toMatchObject({ status: 422, code: "traveller_mismatch" });
  });

  test("by a tenant has no asset", async () => {
    expect((await orderPolicy("property", { isOwner: false })).assetId).toBeNull();
  });
});

describe("the advice record", () => {
  test("states the needs, recommendation, shortfall and commission before ordering", async () => {
    const { offerId } = await buildOrder();
    const record = await actors.client.call(endpoints.getOfferRecord, { params: { id: offerId } });

    expect(await readPdfText(record.bytes)).toMatch(
      /Liability: 20M CZK.*We recommend Sokolík Aktiv.*falls short of your needs in: liability.*pays us a commission/,
    );
  });

  test("is kept with the policy in the order's language", async () => {
    const policy = await actors.client.call(endpoints.orderPolicy, {
      body: await buildOrder(),
      language: "cs",
    });
    const record = await actors.client.call(endpoints.getDocument, {
      params: { id: policy.id, kind: "record" },
    });

    expect(await readPdfText(record.bytes)).toMatch(/Záznam z jednání.*Jana Nováková.*Jak jsme odměňováni/);
  });
});

describe("an application", () => {
  test("is due in the queue on its start date", async () => {
    const params = await claimItem((await orderPolicy()).id);

    expect(await actors.adviser.call(queueEndpoints.open, { params })).toMatchObject({
      kind: "policy",
      dueOn: START_DATE,
    });
  });

  test("is mailed to the insurer in Czech with the answers", async () => {
    const policy = await orderPolicy();
    await actors.adviser.call(endpoints.sendApplication, { params: await claimItem(policy.id) });

    expect((await waitForMail(policy.providerEmail, /Žádost o pojištění/, policy.id)).text).toContain(
      "SPZ: 1AB 2345",
    );
  });

  test.each([true, false])(
    "includes the client's e-mail only if it is confirmed: %s",
    async (isConfirmed) => {
      if (isConfirmed) await server.confirmEmail(actors.client);
      const policy = await orderPolicy();
      await actors.adviser.call(endpoints.sendApplication, { params: await claimItem(policy.id) });
      const { text } = await waitForMail(policy.providerEmail, /Žádost o pojištění/, policy.id);

      expect(text.includes(actors.client.user.email)).toBe(isConfirmed);
    },
  );

  test("cannot be sent by an adviser who has not claimed it", async () => {
    const params = await claimItem((await orderPolicy()).id);
    const secondAdviser = await server.adviser();

    await expect(secondAdviser.call(endpoints.sendApplication, { params })).rejects.toMatchObject({
      status: 409,
    });
  });

  test("cannot be activated before it is sent", async () => {
    const request = {
      params: await claimItem((await orderPolicy()).id),
      body: { contractNumber: "1", account: SAMPLE_ACCOUNT, variableSymbol: "1", dueOn: START_DATE },
      files: [await renderSampleContract("1")],
    };

    await expect(actors.adviser.call(endpoints.activatePolicy, request)).rejects.toMatchObject({
      code: "application_not_sent",
    });
  });
});

describe("activation", () => {
  test("confirms the cashback", async () => {
    const policy = await createActivePolicy();

    expect(await listCashback()).toMatchObject([{ status: "confirmed", amountCzk: policy.cashbackCzk }]);
  });

  test("raises the health score", async () => {
    const before = await getHealth();
    await createActivePolicy();

    expect([before.score, (await getHealth()).score]).toEqual([80, 100]);
  });

  test("mails the record and the contract to the archive", async () => {
    const { attachments } = await waitForMail(
      ARCHIVE_EMAIL,
      /Záznam o prodeji/,
      (await createActivePolicy()).id,
    );

    expect(attachments.map(({ filename }) => filename)).toEqual([
      "advice-record.pdf",
      "pojistka-7700123456.pdf",
    ]);
  });

  test("mails the payment details to the client", async () => {
    await server.confirmEmail(actors.client);
    await createActivePolicy();

    expect((await server.mailbox.take(actors.client.user.email, /policy is active/)).text).toContain(
      SAMPLE_ACCOUNT,
    );
  });
});

describe("rejection", () => {
  async function rejectOrder() {
    const params = await claimItem((await orderPolicy()).id);
    await actors.adviser.call(endpoints.rejectPolicy, {
      params,
      body: { reason: "Unpaid earlier premiums" },
    });
  }

  test("shows the reason to the client", async () => {
    await rejectOrder();

    expect(await listPolicies()).toMatchObject([
      { status: "rejected", statusReason: "Unpaid earlier premiums" },
    ]);
  });

  test("reverses the cashback", async () => {
    await rejectOrder();

    expect(await listCashback()).toMatchObject([{ status: "reversed" }]);
  });
});
