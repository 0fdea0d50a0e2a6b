import { randomUUID } from "node:crypto";
import { beforeAll, beforeEach, describe, expect, test } from "vitest";
import type { Actor } from "@/dev/actor";
import { runInTransaction } from "@/server/core/services";
import { addWorkItems, releaseAllWork } from "@/server/queue";
import { accountEndpoints } from "@/shared/accounts";
import { consultationEndpoints } from "@/shared/consultations";
import { queueEndpoints as endpoints } from "@/shared/queue";
import { serverForFile } from "@/tests/api/server";
import { createClaimedConsultation, createConsultation } from "@/tests/support/consultations";
import { FIRST_DAY } from "@/tests/support/test-server";

const server = serverForFile();
let client: Actor, adviser: Actor, otherAdviser: Actor;

beforeAll(async () => {
  [client, adviser, otherAdviser] = await Promise.all([
    server.client({ ownsCar: true }, "Jiří Šťastný"),
    server.adviser(),
    server.adviser("Eva Malá"),
  ]);
  await client.call(accountEndpoints.updateMe, { body: { phone: "601 123 456" } });
});
beforeEach(async () => void (await server.sql("delete from consultations; delete from work_items")));

async function listItems(query = {}, caller = adviser) {
  return (await caller.call(endpoints.list, { query })).items;
}

/** Adds one item for each element of `overrides`, and returns their record ids. */
async function addItems(overrides: object[]) {
  const items = overrides.map((override) => ({
    kind: "mortgage",
    recordId: randomUUID(),
    clientId: client.user.id,
    title: { cs: "Žádost o hypotéku", en: "Mortgage application" },
    dueOn: FIRST_DAY,
    ...override,
  }));
  await runInTransaction(server.services, (scope) => addWorkItems(scope, items));
  return items.map(({ recordId }) => recordId);
}

async function addClaimedItem() {
  await addItems([{}]);
  const [{ id }] = await listItems();
  await adviser.call(endpoints.claim, { params: { id } });
  return { id };
}

describe("list", () => {
  test("items are ordered by due date, then by arrival", async () => {
    const [later, first, second] = await addItems([{ dueOn: "2027-01-09" }, {}, {}]);
    expect((await listItems()).map(({ recordId }) => recordId)).toEqual([first, second, later]);
  });

  test.each(["active", "done"] as const)("the pages of the %s view hold every item once", async (view) => {
    const recordIds = await addItems(Array(35).fill({}));
    if (view === "done") await server.sql("update work_items set status = 'done', finished_at = now()");
    const firstPage = await adviser.call(endpoints.list, { query: { view } });
    const items = [...firstPage.items, ...(await listItems({ view, cursor: firstPage.nextCursor }))];
    expect(items.map(({ recordId }) => recordId)).toEqual(
      view === "done" ? recordIds.toReversed() : recordIds,
    );
  });

  test("the kind filter selects one kind", async () => {
    await addItems([{ kind: "policy" }, { kind: "mortgage" }]);
    expect(await listItems({ kind: "policy" })).toMatchObject([{ kind: "policy" }]);
  });

  test("the mine view holds only the caller's items", async () => {
    const params = await addClaimedItem();
    await addItems([{}]);
    expect(await listItems({ view: "mine" })).toMatchObject([params]);
    expect(await listItems({ view: "mine" }, otherAdviser)).toEqual([]);
  });

  test("counts are grouped by kind and view", async () => {
    await adviser.call(endpoints.park, { params: await addClaimedItem(), body: { until: "2027-01-14" } });
    await addClaimedItem();
    await addItems([{}, { kind: "policy" }]);
    const { items } = await adviser.call(endpoints.count, { query: {} });
    expect(items.toSorted((left, right) => left.kind.localeCompare(right.kind))).toMatchObject([
      { kind: "mortgage", active: 2, mine: 1, parked: 1 },
      { kind: "policy", active: 1, mine: 0, parked: 0 },
    ]);
  });

  test.each([
    ["stastny", 1],
    ["ŠŤASTNÝ, Jiří", 1],
    ["+420 601 123 456", 1],
    ["00420601123456", 1],
    ["123 456", 1],
    ["Jiří Novák", 0],
    ["%", 0],
  ])("a search for %s finds %i items", async (search, expectedCount) => {
    await addItems([{}, { clientId: null }]);
    expect(await listItems({ search })).toHaveLength(expectedCount);
  });

  test("a search finds the number of a call request", async () => {
    await createConsultation(server, client, { preferPhone: true, phone: "777 888 999" });
    expect(await listItems({ search: "777888999" })).toHaveLength(1);
  });
});

describe("claim", () => {
  test("exactly one of two concurrent claims succeeds", async () => {
    await addItems(Array(10).fill({}));
    for (const { id } of await listItems()) {
      const results = await Promise.allSettled(
        [adviser, otherAdviser].map((caller) => caller.call(endpoints.claim, { params: { id } })),
      );
      expect(results.filter(({ status }) => status === "rejected")).toMatchObject([
        { reason: { status: 409, code: "work_taken" } },
      ]);
    }
  });

  test("a released item can be claimed by another adviser", async () => {
    const params = await addClaimedItem();
    await adviser.call(endpoints.release, { params });
    expect(await otherAdviser.call(endpoints.claim, { params })).toMatchObject({ adviserName: "Eva Malá" });
  });

  test.each(["answer", "finish", "park", "resume", "release"])(
    "%s is refused on another adviser's item",
    async (name) => {
      const { itemParams: params } = await createClaimedConsultation(server, client, adviser);
      const response = otherAdviser.call(endpoints[name], {
        params,
        body: { text: "Hello", until: "2027-01-14" },
      });
      await expect(response).rejects.toMatchObject({ status: 409, code: "work_taken" });
    },
  );

  test("releaseAllWork returns an adviser's active and parked items to the queue", async () => {
    await adviser.call(endpoints.park, { params: await addClaimedItem(), body: { until: "2027-01-14" } });
    await addClaimedItem();
    expect(await runInTransaction(server.services, (scope) => releaseAllWork(scope, adviser.user.id))).toBe(
      2,
    );
    expect(await listItems()).toMatchObject(Array(2).fill({ status: "open", adviserId: null }));
  });
});

describe("takeover", () => {
  const REASON = "On sick leave";

  function takeOver(params: { id: string }, caller = otherAdviser, reason = REASON) {
    return caller.call(endpoints.takeOver, { params, body: { previousAdviserId: adviser.user.id, reason } });
  }

  test("assigns the item to the caller and ends its parking", async () => {
    const params = await addClaimedItem();
    await adviser.call(endpoints.park, { params, body: { until: "2027-01-14" } });
    expect(await takeOver(params)).toMatchObject({
      status: "claimed",
      adviserName: "Eva Malá",
      parkedUntil: null,
    });
  });

  test("is logged once with both advisers and the reason, also when repeated", async () => {
    const params = await addClaimedItem();
    await takeOver(params);
    await takeOver(params);
    expect((await adviser.call(endpoints.open, { params })).notes).toMatchObject([
      { kind: "takeover", adviserName: "Eva Malá", previousAdviserName: adviser.user.fullName, text: REASON },
    ]);
  });

  test("is mailed to the previous adviser", async () => {
    await server.confirmEmail(adviser);
    await takeOver(await addClaimedItem());
    expect((await server.mailbox.take(adviser.user.email, /převzal|taken over/)).text).toContain("Eva Malá");
  });

  test("stops the previous adviser's actions", async () => {
    const params = await addClaimedItem();
    await takeOver(params);
    await expect(adviser.call(endpoints.release, { params })).rejects.toMatchObject({ code: "work_taken" });
  });

  test("needs a reason", async () => {
    await expect(takeOver(await addClaimedItem(), otherAdviser, " ")).rejects.toMatchObject({ status: 422 });
  });

  test("is refused once a third adviser has the item", async () => {
    const params = await addClaimedItem();
    await takeOver(params, await server.adviser());
    await expect(takeOver(params)).rejects.toMatchObject({ code: "work_taken" });
  });

  test("is refused for a released item", async () => {
    const params = await addClaimedItem();
    await adviser.call(endpoints.release, { params });
    await expect(takeOver(params)).rejects.toMatchObject({ code: "work_released" });
  });

  test("gives 404 for the caller's own item", async () => {
    const { itemParams } = await createClaimedConsultation(server, otherAdviser, adviser);
    await expect(takeOver(itemParams)).rejects.toMatchObject({ status: 404 });
  });
});

describe("an adviser's own item", () => {
  test("is neither listed nor counted", async () => {
    await createConsultation(server, adviser);
    expect(await listItems()).toEqual([]);
    expect((await adviser.call(endpoints.count, { query: {} })).items).toEqual([]);
    expect(await listItems({}, otherAdviser)).toHaveLength(1);
  });

  test.each([
    ["open", undefined],
    ["claim", undefined],
    ["addNote", { text: "Approve it" }],
  ])("gives 404 on %s", async (name, body) => {
    const { itemParams: params } = await createConsultation(server, adviser);
    await expect(adviser.call(endpoints[name], { params, body })).rejects.toMatchObject({ status: 404 });
  });
});

describe("client data", () => {
  test.each([endpoints.open, consultationEndpoints.getForAdviser, consultationEndpoints.getClientFinances])(
    "a read of $path is logged",
    async (endpoint) => {
      const { itemParams: params } = await createConsultation(server, client);
      await adviser.call(endpoint, { params, query: {} });
      const rows = await server.sql(
        "select adviser_id, client_id from client_reads where work_item_id = $1",
        [params.id],
      );
      expect(rows).toEqual([{ adviser_id: adviser.user.id, client_id: client.user.id }]);
    },
  );

  test("an item gives its client's profile and score", async () => {
    // The uninsured car costs the 20 points of property protection.
    expect(
      await adviser.call(consultationEndpoints.getClientFinances, { params: await addClaimedItem() }),
    ).toMatchObject({
      score: 80,
      risks: ["propertyProtection"],
      profile: { monthlyIncome: 50_000 },
    });
  });
});

describe("park", () => {
  async function createParkedConsultation() {
    const consultation = await createClaimedConsultation(server, client, adviser);
    await adviser.call(endpoints.park, { params: consultation.itemParams, body: { until: "14. 1. 2027" } });
    return consultation;
  }

  test("a parked item is only in the parked view before its date", async () => {
    await createParkedConsultation();
    server.clock.moveTo("2027-01-13");
    expect(await listItems()).toEqual([]);
    expect(await listItems({ view: "parked" })).toMatchObject([{ parkedUntil: "2027-01-14" }]);
  });

  test("a parked item returns to its adviser on its date", async () => {
    await createParkedConsultation();
    server.clock.moveTo("2027-01-14");
    expect(await listItems({ view: "mine" })).toMatchObject([{ parkedUntil: null }]);
  });

  test("a client's message reactivates a parked item", async () => {
    const { sendMessage } = await createParkedConsultation();
    await sendMessage("Any news?");
    expect(await listItems({ view: "mine" })).toMatchObject([{ parkedUntil: null, hasUpdate: true }]);
  });

  test("a client's reply about a parked item of another kind reactivates that item", async () => {
    const params = await addClaimedItem();
    await adviser.call(endpoints.answer, { params, body: { text: "Who is your employer?" } });
    await adviser.call(endpoints.park, { params, body: { until: "2027-01-14" } });
    const [{ id }] = (await client.call(consultationEndpoints.list, { query: {} })).items;
    await client.call(consultationEndpoints.sendMessage, { params: { id }, body: { text: "The city." } });
    expect(await adviser.call(endpoints.open, { params })).toMatchObject({
      status: "claimed",
      parkedUntil: null,
    });
  });

  test("resume reactivates a parked item", async () => {
    const { itemParams: params } = await createParkedConsultation();
    await adviser.call(endpoints.resume, { params });
    expect(await listItems()).toMatchObject([params]);
  });

  test.each([FIRST_DAY, "2027-04-08"])("the date %s is refused", async (until) => {
    const response = adviser.call(endpoints.park, { params: await addClaimedItem(), body: { until } });
    await expect(response).rejects.toMatchObject({ status: 422, code: "invalid_park_date" });
  });
});

describe("finish", () => {
  async function createFinishedConsultation() {
    const consultation = await createClaimedConsultation(server, client, adviser);
    await adviser.call(endpoints.finish, { params: consultation.itemParams });
    return consultation;
  }

  test("another adviser can find and open a finished item", async () => {
    await createFinishedConsultation();
    const [{ id }] = await listItems({ view: "done", search: "jiri" }, otherAdviser);
    expect(await otherAdviser.call(endpoints.open, { params: { id } })).toMatchObject({ status: "done" });
  });

  test("a client's message reopens a finished item", async () => {
    const { sendMessage } = await createFinishedConsultation();
    await sendMessage("One more question");
    expect(await listItems()).toMatchObject([{ status: "open", finishedAt: null }]);
  });

  test("a kind that needs a decision cannot be finished without one", async () => {
    const response = adviser.call(endpoints.finish, { params: await addClaimedItem() });
    await expect(response).rejects.toMatchObject({ status: 409, code: "wrong_kind" });
  });
});

test("a note is visible to other advisers and not to the client", async () => {
  const { params, itemParams } = await createConsultation(server, client);
  await adviser.call(endpoints.addNote, { params: itemParams, body: { text: "Prefers mornings" } });
  const { notes } = await otherAdviser.call(endpoints.open, { params: itemParams });
  expect(notes).toMatchObject([{ text: "Prefers mornings", adviserName: "Pavel Horák" }]);
  expect(JSON.stringify(await client.call(consultationEndpoints.get, { params, query: {} }))).not.toContain(
    "Prefers mornings",
  );
});

test("answers on an item of another kind share one consultation", async () => {
  const params = await addClaimedItem();
  for (const text of ["Please send a payslip.", "And a tax return."])
    await adviser.call(endpoints.answer, { params, body: { text } });
  expect((await client.call(consultationEndpoints.list, { query: {} })).items).toMatchObject([
    { topic: "mortgage", context: "Mortgage application", adviserName: "Pavel Horák", unreadCount: 2 },
  ]);
});
