import { beforeAll, describe, expect, test } from "vitest";
import type { Actor } from "@/dev/actor";
import { claimRecord, requestContract } from "@/dev/contracts/actions";
import { submitApplication } from "@/dev/mortgage/applications";
import { retrievalEndpoints } from "@/shared/contracts";
import { mortgageEndpoints } from "@/shared/mortgage";
import { DELETION_WORK_KIND } from "@/shared/privacy";
import { queueEndpoints } from "@/shared/queue";
import { serverForFile } from "@/tests/api/server";
import { createClaimedConsultation, createConsultation } from "@/tests/support/consultations";
import { LOAN } from "@/tests/support/mortgage";
import { deleteAccount, orderPolicy } from "@/tests/support/privacy";
import { FIRST_DAY } from "@/tests/support/test-server";

const server = serverForFile();

beforeAll(() => server.loadRateCards());

async function createClaimedRecord(createRecord: (client: Actor) => Promise<{ id: string }>) {
  const [client, adviser] = await Promise.all([server.client({}, "Alena Vomáčková"), server.adviser()]);
  await server.confirmEmail(adviser);
  const { id: recordId } = await createRecord(client);
  const { params } = await claimRecord(server, adviser, recordId);
  return { client, adviser, recordId, params };
}

const submitLoan = (client: Actor) => submitApplication(client, LOAN);

describe("after a client's account is deleted", () => {
  test.each([
    ["mortgage application", submitLoan],
    ["policy application", (client: Actor) => orderPolicy(server, client)],
    ["contract request", (client: Actor) => requestContract(client)],
  ])("a claimed and parked %s is due today in its adviser's queue", async (_name, createRecord) => {
    const { client, adviser, params } = await createClaimedRecord(createRecord);
    await adviser.call(queueEndpoints.park, { params, body: { until: "2027-02-01" } });

    await deleteAccount(client);

    expect((await adviser.call(queueEndpoints.list, { query: { view: "mine" } })).items).toMatchObject([
      { ...params, kind: DELETION_WORK_KIND, dueOn: FIRST_DAY, hasUpdate: true },
    ]);
  });

  test("the item has no client, phone number, record id or note", async () => {
    const [client, adviser] = await Promise.all([server.client(), server.adviser()]);
    const callRequest = { preferPhone: true, phone: "777 888 999" };
    const { itemParams: params } = await createClaimedConsultation(server, client, adviser, callRequest);
    await adviser.call(queueEndpoints.addNote, { params, body: { text: "Jana prefers mornings" } });

    await deleteAccount(client);

    expect(await adviser.call(queueEndpoints.open, { params })).toMatchObject({
      client: null,
      notes: [],
      recordId: params.id,
    });
    expect(await server.sql("select phone from work_items where id = $1", [params.id])).toEqual([
      { phone: null },
    ]);
  });

  test("the adviser gets a mail that does not name the client", async () => {
    const { client, adviser } = await createClaimedRecord(submitLoan);

    await deleteAccount(client);

    const { text } = await server.mailbox.take(adviser.user.email, /smazal|deleted/);
    expect(text).toMatch(/Hypotéka na koupi|Home purchase mortgage/);
    expect(text).not.toContain("Vomáčková");
  });

  test("the adviser can finish the item", async () => {
    const { client, adviser, params } = await createClaimedRecord(submitLoan);

    await deleteAccount(client);

    expect(await adviser.call(queueEndpoints.finish, { params })).toMatchObject({ status: "done" });
  });

  test("a released mortgage application stays open to every adviser", async () => {
    const { client, adviser, params } = await createClaimedRecord(submitLoan);
    await adviser.call(queueEndpoints.release, { params });

    await deleteAccount(client);

    expect(await adviser.call(queueEndpoints.open, { params })).toMatchObject({
      kind: DELETION_WORK_KIND,
      status: "open",
    });
  });

  test("an unclaimed question is deleted", async () => {
    const client = await server.client();
    const { itemParams } = await createConsultation(server, client);

    await deleteAccount(client);

    expect(await server.sql("select from work_items where id = $1", [itemParams.id])).toEqual([]);
  });

  test("the stored response to sending a contract request is deleted", async () => {
    const { client, adviser, params } = await createClaimedRecord(requestContract);
    const body = { email: "smlouvy@vltavin.example" };
    await adviser.call(retrievalEndpoints.send, { params, body, idempotencyKey: params.id });

    await deleteAccount(client);

    expect(await server.sql("select from idempotency_keys where key = $1", [params.id])).toEqual([]);
  });
});

describe("a withdrawn consent is mailed to the adviser who claimed", () => {
  test("the mortgage application", async () => {
    const { client, adviser, recordId } = await createClaimedRecord(submitLoan);

    await client.call(mortgageEndpoints.withdraw, { params: { id: recordId } });

    expect((await server.mailbox.take(adviser.user.email, /vzal zpět|withdrawn/)).text).toMatch(/bank/);
  });

  test("the contract request", async () => {
    const { client, adviser, recordId } = await createClaimedRecord(requestContract);

    await client.call(retrievalEndpoints.remove, { params: { id: recordId } });

    expect((await server.mailbox.take(adviser.user.email, /zrušil|withdrawn/)).text).toMatch(
      /Plná moc|power of attorney/,
    );
  });
});
