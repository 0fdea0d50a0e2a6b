import { describe, expect, onTestFinished, test } from "vitest";
import type { Actor } from "@/dev/actor";
import { startStack } from "@/dev/stack";
import { runInTransaction } from "@/server/core/services";
import { deleteContractMortgage, saveContractMortgage } from "@/server/mortgage";
import { cashbackEndpoints } from "@/shared/cashback";
import { mortgageEndpoints as endpoints } from "@/shared/mortgage";
import { serverForFile } from "@/tests/api/server";
import { EXISTING_LOAN } from "@/tests/support/mortgage";
import { getInbox } from "@/tests/support/notifications";

const PROMPT_DAY = "2027-07-07";

const server = serverForFile();

async function createBorrower(overrides = {}) {
  const client = await server.client();
  const { id } = await client.call(endpoints.createExisting, { body: { ...EXISTING_LOAN, ...overrides } });
  return { client, params: { id } };
}

async function listPrompts(client: Actor) {
  const { items } = await getInbox(client);
  return items.filter(({ topic }) => topic === "mortgage");
}

async function startSecondInstance() {
  const { DATABASE_URL } = server.services.settings;
  const instance = await startStack({ clock: server.clock, settings: { DATABASE_URL } });
  onTestFinished(instance.stop);
  return instance;
}

test("an existing mortgage earns no cashback", async () => {
  const { client } = await createBorrower();
  expect((await client.call(cashbackEndpoints.overview)).items).toEqual([]);
});

test("rates and dates are parsed as people type them", async () => {
  const { client, params } = await createBorrower({ ratePct: "4,90 %", fixationEnd: "7. 1. 2028" });
  expect(await client.call(endpoints.get, { params })).toMatchObject({
    ratePct: 4.9,
    fixationEnd: "2028-01-07",
  });
});

test.each([
  ["fixationStart", "2027-01-08"],
  ["fixationEnd", "2027-01-06"],
  ["fixationEnd", "2024-01-07"],
  ["signedOn", "2025-01-08"],
  ["ratePct", 490],
])("%s of %s is rejected on that field", async (field, value) => {
  await expect(createBorrower({ [field]: value })).rejects.toMatchObject({
    status: 422,
    fields: { [field]: expect.any(String) },
  });
});

describe("the refinance prompt", () => {
  test("arrives once, six months before the fixation ends", async () => {
    const { client } = await createBorrower();
    const promptCounts = [];
    for (const day of ["2027-07-06", PROMPT_DAY, "2027-07-08", "2028-01-07"]) {
      await server.moveTo(day);
      promptCounts.push((await listPrompts(client)).length);
    }
    expect(promptCounts).toEqual([0, 1, 1, 1]);
  });

  test("arrives at once if the fixation ends sooner", async () => {
    const { client, params } = await createBorrower({ fixationEnd: "2027-03-01" });
    expect(await listPrompts(client)).toMatchObject([{ path: `/mortgage/${params.id}` }]);
  });

  test("arrives once if no instance ran on its day", async () => {
    const { client } = await createBorrower();
    server.clock.moveTo("2027-07-20");
    const restarted = await startSecondInstance();
    expect(await listPrompts(restarted.actorOf(client))).toHaveLength(1);
  });

  test("arrives once if two instances run on its day", async () => {
    const { client } = await createBorrower();
    const secondInstance = await startSecondInstance();
    await Promise.all([server.moveTo(PROMPT_DAY), secondInstance.moveTo(PROMPT_DAY)]);
    expect(await listPrompts(client)).toHaveLength(1);
  });

  test("is not repeated when the date is corrected within the six months", async () => {
    const { client, params } = await createBorrower({ fixationEnd: "2027-03-01" });
    await client.call(endpoints.updateExisting, {
      params,
      body: { ...EXISTING_LOAN, fixationEnd: "2027-03-15" },
    });
    expect(await listPrompts(client)).toHaveLength(1);
  });

  test("moves with the fixation's end", async () => {
    const { client, params } = await createBorrower();
    await client.call(endpoints.updateExisting, {
      params,
      body: { ...EXISTING_LOAN, fixationEnd: "2028-08-31" },
    });
    server.clock.moveTo("2028-03-01");
    expect(await listPrompts(client)).toMatchObject([{ showOn: "2028-02-29" }]);
  });

  test("is cancelled when the mortgage is deleted", async () => {
    const { client, params } = await createBorrower();
    await client.call(endpoints.remove, { params });
    server.clock.moveTo(PROMPT_DAY);
    expect(await listPrompts(client)).toEqual([]);
  });
});

describe("a mortgage from a contract", () => {
  function saveFigures(client: Actor, caseId: string | null, figures) {
    return runInTransaction(server.services, (scope) =>
      saveContractMortgage(scope, client.user.id, caseId, figures),
    );
  }

  async function deleteContract(client: Actor, caseId: string) {
    await runInTransaction(server.services, (scope) => deleteContractMortgage(scope, client.user.id, caseId));
  }

  test("gets the prompt when only the fixation's end is known", async () => {
    const client = await server.client();
    await saveFigures(client, null, { fixationEnd: "2027-03-01" });
    expect(await listPrompts(client)).toHaveLength(1);
  });

  test("is updated when the contract changes", async () => {
    const client = await server.client();
    const { id } = await saveFigures(client, null, { ratePct: 4.9 });
    expect(await saveFigures(client, id, { ratePct: 5.2 })).toMatchObject({ id, ratePct: 5.2 });
  });

  test("reuses the user's own case with the same fixation end, unchanged", async () => {
    const { client, params } = await createBorrower();
    const saved = await saveFigures(client, null, { fixationEnd: EXISTING_LOAN.fixationEnd, ratePct: 2 });
    expect(saved).toMatchObject({ id: params.id, ratePct: EXISTING_LOAN.ratePct });
  });

  test("is deleted with the contract", async () => {
    const client = await server.client();
    const { id } = await saveFigures(client, null, {});
    await deleteContract(client, id);
    expect((await client.call(endpoints.list)).items).toEqual([]);
  });

  test("outlives the contract if the user filled it in", async () => {
    const { client, params } = await createBorrower();
    await deleteContract(client, params.id);
    expect((await client.call(endpoints.list)).items).toHaveLength(1);
  });
});
