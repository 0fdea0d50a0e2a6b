import { createGoal, createGoals, GOAL_FORM_VALUES } from "@/tests/support/goals";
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
  await expect(app.text(/^Monthly plan\s*10,000\sCZK$/)).toBeVisible();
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
