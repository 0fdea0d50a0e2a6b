import { describe, expect, test } from "vitest";
import { goalEndpoints as endpoints } from "@/shared/goals";
import { serverForFile } from "@/tests/api/server";
import { createGoal, createGoals, GOAL_INPUT } from "@/tests/support/goals";
import { createInvestor, investDeposit, tradeNextDay } from "@/tests/support/invest";
import { getInbox } from "@/tests/support/notifications";
import { countFulfilled } from "@/tests/support/races";

const server = serverForFile();
const LIMIT_ERROR = { status: 422, message: expect.stringContaining("at most 10 active goals") };

const getGoal = (client, { id }) => client.call(endpoints.get, { params: { id } });
const archiveGoal = (client, { id }) => client.call(endpoints.archive, { params: { id } });
const restoreGoal = (client, { id }) => client.call(endpoints.restore, { params: { id } });
const editGoal = (client, { id }, overrides) =>
  client.call(endpoints.update, { params: { id }, body: { ...GOAL_INPUT, ...overrides } });
const addEntry = (client, { id }, amountCzk, kind = "deposit") =>
  client.call(endpoints.addEntry, { params: { id }, body: { kind, amountCzk } });

async function createClientWithGoal(overrides = {}) {
  const client = await server.client();
  return { client, goal: await createGoal(client, overrides) };
}

async function listNoticeTitles(client) {
  const { items } = await getInbox(client);
  return items.filter(({ topic }) => topic === "goal").map(({ title }) => title);
}

describe("plan", () => {
  test("120,000 CZK in 12 months is 10,000 CZK a month", async () => {
    const { goal } = await createClientWithGoal();
    expect(goal).toMatchObject({ status: "active", monthlyPlanCzk: 10_000, strategy: { modelId: null } });
  });

  test("the plan and strategy are unchanged on the next day", async () => {
    const { client, goal } = await createClientWithGoal();
    await server.moveTo("2027-01-08");
    expect(await getGoal(client, goal)).toMatchObject({ monthlyPlanCzk: 10_000, strategy: goal.strategy });
  });

  test("31 January to 28 February is one month", async () => {
    server.clock.moveTo("2027-01-31");
    const { goal } = await createClientWithGoal({ targetDate: "2027-02-28" });
    expect(goal.monthlyPlanCzk).toBe(120_000);
  });

  test("typed amounts and dates give the same plan as clean ones", async () => {
    const { goal } = await createClientWithGoal({ targetCzk: "120.000,- Kč", targetDate: "7. ledna 2028" });
    expect(goal.monthlyPlanCzk).toBe(10_000);
  });

  test.each([
    ["targetDate", "2027-02-06", "move the date"],
    ["targetDate", "2026-12-31", "move the date"],
    ["targetDate", "2087-01-08", "within 60 years"],
    ["targetCzk", 2 ** 31, "at most"],
    ["accountSharePercent", 10, "investment account"],
  ])("%s = %s is rejected", async (field, value, expected) => {
    await expect(createClientWithGoal({ [field]: value })).rejects.toMatchObject({
      status: 422,
      fields: { [field]: expect.stringContaining(expected) },
    });
  });

  test("an unreached goal asks for a new date after targetDate", async () => {
    const { client, goal } = await createClientWithGoal();
    await server.moveTo("2028-01-08");
    expect(await getGoal(client, goal)).toMatchObject({ status: "active", needsNewDate: true });
    expect(await listNoticeTitles(client)).toContain("Time to review your goal");
  });

  test("a changed amount restarts the plan from today", async () => {
    const { client, goal } = await createClientWithGoal();
    server.clock.moveTo("2027-07-07");
    const editedGoal = await editGoal(client, goal, { savedCzk: 30_000 });
    expect(editedGoal).toMatchObject({ monthlyPlanCzk: 15_000, plannedCzk: 30_000 });
  });

  test("a rename keeps the plan", async () => {
    const { client, goal } = await createClientWithGoal();
    server.clock.moveTo("2027-07-07");
    expect(await editGoal(client, goal, { name: "Bathroom" })).toMatchObject({
      name: "Bathroom",
      monthlyPlanCzk: 10_000,
      planStartDate: "2027-01-07",
      plannedCzk: 60_000,
    });
  });

  test.each([
    ["in the last month", "2027-12-20"],
    ["after targetDate", "2028-02-01"],
  ])("a rename %s needs no new date", async (_period, today) => {
    const { client, goal } = await createClientWithGoal();
    server.clock.moveTo(today);
    expect((await editGoal(client, goal, { name: "Bathroom" })).name).toBe("Bathroom");
  });

  test("a changed amount in the last month needs a later date", async () => {
    const { client, goal } = await createClientWithGoal();
    server.clock.moveTo("2027-12-20");
    await expect(editGoal(client, goal, { targetCzk: 150_000 })).rejects.toMatchObject({
      fields: { targetDate: expect.stringContaining("move the date") },
    });
  });

  test("a deleted goal sends no reminders", async () => {
    const { client, goal } = await createClientWithGoal();
    await client.call(endpoints.delete, { params: { id: goal.id } });
    server.clock.moveTo("2028-01-08");
    expect(await listNoticeTitles(client)).toEqual([]);
  });
});

describe("entries", () => {
  test("the history keeps the last value of each day", async () => {
    const { client, goal } = await createClientWithGoal({ savedCzk: 1000 });
    server.clock.moveTo("2027-02-01");
    await addEntry(client, goal, 5000);
    await addEntry(client, goal, 2000, "withdrawal");
    server.clock.moveTo("2027-02-10");
    expect((await getGoal(client, goal)).history).toEqual([
      { date: "2027-01-07", savedCzk: 1000 },
      { date: "2027-02-01", savedCzk: 4000 },
      { date: "2027-02-10", savedCzk: 4000 },
    ]);
  });

  test("parallel deposits are all counted", async () => {
    const { client, goal } = await createClientWithGoal();
    await Promise.all([100, 200, 300, 400].map((amountCzk) => addEntry(client, goal, amountCzk)));
    expect((await getGoal(client, goal)).savedCzk).toBe(1000);
  });

  test("the second page holds the oldest of 31 entries", async () => {
    const { client, goal } = await createClientWithGoal({ savedCzk: 7 });
    await Promise.all(Array.from({ length: 30 }, () => addEntry(client, goal, 100)));
    const loadPage = (cursor?) => client.call(endpoints.listEntries, { params: goal, query: { cursor } });
    const { nextCursor } = await loadPage();
    expect(await loadPage(nextCursor)).toMatchObject({ items: [{ amountCzk: 7 }], nextCursor: null });
  });

  test("a withdrawal above recordedCzk is rejected", async () => {
    const { client, goal } = await createClientWithGoal({ savedCzk: 500 });
    await expect(addEntry(client, goal, 501, "withdrawal")).rejects.toMatchObject({ status: 422 });
  });

  test("a deposit up to targetCzk sets the goal to reached", async () => {
    const { client, goal } = await createClientWithGoal();
    expect((await addEntry(client, goal, 120_000)).status).toBe("reached");
  });

  test("a withdrawal gives a plan to a goal that was created as reached", async () => {
    const { client, goal } = await createClientWithGoal({ savedCzk: 120_000 });
    const reopenedGoal = await addEntry(client, goal, 12_000, "withdrawal");
    expect(reopenedGoal).toMatchObject({ status: "active", monthlyPlanCzk: 1000 });
  });
});

describe("active limit", () => {
  test("14 parallel requests create 10 goals", async () => {
    const client = await server.client();
    expect(await countFulfilled(Array.from({ length: 14 }, () => createGoal(client)))).toBe(10);
  });

  test("only one of three parallel restores succeeds with 9 active goals", async () => {
    const client = await server.client();
    const archivedGoals = await createGoals(client, 3);
    await Promise.all(archivedGoals.map((goal) => archiveGoal(client, goal)));
    await createGoals(client, 9);
    expect(await countFulfilled(archivedGoals.map((goal) => restoreGoal(client, goal)))).toBe(1);
  });

  test("raising a reached goal's target is rejected at the limit", async () => {
    const { client, goal } = await createClientWithGoal({ savedCzk: 120_000 });
    await createGoals(client, 10);
    const request = editGoal(client, goal, { savedCzk: 120_000, targetCzk: 150_000 });
    await expect(request).rejects.toMatchObject(LIMIT_ERROR);
  });
});

describe("investment account link", () => {
  async function createGoalReachedByDeposit() {
    const client = await createInvestor(server);
    const goal = await createGoal(client, { targetCzk: 10_000, accountSharePercent: 100 });
    await investDeposit(server, client, 10_000);
    await server.moveTo(server.clock.today());
    return { client, goal };
  }

  test("savedCzk is the recorded amount plus the account share", async () => {
    const client = await createInvestor(server, { depositCzk: 50_000 });
    const goal = await createGoal(client, { savedCzk: 4000, accountSharePercent: 40 });
    expect(goal).toMatchObject({ savedCzk: 24_000, recordedCzk: 4000, accountId: client.accountId });
  });

  test("a changed share restarts the plan", async () => {
    const client = await createInvestor(server, { depositCzk: 50_000 });
    const editedGoal = await editGoal(client, await createGoal(client), { accountSharePercent: 40 });
    expect(editedGoal.planStartCzk).toBe(20_000);
  });

  test("parallel requests cannot allocate more than 100 percent", async () => {
    const client = await createInvestor(server);
    const requests = [40, 40, 40].map((accountSharePercent) => createGoal(client, { accountSharePercent }));
    expect(await countFulfilled(requests)).toBe(2);
  });

  test("archiving releases the share", async () => {
    const client = await createInvestor(server);
    await archiveGoal(client, await createGoal(client, { accountSharePercent: 100 }));
    expect((await createGoal(client, { accountSharePercent: 100 })).accountSharePercent).toBe(100);
  });

  test("repeated due work announces a reached goal once", async () => {
    const { client } = await createGoalReachedByDeposit();
    await server.moveTo(server.clock.today());
    expect(await listNoticeTitles(client)).toEqual(["You reached a goal"]);
  });

  test("a goal that the account reached sends no reminders", async () => {
    const { client } = await createGoalReachedByDeposit();
    server.clock.moveTo("2028-01-08");
    expect(await listNoticeTitles(client)).not.toContain("Time to review your goal");
  });

  test("a reached goal stays reached after prices fall", async () => {
    const { client, goal } = await createGoalReachedByDeposit();
    await tradeNextDay(server, { worldShares: 90 });
    expect(await getGoal(client, goal)).toMatchObject({ status: "reached", savedCzk: 9600 });
  });

  test("due work adds the account's value to the history", async () => {
    const { client, goal } = await createGoalReachedByDeposit();
    const date = server.clock.today();
    await tradeNextDay(server);
    expect((await getGoal(client, goal)).history).toContainEqual({ date, savedCzk: 10_000 });
  });
});
