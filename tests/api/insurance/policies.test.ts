import { describe, expect, test } from "vitest";
import { activatePolicy, renderSampleContract, SAMPLE_ACCOUNT } from "@/dev/insurance/samples";
import { addDays } from "@/shared/core/days";
import { insuranceEndpoints as endpoints } from "@/shared/insurance";
import { queueEndpoints } from "@/shared/queue";
import { FIRST_DAY } from "@/tests/support/test-server";
import { createInsuranceContext } from "./context";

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

const cancelPolicy = ({ id }) => actors.client.call(endpoints.cancelPolicy, { params: { id } });
const withdrawFromPolicy = ({ id }) =>
  actors.client.call(endpoints.withdrawFromPolicy, { params: { id }, body: { fullName: "Jana Nováková" } });

describe("cancellation", () => {
  test.each([
    [60, "reversed"],
    [61, "confirmed"],
  ])("%i days after the order leaves the cashback %s", async (dayCount, status) => {
    const policy = await createActivePolicy();
    server.clock.moveTo(addDays(FIRST_DAY, dayCount));
    await cancelPolicy(policy);

    expect(await listCashback()).toMatchObject([{ status }]);
  });

  test("after two months records that cover runs to the end of the policy year", async () => {
    const policy = await createActivePolicy();
    server.clock.moveTo("2027-06-01");

    expect((await cancelPolicy(policy)).coverEndsOn).toBe("2028-01-31");
  });

  test("of an active policy is mailed to the insurer", async () => {
    const policy = await cancelPolicy(await createActivePolicy());

    expect((await waitForMail(policy.providerEmail, /Výpověď/, policy.id)).subject).toContain(
      policy.contractNumber,
    );
  });

  test("of a sent application is mailed to the insurer", async () => {
    const policy = await orderPolicy();
    await actors.adviser.call(endpoints.sendApplication, { params: await claimItem(policy.id) });
    await cancelPolicy(policy);

    expect((await waitForMail(policy.providerEmail, /Zrušení žádosti/, policy.id)).text).toContain(
      "Jana Nováková",
    );
  });

  test("finishes the work item", async () => {
    const policy = await orderPolicy();
    const params = await claimItem(policy.id);
    await cancelPolicy(policy);

    expect((await actors.adviser.call(queueEndpoints.open, { params })).status).toBe("done");
  });

  test("in parallel with activation ends cancelled with reversed cashback", async () => {
    const policy = await orderPolicy();
    const params = await claimItem(policy.id);
    await actors.adviser.call(endpoints.sendApplication, { params });
    const body = {
      contractNumber: "1",
      account: SAMPLE_ACCOUNT,
      variableSymbol: "1",
      dueOn: policy.startDate,
    };
    const files = [await renderSampleContract("1")];
    await Promise.allSettled([
      actors.adviser.call(endpoints.activatePolicy, { params, body, files }),
      cancelPolicy(policy),
    ]);

    expect([...(await listPolicies()), ...(await listCashback())]).toMatchObject([
      { status: "cancelled" },
      { status: "reversed" },
    ]);
  });
});

describe("withdrawal", () => {
  test("mails a receipt with the contract, date and time", async () => {
    await server.confirmEmail(actors.client);
    await withdrawFromPolicy(await createActivePolicy());

    const { text } = await server.mailbox.take(actors.client.user.email, /Receipt of your withdrawal/);
    expect(text).toMatch(/Contract number: 7700123456\nReceived: 7 January 2027 at \d+:\d\d/);
  });

  test("is mailed to the insurer", async () => {
    const policy = await withdrawFromPolicy(await createActivePolicy());

    expect((await waitForMail(policy.providerEmail, /Odstoupení/, policy.id)).text).toContain("§ 2808");
  });

  test("is possible on Monday when day 14 is a Saturday", async () => {
    server.clock.moveTo("2027-01-09");
    const policy = await createActivePolicy();
    server.clock.moveTo("2027-01-25");

    expect(await withdrawFromPolicy(policy)).toMatchObject({
      status: "cancelled",
      documents: ["record", "contract", "receipt"],
    });
  });

  test("is rejected on day 15", async () => {
    const policy = await createActivePolicy();
    server.clock.moveTo(addDays(FIRST_DAY, 15));

    await expect(withdrawFromPolicy(policy)).rejects.toMatchObject({
      status: 409,
      code: "withdrawal_closed",
    });
  });

  test("is rejected for a short trip", async () => {
    await expect(withdrawFromPolicy(await createActivePolicy("travel"))).rejects.toMatchObject({
      code: "withdrawal_closed",
    });
  });
});

describe("a trip that ends on 8 February", () => {
  test.each([
    ["2027-02-08", "active"],
    ["2027-02-09", "expired"],
  ])("on %s is %s and keeps its cashback", async (day, status) => {
    await createActivePolicy("travel");
    await server.moveTo(day);

    expect([...(await listPolicies()), ...(await listCashback())]).toMatchObject([
      { status },
      { status: "confirmed" },
    ]);
  });

  test("loses its cashback if it was never activated", async () => {
    await orderPolicy("travel");
    await server.moveTo("2027-02-09");

    expect(await listCashback()).toMatchObject([{ status: "reversed" }]);
  });
});

describe("a lapse", () => {
  const body = { reason: "Premium not paid" };

  test("removes the cover from the health score", async () => {
    const policy = await orderPolicy();
    const params = await claimItem(policy.id);
    await activatePolicy(actors.adviser, policy.id);
    await actors.adviser.call(endpoints.recordLapse, { params, body });

    expect((await getHealth()).risks).toEqual(["propertyProtection"]);
  });

  test("is rejected for a pending policy", async () => {
    const params = await claimItem((await orderPolicy()).id);

    await expect(actors.adviser.call(endpoints.recordLapse, { params, body })).rejects.toMatchObject({
      status: 409,
    });
  });
});

describe("a policy held elsewhere", () => {
  const body = {
    category: "car",
    provider: "Tisovka",
    premium: "4 200 Kč",
    limits: { liability: "100 000 000" },
  };
  const addPolicy = () => actors.client.call(endpoints.addUploadedPolicy, { body });

  test("counts in the score at once", async () => {
    await addPolicy();

    expect((await getHealth()).areas.propertyProtection).toBe(100);
  });

  test("earns no cashback", async () => {
    await addPolicy();

    expect(await listCashback()).toEqual([]);
  });

  test("keeps its asset when edited", async () => {
    const { id } = await addPolicy();
    await actors.client.call(endpoints.updateUploadedPolicy, {
      params: { id },
      body: { ...body, limits: { liability: 35_000_000 } },
    });

    expect((await getHealth()).assets).toMatchObject([{ policyId: id, coverCzk: 35_000_000 }]);
  });

  test("stops counting when deleted", async () => {
    await actors.client.call(endpoints.deleteUploadedPolicy, { params: { id: (await addPolicy()).id } });

    expect((await getHealth()).areas.propertyProtection).toBe(0);
  });
});

test("an ordered policy cannot be deleted", async () => {
  const { id } = await orderPolicy();

  await expect(actors.client.call(endpoints.deleteUploadedPolicy, { params: { id } })).rejects.toMatchObject({
    status: 409,
  });
});
