import { createGoal, createGoals, GOAL_FORM_VALUES } from "@/tests/support/goals";
import { createInvestor } from "@/tests/support/invest";
import { expect, test } from "./fixtures";

async function submitNewGoal(app, client) {
  await app.openAs(client, "/goals");
  await app.tap("New goal");
  await app.fill(GOAL_FORM_VALUES);
  await app.tap("Save goal");
}

test("acceptance check 7: an eleventh active goal is refused", async ({ app, server }) => {
  const client = await server.client();
  await createGoals(client, 10);

  await submitNewGoal(app, client);

  await expect(app.page.getByRole("alert")).toContainText("at most 10 active goals");
});

test("acceptance check 8: 120,000 CZK in 12 months is 10,000 CZK a month", async ({ app, server }) => {
  await submitNewGoal(app, await server.client());

  await expect(app.text("Plan and progress")).toBeVisible();
  await expect(app.text(/^10,000\sCZK\s*a month$/)).toBeVisible();
});

test("a goal past its date gets a new plan from a new date", async ({ app, server }) => {
  const client = await server.client();
  const goal = await createGoal(client, { savedCzk: 60_000 });
  server.clock.moveTo("2028-01-08");
  await app.openAs(client, `/goals/${goal.id}`);

  await app.tap("Choose a new date");
  await app.fill({ "Target date": "8. 4. 2028" });
  await app.tap("Save goal");

  await expect(app.text(/^Add 20,000\sCZK by 8\sFeb\s2028$/)).toBeVisible();
});

test("a linked goal opens the investment account", async ({ app, server }) => {
  const client = await createInvestor(server);
  await createGoal(client, { targetDate: "2040-01-07", accountSharePercent: 50 });
  await app.openAs(client, "/goals");
  await app.tap(/^Kitchen/);

  await app.tap(/^Investment account/);

  await expect(app.page).toHaveURL(/\/invest$/);
});
