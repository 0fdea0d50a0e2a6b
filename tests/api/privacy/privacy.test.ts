import { beforeAll, describe, expect, test } from "vitest";
import { requestContract } from "@/dev/contracts/actions";
import { activatePolicy } from "@/dev/insurance/samples";
import { openInvestmentAccount } from "@/dev/invest/clients";
import { submitApplication } from "@/dev/mortgage/applications";
import { PASSWORD } from "@/dev/settings";
import { findWorkItemId } from "@/dev/work-items";
import { storeFile } from "@/server/core/files";
import { scopeOf } from "@/server/core/services";
import { accountEndpoints } from "@/shared/accounts";
import { addDays } from "@/shared/core/days";
import { insuranceEndpoints } from "@/shared/insurance";
import { mortgageEndpoints } from "@/shared/mortgage";
import { privacyEndpoints as endpoints } from "@/shared/privacy";
import { queueEndpoints } from "@/shared/queue";
import { serverForFile } from "@/tests/api/server";
import { createClaimedConsultation } from "@/tests/support/consultations";
import { createInvestor, getOperator } from "@/tests/support/invest";
import { LOAN } from "@/tests/support/mortgage";
import {
  addInspectedContract,
  deleteAccount,
  downloadExport,
  orderPolicy,
  publishReport,
} from "@/tests/support/privacy";
import { FIRST_DAY } from "@/tests/support/test-server";

const server = serverForFile();
let adviser;

beforeAll(async () => {
  await server.loadRateCards();
  adviser = await getOperator(server);
});

async function findConsent(client, kind: string) {
  const { items } = await client.call(endpoints.listConsents);
  return items.find((consent) => consent.kind === kind);
}

async function sendApplication(policyId: string) {
  const params = { id: await findWorkItemId(server, policyId) };
  await adviser.call(queueEndpoints.claim, { params });
  await adviser.call(insuranceEndpoints.sendApplication, { params });
}

test("the broker's details come from the settings", async () => {
  expect(await server.call(endpoints.getBroker)).toMatchObject({
    name: "Opora makléřská s.r.o.",
    companyId: "00000019",
  });
});

describe("consents", () => {
  test("each is listed with its date and whether it is optional", async () => {
    const client = await server.client();
    await orderPolicy(server, client);
    await submitApplication(client, LOAN);
    await requestContract(client);
    await openInvestmentAccount(client, "conservative");

    const { items } = await client.call(endpoints.listConsents);

    expect(items.map(({ kind, givenOn, canWithdraw }) => [kind, givenOn, canWithdraw])).toEqual([
      ["terms", FIRST_DAY, false],
      ["dataSharing", FIRST_DAY, false],
      ["electronicDelivery", FIRST_DAY, true],
      ["bankSharing", FIRST_DAY, true],
      ["retrieval", FIRST_DAY, true],
      ["investmentRisk", FIRST_DAY, false],
    ]);
  });

  test("recordDetail distinguishes a policy from an application for the same plan", async () => {
    const client = await server.client();
    const { contractNumber } = await activatePolicy(adviser, (await orderPolicy(server, client)).id);
    await orderPolicy(server, client);

    const { items } = await client.call(endpoints.listConsents);

    expect(items.filter(({ kind }) => kind === "terms")).toMatchObject([
      { recordDetail: "Application" },
      { recordDetail: `Contract no. ${contractNumber}` },
    ]);
  });

  test("a repeated withdrawal keeps the first date", async () => {
    const client = await server.client();
    const { id } = await orderPolicy(server, client);

    for (const dayCount of [1, 2]) {
      server.clock.moveTo(addDays(FIRST_DAY, dayCount));
      await client.call(endpoints.withdrawElectronicDelivery, { params: { id } });
    }

    expect(await findConsent(client, "electronicDelivery")).toMatchObject({
      withdrawnOn: "2027-01-08",
      canWithdraw: false,
    });
  });

  test("withdrawing electronic delivery switches an unsent application to paper", async () => {
    const client = await server.client();
    const { id } = await orderPolicy(server, client);

    await client.call(endpoints.withdrawElectronicDelivery, { params: { id } });

    const params = { id: await findWorkItemId(server, id) };
    expect(await adviser.call(insuranceEndpoints.getApplication, { params })).toMatchObject({
      wantsPaper: true,
    });
  });

  test("withdrawing electronic delivery of an active policy mails the insurer", async () => {
    const client = await server.client();
    const { id, providerEmail } = await activatePolicy(adviser, (await orderPolicy(server, client)).id);

    await client.call(endpoints.withdrawElectronicDelivery, { params: { id } });

    expect((await server.mailbox.take(providerEmail, /^Změna doručování/)).text).toContain(id);
  });

  test("withdrawing a mortgage application withdraws its consent", async () => {
    const client = await server.client();
    const { id } = await submitApplication(client, LOAN);

    await client.call(mortgageEndpoints.withdraw, { params: { id } });

    expect(await findConsent(client, "bankSharing")).toMatchObject({
      withdrawnOn: FIRST_DAY,
      canWithdraw: false,
    });
  });
});

describe("the export", () => {
  test("rejects a wrong password", async () => {
    const client = await server.client();

    const response = client.call(endpoints.exportData, { body: { password: "wrong" } });

    await expect(response).rejects.toMatchObject({ code: "wrong_password" });
  });

  test("includes a report and its offers only once the report is published", async () => {
    const client = await server.client();
    const { id } = await addInspectedContract(server, client);
    const listReportPaths = async () =>
      Object.keys(await downloadExport(client)).filter((path) => /inspection_reports|offers/.test(path));

    expect(await listReportPaths()).toEqual([]);
    await publishReport(server, id);
    expect(await listReportPaths()).toEqual(["records/inspection_reports.json", "records/offers.json"]);
  });

  test("can be repeated after an aborted download", async () => {
    const client = await server.client();
    // The files exceed the socket buffers, so the server is still streaming at the abort.
    const file = { name: "scan.pdf", mediaType: "application/pdf", bytes: new Uint8Array(4_000_000) };
    for (let index = 0; index < 4; index++) await storeFile(scopeOf(server.services), client.user.id, file);
    const response = await fetch(`${server.origin}/api/me/export`, {
      method: "POST",
      headers: { authorization: `Bearer ${client.accessToken}`, "content-type": "application/json" },
      body: JSON.stringify({ password: PASSWORD }),
    });

    await response.body.cancel();

    expect(
      Object.keys(await downloadExport(client)).filter((path) => path.endsWith("scan.pdf")),
    ).toHaveLength(4);
  });

  test("replaces path separators in a file name", async () => {
    const client = await server.client();
    // React Native percent-encodes file names.
    await addInspectedContract(server, client, "smlouva 12%2F2026.pdf");

    expect(Object.keys(await downloadExport(client)).at(-1)).toMatch(/^files\/\w{8}-smlouva 12-2026\.pdf$/);
  });
});

describe("account deletion", () => {
  test("rejects a wrong password", async () => {
    await expect(deleteAccount(await server.client(), { password: "wrong" })).rejects.toMatchObject({
      code: "wrong_password",
    });
  });

  test("accepts a code", async () => {
    const client = await server.client();
    await client.call(accountEndpoints.requestReauthenticationCode);

    await deleteAccount(client, { code: await server.mailbox.takeCode(client.user.email) });

    expect(await server.sql("select from users where id = $1", [client.user.id])).toEqual([]);
  });

  test("invalidates both tokens", async () => {
    const client = await server.client();

    await deleteAccount(client);

    const body = { refreshToken: client.refreshToken };
    await expect(client.call(accountEndpoints.me)).rejects.toMatchObject({ status: 401 });
    await expect(server.call(accountEndpoints.refresh, { body })).rejects.toMatchObject({ status: 401 });
  });

  test("cancels an application that the insurer already has", async () => {
    const client = await server.client();
    const { id, providerEmail } = await orderPolicy(server, client);
    await sendApplication(id);

    await deleteAccount(client);

    expect((await server.mailbox.take(providerEmail, /^Zrušení žádosti/)).text).toContain(id);
  });

  test("returns a deleted adviser's items to the queue", async () => {
    const leavingAdviser = await server.adviser();
    const { itemParams } = await createClaimedConsultation(server, await server.client(), leavingAdviser);

    await deleteAccount(leavingAdviser);

    expect(await adviser.call(queueEndpoints.open, { params: itemParams })).toMatchObject({ status: "open" });
  });

  test("is previewed with the counts of policies, applications and files", async () => {
    const client = await server.client();
    await activatePolicy(adviser, (await orderPolicy(server, client)).id);
    await orderPolicy(server, client);
    await submitApplication(client, LOAN);

    expect(await client.call(endpoints.getDataSummary)).toMatchObject({
      activePolicyCount: 1,
      openApplicationCount: 2,
      fileCount: 3,
      hasMoneyWithOperator: false,
    });
  });

  test("is refused while money is invested", async () => {
    const investor = await createInvestor(server, { depositCzk: 1000 });

    await expect(deleteAccount(investor)).rejects.toMatchObject({ status: 409, code: "money_with_operator" });
  });
});
